import {BUILDING, COLUMN_GRID, DOORS, WINDOWS} from '../building.js';
import {createCanvas, INK, WHITE} from '../canvas.js';
import {
  drawDimensions,
  drawGridLine,
  drawViewTitle,
  formatFeet,
} from '../notation.js';
import {getPointAtAngle, PLAN_VIEW} from '../planShell.js';

const GLASS = {fill: 0.84};
const SILL_HEIGHT = 3;
const HEAD_HEIGHT = 8;

function drawCladding(view) {
  const {width, parapetHeight} = BUILDING;
  const joint = {stroke: 0.6, width: 0.3};
  for (let x = 0; x < width; x += 0.75) {
    view.drawLine([x, -parapetHeight, x, -SILL_HEIGHT], joint);
  }
  view.drawRectangle(-0.45, -SILL_HEIGHT, width + 0.9, SILL_HEIGHT, {
    fill: 0.92,
  });
  for (let course = 0; course < SILL_HEIGHT * 2; course += 1) {
    const y = -course / 2;
    view.drawLine([-0.45, y, width + 0.45, y], joint);
    for (let x = (course % 2) * 0.75; x < width; x += 1.5) {
      view.drawLine([x, y, x, y - 0.5], joint);
    }
  }
  view.drawRectangle(-0.45, -parapetHeight, width + 0.9, parapetHeight, {
    width: 1.5,
  });
  view.drawRectangle(-0.7, -parapetHeight, width + 1.4, 0.5, {fill: 0.45});
  view.drawLine([-5, 0, width + 4, 0], {width: 3.5});
}

function drawLevels(view) {
  const levels = {FLOOR: 0, HEAD: HEAD_HEIGHT, PARAPET: BUILDING.parapetHeight};
  for (const [name, height] of Object.entries(levels)) {
    view.drawLine([-10, -height, -1, -height], {width: 0.4, dash: [8, 3]});
    view.drawCircle(-10, -height, 0.25, {fill: INK});
    view.drawText(`${name} ${formatFeet(height)}`, -9.4, -height - 0.55, {
      size: 10,
      align: 'left',
    });
  }
}

/** Draws the wall at plan coordinate `wallY`. `projectX` converts a plan x to the x that a viewer outside sees. */
function drawFacade(view, wallY, projectX) {
  for (const [name, x] of Object.entries(COLUMN_GRID)) {
    drawGridLine(view, name, [projectX(x), -19, projectX(x), 1]);
  }
  drawDimensions(view, Object.values(COLUMN_GRID), -16);
  drawCladding(view);
  drawLevels(view);

  for (const [x1, y1, x2, y2] of WINDOWS) {
    if (y1 === wallY && y2 === wallY) {
      const left = Math.min(projectX(x1), projectX(x2));
      const paneWidth = (x2 - x1 - 0.6) / 2;
      view.drawRectangle(left, -HEAD_HEIGHT, x2 - x1, 5, {
        fill: WHITE,
        width: 1.1,
      });
      view.drawRectangle(left + 0.2, -7.8, paneWidth, 4.6, GLASS);
      view.drawRectangle(left + 0.4 + paneWidth, -7.8, paneWidth, 4.6, GLASS);
    }
  }
  for (const door of DOORS.filter(({y}) => y === wallY)) {
    const [latchX] = getPointAtAngle(door, door.closedAngle, door.width);
    const left = Math.min(door.x, latchX);
    view.drawRectangle(left, -7, door.width, 7, {fill: WHITE, width: 1.1});
    if (door.material === 'ALUMINUM') {
      view.drawRectangle(left + 0.4, -6.6, door.width - 0.8, 5.7, GLASS);
    }
    view.drawLine([latchX, -7, door.x, -3.5, latchX, 0], {
      width: 0.4,
      dash: [5, 3],
    });
  }
}

export function drawElevations(sheet) {
  const north = createCanvas(sheet, {...PLAN_VIEW, originY: 470});
  drawFacade(north, 0, x => BUILDING.width - x);
  drawViewTitle(createCanvas(sheet), 110, 560, {
    number: '2',
    title: 'NORTH ELEVATION',
    scaleText: sheet.scaleText,
  });

  const south = createCanvas(sheet, {...PLAN_VIEW, originY: 1080});
  drawFacade(south, BUILDING.depth, x => x);
  south.drawRectangle(4, -9.3, 12, 0.6, {fill: 0.3});
  south.drawRectangle(3, -12.4, 14, 2, {fill: WHITE});
  south.drawText('ALDER STREET CLINIC', 10, -11.4, {size: 19, isBold: true});
}
