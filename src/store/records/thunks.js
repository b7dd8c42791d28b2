import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {selectUser} from 'store/account/selectors';
import {selectDocumentAccess} from 'store/documents/access';
import {createAuthorship, createStep} from './createStep';
import {invertStep, pushStep} from './history';
import {markPendingIfShared} from './pendingRecords';
import {recordsEdited} from './reducer';
import {autosaveRecords} from './saveRecords';
import {selectContent, selectFieldChange} from './selectors';

export {
  loadDocument,
  releaseDocument,
  withLoadedDocument,
} from './loadDocument';
export {autosaveRecords} from './saveRecords';

function assertCanMarkup(state, documentId) {
  if (!selectDocumentAccess(state, documentId).canMarkup) {
    throw new AppError(
      'permissionDenied',
      `Document ${documentId} is read-only or not loaded`,
    );
  }
}

function createChange(state, documentId, {targetId, field, after}, now) {
  const latestChange = selectFieldChange(state, documentId, targetId, field);
  return {
    id: createId(),
    targetId,
    field,
    value: after,
    ...createAuthorship(selectUser(state), now),
    // The new change must win even if the clock has gone back.
    modifiedAt: Math.max(now, (latestChange?.modifiedAt ?? 0) + 1),
  };
}

const applyStep =
  (documentId, step, history, replies = []) =>
  async (dispatch, getState) => {
    const state = getState();
    const now = Date.now();
    const recordsByKind = markPendingIfShared(state, documentId, {
      markups: step.markups.map(transition => transition.after),
      attachments: step.attachments.map(transition => transition.after),
      changes: step.fields.map(transition =>
        createChange(state, documentId, transition, now),
      ),
      replies: replies.map(reply => ({
        ...reply,
        id: createId(),
        ...createAuthorship(selectUser(state), now),
      })),
    });
    dispatch(recordsEdited({documentId, recordsByKind, history}));
    await dispatch(autosaveRecords());
    return recordsByKind;
  };

/**
 * Applies `{markups, attachments, changes, replies}` at once, as one undo step, and
 * resolves the written records after the save attempt. A markup or attachment whose
 * `id` exists is a patch; any other is new. Replies cannot be undone.
 */
export const editRecords =
  (documentId, edit, {coalesceKey} = {}) =>
  async (dispatch, getState) => {
    const state = getState();
    assertCanMarkup(state, documentId);
    const step = {
      ...createStep(state, documentId, edit, Date.now()),
      coalesceKey,
    };
    const history = pushStep(selectContent(state, documentId).history, step);
    return dispatch(applyStep(documentId, step, history, edit.replies));
  };

export const addMarkups =
  (documentId, fieldsList, options) => async dispatch => {
    const {markups} = await dispatch(
      editRecords(documentId, {markups: fieldsList}, options),
    );
    return markups;
  };

export const updateMarkups = (documentId, patches, options) =>
  editRecords(documentId, {markups: patches}, options);

export const deleteMarkups = (documentId, markupIds, options) =>
  updateMarkups(
    documentId,
    markupIds.map(id => ({id, deleted: true})),
    options,
  );

export const setFieldValues = (documentId, changes, options) =>
  editRecords(documentId, {changes}, options);

export const addReply = (documentId, markupId, text) =>
  editRecords(documentId, {replies: [{markupId, text}]});

/** Undo and redo leave alone a field that a colleague has changed since. */
function omitOverriddenFields(state, documentId, step) {
  const isOwnField = ({targetId, field}) =>
    selectFieldChange(state, documentId, targetId, field)?.authorId ===
    selectUser(state).id;
  return {...step, fields: step.fields.filter(isOwnField)};
}

const replayStep =
  (documentId, step, history) => async (dispatch, getState) => {
    assertCanMarkup(getState(), documentId);
    const ownStep = omitOverriddenFields(getState(), documentId, step);
    await dispatch(applyStep(documentId, ownStep, history));
  };

export const undoEdit = documentId => async (dispatch, getState) => {
  const {undoSteps, redoSteps} = selectContent(getState(), documentId).history;
  const step = undoSteps.at(-1);
  if (step) {
    const history = {
      undoSteps: undoSteps.slice(0, -1),
      redoSteps: [...redoSteps, step],
    };
    await dispatch(replayStep(documentId, invertStep(step), history));
  }
};

export const redoEdit = documentId => async (dispatch, getState) => {
  const {undoSteps, redoSteps} = selectContent(getState(), documentId).history;
  const step = redoSteps.at(-1);
  if (step) {
    const history = {
      undoSteps: [...undoSteps, step],
      redoSteps: redoSteps.slice(0, -1),
    };
    await dispatch(replayStep(documentId, step, history));
  }
};
