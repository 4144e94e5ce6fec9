import type { SpeechRecognizer } from '@/services/speechRecognizer';

export const SPEECH_RESULTS = ['success'] as const;

export function createFakeSpeechRecognizer(
  _getResult: () => (typeof SPEECH_RESULTS)[number],
): SpeechRecognizer {
  return {};
}
