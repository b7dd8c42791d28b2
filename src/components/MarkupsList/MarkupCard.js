import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import MarkupPreview from 'common/MarkupPreview';
import Text from 'common/Text';
import {spacing} from 'theme';
import CountBadges from './CountBadges';
import {RowCheckbox, ThreadButton} from './RowControls';
import RowFrame from './RowFrame';
import StatusMenu from './StatusMenu';

const COLUMN_IDS_WITH_OWN_SLOT = [
  'type',
  'subject',
  'comment',
  'status',
  'attachments',
  'replies',
];

/** A page label or a custom value means nothing without its column's name. */
function formatDetail(column, row) {
  const text = column.getText(row);
  if (column.id === 'date') {
    // No-break spaces keep the time on the line of its date.
    return text.replaceAll(' ', '\u00A0');
  }
  const needsLabel = column.id === 'page' || Boolean(column.definition);
  return text !== '' && needsLabel ? `${column.label} ${text}` : text;
}

/** The line is cut off at its end, and on site the page matters most. */
const compareDetailColumns = (a, b) =>
  Number(b.id === 'page') - Number(a.id === 'page');

/** A row on a phone. The other visible columns form its last line. */
function MarkupCard({documentId, columns, onOpenThread, ...frameProps}) {
  const {row, canEdit, isChecking, isChecked, onToggle} = frameProps;
  const details = columns
    .filter(column => !COLUMN_IDS_WITH_OWN_SLOT.includes(column.id))
    .sort(compareDetailColumns)
    .map(column => formatDetail(column, row))
    .filter(Boolean);

  return (
    <RowFrame {...frameProps} style={styles.card}>
      {isChecking ? (
        <RowCheckbox row={row} isChecked={isChecked} onToggle={onToggle} />
      ) : (
        <View style={styles.preview}>
          <MarkupPreview markup={row.markup} size={34} />
        </View>
      )}
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="label" numberOfLines={1} style={styles.flexible}>
            {row.title}
          </Text>
          <CountBadges row={row} />
        </View>
        {row.summary !== '' && (
          <Text variant="caption" numberOfLines={1}>
            {row.summary}
          </Text>
        )}
        <Text variant="caption" isSecondary numberOfLines={2}>
          {details.join(' · ')}
        </Text>
      </View>
      <View style={styles.controls}>
        <StatusMenu documentId={documentId} row={row} canEdit={canEdit} />
        <ThreadButton row={row} onOpenThread={onOpenThread} />
      </View>
    </RowFrame>
  );
}

export default memo(MarkupCard);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  preview: {width: 44, alignItems: 'center'},
  body: {flex: 1, gap: 2},
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  flexible: {flexShrink: 1},
  controls: {alignItems: 'flex-end'},
});
