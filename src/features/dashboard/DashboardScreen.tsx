import type { ReactElement } from 'react';

import { CountBadge } from '@/components/Badge';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { MonthlyChart } from '@/components/MonthlyChart';
import { Disclaimer, TabScreen } from '@/components/Screen';
import { formatRoundedMoney, MONTH_NAMES } from '@/domain/format';
import { listPendingDrafts } from '@/domain/ledger/drafts';
import { getYearTotals, type YearTotals } from '@/domain/ledger/yearTotals';
import { NextPaymentRows } from '@/features/quarterlies/NextPaymentRows';
import { useNextPayments } from '@/features/quarterlies/useNextPayments';
import { DamagedBooksNotice } from '@/features/recovery/DamagedBooksNotice';
import { useAppNavigation } from '@/navigation/hooks';
import { useBooks, useSelectedYear, useYearEstimate } from '@/store/hooks';

import { OtherIncomePrompt } from './OtherIncomePrompt';
import { QuickActions } from './QuickActions';
import { TaxSummaryCard } from './TaxSummaryCard';
import { TopCategories } from './TopCategories';

function IncomeChart({ totals: { months } }: { totals: YearTotals }): ReactElement {
  const monthSummaries = months.flatMap(({ incomeCents, expenseCents }, index) =>
    incomeCents || expenseCents
      ? `${MONTH_NAMES[index]}: ${formatRoundedMoney(incomeCents)} in, ${formatRoundedMoney(expenseCents)} out.`
      : [],
  );
  return (
    <MonthlyChart
      title="By month"
      series={[
        { label: 'Income', color: 'chartBlue', values: months.map((month) => month.incomeCents) },
        { label: 'Expenses', color: 'chartCopper', values: months.map((month) => month.expenseCents) },
      ]}
      summary={['Income and expenses by month.', ...monthSummaries].join(' ')}
    />
  );
}

export function DashboardScreen(): ReactElement {
  const navigation = useAppNavigation();
  const books = useBooks();
  const year = useSelectedYear();
  const yearEstimate = useYearEstimate(year);
  const nextPayments = useNextPayments();
  const totals = getYearTotals(books, year);
  const draftCount = listPendingDrafts(books).length;

  return (
    <TabScreen title="Dashboard" hasYearSelector>
      <DamagedBooksNotice />
      <TaxSummaryCard totals={totals} yearEstimate={yearEstimate} />
      <QuickActions />
      {(nextPayments.length > 0 || draftCount > 0) && (
        <ListCard>
          <NextPaymentRows payments={nextPayments} />
          {draftCount > 0 && (
            <ListRow
              icon="file-tray-full-outline"
              title="Drafts to review"
              subtitle="Not counted until you confirm"
              trailing={<CountBadge count={draftCount} />}
              hasChevron
              onPress={() => navigation.navigate('Drafts')}
            />
          )}
        </ListCard>
      )}
      {totals.firstEntryDate === null ? (
        <EmptyState
          icon="receipt-outline"
          title={'No entries yet.\nAdd your first expense.'}
          message="Tap Voice and say something like “Starbucks 6.45 client coffee”."
          action={{ label: 'Add an expense', onPress: () => navigation.navigate('ExpenseForm') }}
          secondaryAction={{ label: 'Import a bank file', onPress: () => navigation.navigate('BankImport') }}
        />
      ) : (
        <>
          <IncomeChart totals={totals} />
          {yearEstimate && <OtherIncomePrompt year={year} />}
          <TopCategories totals={totals} />
        </>
      )}
      <Disclaimer />
    </TabScreen>
  );
}
