import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import CollapsibleButton from 'common/CollapsibleButton';
import {projectsText} from 'localization/projects';
import {selectDocument} from 'store/documents/selectors';
import {canCheckOut, isCheckedOut} from 'store/projectSync/status';
import {checkOutFile} from 'store/projectSync/thunks';
import {CheckInDialog} from './dialogs/DocumentDialogs';
import {useDownloadAction} from './useDownloadAction';

/** "Check out" or "Check in", whichever applies. `file` and `projectId` describe a file that is not downloaded. */
export default function CheckoutButton({
  documentId,
  file,
  projectId,
  isCollapsed,
  style,
}) {
  const dispatch = useDispatch();
  const document = useSelector(state => selectDocument(state, documentId));
  const [isConfirming, setIsConfirming] = useState(false);
  const {run, isBusy, passwordDialog} = useDownloadAction(
    (document ?? file)?.name,
  );
  const source = {
    projectId: projectId ?? document?.remote?.projectId,
    fileId: documentId,
  };
  const showsCheckIn = isCheckedOut(document);
  const showsCheckOut =
    !showsCheckIn && (isBusy || canCheckOut(document, file));

  return (
    <>
      {showsCheckIn && (
        <CollapsibleButton
          isCollapsed={isCollapsed}
          style={style}
          label={projectsText.checkIn}
          icon={CloudUpload}
          variant="tinted"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {showsCheckOut && (
        <CollapsibleButton
          isCollapsed={isCollapsed}
          style={style}
          label={projectsText.checkOut}
          icon={Pencil}
          variant="secondary"
          isBusy={isBusy}
          onPress={() =>
            run(password => dispatch(checkOutFile({...source, password})))
          }
        />
      )}
      {isConfirming && document && (
        <CheckInDialog
          entry={document}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {passwordDialog}
    </>
  );
}
