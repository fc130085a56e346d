import { FieldPath } from 'firebase-admin/firestore';
import {
  buildCustomerRows,
  buildMembershipRow,
  buildTransactionRows,
  buildVisitRow,
} from '../domain/books/exports.js';
import { getLocalDate } from '../domain/calendar.js';
import { getTagKey } from '../domain/customers/tags.js';
import { readDocuments } from '../runtime/documents.js';

const EXPORT_PAGE_SIZE = 500;

async function buildVisitRows(visits, options, { db }) {
  if (visits.length === 0) return [];
  const customerIds = [...new Set(visits.map(({ customerId }) => customerId))];
  const references = customerIds.map((customerId) => db.collection('customers').doc(customerId));
  const snapshots = await db.getAll(...references, { fieldMask: ['name'] });
  const namesById = new Map(snapshots.map((snapshot) => [snapshot.id, snapshot.get('name') || null]));
  return visits.map((visit) => buildVisitRow(visit, namesById.get(visit.customerId), options));
}

function createPageBuilder(buildRows) {
  return (documents, options) => documents.flatMap((document) => buildRows(document, options));
}

// Keyed by collection name.
const EXPORT_SOURCES = {
  customers: { sortField: 'sortName', buildPage: createPageBuilder(buildCustomerRows) },
  memberships: { sortField: 'createdAt', buildPage: createPageBuilder(buildMembershipRow) },
  transactions: { sortField: 'createdAt', buildPage: createPageBuilder(buildTransactionRows) },
  visits: { sortField: 'at', buildPage: buildVisitRows },
};

function buildFilteredQuery({ db, gym }, { kind, filter, tag }) {
  const query = db.collection(kind).where('gymId', '==', gym.id);
  if (kind !== 'customers') return query;
  return tag
    ? query.where('tagKeys', 'array-contains', getTagKey(tag))
    : query.where('filters', 'array-contains', filter);
}

/** Returns `{ rows, nextCursor }`. `nextCursor` is null on the last page. */
export async function readExportPage(context, input) {
  const { sortField, buildPage } = EXPORT_SOURCES[input.kind];
  const query = buildFilteredQuery(context, input)
    .orderBy(sortField)
    .orderBy(FieldPath.documentId())
    .limit(EXPORT_PAGE_SIZE);
  const documents = await readDocuments(input.cursor ? query.startAfter(...input.cursor) : query);
  const { timeZone } = context.gym;
  const lastDocument = documents.at(-1);
  return {
    rows: await buildPage(documents, { timeZone, today: getLocalDate(context.now, timeZone) }, context),
    nextCursor: documents.length === EXPORT_PAGE_SIZE ? [lastDocument[sortField], lastDocument.id] : null,
  };
}
