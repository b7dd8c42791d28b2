import {markupText} from 'localization/markup';
import {createCirclePath} from '../geometry/path';
import {calculatePolylineLength, closePolyline} from '../geometry/polyline';
import {
  drawLabel,
  findSegmentLabelCenter,
  measureLabel,
} from '../measurement/label';
import {formatMeasurement, getQuantities} from '../measurement/measure';
import {findInteriorPoint} from '../measurement/outline';
import {createPathPrimitive, getStrokePaint} from '../primitives';
import {drawOpenLine} from './lineEnds';
import {FILL_OPTIONS, LINE_END_OPTIONS, STROKE_OPTIONS} from './styleOptions';
import {
  createVertexBehavior,
  polygonType,
  segmentBehavior,
} from './vertexTypes';

const LABELED_OPTIONS = [...STROKE_OPTIONS, 'fontSize'];

function drawSegmentLabel(text, coordinates, style, {page}) {
  const size = measureLabel([text], style.fontSize);
  const center = findSegmentLabelCenter(coordinates, size, page.rotation);
  return drawLabel([text], center, style, page.rotation);
}

export const lengthType = {
  ...segmentBehavior,
  dependsOnContext: true,
  styleOptions: [...LABELED_OPTIONS, ...LINE_END_OPTIONS],
  draw(markup, style, context) {
    const text = formatMeasurement(markup, context.calibration);
    return [
      ...drawOpenLine(markup.geometry, style),
      ...drawSegmentLabel(text, markup.geometry, style, context),
    ];
  },
};

export const polylengthType = {
  ...lengthType,
  ...createVertexBehavior({isClosed: false, canRotate: false}),
};

/** The geometry is the centre, then a point on the circle. */
export const radiusType = {
  ...lengthType,
  styleOptions: LABELED_OPTIONS,
  draw(markup, style, context) {
    const {geometry} = markup;
    const radius = calculatePolylineLength(geometry);
    const circle = createCirclePath(geometry[0], geometry[1], radius);
    const text = markupText.formatRadius(
      formatMeasurement(markup, context.calibration),
    );
    const ends = {startStyle: 'circle', endStyle: 'openArrow'};
    return [
      createPathPrimitive(circle, getStrokePaint(style)),
      ...drawOpenLine(geometry, {...style, ...ends}),
      ...drawSegmentLabel(text, geometry, style, context),
    ];
  },
};

const outlineBehavior = {
  ...createVertexBehavior({isClosed: true, canRotate: false}),
  dependsOnContext: true,
};

export const perimeterType = {
  ...outlineBehavior,
  styleOptions: LABELED_OPTIONS,
  draw(markup, style, context) {
    const text = formatMeasurement(markup, context.calibration);
    return [
      ...polygonType.draw(markup, style),
      ...drawSegmentLabel(text, closePolyline(markup.geometry), style, context),
    ];
  },
};

export const areaType = {
  ...outlineBehavior,
  styleOptions: [...LABELED_OPTIONS, ...FILL_OPTIONS],
  draw(markup, style, {calibration, page}) {
    const {volume, area, problem} = getQuantities(markup, calibration);
    const lines = [
      volume?.text,
      area?.text,
      markupText.measurementProblems[problem],
    ].filter(Boolean);
    const center = findInteriorPoint(markup.geometry);
    return [
      ...polygonType.draw(markup, style),
      ...drawLabel(lines, center, style, page.rotation),
    ];
  },
};

export const volumeType = {
  ...areaType,
  hasRequiredProperties: ({depth, depthUnit}) =>
    (depth === undefined) === (depthUnit === undefined),
};
