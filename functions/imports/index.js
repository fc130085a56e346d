import { importInputSchema, matchImportSchema, startImportSchema } from '../domain/imports/schemas.js';
import { advanceImport, resumeStalledImports } from './advanceImport.js';
import { matchImport } from './matchImport.js';
import { startImport } from './startImport.js';
import { startUndo } from './undoImport.js';

// These requests hold a whole file in memory.
const WHOLE_FILE_OPTIONS = { memory: '1GiB', concurrency: 4 };

export const endpoints = {
  matchImport: {
    access: 'owner',
    schema: matchImportSchema,
    options: WHOLE_FILE_OPTIONS,
    rateLimit: { maxCount: 100, windowMinutes: 60 },
    handle: async (context, { people }) => ({ matches: await matchImport(context, people) }),
  },
  startImport: {
    access: 'owner',
    schema: startImportSchema,
    options: WHOLE_FILE_OPTIONS,
    rateLimit: { maxCount: 20, windowMinutes: 60 },
    handle: startImport,
  },
  continueImport: {
    access: 'owner',
    schema: importInputSchema,
    handle: (context, { importId }) => advanceImport(context, importId),
  },
  undoImport: {
    access: 'owner',
    schema: importInputSchema,
    handle: (context, { importId }) => startUndo(context, importId),
  },
};

export const jobs = {
  resumeImports: { intervalMinutes: 5, run: resumeStalledImports },
};
