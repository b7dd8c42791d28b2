import {memo, useCallback, useLayoutEffect, useRef} from 'react';
import Pdf from 'react-native-pdf';
import {fileSystem} from './fileSystem';

const FIT_BOTH_DIMENSIONS = 2;
const renderNothing = () => null;

const MemoizedPdf = memo(function MemoizedPdf({path, password, ...pdfProps}) {
  return (
    <Pdf
      {...pdfProps}
      source={{uri: fileSystem.getFileUri(path)}}
      password={password ?? ''}
      fitPolicy={FIT_BOTH_DIMENSIONS}
      trustAllCerts={false}
      renderActivityIndicator={renderNothing}
    />
  );
});

/** Any prop update makes react-native-pdf reload its file, so a new `onError` must not reach it. */
export default function NativePdf({onError, ...pdfProps}) {
  const onErrorRef = useRef(onError);
  useLayoutEffect(() => {
    onErrorRef.current = onError;
  });
  const handleError = useCallback(error => onErrorRef.current?.(error), []);

  return <MemoizedPdf {...pdfProps} onError={handleError} />;
}
