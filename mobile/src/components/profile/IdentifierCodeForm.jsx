import { codeSignInSchema } from '@daybench/rules/auth/authSchemas';
import { useTranslation } from 'react-i18next';
import { confirmIdentifier, requestIdentifierCode } from '../../api/profileApi';
import { useServerForm } from '../../data/useServerForm';
import { CodeField } from '../auth/CodeField';
import { ResendCodeButton } from '../auth/ResendCodeButton';
import { ActionButton } from '../ui/ActionButton';
import { Panel } from '../ui/Panel';
import { SubmitError } from '../ui/SubmitError';

export function IdentifierCodeForm({ identifier, onConfirmed, onCancel }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: codeSignInSchema,
    defaultValues: { identifier, code: '' },
    action: confirmIdentifier,
    onSuccess: onConfirmed,
  });
  return (
    <Panel title={t('auth.codeTitle')}>
      <CodeField form={form} identifier={identifier} />
      <SubmitError submission={form} />
      <ActionButton label={t('common.save')} isBusy={form.isSubmitting} onPress={form.submit} />
      <ResendCodeButton sendCode={() => requestIdentifierCode({ identifier })} />
      <ActionButton variant="text" label={t('common.cancel')} onPress={onCancel} />
    </Panel>
  );
}
