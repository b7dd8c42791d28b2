import {WHITE} from './canvas.js';

const CASEWORK = {stroke: 0.3, fill: 0.95};
const FIXTURE = {stroke: 0.3, fill: WHITE};

function drawChair(plan, x, y, backSide) {
  const backs = {
    north: [x - 0.85, y - 0.85, 1.7, 0.35],
    south: [x - 0.85, y + 0.5, 1.7, 0.35],
    west: [x - 0.85, y - 0.85, 0.35, 1.7],
    east: [x + 0.5, y - 0.85, 0.35, 1.7],
  };
  plan.drawRectangle(x - 0.75, y - 0.75, 1.5, 1.5, FIXTURE);
  plan.drawRectangle(...backs[backSide], CASEWORK);
}

function drawSink(plan, x, y) {
  plan.drawRectangle(x - 0.75, y - 0.65, 1.5, 1.3, FIXTURE);
  plan.drawEllipse(x, y, 0.55, 0.45, FIXTURE);
  plan.drawCircle(x, y, 0.08, FIXTURE);
}

function drawExamTable(plan, x, y) {
  plan.drawRectangle(x, y, 2.3, 6, CASEWORK);
  plan.drawRectangle(x + 0.3, y + 0.3, 1.7, 1, FIXTURE);
  plan.drawLine([x, y + 2.6, x + 2.3, y + 2.6], FIXTURE);
  plan.drawRectangle(x + 0.45, y + 6, 1.4, 0.8, FIXTURE);
}

function drawPlant(plan, x, y) {
  plan.drawCircle(x, y, 0.9, FIXTURE);
  for (let angle = 0; angle < Math.PI; angle += Math.PI / 6) {
    const [dx, dy] = [0.75 * Math.cos(angle), 0.75 * Math.sin(angle)];
    plan.drawLine([x - dx, y - dy, x + dx, y + dy], {stroke: 0.45, width: 0.4});
  }
}

function drawExamRooms(plan) {
  for (const x of [20, 30, 40]) {
    plan.drawRectangle(x + 0.3, 0.55, 5.4, 2, CASEWORK);
    drawSink(plan, x + 1.6, 1.55);
    drawExamTable(plan, x + 6.9, 1.6);
    plan.drawCircle(x + 5.2, 4.2, 0.65, FIXTURE);
    drawChair(plan, x + 8.6, 12.6, 'south');
    drawChair(plan, x + 6.6, 12.6, 'south');
  }
  plan.drawPolygon(
    [50.3, 0.55, 59.45, 0.55, 59.45, 13.7, 57.2, 13.7, 57.2, 2.8, 50.3, 2.8],
    CASEWORK,
  );
  drawSink(plan, 55, 1.65);
  plan.drawCircle(56, 10.4, 0.65, FIXTURE);
}

function drawFrontOfHouse(plan) {
  plan.drawPolygon(
    [0.55, 2.9, 8, 2.9, 8, 5.2, 2.6, 5.2, 2.6, 10, 0.55, 10],
    CASEWORK,
  );
  drawChair(plan, 5, 6.3, 'south');
  drawChair(plan, 4.4, 1.7, 'north');
  drawChair(plan, 6.6, 1.7, 'north');
  for (let y = 0.6; y < 12; y += 3) {
    plan.drawRectangle(18.3, y, 1.4, 3, CASEWORK);
    plan.drawLine([18.3, y, 19.7, y + 3], FIXTURE);
  }
  plan.drawPolygon(
    [0.55, 18.4, 10, 18.4, 10, 16.6, 12, 16.6, 12, 20.6, 0.55, 20.6],
    CASEWORK,
  );
  plan.drawText('RECEPTION', 6, 19.5, {size: 8});
  drawChair(plan, 3.4, 17.2, 'north');
  drawChair(plan, 7.4, 17.2, 'north');
  for (const y of [24, 26, 28, 30, 32]) {
    drawChair(plan, 1.7, y, 'west');
    drawChair(plan, 18.6, y, 'east');
  }
  plan.drawEllipse(5.2, 28, 1, 2, CASEWORK);
  plan.drawEllipse(15.1, 28, 1, 2, CASEWORK);
  drawPlant(plan, 1.7, 34.3);
  drawPlant(plan, 18.6, 34.3);
}

function drawBackOfHouse(plan) {
  plan.drawEllipse(21.9, 27.2, 0.95, 0.62, FIXTURE);
  plan.drawRectangle(20.3, 26.4, 0.75, 1.6, FIXTURE);
  plan.drawLine([20.6, 28.5, 24.2, 28.5], {width: 1.2});
  drawSink(plan, 21.1, 22.2);
  plan.drawCircle(21.6, 30.6, 1.05, FIXTURE);
  plan.drawText('WH', 21.6, 30.6, {size: 8});
  plan.drawRectangle(24.6, 29.4, 3, 2.2, CASEWORK);
  plan.drawText('AHU-1', 26.1, 30.5, {size: 8});

  plan.drawRectangle(35, 20.3, 8.7, 2, CASEWORK);
  drawSink(plan, 42, 21.3);
  drawExamTable(plan, 38, 25.5);
  plan.drawCircle(41.8, 28, 0.65, FIXTURE);
  drawChair(plan, 29.4, 32, 'west');
  drawChair(plan, 29.4, 34, 'west');

  plan.drawRectangle(57.4, 20.3, 2.05, 8, CASEWORK);
  drawSink(plan, 58.4, 25.6);
  plan.drawRectangle(56.9, 20.3, 2.55, 2.6, FIXTURE);
  plan.drawText('REF', 58.2, 21.6, {size: 8});
  for (const x of [49, 51.2, 53.4]) {
    drawChair(plan, x, 28.3, 'north');
    drawChair(plan, x, 32.9, 'south');
  }
  plan.drawRectangle(47.6, 28.9, 7.2, 3.4, CASEWORK);
}

export function drawFurniture(plan) {
  drawExamRooms(plan);
  drawFrontOfHouse(plan);
  drawBackOfHouse(plan);
}
