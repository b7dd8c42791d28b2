import {useWatch} from 'react-hook-form';
import {useDispatch, useSelector} from 'react-redux';
import {createPageChoiceSchema} from 'common/PageChooser/pageChoice';
import {useActionForm} from 'hooks/useActionForm';
import {measureText} from 'localization/measure';
import {
  createLineCalibration,
  inheritOtherUnits,
} from 'markup/measurement/calibration';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {
  selectCalibration,
  selectDefaultLengthFormat,
} from 'store/measure/selectors';
import {calibrationLineChanged} from 'store/measure/slice';
import {endLineCalibration} from 'store/measure/thunks';
import {selectPages} from 'store/records/selectors';
import LengthField from './LengthField';
import {lengthInputSchema, parseLengthInput} from './lengthInput';
import MeasureFormDialog from './MeasureFormDialog';
import ScaleScope, {listChosenPages} from './ScaleScope';
import {useApplyScale} from './useApplyScale';

/** Returns null while the input is not a length. */
function createCalibration(lengthInput, lengthPoints, page) {
  const {error, value, unit, isFractional} = parseLengthInput(lengthInput);
  return error
    ? null
    : createLineCalibration(
        {lengthPoints, realLength: value, unit, isFractional},
        page,
      );
}

/** Asks for the real length of the calibration line. Cancelling allows drawing it again. */
export default function KnownLengthDialog({documentId, page, lengthPoints}) {
  const dispatch = useDispatch();
  const pages = useSelector(state => selectPages(state, documentId));
  const format = useSelector(state =>
    selectDefaultLengthFormat(state, documentId),
  );
  const previousCalibration = useSelector(state =>
    selectCalibration(state, documentId, page.id),
  );
  const applyScale = useApplyScale(documentId, page);
  const form = useActionForm({
    schema: createPageChoiceSchema(pages, {realLength: lengthInputSchema}),
    defaultValues: {
      realLength: {text: '', format},
      pageScope: 'current',
      pageRange: '',
    },
    async onSubmit(values) {
      const scale = createCalibration(values.realLength, lengthPoints, page);
      await applyScale(
        inheritOtherUnits(scale, previousCalibration),
        listChosenPages(values, pages, page),
      );
      await dispatch(endLineCalibration(BUILT_IN_TOOLS.length));
    },
  });
  const {control} = form;
  const lengthInput = useWatch({control, name: 'realLength'});
  const scaleLabel = createCalibration(lengthInput, lengthPoints, page)?.label;

  return (
    <MeasureFormDialog
      form={form}
      title={measureText.knownLengthTitle}
      subtitle={
        scaleLabel
          ? measureText.scaleResult(scaleLabel)
          : measureText.knownLengthHint
      }
      submitLabel={measureText.calibrate}
      onClose={() => dispatch(calibrationLineChanged(null))}>
      <LengthField
        control={control}
        name="realLength"
        label={measureText.realLength}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      {pages.length > 1 && (
        <ScaleScope
          documentId={documentId}
          control={control}
          pages={pages}
          page={page}
          scaleLabel={scaleLabel}
        />
      )}
    </MeasureFormDialog>
  );
}
