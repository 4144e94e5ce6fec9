import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SummaryCard } from '@/components/SummaryCard';
import { formatCount, joinDetails } from '@/domain/format';
import { listEntriesInYear, type Books } from '@/domain/ledger/books';
import type { YearEstimate } from '@/domain/tax/yearEstimate';
import { DamagedBooksNotice } from '@/features/recovery/DamagedBooksNotice';
import { useAppNavigation } from '@/navigation/hooks';
import { useBooks, useIsPaid, usePreference, useSelectedYear, useYearEstimate } from '@/store/hooks';

import { ExportFooter } from './ExportFooter';
import { YearEndChecklist } from './YearEndChecklist';

function describeEntryCounts(books: Books, year: number): string {
  return joinDetails(
    formatCount(listEntriesInYear(books.income, year).length, 'payment'),
    formatCount(listEntriesInYear(books.expenses, year).length, 'expense'),
    formatCount(listEntriesInYear(books.trips, year).length, 'trip'),
  );
}

function YearSummary({ yearEstimate }: { yearEstimate: YearEstimate }): ReactElement {
  const { year, projection, soFar, totals } = yearEstimate;
  return (
    <>
      <SummaryCard
        label={`${year} net profit${projection ? ' so far' : ''}`}
        amountCents={soFar.netProfitCents}
        caption={describeEntryCounts(useBooks(), year)}
      />
      {totals.firstEntryDate === null ? (
        <Notice
          tone="accent"
          message={`Your books have no ${year} entries, so the files will be nearly empty.`}
        />
      ) : (
        projection && (
          <Notice message={`${year} isn’t over. The packet shows the year so far, and says so.`} />
        )
      )}
    </>
  );
}

function FileList({ hasPacket }: { hasPacket: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const names = joinDetails(usePreference('businessName'), usePreference('ownerName'));
  return (
    <Section title="What your accountant gets" isProminent>
      <ListCard>
        {hasPacket && (
          <ListRow
            icon="document-text-outline"
            title="PDF packet"
            subtitle="Schedule C, your tax, payments, 1099s, the mileage log and depreciation"
          />
        )}
        <ListRow
          icon="grid-outline"
          title="CSV spreadsheet"
          subtitle="Every entry, with its Schedule C line"
        />
        {hasPacket && (
          <ListRow
            icon="person-outline"
            tone="neutral"
            title="Names on the packet"
            subtitle={names || 'Add your name and business'}
            isSingleLine
            hasChevron
            onPress={() => navigation.navigate('PacketNames')}
          />
        )}
      </ListCard>
    </Section>
  );
}

export function ExportScreen(): ReactElement | null {
  const navigation = useAppNavigation();
  const isPaid = useIsPaid();
  const isFocused = useIsFocused();
  const year = useSelectedYear();
  const yearEstimate = useYearEstimate(year);
  const hasPacket = yearEstimate !== null;

  useEffect(() => {
    if (!isPaid && isFocused) navigation.replace('Paywall', { reason: 'export' });
  }, [isPaid, isFocused, navigation]);

  if (!isPaid) return null;
  return (
    <Screen
      title="Export"
      hasYearSelector
      footer={<ExportFooter year={year} hasPacket={hasPacket} />}
      hasDisclaimer
    >
      <DamagedBooksNotice />
      {yearEstimate ? (
        <YearSummary yearEstimate={yearEstimate} />
      ) : (
        <Notice
          tone="accent"
          title={`Rates for ${year} are not in this version`}
          message="The PDF packet needs them. You can still share every entry as a CSV."
        />
      )}
      <YearEndChecklist year={year} />
      <FileList hasPacket={hasPacket} />
    </Screen>
  );
}
