import { omitZeroAmounts, type Figure } from './figure';
import { formatDate, formatDollars, formatMoney } from '../../format';
import type { LlcCharge } from '../quarterlies/llcCharges';
import { getRates } from '../rates';
import { LLC_FEE_TIERS } from '../rates/californiaConstants';
import type { YearEstimate } from '../yearEstimate';

function describeAnnualTax({ year, profile }: YearEstimate, { amountCents }: LlcCharge): Figure {
  return {
    label: 'LLC annual tax',
    caption: 'Due the 15th of its 4th month',
    amountCents,
    explanation: 'Every California LLC pays this, with or without a profit, on form FTB 3522.',
    steps: [{ label: profile.isFirstLlcYear ? 'First-year tax' : `Tax for ${year}`, amountCents }],
    sources: [getRates(year).california.llcAnnualTax.source],
  };
}

function describeFee({ fullYear }: YearEstimate, { amountCents }: LlcCharge): Figure {
  const threshold = formatDollars(LLC_FEE_TIERS.value[1].totalIncomeAtLeast);
  const detail = `On ${formatMoney(fullYear.activity.incomeCents)} of receipts for the full year`;
  return {
    label: 'LLC fee',
    caption: 'Due the 15th of its 6th month',
    amountCents,
    explanation: `An LLC with ${threshold} or more of California receipts pays this on form FTB 3536. All your receipts are counted as Californian.`,
    steps: [{ label: 'Fee', detail, amountCents }],
    sources: [LLC_FEE_TIERS.source],
  };
}

export function describeLlcCharge(yearEstimate: YearEstimate, charge: LlcCharge): Figure {
  const figure = (charge.categoryId === 'llcFee' ? describeFee : describeAnnualTax)(yearEstimate, charge);
  const recordedStep = {
    label: `Expenses recorded in ${yearEstimate.year}`,
    amountCents: charge.recordedCents,
  };
  return {
    ...figure,
    caption: charge.dueDate ? `Due ${formatDate(charge.dueDate)}` : figure.caption,
    steps: [...figure.steps, ...omitZeroAmounts([recordedStep])],
  };
}
