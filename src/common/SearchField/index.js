import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import IconButton from 'common/IconButton';
import TextField from 'common/TextField';
import {commonText} from 'localization/common';
import {colors} from 'theme';

export default function SearchField({
  label,
  value,
  onChangeText,
  ...textFieldProps
}) {
  return (
    <TextField
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            size={18}
            color={colors.textSecondary}
            label={commonText.clearSearch}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...textFieldProps}
    />
  );
}
