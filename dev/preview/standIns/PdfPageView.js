import {useEffect, useRef} from 'react';
import {colors} from 'theme';
import {rasterizePdfPage} from './rasterizePdfPage';

/** Rasterizes once at its layout size, as the native view does: a parent's transform blurs it. */
export default function PdfPageView({
  path,
  width,
  height,
  password,
  onError,
  pageIndex = 0,
  onPageCount,
}) {
  const canvasRef = useRef(null);
  const callbacksRef = useRef(null);
  callbacksRef.current = {onError, onPageCount};

  useEffect(() => {
    const canvas = canvasRef.current;
    const controller = new AbortController();
    const {signal} = controller;

    rasterizePdfPage({
      path,
      password,
      pageIndex,
      signal,
      width: width * devicePixelRatio,
      height: height * devicePixelRatio,
    })
      .then(({image, pageCount}) => {
        signal.throwIfAborted();
        canvas.width = image.width;
        canvas.height = image.height;
        canvas.getContext('2d').putImageData(image, 0, 0);
        callbacksRef.current.onPageCount?.(pageCount);
      })
      .catch(error => {
        if (!signal.aborted) {
          callbacksRef.current.onError?.(error);
        }
      });

    return () => controller.abort();
  }, [path, password, pageIndex, width, height]);

  return (
    <canvas
      ref={canvasRef}
      style={{width, height, objectFit: 'contain', background: colors.surface}}
    />
  );
}
