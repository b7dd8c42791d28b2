// The text box that a callout or a cloud points from. `properties.notePosition` is its top left
// corner, or its top right one when `properties.isNoteLeftward`; `textRotation` is its rotation.
import {calculateBounds, isPointInBounds} from '../geometry/bounds';
import {getFrameMatrix, resizeFrame} from '../geometry/frame';
import {
  invertMatrix,
  transformCoordinates,
  transformPoint,
} from '../geometry/matrix';
import {
  convertBoundsToDisplay,
  convertToDisplay,
  convertToUser,
  getDisplaySize,
} from '../pageSpace';
import {getSheetScale} from '../style';
import {
  getTextBoxFrame,
  getTextBoxMatrix,
  layoutTextBox,
} from '../text/textBox';
import {withProperties} from '../transform';
import {createHandle, createResizeHandle} from './handles';

// A multiple of the font size, on both axes.
const NOTE_GAP = 3;

export function layoutNoteBox(markup) {
  const {notePosition, isNoteLeftward, textRotation = 0} = markup.properties;
  const box = layoutTextBox(markup, notePosition, textRotation);
  if (!isNoteLeftward) {
    return box;
  }
  const [x, y] = transformPoint(getTextBoxMatrix(box), -box.width, 0);
  return {...box, x, y};
}

/** Returns the properties of a new note box that extends left or right from `point`. */
export function createNoteProperties(template, point, isLeftward, page) {
  const {height} = layoutTextBox(template, point, page.rotation);
  const [x, y] = convertToDisplay(page, ...point);
  return {
    textRotation: page.rotation,
    isNoteLeftward: isLeftward,
    notePosition: convertToUser(page, x, y - height / 2),
  };
}

/** Puts the note above the top right corner of `geometry`, or above its top left one near the page's right edge. */
export function createAdjacentNoteProperties(template, geometry, page) {
  const [left, top, right] = convertBoundsToDisplay(
    page,
    calculateBounds(geometry),
  );
  const {fontSize, maxWidth} = layoutTextBox(template, geometry, page.rotation);
  const gap = fontSize * NOTE_GAP;
  const rightSpace = getDisplaySize(page).width - right;
  const isLeftward = rightSpace < gap + maxWidth && left > rightSpace;
  const x = isLeftward ? left - gap : right + gap;
  const point = convertToUser(page, x, top - gap);
  return createNoteProperties(template, point, isLeftward, page);
}

/** Returns the leader's tip, knee and box end, or null when the box covers `tip`. */
export function calculateLeader(box, tip) {
  const matrix = getFrameMatrix(getTextBoxFrame(box));
  const [x, y] = transformPoint(invertMatrix(matrix), ...tip);
  const halfWidth = box.width / 2;
  const halfHeight = box.height / 2;
  if (isPointInBounds([-halfWidth, -halfHeight, halfWidth, halfHeight], x, y)) {
    return null;
  }
  const getStub = (offset, edge) => {
    const length = Math.min(box.fontSize * 1.5, (Math.abs(offset) - edge) / 2);
    return [Math.sign(offset) * (edge + length), Math.sign(offset) * edge];
  };
  if (Math.abs(x) > halfWidth) {
    const [kneeX, edgeX] = getStub(x, halfWidth);
    return transformCoordinates(matrix, [x, y, kneeX, 0, edgeX, 0]);
  }
  const [kneeY, edgeY] = getStub(y, halfHeight);
  return transformCoordinates(matrix, [x, y, 0, kneeY, 0, edgeY]);
}

/** Drags the box's left (-1) or right (1) edge; returns its top left corner and `boxWidth`. */
export function resizeTextBox(markup, box, sideX, point) {
  const {width} = resizeFrame(getTextBoxFrame(box), [sideX, 0], point);
  const offsetX = sideX < 0 ? box.width - width : 0;
  return {
    position: transformPoint(getTextBoxMatrix(box), offsetX, 0),
    boxWidth: width / getSheetScale(markup),
  };
}

export function getNoteHandles(box) {
  const {x, y} = createResizeHandle(getTextBoxFrame(box), [1, 0]);
  return [
    {...createHandle('noteMove', [], [box.x, box.y]), kind: 'move'},
    {...createHandle('noteResize', [], [x, y]), kind: 'resize'},
  ];
}

export function isNoteHandle({kind}) {
  return kind === 'noteMove' || kind === 'noteResize';
}

export function moveNoteHandle(markup, {kind}, point) {
  if (kind === 'noteMove') {
    return withProperties(markup, {notePosition: point, isNoteLeftward: false});
  }
  const {position, boxWidth} = resizeTextBox(
    markup,
    layoutNoteBox(markup),
    1,
    point,
  );
  return withProperties(markup, {
    notePosition: position,
    isNoteLeftward: false,
    boxWidth,
  });
}
