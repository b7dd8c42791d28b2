import {sizes, spacing} from 'theme';

export const LEADING_WIDTH = 20;
export const CHECKBOX_WIDTH = sizes.touchTarget + spacing.md;
export const TRAILING_WIDTH = sizes.touchTarget + spacing.sm;

const DEFAULT_WIDTH = 132;
const WIDTHS = {
  type: 52,
  subject: 104,
  comment: 144,
  author: 92,
  date: 130,
  status: 100,
  page: 58,
  attachments: 112,
  replies: 84,
};
const GROWTH_WEIGHTS = {subject: 2, comment: 8, author: 1};

const sumValues = values => values.reduce((total, value) => total + value, 0);

/** Returns each column's width. Text columns share what is left of `availableWidth`; if nothing is, the table scrolls. */
export function calculateColumnWidths(columns, availableWidth, fontScale) {
  const widths = columns.map(
    ({id}) => (WIDTHS[id] ?? DEFAULT_WIDTH) * fontScale,
  );
  const weights = columns.map(({id}) => GROWTH_WEIGHTS[id] ?? 0.35);
  const widthPerWeight =
    Math.max(0, availableWidth - sumValues(widths)) / sumValues(weights);
  return widths.map((width, index) =>
    Math.floor(width + weights[index] * widthPerWeight),
  );
}
