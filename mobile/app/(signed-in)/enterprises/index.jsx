import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EnterpriseList } from '../../../src/components/enterprises/EnterpriseList';
import { ReceivedInvitationCard } from '../../../src/components/invitations/ReceivedInvitationCard';
import { ScanButton } from '../../../src/components/qr/ScanButton';
import { ActionButton } from '../../../src/components/ui/ActionButton';
import { EmptyState } from '../../../src/components/ui/EmptyState';
import { LinkPanel } from '../../../src/components/ui/LinkPanel';
import { ResourceView } from '../../../src/components/ui/ResourceView';
import { Row } from '../../../src/components/ui/Row';
import { Screen } from '../../../src/components/ui/Screen';
import { ScrollContent } from '../../../src/components/ui/ScrollContent';
import { useAccountLoad } from '../../../src/enterprises/useAccountLoad';
import { useReceivedInvitations } from '../../../src/invitations/useReceivedInvitations';
import { signOut } from '../../../src/session/accountActions';
import { selectEnterprise, useSessionStore } from '../../../src/session/sessionStore';

export default function EnterprisePickerScreen() {
  const { t } = useTranslation();
  const account = useAccountLoad();
  const invitations = useReceivedInvitations();
  const currentEnterprise = useSessionStore(selectEnterprise);

  function renderEnterprises(enterprises) {
    if (enterprises.length > 0)
      return <EnterpriseList enterprises={enterprises} currentId={currentEnterprise?.id} />;
    return invitations.items.length === 0 && <EmptyState icon="domain" message={t('enterprises.empty')} />;
  }

  const links = [
    {
      icon: 'plus',
      labelKey: 'enterprises.create',
      subtitle: t('enterprises.createHint'),
      path: '/enterprises/create',
    },
    {
      icon: 'key-outline',
      labelKey: 'enterprises.join',
      subtitle: t('enterprises.joinHint'),
      path: '/enterprises/join',
    },
  ];
  return (
    <Screen
      title={t('enterprises.title')}
      hasBackButton={Boolean(currentEnterprise)}
      actions={<ScanButton />}
    >
      <ScrollContent onRefresh={() => Promise.all([account.reload(), invitations.reload()])}>
        {invitations.items.map((invitation) => (
          <ReceivedInvitationCard key={invitation.id} invitation={invitation} />
        ))}
        <ResourceView resource={account}>{renderEnterprises}</ResourceView>
        <LinkPanel links={links} />
        {!currentEnterprise && (
          <Row minItemWidth={160}>
            <ActionButton variant="text" label={t('me.signOut')} onPress={signOut} />
            <ActionButton
              variant="text"
              isDestructive
              label={t('accountDeletion.title')}
              onPress={() => router.push('/delete-account')}
            />
          </Row>
        )}
      </ScrollContent>
    </Screen>
  );
}
