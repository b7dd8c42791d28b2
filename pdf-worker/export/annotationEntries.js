// The standard entries of each markup type, which let other programs list and edit it.
import {calculateBounds, expandBounds} from 'markup/geometry/bounds';
import {getStrokes} from 'markup/ink';
import {getSelectionOutline, getTextFrame} from 'markup/markupTypes';
import {isMeasurementType} from 'markup/measurement/measure';
import {getDashPattern, TEXT_ALIGNMENTS} from 'markup/style';
import {calculateLeader} from 'markup/types/noteBox';
import {createText} from '../annotations/pdfValues';
import {formatColor, parseHexColor, roundGeometry} from '../drawing/operators';
import {describeMeasurement} from './measurementEntries';

const LINE_ENDINGS = {
  none: 'None',
  openArrow: 'OpenArrow',
  closedArrow: 'ClosedArrow',
  circle: 'Circle',
  square: 'Square',
  slash: 'Slash',
  butt: 'Butt',
};

/** Returns /RD: how far the shape's outer edge lies inside /Rect. */
function getInsets({markup, style, rectangle}) {
  const bounds = expandBounds(
    calculateBounds(getSelectionOutline(markup)),
    style.width / 2,
  );
  return roundGeometry(
    bounds.map((edge, index) =>
      Math.max(0, (edge - rectangle[index]) * (index < 2 ? 1 : -1)),
    ),
  );
}

function getLineEndings({startStyle, endStyle}) {
  return [LINE_ENDINGS[startStyle], LINE_ENDINGS[endStyle]];
}

function describeLine({markup, style}) {
  return {
    Subtype: 'Line',
    L: roundGeometry(markup.geometry),
    LE: getLineEndings(style),
    IC: parseHexColor(style.color),
  };
}

function describePolyline({markup, style}) {
  return {
    Subtype: 'PolyLine',
    Vertices: roundGeometry(markup.geometry),
    LE: getLineEndings(style),
  };
}

function describePolygon({markup}) {
  return {Subtype: 'Polygon', Vertices: roundGeometry(markup.geometry)};
}

function describeRectangle(shape) {
  const {markup} = shape;
  return (markup.properties.rotation ?? 0) % 90 === 0
    ? {Subtype: 'Square', RD: getInsets(shape)}
    : {
        Subtype: 'Polygon',
        Vertices: roundGeometry(getSelectionOutline(markup)),
      };
}

function describeInk({markup}) {
  return {Subtype: 'Ink', InkList: getStrokes(markup).map(roundGeometry)};
}

function describeText(shape) {
  const {markup, style} = shape;
  const {color, fillColor, fontSize, hasBorder, isBold, textAlign} = style;
  const font = `${isBold ? 'bold ' : ''}${fontSize}pt Helvetica`;
  return {
    Subtype: 'FreeText',
    // On a FreeText annotation, /C is the box's fill.
    C: fillColor ? parseHexColor(fillColor) : [],
    IC: undefined,
    BS: {W: hasBorder ? style.width : 0},
    DA: createText(`/Helv ${fontSize} Tf ${formatColor(color)} rg`),
    DS: createText(`font: ${font}; text-align: ${textAlign}; color: ${color}`),
    Q: TEXT_ALIGNMENTS.indexOf(textAlign),
    RD: getInsets(shape),
    Rotate: (Math.round(getTextFrame(markup).rotation / 90) % 4) * 90,
  };
}

function describeCallout(shape) {
  const {markup, style} = shape;
  const leader = calculateLeader(getTextFrame(markup), markup.geometry);
  return {
    ...describeText(shape),
    ...(leader && {
      IT: 'FreeTextCallout',
      CL: roundGeometry(leader),
      LE: LINE_ENDINGS[style.endStyle],
    }),
  };
}

const describeStamp = () => ({Subtype: 'Stamp', Name: 'Keelmark'});

/** Viewers turn a Text annotation about its corner on a rotated page, which would move the icon. */
function describeNote({page}) {
  return page.rotation === 0
    ? {Subtype: 'Text', Name: 'Comment'}
    : describeStamp();
}

const DESCRIBERS_BY_TYPE = {
  arrow: shape => ({...describeLine(shape), IT: 'LineArrow'}),
  callout: describeCallout,
  cloud: shape => ({
    ...describePolygon(shape),
    IT: 'PolygonCloud',
    BE: {S: 'C', I: 2},
  }),
  ellipse: shape => ({Subtype: 'Circle', RD: getInsets(shape)}),
  highlighter: describeInk,
  image: describeStamp,
  line: describeLine,
  media: describeStamp,
  note: describeNote,
  pen: describeInk,
  polygon: describePolygon,
  polyline: describePolyline,
  rectangle: describeRectangle,
  stamp: describeStamp,
  symbol: describeStamp,
  text: describeText,
};

/** `shape` is `{markup, style, rectangle, page, calibration}`, with the drawn style and the annotation's /Rect. */
export function createAnnotationEntries(shape) {
  const {markup, style, rectangle} = shape;
  const dash = getDashPattern(style);
  const describeType = isMeasurementType(markup.type)
    ? describeMeasurement
    : DESCRIBERS_BY_TYPE[markup.type];
  return {
    Rect: rectangle,
    Subj: createText(markup.subject),
    Contents: createText(markup.comment),
    C: parseHexColor(style.color),
    IC: style.fillColor ? parseHexColor(style.fillColor) : undefined,
    FillOpacity: style.fillColor ? style.fillOpacity : undefined,
    CA: style.opacity,
    BS: dash ? {W: style.width, S: 'D', D: dash} : {W: style.width},
    ...describeType(shape),
  };
}
