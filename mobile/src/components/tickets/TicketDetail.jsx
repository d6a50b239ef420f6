import { useTicket } from '../../tickets/ticketResources';
import { ResourceContent } from '../ui/ResourceContent';
import { TicketContent } from './TicketContent';

export function TicketDetail({ ticketId }) {
  const resource = useTicket(ticketId);
  return (
    <ResourceContent resource={resource}>
      {(ticket) => <TicketContent ticket={ticket} onChanged={resource.setData} onRefresh={resource.reload} />}
    </ResourceContent>
  );
}
