import { useTranslation } from 'react-i18next';
import { openTicketChat } from '../../api/serviceTicketApi';
import { useOpenChat } from '../../chats/useOpenChat';
import { ActionButton } from '../ui/ActionButton';
import { SubmitError } from '../ui/SubmitError';

export function TicketChatButton({ ticket }) {
  const { t } = useTranslation();
  const chat = useOpenChat(() => openTicketChat(ticket.id));
  const isCustomer = ticket.viewerRoles.includes('customer');
  if (isCustomer && !ticket.agentId) return null;
  return (
    <>
      <SubmitError submission={chat} />
      <ActionButton
        variant="secondary"
        icon="message-text-outline"
        label={t(isCustomer ? 'tickets.chatWithAgent' : 'tickets.chatWithCustomer')}
        isBusy={chat.isSubmitting}
        onPress={chat.submit}
      />
    </>
  );
}
