import { useTranslation } from 'react-i18next';
import { useMarketApps, useSubscriptionRequests } from '../../market/marketResources';
import { ResourceList } from '../ui/ResourceList';
import { SubscriptionRequestRow } from './SubscriptionRequestRow';

export function SubscriptionRequestList({ onBrowse }) {
  const { t } = useTranslation();
  const requests = useSubscriptionRequests();
  const scopesByAppId = new Map(useMarketApps().items.map(({ id, scope }) => [id, scope]));
  return (
    <ResourceList
      resource={requests}
      renderItem={(request) => (
        <SubscriptionRequestRow key={request.id} request={request} scope={scopesByAppId.get(request.appId)} />
      )}
      empty={{
        icon: 'inbox-outline',
        message: t('market.emptyViews.requests'),
        actionLabel: t('market.browse'),
        onAction: onBrowse,
      }}
    />
  );
}
