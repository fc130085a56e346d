import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE } from '../domain/languages.js';

const LOCALES_DIRECTORY = new URL('../locales/', import.meta.url);

let instance;

function readTranslations(language) {
  const directory = new URL(`${language}/`, LOCALES_DIRECTORY);
  const entries = readdirSync(directory).map((fileName) => [
    basename(fileName, '.json'),
    JSON.parse(readFileSync(new URL(fileName, directory), 'utf8')),
  ]);
  return Object.fromEntries(entries);
}

function createTranslationInstance() {
  const resources = readdirSync(LOCALES_DIRECTORY).map((language) => [
    language,
    { translation: readTranslations(language) },
  ]);
  const translationInstance = createInstance();
  translationInstance.init({
    resources: Object.fromEntries(resources),
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return translationInstance;
}

/** Returns `t('<file name>.<key>', values)` for `language`. Its result is plain text: escape it for HTML. */
export function getTranslator(language) {
  instance ??= createTranslationInstance();
  return instance.getFixedT(language);
}
