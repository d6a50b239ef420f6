import { codeSignInSchema, passwordResetSchema } from '@daybench/rules/auth/authSchemas';
import { useTranslation } from 'react-i18next';
import { requestCode, resetPassword, signInWithCode } from '../../api/signInApi';
import { useServerForm } from '../../data/useServerForm';
import { startSession } from '../../session/sessionLifecycle';
import { ActionButton } from '../ui/ActionButton';
import { Panel } from '../ui/Panel';
import { SubmitError } from '../ui/SubmitError';
import { CodeField } from './CodeField';
import { NewPasswordField } from './NewPasswordField';
import { ResendCodeButton } from './ResendCodeButton';

export function CodeEntryForm({ flow, updateFlow }) {
  const { t } = useTranslation();
  const { identifier, isReset } = flow;
  const form = useServerForm({
    schema: isReset ? passwordResetSchema : codeSignInSchema,
    defaultValues: { identifier, code: '', password: '' },
    action: isReset ? resetPassword : signInWithCode,
    onSuccess: startSession,
  });
  const changeIdentifier = () => updateFlow({ step: 'requestCode' });

  return (
    <Panel title={t(isReset ? 'auth.resetTitle' : 'auth.codeTitle')}>
      <CodeField form={form} identifier={identifier} />
      {isReset && <NewPasswordField form={form} />}
      <SubmitError submission={form} />
      <ActionButton
        label={t(isReset ? 'auth.saveAndSignIn' : 'auth.signIn')}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
      <ResendCodeButton sendCode={() => requestCode({ identifier })} />
      <ActionButton variant="text" label={t('auth.changeIdentifier')} onPress={changeIdentifier} />
    </Panel>
  );
}
