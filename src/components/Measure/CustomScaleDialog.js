import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import {useActionForm} from 'hooks/useActionForm';
import {measureText} from 'localization/measure';
import {createRatioCalibration} from 'markup/measurement/calibration';
import {convertUnit} from 'markup/measurement/units';
import LengthField from './LengthField';
import {
  isImperialFormat,
  lengthInputSchema,
  parseLengthInput,
} from './lengthInput';
import MeasureFormDialog from './MeasureFormDialog';

const schema = z.object({
  paperLength: lengthInputSchema,
  realLength: lengthInputSchema,
});

/** Returns null while either input is not a length. */
function createCalibration({paperLength, realLength}, page) {
  const paper = parseLengthInput(paperLength);
  const real = parseLengthInput(realLength);
  if (paper.error || real.error) {
    return null;
  }
  const ratio = convertUnit(real.value, real.unit, paper.unit) / paper.value;
  return createRatioCalibration(
    {ratio, unit: real.unit, isFractional: real.isFractional},
    page,
  );
}

export default function CustomScaleDialog({page, format, onApply, onClose}) {
  const form = useActionForm({
    schema,
    defaultValues: {
      paperLength: {text: '1', format: isImperialFormat(format) ? 'in' : 'cm'},
      realLength: {text: '', format},
    },
    async onSubmit(values) {
      await onApply(createCalibration(values, page));
      onClose();
    },
  });
  const {control} = form;
  const calibration = createCalibration(useWatch({control}), page);

  return (
    <MeasureFormDialog
      form={form}
      title={measureText.customScaleTitle}
      subtitle={
        calibration
          ? measureText.scaleResult(calibration.label)
          : measureText.customScaleHint
      }
      submitLabel={measureText.setScale}
      onClose={onClose}>
      <LengthField
        control={control}
        name="paperLength"
        label={measureText.paperLength}
      />
      <LengthField
        control={control}
        name="realLength"
        label={measureText.realLength}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </MeasureFormDialog>
  );
}
