// Whatever lies outside the page is cut off in an export.
import {calculateBounds} from './geometry/bounds';
import {getFrameCorners} from './geometry/frame';
import {translateCoordinates} from './geometry/polyline';
import {getSelectionOutline, getTextFrame} from './markupTypes';
import {getTextBoxFrame} from './text/textBox';
import {translateMarkup, withProperties} from './transform';

/** Returns 0 for a range that is longer than the page, since no offset makes it fit. */
function calculateAxisOffset(min, max, pageMin, pageMax) {
  if (max - min > pageMax - pageMin) {
    return 0;
  }
  return Math.max(pageMin - min, 0) + Math.min(pageMax - max, 0);
}

function calculateOffset(corners, {box: [left, bottom, right, top]}) {
  const [minX, minY, maxX, maxY] = calculateBounds(corners);
  return [
    calculateAxisOffset(minX, maxX, left, right),
    calculateAxisOffset(minY, maxY, bottom, top),
  ];
}

/** Moves `markup` by the shortest distance that puts its frame inside `page`. */
export function keepOnPage(markup, page) {
  const offset = calculateOffset(getSelectionOutline(markup), page);
  return translateMarkup(markup, ...offset);
}

/** As keepOnPage, for the box that shows the comment. A leader's tip and a cloud do not move. */
export function keepTextOnPage(markup, page) {
  const {notePosition} = markup.properties;
  if (!notePosition) {
    return keepOnPage(markup, page);
  }
  const corners = getFrameCorners(getTextBoxFrame(getTextFrame(markup)));
  const offset = calculateOffset(corners, page);
  return withProperties(markup, {
    notePosition: translateCoordinates(notePosition, ...offset),
  });
}
