/** A title that reads the same in every language. */
export function formatTicketTitle({ number, device }) {
  return `#${number} ${device}`;
}
