import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {viewerText} from 'localization/viewer';
import {selectDocument} from 'store/documents/selectors';
import {selectSaveState} from 'store/records/selectors';
import {autosaveRecords} from 'store/records/thunks';
import {sizes} from 'theme';
import SaveState from './SaveState';

/** `mode` is 'editing', 'viewOnly', 'opening', or null for a document that did not open. */
export default function Title({documentId, mode}) {
  const dispatch = useDispatch();
  const name = useSelector(state => selectDocument(state, documentId)?.name);
  const saveState = useSelector(selectSaveState);
  const hasFailed = saveState === 'failed';
  const shownState = hasFailed || mode === 'editing' ? saveState : mode;

  const content = (
    <>
      <Text role="heading" variant="subheading" numberOfLines={1}>
        {name}
      </Text>
      {shownState && <SaveState state={shownState} />}
    </>
  );
  return hasFailed ? (
    <Touchable
      aria-label={viewerText.saveFailed}
      onPress={() => dispatch(autosaveRecords())}
      style={styles.title}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.title}>{content}</View>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center'},
});
