import { strToU8, unzipSync, zipSync } from 'fflate';

import { readBackup } from './readBackup';
import { createMemoryDocument } from '../../../dev/fakeDocumentPicker';
import { buildExpense } from '../../../dev/sampleBooks/builders';
import { BACKUP_TIME, createBackupBytes, ignoreProgress, readBackupBytes } from '../../../test/backupFiles';
import { createTestStore } from '../../../test/createTestStore';

const MANIFEST_NAME = 'milepenny-backup.json';
const CLIENT_RECORD = {
  id: 'a',
  data: { id: 'a', name: 'Acme' },
  deleted: false,
  updatedAt: 1,
  changeIds: ['c'],
};
const encodeJson = (value) => strToU8(JSON.stringify(value));

function createValidBytes(image = strToU8('image content')) {
  const { store } = createTestStore({ records: { expenses: [buildExpense({ receiptId: 'a' })] } });
  return createBackupBytes(store.getState(), new Map([['a', image]]));
}

/** A compressed ZIP with valid checksums, whatever `parts` holds. */
function createZip(parts, manifestFields = {}) {
  const manifest = { version: 1, createdAt: BACKUP_TIME, partNames: Object.keys(parts), ...manifestFields };
  return zipSync({ [MANIFEST_NAME]: encodeJson(manifest), ...parts }, { mtime: BACKUP_TIME });
}

/** Sets the unpacked size in the central directory. */
function declareByteCount(bytes, partName, byteCount) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(byteCount, buffer.lastIndexOf(partName) - 22);
  return buffer;
}

const getErrorCode = (bytes) =>
  readBackupBytes(bytes).then(
    () => null,
    (error) => error.code,
  );

async function listContent(bytes) {
  const { images, ...content } = await readBackupBytes(bytes);
  return {
    ...content,
    images: await Promise.all(images.map(async ({ id, readBytes }) => [id, await readBytes()])),
  };
}

describe('a valid file', () => {
  test('may hold an image that contains ZIP signatures', async () => {
    const image = strToU8('..PK\x03\x04....PK\x07\x08....PK\x01\x02....PK\x05\x06'.padEnd(200, '.'));
    expect((await listContent(await createValidBytes(image))).images).toEqual([['a', image]]);
  });

  test('may have been reordered and compressed by another tool', async () => {
    const bytes = await createValidBytes(new Uint8Array(100_000).map((_, index) => (index * index) % 251));
    const parts = Object.fromEntries(Object.entries(unzipSync(bytes)).reverse());
    const repackedBytes = zipSync({ '.DS_Store': new Uint8Array(1), ...parts }, { mtime: BACKUP_TIME });
    expect(await listContent(repackedBytes)).toEqual(await listContent(bytes));
  });

  test('is never read as a whole', async () => {
    const ids = ['a', 'b', 'c', 'd'];
    const { store } = createTestStore({
      records: { expenses: ids.map((receiptId) => buildExpense({ receiptId })) },
    });
    const bytes = await createBackupBytes(
      store.getState(),
      new Map(ids.map((id) => [id, new Uint8Array(100_000)])),
    );
    const file = { ...createMemoryDocument('backup.zip', bytes), readBytes: undefined };
    const readRange = jest.spyOn(file, 'readRange');
    await readBackup(file, ignoreProgress);
    expect(Math.max(...readRange.mock.calls.map(([, length]) => length))).toBe(100_000);
  });

  test('loses any sync state that a record carries', async () => {
    const bytes = createZip({
      'records/clients/0.json': encodeJson([{ ...CLIENT_RECORD, sequence: 9, remote: {} }]),
    });
    const { versions } = await readBackupBytes(bytes);
    expect(Object.keys(versions.clients.get('a'))).toEqual(['data', 'deleted', 'updatedAt', 'changeIds']);
  });
});

