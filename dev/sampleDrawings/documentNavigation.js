import {PDFHexString, PDFName} from 'pdf-lib';

const createDestination = sheet => [sheet.page.ref, 'Fit'];

export function addPageLabels({catalog, context}, sheets) {
  const numberTree = sheets.flatMap((sheet, index) => [
    index,
    {P: PDFHexString.fromText(sheet.number)},
  ]);
  catalog.set(PDFName.of('PageLabels'), context.obj({Nums: numberTree}));
}

export function addOutline({catalog, context}, sheets) {
  const rootReference = context.nextRef();
  const references = sheets.map(() => context.nextRef());
  sheets.forEach((sheet, index) => {
    const item = context.obj({
      Title: PDFHexString.fromText(`${sheet.number} ${sheet.title}`),
      Parent: rootReference,
      Prev: references[index - 1],
      Next: references[index + 1],
      Dest: createDestination(sheet),
    });
    context.assign(references[index], item);
  });
  context.assign(
    rootReference,
    context.obj({
      Type: 'Outlines',
      First: references[0],
      Last: references.at(-1),
      Count: sheets.length,
    }),
  );
  catalog.set(PDFName.of('Outlines'), rootReference);
}

/** Skips a link whose target is not among `sheets`. */
export function addLinks({context}, sheets) {
  for (const sheet of sheets) {
    for (const {sheetNumber, rectangle} of sheet.links) {
      const target = sheets.find(({number}) => number === sheetNumber);
      if (target) {
        const link = context.obj({
          Type: 'Annot',
          Subtype: 'Link',
          Rect: rectangle,
          Border: [0, 0, 0],
          Dest: createDestination(target),
        });
        sheet.page.node.addAnnot(context.register(link));
      }
    }
  }
}
