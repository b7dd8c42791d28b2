import {ActivityIndicator, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Paperclip from 'lucide-react-native/icons/paperclip';
import ListRow from 'common/ListRow';
import SectionLabel from 'common/SectionLabel';
import {showErrorToast} from 'common/Toast';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {exportErrors, exportText} from 'localization/export';
import {formatFileSize} from 'localization/format';
import {selectDocumentAccess} from 'store/documents/access';
import {shareAnnotationFile} from 'store/export/shareAnnotationFile';
import {colors} from 'theme';

function FileRow({documentId, annotation, fileIndex}) {
  const dispatch = useDispatch();
  const {canSave} = useSelector(state =>
    selectDocumentAccess(state, documentId),
  );
  const {run, isBusy} = useAsyncAction(
    () => dispatch(shareAnnotationFile(documentId, annotation.id, fileIndex)),
    {onError: error => showErrorToast(error, exportErrors)},
  );
  const {name, sizeBytes} = annotation.files[fileIndex];
  return (
    <ListRow
      icon={Paperclip}
      title={name}
      subtitle={sizeBytes === null ? null : formatFileSize(sizeBytes)}
      aria-label={exportText.openFile(name)}
      trailing={isBusy && <ActivityIndicator color={colors.accent} />}
      onPress={canSave ? run : undefined}
    />
  );
}

/** Lists the files that another program embedded in its annotation. */
export default function AnnotationFiles({documentId, markup}) {
  if (!markup.files?.length) {
    return null;
  }
  return (
    <View>
      <SectionLabel>{exportText.annotationFiles}</SectionLabel>
      {markup.files.map((file, fileIndex) => (
        <FileRow
          key={fileIndex}
          documentId={documentId}
          annotation={markup}
          fileIndex={fileIndex}
        />
      ))}
    </View>
  );
}
