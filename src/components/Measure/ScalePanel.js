import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Banner from 'common/Banner';
import Button from 'common/Button';
import Panel from 'common/Panel';
import SegmentedControl from 'common/SegmentedControl';
import {useEditDispatch} from 'components/Viewer/useEditDispatch';
import {useLayout} from 'hooks/useLayout';
import {measureText} from 'localization/measure';
import {getPaperSize} from 'markup/measurement/paperSize';
import {selectDocumentAccess} from 'store/documents/access';
import {calibratePages, startMeasuring} from 'store/measure/thunks';
import {
  selectCurrentCalibration,
  selectCurrentPage,
} from 'store/viewer/selectors';
import {panelClosed} from 'store/viewer/slice';
import CurrentScale from './CurrentScale';
import ScaleChooser from './ScaleChooser';
import UnitOptions from './UnitOptions';

const TABS = [
  {value: 'scale', label: measureText.scale},
  {value: 'units', label: measureText.units},
];

export default function ScalePanel({documentId}) {
  const dispatch = useDispatch();
  const dispatchEdit = useEditDispatch();
  const {isPhone} = useLayout();
  const page = useSelector(state => selectCurrentPage(state, documentId));
  const calibration = useSelector(state =>
    selectCurrentCalibration(state, documentId),
  );
  const canMarkup = useSelector(
    state => selectDocumentAccess(state, documentId).canMarkup,
  );
  const [tab, setTab] = useState('scale');
  const canMeasure = canMarkup && calibration !== null;
  const changeCalibration = next =>
    dispatchEdit(calibratePages(documentId, next, page, [page.id]));
  // A phone's bottom sheet has no room for a footer.
  const startButton = canMeasure && (
    <Button
      label={isPhone ? measureText.start : measureText.startMeasuring}
      aria-label={measureText.startMeasuring}
      onPress={() => dispatch(startMeasuring())}
    />
  );

  return (
    <Panel
      title={measureText.panelTitle}
      subtitle={measureText.sheetSummary(page.label, getPaperSize(page))}
      onClose={() => dispatch(panelClosed())}
      actions={isPhone && startButton}
      footer={!isPhone && startButton}>
      {calibration ? (
        <CurrentScale
          documentId={documentId}
          page={page}
          calibration={calibration}
          canEdit={canMarkup}
        />
      ) : (
        <Banner
          tone="warning"
          title={canMarkup ? measureText.calibrateFirst : measureText.noScale}
          text={
            canMarkup
              ? measureText.calibrateFirstDetail
              : measureText.readOnlyScale
          }
        />
      )}
      {canMeasure && (
        <SegmentedControl
          label={measureText.panelTitle}
          options={TABS}
          value={tab}
          onChange={setTab}
        />
      )}
      {canMeasure && tab === 'units' ? (
        <UnitOptions calibration={calibration} onChange={changeCalibration} />
      ) : (
        canMarkup && (
          <ScaleChooser
            key={page.id}
            documentId={documentId}
            page={page}
            calibration={calibration}
            onChange={changeCalibration}
          />
        )
      )}
    </Panel>
  );
}
