import type { Recording, RecordingListener, SpeechRecognizer } from '@/services/speechRecognizer';

import { applyResult } from './standInDelay';

/** `continuous` says the phrase and then records until it is stopped. */
export const SPEECH_RESULTS = [
  'success',
  'continuous',
  'noSpeech',
  'interrupted',
  'failed',
  'denied',
  'unsupported',
  'modelMissing',
] as const;

type SpeechResult = (typeof SPEECH_RESULTS)[number];

export interface FakeSpeechRecognizer extends SpeechRecognizer {
  /** What the next recording hears. */
  phrase: string;
  /** `scheduled` leaves the model missing. */
  downloadResult: 'success' | 'scheduled' | 'slow' | 'failed';
  /** The hints of the latest recording. Null before the first one. */
  latestHints: readonly string[] | null;
  isRecording: boolean;
}

const TICK_MS = 100;
const TICKS_PER_WORD = 3;
const SILENCE_TICK_COUNT = 10;
const LEVELS = [0.35, 0.8, 0.5, 1, 0.3, 0.7, 0.95, 0.45, 0.6, 0.25, 0.85];

/** Plays silence, the phrase word by word, and silence again. A failure comes after half of the words. */
function playPhrase(
  recognizer: FakeSpeechRecognizer,
  result: SpeechResult,
  listener: RecordingListener,
): Recording {
  const words = result === 'noSpeech' ? [] : recognizer.phrase.split(' ').filter(Boolean);
  const failure = result === 'interrupted' || result === 'failed' ? result : null;
  const wordCount = failure ? Math.ceil(words.length / 2) : words.length;
  const speechEndTick = SILENCE_TICK_COUNT + wordCount * TICKS_PER_WORD;
  let transcript = '';
  let tick = 0;

  function cancel(): void {
    clearInterval(timer);
    recognizer.isRecording = false;
  }

  function stop(): void {
    cancel();
    listener.onEnd(transcript, failure ?? (transcript ? null : 'noSpeech'));
  }

  const timer = setInterval(() => {
    if (tick === 0) listener.onStart();
    tick += 1;
    const isSpeaking =
      wordCount > 0 && tick > SILENCE_TICK_COUNT && (tick <= speechEndTick || result === 'continuous');
    listener.onLevel(isSpeaking ? LEVELS[tick % LEVELS.length]! : 0);
    if (isSpeaking) {
      transcript = words.slice(0, Math.ceil((tick - SILENCE_TICK_COUNT) / TICKS_PER_WORD)).join(' ');
      listener.onTranscript(transcript);
    }
    if (result !== 'continuous' && tick >= speechEndTick + SILENCE_TICK_COUNT) stop();
  }, TICK_MS);
  recognizer.isRecording = true;
  return { stop, cancel };
}

export function createFakeSpeechRecognizer(getResult: () => SpeechResult): FakeSpeechRecognizer {
  let hasModel = false;
  const recognizer: FakeSpeechRecognizer = {
    phrase: 'Starbucks 6.45 client coffee',
    downloadResult: 'success',
    latestHints: null,
    isRecording: false,
    startRecording(hints, listener) {
      recognizer.latestHints = hints;
      const result = getResult();
      if (result === 'denied' || result === 'unsupported' || (result === 'modelMissing' && !hasModel)) {
        const timer = setTimeout(() => listener.onEnd('', result));
        return { stop: () => undefined, cancel: () => clearTimeout(timer) };
      }
      return playPhrase(recognizer, result, listener);
    },
    async downloadModel() {
      await applyResult('speech', recognizer.downloadResult);
      hasModel = recognizer.downloadResult !== 'scheduled';
      return hasModel;
    },
  };
  return recognizer;
}
