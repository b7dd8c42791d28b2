import {useState} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ToastHost} from 'common/Toast';
import {NestedLayerContext} from './NestedLayer';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A native modal with its own gesture root and toast host. It stacks the nested layers above `children`. */
export default function NativeLayer({
  isVisible,
  label,
  isDialog,
  onClose,
  onClosed,
  children,
}) {
  const [nestedLayers, setNestedLayers] = useState(() => new Map());
  const layers = [
    {id: 'base', isDialog, onClose, children},
    ...nestedLayers.values(),
  ];
  const topLayer = layers.at(-1);
  // A lower dialog would protrude around the upper one, and double the backdrop.
  const hiddenLayers = layers.filter(layer => layer.isDialog).slice(0, -1);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isVisible}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={topLayer.onClose}
      onDismiss={onClosed}>
      <GestureHandlerRootView style={styles.root}>
        <NestedLayerContext.Provider value={setNestedLayers}>
          {layers.map(layer => (
            <View
              key={layer.id}
              testID="modal-layer"
              collapsable={false}
              role={layer.label ? 'dialog' : undefined}
              aria-label={layer.label}
              aria-hidden={layer !== topLayer}
              style={[
                styles.layer,
                layer !== topLayer && styles.covered,
                hiddenLayers.includes(layer) && styles.hidden,
              ]}>
              {layer.children}
            </View>
          ))}
        </NestedLayerContext.Provider>
        <ToastHost position="top" />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
  layer: {position: 'absolute', inset: 0},
  covered: {pointerEvents: 'none'},
  hidden: {opacity: 0},
});
