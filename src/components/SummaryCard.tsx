import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Cents } from '@/domain/money';
import { RADII, SPACING } from '@/theme/metrics';
import { createStylesHook, useTheme } from '@/theme/theme';
import { useIsLargeText } from '@/theme/typography';

import { Amount } from './Amount';
import { Icon, type IconName } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

export interface Statistic {
  label: string;
  value: string;
}

interface SummaryCardProps {
  label: string;
  /** Null omits the headline amount. */
  amountCents: Cents | null;
  caption?: string;
  statistics?: readonly Statistic[];
  onPress?: () => void;
  /** Shown when the card has `onPress`. */
  actionIcon?: IconName;
}

/** The navy surface of a screen's main figure. Its text uses `onSummary` and `onSummarySecondary`. */
export function SummarySurface({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.summaryStart, colors.summaryEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={useStyles().card}
    >
      {children}
    </LinearGradient>
  );
}

export function SummaryCard({
  label,
  amountCents,
  caption,
  statistics,
  onPress,
  actionIcon = 'chevron-forward',
}: SummaryCardProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const card = (
    <SummarySurface>
      <View style={styles.header}>
        <Caption color="onSummarySecondary" style={styles.label}>
          {label}
        </Caption>
        {onPress && <Icon name={actionIcon} size={18} color="onSummarySecondary" />}
      </View>
      {amountCents !== null && (
        <Amount amountCents={amountCents} color="onSummary" centsColor="onSummarySecondary" />
      )}
      {caption ? <Caption color="onSummarySecondary">{caption}</Caption> : null}
      {statistics && (
        <View style={[styles.statistics, isLargeText && styles.stackedStatistics]}>
          {statistics.map((statistic) => (
            <View key={statistic.label} style={styles.statistic}>
              <Caption color="onSummarySecondary">{statistic.label}</Caption>
              <Text variant="heading" color="onSummary">
                {statistic.value}
              </Text>
            </View>
          ))}
        </View>
      )}
    </SummarySurface>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    borderRadius: RADII.summary,
    borderWidth: 1,
    borderColor: colors.summaryBorder,
    paddingHorizontal: 20,
    paddingVertical: 18,
    gap: 2,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    marginTop: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.summaryDivider,
  },
  stackedStatistics: { flexDirection: 'column', flexWrap: 'nowrap' },
  statistic: { flexGrow: 1, minWidth: '22%', gap: 2 },
}));
