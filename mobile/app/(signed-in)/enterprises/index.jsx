import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../src/components/ui/ActionButton';
import { EmptyState } from '../../../src/components/ui/EmptyState';
import { IconTile } from '../../../src/components/ui/IconTile';
import { ListRow } from '../../../src/components/ui/ListRow';
import { Panel } from '../../../src/components/ui/Panel';
import { ResourceView } from '../../../src/components/ui/ResourceView';
import { Screen } from '../../../src/components/ui/Screen';
import { ScrollContent } from '../../../src/components/ui/ScrollContent';
import { useAccountLoad } from '../../../src/enterprises/useAccountLoad';
import { enterEnterprise } from '../../../src/navigation/navigationActions';
import { signOut } from '../../../src/session/accountActions';
import { selectEnterprise, useSessionStore } from '../../../src/session/sessionStore';

export default function EnterprisePickerScreen() {
  const { t } = useTranslation();
  const account = useAccountLoad();
  const currentEnterprise = useSessionStore(selectEnterprise);

  function renderEnterprises(enterprises) {
    if (enterprises.length === 0) return <EmptyState icon="domain" message={t('enterprises.empty')} />;
    return (
      <Panel isList>
        {enterprises.map(({ id, name, role, memberCount }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={`${t(`roles.${role}`)} · ${t('enterprises.memberCount', { count: memberCount })}`}
            leading={<IconTile icon="domain" />}
            value={id === currentEnterprise?.id ? t('enterprises.current') : undefined}
            onPress={() => enterEnterprise(id)}
          />
        ))}
      </Panel>
    );
  }

  return (
    <Screen title={t('enterprises.title')} hasBackButton={Boolean(currentEnterprise)}>
      <ScrollContent onRefresh={account.reload}>
        <ResourceView resource={account}>{renderEnterprises}</ResourceView>
        <Panel isList>
          <ListRow
            icon="plus"
            title={t('enterprises.create')}
            subtitle={t('enterprises.createHint')}
            onPress={() => router.push('/enterprises/create')}
          />
          <ListRow
            icon="key-outline"
            title={t('enterprises.join')}
            subtitle={t('enterprises.joinHint')}
            onPress={() => router.push('/enterprises/join')}
          />
        </Panel>
        {!currentEnterprise && <ActionButton variant="text" label={t('me.signOut')} onPress={signOut} />}
      </ScrollContent>
    </Screen>
  );
}
