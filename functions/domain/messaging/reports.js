import { z } from 'zod';

const MAX_REPORT_NOTE_LENGTH = 500;

export const REPORT_REASONS = {
  message: ['spam', 'harassment', 'offensive', 'scam', 'other'],
  listing: ['inaccurate', 'closed', 'offensive', 'scam', 'other'],
};

function createReportSchema(reasons) {
  return z.object({
    reason: z.enum(reasons, 'report_reason_required'),
    note: z.string().trim().max(MAX_REPORT_NOTE_LENGTH).default(''),
  });
}

export const REPORT_SCHEMAS = {
  message: createReportSchema(REPORT_REASONS.message),
  listing: createReportSchema(REPORT_REASONS.listing),
};
