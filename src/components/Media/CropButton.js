import {useDispatch} from 'react-redux';
import Crop from 'lucide-react-native/icons/crop';
import Button from 'common/Button';
import IconButton from 'common/IconButton';
import {useMedia} from 'hooks/useMedia';
import {mediaText} from 'localization/media';
import {dialogChanged} from 'store/media/slice';

/** Crops an image markup that the user may edit. */
export default function CropButton({documentId, markup, isIconOnly, style}) {
  const dispatch = useDispatch();
  const {media} = useMedia(markup.properties.mediaId, {documentId});
  const buttonProps = {
    icon: Crop,
    label: mediaText.crop,
    isDisabled: !media,
    onPress: () => dispatch(dialogChanged({name: 'crop', markupId: markup.id})),
    style,
  };
  return isIconOnly ? (
    <IconButton size={20} {...buttonProps} />
  ) : (
    <Button variant="secondary" {...buttonProps} />
  );
}
