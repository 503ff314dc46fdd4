import { shareCsvBytes, shareHtmlAsPdf } from '../../src/platform/share';

const mockDisk = new Map();
const mockShared = [];

// As on a phone, making or moving a file onto one that exists fails without `overwrite`.
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    create(options) {
      if (mockDisk.has(this.uri) && !options?.overwrite) throw new Error('The file exists');
    }
    write(content) {
      mockDisk.set(this.uri, content);
    }
    async move(target, options) {
      await target.create(options);
      target.write(mockDisk.get(this.uri));
    }
  },
}));
jest.mock('expo-print', () => ({
  async printToFileAsync({ html, width, height }) {
    mockDisk.set('print/1.pdf', { html, isWide: width > height });
    return { uri: 'print/1.pdf' };
  },
}));
jest.mock('expo-sharing', () => ({
  shareAsync: async (uri, { mimeType }) => mockShared.push([uri, mimeType, mockDisk.get(uri)]),
}));

test('a CSV that is shared again goes out under its name with the new rows', async () => {
  await shareCsvBytes('journal', Uint8Array.of(1));
  await shareCsvBytes('journal', Uint8Array.of(2));
  expect(mockShared.pop()).toEqual(['cache/journal.csv', 'text/csv', Uint8Array.of(2)]);
});

test('a PDF that is shared again goes out under its name with the new page', async () => {
  await shareHtmlAsPdf('payables', 'first');
  await shareHtmlAsPdf('payables', 'second', true);
  expect(mockShared.pop()).toEqual([
    'cache/payables.pdf',
    'application/pdf',
    { html: 'second', isWide: true },
  ]);
});
