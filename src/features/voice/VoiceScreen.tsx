import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { NOT_SAVED_MESSAGE } from '@/components/useWriteAction';
import { getTranscriptError } from '@/domain/capture/voice/voiceDraft';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { RecordingFailure } from '@/services/speechRecognizer';
import { captureVoicePhrase } from '@/store/commands/voice';
import { useAppStore, useRemainingQuota } from '@/store/hooks';
import { ThemeProvider } from '@/theme/theme';

import { FailureView } from './FailureView';
import { PhrasePreview } from './PhrasePreview';
import { RecordingView } from './RecordingView';
import { TypingView } from './TypingView';

interface CaptureState {
  step: 'recording' | 'typing' | 'saving' | 'notSaved' | 'saved' | 'overLimit' | RecordingFailure;
  transcript: string;
}

function getFirstStep(text: string, remainingCount: number): CaptureState['step'] {
  if (remainingCount === 0) return 'overLimit';
  if (!text) return 'recording';
  return getTranscriptError(text) ? 'typing' : 'saving';
}

function VoiceCapture({ text }: { text: string }): ReactElement {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const remainingCount = useRemainingQuota('voiceCaptures');
  const [draftId] = useState(() => store.services.createId());
  const [{ step, transcript }, setState] = useState<CaptureState>({
    step: getFirstStep(text, remainingCount),
    transcript: text,
  });

  const navigateForStep = useEffectEvent(() => {
    if (step === 'saved') navigation.replace('Drafts');
    if (step === 'overLimit')
      navigation.replace('Paywall', { reason: 'voice', text: transcript || undefined });
  });
  // A link can open another screen above this one, which then waits until it is focused again.
  useEffect(() => {
    if (isFocused) navigateForStep();
  }, [step, isFocused]);

  useEffect(() => {
    if (step !== 'saving') return;
    captureVoicePhrase(store, draftId, transcript).then(
      (result) =>
        setState(result === 'empty' ? { step: 'noSpeech', transcript: '' } : { step: result, transcript }),
      () => setState({ step: 'notSaved', transcript }),
    );
  }, [store, draftId, step, transcript]);

  const startRecording = (): void => setState({ step: 'recording', transcript: '' });
  const startTyping = (initialText: string): void => setState({ step: 'typing', transcript: initialText });
  const saveTranscript = (finalText: string): void =>
    setState({ step: getTranscriptError(finalText) ? 'typing' : 'saving', transcript: finalText });

  switch (step) {
    case 'recording':
      return (
        <RecordingView
          onEnd={(heardText, failure) =>
            failure ? setState({ step: failure, transcript: heardText }) : saveTranscript(heardText)
          }
          onType={startTyping}
        />
      );
    case 'typing':
      return <TypingView initialText={transcript} onSubmit={saveTranscript} />;
    case 'saving':
    case 'notSaved':
    case 'saved':
    case 'overLimit': {
      const footer = step !== 'overLimit' && (
        <>
          {step === 'notSaved' && <Notice tone="negative" message={NOT_SAVED_MESSAGE} />}
          <Button
            label={step === 'notSaved' ? 'Try again' : 'Saving draft'}
            isBusy={step !== 'notSaved'}
            onPress={() => saveTranscript(transcript)}
          />
        </>
      );
      return (
        <Screen title="Voice" isModal footer={footer}>
          {step !== 'overLimit' && <PhrasePreview transcript={transcript} />}
        </Screen>
      );
    }
    default:
      return (
        <FailureView
          failure={step}
          transcript={transcript}
          onRetry={startRecording}
          onType={() => startTyping(transcript)}
        />
      );
  }
}

/** Dark in both appearances, so that an open microphone is unmistakable. */
export function VoiceScreen(): ReactElement {
  const text = useRouteParams<'Voice'>()?.text?.trim() ?? '';
  return (
    <ThemeProvider appearance="dark">
      {useIsFocused() && <StatusBar style="light" />}
      <VoiceCapture text={text} />
    </ThemeProvider>
  );
}
