import {reportText} from 'localization/export';
import {formatDate} from 'localization/format';
import {getMarkupTitle, reviewText} from 'localization/review';
import {selectUser} from 'store/account/selectors';
import {selectDocument} from 'store/documents/selectors';
import {selectAttachments} from 'store/media/selectors';

/** Dates are absolute: "Today" would be wrong by the time the report is read. */
function formatByline(authorName, createdAt) {
  return [
    authorName || reviewText.unknownAuthor,
    createdAt && formatDate(createdAt),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A punch item keeps the number that it shows on the sheet. Other items then get a prefix, so that no number repeats. */
function listItemNumbers(rows) {
  const getPunchNumber = row => row.markup.properties?.punchNumber;
  const prefix = rows.some(getPunchNumber) ? reportText.markupPrefix : '';
  let count = 0;
  return rows.map(row => String(getPunchNumber(row) ?? `${prefix}${++count}`));
}

/** Only visible custom columns are listed: a hidden one may hold what the client is not meant to see. */
function listDetails(row, columns, attachments) {
  const otherFiles = [
    ...(row.markup.files ?? []),
    ...attachments.filter(({kind}) => kind !== 'photo'),
  ];
  const details = [
    [reportText.measurement, row.measurementText],
    ...columns
      .filter(column => column.definition)
      .map(column => [column.label, column.getText(row)]),
    [reportText.otherAttachments, otherFiles.map(({name}) => name).join(', ')],
  ];
  return details
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`);
}

function buildItem(row, number, columns, attachments) {
  const {markup} = row;
  return {
    markup,
    number,
    // Without its properties the title has no punch number, which is printed beside it.
    subject: getMarkupTitle({type: markup.type, subject: markup.subject}),
    status: row.status.value,
    byline: formatByline(row.authorName, markup.createdAt),
    comment: markup.comment.trim(),
    details: listDetails(row, columns, attachments),
    replies: row.replies.map(reply => ({
      byline: formatByline(reply.authorName, reply.createdAt),
      text: reply.text,
    })),
    photos: attachments.filter(({kind}) => kind === 'photo'),
  };
}

function listSheets(rows) {
  const sheetsByIndex = new Map(
    rows.map(({page, pageIndex, calibration}) => [
      pageIndex,
      {page, pageIndex, calibration},
    ]),
  );
  return [...sheetsByIndex.values()].sort(
    (first, second) => first.pageIndex - second.pageIndex,
  );
}

/** Returns what the worker lays out as a report: one item per Markups List row, and the sheets that they are on. */
export function buildReport(state, documentId, options) {
  const {rows, columns, title, paperSize} = options;
  const numbers = listItemNumbers(rows);
  return {
    title,
    paperSize,
    documentName: selectDocument(state, documentId).name,
    authorName: selectUser(state).displayName,
    date: formatDate(Date.now()),
    sheets: listSheets(rows),
    items: rows.map((row, index) =>
      buildItem(
        row,
        numbers[index],
        columns,
        selectAttachments(state, documentId, row.id),
      ),
    ),
  };
}
