import { useIsFocused } from '@react-navigation/native';
import { impactAsync } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { listRecognitionHints } from '@/domain/capture/voice/recognitionHints';
import { useServices } from '@/services/services';
import type { Recording, RecordingListener } from '@/services/speechRecognizer';
import { useAppStore } from '@/store/hooks';

export const LEVEL_COUNT = 19;

interface LiveRecording {
  /** False until the microphone is open. */
  isListening: boolean;
  transcript: string;
  /** The latest `LEVEL_COUNT` input levels, oldest first. */
  levels: SharedValue<number[]>;
  stop(): void;
}

/** Records from mount until the phrase ends, the screen is covered or the component unmounts. */
export function useRecording(onEnd: RecordingListener['onEnd']): LiveRecording {
  const { speechRecognizer } = useServices();
  const store = useAppStore();
  const isFocused = useIsFocused();
  const [isListening, setIsListening] = useState(false);
  const [transcript, setTranscript] = useState('');
  const levels = useSharedValue(Array<number>(LEVEL_COUNT).fill(0));
  const recordingRef = useRef<Recording>(null);
  const endRecording = useEffectEvent(onEnd);
  const interruptRecording = useEffectEvent(() => onEnd(transcript, 'interrupted'));

  useEffect(() => {
    const recording = speechRecognizer.startRecording(listRecognitionHints(store.getState().books), {
      onStart() {
        setIsListening(true);
        impactAsync();
      },
      onTranscript: setTranscript,
      onLevel: (level) => levels.set([...levels.get().slice(1), level]),
      onEnd: (finalTranscript, failure) => endRecording(finalTranscript, failure),
    });
    recordingRef.current = recording;
    return () => recording.cancel();
  }, [speechRecognizer, store, levels]);

  useEffect(() => {
    if (!isFocused) interruptRecording();
  }, [isFocused]);

  // Android reports a call only as a move to the background, and so does its permission dialog.
  useEffect(() => {
    if (!isListening) return;
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') interruptRecording();
    });
    return () => subscription.remove();
  }, [isListening]);

  return { isListening, transcript, levels, stop: () => recordingRef.current?.stop() };
}
