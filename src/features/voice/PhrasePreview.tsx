import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import type { PhrasePart } from '@/domain/capture/voice/parseVoicePhrase';
import { SPACING } from '@/theme/metrics';

import { ExampleList } from './ExampleList';
import { PhraseFields, ROLE_COLORS } from './PhraseFields';
import { useParsedPhrase } from './useParsedPhrase';

/** A longer transcript is set in smaller type. */
const MAX_TITLE_LENGTH = 56;

function Transcript({
  transcript,
  parts,
}: {
  transcript: string;
  parts: readonly PhrasePart[];
}): ReactElement {
  const variant = transcript.length > MAX_TITLE_LENGTH ? 'subtitle' : 'title';
  return (
    <Text variant={variant} color="textSecondary" maxFontSizeMultiplier={1.4}>
      {parts.flatMap(({ role, start, end }, index) => [
        transcript.slice(parts[index - 1]?.end ?? 0, start),
        <Text key={start} variant={variant} color={ROLE_COLORS[role]}>
          {transcript.slice(start, end)}
        </Text>,
      ])}
      {transcript.slice(parts[parts.length - 1]?.end ?? 0)}
    </Text>
  );
}

/** The transcript with its recognized parts, or example phrases until there is one. */
export function PhrasePreview({ transcript }: { transcript: string }): ReactElement {
  const phrase = useParsedPhrase(transcript);
  return (
    <View style={styles.preview}>
      <View style={styles.badge}>
        <Badge label="Stays on this phone" icon="lock-closed" tone="positive" />
      </View>
      {transcript ? (
        <>
          <Transcript transcript={transcript} parts={phrase.parts} />
          <PhraseFields phrase={phrase} />
        </>
      ) : (
        <>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            Say an expense, a trip or income
          </Text>
          <ExampleList />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.lg, paddingTop: SPACING.lg },
  badge: { flexDirection: 'row' },
});
