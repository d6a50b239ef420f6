import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useServerHealth } from '../../src/auth/useServerHealth';
import { BrandedPage } from '../../src/components/auth/BrandedPage';
import { CodeEntryForm } from '../../src/components/auth/CodeEntryForm';
import { CodeRequestForm } from '../../src/components/auth/CodeRequestForm';
import { LanguageLinks } from '../../src/components/auth/LanguageLinks';
import { PasswordSignInForm } from '../../src/components/auth/PasswordSignInForm';
import { ServerAddressForm } from '../../src/components/auth/ServerAddressForm';
import { ActionButton } from '../../src/components/ui/ActionButton';
import { useBackButton } from '../../src/navigation/useBackButton';
import { useSessionStore } from '../../src/session/sessionStore';

const STEP_FORMS = {
  requestCode: CodeRequestForm,
  enterCode: CodeEntryForm,
  password: PasswordSignInForm,
  server: ServerAddressForm,
};

export default function SignInScreen() {
  const { inviteCode } = useLocalSearchParams();
  const token = useSessionStore((state) => state.token);
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const health = useServerHealth(serverUrl);
  const [flow, setFlow] = useState({
    step: serverUrl ? 'requestCode' : 'server',
    identifier: '',
    isReset: false,
  });
  const updateFlow = (changes) => setFlow((current) => ({ ...current, ...changes }));
  useBackButton(() => updateFlow({ step: 'requestCode' }), Boolean(serverUrl) && flow.step !== 'requestCode');
  if (token && inviteCode)
    return <Redirect href={{ pathname: '/enterprises/join', params: { inviteCode } }} />;
  if (token) return <Redirect href="/enterprises" />;

  const StepForm = STEP_FORMS[flow.step];
  return (
    <BrandedPage>
      <StepForm flow={flow} updateFlow={updateFlow} isSmsEnabled={health.data?.smsEnabled ?? true} />
      {Platform.OS !== 'web' && flow.step !== 'server' && (
        <ActionButton
          variant="text"
          icon="server-outline"
          label={serverUrl}
          onPress={() => updateFlow({ step: 'server' })}
        />
      )}
      <LanguageLinks />
    </BrandedPage>
  );
}
