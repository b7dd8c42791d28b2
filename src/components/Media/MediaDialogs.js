import {useDispatch, useSelector} from 'react-redux';
import {selectMediaDialog} from 'store/media/selectors';
import {dialogChanged} from 'store/media/slice';
import {selectMarkup} from 'store/records/selectors';
import AttachmentsSheet from './AttachmentsSheet';
import CropDialog from './CropDialog';

const DIALOGS = {attachments: AttachmentsSheet, crop: CropDialog};

/** Rotating the device remounts the panel and the toolbar that open these dialogs, so they are mounted here. */
export default function MediaDialogs({documentId}) {
  const dispatch = useDispatch();
  const dialog = useSelector(selectMediaDialog);
  const markup = useSelector(
    state => dialog && selectMarkup(state, documentId, dialog.markupId),
  );
  if (!markup) {
    return null;
  }
  const Dialog = DIALOGS[dialog.name];
  return (
    <Dialog
      key={markup.id}
      documentId={documentId}
      markup={markup}
      initialIndex={dialog.index}
      onClose={() => dispatch(dialogChanged(null))}
    />
  );
}
