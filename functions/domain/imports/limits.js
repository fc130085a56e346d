import { getTagKey, MAX_TAGS_PER_GYM } from '../customers/tags.js';
import { assertReason } from '../ReasonError.js';

export const MAX_IMPORT_ROWS = 20_000;
export const MAX_IMPORT_COLUMNS = 250;
export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_PLANS = 100;
export const MAX_TERMS_PER_CUSTOMER = 60;
export const MAX_FILE_NAME_LENGTH = 255;

export function assertTermCount({ name, terms }) {
  assertReason(terms.length <= MAX_TERMS_PER_CUSTOMER, 'too_many_memberships', {
    name,
    max: MAX_TERMS_PER_CUSTOMER,
  });
}

export function listDistinctTags(records) {
  const tagsByKey = new Map(records.flatMap(({ tags }) => tags.map((tag) => [getTagKey(tag), tag])));
  return [...tagsByKey.values()];
}

export function assertTagCount(tags) {
  assertReason(tags.length <= MAX_TAGS_PER_GYM, 'import_too_many_tags', { max: MAX_TAGS_PER_GYM });
}
