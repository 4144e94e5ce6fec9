import type { SpeechRecognizer } from '../speechRecognizer';

export function createDeviceSpeechRecognizer(): SpeechRecognizer {
  return {};
}
