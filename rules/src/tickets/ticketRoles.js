// A `viewer` is `{ userId, customerRole, providerRole }`: a person's membership roles in the ticket's
// enterprise and in the provider, each undefined without an active membership.

const STAFF_ROLES = ['admin', 'agent'];

/** Lists the roles through which `viewer` sees `ticket`. A 'candidate' is staff who could claim it. */
export function listTicketRoles(ticket, { userId, customerRole, providerRole }) {
  const isStaff = STAFF_ROLES.includes(providerRole);
  const roles = [];
  if (customerRole === 'admin' || (customerRole && ticket.requesterId === userId)) roles.push('customer');
  if (isStaff && ticket.agentId === userId) roles.push('agent');
  if (isStaff && ticket.agentId === null) roles.push('candidate');
  if (providerRole === 'admin') roles.push('providerAdmin');
  return roles;
}

export function getRoleSide(role) {
  return role === 'customer' ? 'customer' : 'provider';
}
