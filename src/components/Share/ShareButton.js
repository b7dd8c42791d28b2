import {useState} from 'react';
import {useSelector} from 'react-redux';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Button from 'common/Button';
import IconButton from 'common/IconButton';
import {useLayout} from 'hooks/useLayout';
import {exportText} from 'localization/export';
import {selectDocumentAccess} from 'store/documents/access';
import ShareDialog from './ShareDialog';

export default function ShareButton({documentId}) {
  const {isPhone} = useLayout();
  const {canSave, canPrint} = useSelector(state =>
    selectDocumentAccess(state, documentId),
  );
  const [isOpen, setIsOpen] = useState(false);
  if (!canSave && !canPrint) {
    return null;
  }

  const buttonProps = {
    icon: canSave ? Share : Printer,
    label: canSave ? exportText.share : exportText.print,
    onPress: () => setIsOpen(true),
  };
  return (
    <>
      {isPhone ? (
        <IconButton {...buttonProps} />
      ) : (
        <Button variant="secondary" {...buttonProps} />
      )}
      {isOpen && (
        <ShareDialog documentId={documentId} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
