import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import Swatch from 'common/ColorPicker/Swatch';
import {styleText} from 'localization/style';
import {MARKUP_COLORS, MARKUP_PALETTE} from 'markup/style';
import {changeActiveToolStyle} from 'store/tools/thunks';

function getColorName(color) {
  const name = Object.keys(MARKUP_COLORS).find(
    key => MARKUP_COLORS[key] === color,
  );
  return styleText.colorNames[name] ?? color;
}

/** The first `count` palette colours. Another colour of the tool takes the last position and stays there. */
export default function QuickColors({color, count}) {
  const dispatch = useDispatch();
  const [lastColor, setLastColor] = useState(MARKUP_PALETTE[count - 1]);
  const swatchColors = [...MARKUP_PALETTE.slice(0, count - 1), lastColor];
  if (!swatchColors.includes(color)) {
    setLastColor(color);
  }

  return (
    <View
      role="radiogroup"
      aria-label={styleText.options.color}
      style={styles.row}>
      {swatchColors.map((swatchColor, index) => (
        <Swatch
          key={index}
          color={swatchColor}
          label={getColorName(swatchColor)}
          isSelected={swatchColor === color}
          onPress={() => dispatch(changeActiveToolStyle({color: swatchColor}))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});
