import {HALFTONE, INK, WHITE} from './canvas.js';

const CENTER_LINE = {stroke: HALFTONE, width: 0.4, dash: [18, 4, 3, 4]};

export function formatFeet(feet) {
  const inches = Math.round(feet * 12);
  return `${Math.floor(inches / 12)}'-${inches % 12}"`;
}

/** Draws a grid line with its bubble at the first point. */
export function drawGridLine(canvas, name, [x1, y1, x2, y2]) {
  canvas.drawLine([x1, y1, x2, y2], CENTER_LINE);
  canvas.drawCircle(x1, y1, 17 * canvas.point, {fill: WHITE, width: 0.9});
  canvas.drawText(name, x1, y1, {size: 17});
}

/** Dimensions each interval of `stops` along a horizontal line at y = `offset`, or a vertical one at x = `offset`. */
export function drawDimensions(canvas, stops, offset, options = {}) {
  const {isVertical = false, formatLength = formatFeet} = options;
  const {point} = canvas;
  const orient = (along, across) =>
    isVertical ? [across, along] : [along, across];
  const drawSegment = (along1, across1, along2, across2, width) =>
    canvas.drawLine([...orient(along1, across1), ...orient(along2, across2)], {
      width,
    });

  drawSegment(
    stops[0] - 6 * point,
    offset,
    stops.at(-1) + 6 * point,
    offset,
    0.4,
  );
  stops.forEach((stop, index) => {
    const tick = 4 * point;
    drawSegment(stop, offset - 2 * tick, stop, offset + 2 * tick, 0.4);
    drawSegment(stop - tick, offset + tick, stop + tick, offset - tick, 1.3);
    if (index > 0) {
      const start = stops[index - 1];
      const center = orient((start + stop) / 2, offset - 9 * point);
      canvas.drawText(formatLength(stop - start), ...center, {
        size: 11,
        isVertical,
      });
    }
  });
}

/** Draws a marker that points north and links to `sheetNumber`. */
export function drawElevationMarker(canvas, x, y, viewNumber, sheetNumber) {
  const radius = 20 * canvas.point;
  const apex = radius * Math.SQRT2;
  canvas.drawPolygon([x - apex, y, x, y - apex, x + apex, y], {fill: INK});
  canvas.drawCircle(x, y, radius, {fill: WHITE, width: 0.9});
  canvas.drawLine([x - radius, y, x + radius, y]);
  canvas.drawText(viewNumber, x, y - radius * 0.45, {size: 12});
  canvas.drawText(sheetNumber, x, y + radius * 0.4, {size: 10});
  canvas.addLink(sheetNumber, x - radius, y - radius, radius * 2, radius * 2);
}

export function drawViewTitle(paper, x, y, {number, title, scaleText}) {
  paper.drawCircle(x + 20, y, 20, {width: 1});
  paper.drawText(number, x + 20, y, {size: 18, isBold: true});
  paper.drawLine([x + 40, y, x + 380, y], {width: 1.6});
  paper.drawText(title, x + 50, y - 14, {
    size: 19,
    isBold: true,
    align: 'left',
  });
  paper.drawText(`SCALE: ${scaleText}`, x + 50, y + 13, {
    size: 11,
    align: 'left',
  });
}

export function drawNorthArrow(paper, x, y) {
  paper.drawCircle(x, y, 24, {width: 0.9});
  paper.drawPolygon([x, y - 24, x + 11, y + 18, x, y + 9]);
  paper.drawPolygon([x, y - 24, x - 11, y + 18, x, y + 9], {fill: INK});
  paper.drawText('N', x, y - 35, {size: 14, isBold: true});
}

export function drawNotes(paper, x, y, title, notes) {
  paper.drawText(title, x, y, {size: 12, isBold: true, align: 'left'});
  paper.drawLine([x, y + 10, x + 400, y + 10]);
  notes.forEach((note, index) => {
    paper.drawText(`${index + 1}.  ${note}`, x, y + 25 + index * 16, {
      size: 9.5,
      align: 'left',
    });
  });
}

export function drawTable(paper, x, y, {title, columns, rows}) {
  const rowHeight = 28;
  paper.drawText(title, x, y - 20, {size: 19, isBold: true, align: 'left'});
  [Object.keys(columns), ...rows].forEach((cells, rowIndex) => {
    const top = y + rowIndex * rowHeight;
    const isHeader = rowIndex === 0;
    let left = x;
    Object.values(columns).forEach((width, columnIndex) => {
      paper.drawRectangle(left, top, width, rowHeight, {
        fill: isHeader ? 0.9 : null,
      });
      paper.drawText(
        String(cells[columnIndex]),
        left + 10,
        top + rowHeight / 2,
        {size: 11, isBold: isHeader, align: 'left'},
      );
      left += width;
    });
  });
}
