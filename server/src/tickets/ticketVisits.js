import { createTicketStore } from './ticketStore.js';

function toScheduleEntry({ id, visitStart, visitEnd, address }, title) {
  return {
    kind: 'visit',
    id,
    title,
    start: visitStart,
    end: visitEnd,
    place: address,
    path: `/tickets/${id}`,
  };
}

/** Puts a ticket's visit on the requester's schedule in the customer, and on the agent's in the provider. */
export function registerTicketVisits({ database, hooks, services }) {
  const store = createTicketStore(database);

  hooks.on('schedule.list', ({ user, enterpriseId, start, end }) => {
    const filter = { userId: user.id, start, end };
    const requested = store
      .listRequesterVisits(filter)
      .filter((ticket) => ticket.enterpriseId === enterpriseId);
    const isAgentSchedule = services.provider.findStaffMember(user.id)?.enterpriseId === enterpriseId;
    const assigned = isAgentSchedule ? store.listAgentVisits(filter) : [];
    return [
      ...requested.map((ticket) => toScheduleEntry(ticket, ticket.device)),
      ...assigned.map((ticket) => toScheduleEntry(ticket, `${ticket.enterpriseName} · ${ticket.device}`)),
    ];
  });
}
