import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Repeat from 'lucide-react-native/icons/repeat';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Chip from 'common/Chip';
import Icon from 'common/Icon';
import IconButton from 'common/IconButton';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import FloatingBar from 'components/Viewer/Sheet/FloatingBar';
import {useLayout} from 'hooks/useLayout';
import {toolsText} from 'localization/tools';
import {getStyleOptions} from 'markup/markupTypes';
import {getToolGesture} from 'markup/tools';
import {selectNextPunchNumber} from 'store/records/selectors';
import {
  isPunchTool,
  selectActiveTool,
  selectIsToolKept,
} from 'store/tools/selectors';
import {toggleToolKept} from 'store/tools/thunks';
import {colors, radii, sizes, spacing} from 'theme';
import QuickColors from './QuickColors';
import ToolStyleDialog from './ToolStyleDialog';

/** The floating bar with the active tool's most used options. */
export default function ToolOptionsBar({documentId}) {
  const dispatch = useDispatch();
  const {isPhone} = useLayout();
  const tool = useSelector(selectActiveTool);
  const isKept = useSelector(selectIsToolKept);
  const nextNumber = useSelector(state =>
    selectNextPunchNumber(state, documentId),
  );
  const [isStyleOpen, setIsStyleOpen] = useState(false);

  if (!tool || tool.hasOptions === false || getToolGesture(tool) === 'erase') {
    return null;
  }
  const {style, type} = tool.template;
  const options = getStyleOptions(tool.template);
  const hasColors = options.includes('color') && type !== 'image';
  const sizeOption = ['size', 'fontSize', 'width'].find(option =>
    options.includes(option),
  );
  const keepProps = {
    icon: Repeat,
    label: toolsText.keepTool,
    onPress: () => dispatch(toggleToolKept()),
  };

  return (
    <View style={styles.frame}>
      <FloatingBar label={toolsText.toolOptions} style={styles.bar}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.content}>
          {hasColors && (
            <>
              <QuickColors
                key={tool.id}
                color={style.color}
                count={isPhone ? 3 : 5}
              />
              <View style={styles.divider} />
            </>
          )}
          <Touchable
            aria-label={toolsText.moreStyle}
            onPress={() => setIsStyleOpen(true)}
            style={styles.item}>
            <Text variant="caption">
              {toolsText.sizeSummary[sizeOption]}{' '}
              {Number(style[sizeOption].toFixed(2))}
            </Text>
            <Icon icon={ChevronDown} size={14} color={colors.textSecondary} />
          </Touchable>
          <View style={styles.divider} />
          {isPunchTool(tool) && (
            <>
              <Text variant="caption" style={styles.number}>
                {toolsText.nextNumber}{' '}
                <Text variant="caption" weight="semibold">
                  {nextNumber}
                </Text>
              </Text>
              <View style={styles.divider} />
            </>
          )}
          {isPhone ? (
            <IconButton
              role="checkbox"
              aria-checked={isKept}
              size={18}
              isActive={isKept}
              {...keepProps}
            />
          ) : (
            <Chip
              role="checkbox"
              isSelected={isKept}
              style={styles.keep}
              {...keepProps}
            />
          )}
        </ScrollView>
      </FloatingBar>
      {isStyleOpen && (
        <ToolStyleDialog tool={tool} onClose={() => setIsStyleOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {maxWidth: '100%', paddingHorizontal: 0, borderRadius: radii.dialog},
  content: {alignItems: 'center', padding: spacing.xs},
  divider: {
    width: 1,
    height: 24,
    marginHorizontal: 2,
    backgroundColor: colors.border,
  },
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
  },
  number: {paddingHorizontal: spacing.sm},
  keep: {marginHorizontal: spacing.xs},
});
