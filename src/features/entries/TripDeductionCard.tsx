import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SourceTouchable } from '@/components/SourceControls';
import { Caption, Text } from '@/components/Text';
import { getYear } from '@/domain/dates';
import { formatMoney } from '@/domain/format';
import type { Trip } from '@/domain/ledger/records';
import { describeTripDeduction } from '@/domain/tax/figures/tripFigure';
import { useProfile } from '@/store/hooks';
import { RADII, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

export function TripDeductionCard({ trip }: { trip: Pick<Trip, 'date' | 'miles'> }): ReactElement | null {
  const styles = useStyles();
  const figure = describeTripDeduction(trip, useProfile(getYear(trip.date)).vehicleMethod);
  if (!figure) return null;
  return (
    <SourceTouchable style={styles.card} figure={figure}>
      <View style={styles.labels}>
        <Text variant="bodyStrong">{figure.label}</Text>
        <Caption>
          {figure.caption} ·{' '}
          <Text variant="captionStrong" color="primary">
            Source
          </Text>
        </Caption>
      </View>
      <Text variant="subtitle" color="positive">
        {formatMoney(figure.amountCents)}
      </Text>
    </SourceTouchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.positiveTint,
  },
  labels: { flexGrow: 1, flexBasis: 170, gap: 1 },
}));
