import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {useServices} from 'hooks/useServices';
import {getDocumentName} from 'store/imports/thunks';
import {importPageSource} from 'store/pages/sources';
import {isPasswordError} from 'store/pdf/source';

/**
 * Opens the PDF to insert pages from: one of the user's documents, or a file, which is imported first.
 * `locked` is the `{name}` of a choice that waits for `unlock(password)`.
 */
export function useSourceChoice(documentId, openSource) {
  const dispatch = useDispatch();
  const {documentPicker, fileSystem, crashReporter} = useServices();
  const [source, setSource] = useState(null);
  const [locked, setLocked] = useState(null);
  const [pickedPaths] = useState(() => []);
  const controllerRef = useRef(new AbortController());

  useEffect(() => {
    const controller = controllerRef.current;
    return () => {
      controller.abort();
      pickedPaths.forEach(path =>
        fileSystem.remove(path).catch(error => crashReporter.notify(error)),
      );
    };
  }, [crashReporter, fileSystem, pickedPaths]);

  async function openChoice({document, file}, password) {
    const {signal} = controllerRef.current;
    const chosen =
      document ??
      (await dispatch(importPageSource(documentId, {file, password, signal})));
    await openSource(chosen.id, password);
    setSource(chosen);
  }

  async function tryChoice(choice) {
    try {
      await openChoice(choice);
    } catch (error) {
      if (!isPasswordError(error)) {
        throw error;
      }
      setLocked({...choice, name: (choice.document ?? choice.file).name});
    }
  }

  async function pickFile() {
    const [file] = await documentPicker.pickFiles({kinds: ['pdf']});
    if (file?.error) {
      throw file.error;
    }
    if (file) {
      pickedPaths.push(file.path);
      await tryChoice({file: {...file, name: getDocumentName(file.name)}});
    }
  }

  const {run, isBusy, error} = useAsyncAction(task => task());
  return {
    source,
    locked,
    isBusy,
    error,
    chooseDocument: document => run(() => tryChoice({document})),
    chooseFile: () => run(pickFile),
    unlock: password => openChoice(locked, password),
    closePasswordPrompt: () => setLocked(null),
    clearSource: () => setSource(null),
  };
}
