import { recognizeText } from 'expo-mlkit-ocr';

import type { TextRecognizer } from '../textRecognizer';

export function createDeviceTextRecognizer(): TextRecognizer {
  return {
    async recognizeLines(imageUri) {
      const { blocks } = await recognizeText(imageUri);
      return (
        blocks
          .flatMap((block) => block.lines)
          // On Android, a line that ML Kit gives no box has an empty object in its place.
          .filter(({ boundingBox }) => boundingBox.width > 0)
          .map(({ text, boundingBox: { x, y, width, height } }) => ({ text, left: x, top: y, width, height }))
      );
    },
  };
}
