import { passwordSignInSchema } from '@daybench/rules/auth/authSchemas';
import { useTranslation } from 'react-i18next';
import { signInWithPassword } from '../../api/signInApi';
import { useServerForm } from '../../data/useServerForm';
import { startSession } from '../../session/sessionLifecycle';
import { ActionButton } from '../ui/ActionButton';
import { FormField } from '../ui/FormField';
import { Panel } from '../ui/Panel';
import { PasswordField } from '../ui/PasswordField';
import { SubmitError } from '../ui/SubmitError';
import { IdentifierField } from './IdentifierField';

export function PasswordSignInForm({ flow, updateFlow }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: passwordSignInSchema,
    defaultValues: { identifier: flow.identifier, password: '' },
    action: signInWithPassword,
    onSuccess: startSession,
  });

  return (
    <Panel title={t('auth.signIn')}>
      <IdentifierField form={form} onChange={(identifier) => updateFlow({ identifier })} />
      <FormField
        form={form}
        name="password"
        component={PasswordField}
        label={t('auth.password')}
        onSubmitEditing={() => form.submit()}
      />
      <SubmitError submission={form} />
      <ActionButton label={t('auth.signIn')} isBusy={form.isSubmitting} onPress={form.submit} />
      <ActionButton
        variant="text"
        label={t('auth.forgotPassword')}
        onPress={() => updateFlow({ step: 'requestCode', isReset: true })}
      />
      <ActionButton
        variant="text"
        label={t('auth.useCode')}
        onPress={() => updateFlow({ step: 'requestCode' })}
      />
    </Panel>
  );
}
