import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

/** Shown to an admin until the enterprise has an office and a second member. */
export function SetupCard({ enterprise }) {
  const { t } = useTranslation();
  const hasColleagues = enterprise.memberCount > 1;
  if (enterprise.geofence && hasColleagues) return null;
  return (
    <Panel isList title={t('workbench.setup.title')}>
      {!enterprise.geofence && (
        <ListRow
          icon="map-marker-radius-outline"
          title={t('workbench.setup.office')}
          onPress={() => router.push('/admin/office')}
        />
      )}
      <ListRow
        icon="clock-outline"
        title={t('workbench.setup.hours')}
        onPress={() => router.push('/admin/hours')}
      />
      {!hasColleagues && (
        <ListRow
          icon="account-plus-outline"
          title={t('workbench.setup.people')}
          onPress={() => router.push('/admin/invite')}
        />
      )}
    </Panel>
  );
}
