import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { describe, test } from 'node:test';
import { listFiles, readJsonFile } from '../../dev/stack/files.js';
import { DEFAULT_LANGUAGE, LANGUAGE_CODES } from '../../functions/domain/languages.js';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const CATALOGUES = [
  { localesDirectory: 'src/i18n/locales', sourceDirectory: 'src' },
  { localesDirectory: 'functions/locales', sourceDirectory: 'functions' },
];

function readSource(directory) {
  const paths = listFiles(directory).filter((path) => path.endsWith('.js'));
  return paths.map((path) => readFileSync(path, 'utf8')).join('\n');
}

function flattenMessages(key, value) {
  if (typeof value === 'string') return [[key.replace(/^\w+\.errors\./, 'errors.'), value]];
  return Object.entries(value).flatMap(([name, child]) => flattenMessages(`${key}.${name}`, child));
}

/** Returns `[key, message]` pairs. */
function readMessages(directory) {
  const fileNames = readdirSync(directory).filter((name) => name.endsWith('.json'));
  return fileNames.flatMap((name) =>
    flattenMessages(basename(name, '.json'), readJsonFile(`${directory}/${name}`)),
  );
}

function listMatches(text, pattern) {
  return [...new Set(Array.from(text.matchAll(pattern), (match) => match[1]))].sort();
}

function listBaseKeys(messages) {
  return [...new Set(messages.map(([key]) => key.replace(PLURAL_SUFFIX, '')))];
}

function listExpectedKeys(englishKeys, language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expandKey = (key) =>
    key.endsWith('_other')
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : key;
  return [...new Set(englishKeys.flatMap(expandKey))];
}

function listPlaceholders(key, message) {
  // Forms for a single number may spell it out, as Arabic's dual does.
  const isCountOptional = /_(zero|one|two)$/.test(key);
  return listMatches(message, /(\{+[^{}]+\}+)/g).filter(
    (name) => !(isCountOptional && name.startsWith('{{count')),
  );
}

function subtractKeys(keys, otherKeys) {
  return keys.filter((key) => !otherKeys.includes(key));
}

const allSource = readSource('src') + readSource('functions');
const sourceWords = new Set(allSource.match(/\w+/g));

for (const { localesDirectory, sourceDirectory } of CATALOGUES) {
  describe(localesDirectory, () => {
    const source = readSource(sourceDirectory);
    const englishMessages = readMessages(`${localesDirectory}/${DEFAULT_LANGUAGE}`);
    const english = Object.fromEntries(englishMessages);
    const baseKeys = listBaseKeys(englishMessages);

    test('no key is defined twice', () => {
      const keys = englishMessages.map(([key]) => key);
      assert.deepEqual(
        keys.filter((key, index) => keys.indexOf(key) !== index),
        [],
      );
    });

    test('every key that the code names exists', () => {
      assert.deepEqual(subtractKeys(listMatches(source, /\bt\(\s*'([\w.]+)'/g), baseKeys), []);
    });

    test('every key is used', () => {
      const templates = listMatches(source, /`((?!errors\.)\w+\.[\w.]*\$\{[^`]*)`/g);
      const patterns = templates.map(
        (template) => new RegExp(`^${template.replace(/\$\{[^}]*\}/g, '[\\w.-]+')}(\\.|$)`),
      );
      const isUsed = (key) =>
        source.includes(`'${key}'`) ||
        patterns.some((pattern) => pattern.test(key)) ||
        (key.startsWith('errors.') && sourceWords.has(key.slice('errors.'.length)));
      assert.deepEqual(
        baseKeys.filter((key) => !isUsed(key)),
        [],
      );
    });

    for (const language of LANGUAGE_CODES) {
      test(`${language} has every key, with its own plural forms`, () => {
        const keys = readMessages(`${localesDirectory}/${language}`).map(([key]) => key);
        const expectedKeys = listExpectedKeys(Object.keys(english), language);
        const difference = {
          missing: subtractKeys(expectedKeys, keys),
          extra: subtractKeys(keys, expectedKeys),
        };
        assert.deepEqual(difference, { missing: [], extra: [] });
      });

      test(`${language} keeps every placeholder`, () => {
        for (const [key, message] of readMessages(`${localesDirectory}/${language}`)) {
          const englishMessage = english[key] ?? english[key.replace(PLURAL_SUFFIX, '_other')] ?? message;
          assert.deepEqual(listPlaceholders(key, message), listPlaceholders(key, englishMessage), key);
        }
      });
    }
  });
}

test('every reason code that the code throws has a message', () => {
  const reasons = [
    ...listMatches(allSource, /ReasonError\(\s*'(\w+)'/g),
    ...listMatches(allSource, /assertReason\([^;]*,\s*'(\w+)'(?:,\s*\{[^;]*\})?,?\s*\);/g),
  ];
  const keys = listBaseKeys(readMessages(`src/i18n/locales/${DEFAULT_LANGUAGE}`));
  // The reasons of rejected import rows have their messages outside `errors`.
  assert.deepEqual(
    subtractKeys(
      reasons,
      keys.map((key) => key.split('.').at(-1)),
    ),
    [],
  );
});
