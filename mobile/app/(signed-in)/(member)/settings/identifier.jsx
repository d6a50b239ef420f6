import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { removeIdentifier } from '../../../../src/api/profileApi';
import { IdentifierCodeForm } from '../../../../src/components/profile/IdentifierCodeForm';
import { NewIdentifierForm } from '../../../../src/components/profile/NewIdentifierForm';
import { ListRow } from '../../../../src/components/ui/ListRow';
import { Panel } from '../../../../src/components/ui/Panel';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { SubmitError } from '../../../../src/components/ui/SubmitError';
import { useConfirmedSubmit } from '../../../../src/data/useConfirmedSubmit';
import { closeProfileForm } from '../../../../src/profile/closeProfileForm';
import { useCurrentUser } from '../../../../src/session/sessionStore';

export default function IdentifierScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const kind = useLocalSearchParams().kind === 'phone' ? 'phone' : 'email';
  const [pendingIdentifier, setPendingIdentifier] = useState(null);
  const removal = useConfirmedSubmit(() => removeIdentifier(kind), { onSuccess: closeProfileForm });
  const removeLabel = t('common.removeNamed', { name: user[kind] });
  const question = {
    title: removeLabel,
    message: t('profile.removeIdentifierWarning'),
    confirmLabel: t('members.confirmRemove'),
  };

  return (
    <Screen title={t(`contacts.${kind}`)} subtitle={user[kind]}>
      <ScrollContent>
        {pendingIdentifier ? (
          <IdentifierCodeForm
            identifier={pendingIdentifier}
            onConfirmed={closeProfileForm}
            onCancel={() => setPendingIdentifier(null)}
          />
        ) : (
          <NewIdentifierForm kind={kind} onCodeSent={setPendingIdentifier} />
        )}
        {user.email && user.phone && (
          <Panel isList>
            <ListRow
              icon="trash-can-outline"
              tone="error"
              title={removeLabel}
              trailing={null}
              onPress={() => removal.confirm(question)}
            />
          </Panel>
        )}
        <SubmitError submission={removal} />
      </ScrollContent>
    </Screen>
  );
}
