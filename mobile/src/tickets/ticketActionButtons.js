import { listOpenTransitions } from '@daybench/rules/tickets/ticketTransitions';

/** Every action of the transition table, most prominent first. One with an `icon` is a row, not a footer button. */
const ACTION_BUTTONS = [
  { action: 'quote' },
  { action: 'pay' },
  { action: 'setVisit', icon: 'calendar-clock-outline' },
  { action: 'start' },
  { action: 'finish' },
  { action: 'acceptSplit' },
  { action: 'confirm' },
  { action: 'orderRework' },
  { action: 'offerSplit' },
  { action: 'rate' },
  { action: 'claim' },
  { action: 'startRemoteSession' },
  { action: 'dispute', isDestructive: true },
  { action: 'addNote', icon: 'note-edit-outline' },
  { action: 'assign', icon: 'account-arrow-right-outline' },
  { action: 'cancel', icon: 'close-circle-outline', isDestructive: true },
];

function getVariation(action, { status, paymentStatus, visitStart }) {
  if (action === 'quote' && status === 'quoted') return { labelName: 'changeQuote', icon: 'pencil-outline' };
  if (action === 'setVisit' && visitStart) return { labelName: 'changeVisit' };
  // Once an on-site ticket is paid, its visit is the next step.
  if (action === 'setVisit' && status === 'paid') return { icon: null };
  // In a dispute, the refund is one of three equal ways out.
  if (action === 'cancel' && status === 'disputed') return { labelName: 'refund', icon: null };
  if (action === 'cancel' && paymentStatus === 'held') return { labelName: 'refund' };
  return {};
}

/** Lists the actions open to the viewer now, as `{ action, label, icon, isDestructive }`. */
export function listActionButtons(ticket, now, t) {
  const openActions = listOpenTransitions(ticket, ticket.viewerRoles, now).map(({ action }) => action);
  return ACTION_BUTTONS.filter(({ action }) => openActions.includes(action)).map((button) => {
    const { labelName = button.action, ...variation } = getVariation(button.action, ticket);
    return { ...button, ...variation, label: t(`tickets.actions.${labelName}`) };
  });
}
