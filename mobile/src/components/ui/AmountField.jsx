import { parseAmountInput } from '@daybench/rules/money';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';
import { TextField } from './TextField';

/**
 * `value` is the typed text. A form submits `parseAmountInput(value, locale).cents ?? NaN`. When its schema
 * refuses the NaN, this field replaces `error` with the reason that the text did not parse.
 */
export function AmountField({ value, error, currency, ...props }) {
  const { t, i18n } = useTranslation();
  const { errorKey } = parseAmountInput(value, i18n.language);
  return (
    <TextField
      value={value}
      error={error && errorKey ? t(errorKey) : error}
      inputMode="decimal"
      autoComplete="off"
      right={<TextInput.Affix text={currency} />}
      {...props}
    />
  );
}
