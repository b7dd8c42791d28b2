import {reportText} from 'localization/export';
import {wrapText} from 'markup/text/wrapText';
import {splitIntoBatches} from 'services/splitIntoBatches';
import {colors} from 'theme';
import {createViewLayers, CROP_ASPECT_RATIO} from './views';
import {createBlock} from './reportLayout';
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
  getPillWidth,
  getStatusName,
  PILL_HEIGHT,
  STATUS_TONES,
} from './reportShapes';

const IMAGES_PER_ROW = 3;
const GAP = 10;
const PARAGRAPH_GAP = 6;
const CAPTION_GAP = 3;
const HEADER_PADDING = 10;
const REPLY_INDENT = 10;
const MAX_CAPTION_LINE_COUNT = 14;

function createHeader(item, title, width) {
  const statusName = getStatusName(item.status);
  const statusX = width - getPillWidth(statusName);
  const titleX = getPillWidth(item.number) + 8;
  const titleFont = {...FONTS.subheading, lineHeight: PILL_HEIGHT};
  const lines = wrapText(title, statusX - titleX - GAP, titleFont);
  const bylineY = HEADER_PADDING + lines.length * PILL_HEIGHT + 2;
  return createBlock(bylineY + FONTS.caption.lineHeight + PARAGRAPH_GAP, [
    drawRule(0, width),
    ...drawNumberPill(item.number, 0, HEADER_PADDING),
    ...drawLines(lines, titleX, HEADER_PADDING, titleFont),
    ...drawPill(statusName, statusX, HEADER_PADDING, STATUS_TONES[item.status]),
    drawFittedText(item.byline, titleX, bylineY, width - titleX, FONTS.caption),
  ]);
}

/** Each line is a block of its own, so that a long text can continue on the next page. */
function createTextBlocks(text, width, font) {
  return wrapText(text, width, font).map(line =>
    createBlock(font.lineHeight, [drawText(line, 0, 0, font)]),
  );
}

function createReplyBlocks({byline, text}, width) {
  const createLineBlock = (line, font) =>
    createBlock(font.lineHeight, [
      drawBox(0, 0, 2, font.lineHeight, {fill: colors.border}),
      drawText(line, REPLY_INDENT, 0, font),
    ]);
  const wrapBlocks = (content, font) =>
    wrapText(content, width - REPLY_INDENT, font).map(line =>
      createLineBlock(line, font),
    );
  return [
    ...wrapBlocks(byline, FONTS.caption),
    ...wrapBlocks(text, FONTS.body),
  ];
}

function createPhotoCell({view, aspectRatio, caption}) {
  return {
    caption,
    createLayers(x, width, height) {
      const imageWidth = Math.min(width, height * aspectRatio);
      const imageHeight = imageWidth / aspectRatio;
      const imageX = x + (width - imageWidth) / 2;
      const imageY = (height - imageHeight) / 2;
      return [
        {primitives: [drawBox(x, 0, width, height, {fill: colors.background})]},
        ...createViewLayers(view, imageX, imageY, imageWidth),
      ];
    },
  };
}

function createImageRow(cells, rowWidth) {
  const step = (rowWidth + GAP) / IMAGES_PER_ROW;
  const width = step - GAP;
  const height = width / CROP_ASPECT_RATIO;
  const captions = cells.map(({caption}) =>
    caption
      ? fitLines(caption, width, FONTS.caption, MAX_CAPTION_LINE_COUNT)
      : [],
  );
  const lineCount = Math.max(...captions.map(lines => lines.length));
  return {
    height:
      height +
      CAPTION_GAP +
      lineCount * FONTS.caption.lineHeight +
      PARAGRAPH_GAP,
    layers: cells.flatMap((cell, index) => [
      ...cell.createLayers(index * step, width, height),
      {
        primitives: drawLines(
          captions[index],
          index * step,
          height + CAPTION_GAP,
          FONTS.caption,
        ),
      },
    ]),
  };
}

function createImageRows(item, width) {
  const cells = [
    {
      caption: reportText.sheetName(item.sheetLabel),
      createLayers: (x, cellWidth) =>
        createViewLayers(item.view, x, 0, cellWidth),
    },
    ...item.photos.map(createPhotoCell),
  ];
  return splitIntoBatches(cells, IMAGES_PER_ROW).map(row =>
    createImageRow(row, width),
  );
}

function createParagraphBlocks(item, width) {
  const paragraphs = [
    item.comment && createTextBlocks(item.comment, width, FONTS.body),
    item.details.length > 0 &&
      item.details.flatMap(text =>
        createTextBlocks(text, width, FONTS.caption),
      ),
    ...item.replies.map(reply => createReplyBlocks(reply, width)),
  ];
  return paragraphs
    .filter(Boolean)
    .flatMap(blocks => [...blocks, createBlock(PARAGRAPH_GAP, [])]);
}

function sumHeights(blocks) {
  return blocks.reduce((sum, block) => sum + block.height, 0);
}

/** The text goes beside the plan when there is no photo and it fits there, and otherwise above the images. */
function createBodyBlocks(item, width) {
  const imageRows = createImageRows(item, width);
  const [planRow] = imageRows;
  const textX = (width + GAP) / IMAGES_PER_ROW + PARAGRAPH_GAP;
  const sideBlocks = createParagraphBlocks(item, width - textX);
  if (item.photos.length > 0 || sumHeights(sideBlocks) > planRow.height) {
    return [...createParagraphBlocks(item, width), ...imageRows];
  }
  const sideLayers = sideBlocks.map(({layers: [layer]}, index) => ({
    ...layer,
    matrix: [1, 0, 0, 1, textX, -sumHeights(sideBlocks.slice(0, index))],
  }));
  return [{...planRow, layers: [...planRow.layers, ...sideLayers]}];
}

/** Adds an item. It starts a new page if that keeps it whole, and otherwise continues under a repeated header. */
export function addItem(layout, item) {
  const width = layout.portraitWidth;
  const header = createHeader(item, item.subject, width);
  const blocks = createBodyBlocks(item, width);
  const height = sumHeights([header, ...blocks]);
  const requiredHeight =
    height <= layout.portraitHeight ? height : layout.portraitHeight / 3;
  if (layout.getFreeHeight() < requiredHeight) {
    layout.addPage();
  }
  layout.addBlock(header);
  for (const block of blocks) {
    if (layout.getFreeHeight() < block.height) {
      layout.addPage();
      layout.addBlock(
        createHeader(item, reportText.continued(item.subject), width),
      );
    }
    layout.addBlock(block);
  }
}
