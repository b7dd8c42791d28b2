import {getPdfSource} from 'store/pdf/source';
import {selectMarkup, selectPages} from 'store/records/selectors';
import {assertAccess, createExportPath, writeCompleteFile} from './exportFiles';
import {deliverExport} from './thunks';

/** Hands a file that another program attached to its annotation to the share sheet. */
export const shareAnnotationFile =
  (documentId, annotationId, fileIndex) =>
  async (dispatch, getState, {pdfWorker}) => {
    dispatch(assertAccess(documentId, 'canSave'));
    const {name, mimeType} = selectMarkup(getState(), documentId, annotationId)
      .files[fileIndex];
    const path = createExportPath('bin');
    const params = {
      source: dispatch(getPdfSource(documentId)),
      pages: selectPages(getState(), documentId),
      annotationId,
      fileIndex,
      outputPath: path,
    };
    await dispatch(
      writeCompleteFile(path, () =>
        pdfWorker.request('extractAnnotationFile', params),
      ),
    );
    await dispatch(deliverExport({path, fileName: name, mimeType}));
  };
