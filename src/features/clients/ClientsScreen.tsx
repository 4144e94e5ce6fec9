import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { RowFrame } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { RowContent } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Footnote, SectionHeader } from '@/components/Section';
import { Caption } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatMoney, formatRoundedMoney, joinDetails } from '@/domain/format';
import { getYearTotals } from '@/domain/ledger/yearTotals';
import { computeProfit, sumProfitTotals, type ClientProfit } from '@/domain/yearEnd/clientProfit';
import { useAppNavigation } from '@/navigation/hooks';
import { useBooks, useSelectedYear } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

import { ProfitCard } from './ProfitCard';
import { ProfitRanking } from './ProfitRanking';
import { useClientProfits } from './useClientProfits';

function describeTotals({ incomeCents, expenseCents, mileageDeductionCents }: ClientProfit): string {
  // No-break spaces keep each amount on the same line as its label.
  return joinDetails(
    `${formatRoundedMoney(incomeCents)}\u00A0income`,
    `${formatRoundedMoney(expenseCents)}\u00A0expenses`,
    `${formatRoundedMoney(mileageDeductionCents)}\u00A0mileage`,
  );
}

function ClientRow({ profit, year }: { profit: ClientProfit; year: number }): ReactElement {
  const navigation = useAppNavigation();
  const { client, entryCount } = profit;
  const profitCents = computeProfit(profit);
  return (
    <Touchable onPress={() => navigation.navigate('ClientDetail', { id: client.id })}>
      <RowFrame style={{ paddingVertical: SPACING.md, gap: 2 }}>
        <RowContent
          title={client.name}
          isSingleLine
          value={entryCount > 0 ? formatMoney(profitCents) : undefined}
          valueColor={profitCents < 0 ? 'negative' : undefined}
          trailing={<Icon name="chevron-forward" size={18} />}
        />
        <Caption>{entryCount > 0 ? describeTotals(profit) : `No entries in ${year}`}</Caption>
      </RowFrame>
    </Touchable>
  );
}

function ClientList({ profits, year }: { profits: readonly ClientProfit[]; year: number }): ReactElement {
  const navigation = useAppNavigation();
  const totals = sumProfitTotals(profits);
  const untaggedCents = getYearTotals(useBooks(), year).incomeCents - totals.incomeCents;
  return (
    <CardList
      items={profits}
      getKey={(profit) => profit.client.id}
      renderRow={(profit) => <ClientRow profit={profit} year={year} />}
      header={
        <>
          <ProfitCard label={`Profit from clients in ${year}`} totals={totals} />
          <ProfitRanking profits={profits} />
          <SectionHeader title="All clients" detail="Profit" isProminent />
        </>
      }
      footer={
        <>
          <Footnote>
            Profit is income minus the expenses and mileage tagged with a client, before tax.
            {untaggedCents > 0 && ` ${formatMoney(untaggedCents)} of your income has no client.`}
          </Footnote>
          <Button
            label="Add a client"
            icon="add"
            variant="tinted"
            onPress={() => navigation.navigate('ClientForm')}
          />
        </>
      }
    />
  );
}

export function ClientsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const year = useSelectedYear();
  const profits = useClientProfits(year);
  return (
    <Screen title="Clients" hasYearSelector isScrollable={profits.length === 0} hasDisclaimer>
      {profits.length > 0 ? (
        <ClientList profits={profits} year={year} />
      ) : (
        <EmptyState
          icon="briefcase-outline"
          title="No clients yet"
          message="Tag income, expenses and trips with a client to see who is worth your time."
          action={{ label: 'Add a client', onPress: () => navigation.navigate('ClientForm') }}
        />
      )}
    </Screen>
  );
}
