import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MarkupPreview from 'common/MarkupPreview';
import {useLayout} from 'hooks/useLayout';
import {toolsText} from 'localization/tools';
import {colors, radii, spacing} from 'theme';

/** Shows a tool that is being edited, across the width of its parent. */
export default function LivePreview({tool}) {
  const {isPhone} = useLayout();
  const [width, setWidth] = useState(0);
  const height = isPhone ? 104 : 148;
  return (
    <View
      role="img"
      aria-label={toolsText.preview}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.frame, {height}]}>
      {width > 0 && (
        <MarkupPreview
          isDetailed
          tool={tool}
          width={width - spacing.xl}
          height={height - spacing.xl}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
});
