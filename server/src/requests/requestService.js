import { toIso } from '@daybench/rules/time';
import { ConflictError, ForbiddenError } from '../platform/errors.js';
import { createId } from '../platform/ids.js';
import { createRequestStore } from './requestStore.js';

/** The requester's side: writing a request, keeping it as a draft, and submitting it. */
export function createRequestService({ database, clock, hooks, realtime, services }) {
  const store = createRequestStore(database);

  hooks.on('member.left', ({ enterpriseId, userId }) => {
    for (const requestId of store.listDraftIds(enterpriseId, userId)) removeDraft(requestId);
  });

  /**
   * Each type's service has `deriveFields(request)`, which returns the stored values that follow from the input,
   * and may have `assertSubmittable(request)` for the rules that a draft is exempt from.
   */
  function getTypeService(type) {
    const { leave, overtime, expenses, corrections } = services;
    return { leave, overtime, expense: expenses, correction: corrections }[type];
  }

  function removeDraft(requestId) {
    services.files.linkFiles('request', requestId, []);
    store.deleteDraft(requestId);
  }

  function requireOwnDraft(user, requestId) {
    const request = services.requestViews.requireRequest(user, requestId);
    if (request.requesterId !== user.id) throw new ForbiddenError();
    if (request.status !== 'draft') throw new ConflictError();
    return request;
  }

  /** Stores `input` as the draft `id`, then submits it unless its `status` is 'draft'. */
  function saveRequest(user, { id, enterpriseId, createdAt }, input) {
    const typeService = getTypeService(input.type);
    const givenFields = { ...input, id, enterpriseId, requesterId: user.id, createdAt };
    const request = { ...givenFields, ...typeService.deriveFields(givenFields) };
    store.saveDraft(request);
    services.files.setAttachedFiles(user, {
      recordType: 'request',
      recordId: id,
      fileIds: input.attachments,
    });
    if (input.status === 'draft') return services.requestEvents.publishChange(user, id);

    typeService.assertSubmittable?.(request);
    return services.approvals.startApproval(user, request);
  }

  function createRequest(user, enterpriseId, input) {
    services.members.requireMember(user, enterpriseId);
    return saveRequest(user, { id: createId(), enterpriseId, createdAt: toIso(clock.now()) }, input);
  }

  function replaceDraft(user, requestId, input) {
    return saveRequest(user, requireOwnDraft(user, requestId), input);
  }

  function deleteDraft(user, requestId) {
    const { enterpriseId } = requireOwnDraft(user, requestId);
    removeDraft(requestId);
    realtime.publishEvent([user.id], 'request.deleted', { id: requestId, enterpriseId });
  }

  /** What the form of a request of `type` starts from. */
  function getFormDefaults(user, enterpriseId, type) {
    services.members.requireMember(user, enterpriseId);
    const request = { enterpriseId, requesterId: user.id, type };
    return {
      ...services.approverRules.proposeApprovers(request),
      suggestedApprovers: services.approverRules.listSuggestedApprovers(request),
      schedule: services.workSchedules.getSchedule(enterpriseId, user.id),
    };
  }

  return { createRequest, replaceDraft, deleteDraft, getFormDefaults };
}
