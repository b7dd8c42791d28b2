import {PDFDocument} from 'pdf-lib';
import {commonText} from 'localization/common';
import {getPhotoPage} from 'markup/attachments';
import {
  expandBounds,
  getBoundsCorners,
  getBoundsSize,
} from 'markup/geometry/bounds';
import {createPolygonPath} from 'markup/geometry/path';
import {getMarkupBounds, getPrimitives} from 'markup/markupTypes';
import {convertBoundsToDisplay, getDisplaySize} from 'markup/pageSpace';
import {createPathPrimitive} from 'markup/primitives';
import {colors} from 'theme';
import {createImageEmbedder} from '../drawing/imageEmbedder';
import {createPainter} from '../drawing/painter';
import {loadSharedPdf} from '../pdfLib/loadPdf';
import {savePdf} from '../pdfLib/savePdf';
import {openDocument} from '../pdfium/documentCache';
import {addCover} from './addCover';
import {addItem} from './addItem';
import {addOverview} from './addOverview';
import {calculateCropRegion, renderRegion} from './views';
import {createReportLayout, paintPages} from './reportLayout';

// About 200 dpi at their printed sizes.
const OVERVIEW_PIXELS = 2000;
const CROP_PIXELS = 520;
const OUTLINE_WIDTH_FRACTION = 0.007;

// The share of the progress bar that rendering takes; saving takes the rest.
const RENDERING_PROGRESS = 0.85;

/** Another program's annotation has no primitives: PDFium draws it into the image. */
function locateItem(item, {page, calibration}) {
  const {markup} = item;
  const context = {page, calibration};
  const bounds = markup.isForeign
    ? markup.bounds
    : getMarkupBounds(markup, context);
  return {
    ...item,
    sheetLabel: page.label,
    displayBounds: convertBoundsToDisplay(page, bounds),
    primitives: markup.isForeign ? [] : getPrimitives(markup, context),
  };
}

/** A crop shows all of other programs' annotations in its region, so the item's own is outlined. */
function createOutline(bounds, region) {
  const strokeWidth = getBoundsSize(region).width * OUTLINE_WIDTH_FRACTION;
  const corners = getBoundsCorners(expandBounds(bounds, 2 * strokeWidth));
  return createPathPrimitive(createPolygonPath(corners), {
    stroke: colors.selection,
    strokeWidth,
  });
}

async function createView(job, sheet, region, pixelWidth, primitives) {
  const {document, images, host} = job;
  const imageId = `view-${job.viewCount++}`;
  const bytes = await renderRegion(document, sheet, region, pixelWidth, host);
  await images.addImage(imageId, bytes);
  return {imageId, page: sheet.page, region, primitives};
}

async function embedPhotos({images}, photos) {
  const embeddedPhotos = [];
  for (const photo of photos) {
    const {aspectRatio} = await images.getImage(photo.mediaId);
    const page = getPhotoPage({width: aspectRatio, height: 1});
    const view = {
      imageId: photo.mediaId,
      page,
      region: page.box,
      primitives: photo.drawings.flatMap(drawing =>
        getPrimitives(drawing, {page}),
      ),
    };
    embeddedPhotos.push({caption: photo.caption, aspectRatio, view});
  }
  return embeddedPhotos;
}

/** Renders all views of one sheet together, while PDFium has the page loaded. */
async function prepareSheet(job, sheet, sheetItems) {
  const items = [];
  for (const sheetItem of sheetItems) {
    const item = locateItem(sheetItem, sheet);
    const region = calculateCropRegion(sheet.page, item.displayBounds);
    items.push({
      ...item,
      view: await createView(
        job,
        sheet,
        region,
        CROP_PIXELS,
        item.markup.isForeign
          ? [createOutline(item.markup.bounds, region)]
          : item.primitives,
      ),
      photos: await embedPhotos(job, item.photos),
    });
    job.host.reportProgress(
      (RENDERING_PROGRESS * job.viewCount) / job.totalViewCount,
    );
  }
  const {width, height} = getDisplaySize(sheet.page);
  const view = await createView(
    job,
    sheet,
    [0, 0, width, height],
    Math.ceil((OVERVIEW_PIXELS * width) / Math.max(width, height)),
    items.flatMap(item => item.primitives),
  );
  return {...sheet, items, view};
}

function layOutReport(report, sheets) {
  const itemsById = new Map(
    sheets.flatMap(sheet => sheet.items).map(item => [item.markup.id, item]),
  );
  const items = report.items.map(({markup}) => itemsById.get(markup.id));
  const layout = createReportLayout(report.paperSize);
  addCover(layout, {...report, items});
  sheets.forEach(sheet => addOverview(layout, sheet));
  layout.addPage();
  items.forEach(item => addItem(layout, item));
  return layout.pages;
}

/** Writes the photo report that store/export/buildReport.js describes, and resolves `{missingCharacters}`. */
export async function createReport(
  {source, outputPath, report, mediaById},
  host,
) {
  const pdfDocument = await PDFDocument.create();
  pdfDocument.setTitle(report.title);
  pdfDocument.setAuthor(report.authorName);
  pdfDocument.setCreator(commonText.appName);
  const images = createImageEmbedder(pdfDocument.context, host, mediaById);
  const job = {
    host,
    images,
    document: await openDocument(source, host),
    viewCount: 0,
    totalViewCount: report.items.length + report.sheets.length,
  };
  const sheets = [];
  for (const sheet of report.sheets) {
    const items = report.items.filter(
      ({markup}) => markup.pageId === sheet.page.id,
    );
    sheets.push(await prepareSheet(job, sheet, items));
  }

  const painter = createPainter(pdfDocument.context, host, images.getImage);
  const footerText = [report.title, report.documentName, report.date].join(
    ' · ',
  );
  await paintPages(
    pdfDocument,
    painter,
    layOutReport(report, sheets),
    footerText,
  );
  const missingCharacters = painter.embedFonts();
  // The report shows whole sheets, so it needs the password that they do.
  const encryption = source.password
    ? (await loadSharedPdf(source, host)).encryption
    : null;
  await host.writeFile(
    outputPath,
    await savePdf({pdfDocument, encryption}, host),
    fraction =>
      host.reportProgress(
        RENDERING_PROGRESS + (1 - RENDERING_PROGRESS) * fraction,
      ),
  );
  return {missingCharacters};
}
