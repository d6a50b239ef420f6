import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { assertDaybenchServer } from '../../auth/serverCheck';
import { useSubmit } from '../../data/useSubmit';
import { goBack } from '../../navigation/navigationActions';
import { signOut } from '../../session/accountActions';
import { setServerUrl } from '../../session/sessionLifecycle';
import { useSessionStore } from '../../session/sessionStore';
import { BrandedPage } from '../auth/BrandedPage';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { SubmitError } from '../ui/SubmitError';

/** Asks before anything is sent to the other server that an invite link names. */
export function ServerSwitchPrompt({ linkedServerUrl, inviteCode }) {
  const { t } = useTranslation();
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const isSignedIn = useSessionStore((state) => state.token !== null);

  async function switchServer() {
    // A web build talks only to its own server, so the other server's build takes over.
    if (Platform.OS === 'web')
      return openURL(`${linkedServerUrl}/join?code=${encodeURIComponent(inviteCode)}`);
    await assertDaybenchServer(linkedServerUrl);
    if (isSignedIn) await signOut();
    setServerUrl(linkedServerUrl);
  }

  const submission = useSubmit(switchServer);
  return (
    <BrandedPage>
      <Panel title={t('invite.otherServerTitle')}>
        <AppText tone="neutral">{t('invite.otherServerMessage')}</AppText>
        <AppText variant="titleMedium" selectable>
          {linkedServerUrl}
        </AppText>
        {isSignedIn && Platform.OS !== 'web' && (
          <Notice tone="warning" message={t('invite.signOutWarning', { server: serverUrl })} />
        )}
        <SubmitError submission={submission} />
        <ActionButton
          label={t('invite.useServer')}
          isBusy={submission.isSubmitting}
          onPress={submission.submit}
        />
        <ActionButton variant="text" label={t('common.cancel')} onPress={goBack} />
      </Panel>
    </BrandedPage>
  );
}
