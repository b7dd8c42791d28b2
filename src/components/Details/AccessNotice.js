import Lock from 'lucide-react-native/icons/lock';
import {useSelector} from 'react-redux';
import Banner from 'common/Banner';
import {useEditDispatch} from 'components/Viewer/useEditDispatch';
import {detailsText} from 'localization/details';
import {selectUser} from 'store/account/selectors';
import {selectDocumentAccess} from 'store/documents/access';
import {setMarkupsLocked} from 'store/viewer/editThunks';

/** Says why some of the selection cannot be edited. In a read-only document the Viewer already does. */
export default function AccessNotice({documentId, selection, editableCount}) {
  const dispatchEdit = useEditDispatch();
  const userId = useSelector(state => selectUser(state).id);
  const {canMarkup} = useSelector(state =>
    selectDocumentAccess(state, documentId),
  );
  const [markup] = selection;

  if (!canMarkup || editableCount === selection.length) {
    return null;
  }
  if (selection.length > 1) {
    const text =
      editableCount > 0
        ? detailsText.partlyEditable(editableCount, selection.length)
        : detailsText.noneEditable;
    return <Banner tone="neutral" text={text} />;
  }
  if (markup.authorId !== userId) {
    return (
      <Banner
        tone="neutral"
        text={
          markup.isForeign
            ? detailsText.foreign
            : detailsText.otherAuthor(markup.authorName)
        }
      />
    );
  }
  const unlockMarkup = () =>
    dispatchEdit(setMarkupsLocked(documentId, selection, false));
  return (
    <Banner
      tone="neutral"
      icon={Lock}
      text={detailsText.locked}
      action={{label: detailsText.unlock, onPress: unlockMarkup}}
    />
  );
}
