import { REPORT_SCHEMAS } from '../domain/messaging/reports.js';
import { OTHER_ROLE } from '../domain/messaging/threads.js';
import { assertReason } from '../domain/ReasonError.js';
import { idSchema } from '../domain/schemas.js';
import { readDocument } from '../runtime/documents.js';
import { hashWithSecret } from '../runtime/hashWithSecret.js';
import { authorizeParticipant } from './threadDocuments.js';

const REPORT_RATE_LIMIT = { maxCount: 20, windowMinutes: 60 };

// One document per reporter and subject, so reporting again replaces the earlier report.
async function saveReport(context, report) {
  const { db, caller, now } = context;
  const reportId = hashWithSecret(context, 'report', `${caller.uid}:${report.messageId ?? report.gymId}`);
  const reference = db.collection('reports').doc(reportId);
  await reference.set({ ...report, reporterId: caller.uid, status: 'open', createdAt: now });
}

export const reportMessage = {
  access: 'user',
  schema: REPORT_SCHEMAS.message.extend({ messageId: idSchema }),
  rateLimit: REPORT_RATE_LIMIT,
  async handle(context, input) {
    const message = await readDocument(context.db.collection('messages').doc(input.messageId));
    assertReason(message, 'not_found');
    await authorizeParticipant(context, { ...message, role: OTHER_ROLE[message.senderRole] });
    await saveReport(context, {
      ...input,
      type: 'message',
      gymId: message.gymId,
      reportedUserId: message.senderId,
    });
  },
};

export const reportListing = {
  access: 'user',
  schema: REPORT_SCHEMAS.listing.extend({ gymId: idSchema }),
  rateLimit: REPORT_RATE_LIMIT,
  async handle(context, input) {
    const gym = await readDocument(context.db.collection('gyms').doc(input.gymId));
    assertReason(gym, 'not_found');
    await saveReport(context, { ...input, type: 'listing', messageId: null, reportedUserId: gym.ownerId });
  },
};
