import {useState} from 'react';
import {useSelector} from 'react-redux';
import FileText from 'lucide-react-native/icons/file-text';
import Button from 'common/Button';
import IconButton from 'common/IconButton';
import {useLayout} from 'hooks/useLayout';
import {exportText} from 'localization/export';
import {selectDocumentAccess} from 'store/documents/access';
import ReportDialog from './ReportDialog';

/** `rows` are the Markups List's filtered rows, each with an `id`; `columns` is `[{label, getText(row)}]`. */
export default function ExportListButton({documentId, rows, columns}) {
  const {isLandscape} = useLayout();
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
      {isLandscape ? (
        <Button variant="secondary" {...buttonProps} />
      ) : (
        <IconButton isOutlined {...buttonProps} />
      )}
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
