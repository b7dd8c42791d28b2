import {useMemo} from 'react';
import {colors} from 'theme';
import NativePdf from './NativePdf';

/** Shows a one-page PDF file, rasterized once at `width` by `height`. */
export default function PdfPageView({path, width, height, password, onError}) {
  const style = useMemo(
    () => ({width, height, backgroundColor: colors.surface}),
    [width, height],
  );

  return (
    <NativePdf
      // iOS does not fit the page again after a resize.
      key={`${path} ${width} ${height}`}
      path={path}
      password={password}
      onError={onError}
      singlePage
      page={1}
      spacing={0}
      enableTextSelection={false}
      style={style}
    />
  );
}
