import { toIso } from '@daybench/rules/time';
import { NotFoundError } from '../platform/errors.js';
import { createId } from '../platform/ids.js';
import { pageNewestFirst } from '../platform/paging.js';
import { createRequestStore } from './requestStore.js';

export function createRequestService({ database, clock, services }) {
  const store = createRequestStore(database);

  services.files.defineAccessRule('request', (user, requestId) =>
    canSeeRequest(user, store.findRequest(requestId)),
  );

  function canSeeRequest(user, request) {
    const member = request && services.members.findMember(request.enterpriseId, user.id);
    if (!member) return false;
    const isApprover = request.steps.some((step) => step.approverId === user.id);
    return member.role === 'admin' || request.requesterId === user.id || isApprover;
  }

  function addDetails(request) {
    const files = services.files.listAttachedFiles('request', request.id);
    return {
      ...request,
      days: services.leave.countDays(request),
      attachments: files.map((file) => file.id),
      files,
    };
  }

  function viewRequest(user, requestId) {
    const request = store.findRequest(requestId);
    if (!canSeeRequest(user, request)) throw new NotFoundError();
    return addDetails(request);
  }

  function listRequests(user, enterpriseId, query) {
    const { role } = services.members.requireMember(user, enterpriseId);
    const view = query.view === 'all' && role !== 'admin' ? 'involved' : query.view;
    return pageNewestFirst(
      query,
      (page) => store.listRequests(view, { enterpriseId, userId: user.id, ...page }),
      addDetails,
    );
  }

  function createRequest(user, enterpriseId, { attachments, approverIds, ...input }) {
    services.members.requireMember(user, enterpriseId);
    const id = createId();
    store.insertRequest({
      ...input,
      ...services.leave.resolveLeaveRange(enterpriseId, user.id, input),
      id,
      enterpriseId,
      requesterId: user.id,
      createdAt: toIso(clock.now()),
    });
    services.files.setAttachedFiles(user, { recordType: 'request', recordId: id, fileIds: attachments });
    return services.approvals.startApproval(user, store.findRequest(id), approverIds);
  }

  /** What the request form starts from: the caller's schedule, and last time's approvers who are still members. */
  function getFormDefaults(user, enterpriseId) {
    const [lastRequest] = listRequests(user, enterpriseId, { view: 'submitted', limit: 1 }).items;
    const approvers = (lastRequest?.steps ?? [])
      .filter(
        ({ approverId }) => approverId !== user.id && services.members.findMember(enterpriseId, approverId),
      )
      .map((step) => ({ userId: step.approverId, name: step.approverName }));
    return { approvers, schedule: services.workSchedules.getSchedule(enterpriseId, user.id) };
  }

  return { viewRequest, listRequests, createRequest, getFormDefaults };
}
