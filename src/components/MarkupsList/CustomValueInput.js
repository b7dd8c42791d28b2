import {useLayoutEffect, useRef, useState} from 'react';
import {Platform} from 'react-native';
import TextField from 'common/TextField';
import {showToast} from 'common/Toast';
import {listText} from 'localization/markupsList';
import {parseNumber} from 'store/markupsList/parseNumber';

const MAX_VALUE_LENGTH = 500;
// The iOS decimal pad has no minus sign.
const NUMBER_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Saves when it unmounts, so that scrolling its row away or closing the list loses no typed text. */
export default function CustomValueInput({
  label,
  savedValue,
  isNumber,
  onSave,
  onEnd,
}) {
  const [typedText, setTypedText] = useState(null);
  const text = typedText ?? savedValue;
  const saveRef = useRef(null);
  const value = text.trim();
  const isValid = !isNumber || value === '' || parseNumber(value) !== null;

  useLayoutEffect(() => {
    saveRef.current = () => {
      if (typedText === null || value === savedValue) {
        return;
      }
      if (isValid) {
        onSave(value);
      } else {
        showToast({tone: 'error', text: listText.notANumber(value)});
      }
    };
  });
  // A layout effect is cleaned up before the closing Viewer releases the document.
  useLayoutEffect(() => () => saveRef.current(), []);

  function handleSubmit() {
    if (isValid) {
      onEnd();
    } else {
      showToast({tone: 'error', text: listText.notANumber(value)});
    }
  }

  return (
    <TextField
      aria-label={label}
      autoFocus
      selectTextOnFocus
      value={text}
      maxLength={MAX_VALUE_LENGTH}
      onChangeText={setTypedText}
      keyboardType={isNumber ? NUMBER_KEYBOARD : 'default'}
      enterKeyHint="done"
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={handleSubmit}
      onBlur={onEnd}
    />
  );
}
