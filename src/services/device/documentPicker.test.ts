import { getDocumentAsync } from 'expo-document-picker';

import { createDeviceDocumentPicker } from './documentPicker';

const mockContent = Uint8Array.of(10, 11, 12, 13, 14);
const mockEvents = [];

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    mockEvents.push(`construct ${uri}`);
    this.size = mockContent.length;
    this.bytes = async () => {
      mockEvents.push('read');
      return mockContent;
    };
    this.open = () => ({
      offset: 0,
      readBytes(length) {
        if (length < 0) throw new RangeError(`length ${length} is negative`);
        return mockContent.slice(this.offset, this.offset + length);
      },
      close: () => mockEvents.push('close'),
    });
  },
}));

function pickDocument() {
  // An asset's `size` is optional, and some Android providers omit it.
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'bank.csv', uri: 'file:///cache/1.csv' }],
  });
  return createDeviceDocumentPicker().pickDocument();
}

beforeEach(() => {
  mockEvents.length = 0;
});

test('any file type is offered and copied to the cache, where the file system can read it', async () => {
  await pickDocument();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('cancelling resolves to null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createDeviceDocumentPicker().pickDocument()).toBeNull();
});

test('the name and size are known before any byte is read', async () => {
  expect(await pickDocument()).toMatchObject({ name: 'bank.csv', byteCount: 5 });
  expect(mockEvents).toEqual(['construct file:///cache/1.csv']);
});

test('readBytes returns the whole file', async () => {
  const document = await pickDocument();

  expect([...(await document.readBytes())]).toEqual([10, 11, 12, 13, 14]);
});

test('readRange stops at the end of the file and closes its handle', async () => {
  const document = await pickDocument();

  expect([...(await document.readRange(3, 10))]).toEqual([13, 14]);
  expect(mockEvents).toContain('close');
});

test('a failed readRange closes its handle', async () => {
  const document = await pickDocument();

  await expect(document.readRange(0, -1)).rejects.toThrow('length -1 is negative');
  expect(mockEvents).toContain('close');
});
