import { codeRequestSchema } from '@daybench/rules/auth/authSchemas';
import { useTranslation } from 'react-i18next';
import { requestCode } from '../../api/signInApi';
import { useServerForm } from '../../data/useServerForm';
import { ActionButton } from '../ui/ActionButton';
import { Panel } from '../ui/Panel';
import { SubmitError } from '../ui/SubmitError';
import { IdentifierField } from './IdentifierField';

export function CodeRequestForm({ flow, updateFlow, isSmsEnabled }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: codeRequestSchema,
    defaultValues: { identifier: flow.identifier },
    action: requestCode,
    onSuccess: () => updateFlow({ step: 'enterCode' }),
  });

  return (
    <Panel title={t(flow.isReset ? 'auth.resetTitle' : 'auth.signIn')}>
      <IdentifierField
        form={form}
        hint={t(isSmsEnabled ? 'auth.newAccountHint' : 'auth.emailOnlyHint')}
        onChange={(identifier) => updateFlow({ identifier })}
        onSubmitEditing={() => form.submit()}
      />
      <SubmitError submission={form} />
      {form.error?.code === 'codeRecentlySent' && (
        <ActionButton
          variant="secondary"
          label={t('auth.enterReceivedCode')}
          onPress={() => updateFlow({ step: 'enterCode' })}
        />
      )}
      <ActionButton label={t('auth.sendCode')} isBusy={form.isSubmitting} onPress={form.submit} />
      <ActionButton
        variant="text"
        label={t('auth.usePassword')}
        onPress={() => updateFlow({ step: 'password', isReset: false })}
      />
    </Panel>
  );
}
