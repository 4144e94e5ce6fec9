import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as nativeRecognizer,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { Recording, RecordingFailure, RecordingListener, SpeechRecognizer } from '../speechRecognizer';

const LOCALE = 'en-US';

/** Below this API level, `requiresOnDeviceRecognition` is only a preference. */
const MIN_ANDROID_API_LEVEL = 33;

/** The library reports levels from -2 to 10. Below 0 is inaudible. */
const MAX_NATIVE_LEVEL = 10;
const LEVEL_INTERVAL_MS = 100;

/**
 * With `requiresOnDeviceRecognition` alone, the library falls back to the network wherever on-device recognition
 * is missing. Returns null only when that fallback cannot happen.
 */
async function checkOnDeviceSupport(): Promise<RecordingFailure | null> {
  if (!nativeRecognizer.supportsOnDeviceRecognition()) return 'unsupported';
  if (Platform.OS !== 'android') {
    // On iOS the check above covers only the device's own language and region.
    const [{ languageTag, regionCode }] = getLocales();
    return languageTag === LOCALE && regionCode === 'US' ? null : 'unsupported';
  }
  if (Platform.Version < MIN_ANDROID_API_LEVEL) return 'unsupported';
  const { installedLocales } = await nativeRecognizer.getSupportedLocales({});
  return installedLocales.includes(LOCALE) ? null : 'modelMissing';
}

/** iOS's separate speech permission applies only to network recognition, so it is never requested. */
async function requestMicrophone(): Promise<RecordingFailure | null> {
  const { granted } = await nativeRecognizer.requestMicrophonePermissionsAsync();
  return granted ? null : 'denied';
}

function toFailure(code: ExpoSpeechRecognitionErrorCode): RecordingFailure {
  const isAndroid = Platform.OS === 'android';
  switch (code) {
    case 'not-allowed':
      return 'denied';
    case 'service-not-allowed':
      return isAndroid ? 'denied' : 'unsupported';
    case 'language-not-supported':
      return isAndroid ? 'modelMissing' : 'unsupported';
    case 'no-speech':
    case 'speech-timeout':
      return 'noSpeech';
    case 'interrupted':
      return 'interrupted';
    default:
      return 'failed';
  }
}

/** The library leaves iOS's audio session active, which keeps music and navigation prompts paused. */
function releaseAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  try {
    nativeRecognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // iOS refuses while a call holds the session, and releases it when the call ends.
  }
}

function startNativeRecording(hints: readonly string[], listener: RecordingListener): Recording {
  let transcript = '';
  let isActive = true;
  // A cancelled recording's "end" event can arrive after the next one subscribes.
  let expectsEnd = false;

  function finish(failure: RecordingFailure): void {
    if (!isActive) return;
    isActive = false;
    // iOS can report "no-speech" after partial results.
    listener.onEnd(transcript, failure === 'noSpeech' && transcript ? null : failure);
  }

  const subscriptions = [
    nativeRecognizer.addListener('start', () => {
      expectsEnd = true;
      if (isActive) listener.onStart();
    }),
    nativeRecognizer.addListener('result', ({ results }) => {
      // A final result can be empty.
      transcript = results[0]?.transcript.trim() || transcript;
      if (isActive) listener.onTranscript(transcript);
    }),
    nativeRecognizer.addListener('volumechange', ({ value }) => {
      if (isActive) listener.onLevel(Math.min(1, Math.max(0, value / MAX_NATIVE_LEVEL)));
    }),
    // One iOS failure path sends no "end" after its error.
    nativeRecognizer.addListener('error', ({ error }) => {
      if (error === 'aborted') return;
      expectsEnd = true;
      finish(toFailure(error));
    }),
    nativeRecognizer.addListener('end', () => {
      if (!expectsEnd) return;
      subscriptions.forEach((subscription) => subscription.remove());
      releaseAudioSession();
      finish('noSpeech');
    }),
  ];

  nativeRecognizer.start({
    lang: LOCALE,
    requiresOnDeviceRecognition: true,
    interimResults: true,
    continuous: false,
    addsPunctuation: true,
    maxAlternatives: 1,
    contextualStrings: [...hints],
    volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
  });
  return {
    stop() {
      expectsEnd = true;
      if (isActive) nativeRecognizer.stop();
    },
    cancel() {
      expectsEnd = true;
      if (!isActive) return;
      isActive = false;
      nativeRecognizer.abort();
    },
  };
}

function startRecording(hints: readonly string[], listener: RecordingListener): Recording {
  let nativeRecording: Recording | undefined;
  let isCancelled = false;

  async function startIfAllowed(): Promise<RecordingFailure | null> {
    const failure = (await checkOnDeviceSupport()) ?? (isCancelled ? null : await requestMicrophone());
    if (!failure && !isCancelled) nativeRecording = startNativeRecording(hints, listener);
    return failure;
  }

  startIfAllowed()
    .catch((): RecordingFailure => 'failed')
    .then((failure) => failure && !isCancelled && listener.onEnd('', failure));
  return {
    stop: () => nativeRecording?.stop(),
    cancel() {
      isCancelled = true;
      nativeRecording?.cancel();
    },
  };
}

export function createDeviceSpeechRecognizer(): SpeechRecognizer {
  return {
    startRecording,
    async downloadModel() {
      const { status } = await nativeRecognizer.androidTriggerOfflineModelDownload({ locale: LOCALE });
      return status === 'download_success';
    },
  };
}
