import {useDispatch} from 'react-redux';
import {z} from 'zod';
import ColorPicker from 'common/ColorPicker';
import Dialog from 'common/Dialog';
import ErrorBanner from 'common/ErrorBanner';
import FormField from 'common/FormField';
import LivePreview from 'common/MarkupPreview/LivePreview';
import {useActionForm} from 'hooks/useActionForm';
import {commonText} from 'localization/common';
import {styleText} from 'localization/style';
import {toolsErrorText, toolsText} from 'localization/tools';
import {MAX_FIELD_LENGTH} from 'markup/schemas';
import {MARKUP_COLORS} from 'markup/style';
import {createStampTool} from 'markup/symbols/catalog';
import {MY_STAMPS_SET} from 'store/toolSets/defaultSets';
import {addTool} from 'store/toolSets/thunks';

const stampSchema = z.object({
  title: z.string().trim().min(1, commonText.required),
  color: z.string(),
});

export default function NewStampDialog({onSaved, onClose}) {
  const dispatch = useDispatch();
  const {control, watch, setValue, formState, submit, isBusy, error} =
    useActionForm({
      schema: stampSchema,
      defaultValues: {title: '', color: MARKUP_COLORS.blue},
      async onSubmit(values) {
        const tool = await dispatch(
          addTool(MY_STAMPS_SET, createStampTool(values)),
        );
        onClose();
        onSaved(tool);
      },
    });
  const {title, color} = watch();

  return (
    <Dialog
      title={toolsText.newStamp}
      onClose={onClose}
      hasUnsavedInput={formState.isDirty}
      header={
        <LivePreview
          tool={createStampTool({
            title: title.trim() || toolsText.stampPlaceholder,
            color,
          })}
        />
      }
      actions={[
        {label: commonText.cancel, variant: 'secondary', onPress: onClose},
        {label: commonText.create, isBusy, onPress: submit},
      ]}>
      <ErrorBanner error={error} messages={toolsErrorText} />
      <FormField
        autoFocus
        control={control}
        name="title"
        label={toolsText.stampText}
        maxLength={MAX_FIELD_LENGTH}
        autoCapitalize="characters"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <ColorPicker
        label={styleText.options.color}
        value={color}
        onChange={nextColor => setValue('color', nextColor)}
      />
    </Dialog>
  );
}
