import { expect } from 'vitest';
import { test } from '../../test/fixtures.js';

test.for([
  ['/time-zones', 'en', 'new york', 'America/New_York'],
  ['/time-zones', 'zh-Hans', '中国', 'Asia/Shanghai'],
  ['/time-zones', 'zh-Hant', '台北', 'Asia/Taipei'],
  ['/currencies', 'fr', 'franc suisse', 'CHF'],
  ['/currencies', 'zh-Hans', '人民币', 'CNY'],
  ['/currencies', 'en', 'twd', 'TWD'],
])('a search of %s in %s for %s finds %s', async ([path, locale, text, id], { alice }) => {
  const { items } = await alice.get(`${path}?q=${text}&limit=5`, { 'Accept-Language': locale });
  expect(items.map((item) => item.id)).toContain(id);
});
