import {useContext, useEffect, useRef} from 'react';
import {Platform} from 'react-native';
import NativeLayer from './NativeLayer';
import NestedLayer, {NestedLayerContext} from './NestedLayer';

/**
 * A transparent layer above the screen. `onClosed` fires after `isVisible` became false and the layer
 * is gone: only then can iOS present another modal or a picker.
 *
 * A layer inside another shares its native modal. If iOS is told to dismiss a modal that presents a
 * second one, it dismisses only the second, and the first stays on screen and blocks all touches.
 */
export default function ModalLayer({isVisible = true, onClosed, ...props}) {
  const isNested = useContext(NestedLayerContext) !== null;
  const wasVisibleRef = useRef(isVisible);

  // Android never calls Modal's onDismiss.
  useEffect(() => {
    const hasClosed = wasVisibleRef.current && !isVisible;
    wasVisibleRef.current = isVisible;
    if (hasClosed && (isNested || Platform.OS === 'android')) {
      onClosed?.();
    }
  }, [isVisible, isNested, onClosed]);

  if (isNested) {
    return isVisible && <NestedLayer {...props} />;
  }
  return <NativeLayer isVisible={isVisible} onClosed={onClosed} {...props} />;
}
