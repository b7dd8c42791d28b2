import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import ConfirmDialog from 'common/ConfirmDialog';
import IconTile from 'common/IconTile';
import {useServices} from 'hooks/useServices';
import {mediaText} from 'localization/media';

const ICONS = {cameraDenied: Camera, photosDenied: Images};

export default function PermissionDialog({code, onClose}) {
  const {mediaPicker} = useServices();
  return (
    <ConfirmDialog
      {...mediaText.permissions[code]}
      leading={<IconTile icon={ICONS[code]} />}
      confirmLabel={mediaText.openSettings}
      cancelLabel={mediaText.notNow}
      onConfirm={mediaPicker.openSettings}
      onClose={onClose}
    />
  );
}
