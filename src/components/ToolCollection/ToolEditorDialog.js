import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {z} from 'zod';
import Dialog from 'common/Dialog';
import ErrorBanner from 'common/ErrorBanner';
import FormField from 'common/FormField';
import LivePreview from 'common/MarkupPreview/LivePreview';
import StyleEditor from 'common/StyleEditor';
import SymbolFields from 'common/SymbolFields';
import {showToast} from 'common/Toast';
import {useActionForm} from 'hooks/useActionForm';
import {useLayout} from 'hooks/useLayout';
import {commonText} from 'localization/common';
import {detailsText} from 'localization/details';
import {toolsErrorText, toolsText} from 'localization/tools';
import {MAX_COMMENT_LENGTH, MAX_SUBJECT_LENGTH} from 'markup/schemas';
import {MAX_NAME_LENGTH} from 'store/toolSets/limits';
import {addTool, updateTool} from 'store/toolSets/thunks';
import {spacing} from 'theme';
import ToolSetPicker from './ToolSetPicker';

const formSchema = z.looseObject({
  label: z.string().trim().min(1, commonText.required),
});

/**
 * Edits `tool` beside a live preview and saves it, by default to `toolSet` (`{id, name}`). A tool without an id is
 * added. `onSaved(tool)` follows a successful save; `children` go below the fields.
 */
export default function ToolEditorDialog({
  title,
  tool,
  toolSet,
  onSaved,
  onClose,
  children,
}) {
  const dispatch = useDispatch();
  const {isPhone} = useLayout();
  const {control, watch, setValue, formState, submit, isBusy, error} =
    useActionForm({
      defaultValues: {
        label: tool.label,
        toolSet: {id: toolSet.id, name: toolSet.name},
        ...tool.template,
      },
      schema: formSchema,
      onSubmit: saveTool,
    });
  const {label, toolSet: targetSet, ...template} = watch();
  const changeValue = (name, value) =>
    setValue(name, value, {shouldDirty: true});

  async function saveTool() {
    const fields = {
      label: label.trim(),
      template: {...template, subject: template.subject.trim() || label.trim()},
    };
    if (tool.id) {
      await dispatch(updateTool(targetSet, {id: tool.id, ...fields}));
    } else {
      const savedTool = await dispatch(addTool(targetSet, fields));
      showToast({text: toolsText.toolSaved(savedTool.label, targetSet.name)});
      onSaved?.(savedTool);
    }
    onClose();
  }

  return (
    <Dialog
      title={title}
      width={720}
      onClose={onClose}
      hasUnsavedInput={formState.isDirty}
      header={
        <>
          <LivePreview tool={{template}} />
          <ErrorBanner error={error} messages={toolsErrorText} />
        </>
      }
      contentStyle={!isPhone && styles.columns}
      actions={[
        {label: commonText.cancel, variant: 'secondary', onPress: onClose},
        {label: commonText.save, isBusy, onPress: submit},
      ]}>
      <View style={[styles.fields, !isPhone && styles.column]}>
        <FormField
          control={control}
          name="label"
          label={commonText.name}
          maxLength={MAX_NAME_LENGTH}
        />
        <ToolSetPicker
          suggestedSet={toolSet}
          value={targetSet}
          onChange={({id, name}) => changeValue('toolSet', {id, name})}
        />
        <SymbolFields
          item={template}
          onChange={properties => changeValue('properties', properties)}
        />
        <FormField
          control={control}
          name="subject"
          placeholder={label}
          label={detailsText.subject}
          maxLength={MAX_SUBJECT_LENGTH}
        />
        <FormField
          multiline
          control={control}
          name="comment"
          label={toolsText.defaultComment}
          maxLength={MAX_COMMENT_LENGTH}
        />
        {children}
      </View>
      <View style={!isPhone && styles.column}>
        <StyleEditor
          items={[template]}
          onChange={patch =>
            changeValue('style', {...template.style, ...patch})
          }
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: spacing.xxl},
  column: {flex: 1},
  fields: {gap: spacing.md},
});
