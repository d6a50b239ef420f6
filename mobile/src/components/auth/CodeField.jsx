import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { FormField } from '../ui/FormField';

/** The field `code` of `form`, under the line that says where the code went. */
export function CodeField({ form, identifier }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText tone="neutral">{t('auth.codeSent', { identifier })}</AppText>
      <FormField
        form={form}
        name="code"
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => form.submit()}
      />
    </>
  );
}
