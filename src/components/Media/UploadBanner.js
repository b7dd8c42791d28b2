import {useDispatch, useSelector} from 'react-redux';
import Banner from 'common/Banner';
import {showErrorToast} from 'common/Toast';
import {mediaText} from 'localization/media';
import {
  selectFailedUploadIds,
  selectIsQuotaExceeded,
} from 'store/media/selectors';
import {retryUploads} from 'store/media/thunks';

/** Appears while any upload of the account has failed. */
export default function UploadBanner({style}) {
  const dispatch = useDispatch();
  const failedIds = useSelector(selectFailedUploadIds);
  const isQuotaExceeded = useSelector(selectIsQuotaExceeded);
  if (failedIds.length === 0) {
    return null;
  }
  const summary = mediaText.uploadsFailed(failedIds.length);
  return (
    <Banner
      tone="error"
      text={isQuotaExceeded ? `${summary} ${mediaText.quotaExceeded}` : summary}
      action={{
        label: mediaText.retryAll,
        onPress: () => dispatch(retryUploads(failedIds)).catch(showErrorToast),
      }}
      style={style}
    />
  );
}
