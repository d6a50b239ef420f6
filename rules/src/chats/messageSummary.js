export const EXCERPT_LENGTH = 120;

/** The short form of a message, as quoted by a reply and previewed in the list of chats. */
export function summarizeMessage({
  id,
  sequence,
  senderId,
  senderName,
  sentAt,
  body,
  attachment,
  deletedAt,
}) {
  return {
    id,
    sequence,
    senderId,
    senderName,
    sentAt,
    body: body.length > EXCERPT_LENGTH ? [...body].slice(0, EXCERPT_LENGTH).join('') : body,
    attachment: attachment && { kind: attachment.kind, name: attachment.name },
    deletedAt,
  };
}
