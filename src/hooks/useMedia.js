import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {fetchMedia} from 'store/media/fetchMedia';
import {selectMedia} from 'store/media/selectors';
import {selectIsOnline} from 'store/network/slice';
import {useServices} from './useServices';

const RETRY_INTERVAL_MS = 15_000;

/**
 * Resolves a mediaId to `{media, uri, thumbnailUri, status}`; status is 'ready', 'loading',
 * 'offline' or 'unavailable'. With `documentId`, media that this device lacks is downloaded.
 */
export function useMedia(mediaId, {documentId} = {}) {
  const dispatch = useDispatch();
  const {fileSystem} = useServices();
  const media = useSelector(state => selectMedia(state, mediaId));
  const isOnline = useSelector(selectIsOnline);
  const [failedId, setFailedId] = useState(null);
  const shouldFetch = Boolean(!media && mediaId && documentId && isOnline);

  useEffect(() => {
    if (!shouldFetch) {
      return undefined;
    }
    let isActive = true;
    let timer;
    // A colleague's record can arrive before their upload has finished.
    function attemptFetch() {
      dispatch(fetchMedia(mediaId, {documentId})).catch(() => {
        if (isActive) {
          setFailedId(mediaId);
          timer = setTimeout(attemptFetch, RETRY_INTERVAL_MS);
        }
      });
    }
    attemptFetch();
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [dispatch, shouldFetch, mediaId, documentId]);

  if (media) {
    const {path, thumbnailPath} = media;
    return {
      media,
      uri: fileSystem.getFileUri(path),
      thumbnailUri: thumbnailPath && fileSystem.getFileUri(thumbnailPath),
      status: 'ready',
    };
  }
  const isLoading = shouldFetch && failedId !== mediaId;
  const idleStatus = isOnline ? 'unavailable' : 'offline';
  return {
    media: null,
    uri: null,
    thumbnailUri: null,
    status: isLoading ? 'loading' : idleStatus,
  };
}
