import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/Amount';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { LegendItem } from '@/components/MonthlyChart';
import { SourceTouchable } from '@/components/SourceControls';
import { Caption, Text } from '@/components/Text';
import { formatMoney, formatRoundedMoney } from '@/domain/format';
import type { Cents } from '@/domain/money';
import { computeBusinessTax } from '@/domain/tax/businessTax';
import { describeKeptProfit } from '@/domain/tax/figures/businessTaxFigures';
import type { TaxReturn } from '@/domain/tax/taxReturn';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { useIsLargeText } from '@/theme/typography';

interface Share {
  label: string;
  color: ColorName;
  amountCents: Cents;
  /** Replaces the amount. */
  value?: string;
}

/** How a positive profit splits between the user and each tax. */
export function KeptProfitCard({ taxReturn }: { taxReturn: TaxReturn }): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const figure = describeKeptProfit(taxReturn);
  const tax = computeBusinessTax(taxReturn);
  const { netProfitCents } = taxReturn;
  const isResident = taxReturn.estimate.facts.isCaliforniaResident;
  const shares: Share[] = [
    {
      label: 'You keep',
      color: 'chartGreen',
      amountCents: figure.amountCents,
      value: `${Math.round((100 * figure.amountCents) / netProfitCents)}%`,
    },
    { label: 'Self-employment tax', color: 'chartBlue', amountCents: tax.selfEmploymentCents },
    { label: 'Federal income tax', color: 'chartViolet', amountCents: tax.federalIncomeCents },
    isResident
      ? { label: 'California tax', color: 'chartCopper', amountCents: tax.californiaCents }
      : { label: 'State tax', color: 'controlBorder', amountCents: 0, value: 'Not included' },
  ];
  return (
    <SourceTouchable figure={figure}>
      <Card>
        <View>
          <View style={styles.header}>
            <Caption style={styles.fill}>Of {formatRoundedMoney(netProfitCents)} profit, you keep</Caption>
            <Icon name="information-circle-outline" size={19} color="primary" />
          </View>
          <Amount amountCents={figure.amountCents} />
        </View>
        <View style={styles.bar}>
          {shares
            .filter((share) => share.amountCents > 0)
            .map(({ label, color, amountCents }) => (
              <View
                key={label}
                style={[
                  styles.segment,
                  { flexGrow: (100 * amountCents) / netProfitCents, backgroundColor: colors[color] },
                ]}
              />
            ))}
        </View>
        <View style={styles.legend}>
          {shares.map(({ label, color, amountCents, value }) => (
            <View key={label} style={{ minWidth: isLargeText ? '100%' : '50%', maxWidth: '100%' }}>
              <LegendItem label={label} color={color} />
              <Text variant="bodyStrong" style={styles.value}>
                {value ?? formatMoney(amountCents)}
              </Text>
            </View>
          ))}
        </View>
        {tax.otherIncomeTaxCents > 0 && (
          <Caption>This is the tax your business adds. The totals below include your other income.</Caption>
        )}
      </Card>
    </SourceTouchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  bar: { flexDirection: 'row', gap: 3, height: 12 },
  segment: { minWidth: 4, borderRadius: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  value: { marginLeft: 15 },
});
