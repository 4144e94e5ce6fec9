import { File, Paths } from 'expo-file-system';

import { createDeviceSystem } from './system';

test.each([
  ['shared', false],
  ['DocumentPicker', false],
  ['ImageManipulator', false],
  ['fonts', true],
])('after removeTemporaryFiles, a cached file in %s exists: %s', async (directoryName, expectedExists) => {
  const file = new File(Paths.cache, directoryName, 'copy');
  file.create({ intermediates: true });
  await createDeviceSystem().removeTemporaryFiles();
  expect(file.exists).toBe(expectedExists);
});
