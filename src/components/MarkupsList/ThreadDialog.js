import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Dialog from 'common/Dialog';
import MarkupPreview from 'common/MarkupPreview';
import ReplyComposer from 'common/Replies/ReplyComposer';
import ReplyThread from 'common/Replies/ReplyThread';
import SectionLabel from 'common/SectionLabel';
import StatusPicker from 'common/Status/StatusPicker';
import Text from 'common/Text';
import {reviewText} from 'localization/review';
import {selectColumns} from 'store/markupsList/selectors';
import {colors} from 'theme';
import CustomCell from './CustomCell';

/** A row in full: its comment, status, custom values and replies. */
export default function ThreadDialog({documentId, row, canEdit, onClose}) {
  const customColumns = useSelector(state =>
    selectColumns(state, documentId),
  ).filter(column => column.definition);

  return (
    <Dialog
      title={row.title}
      subtitle={`${reviewText.byline({authorName: row.authorName, createdAt: row.markup.createdAt})} · ${row.page.label}`}
      width={540}
      leading={<MarkupPreview markup={row.markup} />}
      footer={<ReplyComposer documentId={documentId} markupId={row.id} />}
      onClose={onClose}>
      {row.summary !== '' && (
        <Text selectable>{row.markup.comment || row.summary}</Text>
      )}
      <StatusPicker documentId={documentId} markupIds={[row.id]} />
      {customColumns.length > 0 && (
        <View>
          {customColumns.map(column => (
            <View key={column.id} style={styles.field}>
              <SectionLabel numberOfLines={2} style={styles.label}>
                {column.label}
              </SectionLabel>
              <View style={styles.value}>
                <CustomCell
                  documentId={documentId}
                  row={row}
                  column={column}
                  canEdit={canEdit}
                />
              </View>
            </View>
          ))}
        </View>
      )}
      <ReplyThread documentId={documentId} markupId={row.id} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  label: {flex: 1},
  value: {flex: 2},
});
