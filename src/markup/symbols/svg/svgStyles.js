import colorString from 'color-string';
import {clampValue} from '../../geometry/clampValue';
import {SymbolError} from '../SymbolError';

const PIXELS_PER_UNIT = {
  pt: 96 / 72,
  pc: 16,
  in: 96,
  mm: 96 / 25.4,
  cm: 96 / 2.54,
  em: 16,
};

const SIMPLE_SELECTOR = /^([a-z]+|\*)?(?:\.([\w-]+))?(?:#([\w-]+))?$/i;

/** The inherited properties that Keelmark draws, with their initial values. */
export const INITIAL_STYLE = {
  color: '#000000',
  fill: '#000000',
  'fill-opacity': '1',
  'fill-rule': 'nonzero',
  stroke: 'none',
  'stroke-width': '1',
  'stroke-opacity': '1',
  'stroke-dasharray': 'none',
  'font-size': '16',
  'font-weight': 'normal',
  'text-anchor': 'start',
  visibility: 'visible',
};

export function createUnsupportedError(feature) {
  return new SymbolError('unsupportedSvg', `SVG uses ${feature}`, {feature});
}

/** `percentBase` is the length of 100%. */
export function parseSvgLength(value = '0', percentBase = 1) {
  const number = parseFloat(value) || 0;
  return value.trim().endsWith('%')
    ? (number * percentBase) / 100
    : number * (PIXELS_PER_UNIT[value.trim().slice(-2)] ?? 1);
}

export function parseNumberList(value = '') {
  return (value.match(/[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?/gi) ?? []).map(
    Number,
  );
}

export function parseOpacity(value = '1') {
  return clampValue(parseSvgLength(value), 0, 1);
}

/** Returns {color, opacity} for the 'fill' or 'stroke' property; `color` is null for no paint. */
export function resolvePaint(style, property) {
  const value = /^currentcolor$/i.test(style[property])
    ? style.color
    : style[property];
  if (value === 'none') {
    return {color: null, opacity: 1};
  }
  const channels = colorString.get.rgb(value.toLowerCase());
  if (!channels) {
    throw createUnsupportedError(
      value.startsWith('url(') ? 'gradient' : 'color',
    );
  }
  const opacity = channels[3] * parseOpacity(style[`${property}-opacity`]);
  const color = opacity > 0 ? colorString.to.hex(channels.slice(0, 3)) : null;
  return {color, opacity};
}

function parseDeclarations(text = '') {
  return Object.fromEntries(
    text
      .replace(/!important/g, '')
      .split(';')
      .map(declaration => declaration.split(':').map(part => part.trim()))
      .filter(([, value]) => value),
  );
}

function parseRule(selector, declarations) {
  const match = selector.trim().match(SIMPLE_SELECTOR);
  if (!match) {
    throw createUnsupportedError('selector');
  }
  const [, tagName = '*', className, id] = match;
  const specificity =
    (id ? 4 : 0) + (className ? 2 : 0) + (tagName === '*' ? 0 : 1);
  return {tagName, className, id, specificity, declarations};
}

/** Reads rules with type, class and id selectors, as drawing programs write them; weakest first. */
export function parseStyleSheet(css) {
  return css
    .replace(/\/\*[^]*?(\*\/|$)/g, '')
    .split('}')
    .map(block => block.split('{'))
    .filter(([, body]) => body)
    .flatMap(([selectors, body]) =>
      selectors
        .split(',')
        .map(selector => parseRule(selector, parseDeclarations(body))),
    )
    .sort((first, second) => first.specificity - second.specificity);
}

/** Returns the element's own properties from its attributes, the style sheet and its style attribute. */
export function getDeclaredStyle({name, attributes}, rules) {
  const classNames = (attributes.class ?? '').split(/\s+/);
  const matchingRules = rules.filter(
    ({tagName, className, id}) =>
      (tagName === '*' || tagName === name) &&
      (!className || classNames.includes(className)) &&
      (!id || id === attributes.id),
  );
  return Object.assign(
    {},
    attributes,
    ...matchingRules.map(rule => rule.declarations),
    parseDeclarations(attributes.style),
  );
}

export function inheritStyle(parentStyle, declaredStyle) {
  return Object.fromEntries(
    Object.entries(parentStyle).map(([property, parentValue]) => {
      const value = declaredStyle[property]?.trim();
      return [property, !value || value === 'inherit' ? parentValue : value];
    }),
  );
}
