import type { TextRecognizer } from '@/services/textRecognizer';

export const TEXT_RECOGNIZER_RESULTS = ['success'] as const;

export function createFakeTextRecognizer(
  _getResult: () => (typeof TEXT_RECOGNIZER_RESULTS)[number],
): TextRecognizer {
  return {};
}
