import {useSelector} from 'react-redux';
import {selectDocumentAccess} from 'store/documents/access';
import {selectMarkup, selectPagesById} from 'store/records/selectors';
import DepthDialog from './DepthDialog';
import KnownLengthDialog from './KnownLengthDialog';

/** Shows the question that follows a drawing: a calibration line's length, or a volume's depth. */
export default function MeasureDialogs({documentId}) {
  const canMarkup = useSelector(
    state => selectDocumentAccess(state, documentId).canMarkup,
  );
  const line = useSelector(state => state.measure.calibrationLine);
  const linePage = useSelector(state =>
    selectPagesById(state, documentId).get(line?.pageId),
  );
  const volume = useSelector(state =>
    selectMarkup(state, documentId, state.measure.depthMarkupId),
  );

  if (!canMarkup) {
    return null;
  }
  if (linePage) {
    return (
      <KnownLengthDialog
        documentId={documentId}
        page={linePage}
        lengthPoints={line.lengthPoints}
      />
    );
  }
  return volume ? (
    <DepthDialog documentId={documentId} markup={volume} />
  ) : null;
}
