import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../src/components/ui/ListRow';
import { Panel } from '../../../../src/components/ui/Panel';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { useEnterprise } from '../../../../src/session/sessionStore';

export default function AdminScreen() {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  return (
    <Screen title={t('admin.title')} subtitle={enterprise.name}>
      <ScrollContent>
        <Panel isList>
          <ListRow
            icon="account-plus-outline"
            title={t('invite.title')}
            onPress={() => router.push('/admin/invite')}
          />
          <ListRow
            icon="map-marker-radius-outline"
            title={t('office.title')}
            onPress={() => router.push('/admin/office')}
          />
          <ListRow
            icon="clock-outline"
            title={t('hours.title')}
            onPress={() => router.push('/admin/hours')}
          />
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
