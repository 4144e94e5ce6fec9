// Decides whether a phrase is an expense, income or a trip.
import { findAmount } from './amounts';
import { hasCue, isDescriptive, type Term } from './terms';
import { createWordSet, PAYMENT_NOUNS } from './vocabulary';
import type { EntryKind } from '../../ledger/records';
import { findMerchant, type Merchant } from '../merchants';

const CUSTOMER_NOUNS = createWordSet('client, clients, customer');
const BILL_NOUNS = createWordSet('bill, invoice, receipt, charge, order, package');
const PLATFORM_NAMES =
  createWordSet(`Uber, Uber Eats, Lyft, Grubhub, Postmates, DoorDash, Instacart, Shipt, Amazon Flex,
  Airbnb, Turo, TaskRabbit, Upwork, Fiverr, Rover, Etsy, eBay, Patreon, YouTube, Stripe, PayPal, Venmo, Square`);

/** Returns the merchant that `term` names, unless it is a platform that pays contractors. */
function findStore({ name }: Term): Merchant | null {
  const merchant = name ? findMerchant(name.spelling) : null;
  return merchant && !PLATFORM_NAMES.has(merchant.name) ? merchant : null;
}

function suggestsPurchase(term: Term): boolean {
  return term.isKeyword || Boolean(findStore(term)?.categoryId);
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
  if (!isMoneyOnly) return false;
  const source = terms[fromIndex + 1];
  // Without a verb, "$45 from Amazon" and "$45 from Rosa's for lunch" are purchases.
  if (earlierTerms[0]!.word !== 'got') return !terms.some((term) => term.isKeyword || findStore(term));
  return !source?.name || !suggestsPurchase(source);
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
    !terms.some((term) => PAYMENT_NOUNS.has(term.word)) &&
    !hasCue(objects.slice(0, billIndex), 'preposition');
  const isModifier = terms[index - 1]?.word === 'a' && hasSpendingVerb(terms.slice(0, index));
  return !isBill && !isModifier && !isKeyword && objects[0]?.word !== 'tax';
}

/** "Returned the rental car" is a purchase. */
export function isRefund(terms: readonly Term[]): boolean {
  const isRental = terms.some(({ word }) => word === 'rental' || word === 'rented');
  return terms.some(({ cue, word }) => cue === 'refund' && !(isRental && word === 'returned'));
}

/** True for "made $200". False for "made 200 copies". */
function hasEarnings(terms: readonly Term[]): boolean {
  return terms.some(({ cue }, index) => {
    const number = terms[index + 1]?.number;
    return cue === 'earning' && number && (number.unit === 'dollars' || !terms[index + 2]?.isKeyword);
  });
}

function isIncome(terms: readonly Term[]): boolean {
  if (isRefund(terms)) return false;
  const cueIndex = terms.findIndex(({ cue }) => cue === 'receipt' || cue === 'paymentToUser');
  if (cueIndex >= 0) return isIncomeCue(terms, cueIndex);
  if (hasEarnings(terms) || isPaidByOther(terms)) return true;
  return !hasSpendingVerb(terms) && (isMoneyFromOther(terms) || terms.some(({ word }) => word === 'tips'));
}

/** False when `amountTerm` could also be a distance, as in "drove 12 to Acme". */
function isCertainlyMoney(terms: readonly Term[], amountTerm: Term): boolean {
  const hasMoneyForm = amountTerm.number?.unit === 'dollars' || /\.\d\d$/.test(amountTerm.word);
  return hasMoneyForm || hasCue(terms, 'payment', 'price') || terms.some(({ word }) => word === 'spent');
}

/** True for "from home to Acme" and "went to the bank". False for "round trip flight to Denver". */
function describesRoute(terms: readonly Term[], hasNumber: boolean): boolean {
  const first = terms.find(({ date, word }) => !date && word !== 'a');
  if (!first) return false;
  if (hasCue([first], 'movement', 'roundTrip')) {
    return !hasCue(terms, 'purchase') && !(hasNumber && terms.some(suggestsPurchase));
  }
  const hasOrigin = first.word === 'from' || first.name?.isSeller === false;
  const hasRoute =
    terms.some(({ word }) => word === 'to') && (hasOrigin || hasCue(terms, 'roundTrip', 'movement'));
  return hasRoute && !hasNumber && !suggestsPurchase(first);
}

function isTrip(terms: readonly Term[]): boolean {
  const amountTerm = findAmount(terms).term;
  const hasMoney = amountTerm !== undefined && isCertainlyMoney(terms, amountTerm);
  if (!hasMoney && hasCue(terms, 'driving')) return true;
  // "Oil change at 60,000 miles" gives an odometer reading.
  const distanceIndex = terms.findIndex(
    ({ number }, index) => number?.unit === 'miles' && terms[index - 1]?.word !== 'at',
  );
  if (distanceIndex < 0) return !hasMoney && describesRoute(terms, amountTerm !== undefined);
  if (!amountTerm) return true;
  // With both, the first one decides, except in "10 mile taxi ride, $30".
  return distanceIndex < terms.indexOf(amountTerm) && !terms[distanceIndex + 1]?.isKeyword;
}

export function detectEntryKind(terms: readonly Term[]): EntryKind {
  if (isIncome(terms)) return 'income';
  return isTrip(terms) ? 'trip' : 'expense';
}
