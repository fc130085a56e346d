// Extends every customer of a gym after a closure, one page per call. Progress is stored, so the app or the
// resumeClosures job can continue an interrupted run.
import { FieldPath } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { MINUTE_MS } from '../domain/calendar.js';
import { applyClosure, getClosureThresholdDate } from '../domain/memberships/adjustments.js';
import { assertDateInRange } from '../domain/memberships/limits.js';
import { closureSchema } from '../domain/memberships/schemas.js';
import { gymInputSchema } from '../domain/schemas.js';
import { createGymContext } from '../runtime/createGymContext.js';
import { readDocument, readDocuments } from '../runtime/documents.js';
import { runJobSteps } from '../runtime/jobSteps.js';
import { commitCustomer, getRuleContext } from './commitCustomer.js';
import { COMMIT_CONCURRENCY } from './updateMemberships.js';

export const CLOSURE_PAGE_SIZE = 50;
export const CLOSURE_RESUME_DELAY_MS = 5 * MINUTE_MS;

/** Returns true if the closure moved one of the customer's end dates. */
async function extendCustomer(context, customerId, closure) {
  const applyRule = (account, ruleContext) => applyClosure(account, closure, ruleContext);
  const { events } = await context.db.runTransaction((transaction) =>
    commitCustomer(context, transaction, customerId, applyRule),
  );
  return events.length > 0;
}

// Pages by id, because the end dates change while the run is in progress.
function readCustomerPage({ db, gym }, cursor) {
  const query = db.collection('customers').where('gymId', '==', gym.id).orderBy(FieldPath.documentId());
  const pageQuery = query.select('lastCoveredDate').limit(CLOSURE_PAGE_SIZE);
  return readDocuments(cursor ? pageQuery.startAfter(cursor) : pageQuery);
}

function saveRun({ db, now }, { id, ...run }) {
  const reference = db.collection('closureRuns').doc(id);
  return run.isDone ? reference.delete() : reference.set({ ...run, resumeAt: now + CLOSURE_RESUME_DELAY_MS });
}

async function processNextPage(context, run) {
  const customers = await readCustomerPage(context, run.cursor);
  const thresholdDate = getClosureThresholdDate(run, getRuleContext(context).today);
  const results = await pMap(
    customers.filter(({ lastCoveredDate }) => lastCoveredDate !== null && lastCoveredDate >= thresholdDate),
    ({ id }) => extendCustomer(context, id, run),
    { concurrency: COMMIT_CONCURRENCY },
  );
  const nextRun = {
    ...run,
    cursor: customers.at(-1)?.id ?? null,
    checkedCount: run.checkedCount + customers.length,
    extendedCount: run.extendedCount + results.filter(Boolean).length,
    isDone: customers.length < CLOSURE_PAGE_SIZE,
  };
  await saveRun(context, nextRun);
  return nextRun;
}

async function openRun(context, { gymId, startDate, endDate }) {
  const id = `${gymId}_${startDate}_${endDate}`;
  const storedRun = await readDocument(context.db.collection('closureRuns').doc(id));
  if (storedRun) return storedRun;
  const run = {
    id,
    gymId,
    startDate,
    endDate,
    cursor: null,
    checkedCount: 0,
    extendedCount: 0,
    isDone: false,
  };
  await saveRun(context, run);
  return run;
}

/** The caller repeats this until the result's `isDone` is true. */
export const extendForClosure = {
  access: 'owner',
  schema: closureSchema.safeExtend(gymInputSchema.shape),
  async handle(context, input) {
    assertDateInRange(input.startDate, getRuleContext(context));
    const { isDone, checkedCount, extendedCount } = await processNextPage(
      context,
      await openRun(context, input),
    );
    return { isDone, checkedCount, extendedCount };
  },
};

export async function resumeClosures(context) {
  const { db, now } = context;
  const stalledQuery = db.collection('closureRuns').where('resumeAt', '<=', now).orderBy('resumeAt');
  await runJobSteps(context, stalledQuery, async (stalledRun) => {
    const gymContext = await createGymContext(context, stalledRun.gymId);
    let run = stalledRun;
    while (!run.isDone) run = await processNextPage(gymContext, run);
  });
}
