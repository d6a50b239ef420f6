import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { LOCALES } from '../src/locales.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const PLURAL_SUFFIX_PATTERN = /_(one|many|other)$/;

const CATALOGS = {
  app: {
    localeDirectories: ['rules/locales', 'mobile/src/i18n/locales'],
    sourceDirectories: ['mobile/app', 'mobile/src', 'rules/src'],
    findKeys: (source) =>
      [...source.matchAll(/(?:\bt\(|Key: |'(?=validation\.))\s*'?(\w+(?:\.\w+)+)'/g)].map(
        (match) => match[1],
      ),
  },
  server: {
    localeDirectories: ['rules/locales', 'server/locales'],
    sourceDirectories: ['server/src'],
    findKeys: (source) =>
      [...source.matchAll(/new (?:(?:Api|Field)Error\([^,]+,|(?:Forbidden|Conflict)Error\()\s*'(\w+)'/g)].map(
        (match) => `errors.${match[1]}`,
      ),
  },
};

const STYLE_RULES = [
  { locale: 'fr', fault: 'straight quote or three full stops', pattern: /['"]|\.{3}/ },
  {
    locale: 'fr',
    fault: 'high punctuation without a no-break space',
    pattern: /[\S ][;?!»]|[\S ]:(\s|$)|«[\S ]/,
  },
  {
    locale: 'fr',
    fault: '"de" that a name may have to elide',
    pattern: /\bde \{\{(name|actor|host|requester|customer|enterprise)/,
  },
  { locale: 'zh-Hans', fault: 'half-width punctuation', pattern: /\p{Script=Han}[,;:?!()]/u },
  { locale: 'zh-Hant', fault: 'half-width punctuation', pattern: /\p{Script=Han}[,;:?!()]/u },
  {
    locale: 'zh-Hant',
    fault: 'mainland word or quotation mark',
    pattern:
      /[“”]|審批|報銷|考勤|日程|視頻|信息|網絡|軟件|硬件|服務器|默認|設置|用戶|賬|打印|屏幕|搜索|郵箱|短信|二維碼|加載|鏈接|數據|創建|導出|導入|添加/,
  },
];

function readFiles(directory, namePattern) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((name) => namePattern.test(name))
    .map((name) => readFileSync(path.join(ROOT_DIRECTORY, directory, name), 'utf8'));
}

function flattenStrings(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

/** Maps each key, without its plural suffix, to the sorted names of its placeholders. */
function mapPlaceholders(entries) {
  const listPlaceholders = (text) => [...new Set(text.match(/(?<=\{\{)\w+/g))].sort();
  return Object.fromEntries(
    entries.map(([key, text]) => [key.replace(PLURAL_SUFFIX_PATTERN, ''), listPlaceholders(text)]),
  );
}

describe.each(Object.entries(CATALOGS))(
  '%s strings',
  (name, { localeDirectories, sourceDirectories, findKeys }) => {
    const loadEntries = (locale) =>
      localeDirectories
        .flatMap((directory) => readFiles(`${directory}/${locale}`, /\.json$/))
        .flatMap((text) => flattenStrings(JSON.parse(text)));

    test.each(LOCALES.filter((locale) => locale !== 'en'))(
      '%s has the keys and placeholders of English',
      (locale) => {
        expect(mapPlaceholders(loadEntries(locale))).toEqual(mapPlaceholders(loadEntries('en')));
      },
    );

    test.each(LOCALES)('%s has every plural form of its language', (locale) => {
      const keys = loadEntries(locale).map(([key]) => key);
      const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
      const expectedKeys = keys
        .filter((key) => PLURAL_SUFFIX_PATTERN.test(key))
        .flatMap((key) =>
          pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
        );
      expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
    });

    test.each(STYLE_RULES)('$locale has no $fault', ({ locale, pattern }) => {
      expect(loadEntries(locale).filter(([, text]) => pattern.test(text))).toEqual([]);
    });

    test('no key is defined in two files', () => {
      const keys = loadEntries('en').map(([key]) => key);
      expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
    });

    test('every literal key in the source is defined', () => {
      const definedKeys = mapPlaceholders(loadEntries('en'));
      const usedKeys = sourceDirectories
        .flatMap((directory) => readFiles(directory, /(?<!\.test)\.jsx?$/))
        .flatMap(findKeys);
      expect(usedKeys).not.toEqual([]);
      expect(usedKeys.filter((key) => !(key in definedKeys))).toEqual([]);
    });
  },
);
