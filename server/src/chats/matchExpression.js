import { toIndexedText } from '../platform/fullTextSearch.js';

const MIN_PREFIX_LENGTH = 3;
const MAX_COMPLETION_COUNT = 100;

/** Starts the token that names an entry's chat. No word has it: folding removes private-use characters. */
export const CHAT_TOKEN_PREFIX = '\uE000';

// For a prefix query, FTS5 merges every entry of every matching term before it returns a row: 30 ms for a common
// word in a million messages. A query that names those terms is read lazily, and stops at the end of the page.
function buildPhraseExpression(phrase, listTerms) {
  const tokens = phrase.split(/ +/);
  const prefix = tokens.pop();
  if (prefix.length < MIN_PREFIX_LENGTH) return `"${phrase}"`;
  const terms = listTerms(prefix, MAX_COMPLETION_COUNT + 1);
  if (terms.length === 0 || terms.length > MAX_COMPLETION_COUNT) return `"${phrase}"*`;
  return terms.map((term) => `"${[...tokens, term].join(' ')}"`).join(' OR ');
}

/**
 * Returns a MATCH expression that requires every word of `query`, or null if it has no word.
 * `listTerms(prefix, maxCount)` lists the indexed terms that start with `prefix`.
 */
export function buildMatchExpression({ query, chatId }, listTerms) {
  const phrases = query
    .split(/\s+/)
    .map((word) => toIndexedText(word).trim())
    .filter(Boolean);
  if (phrases.length === 0) return null;
  const conditions = [...new Set(phrases)].map((phrase) => `(${buildPhraseExpression(phrase, listTerms)})`);
  if (chatId) conditions.push(CHAT_TOKEN_PREFIX + chatId);
  return conditions.join(' AND ');
}
