// Firestore cannot list the distinct values of a field, so customerTags/{gymId} records the tags in use.
import { FieldValue } from 'firebase-admin/firestore';
import {
  changeTags,
  findTag,
  getArchivedTagKey,
  getTagKey,
  MAX_TAGS_PER_GYM,
} from '../domain/customers/tags.js';
import { assertReason } from '../domain/ReasonError.js';
import { readDocument } from '../runtime/documents.js';

function getCatalogReference({ db, gym }) {
  return db.collection('customerTags').doc(gym.id);
}

function buildTaggedQuery({ db, gym }, tagKeys) {
  return db
    .collection('customers')
    .where('gymId', '==', gym.id)
    .where('tagKeys', 'array-contains-any', tagKeys);
}

async function readCatalogTags(context, transaction) {
  return (await readDocument(getCatalogReference(context), transaction))?.tags ?? [];
}

/** Adds `tags` to the catalog through `writer`, the transaction or batch that writes the tagged customers. */
export function registerTags(context, writer, tags) {
  if (tags.length === 0) return;
  const fields = { gymId: context.gym.id, tags: FieldValue.arrayUnion(...tags) };
  writer.set(getCatalogReference(context), fields, { merge: true });
}

/** Returns `tags` in the spelling that the gym already uses, and refuses new ones past the limit. */
export async function resolveTags(context, tags) {
  const knownTags = changeTags(await readCatalogTags(context), {});
  const tagCount = changeTags(knownTags, { addedTags: tags }).length;
  assertReason(tagCount === knownTags.length || tagCount <= MAX_TAGS_PER_GYM, 'too_many_gym_tags', {
    max: MAX_TAGS_PER_GYM,
  });
  return tags.map((tag) => findTag(knownTags, tag) ?? tag);
}

/** Removes from the catalog those of `tags` that no customer has. */
export async function pruneTags(context, tags) {
  if (tags.length === 0) return;
  await context.db.runTransaction(async (transaction) => {
    const knownTags = await readCatalogTags(context, transaction);
    const snapshots = await Promise.all(
      tags.map((tag) =>
        transaction.get(buildTaggedQuery(context, [getTagKey(tag), getArchivedTagKey(tag)]).limit(1)),
      ),
    );
    const removedTags = tags.filter((_tag, index) => snapshots[index].empty);
    transaction.set(getCatalogReference(context), {
      gymId: context.gym.id,
      tags: changeTags(knownTags, { removedTags }),
    });
  });
}

/** Returns `[{ tag, count }]` in alphabetical order. Archived customers are not counted. */
export async function listTagCounts(context) {
  const tags = changeTags(await readCatalogTags(context), {}).slice(0, MAX_TAGS_PER_GYM);
  const tagCounts = await Promise.all(
    tags.map(async (tag) => ({
      tag,
      count: (
        await buildTaggedQuery(context, [getTagKey(tag)])
          .count()
          .get()
      ).data().count,
    })),
  );
  return tagCounts
    .filter(({ count }) => count > 0)
    .sort((first, second) => first.tag.localeCompare(second.tag));
}
