import type { Cents } from '../money';
import type { FilingStatus } from './rates/types';

interface RequiredFacts {
  taxYear: number;
  filingStatus: FilingStatus;
  isCaliforniaResident: boolean;
  scheduleCNetProfitCents: Cents;
}

interface OptionalFacts {
  k1SelfEmploymentIncomeCents: Cents;
  k1OtherIncomeCents: Cents;
  w2WagesCents: Cents;
  /** Counted only on a joint return. */
  spouseW2WagesCents: Cents;
  healthInsuranceCents: Cents;
  retirementCents: Cents;
  qualifyingChildCount: number;
  isSpecifiedServiceBusiness: boolean;
  /** Tips included in the profit and earned in a listed occupation. */
  qualifiedTipsCents: Cents;
  /** California income minus federal income. */
  californiaAdjustmentCents: Cents;
}

export type TaxInput = RequiredFacts & Partial<OptionalFacts>;

export type TaxFacts = RequiredFacts & OptionalFacts;

export function resolveTaxFacts(input: TaxInput): TaxFacts {
  return {
    k1SelfEmploymentIncomeCents: 0,
    k1OtherIncomeCents: 0,
    w2WagesCents: 0,
    healthInsuranceCents: 0,
    retirementCents: 0,
    qualifyingChildCount: 0,
    isSpecifiedServiceBusiness: false,
    qualifiedTipsCents: 0,
    californiaAdjustmentCents: 0,
    ...input,
    spouseW2WagesCents: input.filingStatus === 'married_filing_jointly' ? (input.spouseW2WagesCents ?? 0) : 0,
  };
}

export function getBusinessIncome(facts: TaxFacts): Cents {
  return facts.scheduleCNetProfitCents + facts.k1SelfEmploymentIncomeCents + facts.k1OtherIncomeCents;
}

export function getWages(facts: Pick<TaxFacts, 'w2WagesCents' | 'spouseW2WagesCents'>): Cents {
  return facts.w2WagesCents + facts.spouseW2WagesCents;
}
