import {useState} from 'react';
import Crop from 'lucide-react-native/icons/crop';
import Button from 'common/Button';
import IconButton from 'common/IconButton';
import {useMedia} from 'hooks/useMedia';
import {mediaText} from 'localization/media';
import CropDialog from './CropDialog';

/** Crops an image markup that the user may edit. */
export default function CropButton({documentId, markup, isIconOnly, style}) {
  const [isOpen, setIsOpen] = useState(false);
  const {uri} = useMedia(markup.properties.mediaId, {documentId});
  const buttonProps = {
    icon: Crop,
    label: mediaText.crop,
    isDisabled: !uri,
    onPress: () => setIsOpen(true),
    style,
  };
  return (
    <>
      {isIconOnly ? (
        <IconButton size={20} {...buttonProps} />
      ) : (
        <Button variant="secondary" {...buttonProps} />
      )}
      {isOpen && (
        <CropDialog
          documentId={documentId}
          markup={markup}
          uri={uri}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
