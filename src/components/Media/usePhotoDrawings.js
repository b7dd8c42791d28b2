import {useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {showErrorToast, showToast} from 'common/Toast';
import {mediaText} from 'localization/media';
import {createId} from 'services/createId';
import {updateAttachment} from 'store/media/attachments';

// All drawings of a photo are in one record, whose size storage and Firestore limit.
const MAX_DRAWINGS_LENGTH = 200_000;

function applyPatch(drawings, patch) {
  if (patch.deleted) {
    return drawings.filter(({id}) => id !== patch.id);
  }
  return drawings.some(({id}) => id === patch.id)
    ? drawings.map(drawing =>
        drawing.id === patch.id ? {...drawing, ...patch} : drawing,
      )
    : [...drawings, patch];
}

/** A photo's drawings with their own undo. Every change is saved, as one undo step of the document. */
export function usePhotoDrawings(documentId, attachment) {
  const dispatch = useDispatch();
  const [sessionId] = useState(createId);
  const [history, setHistory] = useState(() => ({
    versions: [
      attachment.drawings.map(fields => ({...fields, id: createId()})),
    ],
    index: 0,
  }));
  // The sheet can report several edits before React renders.
  const historyRef = useRef(history);

  function commitHistory(next) {
    historyRef.current = next;
    setHistory(next);
    const drawings = next.versions[next.index].map(({id, ...fields}) => fields);
    dispatch(
      updateAttachment(
        documentId,
        {id: attachment.id, drawings},
        {coalesceKey: sessionId},
      ),
    ).catch(showErrorToast);
  }

  /** A patch with an unknown id adds a drawing, and `deleted: true` removes one. */
  function applyPatches(patches, {coalesceKey} = {}) {
    const {versions, index, lastKey} = historyRef.current;
    const drawings = patches.reduce(applyPatch, versions[index]);
    if (JSON.stringify(drawings).length > MAX_DRAWINGS_LENGTH) {
      showToast({tone: 'error', text: mediaText.tooManyDrawings});
      return;
    }
    const nextIndex =
      coalesceKey && coalesceKey === lastKey ? index : index + 1;
    commitHistory({
      versions: [...versions.slice(0, nextIndex), drawings],
      index: nextIndex,
      lastKey: coalesceKey,
    });
  }

  const {versions, index} = history;
  return {
    drawings: versions[index],
    applyPatches,
    canUndo: index > 0,
    canRedo: index < versions.length - 1,
    undo: () => commitHistory({versions, index: index - 1}),
    redo: () => commitHistory({versions, index: index + 1}),
  };
}
