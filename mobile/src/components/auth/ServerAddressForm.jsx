import { useTranslation } from 'react-i18next';
import { serverAddressSchema } from '../../auth/serverAddress';
import { assertDaybenchServer } from '../../auth/serverCheck';
import { useServerForm } from '../../data/useServerForm';
import { setServerUrl } from '../../session/sessionLifecycle';
import { useSessionStore } from '../../session/sessionStore';
import { ActionButton } from '../ui/ActionButton';
import { FormField } from '../ui/FormField';
import { Panel } from '../ui/Panel';
import { SubmitError } from '../ui/SubmitError';

export function ServerAddressForm({ updateFlow }) {
  const { t } = useTranslation();
  const currentUrl = useSessionStore((state) => state.serverUrl);
  const closeForm = () => updateFlow({ step: 'requestCode' });

  async function connectToServer({ serverUrl }) {
    await assertDaybenchServer(serverUrl);
    setServerUrl(serverUrl);
  }

  const form = useServerForm({
    schema: serverAddressSchema,
    defaultValues: { serverUrl: currentUrl ?? '' },
    action: connectToServer,
    onSuccess: closeForm,
  });

  return (
    <Panel title={t('auth.serverTitle')}>
      <FormField
        form={form}
        name="serverUrl"
        label={t('auth.serverAddress')}
        hint={t('auth.serverHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => form.submit()}
      />
      <SubmitError submission={form} />
      <ActionButton label={t('auth.connect')} isBusy={form.isSubmitting} onPress={form.submit} />
      {currentUrl && <ActionButton variant="text" label={t('common.cancel')} onPress={closeForm} />}
    </Panel>
  );
}
