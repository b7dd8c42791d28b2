import {useSelector} from 'react-redux';
import ConfirmDialog from 'common/ConfirmDialog';
import {commonText} from 'localization/common';
import {pagesText} from 'localization/pages';
import {countStagedMarkups} from 'store/pages/selectors';
import BlankPageDialog from './BlankPageDialog';
import InsertPagesDialog from './InsertPagesDialog';
import {useSourceDocuments} from './useSourceDocuments';

function DeleteDialog({editor, onClose}) {
  const {ids} = editor.selection;
  const markupCount = useSelector(state =>
    countStagedMarkups(
      state,
      editor.stagedPages.filter(({id}) => ids.includes(id)),
    ),
  );
  return (
    <ConfirmDialog
      isDestructive
      title={pagesText.deleteTitle(ids.length)}
      message={pagesText.deleteMessage(ids.length, markupCount)}
      confirmLabel={commonText.delete}
      onConfirm={editor.deleteSelection}
      onClose={onClose}
    />
  );
}

function DiscardDialog({onDiscard, onClose}) {
  return (
    <ConfirmDialog
      isDestructive
      title={pagesText.discardTitle}
      message={pagesText.discardMessage}
      confirmLabel={commonText.discard}
      cancelLabel={commonText.keepEditing}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/** Shows the dialog called `name`, if any. It stays mounted, since inserted pages need their documents until Save. */
export default function PageDialogs({
  name,
  documentId,
  editor,
  onLeave,
  onClose,
}) {
  const openSource = useSourceDocuments();

  switch (name) {
    case 'delete':
      return <DeleteDialog editor={editor} onClose={onClose} />;
    case 'blank':
      return (
        <BlankPageDialog
          previousPage={editor.stagedPages[editor.insertionIndex - 1]}
          onInsert={editor.addPages}
          onClose={onClose}
        />
      );
    case 'insert':
      return (
        <InsertPagesDialog
          documentId={documentId}
          openSource={openSource}
          onInsert={editor.addPages}
          onClose={onClose}
        />
      );
    case 'discard':
      return (
        <DiscardDialog onDiscard={editor.discardEdits} onClose={onClose} />
      );
    case 'leave':
      return <DiscardDialog onDiscard={onLeave} onClose={onClose} />;
    case 'signature':
      return (
        <ConfirmDialog
          isDestructive
          title={pagesText.signatureTitle}
          message={pagesText.signatureMessage}
          confirmLabel={pagesText.saveAnyway}
          onConfirm={() => {
            // Not awaited: the screen shows the progress and any failure.
            editor.saving.run();
          }}
          onClose={onClose}
        />
      );
    default:
      return null;
  }
}
