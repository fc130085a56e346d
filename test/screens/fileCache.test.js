import { shareAsync } from 'expo-sharing';
import { clearCachedFiles } from '../../src/services/device/files';
import { shareHtml } from '../../src/services/device/print';

const mockDeletedUris = [];

jest.mock('expo-print', () => ({ printToFileAsync: async () => ({ uri: 'cache/Print/8f3a.pdf' }) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create() {}
    async move() {}
    delete() {
      mockDeletedUris.push(this.uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'cache' } };
});

beforeEach(() => {
  mockDeletedUris.length = 0;
});

test('a shared PDF is named after its title, without direction marks or slashes', async () => {
  await shareHtml({ html: '', title: 'Receipt \u206842/\u2069' });

  expect(shareAsync.mock.lastCall[0]).toBe('cache/exports/Receipt 42.pdf');
});

test("clearCachedFiles deletes every directory that holds the user's files", async () => {
  await clearCachedFiles();

  expect(mockDeletedUris).toEqual([
    'cache/exports',
    'cache/DocumentPicker',
    'cache/ImageManipulator',
    'cache/ImagePicker',
    'cache/Print',
  ]);
});
