import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Caption, Text } from '@/components/Text';
import { sumBy } from '@/domain/money';
import { computeProfit, type ClientProfit } from '@/domain/yearEnd/clientProfit';
import { SPACING } from '@/theme/metrics';
import { useIsLargeText } from '@/theme/typography';

const MAX_BAR_COUNT = 5;

/** Each profitable client's share of their total. `profits` is ranked. One client alone needs no chart. */
export function ProfitRanking({ profits }: { profits: readonly ClientProfit[] }): ReactElement | null {
  const isLargeText = useIsLargeText();
  const amounts = profits.map(computeProfit).filter((amountCents) => amountCents > 0);
  const totalCents = sumBy(amounts, (amountCents) => amountCents);
  if (amounts.length < 2) return null;
  return (
    <Card>
      <Text role="heading" variant="heading">
        Share of profit
      </Text>
      {amounts.slice(0, MAX_BAR_COUNT).map((amountCents, index) => {
        const { id, name } = profits[index]!.client;
        const share = `${Math.round((100 * amountCents) / totalCents)}%`;
        return (
          <View key={id} accessible role="img" aria-label={`${name}: ${share} of profit`} style={styles.bar}>
            <View style={styles.labels}>
              <Caption color="text" numberOfLines={isLargeText ? undefined : 1} style={styles.name}>
                {name}
              </Caption>
              <Caption isTabular>{share}</Caption>
            </View>
            <View aria-hidden>
              <ProgressBar label={name} fraction={amountCents / amounts[0]!} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.xs },
  labels: { flexDirection: 'row', gap: SPACING.md },
  name: { flex: 1 },
});
