import FlipHorizontal from 'lucide-react-native/icons/flip-horizontal-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Shapes from 'lucide-react-native/icons/shapes';
import {StyleSheet, View} from 'react-native';
import Button from 'common/Button';
import StyleEditor from 'common/StyleEditor';
import CropButton from 'components/Media/CropButton';
import {useEditDispatch} from 'components/Viewer/useEditDispatch';
import {detailsText} from 'localization/details';
import {toolsErrorText, toolsText} from 'localization/tools';
import {startSymbolDraft} from 'store/toolSets/drafts';
import {
  flipSymbol,
  restyleMarkups,
  rotateClockwise,
} from 'store/viewer/styleThunks';
import {spacing} from 'theme';

const ROTATABLE_TYPES = ['symbol', 'stamp', 'image', 'text'];

/** `markups` are the selected ones that the user may edit. */
export default function StyleTab({documentId, markups}) {
  const dispatchEdit = useEditDispatch();
  const markup = markups.length === 1 ? markups[0] : null;

  return (
    <>
      <StyleEditor
        items={markups}
        onChange={(patch, gestureId) =>
          dispatchEdit(restyleMarkups(documentId, markups, patch, gestureId))
        }
      />
      {ROTATABLE_TYPES.includes(markup?.type) && (
        <View style={styles.row}>
          <Button
            variant="secondary"
            icon={RotateCw}
            label={detailsText.rotate}
            onPress={() => dispatchEdit(rotateClockwise(documentId, markup))}
            style={styles.button}
          />
          {markup.type === 'image' && (
            <CropButton
              documentId={documentId}
              markup={markup}
              style={styles.button}
            />
          )}
          {markup.type === 'symbol' && (
            <Button
              variant="secondary"
              icon={FlipHorizontal}
              label={detailsText.flip}
              onPress={() => dispatchEdit(flipSymbol(documentId, markup))}
              style={styles.button}
            />
          )}
        </View>
      )}
      {markup?.type !== 'image' && (
        <Button
          variant="secondary"
          icon={Shapes}
          label={toolsText.saveAsSymbol}
          onPress={() =>
            dispatchEdit(startSymbolDraft(documentId, markups), toolsErrorText)
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1},
});
