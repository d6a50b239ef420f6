import { foldSearchText } from '@daybench/rules/searchText';

const HAN_PATTERN = /\p{Script=Han}/u;
const WORD_PATTERN = /\p{Script=Han}+|[^\p{Script=Han} ]+/gu;

export function isHanTerm(term) {
  return HAN_PATTERN.test(term);
}

/** Chinese has no spaces, so a run of it gives each character and each pair of adjacent characters. */
function splitHanRun(run) {
  const characters = [...run];
  return [...characters, ...characters.slice(1).map((character, index) => characters[index] + character)];
}

/** Returns `tokenize(text)`, which lists the distinct search terms of `text`, without `stopWords`. */
export function createTokenizer(stopWords) {
  const foldedStopWords = new Set(stopWords.map(foldSearchText));
  const hanStopWords = stopWords.filter(isHanTerm).sort((first, second) => second.length - first.length);
  const hanStopPattern = new RegExp(hanStopWords.join('|'), 'g');

  return function tokenize(text) {
    // Hyphens are dropped first, so that 'Wi-Fi' equals 'wifi' and 'e-mail' equals 'email'.
    const foldedText = foldSearchText(text.replace(/[-\u2010\u2011]/g, ''));
    const words = foldedText.replace(hanStopPattern, ' ').match(WORD_PATTERN) ?? [];
    const terms = words
      .filter((word) => !foldedStopWords.has(word))
      .flatMap((word) => (isHanTerm(word) ? splitHanRun(word) : word.replace(/(?<=...)s$/, '')));
    return [...new Set(terms)];
  };
}
