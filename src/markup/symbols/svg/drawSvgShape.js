import {getMatrixScale} from '../../geometry/matrix';
import {transformPath} from '../../geometry/path';
import {createPathPrimitive} from '../../primitives';
import {createElementPath} from './svgGeometry';
import {parseNumberList, parseSvgLength, resolvePaint} from './svgStyles';

/** Separate straight segments show no fill, so the default black must not count as a colour. */
const hasInterior = ({commands}) => /C|LL/.test(commands);

export function drawSvgShape(element, {matrix, style, opacity}, svg) {
  const path = createElementPath(element, svg.viewport);
  if (!path) {
    return [];
  }
  svg.coordinateCount += path.coordinates.length;
  const scale =
    style['vector-effect'] === 'non-scaling-stroke'
      ? svg.unitsPerPixel
      : getMatrixScale(matrix);
  const strokeWidth = parseSvgLength(style['stroke-width']) * scale;
  const stroke = resolvePaint(style, 'stroke', opacity);
  const fill = resolvePaint(style, 'fill', opacity);
  const dash = parseNumberList(style['stroke-dasharray']);
  const paint = {
    stroke: strokeWidth > 0 ? stroke.color : null,
    strokeWidth: stroke.color ? strokeWidth : 0,
    strokeOpacity: stroke.opacity,
    dash: dash.some(Boolean) ? dash.map(length => length * scale) : null,
    fill: hasInterior(path) ? fill.color : null,
    fillOpacity: fill.opacity,
    fillRule: style['fill-rule'] === 'evenodd' ? 'evenodd' : 'nonzero',
  };
  return paint.stroke || paint.fill
    ? [createPathPrimitive(transformPath(matrix, path), paint)]
    : [];
}
