import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/Button';
import Screen from 'common/Screen';
import Text from 'common/Text';
import {useLayout} from 'hooks/useLayout';
import {toolsText} from 'localization/tools';
import {selectSavedTools, selectToolSets} from 'store/toolSets/selectors';
import {spacing} from 'theme';
import AddSetMenu from './AddSetMenu';
import ToolSetList from './ToolSetList';
import {useAddToolSet} from './useAddToolSet';

// Room for the drop indicator beside the outer tiles.
const LIST_OVERHANG = spacing.sm;

export default function ToolCollection() {
  const {isPhone} = useLayout();
  const setCount = useSelector(state => selectToolSets(state).length);
  const toolCount = useSelector(state => selectSavedTools(state).length);
  const addSet = useAddToolSet();

  const actions = isPhone ? (
    <AddSetMenu isPrimary addSet={addSet} />
  ) : (
    <>
      <Button variant="secondary" {...addSet.importAction} />
      <Button {...addSet.createAction} />
    </>
  );

  return (
    <Screen
      title={toolsText.collection}
      subtitle={
        setCount > 0 ? toolsText.summary(setCount, toolCount) : undefined
      }
      actions={setCount > 0 && actions}
      isScrollable={false}>
      <ToolSetList
        addSet={addSet}
        isCompact={isPhone}
        sidePadding={LIST_OVERHANG}
        style={styles.list}
        ListFooterComponent={
          toolCount > 0 ? (
            <Text variant="caption" isSecondary style={styles.hint}>
              {toolsText.hint}
            </Text>
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {marginHorizontal: -LIST_OVERHANG},
  hint: {paddingTop: spacing.md},
});
