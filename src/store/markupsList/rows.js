import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {getMarkupTitle, reviewText} from 'localization/review';
import {formatMeasurement, isMeasurementType} from 'markup/measurement/measure';
import {
  selectAttachmentsByMarkup,
  selectForeignAnnotations,
  selectLatestChanges,
  selectMarkups,
  selectPages,
  selectRepliesByMarkup,
} from 'store/records/selectors';
import {listReplies, resolveStatus} from 'store/review/selectors';
import {getCustomField, selectCustomColumns} from './customColumns';

const MAX_SUMMARY_LENGTH = 200;
const NO_CHANGES = Object.freeze({});

const selectChangesByTarget = createSelector(
  selectLatestChanges,
  latestChanges => {
    const changesByTarget = new Map();
    latestChanges.forEach(change => {
      changesByTarget.set(change.targetId, {
        ...changesByTarget.get(change.targetId),
        [change.field]: change,
      });
    });
    return changesByTarget;
  },
);

const selectSheetsByPageId = createSelector(
  selectPages,
  pages =>
    new Map(pages.map((page, pageIndex) => [page.id, {page, pageIndex}])),
);

function resolveCustomValues(markup, changes, customColumns) {
  const values = {};
  for (const {id} of customColumns) {
    values[id] =
      changes[getCustomField(id)]?.value ?? markup.customValues?.[id] ?? '';
  }
  return values;
}

function getMeasurementText(markup, calibration) {
  if (markup.isForeign) {
    return markup.measurementLabel ?? '';
  }
  return isMeasurementType(markup.type)
    ? formatMeasurement(markup, calibration)
    : '';
}

function createRow(
  markup,
  {sheet, calibration, changes, replies, attachments, customColumns},
) {
  const measurementText = getMeasurementText(markup, calibration);
  return {
    id: markup.id,
    markup,
    page: sheet.page,
    pageIndex: sheet.pageIndex,
    calibration,
    title: getMarkupTitle(markup),
    authorName:
      markup.importedAuthorName ||
      markup.authorName ||
      reviewText.unknownAuthor,
    status: resolveStatus(markup, changes.status),
    measurementText,
    summary:
      markup.comment.slice(0, MAX_SUMMARY_LENGTH).replace(/[\r\n]+/g, ' ') ||
      measurementText,
    replies: listReplies(markup, replies),
    attachmentCount: (markup.files?.length ?? 0) + (attachments?.length ?? 0),
    customValues: resolveCustomValues(markup, changes, customColumns),
  };
}

// A row keeps its identity while its inputs do, so one edit rebuilds and renders one row.
const cacheByMarkup = new WeakMap();

function areInputsEqual(a, b) {
  return (
    a.sheet === b.sheet &&
    a.customColumns === b.customColumns &&
    a.calibration === b.calibration &&
    a.replies === b.replies &&
    a.attachments === b.attachments &&
    shallowEqual(a.changes, b.changes)
  );
}

function getRow(markup, inputs) {
  const cached = cacheByMarkup.get(markup);
  if (cached && areInputsEqual(cached.inputs, inputs)) {
    return cached.row;
  }
  const row = createRow(markup, inputs);
  cacheByMarkup.set(markup, {inputs, row});
  return row;
}

/** One row for each annotation from other software and each Keelmark markup. */
export const selectRows = createSelector(
  [
    selectForeignAnnotations,
    selectMarkups,
    selectSheetsByPageId,
    selectChangesByTarget,
    selectRepliesByMarkup,
    selectAttachmentsByMarkup,
    selectCustomColumns,
  ],
  (
    annotations,
    markups,
    sheets,
    changes,
    replies,
    attachments,
    customColumns,
  ) =>
    annotations.concat(markups).map(markup =>
      getRow(markup, {
        sheet: sheets.get(markup.pageId),
        calibration: changes.get(markup.pageId)?.calibration?.value ?? null,
        changes: changes.get(markup.id) ?? NO_CHANGES,
        replies: replies.get(markup.id),
        attachments: attachments.get(markup.id),
        customColumns,
      }),
    ),
);
