import {styleText} from 'localization/style';
import {getBoundsCorners} from 'markup/geometry/bounds';
import {
  BUILT_IN_TOOLS,
  createMarkupFields,
  createTemplate,
  getToolGesture,
  isTextTool,
} from 'markup/tools';
import {colors} from 'theme';

export const SAMPLE_CONTEXT = {
  page: {id: 'sample', box: [-500, -500, 500, 500], rotation: 0, userUnit: 1},
  calibration: null,
};

const DETAIL_SCALE = 2.4;
const MAX_DETAIL_TEXT_LENGTH = 80;
// At thumbnail size a wider line or a larger arc would hide the shape.
const THUMBNAIL_LIMITS = {width: 3, arcSize: 12};

const BOX = [0, 0, 40, 30];
const DIAGONAL = [0, 0, 40, 32];
const ZIGZAG = [0, 0, 12, 28, 27, 6, 40, 32];
const PENTAGON = [6, 0, 34, 0, 42, 22, 20, 36, -2, 22];
const WAVE = Array.from({length: 21}, (_, step) => [
  step * 2,
  step * 0.7 + 11 * Math.sin((step * Math.PI) / 7),
]).flat();

const POINTS_BY_GESTURE = {
  tap: [0, 0],
  drag: BOX,
  freehand: WAVE,
  vertices: PENTAGON,
};
const POINTS_BY_TYPE = {
  line: DIAGONAL,
  arrow: DIAGONAL,
  highlighter: [0, 0, 20, 6, 40, 12],
  polyline: ZIGZAG,
  callout: [0, 0, 16, 30],
};

// A measurement's label needs a calibrated page, so its sample is the outline alone.
const OUTLINES_BY_MEASUREMENT = {
  length: {
    type: 'line',
    points: DIAGONAL,
    style: {startStyle: 'butt', endStyle: 'butt'},
  },
  polylength: {
    type: 'polyline',
    points: ZIGZAG,
    style: {startStyle: 'butt', endStyle: 'butt'},
  },
  radius: {type: 'ellipse', points: [0, 0, 36, 36]},
  area: {type: 'polygon', points: PENTAGON},
  perimeter: {type: 'polygon', points: PENTAGON},
  volume: {type: 'polygon', points: getBoundsCorners(BOX)},
};

function limitStyle({type, style}) {
  const width = type === 'highlighter' ? 14 : THUMBNAIL_LIMITS.width;
  return {
    ...style,
    fontSize: 14,
    width: Math.max(1.5, Math.min(style.width ?? width, width)),
    arcSize: Math.min(style.arcSize ?? Infinity, THUMBNAIL_LIMITS.arcSize),
  };
}

/** Returns a small markup that shows what `template` draws, or null for an image tool that has no image. */
export function createToolSample(template, isDetailed) {
  if (template.type === 'image' && !template.properties.mediaId) {
    return null;
  }
  const outline = OUTLINES_BY_MEASUREMENT[template.type];
  const {shapeSize, boxWidth, ...properties} = template.properties;
  const sampleTemplate = {
    ...template,
    type: outline?.type ?? template.type,
    style: {
      ...(isDetailed ? template.style : limitStyle(template)),
      ...outline?.style,
    },
    properties,
  };
  const tool = {template: sampleTemplate};
  if (isTextTool(tool)) {
    sampleTemplate.comment = isDetailed
      ? template.comment.slice(0, MAX_DETAIL_TEXT_LENGTH) ||
        styleText.sampleSentence
      : styleText.sampleLetters;
  }
  const points =
    outline?.points ??
    POINTS_BY_TYPE[template.type] ??
    POINTS_BY_GESTURE[getToolGesture(tool)];
  const scale = isDetailed ? DETAIL_SCALE : 1;
  const sample = createMarkupFields(
    tool,
    points.map(value => value * scale),
    SAMPLE_CONTEXT,
  );
  if (properties.hasNote && !isDetailed) {
    sample.properties.notePosition = [22, 46];
  }
  return sample;
}

/** Returns null for another program's annotation that no built-in tool resembles. */
export function createMarkupSample(markup) {
  if (markup.isForeign) {
    const template = BUILT_IN_TOOLS[markup.type]?.template;
    const style = {
      ...template?.style,
      // A white annotation would be invisible on the white of a list or panel.
      color:
        markup.color === colors.surface
          ? colors.textSecondary
          : (markup.color ?? template?.style.color),
    };
    return template ? createToolSample({...template, style}) : null;
  }
  const sample = createToolSample(createTemplate(markup));
  const {punchNumber, timezoneOffset} = markup.properties;
  return {
    ...markup,
    ...sample,
    properties: {...sample.properties, punchNumber, timezoneOffset},
  };
}
