import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {showToast} from 'common/Toast';
import {useServices} from 'hooks/useServices';
import {documentsText} from 'localization/documents';
import {importFiles} from 'store/imports/thunks';

/** Imports the files that other apps open in Keelmark, and holds them until an account is open. */
export function useIncomingFiles(accountStatus) {
  const dispatch = useDispatch();
  const {incomingFiles} = useServices();
  const [heldFiles, setHeldFiles] = useState([]);

  useEffect(
    () =>
      incomingFiles.subscribe(file => setHeldFiles(files => [...files, file])),
    [incomingFiles],
  );

  useEffect(() => {
    if (heldFiles.length === 0) {
      return;
    }
    if (accountStatus === 'signedIn') {
      setHeldFiles(files => files.filter(file => !heldFiles.includes(file)));
      dispatch(importFiles(heldFiles, {directoryId: null, isIncoming: true}));
    } else if (accountStatus === 'signedOut') {
      showToast({
        tone: 'information',
        text: documentsText.signInToOpen(heldFiles.at(-1).name),
      });
    }
  }, [dispatch, accountStatus, heldFiles]);
}
