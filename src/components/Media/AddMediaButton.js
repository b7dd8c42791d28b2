import {useState} from 'react';
import {useDispatch} from 'react-redux';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import IconButton from 'common/IconButton';
import Menu from 'common/Menu';
import {mediaText} from 'localization/media';
import {importWithCaptureBackup} from 'store/media/captures';
import {
  DOCUMENT_MEDIA_KINDS,
  addMediaDocuments,
} from 'store/media/mediaDocuments';
import {useMediaSources} from './useMediaSources';

/** Adds photos and videos to a directory of Documents. */
export default function AddMediaButton({directoryId}) {
  const dispatch = useDispatch();
  const [runningCount, setRunningCount] = useState(0);
  const sources = useMediaSources({
    kinds: DOCUMENT_MEDIA_KINDS,
    getDestination: () => ({directoryId}),
    onItems(items) {
      setRunningCount(count => count + 1);
      return dispatch(
        importWithCaptureBackup(items, storedItems =>
          addMediaDocuments(storedItems, directoryId),
        ),
      ).finally(() => setRunningCount(count => count - 1));
    },
  });

  return (
    <>
      <Menu
        items={sources.menuItems.filter(({key}) => key !== 'documents')}
        renderTrigger={openMenu => (
          <IconButton
            isOutlined
            icon={runningCount > 0 ? Hourglass : ImagePlus}
            size={20}
            label={mediaText.addToDocuments}
            aria-busy={runningCount > 0}
            onPress={openMenu}
          />
        )}
      />
      {sources.dialog}
    </>
  );
}
