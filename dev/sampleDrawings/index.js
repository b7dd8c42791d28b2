import {PDFDocument, StandardFonts} from 'pdf-lib';
import {createCanvas} from './canvas.js';
import {addLinks, addOutline, addPageLabels} from './documentNavigation.js';
import {drawViewTitle} from './notation.js';
import {drawCeilingPlan} from './sheets/ceilingPlan.js';
import {drawElevations} from './sheets/elevations.js';
import {drawFloorPlan} from './sheets/floorPlan.js';
import {drawPowerPlan} from './sheets/powerPlan.js';
import {drawSchedules} from './sheets/schedules.js';
import {drawSitePlan} from './sheets/sitePlan.js';
import {drawTitleBlock} from './titleBlock.js';

const IMPERIAL = {
  size: [1728, 1296],
  paperName: 'ARCH C',
  scaleText: `1/4" = 1'-0"`,
};
const METRIC = {size: [1684, 1191], paperName: 'A2', scaleText: '1:100'};

const SAMPLE_SHEETS = [
  {
    ...IMPERIAL,
    number: 'A101',
    title: 'Floor plan',
    viewTitle: 'FLOOR PLAN',
    draw: drawFloorPlan,
  },
  {
    ...IMPERIAL,
    number: 'A102',
    title: 'Reflected ceiling plan',
    viewTitle: 'REFLECTED CEILING PLAN',
    draw: drawCeilingPlan,
  },
  {
    ...IMPERIAL,
    number: 'A201',
    title: 'Elevations',
    viewTitle: 'SOUTH ELEVATION',
    draw: drawElevations,
  },
  {
    ...IMPERIAL,
    number: 'A601',
    title: 'Schedules',
    scaleText: 'None',
    draw: drawSchedules,
  },
  {
    ...IMPERIAL,
    number: 'E101',
    title: 'Power plan',
    viewTitle: 'POWER PLAN',
    draw: drawPowerPlan,
  },
  {
    ...METRIC,
    number: 'C101',
    title: 'Site plan',
    viewTitle: 'SITE PLAN',
    draw: drawSitePlan,
  },
];

/** Resolves the bytes of a drawing set, identical on every call. `sheetNumbers` selects sheets; the default is all. */
export async function createSampleDrawings({sheetNumbers} = {}) {
  const pdf = await PDFDocument.create({updateMetadata: false});
  pdf.setTitle('Alder Street Clinic');
  const fonts = {
    regular: await pdf.embedFont(StandardFonts.Helvetica),
    bold: await pdf.embedFont(StandardFonts.HelveticaBold),
  };
  const sheets = SAMPLE_SHEETS.filter(
    ({number}) => sheetNumbers?.includes(number) ?? true,
  ).map(sheet => ({
    ...sheet,
    page: pdf.addPage(sheet.size),
    fonts,
    links: [],
  }));

  for (const sheet of sheets) {
    const paper = createCanvas(sheet);
    sheet.draw(sheet);
    drawTitleBlock(paper, sheet, sheets);
    if (sheet.viewTitle) {
      drawViewTitle(paper, 110, sheet.size[1] - 116, {
        number: '1',
        title: sheet.viewTitle,
        scaleText: sheet.scaleText,
      });
    }
  }

  addPageLabels(pdf, sheets);
  addOutline(pdf, sheets);
  addLinks(pdf, sheets);
  return pdf.save();
}
