import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE, selectLanguage } from '../domain/languages.js';
import { isolateValue } from '../domain/textDirection.js';

const LOCALES_DIRECTORY = new URL('../locales/', import.meta.url);

const translators = new Map();

function readTranslations(language) {
  const directory = new URL(`${language}/`, LOCALES_DIRECTORY);
  const entries = readdirSync(directory).map((fileName) => [
    basename(fileName, '.json'),
    JSON.parse(readFileSync(new URL(fileName, directory), 'utf8')),
  ]);
  return Object.fromEntries(entries);
}

function createTranslator(language) {
  const instance = createInstance();
  instance.init({
    resources: { [language]: { translation: readTranslations(language) } },
    initAsync: false,
    interpolation: { escapeValue: true, escape: (value) => isolateValue(value, language) },
  });
  return instance.getFixedT(language);
}

/** Returns `t('<file name>.<key>', values)` for `languageTag`. Its result is plain text: escape it for HTML. */
export function getTranslator(languageTag) {
  const language = selectLanguage([languageTag ?? DEFAULT_LANGUAGE]);
  if (!translators.has(language)) translators.set(language, createTranslator(language));
  return translators.get(language);
}
