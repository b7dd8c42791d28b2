import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import Dialog from 'common/Dialog';
import ErrorBanner from 'common/ErrorBanner';
import FormField from 'common/FormField';
import SectionLabel from 'common/SectionLabel';
import SegmentedControl from 'common/SegmentedControl';
import {useActionForm} from 'hooks/useActionForm';
import {commonText} from 'localization/common';
import {listText} from 'localization/markupsList';
import {saveCustomColumn} from 'store/markupsList/thunks';
import {spacing} from 'theme';
import {createCustomColumnSchema} from './customColumnSchema';

const KIND_OPTIONS = Object.entries(listText.columnKinds).map(
  ([value, label]) => ({value, label}),
);

/** Creates a column when `definition` has no id. An existing column keeps its kind, which its values depend on. */
export default function CustomColumnDialog({
  documentId,
  definition,
  takenNames,
  onClose,
}) {
  const dispatch = useDispatch();
  const {id, name = '', kind = 'text', choices = []} = definition;
  const {control, formState, submit, isBusy, error} = useActionForm({
    schema: createCustomColumnSchema(
      takenNames.filter(takenName => takenName !== name),
    ),
    defaultValues: {name, kind, choices: choices.join('\n')},
    onSubmit: async fields => {
      await dispatch(saveCustomColumn(documentId, {id, ...fields}));
      onClose();
    },
  });
  const {field: kindField} = useController({control, name: 'kind'});

  return (
    <Dialog
      title={id ? listText.editColumn : listText.addColumn}
      width={440}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      actions={[
        {label: commonText.cancel, variant: 'secondary', onPress: onClose},
        {label: commonText.save, isBusy, onPress: submit},
      ]}>
      <FormField
        control={control}
        name="name"
        label={commonText.name}
        autoFocus
      />
      {!id && (
        <View style={styles.kind}>
          <SectionLabel>{listText.columnKind}</SectionLabel>
          <SegmentedControl
            label={listText.columnKind}
            options={KIND_OPTIONS}
            value={kindField.value}
            onChange={kindField.onChange}
          />
        </View>
      )}
      {kindField.value === 'choice' && (
        <FormField
          control={control}
          name="choices"
          label={listText.choices}
          hint={listText.choicesHint}
          multiline
          rows={5}
        />
      )}
      <ErrorBanner error={error} />
    </Dialog>
  );
}

const styles = StyleSheet.create({kind: {gap: spacing.sm}});