describe('a damaged file', () => {
  test('is refused at every truncation that leaves its first header', async () => {
    const bytes = await createValidBytes();
    const codes = new Set();
    for (let length = 30 + MANIFEST_NAME.length; length < bytes.length; length += 1)
      codes.add(await getErrorCode(bytes.subarray(0, length)));
    expect([...codes]).toEqual(['damaged']);
  });

  test.each(['4500', 'image content'])('with a flipped bit in "%s" is refused', async (text) => {
    const bytes = Buffer.from(await createValidBytes());
    bytes[bytes.indexOf(text)] ^= 1;
    expect(await getErrorCode(bytes)).toBe('damaged');
  });

  test.each([0x01, 0x08, 0xff])('with any byte XOR %i is refused or has identical content', async (mask) => {
    const bytes = await createValidBytes();
    const expectedContent = await listContent(bytes);
    for (let offset = 0; offset < bytes.length; offset += 1) {
      const alteredBytes = bytes.slice();
      alteredBytes[offset] ^= mask;
      const code = await getErrorCode(alteredBytes);
      if (code === null) expect(await listContent(alteredBytes)).toEqual(expectedContent);
      else expect(['damaged', 'oversized']).toContain(code);
    }
  });

  test.each([
    ['text that is not JSON', strToU8('[{')],
    ['an object for an array', encodeJson({})],
    ['a null record', encodeJson([null])],
    ['a field of the wrong type', encodeJson([{ ...CLIENT_RECORD, data: { id: 'a', name: 7 } }])],
    ['no change ids', encodeJson([{ ...CLIENT_RECORD, changeIds: [] }])],
    ['a duplicate id', encodeJson([CLIENT_RECORD, CLIENT_RECORD])],
    ['the id __proto__', encodeJson([{ ...CLIENT_RECORD, id: '__proto__', deleted: true }])],
  ])('with %s is refused', async (_name, content) => {
    expect(await getErrorCode(createZip({ 'records/clients/0.json': content }))).toBe('damaged');
  });

  test.each(['receipts/../a.jpg', 'records/entitlement/0.json', 'damaged/../sync.txt'])(
    'with a part named %s is refused',
    async (name) => {
      expect(await getErrorCode(createZip({ [name]: encodeJson([]) }))).toBe('damaged');
    },
  );

  test.each([{ version: 0 }, { createdAt: 1e300 }, { partNames: null }, { partNames: ['receipts/a.jpg'] }])(
    'with the manifest fields %j is refused',
    async (fields) => {
      expect(await getErrorCode(createZip({}, fields))).toBe('damaged');
    },
  );

  test('with a part that inflates beyond its declared size is refused', async () => {
    const bytes = createZip({ 'receipts/a.jpg': new Uint8Array(10_000_000) });
    await expect(readBackupBytes(declareByteCount(bytes, 'receipts/a.jpg', 10))).rejects.toThrow(
      'receipts/a.jpg does not inflate to 10 bytes',
    );
  });
});

describe('an oversized file', () => {
  test('of more than 2 GB is refused without a read', async () => {
    const file = { name: 'backup.zip', byteCount: 2_000_000_001 };
    await expect(readBackup(file, ignoreProgress)).rejects.toMatchObject({ code: 'oversized' });
  });

  test.each([
    ['one part above 20 MB', 'receipts/#.jpg', 1, 20_000_001],
    ['more than 2 GB unpacked', 'receipts/#.jpg', 101, 20_000_000],
    ['more than 100 MB of records', 'records/clients/#.json', 6, 20_000_000],
  ])('with %s is refused from its directory', async (_name, pattern, partCount, byteCount) => {
    const names = Array.from({ length: partCount }, (_, index) => pattern.replace('#', index));
    const bytes = createZip(Object.fromEntries(names.map((name) => [name, new Uint8Array(1)])));
    const declaredBytes = names.reduce((result, name) => declareByteCount(result, name, byteCount), bytes);
    expect(await getErrorCode(declaredBytes)).toBe('oversized');
  });
});

test('a later format version is refused as newer, whatever else it holds', async () => {
  expect(await getErrorCode(createZip({}, { version: 2, partNames: undefined }))).toBe('newerFormat');
});

test.each([
  ['an empty file', new Uint8Array()],
  ['a bank file', strToU8('Date,Description,Amount\n'.repeat(20))],
  ['another ZIP', zipSync({ 'xl/workbook.xml': new Uint8Array(100) }, { mtime: BACKUP_TIME })],
])('%s is refused as foreign', async (_name, bytes) => {
  expect(await getErrorCode(bytes)).toBe('foreign');
});

test('a failed read is not reported as damage', async () => {
  const file = { name: 'backup.zip', byteCount: 100, readRange: () => Promise.reject(new Error('EIO')) };
  await expect(readBackup(file, ignoreProgress)).rejects.toMatchObject({ code: 'unreadable' });
});
