import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import ReplyThread from 'common/Replies/ReplyThread';
import SectionLabel from 'common/SectionLabel';
import StatusPicker from 'common/Status/StatusPicker';
import SymbolFields from 'common/SymbolFields';
import Text from 'common/Text';
import TextField from 'common/TextField';
import MeasurementDetails from 'components/Measure/MeasurementDetails';
import AttachmentStrip from 'components/Media/AttachmentStrip';
import AnnotationFiles from 'components/Share/AnnotationFiles';
import {detailsText} from 'localization/details';
import {MAX_COMMENT_LENGTH, MAX_SUBJECT_LENGTH} from 'markup/schemas';
import {spacing} from 'theme';
import {useTypedEdit} from './useTypedEdit';

export default function DetailsTab({documentId, markup, isEditable}) {
  const editField = useTypedEdit(documentId, [markup]);
  const commentRef = useRef(null);
  // A punch item's code rarely changes, but a tag or a callout is placed in order to be filled in.
  const isPunchItem = markup.properties?.punchNumber !== undefined;
  const symbolFields = isEditable && (
    <SymbolFields
      item={markup}
      onChange={properties => editField('properties', properties)}
    />
  );

  // A punch walk repeats symbol, photo, comment.
  function focusEmptyComment() {
    if (isPunchItem && markup.comment === '') {
      commentRef.current?.focus();
    }
  }

  return (
    <>
      <MeasurementDetails
        documentId={documentId}
        markup={markup}
        canEdit={isEditable}
      />
      {!isPunchItem && symbolFields}
      {isEditable ? (
        <TextField
          ref={commentRef}
          multiline
          label={detailsText.comment}
          placeholder={detailsText.commentPlaceholder}
          maxLength={MAX_COMMENT_LENGTH}
          value={markup.comment}
          onChangeText={text => editField('comment', text)}
          inputStyle={styles.comment}
        />
      ) : (
        <View style={styles.section}>
          <SectionLabel>{detailsText.comment}</SectionLabel>
          <Text selectable isSecondary={!markup.comment}>
            {markup.comment || detailsText.noComment}
          </Text>
        </View>
      )}
      <AnnotationFiles documentId={documentId} markup={markup} />
      <AttachmentStrip
        documentId={documentId}
        markup={markup}
        onFirstPhoto={focusEmptyComment}
      />
      <StatusPicker documentId={documentId} markupIds={[markup.id]} />
      {isEditable && (
        <View style={styles.row}>
          <TextField
            style={styles.subject}
            label={detailsText.subject}
            maxLength={MAX_SUBJECT_LENGTH}
            value={markup.subject}
            onChangeText={text => editField('subject', text)}
          />
          {isPunchItem && <View style={styles.code}>{symbolFields}</View>}
        </View>
      )}
      <ReplyThread documentId={documentId} markupId={markup.id} />
    </>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.xs},
  row: {flexDirection: 'row', gap: spacing.md},
  subject: {flex: 2},
  code: {flex: 1},
  comment: {maxHeight: 220},
});
