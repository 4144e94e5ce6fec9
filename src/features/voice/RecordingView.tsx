import type { ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Caption } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { joinDetails } from '@/domain/format';
import { useQuotaLabel } from '@/features/plans/useQuotaLabel';
import type { RecordingListener } from '@/services/speechRecognizer';
import { RADII, SPACING } from '@/theme/metrics';
import { createStylesHook, useTheme } from '@/theme/theme';
import { useIsLargeText } from '@/theme/typography';

import { LevelMeter } from './LevelMeter';
import { PhrasePreview } from './PhrasePreview';
import { useRecording } from './useRecording';

/** Below this window height, the controls shrink to leave room for the transcript. */
const COMPACT_HEIGHT = 700;

interface RecordingViewProps {
  onEnd: RecordingListener['onEnd'];
  onType: (transcript: string) => void;
}

export function RecordingView({ onEnd, onType }: RecordingViewProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isListening, transcript, levels, stop } = useRecording(onEnd);
  const quotaLabel = useQuotaLabel('voiceCaptures');
  const isShortWindow = useWindowDimensions().height < COMPACT_HEIGHT;
  const isCompact = useIsLargeText() || isShortWindow;

  const footer = (
    <>
      <View style={[styles.controls, isCompact && styles.compactControls]}>
        <LevelMeter levels={levels} />
        <Touchable
          aria-label="Stop listening"
          aria-busy={!isListening}
          disabled={!isListening}
          onPress={stop}
          style={styles.halo}
        >
          <View style={[styles.stopButton, isCompact && styles.compactStopButton]}>
            {isListening ? <View style={styles.stopMark} /> : <ActivityIndicator color={colors.onFill} />}
          </View>
        </Touchable>
      </View>
      <Caption align="center">{joinDetails(isListening ? 'Listening' : 'Starting', quotaLabel)}</Caption>
      <Button label="Type it instead" variant="plain" onPress={() => onType(transcript)} />
    </>
  );
  return (
    <Screen title="Voice" isModal footer={footer}>
      <PhrasePreview transcript={transcript} />
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  controls: { alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
  compactControls: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xl },
  halo: { padding: 11, borderRadius: RADII.pill, backgroundColor: colors.primaryTint },
  stopButton: {
    width: 78,
    height: 78,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryFill,
  },
  compactStopButton: { width: 52, height: 52 },
  stopMark: { width: 20, height: 20, borderRadius: SPACING.xs, backgroundColor: colors.onFill },
}));
