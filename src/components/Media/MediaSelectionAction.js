import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import Camera from 'lucide-react-native/icons/camera';
import IconButton from 'common/IconButton';
import {mediaText} from 'localization/media';
import {sourceRequested} from 'store/media/slice';
import {selectEditableSelection} from 'store/viewer/selectors';
import CropButton from './CropButton';

/** The selection toolbar's camera, which opens at once. An editable image offers Crop in its place. */
export default function MediaSelectionAction({documentId, selection}) {
  const dispatch = useDispatch();
  const [editable] = useSelector(
    state => selectEditableSelection(state, documentId),
    shallowEqual,
  );
  if (selection.length !== 1) {
    return null;
  }
  if (editable?.type === 'image') {
    return <CropButton isIconOnly documentId={documentId} markup={editable} />;
  }
  const target = {documentId, markupId: selection[0].id};
  return (
    <IconButton
      icon={Camera}
      size={20}
      label={mediaText.sources.photo}
      onPress={() => dispatch(sourceRequested({source: 'photo', target}))}
    />
  );
}
