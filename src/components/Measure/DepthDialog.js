import {useDispatch, useSelector} from 'react-redux';
import {z} from 'zod';
import {useActionForm} from 'hooks/useActionForm';
import {measureText} from 'localization/measure';
import {getQuantities} from 'markup/measurement/measure';
import {convertUnit} from 'markup/measurement/units';
import {
  selectCalibration,
  selectDefaultLengthFormat,
  selectLatestVolume,
} from 'store/measure/selectors';
import {depthRequestChanged} from 'store/measure/slice';
import {setDepth} from 'store/measure/thunks';
import LengthField from './LengthField';
import {
  formatInputNumber,
  lengthInputSchema,
  parseLengthInput,
} from './lengthInput';
import MeasureFormDialog from './MeasureFormDialog';

const schema = z.object({depth: lengthInputSchema});

/** Starts from the volume's own depth, or else the last one entered: slabs tend to repeat. */
export default function DepthDialog({documentId, markup}) {
  const dispatch = useDispatch();
  const format = useSelector(state =>
    selectDefaultLengthFormat(state, documentId),
  );
  const calibration = useSelector(state =>
    selectCalibration(state, documentId, markup.pageId),
  );
  const source = useSelector(state =>
    markup.properties.depth ? markup : selectLatestVolume(state, documentId),
  );
  const closeDialog = () => dispatch(depthRequestChanged(null));
  const form = useActionForm({
    schema,
    defaultValues: {
      depth: source
        ? {
            text: formatInputNumber(source.properties.depth),
            format: source.properties.depthUnit,
          }
        : {text: '', format},
    },
    async onSubmit(values) {
      const {value, unit, isFractional} = parseLengthInput(values.depth);
      // Feet and inches are exact as decimal inches, but not as decimal feet.
      const depthUnit = isFractional ? 'in' : unit;
      await dispatch(
        setDepth(
          documentId,
          markup.id,
          convertUnit(value, unit, depthUnit),
          depthUnit,
        ),
      );
      closeDialog();
    },
  });
  const {area} = getQuantities(markup, calibration);

  return (
    <MeasureFormDialog
      form={form}
      title={measureText.depthTitle}
      subtitle={area && measureText.areaSummary(area.text)}
      submitLabel={measureText.setDepth}
      onClose={closeDialog}>
      <LengthField
        control={form.control}
        name="depth"
        label={measureText.depth}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </MeasureFormDialog>
  );
}
