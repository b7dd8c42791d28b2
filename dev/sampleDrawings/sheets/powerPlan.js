import {ROOMS} from '../building.js';
import {createCanvas, HALFTONE, INK, WHITE} from '../canvas.js';
import {drawNorthArrow, drawNotes} from '../notation.js';
import {drawGrid, drawOpenings, drawWalls, PLAN_VIEW} from '../planShell.js';

/** `direction` is 1 on a wall to the west of the room and -1 on a wall to the east. */
function drawReceptacle(plan, wallX, y, direction) {
  plan.drawCircle(wallX + direction * 0.95, y, 0.4, {fill: WHITE, width: 1});
  for (const offset of [-0.14, 0.14]) {
    plan.drawLine(
      [
        wallX + direction * 0.25,
        y + offset,
        wallX + direction * 1.32,
        y + offset,
      ],
      {width: 1},
    );
  }
}

function drawRoomCircuit(plan, {x, y, width, depth, name}, index) {
  const [north, south] = [y + depth * 0.3, y + depth * 0.7];
  const [west, east] = [x + 0.95, x + width - 0.95];
  plan.drawLine([west, south, west, north, east, north, east, south], {
    width: 0.9,
    dash: [7, 4],
  });
  for (const outletY of [north, south]) {
    drawReceptacle(plan, x, outletY, 1);
    drawReceptacle(plan, x + width, outletY, -1);
  }
  plan.drawText(`LP1-${index * 2 + 1}`, x + width / 2, north - 0.55);
  plan.drawText(name, x + width / 2, y + depth / 2, {
    size: 11,
    isBold: true,
    shade: 0.4,
  });
}

export function drawPowerPlan(sheet) {
  const plan = createCanvas(sheet, PLAN_VIEW);
  drawGrid(plan);
  drawWalls(plan, HALFTONE);
  drawOpenings(plan, HALFTONE);
  ROOMS.forEach((room, index) => drawRoomCircuit(plan, room, index));
  plan.drawRectangle(25.8, 35, 1.8, 0.5, {fill: INK});
  plan.drawText('PANEL LP1', 24, 34.6, {size: 8});

  const paper = createCanvas(sheet);
  drawNorthArrow(paper, 620, 1180);
  drawNotes(paper, 1010, 1130, 'POWER NOTES', [
    'MOUNT RECEPTACLES 18" ABOVE FINISHED FLOOR UNLESS NOTED.',
    'PROVIDE GFCI PROTECTION WITHIN 6\'-0" OF ANY SINK.',
    'USE HOSPITAL-GRADE DEVICES IN EXAM AND TREATMENT ROOMS.',
  ]);
}
