// Chooses the amount among a phrase's numbers.
import { isPlainWord, type Term } from './terms';
import {
  createWordSet,
  DETERMINERS,
  IDENTIFIER_WORDS,
  QUANTITY_UNITS,
  STREET_WORDS,
  type Cue,
} from './vocabulary';
import { convertDollarsToCents, sumBy, type Cents } from '../../money';

export interface Amount {
  /** The first term that the amount was read from. */
  term?: Term;
  amountCents: Cents | null;
  /** The part of `amountCents` that was called a tip. */
  tipsCents: Cents;
}

const AMOUNT_CUES: readonly (Cue | undefined)[] = [
  'payment',
  'price',
  'total',
  'receipt',
  'paymentToUser',
  'earning',
  'refund',
];
const SPENDING_WORDS = createWordSet('spent, spend, dropped, expense, put');
const TIME_PREPOSITIONS = createWordSet('at, around, about, by, before, after, until');
const RATE_UNITS = createWordSet(
  'gallon, hour, foot, pound, piece, box, sheet, bag, mile, person, head, yard',
);
const TIP_WORDS = createWordSet('tip, tips');

/** True for the number in "120 Main Street". */
function isHouseNumber(terms: readonly Term[], index: number): boolean {
  const following = terms.slice(index + 1, index + 5);
  const streetIndex = following.findIndex(({ word }) => STREET_WORDS.has(word));
  return (
    streetIndex >= 0 &&
    /^(at|to|from|on)$/.test(terms[index - 1]?.word ?? '') &&
    following.slice(0, streetIndex).every(isPlainWord)
  );
}

/** True for "invoice 1042", "the 76 station" and "at 8". */
function isIdentifier(previous: Term | undefined): boolean {
  if (!previous || previous.endsClause) return false;
  return IDENTIFIER_WORDS.has(previous.word) || DETERMINERS.has(previous.word) || previous.word === 'at';
}

/** True for "the big one", "lunch for two" and "2 by 4". */
function isSmallCount(terms: readonly Term[], index: number): boolean {
  const { number, word } = terms[index]!;
  const previousWord = terms[index - 1]?.word;
  const isDimension =
    previousWord === 'by' ||
    (terms[index + 1]?.word === 'by' && /^(\d|four|six)/.test(terms[index + 2]?.word ?? ''));
  const isSpelledAfterFor = previousWord === 'for' && !/\d/.test(word);
  return word === 'one' || (number!.value < 10 && (isDimension || isSpelledAfterFor));
}

/** True for "bought 20 stamps". False for "Lowe's 45 screws", which is merchant, amount and description. */
function isItemCount(terms: readonly Term[], index: number): boolean {
  const { number, endsClause } = terms[index]!;
  const [previous, next] = [terms[index - 1], terms[index + 1]];
  if (endsClause || !next || !isPlainWord(next) || next.word === 'and' || hasAmountCue(terms, index))
    return false;
  const isPlural = /[^sa]s$/.test(next.word);
  if (!isPlural) return next.word === 'of' || previous?.cue === 'purchase';
  const followsPayee = previous !== undefined && !previous.cue;
  return !followsPayee || number!.value < 10;
}

/** True for a number without a unit that is a quantity, a time, an address or an identifier. */
export function isOtherNumber(terms: readonly Term[], index: number): boolean {
  const { number, endsClause } = terms[index]!;
  const previous = terms[index - 1];
  if (!number || number.unit) return false;
  const hasQuantityUnit = !endsClause && QUANTITY_UNITS.has(terms[index + 1]?.word ?? '');
  if (hasQuantityUnit || isHouseNumber(terms, index)) return true;
  if (number.format === 'decimal') return false;
  if (number.format !== 'integer') return TIME_PREPOSITIONS.has(previous?.word ?? '');
  return isIdentifier(previous) || isSmallCount(terms, index) || isItemCount(terms, index);
}

function hasAmountCue(terms: readonly Term[], index: number): boolean {
  const previous = terms[index - 1];
  return AMOUNT_CUES.includes(previous?.cue) || SPENDING_WORDS.has(previous?.word ?? '');
}

/** True for "$3.50 a gallon" and "$10 each". Multiplying by a quantity would invent an amount. */
function isUnitPrice(terms: readonly Term[], index: number): boolean {
  const [next = '', unit = ''] = terms.slice(index + 1, index + 3).map(({ word }) => word);
  return (
    next === 'each' ||
    next === 'apiece' ||
    (/^(a|an|per)$/.test(next) && RATE_UNITS.has(unit)) ||
    next === 'a mile'
  );
}

function isTip(terms: readonly Term[], index: number): boolean {
  const [next = '', afterNext = ''] = terms.slice(index + 1, index + 3).map(({ word }) => word);
  return (
    TIP_WORDS.has(next) ||
    (/^(in|cash|was|of)$/.test(next) && TIP_WORDS.has(afterNext)) ||
    TIP_WORDS.has(terms[index - 1]?.word ?? '')
  );
}

/** Returns 0 for a term that cannot be the amount, and higher values for likelier ones. */
function rankCandidate(terms: readonly Term[], index: number): number {
  const { number } = terms[index]!;
  const previous = terms[index - 1];
  if (!number || number.unit === 'miles' || number.value === 0 || previous?.word === 'not') return 0;
  if (isOtherNumber(terms, index) || isUnitPrice(terms, index)) return 0;
  if (previous?.cue === 'total' || terms[index + 1]?.cue === 'total') return 6;
  if (isTip(terms, index)) return 1;
  if (number.unit === 'dollars') return 5;
  if (number.format === 'decimal') return 4;
  return number.format === 'pair' || hasAmountCue(terms, index) || previous?.word === 'for' ? 3 : 2;
}

/** True for the 8 of "$40 plus an $8 tip" and "$40 and $8 in tips". */
function isAddend(terms: readonly Term[], index: number): boolean {
  const connector = terms[DETERMINERS.has(terms[index - 1]?.word ?? '') ? index - 2 : index - 1];
  return connector?.cue === 'addition' || (connector?.word === 'and' && isTip(terms, index));
}

/** `readsPairAsHundreds` reads "two fifty" as $250 and not as $2.50. */
export function findAmount(terms: readonly Term[], readsPairAsHundreds = false): Amount {
  const ranks = terms.map((_, index) => rankCandidate(terms, index));
  const bestRank = Math.max(0, ...ranks);
  if (bestRank === 0) return { amountCents: null, tipsCents: 0 };

  function getCents(index: number): Cents {
    const { value, format } = terms[index]!.number!;
    const isHundreds = readsPairAsHundreds && value < 10 && (format === 'pair' || format === 'clock');
    return convertDollarsToCents(value) * (isHundreds ? 100 : 1);
  }

  const bestIndex = ranks.indexOf(bestRank);
  const candidateIndexes = ranks.flatMap((rank, index) => (rank > 0 ? [index] : []));
  const summedIndexes = candidateIndexes.filter(
    (index) => index === bestIndex || (index > bestIndex && isAddend(terms, index)),
  );
  const amountCents = sumBy(summedIndexes, getCents);
  const tipsCents = sumBy(
    candidateIndexes.filter((index) => isTip(terms, index)),
    getCents,
  );
  return { term: terms[bestIndex], amountCents, tipsCents: Math.min(tipsCents, amountCents) };
}
