import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {z} from 'zod';
import Checkbox from 'common/Checkbox';
import Dialog from 'common/Dialog';
import EmptyState from 'common/EmptyState';
import ErrorBanner from 'common/ErrorBanner';
import FormField from 'common/FormField';
import {showToast} from 'common/Toast';
import {useActionForm} from 'hooks/useActionForm';
import {commonText} from 'localization/common';
import {documentsText} from 'localization/documents';
import {projectErrors, projectsText} from 'localization/projects';
import {COMMAND_SCHEMAS} from 'shared/commandSchemas';
import {selectAddableDocuments} from 'store/projects/selectors';
import {addDocumentToProject} from 'store/projectSync/thunks';
import {spacing} from 'theme';

const splitPath = path =>
  path
    .normalize('NFC')
    .split(/[/\\]/)
    .map(name => name.trim())
    .filter(Boolean);

const formSchema = z.object({
  path: z
    .string()
    .refine(
      path =>
        COMMAND_SCHEMAS.addFile.shape.directoryNames.safeParse(splitPath(path))
          .success,
      projectsText.directoryInvalid,
    ),
});

export default function AddFilesDialog({project, directoryNames, onClose}) {
  const dispatch = useDispatch();
  const documents = useSelector(selectAddableDocuments);
  const [selectedIds, setSelectedIds] = useState([]);

  function setSelected(documentId, isSelected) {
    setSelectedIds(ids =>
      isSelected ? [...ids, documentId] : ids.filter(id => id !== documentId),
    );
  }

  const form = useActionForm({
    schema: formSchema,
    defaultValues: {path: directoryNames.join(' / ')},
    async onSubmit({path}) {
      for (const documentId of selectedIds) {
        await dispatch(
          addDocumentToProject(documentId, project, splitPath(path)),
        );
        setSelected(documentId, false);
      }
      showToast({text: projectsText.uploading(selectedIds.length)});
      onClose();
    },
  });

  const renderDocument = ({item: document}) => (
    <Checkbox
      label={document.name}
      description={documentsText.pdfSummary(document)}
      value={selectedIds.includes(document.id)}
      onChange={isSelected => setSelected(document.id, isSelected)}
    />
  );

  return (
    <Dialog
      title={projectsText.addFiles}
      subtitle={projectsText.addFilesMessage}
      height={560}
      isScrollable={false}
      contentStyle={styles.content}
      onClose={onClose}
      actions={[
        {label: commonText.cancel, variant: 'secondary', onPress: onClose},
        {
          label: projectsText.addCount(selectedIds.length),
          isBusy: form.isBusy,
          isDisabled: selectedIds.length === 0,
          onPress: form.submit,
        },
      ]}>
      <FormField
        control={form.control}
        name="path"
        label={projectsText.directoryField}
        placeholder={projectsText.directoryPlaceholder}
      />
      <FlatList
        data={documents}
        renderItem={renderDocument}
        extraData={selectedIds}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            isCompact
            title={projectsText.noLocalDocumentsTitle}
            message={projectsText.noLocalDocuments}
          />
        }
      />
      <ErrorBanner error={form.error} messages={projectErrors} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingHorizontal: 20},
});
