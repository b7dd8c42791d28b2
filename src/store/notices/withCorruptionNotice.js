import {describeCorruptRecords} from 'localization/errors';
import {noticePosted} from './slice';

/** Resolves the result of `loadRecords()`, and tells the user if it skipped corrupt records. */
export const withCorruptionNotice =
  loadRecords =>
  async (dispatch, getState, {recordStorage}) => {
    const previousCount = recordStorage.getCorruptRecordCount();
    const result = await loadRecords();
    const count = recordStorage.getCorruptRecordCount() - previousCount;
    if (count > 0) {
      dispatch(
        noticePosted({tone: 'warning', text: describeCorruptRecords(count)}),
      );
    }
    return result;
  };
