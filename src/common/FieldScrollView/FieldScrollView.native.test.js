import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Keyboard, TextInput} from 'react-native';
import FieldScrollView from '.';

/** Shortens the view to 200 pt while a 44 pt field at `fieldTop` has focus, and returns the view's scrollTo mock. */
function shortenForKeyboard(fieldTop) {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  TextInput.State.currentlyFocusedInput = () => ({
    measureLayout: (container, onSuccess) => onSuccess(0, fieldTop, 300, 44),
  });
  const ref = createRef();
  render(<FieldScrollView ref={ref} testID="fields" />);
  ref.current.scrollTo.mockClear();
  fireEvent(screen.getByTestId('fields'), 'layout', {
    nativeEvent: {layout: {height: 200}},
  });
  return ref.current.scrollTo;
}

test('scrolls a field that the keyboard hid to 16 pt above the bottom edge', () => {
  expect(shortenForKeyboard(400)).toHaveBeenCalledWith({
    y: 400 + 44 + 16 - 200,
  });
});

test('leaves a field that is still visible where it is', () => {
  expect(shortenForKeyboard(100)).not.toHaveBeenCalled();
});
