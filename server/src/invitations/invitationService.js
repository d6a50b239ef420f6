import { MAX_INVITATION_COUNT } from '@daybench/rules/invitations/invitationSchemas';
import { toIso } from '@daybench/rules/time';
import { encodeSearchTerms } from '../members/nameSearch.js';
import { ApiError, ConflictError, FieldError, NotFoundError } from '../platform/errors.js';
import { parseIdentifier } from '../platform/identifiers.js';
import { createId } from '../platform/ids.js';
import { pageNewestFirst } from '../platform/paging.js';
import { findTimeZoneCountry } from '../users/phoneNumbers.js';
import { createInvitationStore } from './invitationStore.js';

/** The admin's side of invitations. A `person` is `{ name, email, phone, departmentId, title }`, each nullable. */
export function createInvitationService({ database, clock, hooks, realtime, services }) {
  const store = createInvitationStore(database);

  hooks.on('enterprise.closing', ({ enterpriseId }) => store.deleteForEnterprise(enterpriseId));

  function listAccountIds(person) {
    return ['email', 'phone'].flatMap(
      (kind) => services.users.findUserByIdentifier({ kind, value: person[kind] })?.id ?? [],
    );
  }

  /** Returns 'member', 'invited', 'former' or 'new'. It tells nothing of accounts outside the enterprise. */
  function getPersonStatus(enterpriseId, person) {
    const statuses = listAccountIds(person).map(
      (userId) => services.members.findCard(enterpriseId, userId)?.status,
    );
    if (statuses.includes('active')) return 'member';
    if (store.isInvited(enterpriseId, person)) return 'invited';
    return statuses.includes('left') ? 'former' : 'new';
  }

  /** Invites `people` on behalf of `sender`, mails as many as the limits allow, and returns the new ids. */
  function addInvitations(sender, enterpriseId, people) {
    if (store.countInvitations(enterpriseId) + people.length > MAX_INVITATION_COUNT)
      throw new ConflictError('tooManyInvitations', { limit: MAX_INVITATION_COUNT });
    const sendMail = services.invitationMail.createMailSender(sender, enterpriseId);
    const createdAt = toIso(clock.now());
    return people.map((person) => {
      const invitation = { ...person, id: createId(), enterpriseId, inviterId: sender.id, createdAt };
      store.insertInvitation({
        ...invitation,
        mailedAt: person.email && sendMail(person.email) ? createdAt : null,
      });
      realtime.publishEvent(listAccountIds(person), 'invitation.updated', { id: invitation.id });
      return invitation.id;
    });
  }

  function invitePerson(user, enterpriseId, { identifier, country, name, title, departmentId = null }) {
    services.members.requireAdmin(user, enterpriseId);
    const { timeZone } = services.enterprises.getEnterprise(enterpriseId);
    const { kind, value } = parseIdentifier(identifier, country ?? findTimeZoneCountry(timeZone));
    if (kind === 'phone' && !services.codes.isSmsEnabled)
      throw new FieldError('identifier', 'smsUnavailable');
    services.departments.assertDepartment(enterpriseId, departmentId, 'departmentId');
    const person = {
      name: name || null,
      email: null,
      phone: null,
      [kind]: value,
      departmentId,
      title: title || null,
    };
    const status = getPersonStatus(enterpriseId, person);
    if (status === 'member') throw new ConflictError('alreadyMember');
    if (status === 'invited') throw new ConflictError('alreadyInvited');
    const [invitationId] = addInvitations(user, enterpriseId, [person]);
    return store.findInvitation(invitationId);
  }

  function listInvitations(user, enterpriseId, query) {
    services.members.requireAdmin(user, enterpriseId);
    const filter = { enterpriseId, terms: encodeSearchTerms(query.q) };
    return pageNewestFirst(query, (page) => store.listSentInvitations({ ...filter, ...page }));
  }

  function requireSentInvitation(user, invitationId) {
    const invitation = store.findInvitation(invitationId);
    if (!invitation || services.members.findMember(invitation.enterpriseId, user.id)?.role !== 'admin')
      throw new NotFoundError();
    return invitation;
  }

  function publishInvitation(invitation) {
    const userIds = [
      ...listAccountIds(invitation),
      ...services.members.listAdminIds(invitation.enterpriseId),
    ];
    realtime.publishEvent(userIds, 'invitation.updated', { id: invitation.id });
    return invitation;
  }

  /** Also reopens a declined invitation. */
  function resendInvitation(user, invitationId) {
    const { email, enterpriseId } = requireSentInvitation(user, invitationId);
    const sendMail = services.invitationMail.createMailSender(user, enterpriseId);
    if (email && !sendMail(email))
      throw new ApiError(429, 'invitationMailLimit', { retryAfterSeconds: 24 * 60 * 60 });
    store.updateInvitation({ id: invitationId, status: 'pending', mailedAt: email && toIso(clock.now()) });
    return publishInvitation(store.findInvitation(invitationId));
  }

  function revokeInvitation(user, invitationId) {
    const invitation = requireSentInvitation(user, invitationId);
    store.deleteInvitation(invitationId);
    return publishInvitation(invitation);
  }

  return {
    getPersonStatus,
    countInvitations: store.countInvitations,
    addInvitations,
    publishInvitation,
    invitePerson,
    listInvitations,
    resendInvitation,
    revokeInvitation,
  };
}
