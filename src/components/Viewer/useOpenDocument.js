import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {prefetchOpeningPage} from 'store/pdf/prefetchOpeningPage';
import {isPasswordError} from 'store/pdf/source';
import {closePdf, openPdf} from 'store/pdf/thunks';
import {loadDocument, releaseDocument} from 'store/records/thunks';
import {viewerClosed} from 'store/viewer/slice';
import {openViewer} from 'store/viewer/thunks';
import {getScreenPixels} from './getScreenPixels';

const OPENING = {status: 'opening'};

/** Keeps a document open while mounted. `status` is 'opening', 'locked', 'ready' or 'failed'. */
export function useOpenDocument(documentId) {
  const dispatch = useDispatch();
  const [state, setState] = useState(OPENING);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isActive = true;
    dispatch(prefetchOpeningPage(documentId, getScreenPixels()));
    const loading = dispatch(loadDocument(documentId));
    loading
      .then(() => isActive && dispatch(openPdf(documentId)))
      .then(() => {
        if (isActive) {
          dispatch(openViewer(documentId));
          setState({status: 'ready'});
        }
      })
      .catch(error => {
        const isLocked = isPasswordError(error);
        setState({status: isLocked ? 'locked' : 'failed', error});
      });

    return () => {
      isActive = false;
      dispatch(viewerClosed());
      loading.then(
        () => {
          dispatch(closePdf(documentId));
          dispatch(releaseDocument(documentId));
        },
        // The failure was shown above, and a failed load holds nothing to release.
        () => null,
      );
    };
  }, [dispatch, documentId, attempt]);

  async function unlockDocument(password) {
    await dispatch(openPdf(documentId, {password}));
    dispatch(openViewer(documentId));
    setState({status: 'ready'});
  }

  function retryOpening() {
    setState(OPENING);
    setAttempt(attempt + 1);
  }

  return {...state, unlockDocument, retryOpening};
}
