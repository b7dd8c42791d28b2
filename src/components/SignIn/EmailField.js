import FormField from 'common/FormField';
import {accountText} from 'localization/account';

export default function EmailField(fieldProps) {
  return (
    <FormField
      name="email"
      label={accountText.email}
      placeholder={accountText.emailPlaceholder}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
