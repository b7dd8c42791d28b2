import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import Button from 'common/Button';
import IconButton from 'common/IconButton';
import ModalLayer from 'common/ModalLayer';
import {useMeasuredSize} from 'hooks/useMeasuredSize';
import {useMedia} from 'hooks/useMedia';
import {commonText} from 'localization/common';
import {mediaText} from 'localization/media';
import {viewerText} from 'localization/viewer';
import {MARKUP_COLORS, WHITE} from 'markup/style';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {applyStyle} from 'store/tools/applyStyle';
import {colors} from 'theme';
import FullScreenFrame from './FullScreenFrame';
import PhotoCanvas from './PhotoCanvas';
import PhotoToolbar from './PhotoToolbar';
import {usePhotoDrawings} from './usePhotoDrawings';

// A photo is busier than a drawing, so strokes are heavier and text has a background.
const STROKE_STYLE = {width: 4};
const TEXT_STYLE = {fontSize: 20, isBold: true};

function createPhotoTool(toolId, color) {
  const fillColor =
    color === MARKUP_COLORS.yellow ? MARKUP_COLORS.black : WHITE;
  const style = toolId === 'text' ? {...TEXT_STYLE, fillColor} : STROKE_STYLE;
  return applyStyle(BUILT_IN_TOOLS[toolId], {...style, color});
}

/** Draws on a photo. The drawings are vectors in the attachment record; the photo's file never changes. */
export default function PhotoEditor({documentId, attachment, onClose}) {
  const {media, uri} = useMedia(attachment.mediaId, {documentId});
  const [size, measureSize] = useMeasuredSize();
  const editor = usePhotoDrawings(documentId, attachment);
  const [toolId, setToolId] = useState('arrow');
  const [color, setColor] = useState(MARKUP_COLORS.red);
  const [selectedIds, setSelectedIds] = useState([]);
  const tool = useMemo(
    () => toolId && createPhotoTool(toolId, color),
    [toolId, color],
  );
  const selection = useMemo(
    () => editor.drawings.filter(({id}) => selectedIds.includes(id)),
    [editor.drawings, selectedIds],
  );

  function changeTool(nextToolId) {
    setSelectedIds([]);
    setToolId(nextToolId);
  }

  function changeColor(nextColor) {
    setColor(nextColor);
    if (selection.length > 0) {
      editor.applyPatches(
        selection.map(({id, type}) => ({
          id,
          style: createPhotoTool(type, nextColor).template.style,
        })),
      );
    }
  }

  return (
    <ModalLayer label={mediaText.drawTitle} onClose={onClose}>
      <FullScreenFrame
        title={mediaText.drawTitle}
        subtitle={mediaText.originalKept}
        actions={
          <>
            <IconButton
              icon={Undo}
              color={colors.textInverse}
              label={commonText.undo}
              isDisabled={!editor.canUndo}
              onPress={editor.undo}
            />
            <IconButton
              icon={Redo}
              color={colors.textInverse}
              label={viewerText.redo}
              isDisabled={!editor.canRedo}
              onPress={editor.redo}
            />
            <Button label={commonText.done} onPress={onClose} />
          </>
        }>
        <View onLayout={measureSize} style={styles.canvas}>
          {size && media && (
            <PhotoCanvas
              media={media}
              uri={uri}
              size={size}
              tool={tool}
              drawings={editor.drawings}
              selection={selection}
              onChange={editor.applyPatches}
              onSelect={setSelectedIds}
            />
          )}
        </View>
        <PhotoToolbar
          toolId={toolId}
          color={color}
          onToolChange={changeTool}
          onColorChange={changeColor}
        />
      </FullScreenFrame>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({canvas: {flex: 1}});
