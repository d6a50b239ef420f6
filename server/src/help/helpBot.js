import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createLibraryLoader } from '../platform/lazyLibrary.js';
import { CATALOGS_DIRECTORY } from '../catalogs/catalogService.js';
import { createTokenizer, isHanTerm } from './tokenizer.js';

const loadMiniSearch = createLibraryLoader('minisearch');

// These values are tuned on bench/helpBot/tuning.json.
const FIELD_BOOSTS = { title: 3, keywords: 2, symptoms: 2, details: 0.3 };
const SINGLE_CHARACTER_BOOST = 0.2;
const TYPO_WEIGHT = 0.7;
const MIN_SCORE = 8;
const CONFIDENT_COVERAGE = 0.6;
const CONFIDENT_SCORE_RATIO = 1.3;
const MIN_CHOICE_SCORE_RATIO = 0.25;
const MIN_ALTERNATIVE_SCORE_RATIO = 0.5;

const TYPO_CANDIDATE_PATTERN = /^[a-z]{4,20}$/;
const EDITS_PER_CHARACTER = 0.18;
// A long description is mostly context, which must not count against a match.
const MAX_COUNTED_UNITS = 10;
const MAX_CHOICE_COUNT = 3;
const MAX_QUERY_TERM_COUNT = 80;

function loadStopWords() {
  const wordsByLocale = JSON.parse(readFileSync(path.join(CATALOGS_DIRECTORY, 'stop-words.json'), 'utf8'));
  return Object.values(wordsByLocale)
    .flat()
    .flatMap((line) => line.split(' '));
}

/** One document holds all four languages, because people mix them: 'Outlook 打不开'. */
function toDocument({ id, title, keywords, symptoms, causes, steps }) {
  const joinTexts = (...texts) => texts.flatMap(Object.values).join(' ');
  return {
    id,
    title: joinTexts(title),
    keywords: joinTexts(keywords),
    symptoms: joinTexts(symptoms),
    details: joinTexts(...causes.map(({ name }) => name), ...steps),
  };
}

/** Counts alphabetic words, and the Chinese characters that are part of a pair. */
function countUnits(terms) {
  const words = terms.filter((term) => term.length > 1);
  return new Set(words.flatMap((word) => (isHanTerm(word) ? [...word] : word))).size;
}

function listLetterSwaps(term) {
  return [...term.slice(1)].map(
    (letter, index) => term.slice(0, index) + letter + term[index] + term.slice(index + 2),
  );
}

export function createHelpBot(articles) {
  const tokenize = createTokenizer(loadStopWords());
  const MiniSearch = loadMiniSearch();
  const index = new MiniSearch({ fields: Object.keys(FIELD_BOOSTS), tokenize });
  index.addAll(articles.map(toDocument));
  const exactOptions = { tokenize: (term) => [term] };
  const isIndexed = (term) => index.search(term, exactOptions).length > 0;
  const isPossibleTypo = (term) => TYPO_CANDIDATE_PATTERN.test(term) && !isIndexed(term);
  // Fuzzy search counts two swapped letters as two edits, which is more than a short word can be allowed.
  const correctLetterSwap = (term) => (isPossibleTypo(term) && listLetterSwaps(term).find(isIndexed)) || term;
  const searchOptions = {
    ...exactOptions,
    boost: FIELD_BOOSTS,
    boostTerm: (term) => (term.length === 1 ? SINGLE_CHARACTER_BOOST : 1),
    prefix: isPossibleTypo,
    fuzzy: (term) => isPossibleTypo(term) && EDITS_PER_CHARACTER,
    maxFuzzy: 2,
    weights: { fuzzy: TYPO_WEIGHT, prefix: TYPO_WEIGHT },
  };

  /** Returns `{ id, score, coverage }`, best first. `coverage` is the share of the question that matched. */
  function rankArticles(question) {
    const terms = tokenize(question).slice(0, MAX_QUERY_TERM_COUNT).map(correctLetterSwap);
    const unitCount = Math.min(countUnits(terms), MAX_COUNTED_UNITS) || 1;
    return index
      .search({ queries: terms }, searchOptions)
      .map(({ id, score, queryTerms }) => {
        const coverage = countUnits(queryTerms) / unitCount;
        // Replaces MiniSearch's own factor, the number of matched terms, which single characters inflate.
        return { id, coverage, score: (score / queryTerms.length) * coverage };
      })
      .sort((first, second) => second.score - first.score);
  }

  /** Returns `{ kind, articleIds }`. `kind` is 'article' when sure of the first, 'choices' or 'unknown'. */
  function answerQuestion(question) {
    const matches = rankArticles(question);
    const [best, runnerUp] = matches;
    if (!best || (best.score < MIN_SCORE && best.coverage < 1)) return { kind: 'unknown', articleIds: [] };
    const isConfident =
      best.coverage >= CONFIDENT_COVERAGE && best.score >= (runnerUp?.score ?? 0) * CONFIDENT_SCORE_RATIO;
    const minScoreRatio = isConfident ? MIN_ALTERNATIVE_SCORE_RATIO : MIN_CHOICE_SCORE_RATIO;
    const choices = matches.filter(({ score }) => score >= best.score * minScoreRatio);
    return {
      kind: isConfident ? 'article' : 'choices',
      articleIds: choices.slice(0, MAX_CHOICE_COUNT).map(({ id }) => id),
    };
  }

  return { answerQuestion };
}
