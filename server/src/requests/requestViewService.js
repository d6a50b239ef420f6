import { countLeaveDays } from '@daybench/rules/requests/leaveHalfDays';
import { countOvertimeHours } from '@daybench/rules/requests/overtimeHours';
import { listPartyIds } from '@daybench/rules/requests/requestActions';
import { NotFoundError } from '../platform/errors.js';
import { pageNewestFirst } from '../platform/paging.js';
import { createRequestListStore } from './requestListStore.js';
import { createRequestLogStore } from './requestLogStore.js';
import { createRequestStore } from './requestStore.js';

function getListName({ view, type }, role) {
  if (view !== 'all') return view;
  if (role !== 'admin') return 'involved';
  return type ? 'enterpriseByType' : 'enterprise';
}

/** Leave is counted on every read, because an admin can later mark a date off or working. */
function getDuration(request, getSchedule) {
  if (request.type === 'leave') return { days: countLeaveDays(getSchedule(request.requesterId), request) };
  return request.type === 'overtime' ? { hours: countOvertimeHours(request) } : {};
}

/** Who may see a request, and the record that they get. */
export function createRequestViewService({ database, services }) {
  const store = createRequestStore(database);
  const listStore = createRequestListStore(database);
  const logStore = createRequestLogStore(database);

  services.files.defineAccessRule('request', (user, requestId) =>
    canSeeRequest(user, store.findRequest(requestId)),
  );

  function canSeeRequest(user, request) {
    const member = request && services.members.findMember(request.enterpriseId, user.id);
    if (!member) return false;
    return listPartyIds(request).includes(user.id) || (member.role === 'admin' && request.status !== 'draft');
  }

  function toListItem(request, getSchedule) {
    const files = services.files.listAttachedFiles('request', request.id);
    return {
      ...request,
      ...getDuration(request, getSchedule),
      attachments: files.map((file) => file.id),
      files,
    };
  }

  /** Returns the stored request with its steps, or throws 404. */
  function requireRequest(user, requestId) {
    const request = store.findRequest(requestId);
    if (!canSeeRequest(user, request)) throw new NotFoundError();
    return request;
  }

  function viewRequest(user, requestId) {
    const storedRequest = requireRequest(user, requestId);
    const getSchedule = (userId) => services.workSchedules.getSchedule(storedRequest.enterpriseId, userId);
    const request = { ...toListItem(storedRequest, getSchedule), log: logStore.listEntries(requestId) };
    if (request.status === 'draft') {
      const approverIds = store.listDraftApproverIds(requestId);
      return {
        ...request,
        draftApprovers: services.approverRules.listEligibleApprovers(request, approverIds),
      };
    }
    const isPendingLeave = request.type === 'leave' && request.status === 'pending';
    return isPendingLeave ? { ...request, ...services.leave.getDecisionContext(user, request) } : request;
  }

  /** Replaces the `{ id }` rows of `page` with their requests. Checks no access. */
  function expandPage(enterpriseId, page) {
    const getSchedule = services.workSchedules.loadSchedules(enterpriseId);
    const requests = store.listRequests(page.items.map(({ id }) => id));
    return { ...page, items: requests.map((request) => toListItem(request, getSchedule)) };
  }

  function listRequests(user, enterpriseId, query) {
    const { role } = services.members.requireMember(user, enterpriseId);
    const filter = { enterpriseId, userId: user.id, type: query.type ?? null };
    const page = pageNewestFirst(query, (bounds) =>
      listStore.selectPage(getListName(query, role), { ...filter, ...bounds }),
    );
    const pendingCount = services.approvals.countPendingApprovals(enterpriseId, user.id);
    return { ...expandPage(enterpriseId, page), pendingCount };
  }

  return { requireRequest, viewRequest, expandPage, listRequests };
}
