import colorString from 'color-string';
import {clampValue} from '../../geometry/clampValue';
import {SymbolError} from '../SymbolError';

const PIXELS_PER_UNIT = {
  pt: 96 / 72,
  pc: 16,
  in: 96,
  mm: 96 / 25.4,
  cm: 96 / 2.54,
};
const DEFAULT_FONT_SIZE = 16;

const FONT_SIZE = /(?:^|\s)([\d.]+(?:[a-z]{2}|%))/;
const BOLD_WEIGHT = /(?:^|\s)(?:bold|[6-9]00)\s/;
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
  'vector-effect': 'none',
  'font-size': String(DEFAULT_FONT_SIZE),
  'font-weight': 'normal',
  'text-anchor': 'start',
  'dominant-baseline': 'auto',
  'alignment-baseline': 'auto',
  visibility: 'visible',
};

export function createUnsupportedError(feature) {
  return new SymbolError('unsupportedSvg', `SVG uses ${feature}`, {feature});
}

/** `percentBase` is the length of 100%, and `fontSize` that of 1em. */
export function parseSvgLength(
  value = '0',
  percentBase = 1,
  fontSize = DEFAULT_FONT_SIZE,
) {
  const number = parseFloat(value) || 0;
  const unit = value.trim().slice(-2);
  if (unit.endsWith('%')) {
    return (number * percentBase) / 100;
  }
  return number * (unit === 'em' ? fontSize : (PIXELS_PER_UNIT[unit] ?? 1));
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
export function resolvePaint(style, property, groupOpacity) {
  const value = /^currentcolor$/i.test(style[property])
    ? style.color
    : style[property];
  if (value === 'none' || style.visibility !== 'visible') {
    return {color: null, opacity: 1};
  }
  const channels = colorString.get.rgb(value.toLowerCase());
  if (!channels) {
    throw createUnsupportedError(
      value.startsWith('url(') ? 'gradient' : 'color',
    );
  }
  const opacity =
    channels[3] * parseOpacity(style[`${property}-opacity`]) * groupOpacity;
  const color = opacity > 0 ? colorString.to.hex(channels.slice(0, 3)) : null;
  return {color, opacity};
}

function expandFontShorthand([property, value]) {
  return property === 'font'
    ? [
        ['font-size', value.match(FONT_SIZE)?.[1]],
        ['font-weight', BOLD_WEIGHT.test(value) ? 'bold' : 'normal'],
      ]
    : [[property, value]];
}

function parseDeclarations(text = '') {
  return Object.fromEntries(
    text
      .replace(/!important/g, '')
      .split(';')
      .map(declaration => declaration.split(':').map(part => part.trim()))
      .filter(([, value]) => value)
      .flatMap(expandFontShorthand),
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

/** The result's font size is absolute, because a relative one applies only once. */
export function inheritStyle(parentStyle, declaredStyle) {
  const style = Object.fromEntries(
    Object.entries(parentStyle).map(([property, parentValue]) => {
      const value = declaredStyle[property]?.trim();
      return [property, !value || value === 'inherit' ? parentValue : value];
    }),
  );
  const parentSize = Number(parentStyle['font-size']);
  // A keyword, such as medium, keeps the parent's size.
  const fontSize = /\d/.test(style['font-size'])
    ? parseSvgLength(style['font-size'], parentSize, parentSize)
    : parentSize;
  return {...style, 'font-size': String(fontSize)};
}
