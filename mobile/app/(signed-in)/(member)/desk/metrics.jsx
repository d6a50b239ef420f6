import { useTranslation } from 'react-i18next';
import { MetricsContent } from '../../../../src/components/provider/MetricsContent';
import { ResourceView } from '../../../../src/components/ui/ResourceView';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { useMetrics } from '../../../../src/provider/providerResources';

export default function MetricsScreen() {
  const { t } = useTranslation();
  const resource = useMetrics();
  return (
    <Screen title={t('desk.metrics')}>
      <ScrollContent onRefresh={resource.reload}>
        <ResourceView resource={resource}>{(metrics) => <MetricsContent metrics={metrics} />}</ResourceView>
      </ScrollContent>
    </Screen>
  );
}
