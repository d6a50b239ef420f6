import {
  getRequest,
  getRequestDefaults,
  listApproverRules,
  listExpenses,
  listRequests,
} from '../api/requestApi';
import { useResource } from '../data/useResource';
import { useEnterprise } from '../session/sessionStore';

const refreshOn = ['request.updated', 'enterprise.updated'];

export function useRequests(view, type) {
  const enterprise = useEnterprise();
  return useResource({
    key: ['requests', view, type],
    load: ({ cursor }) => listRequests(enterprise.id, { view, type, cursor }),
    refreshOn: [...refreshOn, 'request.deleted'],
  });
}

export function useRequest(requestId) {
  return useResource({
    key: ['request', requestId],
    load: () => getRequest(requestId),
    refreshOn: [...refreshOn, 'allowance.updated'],
  });
}

/** The form's defaults for `type` and, with `sourceId`, the `source` request that it edits or copies. */
export function useRequestDefaults(type, sourceId) {
  const enterprise = useEnterprise();

  async function load() {
    const [defaults, source] = await Promise.all([
      getRequestDefaults(enterprise.id, type),
      sourceId && getRequest(sourceId),
    ]);
    return { ...defaults, source };
  }

  return useResource({
    key: ['requestDefaults', type, sourceId],
    load,
    refreshOn: ['enterprise.updated'],
    needsFreshData: true,
  });
}

/** The expenses approved in `month` or, when it is null, all that are still to reimburse. */
export function useExpenses(month) {
  const enterprise = useEnterprise();
  return useResource({
    key: ['expenses', month],
    load: ({ cursor }) => listExpenses(enterprise.id, { month, cursor }),
    refreshOn,
  });
}

export function useApproverRules() {
  const enterprise = useEnterprise();
  return useResource({
    key: ['approverRules'],
    load: () => listApproverRules(enterprise.id),
    refreshOn: ['enterprise.updated'],
  });
}
