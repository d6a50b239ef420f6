/**
 * `author` made each record: the requester, creator, owner, sender and host. `participant` is its other party: the
 * approver, assignee, attendee and invitee. `colleague` has no part in any.
 */
export const PARTIES = ['author', 'participant'];
export const PARTIES_AND_ADMIN = [...PARTIES, 'admin'];
export const AUTHOR_AND_ADMIN = ['author', 'admin'];
export const EMPLOYEES = [...PARTIES, 'colleague'];
export const MEMBERS = [...EMPLOYEES, 'admin'];

/** `agent` serves every assigned ticket. `providerMember` works at the provider, but is not an agent. */
export const STAFF = ['agent', 'unassignedAgent', 'providerAdmin'];
export const PROVIDER_MEMBERS = [...STAFF, 'providerMember'];
export const TICKET_VIEWERS = [...AUTHOR_AND_ADMIN, 'agent', 'providerAdmin'];
export const OPEN_TICKET_VIEWERS = [...AUTHOR_AND_ADMIN, ...STAFF];

/** `outsider` is another firm's admin, `removed` a former admin, and `friend` a friend of `author` in no firm. */
export const SIGNED_IN = [...MEMBERS, ...PROVIDER_MEMBERS, 'outsider', 'removed', 'friend'];
export const ROLES = ['signedOut', ...SIGNED_IN];

export function excludeRoles(roles, excludedRoles) {
  return roles.filter((role) => !excludedRoles.includes(role));
}

/** The access of an action that `allowed` may take, on a record that `viewers` see. */
export function allowAmong(viewers, allowed) {
  return { allowed, forbidden: excludeRoles(viewers, allowed) };
}

export const ADMIN_ONLY = allowAmong(MEMBERS, ['admin']);
export const ANY_ACCOUNT = { allowed: SIGNED_IN, isPersonal: true };
