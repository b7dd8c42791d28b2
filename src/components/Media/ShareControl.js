import {useDispatch} from 'react-redux';
import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import Menu from 'common/Menu';
import {showErrorToast} from 'common/Toast';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {mediaErrors, mediaText} from 'localization/media';
import {shareMedia} from 'store/media/shareMedia';

/** Shares `item`. For a photo with drawings, `renderTrigger(onPress, isBusy)` first asks which version. */
export default function ShareControl({item, documentId, renderTrigger}) {
  const dispatch = useDispatch();
  const {run, isBusy} = useAsyncAction(
    hasDrawings => dispatch(shareMedia(item, {documentId, hasDrawings})),
    {onError: error => showErrorToast(error, mediaErrors)},
  );

  if (!(item.drawings?.length > 0)) {
    return renderTrigger(() => run(false), isBusy);
  }
  return (
    <Menu
      renderTrigger={openMenu => renderTrigger(openMenu, isBusy)}
      items={[
        {label: mediaText.shareDrawn, icon: Pencil, onPress: () => run(true)},
        {
          label: mediaText.shareOriginal,
          icon: ImageIcon,
          onPress: () => run(false),
        },
      ]}
    />
  );
}
