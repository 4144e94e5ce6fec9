import { useState, type ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { FigureRow } from '@/components/FigureRow';
import { ListRow } from '@/components/ListRow';
import { NoRatesState } from '@/components/NoRatesState';
import { Notice } from '@/components/Notice';
import { TabScreen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { formatRoundedMoney } from '@/domain/format';
import { describeSetAside } from '@/domain/tax/figures/businessTaxFigures';
import type { TaxReturn } from '@/domain/tax/taxReturn';
import type { YearEstimate } from '@/domain/tax/yearEstimate';
import { DamagedBooksNotice } from '@/features/recovery/DamagedBooksNotice';
import { useAppNavigation } from '@/navigation/hooks';
import { useSelectedYear, useYearEstimate } from '@/store/hooks';

import { KeptProfitCard } from './KeptProfitCard';
import { NotIncludedRow } from './NotIncludedRow';
import { TaxBreakdown } from './TaxBreakdown';
import { TaxTools } from './TaxTools';

const PERIODS = [
  { value: 'soFar', label: 'So far' },
  { value: 'fullYear', label: 'Full year' },
] as const;

function ProfitOverview({
  yearEstimate,
  taxReturn,
}: {
  yearEstimate: YearEstimate;
  taxReturn: TaxReturn;
}): ReactElement {
  const navigation = useAppNavigation();
  if (taxReturn.netProfitCents > 0) return <KeptProfitCard taxReturn={taxReturn} />;
  if (yearEstimate.totals.firstEntryDate !== null) {
    return (
      <Notice
        title="No profit to tax"
        message="Your deductions are at least as large as your business income, so your business adds no tax."
      />
    );
  }
  return (
    <EmptyState
      icon="pie-chart-outline"
      title={`No income in ${yearEstimate.year} yet`}
      message="Add what you were paid to see what you owe and what you keep."
      action={{ label: 'Add income', onPress: () => navigation.navigate('IncomeForm') }}
    />
  );
}

function YearTaxes({ yearEstimate }: { yearEstimate: YearEstimate }): ReactElement {
  const navigation = useAppNavigation();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]['value']>('soFar');
  const { projection } = yearEstimate;
  const taxReturn = yearEstimate[period];
  const setAside = describeSetAside(yearEstimate.fullYear);
  return (
    <>
      {projection && <SegmentedControl options={PERIODS} value={period} onChange={setPeriod} />}
      <ProfitOverview yearEstimate={yearEstimate} taxReturn={taxReturn} />
      <TaxTools />
      {(setAside || projection) && (
        <ListCard>
          {setAside && <FigureRow figure={setAside} />}
          {projection && (
            <ListRow
              title="Expected profit"
              titleVariant="body"
              subtitle={
                projection.isUserProvided ? 'Full year, as you entered it' : 'Full year, at your pace so far'
              }
              value={formatRoundedMoney(projection.activity.operatingProfitCents)}
              hasChevron
              onPress={() => navigation.navigate('ExpectedProfit')}
            />
          )}
        </ListCard>
      )}
      <TaxBreakdown yearEstimate={yearEstimate} taxReturn={taxReturn} />
      <ListCard>
        <ListRow
          icon="options-outline"
          title="Other income and deductions"
          subtitle="Wages, children, health insurance, tips"
          hasChevron
          onPress={() => navigation.navigate('OtherIncome')}
        />
        <NotIncludedRow />
      </ListCard>
    </>
  );
}

export function TaxesScreen(): ReactElement {
  const year = useSelectedYear();
  const yearEstimate = useYearEstimate(year);
  return (
    <TabScreen title="Taxes" hasYearSelector hasDisclaimer>
      <DamagedBooksNotice />
      {yearEstimate ? (
        <YearTaxes yearEstimate={yearEstimate} />
      ) : (
        <>
          <NoRatesState year={year} />
          <TaxTools />
        </>
      )}
    </TabScreen>
  );
}
