import { foldSearchText } from '@daybench/rules/searchText';

// For FTS5 tables with tokenize = 'unicode61'. Text and query are folded alike, and each Han character
// becomes its own token, so that a phrase finds a Chinese word of any length inside a sentence.

export function toIndexedText(text) {
  return foldSearchText(text).replace(/\p{Script=Han}/gu, ' $& ');
}

/** Returns a MATCH expression that requires every word of `query` as a prefix, or null if it has no word. */
export function toMatchQuery(query) {
  const phrases = query.split(/\s+/).map(toIndexedText).filter(Boolean);
  return phrases.length > 0 ? phrases.map((phrase) => `"${phrase}"*`).join(' ') : null;
}
