import {StyleSheet, View} from 'react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Circle from 'lucide-react-native/icons/circle';
import MousePointer from 'lucide-react-native/icons/mouse-pointer-2';
import PenLine from 'lucide-react-native/icons/pen-line';
import Type from 'lucide-react-native/icons/type';
import Swatch from 'common/ColorPicker/Swatch';
import RailButton from 'components/Viewer/ToolRail/RailButton';
import {mediaText} from 'localization/media';
import {styleText} from 'localization/style';
import {railText} from 'localization/viewer';
import {MARKUP_COLORS} from 'markup/style';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {colors, radii, spacing} from 'theme';

const TOOL_ICONS = {
  arrow: ArrowUpRight,
  ellipse: Circle,
  pen: PenLine,
  text: Type,
};
const ENTRIES = [
  {toolId: null, label: railText.select, icon: MousePointer},
  ...Object.entries(TOOL_ICONS).map(([toolId, icon]) => ({
    toolId,
    icon,
    label: BUILT_IN_TOOLS[toolId].label,
  })),
];
const COLOR_NAMES = ['red', 'yellow', 'green', 'blue', 'black'];

export default function PhotoToolbar({
  toolId,
  color,
  onToolChange,
  onColorChange,
}) {
  return (
    <View role="toolbar" aria-label={mediaText.drawingTools} style={styles.bar}>
      <View style={styles.row}>
        {ENTRIES.map(entry => (
          <RailButton
            key={entry.label}
            entry={entry}
            isActive={entry.toolId === toolId}
            onPress={() => onToolChange(entry.toolId)}
          />
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label={styleText.options.color}
        style={[styles.row, styles.swatches]}>
        {COLOR_NAMES.map(name => (
          <Swatch
            key={name}
            color={MARKUP_COLORS[name]}
            label={styleText.colorNames[name]}
            isSelected={MARKUP_COLORS[name] === color}
            onPress={() => onColorChange(MARKUP_COLORS[name])}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
    padding: spacing.md,
  },
  row: {flexDirection: 'row'},
  swatches: {
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
