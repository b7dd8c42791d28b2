import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {checkPagesCanBeCopied} from 'store/pages/sources';
import {lockPdf, unlockPdf} from 'store/pdf/thunks';
import {loadDocument, releaseDocument} from 'store/records/loadDocument';

/** Returns `openSource(documentId, password)`, which keeps a document loaded and unlocked until unmount. */
export function useSourceDocuments() {
  const dispatch = useDispatch();
  const [heldIds] = useState(() => new Set());

  useEffect(
    () => () =>
      heldIds.forEach(documentId => {
        dispatch(lockPdf(documentId));
        dispatch(releaseDocument(documentId));
      }),
    [dispatch, heldIds],
  );

  return async function openSource(documentId, password) {
    if (!heldIds.has(documentId)) {
      await dispatch(loadDocument(documentId));
      heldIds.add(documentId);
    }
    await dispatch(unlockPdf(documentId, {password}));
    dispatch(checkPagesCanBeCopied(documentId));
  };
}
