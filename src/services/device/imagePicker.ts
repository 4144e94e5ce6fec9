import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import type { ImagePicker, PickedImage } from '../imagePicker';

/** A limit on the area, not on the longer side, keeps a long receipt legible. */
const MAX_PIXEL_COUNT = 3_000_000;
const JPEG_QUALITY = 0.7;

/** Encoding again also converts HEIC and PNG, applies the EXIF orientation and drops the location. */
async function resizeImage(sourceUri: string): Promise<PickedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const scale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (original.width * original.height)));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The bitmaps take tens of megabytes that the garbage collector does not see.
  [context, original, resized].forEach((nativeObject) => nativeObject.release());
  return { uri, bytes: await new File(uri).bytes() };
}

export function createDeviceImagePicker(): ImagePicker {
  return {
    async pickImage(source) {
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
        return { status: 'denied' };
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
      if (!asset) return { status: 'cancelled' };
      const image = await resizeImage(asset.uri);
      // The asset is the picker's full-size copy in the app's cache, never the library's own file.
      new File(asset.uri).delete();
      return { status: 'picked', image };
    },
  };
}
