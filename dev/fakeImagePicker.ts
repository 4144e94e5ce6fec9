import type { ImagePicker } from '@/services/imagePicker';

export const IMAGE_PICKER_RESULTS = ['success'] as const;

export function createFakeImagePicker(_getResult: () => (typeof IMAGE_PICKER_RESULTS)[number]): ImagePicker {
  return {};
}
