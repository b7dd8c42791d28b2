import {reportText} from 'localization/export';
import {clampValue} from 'markup/geometry/clampValue';
import {getDisplaySize} from 'markup/pageSpace';
import {createViewLayers} from './views';
import {createBlock} from './reportLayout';
import {
  drawFittedText,
  drawNumberPill,
  drawText,
  FONTS,
  getPillWidth,
  getTextWidth,
  PILL_HEIGHT,
} from './reportShapes';

const HEADING_HEIGHT = 30;
const COUNT_WIDTH = 80;
const PIN_GAP = 1;
const MAX_PIN_OFFSET_COUNT = 6;

function createHeading({page, items}, width) {
  const title = reportText.overview(page.label);
  const count = reportText.itemCount(items.length);
  return createBlock(HEADING_HEIGHT, [
    drawFittedText(title, 0, 0, width - COUNT_WIDTH, FONTS.heading),
    drawText(count, width - getTextWidth(count, FONTS.body), 4, FONTS.body),
  ]);
}

function doPinsOverlap(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    Math.abs(first.y - second.y) < PILL_HEIGHT
  );
}

/** Puts each number above its item, and moves it to the right of any number that it would cover. */
function layOutPins(items, scale, width, height) {
  const pins = [];
  for (const {number, displayBounds} of items) {
    const [left, top, right] = displayBounds.map(edge => edge * scale);
    const pinWidth = getPillWidth(number);
    const pin = {
      number,
      width: pinWidth,
      x: clampValue((left + right - pinWidth) / 2, 0, width - pinWidth),
      y: clampValue(top - PILL_HEIGHT - PIN_GAP, 0, height - PILL_HEIGHT),
    };
    for (let count = 0; count < MAX_PIN_OFFSET_COUNT; count++) {
      const covered = pins.find(other => doPinsOverlap(pin, other));
      if (covered) {
        pin.x = clampValue(
          covered.x + covered.width + PIN_GAP,
          0,
          width - pinWidth,
        );
      }
    }
    pins.push(pin);
  }
  return pins;
}

/** Adds a page that shows the whole sheet with its items and their numbers. */
export function addOverview(layout, sheet) {
  const size = getDisplaySize(sheet.page);
  layout.addPage({isLandscape: size.width > size.height});
  layout.addBlock(createHeading(sheet, layout.getWidth()));

  const scale = Math.min(
    layout.getWidth() / size.width,
    layout.getFreeHeight() / size.height,
  );
  const width = size.width * scale;
  const height = size.height * scale;
  const x = (layout.getWidth() - width) / 2;
  const pins = layOutPins(sheet.items, scale, width, height).flatMap(pin =>
    drawNumberPill(pin.number, x + pin.x, pin.y),
  );
  layout.addBlock({
    height,
    layers: [...createViewLayers(sheet.view, x, 0, width), {primitives: pins}],
  });
}
