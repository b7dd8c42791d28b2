import {useCallback, useState} from 'react';

/** Returns `[size, onLayout]`. The size is null until measured, and keeps its identity while unchanged. */
export function useMeasuredSize() {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback(({nativeEvent: {layout}}) => {
    const {width, height} = layout;
    // A screen that another one covers can report no size.
    if (width > 0 && height > 0) {
      setSize(previous =>
        previous?.width === width && previous.height === height
          ? previous
          : {width, height},
      );
    }
  }, []);
  return [size, handleLayout];
}
