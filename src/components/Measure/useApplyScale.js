import {useDispatch} from 'react-redux';
import {showToast} from 'common/Toast';
import {measureText} from 'localization/measure';
import {calibratePages} from 'store/measure/thunks';

/** Returns a function that gives `pages` the scale that `calibration` has on `sourcePage`, and says so. */
export function useApplyScale(documentId, sourcePage) {
  const dispatch = useDispatch();
  return async (calibration, pages) => {
    const pageIds = pages.map(page => page.id);
    await dispatch(
      calibratePages(documentId, calibration, sourcePage, pageIds),
    );
    showToast({text: measureText.scaleSet(calibration.label, pages.length)});
  };
}
