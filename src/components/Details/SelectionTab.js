import StatusPicker from 'common/Status/StatusPicker';
import TextField from 'common/TextField';
import {detailsText} from 'localization/details';
import {MAX_SUBJECT_LENGTH} from 'markup/schemas';
import {useTypedEdit} from './useTypedEdit';

/** The details that several markups can share. */
export default function SelectionTab({documentId, selection, editable}) {
  const editField = useTypedEdit(documentId, editable);
  const subjects = new Set(editable.map(markup => markup.subject));

  return (
    <>
      <StatusPicker
        documentId={documentId}
        markupIds={selection.map(markup => markup.id)}
      />
      {editable.length > 0 && (
        <TextField
          label={detailsText.subject}
          placeholder={
            subjects.size > 1 ? detailsText.mixedSubjects : undefined
          }
          maxLength={MAX_SUBJECT_LENGTH}
          value={subjects.size > 1 ? '' : editable[0].subject}
          onChangeText={text => editField('subject', text)}
        />
      )}
    </>
  );
}
