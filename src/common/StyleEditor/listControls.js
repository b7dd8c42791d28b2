import {getStyleOptions} from 'markup/markupTypes';
import {DEFAULT_STYLE} from 'markup/style';

const OPTION_ORDER = [
  'color',
  'size',
  'fontSize',
  'isBold',
  'textAlign',
  'hasBorder',
  'width',
  'dash',
  'arcSize',
  'startStyle',
  'endStyle',
  'fillColor',
  'fillOpacity',
  'opacity',
];

function hasEffect(option, {type, style}) {
  const isBorderless = ['text', 'image'].includes(type) && !style.hasBorder;
  switch (option) {
    case 'fillOpacity':
      return Boolean(style.fillColor);
    case 'width':
      return !isBorderless;
    case 'color':
      return !(isBorderless && type === 'image');
    default:
      return true;
  }
}

/**
 * Returns `{option, value, isMixed}` for each option that affects at least one of `items`, which are markups or
 * templates. `value` is that of the first item it affects.
 */
export function listControls(items) {
  return OPTION_ORDER.flatMap(option => {
    const values = items
      .filter(
        item =>
          getStyleOptions(item).includes(option) && hasEffect(option, item),
      )
      .map(item => item.style[option] ?? DEFAULT_STYLE[option]);
    return values.length === 0
      ? []
      : [{option, value: values[0], isMixed: new Set(values).size > 1}];
  });
}
