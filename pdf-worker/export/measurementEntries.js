// Measurements in the form of ISO 32000-1, 12.9, with the additions that Bluebeam Revu reads.
import {PDFName} from 'pdf-lib';
import {closePolyline} from 'markup/geometry/polyline';
import {formatMeasurement} from 'markup/measurement/measure';
import {convertUnit, INCHES_PER_FOOT} from 'markup/measurement/units';
import {createText} from '../annotations/pdfValues';
import {writePrivateData} from '../annotations/privateData';
import {roundGeometry} from '../drawing/operators';
import {getRawElements} from '../pdfLib/readObjects';

// Values of Revu's /MeasurementTypes.
const LENGTH = 130;
const AREA = 129;
const VOLUME = 132;

const TWO_DECIMALS = 100;

function createNumberFormat(label, factor, entries) {
  return {
    Type: 'NumberFormat',
    U: createText(label),
    C: factor,
    D: TWO_DECIMALS,
    FD: true,
    ...entries,
  };
}

function createDistanceFormats({unit, isFractional, denominator}) {
  if (!isFractional) {
    return [createNumberFormat(unit, 1)];
  }
  const fraction = {F: 'F', D: denominator, FD: false, PS: createText('')};
  return [
    createNumberFormat("'", convertUnit(1, unit, 'ft'), {
      ...fraction,
      SS: createText('-'),
    }),
    createNumberFormat('"', INCHES_PER_FOOT, {...fraction, SS: createText('')}),
  ];
}

function createMeasure(calibration) {
  const {realPerPoint, unit, areaUnit, volumeUnit, label} = calibration;
  const areaFactor = convertUnit(1, unit, areaUnit, 2);
  const volumeFactor = convertUnit(1, unit, volumeUnit, 3);
  return {
    Type: 'Measure',
    Subtype: 'RL',
    R: createText(label),
    X: [createNumberFormat(unit, realPerPoint)],
    D: createDistanceFormats(calibration),
    A: [createNumberFormat(`sq ${areaUnit}`, areaFactor)],
    V: [createNumberFormat(`cu ${volumeUnit}`, volumeFactor)],
  };
}

/** Adds the page's scale as its last viewport, which takes precedence over those of the original. */
export function writeViewport(pageNode, page, calibrationChange) {
  const {context} = pageNode;
  const viewport = context.obj({
    Type: 'Viewport',
    BBox: page.box,
    Measure: createMeasure(calibrationChange.value),
  });
  writePrivateData(viewport, {change: calibrationChange});
  const viewports = [...getRawElements(pageNode, 'VP'), viewport];
  pageNode.set(PDFName.of('VP'), context.obj(viewports));
}

/** Revu describes a radius by two points on the circle with the centre between them. */
function getRadiusVertices([centerX, centerY, edgeX, edgeY]) {
  const quarterTurn = [
    centerX - (edgeY - centerY),
    centerY + (edgeX - centerX),
  ];
  return [edgeX, edgeY, centerX, centerY, ...quarterTurn];
}

function describeVertices(Subtype, IT, MeasurementTypes, coordinates) {
  return {Subtype, IT, MeasurementTypes, Vertices: roundGeometry(coordinates)};
}

function describeDepth({depth, depthUnit}) {
  return depth && {Depth: depth, DepthUnit: [createNumberFormat(depthUnit, 1)]};
}

const DESCRIBERS_BY_TYPE = {
  length: ({geometry}) => ({
    Subtype: 'Line',
    IT: 'LineDimension',
    MeasurementTypes: LENGTH,
    L: roundGeometry(geometry),
    Cap: true,
  }),
  polylength: ({geometry}) => ({
    ...describeVertices('PolyLine', 'PolyLineDimension', LENGTH, geometry),
    RiseDrop: 0,
  }),
  perimeter: ({geometry}) =>
    describeVertices(
      'PolyLine',
      'PolyLineDimension',
      LENGTH,
      closePolyline(geometry),
    ),
  area: ({geometry}) =>
    describeVertices('Polygon', 'PolygonDimension', AREA, geometry),
  volume: ({geometry, properties}) => ({
    ...describeVertices('Polygon', 'PolygonVolume', VOLUME, geometry),
    ...describeDepth(properties),
  }),
  radius: ({geometry}) =>
    describeVertices(
      'Polygon',
      'PolygonRadius',
      LENGTH,
      getRadiusVertices(geometry),
    ),
};

/** /Contents holds the value, as other programs expect, and then the comment. */
export function describeMeasurement({markup, calibration}) {
  const lines = [formatMeasurement(markup, calibration), markup.comment];
  return {
    ...DESCRIBERS_BY_TYPE[markup.type](markup),
    Contents: createText(lines.filter(Boolean).join('\n')),
    Measure: calibration ? createMeasure(calibration) : undefined,
  };
}
