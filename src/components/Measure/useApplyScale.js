import {useDispatch} from 'react-redux';
import {showToast} from 'common/Toast';
import {measureText} from 'localization/measure';
import {calibratePages} from 'store/measure/thunks';

/** Returns a function that gives `pages` the scale that `calibration` has on `sourcePage`. */
export function useApplyScale(documentId, sourcePage) {
  const dispatch = useDispatch();
  return async (calibration, pages) => {
    const pageIds = pages.map(page => page.id);
    await dispatch(
      calibratePages(documentId, calibration, sourcePage, pageIds),
    );
    // The scale of `sourcePage` is already on screen.
    if (pageIds.some(id => id !== sourcePage.id)) {
      showToast({text: measureText.scaleSet(calibration.label, pages.length)});
    }
  };
}
