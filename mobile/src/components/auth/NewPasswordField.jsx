import { MIN_PASSWORD_LENGTH } from '@daybench/rules/auth/authSchemas';
import { useTranslation } from 'react-i18next';
import { FormField } from '../ui/FormField';
import { PasswordField } from '../ui/PasswordField';

export function NewPasswordField({ form }) {
  const { t } = useTranslation();
  return (
    <FormField
      form={form}
      name="password"
      component={PasswordField}
      isNew
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
    />
  );
}
