import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import Badge from 'common/Badge';
import Chip from 'common/Chip';
import SectionLabel from 'common/SectionLabel';
import Text from 'common/Text';
import {showErrorToast} from 'common/Toast';
import {reviewText} from 'localization/review';
import {STATUSES} from 'markup/review';
import {selectDocumentAccess} from 'store/documents/access';
import {selectStatus} from 'store/review/selectors';
import {setStatus} from 'store/review/thunks';
import {spacing} from 'theme';
import {STATUS_TONES} from './statusTones';

/** Shows and sets the status of one or more markups. With differing statuses, no chip is selected. */
export default function StatusPicker({documentId, markupIds}) {
  const dispatch = useDispatch();
  const {canMarkup} = useSelector(state =>
    selectDocumentAccess(state, documentId),
  );
  const statuses = useSelector(
    state => markupIds.map(id => selectStatus(state, documentId, id)),
    shallowEqual,
  );
  const [{value, authorName, changedAt}] = statuses;
  const sharedValue = statuses.every(status => status.value === value)
    ? value
    : null;

  function chooseStatus(status) {
    if (status !== sharedValue) {
      dispatch(setStatus(documentId, markupIds, status)).catch(showErrorToast);
    }
  }

  return (
    <View style={styles.section}>
      <SectionLabel>{reviewText.status}</SectionLabel>
      {canMarkup ? (
        <View
          role="radiogroup"
          aria-label={reviewText.status}
          style={styles.chips}>
          {STATUSES.map(status => (
            <Chip
              key={status}
              role="radio"
              label={reviewText.statusNames[status]}
              icon={status === sharedValue ? Check : undefined}
              tone={STATUS_TONES[status]}
              isSelected={status === sharedValue}
              onPress={() => chooseStatus(status)}
            />
          ))}
        </View>
      ) : (
        <View style={styles.chips}>
          <Badge
            label={
              reviewText.statusNames[sharedValue] ?? reviewText.mixedStatus
            }
            tone={STATUS_TONES[sharedValue]}
          />
        </View>
      )}
      {statuses.length === 1 && authorName ? (
        <Text variant="caption" isSecondary>
          {reviewText.statusSetBy(authorName, changedAt)}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.xs},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
