import { getRequest, getRequestDefaults, listRequests } from '../api/requestApi';
import { useResource } from '../data/useResource';
import { useEnterprise } from '../session/sessionStore';

const refreshOn = ['request.updated', 'enterprise.updated'];

export function useRequests(view) {
  const enterprise = useEnterprise();
  return useResource({
    key: ['requests', view],
    load: ({ cursor }) => listRequests(enterprise.id, { view, cursor }),
    refreshOn,
  });
}

export function useRequest(requestId) {
  return useResource({ key: ['request', requestId], load: () => getRequest(requestId), refreshOn });
}

export function useRequestDefaults() {
  const enterprise = useEnterprise();
  return useResource({
    key: ['requestDefaults'],
    load: () => getRequestDefaults(enterprise.id),
    refreshOn,
    needsFreshData: true,
  });
}
