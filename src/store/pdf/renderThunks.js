import {
  calculatePageArea,
  calculateRegionArea,
  calculateScreenArea,
  THUMBNAIL_PIXELS,
} from 'services/pdfFiles/imageAreas';
import {PRIORITIES} from 'services/pdfWorker/priorities';
import {selectPages} from 'store/records/selectors';
import {reportBackgroundError, runPageTask} from './source';

const renderWholePage =
  (documentId, pageId, calculateArea, options) =>
  (dispatch, getState, {pageFiles}) =>
    dispatch(
      runPageTask(documentId, pageId, target =>
        pageFiles.getImage(target, calculateArea(target.page), options),
      ),
    );

const prefetchNeighbours =
  (documentId, pageId, calculateArea) =>
  (dispatch, getState, {pdfTasks}) => {
    const pages = selectPages(getState(), documentId);
    const pageIndex = pages.findIndex(page => page.id === pageId);
    const neighbours = [pages[pageIndex + 1], pages[pageIndex - 1]];
    const options = {
      priority: PRIORITIES.prefetch,
      signal: pdfTasks.startTask(`prefetch/${documentId}`),
    };
    for (const {id} of neighbours.filter(Boolean)) {
      dispatch(renderWholePage(documentId, id, calculateArea, options)).catch(
        error => dispatch(reportBackgroundError(error)),
      );
    }
  };

/** Resolves `{uri, pixelWidth, pixelHeight, region}` for a whole page that fits `screenPixels`; `region` is in display space. */
export const renderPage =
  (documentId, pageId, {screenPixels, signal}) =>
  async dispatch => {
    const calculateArea = page => calculateScreenArea(page, screenPixels);
    const options = {priority: PRIORITIES.visible, signal};
    const image = await dispatch(
      renderWholePage(documentId, pageId, calculateArea, options),
    );
    dispatch(prefetchNeighbours(documentId, pageId, calculateArea));
    return image;
  };

export const renderThumbnail = (documentId, pageId, {signal} = {}) =>
  renderWholePage(
    documentId,
    pageId,
    page => calculatePageArea(page, THUMBNAIL_PIXELS),
    {
      priority: PRIORITIES.thumbnail,
      signal,
    },
  );

/** Resolves the image of `region` at `scale` pixels per point, or null if it is off the page. Cancels the previous call. */
export const renderRegion =
  (documentId, pageId, {region, scale, signal}) =>
  (dispatch, getState, {pageFiles, pdfTasks}) => {
    const options = {
      priority: PRIORITIES.visible,
      signal: pdfTasks.startTask(`region/${documentId}`, signal),
      isTransient: true,
    };
    return dispatch(
      runPageTask(documentId, pageId, target => {
        const area = calculateRegionArea(target.page, region, scale);
        return area && pageFiles.getImage(target, area, options);
      }),
    );
  };

/** Resolves `{path, password}` of a PDF that holds only this page. */
export const extractPageFile =
  (documentId, pageId, {signal} = {}) =>
  (dispatch, getState, {pageFiles}) =>
    dispatch(
      runPageTask(documentId, pageId, async target => ({
        path: await pageFiles.getPdfFile(target, {
          priority: PRIORITIES.prefetch,
          signal,
        }),
        password: target.source.password,
      })),
    );
