/** The title as it is stored, for readers of any language. */
export function formatTicketTitle({ number, device }) {
  return `#${number} ${device}`;
}

export function localizeTicketTitle(title, t) {
  return title.replace('#', t('numberSign'));
}
