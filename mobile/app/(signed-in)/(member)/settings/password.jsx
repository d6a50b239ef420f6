import { passwordChangeSchema } from '@daybench/rules/auth/authSchemas';
import { useTranslation } from 'react-i18next';
import { changePassword } from '../../../../src/api/profileApi';
import { NewPasswordField } from '../../../../src/components/auth/NewPasswordField';
import { AppText } from '../../../../src/components/ui/AppText';
import { FormContent } from '../../../../src/components/ui/FormContent';
import { FormField } from '../../../../src/components/ui/FormField';
import { Panel } from '../../../../src/components/ui/Panel';
import { PasswordField } from '../../../../src/components/ui/PasswordField';
import { Screen } from '../../../../src/components/ui/Screen';
import { useServerForm } from '../../../../src/data/useServerForm';
import { closeProfileForm } from '../../../../src/profile/closeProfileForm';
import { useCurrentUser } from '../../../../src/session/sessionStore';

export default function PasswordScreen() {
  const { t } = useTranslation();
  const { hasPassword } = useCurrentUser();

  const form = useServerForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: hasPassword ? '' : undefined, password: '' },
    action: changePassword,
    onSuccess: closeProfileForm,
  });

  return (
    <Screen title={t('auth.password')}>
      <FormContent form={form} submitLabel={t('common.save')}>
        <Panel>
          <AppText tone="neutral">{t(hasPassword ? 'me.changePasswordHint' : 'me.setPasswordHint')}</AppText>
          {hasPassword && (
            <FormField
              form={form}
              name="currentPassword"
              component={PasswordField}
              label={t('auth.currentPassword')}
            />
          )}
          <NewPasswordField form={form} />
        </Panel>
      </FormContent>
    </Screen>
  );
}
