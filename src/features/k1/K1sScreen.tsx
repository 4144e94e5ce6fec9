import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { NoRatesState } from '@/components/NoRatesState';
import { Screen } from '@/components/Screen';
import { Footnote } from '@/components/Section';
import { FigureCard } from '@/components/SourceControls';
import { formatMoney } from '@/domain/format';
import type { K1 } from '@/domain/ledger/records';
import { describeK1Total, describeK1Treatment } from '@/domain/tax/figures/k1Figure';
import { listK1s } from '@/domain/tax/personalFacts';
import { hasRates } from '@/domain/tax/rates';
import { useAppNavigation } from '@/navigation/hooks';
import { useBooks, useSelectedYear } from '@/store/hooks';

function K1List({ year, k1s }: { year: number; k1s: K1[] }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <FigureCard figure={describeK1Total(year, k1s)} />
      <ListCard>
        {k1s.map((k1) => (
          <ListRow
            key={k1.id}
            title={k1.entityName}
            subtitle={describeK1Treatment(k1)}
            isSingleLine
            value={formatMoney(k1.ordinaryIncomeCents)}
            hasChevron
            onPress={() => navigation.navigate('K1Form', { k1 })}
          />
        ))}
      </ListCard>
      <Footnote>
        Until a K-1 arrives, enter what you expect for the whole year, so your quarterly payments cover it.
      </Footnote>
    </>
  );
}

export function K1sScreen(): ReactElement {
  const navigation = useAppNavigation();
  const year = useSelectedYear();
  const k1s = listK1s(useBooks(), year).sort((left, right) =>
    left.entityName.localeCompare(right.entityName),
  );
  const addAction = { label: 'Add a K-1', onPress: () => navigation.navigate('K1Form') };

  const emptyState = hasRates(year) ? (
    <EmptyState
      icon="people-outline"
      title={`No K-1 income for ${year}`}
      message="If you own part of a partnership or S corporation, add your share of its income so your estimate covers it."
      action={addAction}
    />
  ) : (
    <NoRatesState year={year} />
  );
  return (
    <Screen
      title="K-1 income"
      hasYearSelector
      footer={k1s.length > 0 && <Button {...addAction} />}
      hasDisclaimer
    >
      {k1s.length > 0 ? <K1List year={year} k1s={k1s} /> : emptyState}
    </Screen>
  );
}
