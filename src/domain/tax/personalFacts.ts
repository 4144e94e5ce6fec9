import type { Books } from '../ledger/books';
import { getProfile } from '../ledger/profile';
import type { K1 } from '../ledger/records';
import { sumBy, type Cents } from '../money';
import { resolveTaxFacts, type TaxFacts } from './taxInput';

export function listK1s(books: Pick<Books, 'k1'>, year: number): K1[] {
  return [...books.k1.values()].filter((k1) => k1.year === year);
}

/** Returns the year's tax facts from the profile and the K-1s, with no Schedule C business yet. */
export function getPersonalFacts(books: Books, year: number): TaxFacts {
  const profile = getProfile(books.profile, year);
  const sumK1Income = (isSelfEmploymentIncome: boolean): Cents =>
    sumBy(listK1s(books, year), (k1) =>
      k1.isSelfEmploymentIncome === isSelfEmploymentIncome ? k1.ordinaryIncomeCents : 0,
    );
  return resolveTaxFacts({
    taxYear: year,
    filingStatus: profile.filingStatus,
    isCaliforniaResident: profile.isCaliforniaResident,
    scheduleCNetProfitCents: 0,
    k1SelfEmploymentIncomeCents: sumK1Income(true),
    k1OtherIncomeCents: sumK1Income(false),
    w2WagesCents: profile.w2WagesCents,
    spouseW2WagesCents: profile.spouseW2WagesCents,
    healthInsuranceCents: profile.healthInsuranceCents,
    retirementCents: profile.retirementCents,
    qualifyingChildCount: profile.qualifyingChildCount,
    isSpecifiedServiceBusiness: profile.isSpecifiedServiceBusiness,
  });
}
