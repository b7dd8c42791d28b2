import {BUILDING, COLUMN_GRID, DOORS, ROOMS, ROW_GRID} from '../building.js';
import {createCanvas, WHITE} from '../canvas.js';
import {drawFurniture} from '../furniture.js';
import {
  drawDimensions,
  drawElevationMarker,
  drawNorthArrow,
  drawNotes,
} from '../notation.js';
import {
  drawGrid,
  drawOpenings,
  drawWalls,
  getPointAtAngle,
  PLAN_VIEW,
} from '../planShell.js';

function drawRoomTag(plan, {name, number, width, depth, label: [x, y]}) {
  plan.drawText(name, x, y, {size: 12, isBold: true});
  plan.drawRectangle(x - 0.95, y + 0.48, 1.9, 0.8, {fill: WHITE});
  plan.drawText(String(number), x, y + 0.88, {size: 10});
  plan.drawText(`${width * depth} SF`, x, y + 1.8, {size: 9});
}

function drawDoorTag(plan, door) {
  const angle = (door.closedAngle + door.openAngle) / 2;
  const [x, y] = getPointAtAngle(door, angle, door.width * 0.56);
  plan.drawEllipse(x, y, 0.8, 0.45, {fill: WHITE});
  plan.drawText(door.mark, x, y, {size: 8});
  plan.addLink('A601', x - 0.8, y - 0.45, 1.6, 0.9);
}

export function drawFloorPlan(sheet) {
  const plan = createCanvas(sheet, PLAN_VIEW);
  drawGrid(plan);
  drawFurniture(plan);
  drawWalls(plan);
  drawOpenings(plan);
  ROOMS.forEach(room => drawRoomTag(plan, room));
  DOORS.forEach(door => drawDoorTag(plan, door));

  drawDimensions(plan, [0, BUILDING.width], -6.4);
  drawDimensions(plan, Object.values(COLUMN_GRID), -4.5);
  drawDimensions(plan, [0, 12, 20, 30, 40, 50, 60], -2.6);
  drawDimensions(plan, [0, 7, 13, 20, 28, 44, 60], 41.6);
  drawDimensions(plan, [0, BUILDING.depth], -5.6, {isVertical: true});
  drawDimensions(plan, Object.values(ROW_GRID), -3.4, {isVertical: true});
  drawElevationMarker(plan, 36, 44.6, '1', 'A201');

  const paper = createCanvas(sheet);
  drawNorthArrow(paper, 620, 1180);
  drawNotes(paper, 1010, 1130, 'GENERAL NOTES', [
    'DIMENSIONS ARE TO GRID OR CENTER OF WALL UNLESS NOTED.',
    'PARTITIONS: 5/8" GYPSUM BOARD EACH SIDE OF 3 5/8" METAL STUDS.',
    'PROVIDE ACOUSTIC INSULATION AT ALL EXAM ROOM PARTITIONS.',
    'PROVIDE BLOCKING FOR GRAB BARS AND WALL-HUNG CASEWORK.',
    'SEE A601 FOR DOOR AND FINISH SCHEDULES.',
  ]);
}
