import { codeRequestSchema } from '@daybench/rules/auth/authSchemas';
import { useTranslation } from 'react-i18next';
import { requestIdentifierCode } from '../../api/profileApi';
import { useServerHealth } from '../../auth/useServerHealth';
import { useServerForm } from '../../data/useServerForm';
import { useSessionStore } from '../../session/sessionStore';
import { IdentifierField } from '../auth/IdentifierField';
import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';
import { Panel } from '../ui/Panel';
import { SubmitError } from '../ui/SubmitError';

/** `kind` is 'email' or 'phone'. */
export function NewIdentifierForm({ kind, onCodeSent }) {
  const { t } = useTranslation();
  const health = useServerHealth(useSessionStore((state) => state.serverUrl));
  const form = useServerForm({
    schema: codeRequestSchema,
    defaultValues: { identifier: '' },
    action: (input) => requestIdentifierCode(input).then(() => onCodeSent(input.identifier)),
  });
  const inputType = kind === 'phone' ? 'tel' : 'email';

  if (kind === 'phone' && health.data?.smsEnabled === false)
    return <EmptyState icon="cellphone-off" message={t('profile.smsUnavailable')} />;
  return (
    <Panel>
      <IdentifierField
        form={form}
        label={t(`profile.newIdentifier.${kind}`)}
        hint={t('profile.codeHint')}
        inputMode={inputType}
        autoComplete={inputType}
        onSubmitEditing={() => form.submit()}
      />
      <SubmitError submission={form} />
      <ActionButton label={t('auth.sendCode')} isBusy={form.isSubmitting} onPress={form.submit} />
    </Panel>
  );
}
