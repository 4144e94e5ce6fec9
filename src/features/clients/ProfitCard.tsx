import type { ReactElement } from 'react';

import { SummaryCard } from '@/components/SummaryCard';
import { formatMoney } from '@/domain/format';
import { computeProfit, type ProfitTotals } from '@/domain/yearEnd/clientProfit';

export function ProfitCard({ label, totals }: { label: string; totals: ProfitTotals }): ReactElement {
  return (
    <SummaryCard
      label={label}
      amountCents={computeProfit(totals)}
      statistics={[
        { label: 'Income', value: formatMoney(totals.incomeCents) },
        { label: 'Expenses', value: formatMoney(totals.expenseCents) },
        { label: 'Mileage', value: formatMoney(totals.mileageDeductionCents) },
      ]}
    />
  );
}
