// Forms 8995 and 8995-A, for a business that pays no wages and counts no property basis.
import { BigNumber } from 'bignumber.js';

import { applyPercent, convertDollarsToCents, roundToCents, type Cents } from '../money';
import { getRates } from './rates';
import { QBI_DEDUCTION } from './rates/federalConstants';
import type { TaxFacts } from './taxInput';

export interface QbiDeduction {
  qualifiedIncomeCents: Cents;
  tentativeCents: Cents;
  /** 0 at or below the threshold, 1 at the end of the phase-in range. */
  phaseInRatio: number;
  afterPhaseInCents: Cents;
  incomeLimitCents: Cents;
  /** Zero when no minimum applies. */
  minimumCents: Cents;
  deductionCents: Cents;
}

function computePhaseInRatio(facts: TaxFacts, taxableIncomeBeforeQbiCents: Cents): BigNumber {
  const { qbiThreshold, qbiPhaseInRange } = getRates(facts.taxYear).federal;
  const rangeCents = convertDollarsToCents(qbiPhaseInRange.value[facts.filingStatus]);
  const excessCents =
    taxableIncomeBeforeQbiCents - convertDollarsToCents(qbiThreshold.value[facts.filingStatus]);
  return new BigNumber(Math.min(Math.max(excessCents, 0), rangeCents)).dividedBy(rangeCents);
}

function computeMinimum(facts: TaxFacts, qualifiedIncomeCents: Cents, phaseInRatio: BigNumber): Cents {
  const minimum = getRates(facts.taxYear).federal.qbiMinimum?.value;
  // Above the phase-in range, a specified service business is not a qualified business at all.
  const isQualifiedBusiness = !(facts.isSpecifiedServiceBusiness && phaseInRatio.isEqualTo(1));
  if (!minimum || !isQualifiedBusiness) return 0;
  const hasEnoughIncome = qualifiedIncomeCents >= convertDollarsToCents(minimum.minimumActiveQbi);
  return hasEnoughIncome ? convertDollarsToCents(minimum.deduction) : 0;
}

export function computeQbiDeduction(
  facts: TaxFacts,
  qualifiedIncomeCents: Cents,
  taxableIncomeBeforeQbiCents: Cents,
): QbiDeduction {
  const { deductionPercent, taxableIncomeLimitPercent } = QBI_DEDUCTION.value;
  const tentativeCents = applyPercent(qualifiedIncomeCents, deductionPercent);
  const phaseInRatio = computePhaseInRatio(facts, taxableIncomeBeforeQbiCents);
  // The wage limit removes the phased-in share once; the service-business rule removes it again.
  const retainedShare = new BigNumber(1).minus(phaseInRatio).pow(facts.isSpecifiedServiceBusiness ? 2 : 1);
  const afterPhaseInCents = roundToCents(retainedShare.times(tentativeCents));
  const incomeLimitCents = applyPercent(taxableIncomeBeforeQbiCents, taxableIncomeLimitPercent);
  const minimumCents = computeMinimum(facts, qualifiedIncomeCents, phaseInRatio);
  return {
    qualifiedIncomeCents,
    tentativeCents,
    phaseInRatio: phaseInRatio.toNumber(),
    afterPhaseInCents,
    incomeLimitCents,
    minimumCents,
    deductionCents: Math.max(Math.min(afterPhaseInCents, incomeLimitCents), minimumCents),
  };
}
