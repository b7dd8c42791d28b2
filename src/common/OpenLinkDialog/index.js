import {Linking} from 'react-native';
import ConfirmDialog from 'common/ConfirmDialog';
import {viewerText} from 'localization/viewer';

/** Shows the address that a PDF links to before leaving the app for it. */
export default function OpenLinkDialog({uri, onClose}) {
  return (
    <ConfirmDialog
      title={viewerText.openLinkTitle}
      message={uri}
      confirmLabel={viewerText.openLink}
      onConfirm={() => Linking.openURL(uri)}
      onClose={onClose}
    />
  );
}
