import { useState, type ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Footnote, SectionHeader } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SourceList } from '@/components/SourceSheet';
import { SummaryCard } from '@/components/SummaryCard';
import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';
import { useShowUndoToast, useWriteAction } from '@/components/useWriteAction';
import { formatDollars, formatInteger, formatShortMoney } from '@/domain/format';
import type { Payer } from '@/domain/ledger/records';
import { sumBy } from '@/domain/money';
import {
  filterByGroup,
  FORM_GROUP_LABELS,
  getReportingThreshold,
  LISTING_THRESHOLD_CENTS,
  listPayerTotals,
  type FormGroup,
  type PayerTotal,
} from '@/domain/yearEnd/form1099s';
import { useAppNavigation } from '@/navigation/hooks';
import { useBooks, useSelectedYear } from '@/store/hooks';

import { PayerRow } from './PayerRow';
import { useSaveForm1099 } from './useSaveForm1099';

const LISTING_THRESHOLD = formatShortMoney(LISTING_THRESHOLD_CENTS);

const TABS = [
  { value: 'missing', label: 'Missing' },
  { value: 'received', label: 'Received' },
  { value: 'all', label: 'All payers' },
] as const;

type Tab = (typeof TABS)[number]['value'];

const TAB_GROUPS: Record<Tab, FormGroup[]> = {
  missing: ['expected', 'optional'],
  received: ['received'],
  all: ['expected', 'optional', 'received', 'belowThreshold'],
};

function describeGroup(group: FormGroup, year: number): string {
  const threshold = formatDollars(getReportingThreshold(year).value);
  return {
    expected: `Paid you ${threshold} or more, or marked as expected.`,
    optional: `Paid you under ${threshold}. It’s taxable either way.`,
    received: 'Open a payer to compare the form with your books.',
    belowThreshold: `Paid you under ${LISTING_THRESHOLD}. It’s still taxable.`,
  }[group];
}

function FormSummary({ totals }: { totals: readonly PayerTotal[] }): ReactElement {
  const missingTotals = TAB_GROUPS.missing.flatMap((group) => filterByGroup(totals, group));
  return (
    <SummaryCard
      label="Income still without a form"
      amountCents={sumBy(missingTotals, (total) => total.incomeCents)}
      statistics={[
        { label: 'Missing', value: formatInteger(missingTotals.length) },
        { label: 'Received', value: formatInteger(filterByGroup(totals, 'received').length) },
        {
          label: 'Don’t match',
          value: formatInteger(totals.filter((total) => total.differenceCents).length),
        },
      ]}
    />
  );
}

function EmptyTab({ tab, year }: { tab: Tab; year: number }): ReactElement {
  return tab === 'missing' ? (
    <EmptyState
      icon="checkmark-done-outline"
      tone="positive"
      title="No forms missing"
      message={`You have a form from everyone who paid you ${LISTING_THRESHOLD} or more in ${year}.`}
    />
  ) : (
    <EmptyState
      icon="documents-outline"
      title="No forms received yet"
      message={`Payers usually send them by the end of January ${year + 1}. When one arrives, mark it under Missing.`}
    />
  );
}

function PayerList({ totals, year }: { totals: readonly PayerTotal[]; year: number }): ReactElement {
  const navigation = useAppNavigation();
  const saveForm = useSaveForm1099(year);
  const runWrite = useWriteAction();
  const showUndoToast = useShowUndoToast();
  // After a row leaves, the next one moves under the finger.
  const guard = useDoubleTapGuard();
  const [tab, setTab] = useState<Tab>('missing');

  async function markReceived(payer: Payer): Promise<void> {
    const undo = await runWrite(() => saveForm(payer, { status: 'received' }));
    if (!undo) return;
    showUndoToast('Form received', undo, [
      { label: 'Add amount', onPress: () => navigation.navigate('Form1099', { payerId: payer.id, year }) },
    ]);
  }

  return (
    <CardList
      items={TAB_GROUPS[tab].flatMap((group) => filterByGroup(totals, group))}
      getKey={(total) => total.payer.id}
      renderRow={(total) => (
        <PayerRow
          total={total}
          onPress={() => navigation.navigate('PayerDetail', { payerId: total.payer.id, year })}
          onMarkReceived={tab === 'missing' ? () => guard(() => markReceived(total.payer)) : undefined}
        />
      )}
      groups={{
        getKey: (total) => total.group,
        renderHeader: ({ group }) => (
          <>
            <SectionHeader title={FORM_GROUP_LABELS[group]} isProminent />
            <Footnote>{describeGroup(group, year)}</Footnote>
          </>
        ),
      }}
      header={
        <>
          <FormSummary totals={totals} />
          <SegmentedControl options={TABS} value={tab} onChange={setTab} />
        </>
      }
      emptyState={<EmptyTab tab={tab} year={year} />}
      footer={<SourceList sources={[getReportingThreshold(year).source]} />}
    />
  );
}

export function ReconciliationScreen(): ReactElement {
  const navigation = useAppNavigation();
  const year = useSelectedYear();
  const totals = listPayerTotals(useBooks(), year);
  return (
    <Screen title="1099s" hasYearSelector isScrollable={totals.length === 0} hasDisclaimer>
      {totals.length > 0 ? (
        <PayerList totals={totals} year={year} />
      ) : (
        <EmptyState
          icon="documents-outline"
          title={`No income in ${year} yet`}
          message={`Anyone who pays you ${LISTING_THRESHOLD} or more appears here until their 1099 arrives.`}
          action={{ label: 'Add income', onPress: () => navigation.navigate('IncomeForm') }}
        />
      )}
    </Screen>
  );
}
