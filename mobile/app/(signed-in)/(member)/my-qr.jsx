import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createRandomId } from '../../../src/api/randomId';
import { CardHeader } from '../../../src/components/contacts/CardHeader';
import { PersonalQrCode } from '../../../src/components/qr/PersonalQrCode';
import { ScanButton } from '../../../src/components/qr/ScanButton';
import { Screen } from '../../../src/components/ui/Screen';
import { ScrollContent } from '../../../src/components/ui/ScrollContent';
import { useCurrentUser } from '../../../src/session/sessionStore';

export default function MyQrScreen() {
  const { t } = useTranslation();
  const { name, avatarUrl } = useCurrentUser();
  const [nonce, setNonce] = useState(createRandomId);
  return (
    <Screen title={t('qr.mine')} actions={<ScanButton />}>
      <ScrollContent>
        <CardHeader name={name} avatarUrl={avatarUrl}>
          <PersonalQrCode key={nonce} nonce={nonce} onRenew={() => setNonce(createRandomId())} />
        </CardHeader>
      </ScrollContent>
    </Screen>
  );
}
