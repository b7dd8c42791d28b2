import {useState} from 'react';
import TextField from 'common/TextField';
import {styleText} from 'localization/style';
import {parseColorCode} from './colorValues';

const FULL_CODE = /[0-9a-f]{6}/i;

/** Applies six digits as they are typed, and three when the field loses focus. */
export default function ColorCodeField({value, onChange}) {
  const [draft, setDraft] = useState(null);
  const [isInvalid, setIsInvalid] = useState(false);
  // A colour chosen elsewhere replaces whatever was typed.
  const text = draft && draft.value === value ? draft.text : (value ?? '');

  function handleChangeText(nextText) {
    const color = FULL_CODE.test(nextText) ? parseColorCode(nextText) : null;
    setDraft({text: nextText, value: color ?? value});
    setIsInvalid(false);
    if (color) {
      onChange(color);
    }
  }

  function handleBlur() {
    const color = parseColorCode(text);
    setIsInvalid(text.trim() !== '' && !color);
    if (color && color !== value) {
      onChange(color);
    }
  }

  return (
    <TextField
      label={styleText.colorCode}
      value={text}
      error={
        isInvalid && !parseColorCode(text)
          ? styleText.invalidColorCode
          : undefined
      }
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus
      onChangeText={handleChangeText}
      onBlur={handleBlur}
    />
  );
}
