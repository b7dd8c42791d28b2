import {useMemo, useState} from 'react';
import Trash from 'lucide-react-native/icons/trash-2';
import IconButton from 'common/IconButton';
import {useCamera} from 'components/Viewer/camera/useCamera';
import {fitPage} from 'components/Viewer/camera/viewTransform';
import Sheet from 'components/Viewer/Sheet';
import FloatingBar from 'components/Viewer/Sheet/FloatingBar';
import {mediaText} from 'localization/media';
import {getPhotoPage} from 'markup/attachments';
import {createId} from 'services/createId';

const canEditDrawing = () => true;

/** The Viewer's drawing surface with a photo as its page. */
export default function PhotoCanvas({
  media,
  uri,
  size,
  tool,
  drawings,
  selection,
  onChange,
  onSelect,
}) {
  const [page] = useState(() => ({
    ...getPhotoPage(media),
    label: mediaText.drawingSurface,
  }));
  const camera = useCamera({
    page,
    size,
    visibleSize: size,
    getInitialTransform: pageSize => fitPage(pageSize, size),
  });
  const images = useMemo(
    () => [
      {
        uri,
        pixelWidth: media.width,
        pixelHeight: media.height,
        region: page.box,
      },
    ],
    [uri, media.width, media.height, page],
  );

  return (
    <Sheet
      camera={camera}
      images={images}
      markups={drawings}
      selection={selection}
      tool={tool}
      canEdit={canEditDrawing}
      onCreate={fields => onChange([{...fields, id: createId()}])}
      onChange={onChange}
      onSelect={onSelect}
      onTextPlaced={() => onSelect([])}
      renderSelectionToolbar={() => (
        <FloatingBar label={mediaText.selectedDrawing}>
          <IconButton
            icon={Trash}
            size={20}
            label={mediaText.deleteDrawing}
            onPress={() =>
              onChange(selection.map(({id}) => ({id, deleted: true})))
            }
          />
        </FloatingBar>
      )}
    />
  );
}
