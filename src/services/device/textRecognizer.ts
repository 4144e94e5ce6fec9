import type { TextRecognizer } from '../textRecognizer';

export function createDeviceTextRecognizer(): TextRecognizer {
  return {};
}
