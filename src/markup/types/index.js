import {ellipseType, rectangleType} from './boxTypes';
import {cloudType} from './cloudType';
import {imageType} from './imageType';
import {highlighterType, penType} from './inkTypes';
import {mediaType, noteType} from './markerTypes';
import {
  areaType,
  lengthType,
  perimeterType,
  polylengthType,
  radiusType,
  volumeType,
} from './measurementTypes';
import {stampType} from './stampType';
import {symbolType} from './symbolType';
import {calloutType, textType} from './textTypes';
import {lineType, polygonType, polylineType} from './vertexTypes';

/**
 * Each definition has:
 * - `gesture` or `getGesture(template)`, and `styleOptions` or `getStyleOptions(template)`
 * - `minPointCount` and `maxPointCount` of its geometry
 * - `create(points, template, context)`, which returns `{geometry, properties}`
 * - `draw(markup, drawnStyle, context)`, which returns primitives
 * - `getFrame(markup)`, `getHandles(markup, context)`, `moveHandle(markup, handle, point)`
 *   and `rotate(markup, degrees, frame)`
 * - optionally `getTextFrame(markup)`, `hasRequiredProperties(properties)`, `isFrameHit` when a tap
 *   anywhere in the frame selects it, and `dependsOnContext` when `draw` reads the context
 */
export const TYPE_DEFINITIONS = {
  pen: penType,
  highlighter: highlighterType,
  line: lineType,
  arrow: lineType,
  rectangle: rectangleType,
  ellipse: ellipseType,
  polyline: polylineType,
  polygon: polygonType,
  cloud: cloudType,
  text: textType,
  callout: calloutType,
  note: noteType,
  image: imageType,
  media: mediaType,
  symbol: symbolType,
  stamp: stampType,
  length: lengthType,
  polylength: polylengthType,
  area: areaType,
  perimeter: perimeterType,
  radius: radiusType,
  volume: volumeType,
};
