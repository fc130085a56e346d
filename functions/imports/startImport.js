import { isDeepStrictEqual } from 'node:util';
import { resolveTags } from '../customers/tagCatalog.js';
import { inferPlan } from '../domain/imports/inferPlan.js';
import { assertTagCount, assertTermCount, listDistinctTags } from '../domain/imports/limits.js';
import { selectNewRecords } from '../domain/imports/matching.js';
import { assertReason } from '../domain/ReasonError.js';
import { buildPlan, commitPlans } from '../listings/commitPlans.js';
import { lockGym, readActivePlans } from '../listings/gymDocuments.js';
import { readDocument, readDocuments, readGymDocument } from '../runtime/documents.js';
import { runOnce } from '../runtime/runOnce.js';
import { assertNoActiveImport, queryGymImports, writeChunks } from './importDocuments.js';
import { getFingerprint, matchImport } from './matchImport.js';

function readLatestImport(context, transaction) {
  return readDocuments(queryGymImports(context).orderBy('createdAt', 'desc').limit(1), transaction);
}

// Matching runs outside the transaction, so it holds only if no other import has run since it began.
async function assertNoOtherImport(context, transaction, latestBeforeMatching) {
  await assertNoActiveImport(context, transaction);
  const latest = await readLatestImport(context, transaction);
  assertReason(isDeepStrictEqual(latest, latestBeforeMatching), 'import_in_progress');
}

/** Creates an archived plan for each unmapped file plan that is in use. `planIds` is in `filePlans` order. */
async function createMissingPlans(context, transaction, filePlans, records) {
  const gym = await lockGym(context, transaction);
  const activePlans = await readActivePlans(context, gym.id, transaction);
  const allTerms = records.flatMap(({ terms }) => terms);
  const changedPlans = [];
  const planIds = filePlans.map(({ planId, name }, index) => {
    const terms = allTerms.filter(({ planIndex }) => planIndex === index);
    if (planId || terms.length === 0) return planId;
    const plan = buildPlan(context, gym, activePlans, inferPlan(name, terms));
    changedPlans.push({ ...plan, status: 'archived', needsPrice: true });
    return plan.id;
  });
  commitPlans(context, { gym, activePlans, changedPlans }, transaction);
  return { planIds, createdPlanIds: changedPlans.map(({ id }) => id) };
}

/** Stores the new people of `input.records` as a running import. `importId` is null when there are none. */
export async function startImport(context, { requestId, fileName, plans, records: allRecords }) {
  const { db, gym, now } = context;
  await Promise.all(plans.map(({ planId }) => planId && readGymDocument(context, 'plans', planId)));
  const latestBeforeMatching = await readLatestImport(context);
  const records = selectNewRecords(allRecords, await matchImport(context, allRecords));
  records.forEach(assertTermCount);
  const fileTags = listDistinctTags(records);
  assertTagCount(fileTags);
  const tags = await resolveTags(context, fileTags);
  const reference = db.collection('imports').doc();
  const chunkReferences = await writeChunks(context, reference.id, records);

  async function createImport(transaction) {
    await assertNoOtherImport(context, transaction, latestBeforeMatching);
    if (records.length === 0) return { importId: null };
    transaction.create(reference, {
      ...(await createMissingPlans(context, transaction, plans, records)),
      gymId: gym.id,
      fileName,
      tags,
      fingerprint: getFingerprint(context, allRecords),
      status: 'running',
      totalCount: records.length,
      addedCount: 0,
      removedCount: 0,
      keptCount: 0,
      nextChunkIndex: 0,
      undoCursor: null,
      createdAt: now,
      updatedAt: now,
    });
    return { importId: reference.id };
  }

  try {
    return await runOnce(context, requestId, createImport);
  } finally {
    // A refused or repeated request creates no import, and its chunks hold personal data.
    if (!(await readDocument(reference))) await Promise.all(chunkReferences.map((chunk) => chunk.delete()));
  }
}
