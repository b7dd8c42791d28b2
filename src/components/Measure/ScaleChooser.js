import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import RulerDimensionLine from 'lucide-react-native/icons/ruler-dimension-line';
import Button from 'common/Button';
import {measureText} from 'localization/measure';
import {
  inheritDisplayUnits,
  inheritOtherUnits,
} from 'markup/measurement/calibration';
import {selectDefaultLengthFormat} from 'store/measure/selectors';
import {startLineCalibration} from 'store/measure/thunks';
import CustomScaleDialog from './CustomScaleDialog';
import EmbeddedScales from './EmbeddedScales';
import PresetPicker from './PresetPicker';

export default function ScaleChooser({
  documentId,
  page,
  calibration,
  onChange,
}) {
  const dispatch = useDispatch();
  const format = useSelector(state =>
    selectDefaultLengthFormat(state, documentId),
  );
  const [isCustomOpen, setIsCustomOpen] = useState(false);
  const scaleProps = {
    page,
    scaleLabel: calibration?.label,
    onChoose: scale => onChange(inheritDisplayUnits(scale, calibration)),
  };

  return (
    <>
      <Button
        variant={calibration ? 'secondary' : 'primary'}
        icon={RulerDimensionLine}
        label={measureText.drawKnownLength}
        onPress={() => dispatch(startLineCalibration())}
      />
      <EmbeddedScales {...scaleProps} />
      <PresetPicker
        {...scaleProps}
        format={format}
        onChooseCustom={() => setIsCustomOpen(true)}
      />
      {isCustomOpen && (
        <CustomScaleDialog
          page={page}
          format={format}
          onApply={scale => onChange(inheritOtherUnits(scale, calibration))}
          onClose={() => setIsCustomOpen(false)}
        />
      )}
    </>
  );
}
