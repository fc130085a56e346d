// The operator's actions. No endpoint exposes them: scripts/moderate.js runs them with admin credentials.
import { readDocument, readDocuments } from '../runtime/documents.js';

export const MAX_LISTED_REPORTS = 100;

async function describeReport(db, report) {
  const [gym, message] = await Promise.all([
    readDocument(db.collection('gyms').doc(report.gymId)),
    report.messageId && readDocument(db.collection('messages').doc(report.messageId)),
  ]);
  return {
    ...report,
    gym: gym && { name: gym.name, status: gym.status },
    message: message && {
      senderRole: message.senderRole,
      text: message.text,
      photoId: message.photo?.id ?? null,
    },
  };
}

/** Returns the oldest MAX_LISTED_REPORTS open reports, each with its gym and the reported message. */
export async function listOpenReports({ db }) {
  const query = db.collection('reports').where('status', '==', 'open').orderBy('createdAt');
  const reports = await readDocuments(query.limit(MAX_LISTED_REPORTS));
  return Promise.all(reports.map((report) => describeReport(db, report)));
}

function updateExistingDocument(db, reference, getChanges) {
  return db.runTransaction(async (transaction) => {
    const document = await readDocument(reference, transaction);
    if (!document) throw new Error(`No document at path=${reference.path}`);
    transaction.update(reference, getChanges(document));
  });
}

export function resolveReport({ db }, reportId) {
  return updateExistingDocument(db, db.collection('reports').doc(reportId), () => ({ status: 'resolved' }));
}

export function suspendGym({ db, now }, gymId) {
  const changes = { status: 'suspended', updatedAt: now };
  return updateExistingDocument(db, db.collection('gyms').doc(gymId), () => changes);
}

/** Restores the gym as a draft: it may have lost its photos or plans since, and publishing validates those. */
export function restoreGym({ db, now }, gymId) {
  return updateExistingDocument(db, db.collection('gyms').doc(gymId), ({ status }) => {
    if (status !== 'suspended') throw new Error(`Gym is not suspended: gymId=${gymId} status=${status}`);
    return { status: 'draft', updatedAt: now };
  });
}
