import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { createDeviceImagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const picker = createDeviceImagePicker();

function createCacheFile(name, byte) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(Uint8Array.of(byte));
  return file;
}

function mockPhoto(width, height) {
  const original = createCacheFile('original.heic', 1);
  const resized = createCacheFile('resized.jpg', 2);
  const imageRef = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: resized.uri })),
  };
  const context = { resize: jest.fn(() => context), renderAsync: async () => imageRef, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  const result = { canceled: false, assets: [{ uri: original.uri }] };
  launchCameraAsync.mockResolvedValue(result);
  launchImageLibraryAsync.mockResolvedValue(result);
  return { original, resized, context, imageRef };
}

beforeEach(() => {
  jest.resetAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a photo is returned as a JPEG and its full-size copy is deleted', async () => {
  const { original, resized, imageRef } = mockPhoto(3000, 4000);
  const { status, image } = await picker.pickImage('camera');
  expect([status, image.uri, [...image.bytes]]).toEqual(['picked', resized.uri, [2]]);
  expect(imageRef.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  expect(original.exists).toBe(false);
});

test.each([
  [3000, 4000, 1500],
  [1000, 12_000, 500],
  [600, 800, 600],
])('a photo of %i × %i pixels is resized to a width of %i', async (width, height, expectedWidth) => {
  const { context } = mockPhoto(width, height);
  await picker.pickImage('library');
  expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth });
});

test('a denied permission does not launch the camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await picker.pickImage('camera')).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('the library opens without a permission request and can be cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await picker.pickImage('library')).toEqual({ status: 'cancelled' });
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});
