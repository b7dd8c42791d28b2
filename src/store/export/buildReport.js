import {reportText} from 'localization/export';
import {formatDate} from 'localization/format';
import {getMarkupTitle, reviewText} from 'localization/review';
import {measureMarkup} from 'markup/measurement/measure';
import {selectUser} from 'store/account/selectors';
import {selectDocument} from 'store/documents/selectors';
import {selectAttachments} from 'store/media/selectors';
import {
  selectFieldValue,
  selectMarkup,
  selectPages,
} from 'store/records/selectors';
import {selectReplies, selectStatus} from 'store/review/selectors';

/** Dates are absolute: "Today" would be wrong by the time the report is read. */
function formatByline({authorName, createdAt}) {
  return [
    authorName || reviewText.unknownAuthor,
    createdAt && formatDate(createdAt),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A punch item keeps the number that it shows on the sheet. Other items then get a prefix, so that no number repeats. */
function listItemNumbers(markups) {
  const getPunchNumber = markup => markup.properties?.punchNumber;
  const prefix = markups.some(getPunchNumber) ? reportText.markupPrefix : '';
  let count = 0;
  return markups.map(markup =>
    String(getPunchNumber(markup) ?? `${prefix}${++count}`),
  );
}

function listDetails(state, documentId, markup) {
  const calibration = selectFieldValue(
    state,
    documentId,
    markup.pageId,
    'calibration',
  );
  const otherFiles = [
    ...(markup.files ?? []),
    ...selectAttachments(state, documentId, markup.id).filter(
      ({kind}) => kind !== 'photo',
    ),
  ];
  const details = [
    [
      reportText.measurement,
      !markup.isForeign && measureMarkup(markup, calibration)?.text,
    ],
    [reportText.otherAttachments, otherFiles.map(({name}) => name).join(', ')],
  ];
  return details
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`);
}

function buildItem(state, documentId, markup, number) {
  return {
    markup,
    number,
    subject: getMarkupTitle(markup),
    status: selectStatus(state, documentId, markup.id).value,
    byline: formatByline(markup),
    comment: markup.comment.trim(),
    details: listDetails(state, documentId, markup),
    replies: selectReplies(state, documentId, markup.id).map(reply => ({
      byline: formatByline(reply),
      text: reply.text,
    })),
    photos: selectAttachments(state, documentId, markup.id).filter(
      ({kind}) => kind === 'photo',
    ),
  };
}

/** Returns what the worker lays out as a report: `items` in the order of `markupIds`, and the `sheets` that they are on. */
export function buildReport(state, documentId, {markupIds, title, paperSize}) {
  const markups = markupIds
    .map(id => selectMarkup(state, documentId, id))
    .filter(Boolean);
  const numbers = listItemNumbers(markups);
  const pageIds = new Set(markups.map(markup => markup.pageId));
  return {
    title,
    paperSize,
    documentName: selectDocument(state, documentId).name,
    authorName: selectUser(state).displayName,
    date: formatDate(Date.now()),
    sheets: selectPages(state, documentId)
      .map((page, pageIndex) => ({
        page,
        pageIndex,
        calibration: selectFieldValue(
          state,
          documentId,
          page.id,
          'calibration',
        ),
      }))
      .filter(({page}) => pageIds.has(page.id)),
    items: markups.map((markup, index) =>
      buildItem(state, documentId, markup, numbers[index]),
    ),
  };
}
