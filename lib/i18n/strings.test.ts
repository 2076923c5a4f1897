import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { i18n } from '.';
import { LANGUAGES, pickLanguage } from './languages';

const flatten = (tree: object, prefix = ''): [string, string][] =>
  Object.entries(tree ?? {}).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const stringsIn = (language: string) => new Map(flatten(i18n.getResourceBundle(language, 'translation')));
const placeholdersOf = (text = '') => [...new Set(text.match(/\{\{[^}]*\}\}/g))].sort().join();
const english = stringsIn('en');

describe.each(LANGUAGES)('%s', (language) => {
  const strings = stringsIn(language);

  test('has every string, and none that English lacks', () => {
    expect([...english.keys()].filter((key) => !strings.get(key)?.trim())).toEqual([]);
    expect([...strings.keys()].filter((key) => !english.has(key))).toEqual([]);
  });

  test('has the plural form of every count up to 100,000', () => {
    const rules = new Intl.PluralRules(language);
    const forms = [...new Set([0, 1, 2, 5, 21, 1000, 100_000].map((count) => rules.select(count)))];
    const stems = [...strings.keys()].flatMap((key) => /^(.*)_(one|other)$/.exec(key)?.[1] ?? []);
    expect(stems.flatMap((stem) => forms.map((form) => `${stem}_${form}`)).filter((key) => !strings.has(key))).toEqual(
      [],
    );
  });

  test('keeps every placeholder', () => {
    expect([...strings].filter(([key, text]) => placeholdersOf(text) !== placeholdersOf(english.get(key)))).toEqual([]);
  });
});

test('every Problem has a message', () => {
  const sources = ['app', 'components', 'engine', 'hooks', 'lib'].flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
      .map((name) => readFileSync(`${folder}/${name}`, 'utf8')),
  );
  // The first argument may choose between several codes.
  const codes = sources
    .flatMap((source) => source.match(/new Problem\([^,;{]*/g) ?? [])
    .flatMap((call) => call.match(/(?<=')\w+\.[\w.]+(?=')/g) ?? []);
  const keys = codes.map((code) => code.replace('.', '.problems.'));
  expect(keys).toContain('pro.problems.required');
  expect(keys.filter((key) => !english.has(key) && !english.has(`${key}_other`))).toEqual([]);
});

test('the app starts in the first of the device’s languages that it has', () => {
  expect([['ja-JP', 'de-AT', 'en'], ['pt-PT'], ['ja']].map(pickLanguage)).toEqual(['de', 'pt-BR', 'en']);
});
