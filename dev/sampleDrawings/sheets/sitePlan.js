import {BUILDING} from '../building.js';
import {createCanvas, WHITE} from '../canvas.js';
import {drawDimensions, drawNorthArrow, drawNotes} from '../notation.js';

const METERS_PER_FOOT = 0.3048;
const POINTS_PER_METER_AT_1_TO_100 = (10 * 72) / 25.4;
const LOT = {width: 40, depth: 25};
const BAY = {width: 2.5, depth: 5};

const formatLength = meters => String(Math.round(meters * 1000));

function drawTree(site, x, y, radius) {
  site.drawCircle(x, y, radius, {stroke: null, fill: 0.93});
  for (let angle = 0; angle < 360; angle += 30) {
    const radians = (angle * Math.PI) / 180;
    const [dx, dy] = [Math.cos(radians), Math.sin(radians)].map(
      value => value * radius * 0.9,
    );
    site.drawArc(x + dx, y + dy, radius * 0.25, angle - 75, angle + 75, {
      stroke: 0.35,
    });
    site.drawLine([x, y, x + dx * 0.7, y + dy * 0.7], {
      stroke: 0.6,
      width: 0.3,
    });
  }
}

function drawParking(site) {
  site.drawPolygon(
    [24, 2, 38, 2, 38, 22, 34, 22, 34, 27, 28, 27, 28, 22, 24, 22],
    {fill: 0.95, width: 1},
  );
  for (let index = 0; index < 8; index += 1) {
    const y = 2 + index * BAY.width;
    site.drawRectangle(33, y, BAY.depth, BAY.width);
    site.drawRectangle(37.2, y + 0.4, 0.2, 1.7, {fill: WHITE});
    site.drawText(`P${index + 1}`, 35, y + BAY.width / 2, {size: 10});
  }
  site.drawText('ASPHALT PAVING', 28.5, 11, {size: 11});
  drawDimensions(site, [24, 33, 38], 1.2, {formatLength});
}

export function drawSitePlan(sheet) {
  const site = createCanvas(sheet, {
    originX: 190,
    originY: 150,
    scale: POINTS_PER_METER_AT_1_TO_100,
  });
  const [left, top] = [4, 4];
  const width = BUILDING.width * METERS_PER_FOOT;
  const depth = BUILDING.depth * METERS_PER_FOOT;

  for (let x = -2; x < LOT.width + 2; x += 2) {
    site.drawRectangle(x, LOT.depth, 2, 2, {stroke: 0.5, width: 0.4});
  }
  for (let y = top + depth; y < LOT.depth - 1; y += 2) {
    site.drawRectangle(5.8, y, 2.4, 2, {stroke: 0.5, width: 0.4});
  }
  drawParking(site);
  site.drawRectangle(0, 0, LOT.width, LOT.depth, {
    width: 1.6,
    dash: [28, 5, 5, 5],
  });
  site.drawText('ALDER STREET', 20, 28.4, {size: 18, isBold: true});
  site.drawRectangle(left, top, width, depth, {fill: 0.85, width: 2.4});
  site.drawText('ALDER STREET CLINIC', left + width / 2, 9, {
    size: 18,
    isBold: true,
  });
  site.drawText('FINISHED FLOOR LEVEL 42.150', left + width / 2, 10, {
    size: 11,
  });
  [
    [2.8, 20.5, 2],
    [12, 21, 2.4],
    [17, 19, 1.7],
    [21, 22, 1.9],
    [1.9, 2, 1.4],
  ].forEach(tree => drawTree(site, ...tree));

  drawDimensions(site, [0, LOT.width], -2.6, {formatLength});
  drawDimensions(site, [0, left, left + width, LOT.width], -1.2, {
    formatLength,
  });
  drawDimensions(site, [0, LOT.depth], -2.8, {formatLength, isVertical: true});
  drawDimensions(site, [0, top, top + depth, LOT.depth], -1.3, {
    formatLength,
    isVertical: true,
  });

  const paper = createCanvas(sheet);
  drawNorthArrow(paper, 620, 1075);
  drawNotes(paper, 980, 1050, 'SITE NOTES', [
    'DIMENSIONS ARE IN MILLIMETRES AND LEVELS IN METRES.',
    'GRADE PAVING TO FALL 1:50 AWAY FROM THE BUILDING.',
  ]);
}
