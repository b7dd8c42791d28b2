import {
  BUILDING,
  COLUMN_GRID,
  DOORS,
  EXTERIOR_WALLS,
  PARTITIONS,
  ROW_GRID,
  WINDOWS,
} from './building.js';
import {INK, WHITE} from './canvas.js';
import {drawGridLine} from './notation.js';

/** 1/4" = 1'-0" is 18 points per foot. */
export const PLAN_VIEW = {originX: 270, originY: 250, scale: 18};

const EXTERIOR_THICKNESS = 0.9;
const PARTITION_THICKNESS = 0.42;

export function getPointAtAngle({x, y}, angleDegrees, distance) {
  const angle = (angleDegrees * Math.PI) / 180;
  return [x + distance * Math.cos(angle), y + distance * Math.sin(angle)];
}

export function drawGrid(plan) {
  for (const [name, x] of Object.entries(COLUMN_GRID)) {
    drawGridLine(plan, name, [x, -9, x, BUILDING.depth + 3]);
  }
  for (const [name, y] of Object.entries(ROW_GRID)) {
    drawGridLine(plan, name, [-9, y, BUILDING.width + 3, y]);
  }
}

/** Draws every wall oversized in the outline shade and then at size in the fill shade, so that junctions have no seam. */
export function drawWalls(plan, shade = INK) {
  const drawBands = (walls, thickness, fill) => {
    for (const [x1, y1, x2, y2] of walls) {
      const half = thickness / 2;
      plan.drawRectangle(
        x1 - half,
        y1 - half,
        x2 - x1 + thickness,
        y2 - y1 + thickness,
        {stroke: null, fill},
      );
    }
  };
  const outline = 2.6 * plan.point;
  drawBands(PARTITIONS, PARTITION_THICKNESS + outline, shade);
  drawBands(EXTERIOR_WALLS, EXTERIOR_THICKNESS + outline, shade);
  drawBands(PARTITIONS, PARTITION_THICKNESS - 0.04, 0.86);
  drawBands(
    EXTERIOR_WALLS,
    EXTERIOR_THICKNESS - 0.04,
    shade === INK ? 0.55 : 0.86,
  );

  for (const x of Object.values(COLUMN_GRID)) {
    for (const y of Object.values(ROW_GRID)) {
      plan.drawRectangle(x - 0.3, y - 0.3, 0.6, 0.6, {
        stroke: null,
        fill: shade,
      });
    }
  }
}

export function drawOpenings(plan, shade = INK) {
  const gapStyle = {
    stroke: WHITE,
    width: (EXTERIOR_THICKNESS + 0.2) / plan.point,
  };
  for (const segment of WINDOWS) {
    const [x1, y1, x2, y2] = segment;
    plan.drawLine(segment, gapStyle);
    for (const half of [EXTERIOR_THICKNESS / 2, 0.09]) {
      const [padX, padY] = x1 === x2 ? [half, 0] : [0, half];
      plan.drawRectangle(
        x1 - padX,
        y1 - padY,
        x2 - x1 + 2 * padX,
        y2 - y1 + 2 * padY,
        {stroke: shade},
      );
    }
  }
  for (const door of DOORS) {
    const {x, y, width, closedAngle, openAngle} = door;
    plan.drawLine(
      [x, y, ...getPointAtAngle(door, closedAngle, width)],
      gapStyle,
    );
    plan.drawLine([x, y, ...getPointAtAngle(door, openAngle, width)], {
      stroke: shade,
      width: 1.8,
    });
    plan.drawArc(x, y, width, closedAngle, openAngle, {
      stroke: shade,
      width: 0.45,
    });
  }
}
