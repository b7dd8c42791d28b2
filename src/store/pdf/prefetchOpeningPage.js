import {calculateScreenArea} from 'services/pdfFiles/imageAreas';
import {PRIORITIES} from 'services/pdfWorker/priorities';
import {selectDocument} from 'store/documents/selectors';
import {getPdfSource, isPasswordError, reportBackgroundError} from './source';

const renderOpeningPage =
  (documentId, source, screenPixels, options) =>
  async (dispatch, getState, {fileSystem, pageFiles}) => {
    const {structurePath, lastViewport} = selectDocument(
      getState(),
      documentId,
    );
    const {pages, requiresPassword} = JSON.parse(
      await fileSystem.readText(structurePath),
    );
    if (requiresPassword) {
      return;
    }
    const lastIndex = pages.findIndex(({id}) => id === lastViewport?.pageId);
    const pageIndex = Math.max(lastIndex, 0);
    const page = pages[pageIndex];
    await pageFiles.getImage(
      {source, page, pageIndex},
      calculateScreenArea(page, screenPixels),
      options,
    );
  };

/** Makes the worker read a document's PDF and render the page that it opens at, while the records load. Never rejects. */
export const prefetchOpeningPage =
  (documentId, screenPixels) =>
  async (dispatch, getState, {pdfTasks, pdfWorker}) => {
    const options = {
      priority: PRIORITIES.visible,
      signal: pdfTasks.startTask(`opening/${documentId}`),
    };
    try {
      const source = dispatch(getPdfSource(documentId));
      if (source.path !== null) {
        await Promise.all([
          pdfWorker.request('preloadDocument', {source}, options),
          dispatch(
            renderOpeningPage(documentId, source, screenPixels, options),
          ),
        ]);
      }
    } catch (error) {
      // The Viewer asks for the password.
      if (!isPasswordError(error)) {
        dispatch(reportBackgroundError(error));
      }
    }
  };
