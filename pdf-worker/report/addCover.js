import {reportText} from 'localization/export';
import {colors} from 'theme';
import {createBlock, MARGIN} from './reportLayout';
import {
  drawBox,
  drawFittedText,
  drawLines,
  drawNumberPill,
  drawPill,
  drawRule,
  drawText,
  fitLines,
  FONTS,
  getStatusName,
  PILL_HEIGHT,
  STATUS_TONES,
} from './reportShapes';

const SECTION_GAP = 26;
const HEADING_HEIGHT = 30;
const TILE_HEIGHT = 60;
const TILE_GAP = 8;
const ROW_HEIGHT = 25;
const NUMBER_WIDTH = 44;
const SUBJECT_WIDTH = 130;
const SHEET_WIDTH = 70;
const STATUS_WIDTH = 64;
const CELL_GAP = 10;

function createTitleBlock(
  {title, documentName, date, authorName, sheets},
  width,
) {
  const titleLines = fitLines(title, width, FONTS.title, 3);
  const nameLines = fitLines(documentName, width, FONTS.subtitle, 2);
  const titleY = 52;
  const nameY = titleY + titleLines.length * FONTS.title.lineHeight;
  const factsY = nameY + nameLines.length * FONTS.subtitle.lineHeight + 36;
  const height = factsY + 62;
  const facts = [
    [reportText.date, date],
    [reportText.preparedBy, authorName],
    [reportText.sheets, sheets.map(({page}) => page.label).join(', ')],
  ];
  const factWidth = width / facts.length;
  const labelFont = {...FONTS.caption, color: colors.railContent};
  const valueFont = {...FONTS.body, isBold: true, color: colors.textInverse};
  return createBlock(height + SECTION_GAP, [
    drawBox(-MARGIN, -MARGIN, width + MARGIN * 2, height + MARGIN, {
      fill: colors.rail,
    }),
    drawBox(0, 32, 44, 4, {radius: 2, fill: colors.brand}),
    ...drawLines(titleLines, 0, titleY, FONTS.title),
    ...drawLines(nameLines, 0, nameY, FONTS.subtitle),
    ...facts.flatMap(([label, value], index) => [
      drawText(label, index * factWidth, factsY, labelFont),
      drawFittedText(
        value,
        index * factWidth,
        factsY + 13,
        factWidth - CELL_GAP,
        valueFont,
      ),
    ]),
  ]);
}

function createSummaryBlock(items, width) {
  const statusTiles = Object.entries(STATUS_TONES)
    .map(([status, tone]) => ({
      label: getStatusName(status),
      count: items.filter(item => item.status === status).length,
      tone,
    }))
    .filter(({count}) => count > 0);
  const totalTone = {text: colors.text, tint: colors.background};
  const tiles = [
    {label: reportText.items, count: items.length, tone: totalTone},
    ...statusTiles,
  ];
  const step = (width + TILE_GAP) / Math.max(tiles.length, 4);
  return createBlock(HEADING_HEIGHT + TILE_HEIGHT + SECTION_GAP, [
    drawText(reportText.summary, 0, 0, FONTS.heading),
    ...tiles.flatMap(({label, count, tone}, index) => {
      const x = index * step;
      const y = HEADING_HEIGHT;
      return [
        drawBox(x, y, step - TILE_GAP, TILE_HEIGHT, {
          radius: 8,
          fill: tone.tint,
        }),
        drawText(String(count), x + 12, y + 6, {
          ...FONTS.figure,
          color: tone.text,
        }),
        drawText(label, x + 12, y + 38, {...FONTS.label, color: tone.text}),
      ];
    }),
  ]);
}

function getColumnPositions(width) {
  return {
    subjectX: NUMBER_WIDTH,
    commentX: NUMBER_WIDTH + SUBJECT_WIDTH,
    sheetX: width - STATUS_WIDTH - SHEET_WIDTH,
    statusX: width - STATUS_WIDTH,
  };
}

function createTableHeader(width) {
  const {subjectX, commentX, sheetX, statusX} = getColumnPositions(width);
  const cells = [
    [reportText.number, 0],
    [reportText.subject, subjectX],
    [reportText.comment, commentX],
    [reportText.sheet, sheetX],
    [reportText.status, statusX],
  ];
  return createBlock(
    16,
    cells.map(([label, x]) => drawText(label, x, 0, FONTS.caption)),
  );
}

function createTableRow(item, width) {
  const {subjectX, commentX, sheetX, statusX} = getColumnPositions(width);
  const font = {...FONTS.body, fontSize: 8.5, lineHeight: ROW_HEIGHT};
  const pillY = (ROW_HEIGHT - PILL_HEIGHT) / 2;
  const drawCell = (text, x, endX, cellFont = font) =>
    drawFittedText(text, x, 0, endX - x - CELL_GAP, cellFont);
  return createBlock(ROW_HEIGHT, [
    drawRule(0, width),
    ...drawNumberPill(item.number, 0, pillY),
    drawCell(item.subject, subjectX, commentX, {...font, isBold: true}),
    drawCell(item.comment.replace(/\s+/g, ' '), commentX, sheetX),
    drawCell(item.sheetLabel, sheetX, statusX),
    ...drawPill(
      getStatusName(item.status),
      statusX,
      pillY,
      STATUS_TONES[item.status],
    ),
  ]);
}

/** Adds the title, the count of each status and a table of the items, which continues on further pages. */
export function addCover(layout, report) {
  const width = layout.portraitWidth;
  layout.addPage();
  layout.addBlock(createTitleBlock(report, width));
  layout.addBlock(createSummaryBlock(report.items, width));
  layout.addBlock(
    createBlock(HEADING_HEIGHT, [
      drawText(reportText.contents, 0, 0, FONTS.heading),
    ]),
  );
  layout.addBlock(createTableHeader(width));
  for (const item of report.items) {
    if (layout.getFreeHeight() < ROW_HEIGHT) {
      layout.addPage();
      layout.addBlock(createTableHeader(width));
    }
    layout.addBlock(createTableRow(item, width));
  }
}
