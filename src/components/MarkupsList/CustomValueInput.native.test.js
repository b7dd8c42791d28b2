import {fireEvent, render, screen} from '@testing-library/react-native';
import CustomValueInput from './CustomValueInput';

let onSave;

const createInput = savedValue => (
  <CustomValueInput
    label="Cost"
    isNumber
    savedValue={savedValue}
    onSave={onSave}
    onEnd={jest.fn()}
  />
);

beforeEach(() => {
  onSave = jest.fn();
  render(createInput('10'));
});

test('saves typed text when its row unmounts', () => {
  fireEvent.changeText(screen.getByLabelText('Cost'), ' 12.5 ');
  screen.unmount();

  expect(onSave.mock.calls).toEqual([['12.5']]);
});

test('does not save text that is not a number in a number column', () => {
  fireEvent.changeText(screen.getByLabelText('Cost'), 'twelve');
  screen.unmount();

  expect(onSave).not.toHaveBeenCalled();
});

test('an untouched field does not overwrite a colleague’s newer value', () => {
  screen.rerender(createInput('20'));
  screen.unmount();

  expect(onSave).not.toHaveBeenCalled();
});
