import {resizeFrame} from '../geometry/frame';
import {getDrawnStyle, getSheetScale} from '../style';
import {addRotation} from '../transform';
import {createRotateHandle, getCornerHandles} from './handles';

/**
 * Behaviour of the types that are placed with a tap and keep their proportions. The geometry
 * is the centre, and `style.size` is the longer side.
 */
export function createFixedAspectBehavior({getAspectRatio, canRotate}) {
  function getFrame(markup) {
    const {size} = getDrawnStyle(markup);
    const aspectRatio = getAspectRatio(markup);
    return {
      x: markup.geometry[0],
      y: markup.geometry[1],
      width: size * Math.min(1, aspectRatio),
      height: size / Math.max(1, aspectRatio),
      rotation: markup.properties.rotation ?? 0,
    };
  }

  return {
    gesture: 'tap',
    minPointCount: 1,
    maxPointCount: 1,
    isFrameHit: true,
    create: (points, {properties}, {page}) => ({
      geometry: points.slice(0, 2),
      properties: {
        rotation: ((properties.rotation ?? 0) + page.rotation) % 360,
        textRotation: page.rotation,
      },
    }),
    getFrame,
    getHandles(markup, context) {
      const frame = getFrame(markup);
      return canRotate
        ? [...getCornerHandles(frame), createRotateHandle(frame, context)]
        : getCornerHandles(frame);
    },
    moveHandle(markup, {values: side}, point) {
      const frame = resizeFrame(getFrame(markup), side, point, true);
      const size = Math.max(frame.width, frame.height) / getSheetScale(markup);
      return {
        ...markup,
        geometry: [frame.x, frame.y],
        style: {...markup.style, size: Math.round(size * 100) / 100},
      };
    },
    rotate: addRotation,
  };
}
