import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectDocument} from 'store/documents/selectors';
import {
  documentToOpenChanged,
  selectDocumentIdToOpen,
} from 'store/imports/slice';

/** Opens a file from another app once it is imported, unless the user has left Documents. */
export function useOpenImportedDocument(isFocused, onOpen) {
  const dispatch = useDispatch();
  const document = useSelector(state =>
    selectDocument(state, selectDocumentIdToOpen(state)),
  );

  useEffect(() => {
    if (document) {
      dispatch(documentToOpenChanged(null));
      if (isFocused) {
        onOpen(document);
      }
    }
  }, [dispatch, document, isFocused, onOpen]);
}
