import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard, RowFrame } from '@/components/Card';
import { SourceControl } from '@/components/SourceControls';
import { Caption, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatMoney } from '@/domain/format';
import type { AssetSchedule } from '@/domain/tax/depreciation/schedules';
import { describeAssetLifetime, describeAssetYear } from '@/domain/tax/figures/assetFigures';
import type { Figure } from '@/domain/tax/figures/figure';
import { JURISDICTION_LABELS } from '@/domain/tax/quarterlies/installments';
import type { Jurisdiction } from '@/domain/tax/rates/types';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { useIsLargeText } from '@/theme/typography';

export interface ScheduleColumn {
  jurisdiction: Jurisdiction;
  schedule: AssetSchedule;
}

interface ScheduleRowProps {
  label: string;
  columns: readonly ScheduleColumn[];
  describe: (schedule: AssetSchedule, jurisdiction: Jurisdiction) => Figure;
  isEmphasized: boolean;
}

/** Two amounts this large do not fit side by side on a narrow phone. */
const MIN_STACKED_BASIS_CENTS = 100_000_000;

function useIsStacked(columns: readonly ScheduleColumn[]): boolean {
  return (
    useIsLargeText() || columns.some(({ schedule }) => schedule.businessBasisCents >= MIN_STACKED_BASIS_CENTS)
  );
}

/** Stacked cells each name their column. */
function ScheduleRow({ label, columns, describe, isEmphasized }: ScheduleRowProps): ReactElement {
  const isStacked = useIsStacked(columns);
  const variant = isEmphasized ? 'bodyStrong' : 'body';
  return (
    <RowFrame style={isStacked ? styles.stackedRow : styles.row}>
      <Text variant={variant} isTabular style={!isStacked && styles.rowLabel}>
        {label}
      </Text>
      {columns.map(({ jurisdiction, schedule }) => {
        const figure = describe(schedule, jurisdiction);
        const amount = formatMoney(figure.amountCents);
        const renderCell = (openSheet: () => void): ReactElement => (
          <Touchable
            aria-label={`${figure.label}, ${amount}`}
            onPress={openSheet}
            style={[styles.cell, !isStacked && styles.column]}
          >
            {isStacked && <Caption>{JURISDICTION_LABELS[jurisdiction]}</Caption>}
            <Text variant={variant} isTabular>
              {amount}
            </Text>
          </Touchable>
        );
        return <SourceControl key={jurisdiction} figure={figure} renderControl={renderCell} />;
      })}
    </RowFrame>
  );
}

/** One asset's deduction in each year, with a column per jurisdiction. */
export function ScheduleTable({
  columns,
  selectedYear,
}: {
  columns: readonly ScheduleColumn[];
  selectedYear: number;
}): ReactElement {
  const isStacked = useIsStacked(columns);
  const years = [...new Set(columns.flatMap(({ schedule }) => schedule.years.map((row) => row.year)))];
  return (
    <ListCard>
      {!isStacked && (
        <RowFrame aria-hidden style={[styles.row, styles.header]}>
          <Caption style={styles.rowLabel}>Year</Caption>
          {columns.map(({ jurisdiction }) => (
            <View key={jurisdiction} style={styles.column}>
              <Caption>{JURISDICTION_LABELS[jurisdiction]}</Caption>
            </View>
          ))}
        </RowFrame>
      )}
      {years
        .sort((left, right) => left - right)
        .map((year) => (
          <ScheduleRow
            key={year}
            label={String(year)}
            columns={columns}
            describe={(schedule, jurisdiction) => describeAssetYear(schedule, jurisdiction, year)}
            isEmphasized={year === selectedYear}
          />
        ))}
      <ScheduleRow label="Total" columns={columns} describe={describeAssetLifetime} isEmphasized />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stackedRow: { paddingVertical: SPACING.md, gap: SPACING.xs },
  header: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  rowLabel: { minWidth: 40 },
  column: { flex: 1, alignItems: 'flex-end' },
  cell: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
