import {useEffect, useRef} from 'react';
import {Modal, Platform, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ToastHost} from 'common/Toast';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/**
 * A transparent native modal with its own gesture root and toast host. `onClosed` fires after
 * `isVisible` became false and the modal is gone: only then can iOS present another modal or a picker.
 */
export default function ModalLayer({
  isVisible = true,
  label,
  onClose,
  onClosed,
  children,
}) {
  const wasVisibleRef = useRef(isVisible);

  // Android never calls Modal's onDismiss.
  useEffect(() => {
    const hasClosed = wasVisibleRef.current && !isVisible;
    wasVisibleRef.current = isVisible;
    if (hasClosed && Platform.OS === 'android') {
      onClosed?.();
    }
  }, [isVisible, onClosed]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isVisible}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
      onDismiss={onClosed}>
      <GestureHandlerRootView style={styles.root}>
        {children}
        <ToastHost position="top" />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
