import {useState} from 'react';
import {useSelector} from 'react-redux';
import FileText from 'lucide-react-native/icons/file-text';
import Chip from 'common/Chip';
import IconButton from 'common/IconButton';
import {exportText} from 'localization/export';
import {selectDocumentAccess} from 'store/documents/access';
import ReportDialog from './ReportDialog';

/** `rows` and `columns` are those that the Markups List shows. */
export default function ExportListButton({
  documentId,
  rows,
  columns,
  isCompact,
}) {
  const {canSave} = useSelector(state =>
    selectDocumentAccess(state, documentId),
  );
  const [isOpen, setIsOpen] = useState(false);
  if (!canSave) {
    return null;
  }

  const buttonProps = {
    icon: FileText,
    label: exportText.report,
    isDisabled: rows.length === 0,
    onPress: () => setIsOpen(true),
  };
  return (
    <>
      {isCompact ? <IconButton {...buttonProps} /> : <Chip {...buttonProps} />}
      {isOpen && (
        <ReportDialog
          documentId={documentId}
          rows={rows}
          columns={columns}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
