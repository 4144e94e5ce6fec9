import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFileSharing } from './fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function shareChunks(name, ...chunks) {
  return createDeviceFileSharing().shareFile({
    name,
    mimeType: 'text/csv',
    writeContent: (writeChunk) => chunks.forEach((chunk) => writeChunk(Uint8Array.from(chunk))),
  });
}

function getSharedFile(name) {
  return new File(Paths.cache, 'shared', name);
}

beforeEach(() => shareAsync.mockReset());

test('the share sheet gets a complete local file with the given name and type', async () => {
  let sharedBytes;
  shareAsync.mockImplementation(async (uri) => (sharedBytes = [...(await new File(uri).bytes())]));
  await shareChunks('a.csv', [1, 2], [3]);

  expect(sharedBytes).toEqual([1, 2, 3]);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/shared\/a\.csv$/), {
    mimeType: 'text/csv',
    dialogTitle: 'a.csv',
  });
});

test('a file outlives its share sheet, and the next share removes it', async () => {
  await shareChunks('a.csv', [1]);
  expect(getSharedFile('a.csv').exists).toBe(true);
  await shareChunks('b.csv', [2]);
  expect(getSharedFile('a.csv').exists).toBe(false);
});

test('a shorter file of the same name keeps none of the old bytes', async () => {
  await shareChunks('a.csv', [1, 2, 3]);
  await shareChunks('a.csv', [4]);
  expect([...(await getSharedFile('a.csv').bytes())]).toEqual([4]);
});

test('an error from writeContent rejects without opening the share sheet', async () => {
  const writeContent = () => Promise.reject(new Error('Disk full'));
  const sharing = createDeviceFileSharing().shareFile({ name: 'a.csv', mimeType: 'text/csv', writeContent });
  await expect(sharing).rejects.toThrow('Disk full');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('an error from the share sheet rejects', async () => {
  shareAsync.mockRejectedValue(new Error('Sharing in progress'));
  await expect(shareChunks('a.csv', [1])).rejects.toThrow('Sharing in progress');
});
