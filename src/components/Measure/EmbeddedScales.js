import {View} from 'react-native';
import Checkbox from 'common/Checkbox';
import SectionLabel from 'common/SectionLabel';
import Text from 'common/Text';
import {measureText} from 'localization/measure';
import {listEmbeddedScales} from 'markup/measurement/embeddedScales';

/** Offers the scales that the PDF declares for the page. */
export default function EmbeddedScales({page, scaleLabel, onChoose}) {
  const {scales, hasSeveral} = listEmbeddedScales(page);
  if (scales.length === 0) {
    return null;
  }
  return (
    <View role="radiogroup" aria-label={measureText.embeddedScales}>
      <SectionLabel>{measureText.embeddedScales}</SectionLabel>
      {hasSeveral && (
        <Text variant="caption" isSecondary>
          {measureText.severalScales}
        </Text>
      )}
      {scales.map(({calibration, assumedUnit}) => (
        <Checkbox
          key={`${calibration.label} ${assumedUnit}`}
          role="radio"
          label={calibration.label}
          description={assumedUnit && measureText.assumedUnit(assumedUnit)}
          value={calibration.label === scaleLabel}
          onChange={() => onChoose(calibration)}
        />
      ))}
    </View>
  );
}
