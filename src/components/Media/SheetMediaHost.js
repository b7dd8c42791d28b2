import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {getVisibleCenter} from 'components/Viewer/camera/getVisibleCenter';
import {useSheet} from 'components/Viewer/Sheet/SheetContext';
import {useLatestCallback} from 'hooks/useLatestCallback';
import {useLayout} from 'hooks/useLayout';
import {attachOnSheet, insertImages} from 'store/media/placement';
import {selectSourceRequest} from 'store/media/selectors';
import {sourceRequested} from 'store/media/slice';
import {useMediaSources} from './useMediaSources';

const IMAGE_KINDS = ['photo'];

/** Serves the source requests of the rail, the Media tool and the selection toolbar, and shows their dialogs. */
export default function SheetMediaHost({documentId}) {
  const dispatch = useDispatch();
  const {camera} = useSheet();
  const layoutOptions = {hasRoomForDetails: !useLayout().isPhone};
  const request = useSelector(selectSourceRequest);

  const attachmentSources = useMediaSources({
    getDestination: target => ({target}),
    onItems: (items, target) =>
      dispatch(attachOnSheet(target, items, layoutOptions)),
  });
  const imageSources = useMediaSources({
    kinds: IMAGE_KINDS,
    allowMultiple: false,
    getDestination: position => ({position}),
    onItems: (items, position) =>
      dispatch(insertImages(position, items, layoutOptions)),
  });

  const serveRequest = useLatestCallback(({source, target}) => {
    dispatch(sourceRequested(null));
    if (target) {
      attachmentSources.openSource(source, target);
    } else {
      const point = getVisibleCenter(camera);
      imageSources.openSource(source, {documentId, page: camera.page, point});
    }
  });

  useEffect(() => {
    if (request) {
      serveRequest(request);
    }
  }, [request, serveRequest]);

  return (
    <>
      {attachmentSources.dialog}
      {imageSources.dialog}
    </>
  );
}
