// Decides whether a phrase is an expense, income or a trip.
import { findAmount } from './amounts';
import { hasCue, isDescriptive, type Term } from './terms';
import { createWordSet, PAYMENT_NOUNS } from './vocabulary';
import type { EntryKind } from '../../ledger/records';
import { findMerchant } from '../merchants';

const CUSTOMER_NOUNS = createWordSet('client, clients, customer');
const BILL_NOUNS = createWordSet('bill, invoice, receipt, charge, order, package');
const RIDESHARE_NAMES = createWordSet('Uber, Uber Eats, Lyft, Grubhub, Postmates, Airbnb, Turo');

/** True for a keyword, or for a merchant that sells to contractors and does not pay them. */
function suggestsPurchase(term: Term): boolean {
  const merchant = term.name && findMerchant(term.name.spelling);
  return term.isKeyword || Boolean(merchant?.categoryId && !RIDESHARE_NAMES.has(merchant.name));
}

/** True for "Acme paid $500" and "invoice 1042 paid". False for "paid Acme" and "Shell paid $40". */
function isPaidByOther(terms: readonly Term[]): boolean {
  const verbIndex = terms.findIndex(({ word }) => /^(paid|paid out|sent)$/.test(word));
  const subject = terms.slice(0, Math.max(0, verbIndex)).filter((term) => !term.date);
  if (subject.some(({ word }) => word === 'invoice')) return !terms.some(({ word }) => word === 'to');
  const isNameOnly = subject.every(
    (term) => !term.cue && !term.number && term.word !== 'and' && !term.endsClause,
  );
  const hasPurchase =
    subject.some((term) => suggestsPurchase(term) && term.start === 0) || subject.every(isDescriptive);
  return (
    subject.length > 0 &&
    isNameOnly &&
    (!hasPurchase || CUSTOMER_NOUNS.has(subject[subject.length - 1]!.word))
  );
}

/** True for "check from Acme", "got $500 from Acme" and "$500 from Acme". False for "got paint from Lowe's". */
function isMoneyFromOther(terms: readonly Term[]): boolean {
  const fromIndex = terms.findIndex(({ word }) => word === 'from');
  if (fromIndex < 0) return false;
  const earlierTerms = terms.slice(0, fromIndex).filter((term) => !term.date);
  if (earlierTerms.some(({ word }) => PAYMENT_NOUNS.has(word))) return true;
  const isMoneyOnly =
    earlierTerms.length > 0 &&
    earlierTerms.every(
      ({ number, word }) => (number && number.unit !== 'miles') || word === 'got' || word === 'cash',
    );
  const laterTerms =
    earlierTerms[0]?.word === 'got'
      ? terms.slice(fromIndex + 1, fromIndex + 2).filter(({ name }) => name)
      : terms;
  return isMoneyOnly && !laterTerms.some(suggestsPurchase);
}

function hasSpendingVerb(terms: readonly Term[]): boolean {
  return terms.some(({ cue, word }) => cue === 'payment' || (cue === 'purchase' && word !== 'got'));
}

/** False for "received a bill", "income tax software" and "bought a sold sign". */
function isIncomeCue(terms: readonly Term[], index: number): boolean {
  const { word, isKeyword } = terms[index]!;
  const objects = terms.slice(index + 1, index + 4);
  const billIndex = objects.findIndex((object) => BILL_NOUNS.has(object.word));
  const isBill =
    /^(received|sent me)$/.test(word) &&
    billIndex >= 0 &&
    !hasCue(objects.slice(0, billIndex), 'preposition');
  const isModifier = terms[index - 1]?.word === 'a' && hasSpendingVerb(terms.slice(0, index));
  return !isBill && !isModifier && !isKeyword && objects[0]?.word !== 'tax';
}

/** "Returned the rental car" is a purchase. */
export function isRefund(terms: readonly Term[]): boolean {
  const isRental = terms.some(({ word }) => word === 'rental' || word === 'rented');
  return terms.some(({ cue, word }) => cue === 'refund' && !(isRental && word === 'returned'));
}

function isIncome(terms: readonly Term[]): boolean {
  if (isRefund(terms)) return false;
  const cueIndex = terms.findIndex(({ cue }) => cue === 'receipt' || cue === 'paymentToUser');
  if (cueIndex >= 0) return isIncomeCue(terms, cueIndex);
  if (
    terms.some(
      ({ cue }, index) => cue === 'earning' && terms[index + 1]?.number && !terms[index + 2]?.isKeyword,
    )
  )
    return true;
  if (isPaidByOther(terms)) return true;
  return !hasSpendingVerb(terms) && (isMoneyFromOther(terms) || terms.some(({ word }) => word === 'tips'));
}

function isTrip(terms: readonly Term[]): boolean {
  const amountTerm = findAmount(terms).term;
  const isMoney =
    amountTerm !== undefined &&
    (amountTerm.number?.unit === 'dollars' ||
      /\.\d\d$/.test(amountTerm.word) ||
      hasCue(terms, 'payment', 'price') ||
      terms.some(({ word }) => word === 'spent'));
  // "Oil change at 60,000 miles" gives an odometer reading.
  const distance = terms.find(
    ({ number }, index) => number?.unit === 'miles' && terms[index - 1]?.word !== 'at',
  );
  if (distance) {
    const isDescribedPurchase = terms[terms.indexOf(distance) + 1]?.isKeyword && amountTerm;
    return (
      !amountTerm ||
      (distance.start < amountTerm.start && !isDescribedPurchase) ||
      (!isMoney && hasCue(terms, 'driving'))
    );
  }
  if (isMoney) return false;
  if (hasCue(terms, 'driving')) return true;
  const [first] = terms.filter(({ date, word }) => !date && word !== 'a');
  if (first?.cue === 'movement' || first?.cue === 'roundTrip') {
    return !hasCue(terms, 'purchase') && !(amountTerm && terms.some(suggestsPurchase));
  }
  const hasRoute =
    terms.some(({ word }) => word === 'to') &&
    (first?.word === 'from' || first?.name?.isSeller === false || hasCue(terms, 'roundTrip', 'movement'));
  return hasRoute && !amountTerm && !(first && suggestsPurchase(first));
}

export function detectEntryKind(terms: readonly Term[]): EntryKind {
  if (isIncome(terms)) return 'income';
  return isTrip(terms) ? 'trip' : 'expense';
}
