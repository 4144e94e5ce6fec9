import { Directory, Paths } from 'expo-file-system';

import { createDeviceMediaStore } from './mediaStore';

const mediaStore = createDeviceMediaStore();

afterEach(() => {
  const directory = new Directory(Paths.document, 'receipts');
  if (directory.exists) directory.delete();
});

test('an image is stored as a JPEG file in the document directory', async () => {
  await mediaStore.put('a-1', Uint8Array.of(255, 216));
  expect([...(await mediaStore.get('a-1'))]).toEqual([255, 216]);
  expect(await mediaStore.getUri('a-1')).toBe(`${Paths.document.uri}receipts/a-1.jpg`);
});

test('a second put replaces the bytes', async () => {
  await mediaStore.put('a', Uint8Array.of(1, 2, 3));
  await mediaStore.put('a', Uint8Array.of(4));
  expect([...(await mediaStore.get('a'))]).toEqual([4]);
});

test('an empty store has no ids and resolves to null', async () => {
  expect(await mediaStore.listIds()).toEqual([]);
  expect(await mediaStore.get('a')).toBeNull();
  expect(await mediaStore.getUri('a')).toBeNull();
});

test('remove deletes one image and ignores a missing one', async () => {
  await mediaStore.put('a', Uint8Array.of(1));
  await mediaStore.put('b', Uint8Array.of(2));
  await mediaStore.remove('a');
  await mediaStore.remove('missing');
  expect(await mediaStore.listIds()).toEqual(['b']);
});

test('an id with a path separator is rejected', async () => {
  await expect(mediaStore.put('../a', Uint8Array.of(1))).rejects.toThrow('Media id "../a"');
});
