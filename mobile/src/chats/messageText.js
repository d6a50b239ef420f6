// Stops at Chinese text, which follows a link without a space, and leaves out closing punctuation.
const LINK_PATTERN = 'https?://[^\\s<>"\\u3000-\\u9fff\\uff00-\\uffef]*[\\w/=#-]';

const escapePattern = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Splits `body` into parts: `{ text }`, `{ text, isLink }`, or `{ text, userId }` for the @name of one of `members`. */
export function splitMessageText(body, members) {
  // Longest first, so that '@Li Wei' is not read as '@Li'.
  const mentionPatterns = members
    .map(({ name }) => `@${escapePattern(name)}(?![A-Za-z])`)
    .sort((first, second) => second.length - first.length);

  function describePart(text, index) {
    if (index % 2 === 0) return { text };
    const member = members.find(({ name }) => `@${name}` === text);
    return member ? { text, userId: member.userId } : { text, isLink: true };
  }

  return body
    .split(new RegExp(`(${[LINK_PATTERN, ...mentionPatterns].join('|')})`))
    .map(describePart)
    .filter(({ text }) => text);
}

/** Members who share a name are all mentioned by it. */
export function listMentionIds(body, members) {
  if (!body.includes('@')) return [];
  const mentions = splitMessageText(body, members).filter(({ userId }) => userId);
  return members
    .filter(({ name }) => mentions.some(({ text }) => text === `@${name}`))
    .map(({ userId }) => userId);
}

/** Returns what follows an '@' that `text` ends in, or undefined. The '@' of an e-mail address does not count. */
export function findMentionQuery(text) {
  return text.match(/(?:^|[^\w.])[@＠]([^\s@＠]{0,30})$/)?.[1];
}

export function completeMention(text, name) {
  return `${text.slice(0, -findMentionQuery(text).length - 1)}@${name} `;
}

/** One line that stands for a message or for its summary. */
export function describeMessage({ body, attachment, deletedAt }, t) {
  if (deletedAt) return t('chats.deleted');
  if (body) return body.replace(/\s+/g, ' ');
  return attachment.kind === 'file' ? attachment.name : t(`chats.attachmentKinds.${attachment.kind}`);
}
