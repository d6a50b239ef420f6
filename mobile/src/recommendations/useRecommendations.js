import { ALERT_EVENTS } from '../alerts/alertResources';
import { listRecommendations } from '../api/recommendationApi';
import { useResource } from '../data/useResource';
import { useEnterprise } from '../session/sessionStore';

export function useRecommendations() {
  const enterprise = useEnterprise();
  return useResource({
    key: ['recommendations'],
    load: ({ cursor }) => listRecommendations(enterprise.id, { cursor }),
    refreshOn: ALERT_EVENTS,
  });
}
