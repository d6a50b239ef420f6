import { useProvider } from '../../provider/providerResources';
import { useTicketActions } from '../../tickets/useTicketActions';
import { ScrollContent } from '../ui/ScrollContent';
import { PaymentPanel } from './PaymentPanel';
import { TicketActionDialog } from './TicketActionDialog';
import { TicketFacts } from './TicketFacts';
import { TicketFooter } from './TicketFooter';
import { TicketLinks } from './TicketLinks';
import { TicketLog } from './TicketLog';
import { TicketProgress } from './TicketProgress';

export function TicketContent({ ticket, onChanged, onRefresh }) {
  const provider = useProvider().data?.provider;
  const { buttons, submission, dialogButton, closeDialog } = useTicketActions(ticket, onChanged);
  const footerButtons = buttons.filter((button) => !button.icon);
  const rowButtons = buttons.filter((button) => button.icon);
  const hasFooter = footerButtons.length > 0 || Boolean(submission.error);

  return (
    <ScrollContent
      footer={hasFooter && <TicketFooter buttons={footerButtons} submission={submission} />}
      onRefresh={onRefresh}
    >
      <TicketProgress ticket={ticket} isProviderMissing={provider === null} />
      {ticket.quoteCents !== null && <PaymentPanel ticket={ticket} provider={provider} />}
      <TicketFacts ticket={ticket} providerName={provider?.name} />
      <TicketLinks ticket={ticket} providerName={provider?.name} buttons={rowButtons} />
      <TicketLog log={ticket.log} />
      {dialogButton && (
        <TicketActionDialog
          ticket={ticket}
          button={dialogButton}
          currency={ticket.currency ?? provider?.currency}
          onChanged={onChanged}
          onClose={closeDialog}
        />
      )}
    </ScrollContent>
  );
}
