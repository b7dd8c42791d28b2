import {XMLParser} from 'fast-xml-parser';
import {SymbolError} from '../SymbolError';

// These draw nothing unless an element refers to them, which drawSvg refuses.
const UNDRAWN_DEFINITIONS = new Set([
  'linearGradient',
  'radialGradient',
  'filter',
  'marker',
]);
const ALLOWED_ELEMENTS = new Set([
  ...['svg', 'g', 'a', 'switch', 'defs', 'symbol', 'use', 'style'],
  ...['path', 'rect', 'circle', 'ellipse', 'line', 'polyline', 'polygon'],
  ...['text', 'tspan', 'clipPath', 'mask'],
  ...UNDRAWN_DEFINITIONS,
]);
const DESCRIPTIVE_ELEMENTS = new Set(['title', 'desc', 'metadata']);
const EXTERNAL_CSS = /@import|url\((?!\s*['"]?#)/i;

export const HREF_ATTRIBUTE = /(^|:)href$/;
export const TEXT_NODE = '#text';

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
});

function parseXml(text) {
  try {
    return parser.parse(text.trim(), true);
  } catch (error) {
    throw new SymbolError('notSvg', `Invalid XML: ${error.message}`);
  }
}

function assertSelfContained(name, attributes, children) {
  const isUnsafe =
    name === 'script' ||
    (name === 'style' && children.some(({text}) => EXTERNAL_CSS.test(text))) ||
    Object.entries(attributes).some(
      ([key, value]) =>
        /^on/i.test(key) ||
        (HREF_ATTRIBUTE.test(key) &&
          name !== 'image' &&
          !value.startsWith('#')) ||
        EXTERNAL_CSS.test(value),
    );
  if (isUnsafe) {
    throw new SymbolError(
      'unsafeSvg',
      `<${name}> has a script or an external reference`,
    );
  }
}

/** Editors keep private data in their own namespaces, and Illustrator in a switch's foreignObject. */
function isEditorData(name, parentName) {
  return (
    name.includes(':') ||
    DESCRIPTIVE_ELEMENTS.has(name) ||
    (name === 'foreignObject' && parentName === 'switch')
  );
}

function convertNodes(nodes, parentName) {
  return nodes.flatMap(({':@': attributes = {}, ...node}) => {
    const [[tagName, content]] = Object.entries(node);
    if (tagName === TEXT_NODE) {
      return [{name: TEXT_NODE, text: content, attributes, children: []}];
    }
    const name = tagName.replace(/^svg:/, '');
    if (isEditorData(name, parentName)) {
      return [];
    }
    const children = UNDRAWN_DEFINITIONS.has(name)
      ? []
      : convertNodes(content, name);
    assertSelfContained(name, attributes, children);
    if (!ALLOWED_ELEMENTS.has(name)) {
      throw new SymbolError('unsupportedSvg', `<${name}> is not allowed`, {
        feature: name,
      });
    }
    return [{name, attributes, children}];
  });
}

/** Returns the root as {name, attributes, children}, having checked every element. */
export function parseSvgTree(text) {
  const roots = parseXml(text).filter(node => node.svg ?? node['svg:svg']);
  if (roots.length !== 1) {
    throw new SymbolError('notSvg', 'The root element is not <svg>');
  }
  return convertNodes(roots)[0];
}

export function listElements(element) {
  return [element, ...element.children.flatMap(listElements)];
}
