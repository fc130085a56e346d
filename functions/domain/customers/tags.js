import { z } from 'zod';

export const MAX_TAG_LENGTH = 30;
export const MAX_TAGS_PER_CUSTOMER = 20;
export const MAX_TAGS_PER_GYM = 100;
export const MAX_TAGGED_CUSTOMERS = 100;
// Google Contacts separates its labels with ":::".
export const TAG_SEPARATOR = /:::|[,;|،]/;

export const tagSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_TAG_LENGTH)
  .transform((tag) => tag.replace(/\s+/g, ' '));

/** Tags that differ only in case are the same tag. */
export function getTagKey(tag) {
  return tag.normalize('NFKC').toLowerCase();
}

/** An archived customer's tags get their own keys, which keeps the customer out of the tag's filter. */
export function getArchivedTagKey(tag) {
  return `ARCHIVED ${getTagKey(tag)}`;
}

export function findTag(tags, tag) {
  return tags.find((candidate) => getTagKey(candidate) === getTagKey(tag));
}

/** Returns `tags` with `addedTags` and without `removedTags`. The first spelling of a tag is kept. */
export function changeTags(tags, { addedTags = [], removedTags = [] }) {
  const combinedTags = [...new Set([...tags, ...addedTags])];
  return combinedTags.filter((tag) => findTag(combinedTags, tag) === tag && !findTag(removedTags, tag));
}
