import { expect, test } from 'vitest';
import { completeMention, findMentionQuery, listMentionIds, splitMessageText } from './messageText';
import { buildSearchExcerpt } from './searchExcerpt';

const MEMBERS = [
  { userId: 'li', name: 'Li' },
  { userId: 'liWei', name: 'Li Wei (IT)' },
  { userId: 'chen', name: '陈伟' },
];

test.each([
  ['Ask @Li Wei (IT) first', ['liWei']],
  ['请@陈伟看一下, @Li', ['li', 'chen']],
  ['@Lionel is away', []],
])('%s mentions %j', (body, expectedIds) => {
  expect(listMentionIds(body, MEMBERS)).toEqual(expectedIds);
});

test.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['请看https://example.com/plan，谢谢', ['https://example.com/plan']],
  ['javascript:alert(1)', []],
])('%s has the links %j', (body, expectedLinks) => {
  const links = splitMessageText(body, []).filter(({ isLink }) => isLink);
  expect(links.map(({ text }) => text)).toEqual(expectedLinks);
});

test('an e-mail address starts no mention', () => {
  expect(findMentionQuery('Write to li@exam')).toBeUndefined();
});

test('a mention typed with a full-width sign is completed', () => {
  expect(completeMention('请＠陈', '陈伟')).toBe('请@陈伟 ');
});

test.each([
  ['L’œuvre d’Hélène', 'helene', { before: 'L’œuvre d’', match: 'Hélène', after: '' }],
  ['请把报销单发给我', '报销', { before: '请把', match: '报销', after: '单发给我' }],
])('the excerpt of %s marks %s', (text, query, expected) => {
  expect(buildSearchExcerpt(text, query)).toEqual(expected);
});
