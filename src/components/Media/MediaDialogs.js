import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectMediaDialog} from 'store/media/selectors';
import {dialogChanged} from 'store/media/slice';
import {selectMarkup} from 'store/records/selectors';
import AttachmentsSheet from './AttachmentsSheet';
import CropDialog from './CropDialog';

const DIALOGS = {attachments: AttachmentsSheet, crop: CropDialog};

function OpenDialog({documentId, dialog}) {
  const dispatch = useDispatch();
  const markup = useSelector(state =>
    selectMarkup(state, documentId, dialog.markupId),
  );
  // The dialog stays open when a colleague deletes its markup.
  const [initialMarkup] = useState(markup);
  const Dialog = DIALOGS[dialog.name];
  return (
    <Dialog
      documentId={documentId}
      markup={markup ?? initialMarkup}
      initialIndex={dialog.index}
      onClose={() => dispatch(dialogChanged(null))}
    />
  );
}

/** Rotating the device remounts the panel and the toolbar that open these dialogs, so they are mounted here. */
export default function MediaDialogs({documentId}) {
  const dialog = useSelector(selectMediaDialog);
  return (
    dialog && (
      <OpenDialog
        key={dialog.markupId}
        documentId={documentId}
        dialog={dialog}
      />
    )
  );
}
