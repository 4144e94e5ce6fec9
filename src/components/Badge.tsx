import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.inline, styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A badge without its pill, for the status under a row's value. */
export function StatusLabel({ label, icon, tone = 'neutral' }: BadgeProps): ReactElement {
  const { foreground } = TONES[tone];
  return (
    <View style={styles.inline}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant={tone === 'neutral' ? 'caption' : 'captionStrong'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count }: { count: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors.primaryFill }]}>
      <Text variant="label" color="onFill" align="center">
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, flexShrink: 1 },
  pill: { minWidth: 28, borderRadius: RADII.pill, paddingHorizontal: 10, paddingVertical: SPACING.xs },
  label: { flexShrink: 1 },
});
