import type { ReactElement } from 'react';

import { SummaryCard } from '@/components/SummaryCard';
import { formatInteger, formatRoundedMoney, formatShortMoney, joinDetails } from '@/domain/format';
import type { YearTotals } from '@/domain/ledger/yearTotals';
import type { YearEstimate } from '@/domain/tax/yearEstimate';
import { useAppNavigation } from '@/navigation/hooks';

export function TaxSummaryCard({
  totals,
  yearEstimate,
}: {
  totals: YearTotals;
  yearEstimate: YearEstimate | null;
}): ReactElement {
  const navigation = useAppNavigation();
  const { year } = totals;
  const statistics = [
    { label: 'Income', value: formatRoundedMoney(totals.incomeCents) },
    { label: 'Expenses', value: formatRoundedMoney(totals.expenseCents) },
    { label: 'Miles', value: formatInteger(totals.miles) },
  ];
  if (!yearEstimate) {
    return (
      <SummaryCard
        label={`Rates for ${year} are not in this version, so there is no tax estimate.`}
        amountCents={null}
        statistics={statistics}
      />
    );
  }

  const { totalTaxCents, federalTaxCents, californiaTaxCents } = yearEstimate.soFar.estimate;
  const { federalWithholdingCents, californiaWithholdingCents, isCaliforniaResident } = yearEstimate.profile;
  const withholdingCents = federalWithholdingCents + (isCaliforniaResident ? californiaWithholdingCents : 0);
  const jurisdictions = joinDetails(
    `Federal ${formatShortMoney(federalTaxCents)}`,
    californiaTaxCents === null
      ? 'State tax not included'
      : `California ${formatShortMoney(californiaTaxCents)}`,
  );
  return (
    <SummaryCard
      label={yearEstimate.projection ? `Estimated tax so far in ${year}` : `Estimated tax for ${year}`}
      amountCents={totalTaxCents}
      caption={
        withholdingCents > 0
          ? `${jurisdictions}\nBefore ${formatShortMoney(withholdingCents)} withheld from wages`
          : jurisdictions
      }
      statistics={statistics}
      onPress={() => navigation.navigate('Home', { screen: 'Taxes' })}
    />
  );
}
