import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAlert } from '../../../../src/alerts/alertResources';
import { AlertDetail } from '../../../../src/components/alerts/AlertDetail';
import { ResourceContent } from '../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../src/components/ui/Screen';

export default function AlertScreen() {
  const { t } = useTranslation();
  const resource = useAlert(useLocalSearchParams().alertId);
  return (
    <Screen title={t('alerts.detailTitle')}>
      <ResourceContent resource={resource}>
        {(alert) => (
          <AlertDetail key={alert.id} alert={alert} onChange={resource.setData} onRefresh={resource.reload} />
        )}
      </ResourceContent>
    </Screen>
  );
}
