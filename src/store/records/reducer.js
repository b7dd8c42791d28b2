import {createAction} from '@reduxjs/toolkit';
import {RECORD_KINDS} from './collections';
import {updateMarkupsByPage} from './markupsByPage';
import {RecordMap} from './RecordMap';

export const documentLoaded = createAction('records/documentLoaded');
export const documentRetained = createAction('records/documentRetained');
export const documentReleased = createAction('records/documentReleased');
export const documentUnloaded = createAction('records/documentUnloaded');
export const structureReplaced = createAction('records/structureReplaced');
export const recordsEdited = createAction('records/recordsEdited');
export const recordsReceived = createAction('records/recordsReceived');
export const recordsSaved = createAction('records/recordsSaved');
export const saveFailed = createAction('records/saveFailed');
export const punchNumberReserved = createAction('records/punchNumberReserved');
export const historyCleared = createAction('records/historyCleared');

const EMPTY_HISTORY = {undoSteps: [], redoSteps: []};

function putRecords(content, recordsByKind) {
  const nextContent = {...content};
  for (const kind of RECORD_KINDS) {
    if (recordsByKind[kind]?.length > 0) {
      nextContent[kind] = content[kind].withRecords(recordsByKind[kind]);
    }
  }
  if (nextContent.markups !== content.markups) {
    nextContent.markupsByPage = updateMarkupsByPage(
      content,
      nextContent.markups,
      recordsByKind.markups,
    );
  }
  for (const markup of recordsByKind.markups ?? []) {
    nextContent.lastPunchNumber = Math.max(
      nextContent.lastPunchNumber,
      markup.properties?.punchNumber ?? 0,
    );
    nextContent.topZIndex = Math.max(nextContent.topZIndex, markup.zIndex ?? 0);
  }
  return nextContent;
}

function createContent({structure, recordsByKind, lastPunchNumber}) {
  const emptyContent = {
    ...Object.fromEntries(RECORD_KINDS.map(kind => [kind, new RecordMap()])),
    markupsByPage: new Map(),
    structure,
    lastPunchNumber,
    topZIndex: 0,
    history: EMPTY_HISTORY,
    unsavedEdits: [],
    hasSaveFailed: false,
    holderCount: 1,
  };
  return putRecords(emptyContent, recordsByKind);
}

const CONTENT_REDUCERS = {
  [documentRetained.type]: content => ({
    ...content,
    holderCount: content.holderCount + 1,
  }),
  [documentReleased.type]: content => ({
    ...content,
    holderCount: content.holderCount - 1,
  }),
  [structureReplaced.type]: (content, {structure}) => ({...content, structure}),
  [recordsEdited.type]: (content, {recordsByKind, history}) => ({
    ...putRecords(content, recordsByKind),
    history,
    unsavedEdits: [...content.unsavedEdits, recordsByKind],
  }),
  [recordsReceived.type]: (content, {recordsByKind}) =>
    putRecords(content, recordsByKind),
  [recordsSaved.type]: (content, {edits}) => ({
    ...content,
    unsavedEdits: content.unsavedEdits.filter(edit => !edits.includes(edit)),
    hasSaveFailed: false,
  }),
  [saveFailed.type]: content => ({...content, hasSaveFailed: true}),
  [punchNumberReserved.type]: (content, {punchNumber}) => ({
    ...content,
    lastPunchNumber: Math.max(content.lastPunchNumber, punchNumber),
  }),
  [historyCleared.type]: content => ({...content, history: EMPTY_HISTORY}),
};

/**
 * Holds the content of each loaded document, by document id. It does not
 * use Immer, whose cost per edit grows with the number of markups.
 */
export default function recordsReducer(state = {}, {type, payload}) {
  if (type === documentLoaded.type) {
    return {...state, [payload.documentId]: createContent(payload)};
  }
  if (type === documentUnloaded.type) {
    const {[payload.documentId]: unloadedContent, ...remainingState} = state;
    return remainingState;
  }
  const reduceContent = CONTENT_REDUCERS[type];
  const content = reduceContent && state[payload.documentId];
  return content
    ? {...state, [payload.documentId]: reduceContent(content, payload)}
    : state;
}
