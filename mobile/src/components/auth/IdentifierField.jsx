import { useTranslation } from 'react-i18next';
import { FormField } from '../ui/FormField';

export function IdentifierField({ form, ...props }) {
  const { t } = useTranslation();
  return (
    <FormField
      form={form}
      name="identifier"
      label={t('auth.identifier')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
