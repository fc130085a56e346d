import { LANGUAGES } from '../../functions/domain/languages';

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, { nativeName }]) => ({
  value,
  label: nativeName,
}));
