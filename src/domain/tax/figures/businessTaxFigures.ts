import { formatMoney } from '../../format';
import { computeBusinessTax, computeSetAsidePercent } from '../businessTax';
import type { TaxReturn } from '../taxReturn';
import { listCaliforniaFigures } from './californiaFigures';
import { listFederalTaxFigures } from './federalTaxFigures';
import { listDistinctSources, negateCents, omitZeroAmounts, type Figure } from './figure';

function listTaxSources(taxReturn: TaxReturn): Figure['sources'] {
  return listDistinctSources([
    ...listFederalTaxFigures(taxReturn.estimate),
    ...listCaliforniaFigures(taxReturn).slice(-1),
  ]);
}

export function describeKeptProfit(taxReturn: TaxReturn): Figure {
  const tax = computeBusinessTax(taxReturn);
  const otherIncomeNote = ` It counts only the tax that your business adds. The ${formatMoney(tax.otherIncomeTaxCents)} on your other income is in the totals below.`;
  return {
    label: 'What you keep',
    amountCents: taxReturn.netProfitCents - tax.totalCents,
    explanation: `Your profit after the tax on it.${tax.otherIncomeTaxCents > 0 ? otherIncomeNote : ''}`,
    steps: [
      { label: 'Net profit', amountCents: taxReturn.netProfitCents },
      ...omitZeroAmounts([
        {
          label: 'Self-employment tax',
          detail: 'With any Additional Medicare Tax',
          amountCents: negateCents(tax.selfEmploymentCents),
        },
        {
          label: 'Federal income tax',
          detail: 'After credits',
          amountCents: negateCents(tax.federalIncomeCents),
        },
        { label: 'California tax', amountCents: negateCents(tax.californiaCents) },
      ]),
    ],
    sources: listTaxSources(taxReturn),
  };
}

const EXAMPLE_PAYMENT_DOLLARS = 100;

/** The amount is what to set aside from $100. Returns null when there is no income or no tax. */
export function describeSetAside(fullYear: TaxReturn): Figure | null {
  const percent = computeSetAsidePercent(fullYear);
  if (!percent) return null;
  return {
    label: `Set aside from each $${EXAMPLE_PAYMENT_DOLLARS}`,
    caption: `${percent}% of every payment`,
    amountCents: percent * EXAMPLE_PAYMENT_DOLLARS,
    explanation:
      'The tax your business adds over the full year, divided by what it receives, and rounded up.',
    steps: [
      { label: 'Tax on your business', amountCents: computeBusinessTax(fullYear).totalCents },
      { label: 'Divided by gross receipts', amountCents: fullYear.activity.incomeCents },
    ],
    sources: listTaxSources(fullYear),
  };
}
