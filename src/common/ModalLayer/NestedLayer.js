import {createContext, useContext, useId, useLayoutEffect} from 'react';
import {Keyboard} from 'react-native';

/** The enclosing NativeLayer's setter for its Map of nested layers by id. */
export const NestedLayerContext = createContext(null);

/**
 * Renders `children` at the root of the enclosing NativeLayer. They see only the contexts above that
 * root, and update one commit after this component: a text field among them must hold its own value,
 * as FormField does, or its caret jumps.
 */
export default function NestedLayer({label, isDialog, onClose, children}) {
  const id = useId();
  const setLayers = useContext(NestedLayerContext);

  useLayoutEffect(() => {
    setLayers(layers =>
      new Map(layers).set(id, {id, label, isDialog, onClose, children}),
    );
  }, [setLayers, id, label, isDialog, onClose, children]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () =>
      setLayers(layers => new Map([...layers].filter(([key]) => key !== id)));
  }, [setLayers, id]);

  return null;
}
