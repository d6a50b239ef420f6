import { ConflictError, NotFoundError } from '../platform/errors.js';
import { pageNewestFirst } from '../platform/paging.js';
import { createInvitationStore } from './invitationStore.js';

function toInviteeView({ email, phone, mailedAt, ...invitation }) {
  return invitation;
}

/** The invited person's side. An invitation belongs to the account that has its e-mail address or phone number. */
export function createInviteeService({ database, hooks, services }) {
  const store = createInvitationStore(database);

  // Joining by code also takes up the invitation, with its department and title.
  hooks.on('member.joined', ({ enterpriseId, userId }) => {
    const user = services.users.getUser(userId);
    const invitation = store.findForInvitee(enterpriseId, user);
    if (!invitation) return;
    const { departmentId, title } = invitation;
    services.memberships.applyChanges(enterpriseId, userId, {
      ...(departmentId && { departmentId }),
      ...(title && { title }),
    });
    store.deleteInvitation(invitation.id);
    services.invitations.publishInvitation(invitation);
  });
  // A remaining invitation would let a removed person back in.
  hooks.on('member.left', ({ enterpriseId, userId }) =>
    store.deleteForInvitee(enterpriseId, services.users.getUser(userId)),
  );

  function listInvitations(user, query) {
    const invitee = services.users.getUser(user.id);
    return pageNewestFirst(query, (page) => store.listReceivedInvitations(invitee, page), toInviteeView);
  }

  function requirePendingInvitation(user, invitationId) {
    const invitee = services.users.getUser(user.id);
    const invitation = store.findInvitation(invitationId);
    if (!['email', 'phone'].some((kind) => invitee[kind] && invitee[kind] === invitation?.[kind]))
      throw new NotFoundError();
    if (invitation.status !== 'pending') throw new ConflictError();
    return invitation;
  }

  /** Answers with the enterprise. */
  function acceptInvitation(user, invitationId) {
    const { enterpriseId } = requirePendingInvitation(user, invitationId);
    if (!services.members.findMember(enterpriseId, user.id))
      services.members.addMember(enterpriseId, user, 'member');
    return services.enterprises.viewEnterprise(user, enterpriseId);
  }

  /** The invitation stays, so that importing the same file again does not invite the person again. */
  function declineInvitation(user, invitationId) {
    const invitation = { ...requirePendingInvitation(user, invitationId), status: 'declined' };
    store.updateInvitation(invitation);
    return toInviteeView(services.invitations.publishInvitation(invitation));
  }

  return {
    hasPendingInvitation: store.hasPendingInvitation,
    listInvitations,
    acceptInvitation,
    declineInvitation,
  };
}
