import { exportPageSchema } from '../domain/books/exports.js';
import { readExportPage } from './readExportPage.js';

export const endpoints = {
  readExportPage: { access: 'owner', schema: exportPageSchema, handle: readExportPage },
};
