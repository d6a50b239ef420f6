import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sendTicketAction, startRemoteSession } from '../api/serviceTicketApi';
import { useSubmit } from '../data/useSubmit';
import { confirmAction } from '../feedback/confirmation';
import { useFormatter } from '../i18n/useFormatter';
import { openCallScreen } from '../meetings/useStartCall';
import { useNow } from '../session/serverClock';
import { listActionButtons } from './ticketActionButtons';

/** Returns the ticket's `buttons` with their `onPress`. An action that needs input sets `dialogButton`. */
export function useTicketActions(ticket, onChanged) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const now = useNow();
  const [dialogButton, setDialogButton] = useState(null);
  const submission = useSubmit(sendAction);

  async function sendAction({ action, input }) {
    if (action === 'startRemoteSession') openCallScreen((await startRemoteSession(ticket.id)).id);
    else await onChanged(await sendTicketAction(ticket.id, action, input));
  }

  /** The amounts are read before the question, so that the server checks exactly what the customer saw. */
  async function confirmPayment({ action, label }, input) {
    const { quoteCents, splitRefundCents, currency } = ticket;
    const message = t(`tickets.questions.${action}`, {
      amount: formatMoney(quoteCents, currency),
      refund: formatMoney(splitRefundCents, currency),
      remainder: formatMoney(quoteCents - splitRefundCents, currency),
    });
    const confirmLabel = t(`tickets.submitLabels.${action}`);
    if (await confirmAction({ title: label, message, confirmLabel })) submission.submit({ action, input });
  }

  function pressButton(button) {
    submission.clearError();
    switch (button.action) {
      case 'claim':
      case 'start':
      case 'startRemoteSession':
        return submission.submit({ action: button.action });
      case 'pay':
        return confirmPayment(button, { quoteCents: ticket.quoteCents });
      case 'acceptSplit':
        return confirmPayment(button, { refundCents: ticket.splitRefundCents });
      case 'confirm':
        return confirmPayment(button);
      default:
        return setDialogButton(button);
    }
  }

  return {
    buttons: listActionButtons(ticket, now, t).map((button) => ({
      ...button,
      onPress: () => pressButton(button),
    })),
    submission,
    dialogButton,
    closeDialog: () => setDialogButton(null),
  };
}
