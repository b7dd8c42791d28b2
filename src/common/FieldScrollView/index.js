import {useEffect, useImperativeHandle, useRef} from 'react';
import {Keyboard, ScrollView, TextInput} from 'react-native';
import {spacing} from 'theme';

/** A ScrollView that brings its focused field back into view once the keyboard has shortened it. */
export default function FieldScrollView({ref, onLayout, ...scrollProps}) {
  const scrollRef = useRef(null);
  const viewportRef = useRef({offset: 0, height: 0});
  useImperativeHandle(ref, () => scrollRef.current);

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedField,
    );
    return () => subscription.remove();
  }, []);

  // measureLayout reports nothing for a field that is outside this view.
  function revealFocusedField() {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollRef.current.getInnerViewRef(),
      (x, top, width, height) => {
        const viewport = viewportRef.current;
        const y = Math.min(top, top + height + spacing.lg - viewport.height);
        if (y > viewport.offset) {
          scrollRef.current.scrollTo({y});
        }
      },
    );
  }

  // Android reports the keyboard before the layout that makes room for it, and iOS after.
  function handleLayout(event) {
    onLayout?.(event);
    viewportRef.current.height = event.nativeEvent.layout.height;
    if (Keyboard.isVisible()) {
      revealFocusedField();
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={handleLayout}
      onScroll={({nativeEvent}) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      {...scrollProps}
    />
  );
}
