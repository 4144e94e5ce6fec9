import type { Figure } from './figure';
import { formatCount } from '../../format';
import type { K1 } from '../../ledger/records';
import { sumBy } from '../../money';
import { ADJUSTED_GROSS_INCOME_SOURCE, QBI_DEDUCTION, SELF_EMPLOYMENT_TAX } from '../rates/federalConstants';

export function describeK1Treatment({ isSelfEmploymentIncome }: K1): string {
  return isSelfEmploymentIncome ? 'Self-employment income' : 'Not self-employment income';
}

export function describeK1Total(year: number, k1s: readonly K1[]): Figure {
  const amountCents = sumBy(k1s, (k1) => k1.ordinaryIncomeCents);
  return {
    label: `K-1 ${amountCents < 0 ? 'loss' : 'income'} for ${year}`,
    caption: `From ${formatCount(k1s.length, 'business', 'businesses')}`,
    amountCents,
    explanation:
      'Your share of each business’s ordinary income. All of it counts toward income tax and the QBI deduction. Only self-employment income adds self-employment tax.',
    steps: k1s.map((k1) => ({
      label: k1.entityName,
      detail: describeK1Treatment(k1),
      amountCents: k1.ordinaryIncomeCents,
    })),
    sources: [ADJUSTED_GROSS_INCOME_SOURCE, SELF_EMPLOYMENT_TAX.source, QBI_DEDUCTION.source],
  };
}
