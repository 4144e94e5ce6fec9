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

/** At large text sizes the cells stack, and each names its column. */
function ScheduleRow({ label, columns, describe, isEmphasized }: ScheduleRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const variant = isEmphasized ? 'bodyStrong' : 'body';
  return (
    <RowFrame style={isLargeText ? styles.stackedRow : styles.row}>
      <Text variant={variant} isTabular style={!isLargeText && styles.rowLabel}>
        {label}
      </Text>
      {columns.map(({ jurisdiction, schedule }) => {
        const figure = describe(schedule, jurisdiction);
        const amount = formatMoney(figure.amountCents);
        const renderCell = (openSheet: () => void): ReactElement => (
          <Touchable
            aria-label={`${figure.label}, ${amount}`}
            onPress={openSheet}
            style={[styles.cell, !isLargeText && styles.column]}
          >
            {isLargeText && <Caption>{JURISDICTION_LABELS[jurisdiction]}</Caption>}
            <Text variant={variant} isTabular numberOfLines={1} adjustsFontSizeToFit>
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
  const isLargeText = useIsLargeText();
  const years = [...new Set(columns.flatMap(({ schedule }) => schedule.years.map((row) => row.year)))];
  return (
    <ListCard>
      {!isLargeText && (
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
