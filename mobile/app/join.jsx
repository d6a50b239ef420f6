import { Redirect, useLocalSearchParams } from 'expo-router';
import { parseServerAddress } from '../src/auth/serverAddress';
import { ServerSwitchPrompt } from '../src/components/invitations/ServerSwitchPrompt';
import { useSessionStore } from '../src/session/sessionStore';

/** The target of invite links, whether or not someone is signed in. */
export default function InviteLinkScreen() {
  const { server, code = '' } = useLocalSearchParams();
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const token = useSessionStore((state) => state.token);
  const linkedServerUrl = server ? parseServerAddress(String(server)) : null;

  if (linkedServerUrl && linkedServerUrl !== parseServerAddress(serverUrl ?? '')) {
    return <ServerSwitchPrompt linkedServerUrl={linkedServerUrl} inviteCode={code} />;
  }
  return (
    <Redirect href={{ pathname: token ? '/enterprises/join' : '/sign-in', params: { inviteCode: code } }} />
  );
}
