import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MarketAppGrid } from '../../../src/components/market/MarketAppGrid';
import { SubscriptionRequestList } from '../../../src/components/market/SubscriptionRequestList';
import { EmptyState } from '../../../src/components/ui/EmptyState';
import { ResourceView } from '../../../src/components/ui/ResourceView';
import { Screen } from '../../../src/components/ui/Screen';
import { ScrollContent } from '../../../src/components/ui/ScrollContent';
import { SegmentedTabs } from '../../../src/components/ui/SegmentedTabs';
import { useMarketApps } from '../../../src/market/marketResources';
import { useEnterprise } from '../../../src/session/sessionStore';

const VIEWS = ['all', 'subscribed', 'requests'];

export default function MarketScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const view = VIEWS.includes(params.view) ? params.view : 'all';
  const setView = (value) => router.setParams({ view: value });
  const isAdmin = useEnterprise().role === 'admin';
  const apps = useMarketApps();
  const listByStatus = (status) => apps.items.filter((app) => app.status === status);
  const tabs = VIEWS.map((value) => ({
    value,
    label: t(`market.views.${value}`),
    badgeCount: value === 'requests' && isAdmin ? listByStatus('pending').length : 0,
  }));

  function renderApps() {
    const shownApps = view === 'all' ? apps.items : listByStatus('subscribed');
    if (shownApps.length > 0) return <MarketAppGrid apps={shownApps} />;
    return <EmptyState icon="apps" message={t(`market.emptyViews.${view}`)} />;
  }

  return (
    <Screen title={t('market.title')}>
      <SegmentedTabs options={tabs} value={view} onChange={setView} />
      {view === 'requests' ? (
        <SubscriptionRequestList onBrowse={() => setView('all')} />
      ) : (
        <ScrollContent key={view} onRefresh={apps.reload}>
          <ResourceView resource={apps}>{renderApps}</ResourceView>
        </ScrollContent>
      )}
    </Screen>
  );
}
