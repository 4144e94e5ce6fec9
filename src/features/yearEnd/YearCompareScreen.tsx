import { useState, type ReactElement } from 'react';

import { StatusLabel } from '@/components/Badge';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { MonthlyChart } from '@/components/MonthlyChart';
import { NoRatesState } from '@/components/NoRatesState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SummaryCard } from '@/components/SummaryCard';
import {
  formatInteger,
  formatMoney,
  formatRoundedMoney,
  formatSignedMoney,
  joinDetails,
  MONTH_NAMES,
} from '@/domain/format';
import type { YearEstimate } from '@/domain/tax/yearEstimate';
import {
  compareNetProfit,
  compareScheduleC,
  compareTax,
  computeChangePercent,
  type ComparedLine,
} from '@/domain/yearEnd/comparison';
import { useAppNavigation } from '@/navigation/hooks';
import { useSelectedYear, useYearEstimate } from '@/store/hooks';

import { PriorYearSection } from './PriorYearSection';

interface YearPair {
  current: YearEstimate;
  previous: YearEstimate;
}

const MEASURES = [
  { value: 'incomeCents', label: 'Income' },
  { value: 'expenseCents', label: 'Expenses' },
] as const;

function ProfitSummary({ current, previous }: YearPair): ReactElement {
  const profit = compareNetProfit(current, previous);
  const changeCents = profit.currentCents - profit.previousCents;
  const percent = computeChangePercent(profit);
  return (
    <SummaryCard
      label={`${current.year} net profit${current.projection ? ' so far' : ''}`}
      amountCents={profit.currentCents}
      statistics={[
        { label: `In ${previous.year}`, value: formatMoney(profit.previousCents) },
        {
          label: percent ? `${changeCents > 0 ? 'Up' : 'Down'} ${formatInteger(percent)}%` : 'Change',
          value: formatSignedMoney(changeCents),
        },
      ]}
    />
  );
}

function YearChart({ current, previous }: YearPair): ReactElement {
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]['value']>('incomeCents');
  const measureLabel = MEASURES.find(({ value }) => value === measure)?.label;
  const previousValues = previous.totals.months.map((month) => month[measure]);
  const currentValues = current.totals.months.map((month) => month[measure]);
  const monthSummaries = MONTH_NAMES.map(
    (name, index) =>
      `${name}: ${formatRoundedMoney(previousValues[index]!)}, then ${formatRoundedMoney(currentValues[index]!)}.`,
  );
  return (
    <>
      <SegmentedControl options={MEASURES} value={measure} onChange={setMeasure} />
      <MonthlyChart
        title="By month"
        series={[
          { label: String(previous.year), color: 'controlBorder', values: previousValues },
          {
            label: String(current.year),
            color: measure === 'incomeCents' ? 'chartBlue' : 'chartCopper',
            values: currentValues,
          },
        ]}
        summary={[`${measureLabel} by month, ${previous.year} then ${current.year}.`, ...monthSummaries].join(
          ' ',
        )}
      />
    </>
  );
}

function ChangeLabel({ currentCents, previousCents }: ComparedLine): ReactElement {
  if (currentCents === previousCents) return <StatusLabel label="No change" />;
  return (
    <StatusLabel
      icon={currentCents > previousCents ? 'arrow-up' : 'arrow-down'}
      label={formatSignedMoney(currentCents - previousCents)}
    />
  );
}

function LineSection({
  title,
  lines,
  year,
}: {
  title: string;
  lines: ComparedLine[];
  year: number;
}): ReactElement {
  return (
    <Section title={title} detail={`${year} and the change`} isProminent>
      <ListCard>
        {lines.map((line) => (
          <ListRow
            key={line.label}
            title={line.label}
            titleVariant={line.isTotal ? 'bodyStrong' : 'body'}
            subtitle={joinDetails(
              line.lineNumber && `Line ${line.lineNumber}`,
              `${formatMoney(line.previousCents)} in ${year - 1}`,
            )}
            value={formatMoney(line.currentCents)}
            valueCaption={<ChangeLabel {...line} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function Comparison({ current, previous }: YearPair): ReactElement {
  const { year } = current;
  return (
    <>
      <ProfitSummary current={current} previous={previous} />
      {current.projection && (
        <Notice
          message={`${year} isn’t over, so this sets ${year} so far against all of ${previous.year}.`}
        />
      )}
      <YearChart current={current} previous={previous} />
      <LineSection title="Schedule C" lines={compareScheduleC(current, previous)} year={year} />
      <LineSection title="Tax" lines={compareTax(current, previous)} year={year} />
    </>
  );
}

function NoComparisonState({ year, hasRates }: { year: number; hasRates: boolean }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="stats-chart-outline"
      title={`Nothing from ${year - 1} to compare`}
      message={
        hasRates
          ? `Your books have no ${year - 1} entries. Import that year’s bank file to see both years line by line.`
          : `Rates for ${year - 1} are not in this version. You can still enter that year’s tax below.`
      }
      action={
        hasRates
          ? { label: 'Import a bank file', onPress: () => navigation.navigate('BankImport') }
          : undefined
      }
    />
  );
}

export function YearCompareScreen(): ReactElement {
  const year = useSelectedYear();
  const current = useYearEstimate(year);
  const previous = useYearEstimate(year - 1);
  return (
    <Screen title="Compare" hasYearSelector hasDisclaimer>
      {current ? (
        <>
          {previous?.totals.firstEntryDate ? (
            <Comparison current={current} previous={previous} />
          ) : (
            <NoComparisonState year={year} hasRates={previous !== null} />
          )}
          <PriorYearSection yearEstimate={current} />
        </>
      ) : (
        <NoRatesState year={year} />
      )}
    </Screen>
  );
}
