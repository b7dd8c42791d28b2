// A tool is {id, label, template}; its template is {type, style, properties, subject, comment}.
import {markupText} from 'localization/markup';
import {normalizeDegrees} from './geometry/frame';
import {keepOnPage, keepTextOnPage} from './keepOnPage';
import {getStyleOptions} from './markupTypes';
import {isMeasurementType} from './measurement/measure';
import {
  calculateSheetScale,
  DEFAULT_STYLE,
  getSheetScale,
  MARKUP_COLORS,
  WHITE,
} from './style';
import {withProperties} from './transform';
import {TYPE_DEFINITIONS} from './types';

/** The template's style has a value for every option of its type. */
export function createTool({id, type, label, subject, style, properties = {}}) {
  const defaultStyle = Object.fromEntries(
    getStyleOptions({type, properties}).map(key => [key, DEFAULT_STYLE[key]]),
  );
  const {color, width, opacity} = DEFAULT_STYLE;
  return {
    id,
    label: label ?? markupText.toolLabels[id] ?? markupText.typeNames[type],
    template: {
      type,
      style: {color, width, opacity, ...defaultStyle, ...style},
      properties,
      subject: subject ?? markupText.typeNames[type],
      comment: '',
    },
  };
}

const SHAPE_STYLE = {fillOpacity: 0.2};
const BOX_STYLE = {fillColor: WHITE, hasBorder: true, width: 1.5};

const MEASURE_STYLE = {color: MARKUP_COLORS.teal, fontSize: 12};
const DIMENSION_STYLE = {
  ...MEASURE_STYLE,
  startStyle: 'butt',
  endStyle: 'butt',
};
const REGION_STYLE = {
  ...MEASURE_STYLE,
  ...SHAPE_STYLE,
  fillColor: MARKUP_COLORS.teal,
};

const BUILT_IN_TOOL_OPTIONS = {
  pen: {},
  highlighter: {style: {color: MARKUP_COLORS.yellow, width: 14, opacity: 0.4}},
  eraser: {type: 'pen'},
  text: {style: {width: 1.5}},
  callout: {style: {...BOX_STYLE, endStyle: 'closedArrow'}},
  note: {style: {color: MARKUP_COLORS.yellow, size: 28}},
  cloud: {style: SHAPE_STYLE, properties: {isRectangular: true}},
  cloudWithNote: {
    type: 'cloud',
    style: SHAPE_STYLE,
    properties: {isRectangular: true, hasNote: true},
  },
  polygonCloud: {type: 'cloud', style: SHAPE_STYLE},
  line: {},
  arrow: {style: {endStyle: 'closedArrow'}},
  rectangle: {style: SHAPE_STYLE},
  ellipse: {style: SHAPE_STYLE},
  polyline: {},
  polygon: {style: SHAPE_STYLE},
  image: {style: {size: 200}},
  media: {style: {color: MARKUP_COLORS.blue, size: 32}},
  length: {style: DIMENSION_STYLE},
  polylength: {style: DIMENSION_STYLE},
  area: {style: REGION_STYLE},
  perimeter: {style: MEASURE_STYLE},
  radius: {style: MEASURE_STYLE},
  volume: {style: REGION_STYLE},
};

export const BUILT_IN_TOOLS = Object.fromEntries(
  Object.entries(BUILT_IN_TOOL_OPTIONS).map(([id, options]) => [
    id,
    createTool({id, type: id, ...options}),
  ]),
);

/** `media` is the image's record; its width and height are as displayed, after EXIF orientation. */
export function createImageTool(media, tool = BUILT_IN_TOOLS.image) {
  const template = withProperties(tool.template, {
    mediaId: media.id,
    aspectRatio: media.width / media.height,
  });
  return {...tool, template};
}

/** Returns 'tap', 'drag', 'freehand', 'vertices' or 'erase'. */
export function getToolGesture({id, template}) {
  if (id === BUILT_IN_TOOLS.eraser.id) {
    return 'erase';
  }
  const definition = TYPE_DEFINITIONS[template.type];
  return definition.getGesture?.(template) ?? definition.gesture;
}

export function getMinimumPointCount(tool) {
  return getToolGesture(tool) === 'drag'
    ? 2
    : TYPE_DEFINITIONS[tool.template.type].minPointCount;
}

/** Returns true when the tool's markups show their comment on the sheet. */
export function isTextTool({template: {type, properties}}) {
  return type === 'text' || type === 'callout' || Boolean(properties.hasNote);
}

/**
 * Returns the fields of the markup that `tool` makes from `points` ([x0, y0, ...] in user
 * space), or null when the points are too few or enclose nothing.
 */
export function createMarkupFields(tool, points, context) {
  if (points.length === 0) {
    return null;
  }
  const {type, style, subject, comment} = tool.template;
  const definition = TYPE_DEFINITIONS[type];
  const template = withProperties(tool.template, {
    sheetScale: calculateSheetScale(context.page),
  });
  const {geometry, properties} = definition.create(points, template, context);
  if (geometry.length / 2 < definition.minPointCount) {
    return null;
  }
  const {shapeSize, ...templateProperties} = template.properties;
  const fields = {
    pageId: context.page.id,
    type,
    geometry,
    style,
    properties: {...templateProperties, ...properties},
    subject,
    comment,
  };
  if (isTextTool(tool)) {
    return keepTextOnPage(fields, context.page);
  }
  return getToolGesture(tool) === 'tap'
    ? keepOnPage(fields, context.page)
    : fields;
}

/** As createMarkupFields, but an outline that has only two vertices so far shows its first side. */
export function createDraftFields(tool, points, context) {
  if (getToolGesture(tool) !== 'vertices' || points.length !== 4) {
    return createMarkupFields(tool, points, context);
  }
  const type = isMeasurementType(tool.template.type) ? 'length' : 'line';
  const template = {...tool.template, type, properties: {}};
  return createMarkupFields({template}, points, context);
}

function getShapeSize(markup, pageRotation) {
  const frame = TYPE_DEFINITIONS[markup.type].getFrame(markup);
  const size = [frame.width, frame.height].map(
    length => length / getSheetScale(markup),
  );
  return pageRotation % 180 === 0 ? size : size.reverse();
}

/** Returns the template that places markups like `markup`, which is on `page`. */
export function createTemplate(markup, page = {rotation: 0}) {
  const {type, style, subject, comment} = markup;
  const {
    sheetScale,
    rotation,
    textRotation,
    notePosition,
    isNoteLeftward,
    strokeOffsets,
    ...properties
  } = markup.properties;
  if (rotation !== undefined && textRotation !== undefined) {
    properties.rotation = normalizeDegrees(rotation - textRotation);
  }
  if (type === 'rectangle' || type === 'ellipse' || properties.isRectangular) {
    properties.shapeSize = getShapeSize(markup, page.rotation);
  }
  if (properties.punchNumber !== undefined) {
    properties.punchNumber = null;
  }
  return {type, style, properties, subject, comment};
}
