import {StyleSheet} from 'react-native';
import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo';
import X from 'lucide-react-native/icons/x';
import Button from 'common/Button';
import IconButton from 'common/IconButton';
import Text from 'common/Text';
import {useBackHandler} from 'hooks/useBackHandler';
import {commonText} from 'localization/common';
import {viewerText} from 'localization/viewer';
import {getToolGesture} from 'markup/tools';
import {spacing} from 'theme';
import {canFinishDrawing} from '../editing/drawing';
import CornerBar from './CornerBar';

/** Controls a shape that is being placed point by point. */
export default function DrawingBar({tool, editing}) {
  const {draft, dispatchEvent, discardDraft} = editing;
  useBackHandler(true, discardDraft);

  return (
    <CornerBar label={viewerText.drawingBar} style={styles.bar}>
      <IconButton icon={X} label={commonText.cancel} onPress={discardDraft} />
      {getToolGesture(tool) === 'vertices' ? (
        <>
          <IconButton
            icon={Undo}
            label={viewerText.removeLastPoint}
            onPress={() => dispatchEvent({type: 'removeVertex'})}
          />
          <Button
            icon={Check}
            label={viewerText.finishShape}
            isDisabled={!canFinishDrawing(draft.points, tool)}
            onPress={() => dispatchEvent({type: 'finish'})}
          />
        </>
      ) : (
        <Text style={styles.hint}>{viewerText.secondPointHint}</Text>
      )}
    </CornerBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  hint: {flexShrink: 1, paddingRight: spacing.md},
});
