import { LOCALES } from '@daybench/rules/locales';
import { expect, test } from 'vitest';
import articles from '../../catalogs/help-articles.json';
import { createHelpBot } from './helpBot.js';

const { answerQuestion } = createHelpBot(articles);

test.each(LOCALES)('the %s title of each article finds that article first', (locale) => {
  expect(articles.map(({ title }) => answerQuestion(title[locale]).articleIds[0])).toEqual(
    articles.map(({ id }) => id),
  );
});

test.each([
  ['a missing letter', 'forgot my pasword', 'password'],
  ['swapped letters', 'my mosue', 'keyboard-mouse'],
  ['missing accents', 'ecran bleu', 'computer-crash'],
  ['full-width letters', 'ＶＰＮ', 'vpn'],
  ['mixed scripts', 'Excel闪退', 'app-crash'],
])('understands %s', (description, question, articleId) => {
  const { kind, articleIds } = answerQuestion(question);
  expect([kind, articleIds[0]]).toEqual(['article', articleId]);
});

test('offers three choices for a vague question', () => {
  expect(answerQuestion('printer')).toEqual({
    kind: 'choices',
    articleIds: Array(3).fill(expect.stringMatching(/^printer-/)),
  });
});

test.each(['tell me a joke', '明天天气怎么样', '???'])('has no answer to "%s"', (question) => {
  expect(answerQuestion(question)).toEqual({ kind: 'unknown', articleIds: [] });
});
