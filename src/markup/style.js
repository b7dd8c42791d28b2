export const MARKUP_COLORS = {
  red: '#E0261B',
  orange: '#D9730D',
  green: '#1E8A4C',
  blue: '#1668DC',
  purple: '#7B3FC4',
  teal: '#0B7A70',
  yellow: '#FFD60A',
  black: '#000000',
};
export const MARKUP_PALETTE = Object.values(MARKUP_COLORS);
export const WHITE = '#FFFFFF';

export const DASH_STYLES = ['solid', 'dashed', 'dotted'];
export const TEXT_ALIGNMENTS = ['left', 'center', 'right'];
export const LINE_END_STYLES = [
  'none',
  'openArrow',
  'closedArrow',
  'circle',
  'square',
  'slash',
  'butt',
];

export const DEFAULT_STYLE = {
  color: MARKUP_COLORS.red,
  width: 2,
  opacity: 1,
  dash: 'solid',
  fillColor: null,
  fillOpacity: 1,
  startStyle: 'none',
  endStyle: 'none',
  arcSize: 16,
  fontSize: 14,
  isBold: false,
  textAlign: 'left',
  hasBorder: false,
  size: 36,
};

// Pages of this length in user space units (8.5 to 18 in) use style values as they are.
const MIN_UNSCALED_PAGE_LENGTH = 612;
const MAX_UNSCALED_PAGE_LENGTH = 1296;
const SHEET_SCALE_STEP = 0.25;

/** Returns the factor that keeps a tool in proportion when the whole page is on screen. */
export function calculateSheetScale({box}) {
  const pageLength = Math.max(box[2] - box[0], box[3] - box[1]);
  const scale =
    pageLength < MIN_UNSCALED_PAGE_LENGTH
      ? pageLength / MIN_UNSCALED_PAGE_LENGTH
      : Math.max(1, pageLength / MAX_UNSCALED_PAGE_LENGTH);
  return Math.max(1, Math.round(scale / SHEET_SCALE_STEP)) * SHEET_SCALE_STEP;
}

export function getSheetScale(markup) {
  return markup.properties.sheetScale ?? 1;
}

/** Returns every style value, with lengths in user space units. */
export function getDrawnStyle(markup) {
  const style = {...DEFAULT_STYLE, ...markup.style};
  const sheetScale = getSheetScale(markup);
  style.width *= sheetScale;
  style.arcSize *= sheetScale;
  style.fontSize *= sheetScale;
  style.size *= sheetScale;
  return style;
}

/** Returns dash and gap lengths for round caps, or null for a solid line. */
export function getDashPattern({dash, width}) {
  if (dash === 'solid') {
    return null;
  }
  const unit = Math.max(width, 1);
  return dash === 'dashed' ? [unit * 3, unit * 3] : [unit / 10, unit * 2];
}

/** Returns white or black, whichever is legible on the #RRGGBB `backgroundColor`. */
export function getContrastColor(backgroundColor) {
  const [red, green, blue] = [1, 3, 5].map(index =>
    parseInt(backgroundColor.slice(index, index + 2), 16),
  );
  const brightness = 0.299 * red + 0.587 * green + 0.114 * blue;
  return brightness > 150 ? MARKUP_COLORS.black : WHITE;
}
