/**
 * Divides the recipients of `message` by their read cursors. The recipients are the current `members`, other
 * than the sender, who had joined before it was sent.
 */
export function splitRecipients(message, members) {
  const readers = [];
  const nonReaders = [];
  for (const member of members) {
    if (member.userId === message.senderId || member.joinedSequence >= message.sequence) continue;
    (member.readSequence >= message.sequence ? readers : nonReaders).push(member);
  }
  return { readers, nonReaders };
}
