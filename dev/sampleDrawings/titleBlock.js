import {INK, WHITE} from './canvas.js';

const MARGIN = 30;
const BLOCK_WIDTH = 220;

/** Draws the border and the title block, whose sheet index links to every sheet in `sheets`. */
export function drawTitleBlock(paper, sheet, sheets) {
  const [width, height] = sheet.size;
  const right = width - MARGIN;
  const left = right - BLOCK_WIDTH;
  const bottom = height - MARGIN;
  const textX = left + 16;

  const drawText = (text, y, size, isBold) =>
    paper.drawText(text, textX, y, {size, isBold, align: 'left'});

  function drawSection(heading, y, lines = []) {
    paper.drawLine([left, y, right, y], {width: 0.9});
    drawText(heading, y + 16, 8);
    lines.forEach((line, index) => drawText(line, y + 38 + index * 18, 10.5));
  }

  paper.drawRectangle(MARGIN, MARGIN, right - MARGIN, bottom - MARGIN, {
    width: 2.2,
  });
  paper.drawLine([left, MARGIN, left, bottom], {width: 1.4});

  paper.drawRectangle(textX, 54, 46, 46, {fill: INK});
  paper.drawLine([textX + 9, 90, textX + 23, 64, textX + 37, 90], {
    stroke: WHITE,
    width: 3.5,
  });
  drawText('HALDEN + ROWE', 124, 19, true);
  drawText('ARCHITECTS', 145, 12);

  drawSection('PROJECT', 180);
  drawText('ALDER STREET', 222, 21, true);
  drawText('CLINIC', 247, 21, true);
  drawText('410 Alder Street', 276, 10.5);
  drawText('Project no. 2614', 294, 10.5);

  drawSection(
    'SHEET INDEX',
    320,
    sheets.map(({number, title}) => `${number}   ${title}`),
  );
  sheets.forEach(({number}, index) =>
    paper.addLink(number, textX, 349 + index * 18, BLOCK_WIDTH - 32, 18),
  );

  drawSection('REVISIONS', 490, [
    '1   03/02/26   Permit set',
    '2   04/20/26   Plan check reply',
    '3   06/08/26   For construction',
  ]);

  drawSection('NOTICE', bottom - 350, [
    'Fictional sample project.',
    'Not for use on any site.',
  ]);
  drawSection('SCALE', bottom - 260, [
    `${sheet.scaleText} on ${sheet.paperName}`,
  ]);
  drawSection('SHEET TITLE', bottom - 195);
  drawText(sheet.title.toUpperCase(), bottom - 150, 13, true);
  drawSection('SHEET NUMBER', bottom - 115);
  drawText(sheet.number, bottom - 50, 58, true);
}
