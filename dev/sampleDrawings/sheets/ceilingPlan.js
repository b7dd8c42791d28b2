import {ROOMS} from '../building.js';
import {createCanvas, HALFTONE, WHITE} from '../canvas.js';
import {drawNorthArrow, drawNotes} from '../notation.js';
import {drawGrid, drawWalls, PLAN_VIEW} from '../planShell.js';

const TILE_SIZE = 2;

function drawCeilingTiles(plan, {x, y, width, depth}) {
  const style = {stroke: HALFTONE, width: 0.35};
  for (let offset = TILE_SIZE; offset < width; offset += TILE_SIZE) {
    plan.drawLine([x + offset, y, x + offset, y + depth], style);
  }
  for (let offset = TILE_SIZE; offset < depth; offset += TILE_SIZE) {
    plan.drawLine([x, y + offset, x + width, y + offset], style);
  }
}

function drawCeilingFixtures(plan, room) {
  for (let x = room.x + 2; x + 6 <= room.x + room.width; x += 8) {
    for (let y = room.y + 2; y + 4 <= room.y + room.depth; y += 8) {
      plan.drawRectangle(x, y, 4, 2, {fill: 0.92, width: 1});
      plan.drawCircle(x + 2, y + 1, 0.3);
      if (y + 8 <= room.y + room.depth) {
        plan.drawRectangle(x + 2, y + 4, 2, 2, {fill: WHITE, width: 0.9});
        plan.drawLine([x + 2, y + 4, x + 4, y + 6]);
        plan.drawLine([x + 2, y + 6, x + 4, y + 4]);
      }
    }
  }
}

function drawCeilingTag(plan, {x, y, depth, name}) {
  plan.drawRectangle(x + 0.8, y + depth - 1.9, 6.4, 1.1, {fill: WHITE});
  plan.drawText(`${name}  9'-0"`, x + 4, y + depth - 1.35, {isBold: true});
}

export function drawCeilingPlan(sheet) {
  const plan = createCanvas(sheet, PLAN_VIEW);
  drawGrid(plan);
  for (const room of ROOMS) {
    drawCeilingTiles(plan, room);
    drawCeilingFixtures(plan, room);
    drawCeilingTag(plan, room);
  }
  drawWalls(plan);

  const paper = createCanvas(sheet);
  drawNorthArrow(paper, 620, 1180);
  drawNotes(paper, 1010, 1130, 'CEILING NOTES', [
    'CEILINGS ARE 24" X 24" ACOUSTIC TILE ON A SUSPENDED GRID.',
    'CENTER SPRINKLER HEADS AND DETECTORS IN TILES.',
    'SEE E101 FOR CIRCUITS AND SWITCHING.',
  ]);
}
