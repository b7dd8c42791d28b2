import {reportText} from 'localization/export';
import {formatMatrix, formatNumbers} from '../drawing/operators';
import {registerStream} from '../annotations/pdfValues';
import {
  drawFittedText,
  drawRule,
  drawText,
  FONTS,
  getTextWidth,
} from './reportShapes';

export const MARGIN = 42;

const FOOTER_HEIGHT = 26;
const PAGE_NUMBER_WIDTH = 90;
const PAPER_SIZES = {letter: [612, 792], a4: [595.28, 841.89]};

/**
 * Flows blocks down the pages of a report. A block is `{height, layers}`, and a layer is
 * `{primitives, matrix?, clip?}`, with `clip` as [x, y, width, height] in the space of reportShapes.js.
 */
export function createReportLayout(paperSize) {
  const portraitSize = PAPER_SIZES[paperSize];
  const pages = [];
  let page;

  function addPage({isLandscape = false} = {}) {
    const [width, height] = isLandscape
      ? [...portraitSize].reverse()
      : portraitSize;
    page = {width, height, y: MARGIN, layers: []};
    pages.push(page);
  }

  function getFreeHeight() {
    return page.height - MARGIN - FOOTER_HEIGHT / 2 - page.y;
  }

  function addBlock({height, layers}) {
    page.layers.push(...layers.map(layer => ({...layer, y: page.y})));
    page.y += height;
  }

  return {
    pages,
    portraitWidth: portraitSize[0] - MARGIN * 2,
    portraitHeight: portraitSize[1] - MARGIN * 2 - FOOTER_HEIGHT / 2,
    getWidth: () => page.width - MARGIN * 2,
    getFreeHeight,
    addPage,
    addBlock,
  };
}

export function createBlock(height, primitives) {
  return {height, layers: [{primitives}]};
}

function createFooter(page, pageIndex, pageCount, text) {
  const width = page.width - MARGIN * 2;
  const number = reportText.pageNumber(pageIndex + 1, pageCount);
  const primitives = [
    drawRule(0, width),
    drawFittedText(text, 0, 6, width - PAGE_NUMBER_WIDTH, FONTS.caption),
    drawText(
      number,
      width - getTextWidth(number, FONTS.caption),
      6,
      FONTS.caption,
    ),
  ];
  return {primitives, y: page.height - MARGIN - 4};
}

async function paintLayer(painter, page, layer, resources) {
  const {primitives, y, matrix, clip} = layer;
  return [
    `q 1 0 0 1 ${formatNumbers([MARGIN, page.height - y])} cm`,
    clip ? `${formatNumbers(clip)} re W n` : '',
    matrix ? `${formatMatrix(matrix)} cm` : '',
    await painter.paintPrimitives(primitives, resources),
    'Q\n',
  ].join('\n');
}

/** Adds the laid out `pages` to `pdfDocument`, each with a footer. */
export async function paintPages(pdfDocument, painter, pages, footerText) {
  const {context} = pdfDocument;
  for (const [pageIndex, page] of pages.entries()) {
    const footer = createFooter(page, pageIndex, pages.length, footerText);
    const resources = {};
    let contents = '';
    for (const layer of [...page.layers, footer]) {
      contents += await paintLayer(painter, page, layer, resources);
    }
    const {node} = pdfDocument.addPage([page.width, page.height]);
    node.set(context.obj('Resources'), context.obj(resources));
    node.set(context.obj('Contents'), registerStream(context, contents));
  }
}
