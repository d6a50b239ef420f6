import { getUnreadAlertCount } from '../api/alertApi';
import { useResource } from '../data/useResource';
import { useEnterprise } from '../session/sessionStore';
import { ALERT_EVENTS } from './alertResources';

/** The number of unresolved alerts in the selected enterprise that the user has not opened. */
export function useUnreadAlertCount() {
  const enterprise = useEnterprise();
  const { data } = useResource({
    key: ['unreadAlertCount'],
    load: () => getUnreadAlertCount(enterprise.id),
    refreshOn: ALERT_EVENTS,
  });
  return data?.unreadCount ?? 0;
}
