import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as nativeRecognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createDeviceSpeechRecognizer } from './speechRecognizer';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

const isAndroid = Platform.OS === 'android';
let subscriptions;

function emitEvent(name, event = null) {
  [...subscriptions].filter((entry) => entry.name === name).forEach((entry) => entry.listener(event));
}

function emitResult(transcript, isFinal = false) {
  emitEvent('result', { isFinal, results: [{ transcript, confidence: 0, segments: [] }] });
}

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

async function startRecording({ cancelsAtOnce = false } = {}) {
  const listener = { onStart: jest.fn(), onTranscript: jest.fn(), onLevel: jest.fn(), onEnd: jest.fn() };
  const recording = createDeviceSpeechRecognizer().startRecording(['Acme'], listener);
  if (cancelsAtOnce) recording.cancel();
  await new Promise((resolve) => setTimeout(resolve));
  return { listener, recording };
}

beforeEach(() => {
  subscriptions = new Set();
  setApiLevel(33);
  getLocales.mockReturnValue([{ languageTag: 'en-US', regionCode: 'US' }]);
  Object.assign(nativeRecognizer, {
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ locales: ['en-US'], installedLocales: ['en-US'] }),
    requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
    addListener(name, listener) {
      const entry = { name, listener };
      subscriptions.add(entry);
      return { remove: () => subscriptions.delete(entry) };
    },
  });
});

describe('recognition never starts when it could use the network', () => {
  const androidCases = [
    ['API level 32', 'unsupported', () => setApiLevel(32)],
    [
      'a model that is not installed',
      'modelMissing',
      () =>
        (nativeRecognizer.getSupportedLocales = async () => ({
          locales: ['en-US'],
          installedLocales: ['es-US'],
        })),
    ],
    [
      'a failed model query',
      'failed',
      () => (nativeRecognizer.getSupportedLocales = () => Promise.reject(new Error('error_14'))),
    ],
  ];
  const iosCases = [
    [
      'another device language',
      'unsupported',
      () => getLocales.mockReturnValue([{ languageTag: 'es-US', regionCode: 'US' }]),
    ],
    [
      'another device region',
      'unsupported',
      () => getLocales.mockReturnValue([{ languageTag: 'en-US', regionCode: 'MX' }]),
    ],
  ];

  test.each([
    [
      'no on-device recognizer',
      'unsupported',
      () => (nativeRecognizer.supportsOnDeviceRecognition = () => false),
    ],
    ...(isAndroid ? androidCases : iosCases),
  ])('%s ends as %s', async (_condition, expectedFailure, configureDevice) => {
    configureDevice();

    const { listener } = await startRecording();

    expect(listener.onEnd.mock.calls).toEqual([['', expectedFailure]]);
    expect(nativeRecognizer.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
    expect(nativeRecognizer.start).not.toHaveBeenCalled();
  });
});

test('a recording requires on-device recognition, passes the hints and persists no audio', async () => {
  await startRecording();

  const [[options]] = nativeRecognizer.start.mock.calls;
  expect(options).toMatchObject({
    lang: 'en-US',
    requiresOnDeviceRecognition: true,
    contextualStrings: ['Acme'],
  });
  expect(options).not.toHaveProperty('recordingOptions');
});

test('a refused microphone ends as denied', async () => {
  nativeRecognizer.requestMicrophonePermissionsAsync = async () => ({ granted: false });

  const { listener } = await startRecording();

  expect(listener.onEnd.mock.calls).toEqual([['', 'denied']]);
  expect(nativeRecognizer.start).not.toHaveBeenCalled();
});

test('a recording ends with its latest non-empty transcript and releases its resources', async () => {
  const { listener } = await startRecording();

  emitEvent('start');
  emitResult('Shell');
  emitResult(' Shell $40', true);
  emitEvent('result', { isFinal: true, results: [] });
  emitEvent('end');

  expect(listener.onEnd.mock.calls).toEqual([['Shell $40', null]]);
  expect(subscriptions.size).toBe(0);
  expect(nativeRecognizer.setAudioSessionActiveIOS).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

test('input levels are scaled to the range 0 to 1', async () => {
  const { listener } = await startRecording();

  [-2, 5, 12].forEach((value) => emitEvent('volumechange', { value }));

  expect(listener.onLevel.mock.calls).toEqual([[0], [0.5], [1]]);
});

test.each([
  ['no-speech', null],
  ['interrupted', 'interrupted'],
  ['audio-capture', 'failed'],
  ['not-allowed', 'denied'],
  ['service-not-allowed', isAndroid ? 'denied' : 'unsupported'],
  ['language-not-supported', isAndroid ? 'modelMissing' : 'unsupported'],
])('the error %s after a partial result ends once, with failure %s', async (error, expectedFailure) => {
  const { listener } = await startRecording();

  emitResult('Shell');
  emitEvent('error', { error, message: '' });
  emitEvent('end');

  expect(listener.onEnd.mock.calls).toEqual([['Shell', expectedFailure]]);
});

test('stopping before any speech ends as noSpeech', async () => {
  const { listener, recording } = await startRecording();

  recording.stop();
  emitEvent('end');

  expect(nativeRecognizer.stop).toHaveBeenCalledTimes(1);
  expect(listener.onEnd.mock.calls).toEqual([['', 'noSpeech']]);
});

test('cancelling during the checks never opens the microphone', async () => {
  const { listener } = await startRecording({ cancelsAtOnce: true });

  expect(nativeRecognizer.start).not.toHaveBeenCalled();
  expect(listener.onEnd).not.toHaveBeenCalled();
});

test('the late events of a cancelled recording end neither it nor the next one', async () => {
  const first = await startRecording();
  first.recording.cancel();
  const second = await startRecording();

  emitEvent('error', { error: 'aborted', message: '' });
  emitEvent('end');

  expect(nativeRecognizer.abort).toHaveBeenCalledTimes(1);
  expect(first.listener.onEnd).not.toHaveBeenCalled();
  expect(second.listener.onEnd).not.toHaveBeenCalled();
});

test.each([
  ['download_success', true],
  ['download_scheduled', false],
  ['opened_dialog', false],
])('the download status %s resolves to %s', async (status, expectedIsInstalled) => {
  nativeRecognizer.androidTriggerOfflineModelDownload = async () => ({ status, message: '' });

  expect(await createDeviceSpeechRecognizer().downloadModel()).toBe(expectedIsInstalled);
});
