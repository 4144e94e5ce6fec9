import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { SourceTouchable } from '@/components/SourceControls';
import { Caption, Text } from '@/components/Text';
import { formatMiles, formatMonthDay, joinDetails } from '@/domain/format';
import { formatMileageRate } from '@/domain/ledger/mileage';
import { getYearTotals } from '@/domain/ledger/yearTotals';
import { listExpenseLineFigures } from '@/domain/tax/figures/expenseLineFigures';
import { useBooks, useProfile } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

/** The year's miles at each rate. */
export function MileageSummary({ year }: { year: number }): ReactElement | null {
  const books = useBooks();
  const profile = useProfile(year);
  const totals = getYearTotals(books, year);
  const figure = listExpenseLineFigures(totals, profile).find((line) => line.entries === 'carAndTruck');
  if (!figure || totals.mileage.length === 0) return null;

  return (
    <View style={styles.container}>
      <SourceTouchable figure={figure}>
        <Card style={styles.card}>
          {totals.mileage.map(({ rate, miles }) => (
            <View key={rate.effectiveFrom} style={styles.column}>
              <Caption>
                {joinDetails(
                  [rate.effectiveFrom, rate.effectiveTo]
                    .map((date) => formatMonthDay(date).slice(0, 3))
                    .join(' to '),
                  formatMileageRate(rate),
                  rate.source.provisionalReason && 'Provisional',
                )}
              </Caption>
              <Text variant="subtitle">{formatMiles(miles)} mi</Text>
            </View>
          ))}
        </Card>
      </SourceTouchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.sm },
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1 },
});
