import {
  createAttachmentFields,
  getNextOrder,
  getOrderAtIndex,
} from 'markup/attachments';
import {AppError} from 'services/errors';
import {selectContent, selectMarkup} from 'store/records/selectors';
import {editRecords, undoEdit, withLoadedDocument} from 'store/records/thunks';
import {selectAttachments} from './selectors';
import {importCountChanged, mediaUnpinned} from './slice';
import {importItems} from './sources';

const attachMedia =
  ({documentId, markupId, markupFields}, media, item, coalesceKey) =>
  async (dispatch, getState) => {
    const {markups, attachments} = selectContent(getState(), documentId);
    // A recovered capture may have been attached just before the app stopped.
    if (attachments.has(item.id)) {
      return;
    }
    if (!markupFields && !selectMarkup(getState(), documentId, markupId)) {
      throw new AppError('notFound', `Markup ${markupId} does not exist`);
    }
    const siblings = selectAttachments(getState(), documentId, markupId);
    const order = getNextOrder(siblings);
    const fields = createAttachmentFields(media, {markupId, order});
    const needsMarkup = markupFields && !markups.has(markupId);
    const edit = {
      markups: needsMarkup ? [{...markupFields, id: markupId}] : [],
      attachments: [{...fields, id: item.id, name: item.name}],
    };
    await dispatch(editRecords(documentId, edit, {coalesceKey}));
    dispatch(mediaUnpinned([media.id]));
  };

/**
 * Attaches picked items to `target`, `{documentId, markupId}`, as one undo step, and resolves the
 * refusals. With `target.markupFields`, the markup is created with its first attachment.
 */
export const attachItems = (target, items) => dispatch => {
  const {documentId, markupId} = target;
  const changeImportCount = difference =>
    dispatch(importCountChanged({markupId, difference}));

  return dispatch(
    withLoadedDocument(documentId, () => {
      changeImportCount(items.length);
      return dispatch(
        importItems(items, {
          onMedia: (media, item) =>
            dispatch(attachMedia(target, media, item, items[0].id)),
          onItemSettled: () => changeImportCount(-1),
        }),
      );
    }),
  );
};

export const updateAttachment = (documentId, patch, options) =>
  editRecords(documentId, {attachments: [patch]}, options);

export const moveAttachment =
  (documentId, {id, markupId}, index) =>
  (dispatch, getState) => {
    const attachments = selectAttachments(getState(), documentId, markupId);
    const order = getOrderAtIndex(attachments, id, index);
    return dispatch(updateAttachment(documentId, {id, order}));
  };

export const deleteAttachment = (documentId, attachmentId) =>
  updateAttachment(documentId, {id: attachmentId, deleted: true});

/** Brings back a deleted attachment, and leaves alone the edits made since. */
export const restoreAttachment =
  (documentId, {id, ...fields}) =>
  (dispatch, getState) =>
    dispatch(
      withLoadedDocument(documentId, () => {
        const {history, attachments} = selectContent(getState(), documentId);
        if (!attachments.get(id).deleted) {
          return undefined;
        }
        const isLatestEdit =
          history.undoSteps.at(-1)?.attachments[0]?.key === id;
        return dispatch(
          isLatestEdit
            ? undoEdit(documentId)
            : editRecords(documentId, {attachments: [fields]}),
        );
      }),
    );
