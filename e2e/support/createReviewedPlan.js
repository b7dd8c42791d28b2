const {PDFDocument, PDFHexString, PDFString} = require('pdf-lib');
const {createSampleDrawings} = require('../../dev/sampleDrawings');

const REVIEW_COMMENTS = [
  {
    pageIndex: 0,
    subject: 'Item 10',
    author: 'Architect',
    comment: 'Entry door swings into the exit path. Reverse it.',
    reply: 'Revised on the next issue.',
  },
  {
    pageIndex: 0,
    subject: 'Item 2',
    author: 'Inspector',
    comment: 'Confirm the fire rating of this wall',
    state: 'Completed',
  },
  {
    pageIndex: 1,
    subject: 'Item 3',
    author: 'Architect',
    comment: 'Centre the diffuser in the ceiling tile',
    state: 'Rejected',
  },
];

/** Resolves two sample sheets with the annotations, replies and states that another editor writes. */
async function createReviewedPlan() {
  const pdf = await PDFDocument.load(
    await createSampleDrawings({sheetNumbers: ['A101', 'A102']}),
  );

  REVIEW_COMMENTS.forEach(
    ({pageIndex, subject, author, comment, reply, state}, index) => {
      const addAnnotation = entries => {
        const reference = pdf.context.register(
          pdf.context.obj({
            Type: 'Annot',
            Rect: [400 + index * 300, 700, 560 + index * 300, 820],
            T: PDFHexString.fromText(author),
            M: PDFString.of(`D:2026030${index + 1}120000Z`),
            ...entries,
          }),
        );
        pdf.getPage(pageIndex).node.addAnnot(reference);
        return reference;
      };
      const parent = addAnnotation({
        Subtype: 'Square',
        F: 4,
        C: [0.09, 0.41, 0.86],
        BS: {W: 4},
        Subj: PDFHexString.fromText(subject),
        Contents: PDFHexString.fromText(comment),
      });
      addAnnotation({
        Subtype: 'Text',
        F: 30,
        IRT: parent,
        ...(reply
          ? {Contents: PDFHexString.fromText(reply)}
          : {StateModel: PDFString.of('Review'), State: PDFString.of(state)}),
      });
    },
  );
  return pdf.save();
}

module.exports = {createReviewedPlan};
