import { useMarkRecordRead } from '../../notifications/useMarkRecordRead';
import { useTicket } from '../../tickets/ticketResources';
import { ResourceContent } from '../ui/ResourceContent';
import { TicketContent } from './TicketContent';

export function TicketDetail({ ticketId }) {
  const resource = useTicket(ticketId);
  useMarkRecordRead(`/tickets/${ticketId}`);
  return (
    <ResourceContent resource={resource}>
      {(ticket) => <TicketContent ticket={ticket} onChanged={resource.setData} onRefresh={resource.reload} />}
    </ResourceContent>
  );
}
