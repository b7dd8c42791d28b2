import {doBoundsIntersect, transformBounds} from '../../geometry/bounds';
import {multiplyMatrices} from '../../geometry/matrix';
import {SymbolError} from '../SymbolError';
import {drawSvgShape} from './drawSvgShape';
import {drawSvgText} from './drawSvgText';
import {isInsideRectangle} from './isInsideRectangle';
import {HREF_ATTRIBUTE, listElements, TEXT_NODE} from './parseSvgTree';
import {getViewBoxMatrix, parseTransform} from './svgGeometry';
import {
  createUnsupportedError,
  getDeclaredStyle,
  inheritStyle,
  INITIAL_STYLE,
  parseNumberList,
  parseOpacity,
  parseStyleSheet,
  parseSvgLength,
} from './svgStyles';

/** Primitives have y up and SVG has y down; this matrix is its own inverse. */
export const SVG_TO_USER_MATRIX = [1, 0, 0, -1, 0, 0];

// These limits also stop `use` elements that refer to themselves or multiply each other.
const MAX_ELEMENT_COUNT = 5000;
const MAX_DEPTH = 40;
const MAX_COORDINATE_COUNT = 100_000;

const GROUP_ELEMENTS = ['svg', 'g', 'a', 'switch'];
const EFFECT_PROPERTIES = [
  'filter',
  'marker',
  'marker-start',
  'marker-mid',
  'marker-end',
];

function drawChildren(element, state, svg) {
  const children = element.children.filter(({name}) => name !== TEXT_NODE);
  // The children of a switch are alternatives.
  const drawnChildren =
    element.name === 'switch' ? children.slice(0, 1) : children;
  return drawnChildren.flatMap(child => drawElement(child, state, svg));
}

function findReferencedElement(reference, svg) {
  const id = reference?.match(/#([^'")\s]+)/)?.[1];
  if (!svg.elementsById.has(id)) {
    throw new SymbolError('notSvg', `Reference ${reference} has no target`);
  }
  return svg.elementsById.get(id);
}

function enterViewport(attributes, state, svg) {
  const offset = [
    1,
    0,
    0,
    1,
    parseSvgLength(attributes.x),
    parseSvgLength(attributes.y),
  ];
  const matrix = [
    getViewBoxMatrix(attributes, svg.viewport),
    offset,
    state.matrix,
  ].reduce(multiplyMatrices);
  return {...state, matrix};
}

function drawUse({attributes}, state, svg) {
  const hrefName = Object.keys(attributes).find(name =>
    HREF_ATTRIBUTE.test(name),
  );
  const target = findReferencedElement(attributes[hrefName], svg);
  if (target.name !== 'symbol') {
    return drawElement(target, enterViewport(attributes, state, svg), svg);
  }
  const {viewBox} = target.attributes;
  const symbolState = enterViewport({...attributes, viewBox}, state, svg);
  return drawElement({...target, name: 'g'}, symbolState, svg);
}

function drawContent(element, state, svg) {
  if (element.name === 'svg' && state.depth > 1) {
    return drawChildren(
      element,
      enterViewport(element.attributes, state, svg),
      svg,
    );
  }
  if (GROUP_ELEMENTS.includes(element.name)) {
    return drawChildren(element, state, svg);
  }
  if (element.name === 'use') {
    return drawUse(element, state, svg);
  }
  return element.name === 'text'
    ? drawSvgText(element, state, svg)
    : drawSvgShape(element, state, svg);
}

/** Figma and Illustrator clip or mask to the artboard. A rectangle that hides nothing can be left out. */
function assertNothingHidden(reference, primitives, state, svg) {
  const clip = findReferencedElement(reference, svg);
  const clipState = {...state, style: INITIAL_STYLE, opacity: 1};
  const clipPrimitives = drawElement({...clip, name: 'g'}, clipState, svg);
  if (!isInsideRectangle(primitives, clipPrimitives)) {
    throw createUnsupportedError(clip.name);
  }
}

/** Only the transform attribute, about the origin, is applied. */
function hasCssTransform({attributes}, declaredStyle) {
  const {transform = 'none', 'transform-origin': origin = ''} = declaredStyle;
  return (
    transform !== 'none' &&
    (transform !== attributes.transform || /[^0px%\s]/.test(origin))
  );
}

function drawElement(element, parentState, svg) {
  svg.elementCount += 1;
  if (
    svg.elementCount > MAX_ELEMENT_COUNT ||
    svg.coordinateCount > MAX_COORDINATE_COUNT ||
    parentState.depth > MAX_DEPTH
  ) {
    throw new SymbolError(
      'symbolTooComplex',
      `SVG has ${svg.elementCount} elements and ${svg.coordinateCount} coordinates at depth ${parentState.depth}`,
    );
  }
  const declaredStyle = getDeclaredStyle(element, svg.rules);
  if (declaredStyle.display === 'none') {
    return [];
  }
  const hasReference = property => declaredStyle[property]?.includes('url(');
  const effect = EFFECT_PROPERTIES.find(hasReference);
  if (effect) {
    throw createUnsupportedError(effect.split('-')[0]);
  }
  if (hasCssTransform(element, declaredStyle)) {
    throw createUnsupportedError('transform');
  }
  const state = {
    depth: parentState.depth + 1,
    matrix: multiplyMatrices(
      parseTransform(element.attributes.transform),
      parentState.matrix,
    ),
    opacity: parentState.opacity * parseOpacity(declaredStyle.opacity),
    style: inheritStyle(parentState.style, declaredStyle),
  };
  const primitives = drawContent(element, state, svg);
  for (const property of ['clip-path', 'mask'].filter(hasReference)) {
    assertNothingHidden(declaredStyle[property], primitives, state, svg);
  }
  return primitives;
}

/** Returns the path and text primitives of an SVG tree. */
export function drawSvg(root) {
  const elements = listElements(root);
  const css = elements
    .filter(({name}) => name === 'style')
    .flatMap(({children}) => children.map(({text}) => text))
    .join('');
  const {viewBox, width, height} = root.attributes;
  const [boxX, boxY, boxWidth, boxHeight] = parseNumberList(viewBox);
  const svg = {
    rules: parseStyleSheet(css),
    elementsById: new Map(
      elements
        .filter(({attributes}) => attributes.id)
        .map(element => [element.attributes.id, element]),
    ),
    viewport: {
      width: boxWidth ?? parseSvgLength(width, 100),
      height: boxHeight ?? parseSvgLength(height, 100),
    },
    unitsPerPixel: boxWidth
      ? boxWidth / (parseSvgLength(width, boxWidth) || boxWidth)
      : 1,
    elementCount: 0,
    coordinateCount: 0,
  };
  const state = {
    depth: 0,
    matrix: SVG_TO_USER_MATRIX,
    opacity: 1,
    style: INITIAL_STYLE,
  };
  const primitives = drawElement(root, state, svg);
  if (boxHeight === undefined) {
    return primitives;
  }
  // Inkscape saves whatever was left beside the page.
  const pageBounds = transformBounds(SVG_TO_USER_MATRIX, [
    boxX,
    boxY,
    boxX + boxWidth,
    boxY + boxHeight,
  ]);
  return primitives.filter(({bounds}) => doBoundsIntersect(bounds, pageBounds));
}
