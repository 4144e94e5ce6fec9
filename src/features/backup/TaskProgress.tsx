import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Caption, Text } from '@/components/Text';
import { SPACING } from '@/theme/metrics';

/** Replaces the button that started the task, at the same height. */
export function TaskProgress({ label, fraction }: { label: string; fraction: number }): ReactElement {
  return (
    <View style={styles.progress}>
      <View style={styles.labels} aria-hidden>
        <Text variant="bodyStrong" style={styles.label}>
          {label}…
        </Text>
        <Caption isTabular>{Math.round(fraction * 100)}%</Caption>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 52, justifyContent: 'center', gap: SPACING.sm },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  label: { flex: 1 },
});
