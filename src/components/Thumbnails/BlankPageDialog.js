import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Chip from 'common/Chip';
import Dialog from 'common/Dialog';
import SectionLabel from 'common/SectionLabel';
import SegmentedControl from 'common/SegmentedControl';
import Text from 'common/Text';
import {commonText} from 'localization/common';
import {pagesText} from 'localization/pages';
import {getDisplaySize} from 'markup/pageSpace';
import {PAPER_SIZES, stageBlankPage} from 'store/pages/stagedPages';
import {spacing} from 'theme';

const ORIENTATIONS = [
  {value: true, label: pagesText.landscape},
  {value: false, label: pagesText.portrait},
];

export default function BlankPageDialog({previousPage, onInsert, onClose}) {
  const {page, rotation} = previousPage;
  const {width, height} = getDisplaySize({...page, rotation});
  const [paper, setPaper] = useState(null);
  const [isLandscape, setIsLandscape] = useState(width >= height);

  function handleInsert() {
    const sides = paper?.size ?? [
      width * page.userUnit,
      height * page.userUnit,
    ];
    const portraitSize = [Math.min(...sides), Math.max(...sides)];
    onInsert([
      stageBlankPage(isLandscape ? portraitSize.reverse() : portraitSize),
    ]);
    onClose();
  }

  return (
    <Dialog
      title={pagesText.blankTitle}
      onClose={onClose}
      actions={[
        {label: commonText.cancel, variant: 'secondary', onPress: onClose},
        {label: pagesText.insert, onPress: handleInsert},
      ]}>
      <View>
        <View style={styles.heading}>
          <SectionLabel>{pagesText.paperSize}</SectionLabel>
          {paper && (
            <Text variant="caption" isSecondary>
              {pagesText.paperDimensions(paper)}
            </Text>
          )}
        </View>
        <View
          role="radiogroup"
          aria-label={pagesText.paperSize}
          style={styles.chips}>
          {[null, ...PAPER_SIZES].map(option => (
            <Chip
              key={option?.name ?? 'same'}
              role="radio"
              label={option?.name ?? pagesText.sameSize}
              isSelected={option === paper}
              onPress={() => setPaper(option)}
            />
          ))}
        </View>
      </View>
      <View style={styles.orientation}>
        <SectionLabel>{pagesText.orientation}</SectionLabel>
        <SegmentedControl
          label={pagesText.orientation}
          options={ORIENTATIONS}
          value={isLandscape}
          onChange={setIsLandscape}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  orientation: {gap: spacing.sm},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
