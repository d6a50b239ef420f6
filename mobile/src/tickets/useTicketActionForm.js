import { TICKET_ACTIONS } from '@daybench/rules/tickets/ticketSchemas';
import { useTranslation } from 'react-i18next';
import { sendTicketAction } from '../api/serviceTicketApi';
import { useServerForm } from '../data/useServerForm';

/**
 * The form of a ticket action's dialog. The first argument is the dialog's props, and `attachments` holds the
 * action's photos. Returns `{ form, dialogProps }`, where `dialogProps` are for FormDialog.
 */
export function useTicketActionForm({ ticket, button, onChanged, onClose }, { attachments, ...formOptions }) {
  const { t } = useTranslation();
  const { action, label, isDestructive } = button;
  const form = useServerForm({
    ...formOptions,
    schema: TICKET_ACTIONS[action].schema,
    action: async (input) =>
      sendTicketAction(ticket.id, action, { ...input, photos: await attachments?.getFileIds() }),
    onSuccess: (changedTicket) => onChanged(changedTicket).then(onClose),
  });
  const submitLabel = t(`tickets.submitLabels.${action}`);
  return { form, dialogProps: { form, title: label, submitLabel, isDestructive, onClose } };
}
