import { foldSearchText } from '@daybench/rules/searchText';

const LEADING_CHARACTER_COUNT = 14;
const TRAILING_CHARACTER_COUNT = 100;

/** Returns `{ before, match, after }` around the longest word of `query` in `text`, compared as search does. */
export function buildSearchExcerpt(text, query) {
  const [term] = foldSearchText(query)
    .split(' ')
    .sort((first, second) => second.length - first.length);
  const characters = [...text];
  // For each code unit of foldedText, the index of the character that it came from.
  const sourceIndexes = [];
  let foldedText = '';
  for (const [index, character] of characters.entries()) {
    foldedText += foldSearchText(character) || ' ';
    while (sourceIndexes.length < foldedText.length) sourceIndexes.push(index);
    if (foldedText.endsWith(term)) break;
  }

  const offset = term ? foldedText.indexOf(term) : -1;
  const [start, end] =
    offset < 0 ? [0, 0] : [sourceIndexes[offset], sourceIndexes[offset + term.length - 1] + 1];
  const excerptStart = Math.max(0, start - LEADING_CHARACTER_COUNT);
  return {
    before: (excerptStart > 0 ? '…' : '') + characters.slice(excerptStart, start).join(''),
    match: characters.slice(start, end).join(''),
    after: characters.slice(end, end + TRAILING_CHARACTER_COUNT).join(''),
  };
}
