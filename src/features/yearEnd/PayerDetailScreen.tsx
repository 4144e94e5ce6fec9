import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/OptionSheet';
import { Screen } from '@/components/Screen';
import { SummaryCard } from '@/components/SummaryCard';
import { useShowUndoToast, useWriteAction } from '@/components/useWriteAction';
import { formatCount, formatMoney } from '@/domain/format';
import type { Entry } from '@/domain/ledger/entries';
import { getPayerName } from '@/domain/ledger/payers';
import { compareNewestFirst } from '@/domain/ledger/recents';
import type { Payer } from '@/domain/ledger/records';
import { sortByName } from '@/domain/text';
import { FORM_GROUP_LABELS, getPayerTotal, type PayerTotal } from '@/domain/yearEnd/form1099s';
import { planPayerMerge } from '@/domain/yearEnd/payerMerge';
import { EntryList } from '@/features/ledger/EntryList';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { useAppStore, useBooks, useCollection } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

import { DifferenceNotice } from './FormDifference';
import { GROUP_ICONS } from './PayerRow';

function MergePayerRow({ payer }: { payer: Payer }): ReactElement | null {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const runWrite = useWriteAction();
  const showUndoToast = useShowUndoToast();
  const payers = useCollection('payers');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const otherPayers = sortByName(payers.values()).filter(({ id }) => id !== payer.id);
  if (otherPayers.length === 0) return null;

  async function mergeInto(targetId: string): Promise<void> {
    const undo = await runWrite(() => store.commit(({ books }) => planPayerMerge(books, payer.id, targetId)));
    if (!undo) return;
    navigation.goBack();
    showUndoToast(`Merged into ${getPayerName(payers, targetId)}`, undo);
  }

  return (
    <>
      <ListRow
        icon="git-merge-outline"
        tone="neutral"
        title="Merge with another payer"
        subtitle="For one payer spelled two ways"
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Merge into"
          message={`Payments and forms from ${payer.name}, in every year, move to the payer you choose.`}
          options={otherPayers.map(({ id, name }) => ({ value: id, label: name }))}
          onSelect={mergeInto}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function PayerHeader({ total, year }: { total: PayerTotal; year: number }): ReactElement {
  const navigation = useAppNavigation();
  const { payer, group, formAmountCents, differenceCents } = total;
  const needsAmount = group === 'received' && formAmountCents === null;
  return (
    <View style={{ gap: SPACING.md }}>
      <SummaryCard
        label={`In your ${year} books`}
        amountCents={total.incomeCents}
        caption={formatCount(total.payments.length, 'payment')}
      />
      <ListCard>
        <ListRow
          {...GROUP_ICONS[group]}
          title="Form 1099"
          subtitle={needsAmount ? 'Received. Add its amount to compare.' : FORM_GROUP_LABELS[group]}
          value={formAmountCents === null ? undefined : formatMoney(formAmountCents)}
          hasChevron
          onPress={() => navigation.navigate('Form1099', { payerId: payer.id, year })}
        />
        <MergePayerRow payer={payer} />
      </ListCard>
      {differenceCents !== null && <DifferenceNotice differenceCents={differenceCents} />}
    </View>
  );
}

export function PayerDetailScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { payerId, year } = useRouteParams<'PayerDetail'>();
  const total = getPayerTotal(useBooks(), payerId, year);
  const entries = [...total.payments]
    .sort(compareNewestFirst)
    .map((record): Entry => ({ kind: 'income', record }));
  return (
    <Screen title={total.payer.name} isScrollable={false}>
      <EntryList
        entries={entries}
        header={<PayerHeader total={total} year={year} />}
        emptyState={
          <EmptyState
            icon="wallet-outline"
            title={`No payments in ${year}`}
            message="Nothing from this payer is in that year’s books."
            action={{ label: 'Add income', onPress: () => navigation.navigate('IncomeForm') }}
          />
        }
      />
    </Screen>
  );
}
