import {StyleSheet, View} from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import IconButton from 'common/IconButton';
import {searchText} from 'localization/search';

export default function HitStepper({search}) {
  const isDisabled = search.hits.length === 0;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronUp}
        label={searchText.previous}
        isDisabled={isDisabled}
        onPress={search.openPreviousHit}
      />
      <IconButton
        icon={ChevronDown}
        label={searchText.next}
        isDisabled={isDisabled}
        onPress={search.openNextHit}
      />
    </View>
  );
}

const styles = StyleSheet.create({stepper: {flexDirection: 'row'}});
