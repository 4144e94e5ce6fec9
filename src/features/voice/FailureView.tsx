import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import type { IconStyle } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/navigation/hooks';
import { useServices } from '@/services/services';
import type { RecordingFailure } from '@/services/speechRecognizer';

import { ExampleList } from './ExampleList';

const SUPPORT_REQUIREMENT =
  Platform.OS === 'android'
    ? 'It needs Android 13 or later with on-device speech recognition.'
    : 'It needs Dictation turned on, with the language and region set to English (US).';

const EXPLANATIONS: Record<RecordingFailure, IconStyle & { title: string; message: string }> = {
  denied: {
    icon: 'mic-off-outline',
    tone: 'accent',
    title: 'The microphone is off',
    message:
      'Allow the microphone for Milepenny in Settings. What you say is turned into text on this phone, and the audio is never saved or sent.',
  },
  unsupported: {
    icon: 'lock-closed-outline',
    title: 'Voice isn’t available on this phone',
    message: `Milepenny only listens when your voice can stay on the phone. ${SUPPORT_REQUIREMENT} You can type the same phrase instead.`,
  },
  modelMissing: {
    icon: 'download-outline',
    title: 'Download English for voice',
    message: 'A one-time download lets this phone understand you without sending your voice anywhere.',
  },
  noSpeech: {
    icon: 'ear-outline',
    title: 'Didn’t catch that',
    message: 'Hold the phone a little closer, and start talking when it says Listening.',
  },
  interrupted: {
    icon: 'call-outline',
    tone: 'accent',
    title: 'Listening was interrupted',
    message: 'A call or another app took over before you finished. No draft was made.',
  },
  failed: {
    icon: 'alert-circle-outline',
    tone: 'negative',
    title: 'Voice stopped working',
    message: 'The phone’s speech recognition had a problem. No draft was made, and your books are safe.',
  },
};

function DownloadButton({ onRetry }: { onRetry: () => void }): ReactElement {
  const { speechRecognizer } = useServices();
  const download = useMutation({ mutationFn: () => speechRecognizer.downloadModel() });
  if (download.data === false) {
    return (
      <>
        <Notice message="Your phone will finish the download. It may wait for Wi-Fi." />
        <Button label="Check again" onPress={onRetry} />
      </>
    );
  }
  return (
    <>
      {download.isError && (
        <Notice tone="negative" message="The download failed. Check your connection and try again." />
      )}
      <Button
        label={download.isPending ? 'Downloading' : 'Download'}
        isBusy={download.isPending}
        onPress={() => download.mutate(undefined, { onSuccess: (isInstalled) => isInstalled && onRetry() })}
      />
    </>
  );
}

interface FailureViewProps {
  failure: RecordingFailure;
  /** What was heard before the failure. */
  transcript: string;
  onRetry: () => void;
  onType: () => void;
}

export function FailureView({ failure, transcript, onRetry, onType }: FailureViewProps): ReactElement {
  const { system } = useServices();
  const navigation = useAppNavigation();
  const retryButton = <Button label="Try again" icon="mic" onPress={onRetry} />;
  const mainButtons: Record<RecordingFailure, ReactElement | null> = {
    denied: <Button label="Open Settings" onPress={() => system.openSettings()} />,
    unsupported: null,
    modelMissing: <DownloadButton onRetry={onRetry} />,
    noSpeech: retryButton,
    interrupted: retryButton,
    failed: retryButton,
  };
  const footer = (
    <>
      {mainButtons[failure]}
      <Button
        label={transcript ? 'Finish by typing' : 'Type it instead'}
        variant={mainButtons[failure] ? 'secondary' : 'primary'}
        onPress={onType}
      />
    </>
  );
  const isBlocked = failure === 'denied' || failure === 'unsupported';
  return (
    <Screen title="Voice" isModal footer={footer}>
      <EmptyState
        {...EXPLANATIONS[failure]}
        secondaryAction={
          isBlocked
            ? { label: 'Use the expense form', onPress: () => navigation.replace('ExpenseForm') }
            : undefined
        }
      />
      {failure === 'denied' && (
        <Notice message="Already turned it on?" actions={[{ label: 'Try again', onPress: onRetry }]} />
      )}
      {failure === 'noSpeech' && <ExampleList />}
      {transcript ? (
        <Section title="Heard so far">
          <Card>
            <Text variant="bodyMedium">“{transcript}”</Text>
          </Card>
        </Section>
      ) : null}
    </Screen>
  );
}
