import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import Dialog from 'common/Dialog';
import ErrorBanner from 'common/ErrorBanner';
import {showErrorToast, showToast} from 'common/Toast';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {commonText} from 'localization/common';
import {exportErrors, exportText} from 'localization/export';
import {deliverExport} from 'store/export/thunks';
import ExportProgress from './ExportProgress';

/**
 * Shows `children`, the options, then the progress, then hands the file to the system.
 * `handleSubmit` is react-hook-form's; `createFile(values, {signal, onProgress})` resolves the export.
 */
export default function ExportDialog({
  format,
  submitButton,
  handleSubmit,
  createFile,
  onClose,
  children,
  ...dialogProps
}) {
  const dispatch = useDispatch();
  const [progress, setProgress] = useState(0);
  const [file, setFile] = useState(null);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const {run, isBusy, error} = useAsyncAction(async values => {
    abortControllerRef.current = new AbortController();
    const {signal} = abortControllerRef.current;
    setProgress(0);
    setFile(await createFile(values, {signal, onProgress: setProgress}));
  });

  // iOS cannot present the share sheet or the print dialog until this modal is gone.
  function deliverFile() {
    onClose();
    if (file.missingCharacters.length > 0) {
      const text = exportText.missingCharacters(file.missingCharacters);
      showToast({tone: 'warning', text});
    }
    dispatch(deliverExport(file)).catch(deliveryError =>
      showErrorToast(deliveryError, exportErrors),
    );
  }

  const isExporting = isBusy || file !== null;
  return (
    <Dialog
      isVisible={file === null}
      hasUnsavedInput={isExporting}
      onClose={onClose}
      onClosed={deliverFile}
      header={error && <ErrorBanner error={error} messages={exportErrors} />}
      actions={[
        {label: commonText.cancel, variant: 'secondary', onPress: onClose},
        !isExporting && {...submitButton, onPress: handleSubmit(run)},
      ]}
      {...dialogProps}>
      {isExporting ? (
        <ExportProgress
          icon={format.icon}
          title={format.title}
          progress={progress}
        />
      ) : (
        children
      )}
    </Dialog>
  );
}
