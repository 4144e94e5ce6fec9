// Chooses the segment that names the payee or the payer.
import { getLeadWord, isQuantity, removeDeterminers, type Segment } from './segments';
import { hasCue, isDescriptive, type Term } from './terms';
import { isCapitalized } from './tokens';
import {
  DETERMINERS,
  OCCUPATIONS,
  PAYMENT_METHODS,
  PAYMENT_NOUNS,
  PURPOSE_VERBS,
  PURPOSE_WORDS,
} from './vocabulary';

/** Returns 0 for a segment that cannot name the counterparty, and higher values for likelier ones. */
type RankSegment = (segment: Segment, nameTerms: Term[], terms: readonly Term[]) => number;

function isPurposeWord(term: Term, index: number): boolean {
  return PURPOSE_WORDS.has(term.word) && (index === 0 || !isCapitalized(term));
}

/** Narrows a segment to a name: "Starbucks" in "Starbucks client coffee", "Rosa's" in "lunch Rosa's". */
function selectNameTerms(segment: Segment): Term[] {
  const terms = removeDeterminers(segment.terms);
  const knownIndex = terms.findIndex((term) => term.name);
  const next = terms[knownIndex + 1];
  if (knownIndex >= 0) {
    // "My Amazon card" is a payment method.
    if (next?.word === 'card' || next?.word === 'credit') return [];
    const isWholeName =
      terms[knownIndex]!.name!.isSeller || terms.length === 1 || (next && isDescriptive(next));
    if (isWholeName) return [terms[knownIndex]!];
  }
  const start = terms.findIndex((term, index) => !isPurposeWord(term, index) && term.word !== 'and');
  if (start < 0 || isQuantity(terms.slice(start))) return [];
  const end = terms.findIndex((term, index) => index > start && isPurposeWord(term, index));
  return terms.slice(start, end < 0 ? undefined : end);
}

function selectBestName(segments: readonly Segment[], terms: readonly Term[], rank: RankSegment): Term[] {
  const candidates = segments.map((segment) => {
    const nameTerms = selectNameTerms(segment);
    return { nameTerms, rank: nameTerms.length > 0 ? rank(segment, nameTerms, terms) : 0 };
  });
  const bestRank = Math.max(1, ...candidates.map((candidate) => candidate.rank));
  return candidates.find((candidate) => candidate.rank === bestRank)?.nameTerms ?? [];
}

function isPaymentMethod(nameTerms: readonly Term[]): boolean {
  return nameTerms.every(({ word }) => PAYMENT_METHODS.has(word));
}

/** The first word of a transcript is capitalized whatever it is. */
function hasProperCapital(nameTerms: readonly Term[]): boolean {
  return nameTerms.some((term) => isCapitalized(term) && term.start > 0);
}

function getTermAfter(segment: Segment, terms: readonly Term[]): Term | undefined {
  return terms[terms.indexOf(segment.terms[segment.terms.length - 1]!) + 1];
}

/** True for "paid $80 to Sam" and "$80 to Sam". False for "flight to Seattle" and "$80 to fix the saw". */
function isRecipient(segment: Segment, terms: readonly Term[]): boolean {
  if (getLeadWord(segment) !== 'to' || PURPOSE_VERBS.has(segment.terms[0]!.word)) return false;
  const earlierTerms = terms.slice(0, terms.indexOf(segment.lead!)).filter((term) => !term.date);
  const previous = earlierTerms[earlierTerms.length - 1];
  if (previous?.cue === 'payment' || PAYMENT_NOUNS.has(previous?.word ?? '')) return true;
  const isOnlyAmount = earlierTerms.every((term) => term.cue || term.number);
  return previous?.number !== undefined && (isOnlyAmount || hasCue(earlierTerms, 'payment'));
}

const rankPayee: RankSegment = (segment, nameTerms, terms) => {
  const leadWord = getLeadWord(segment);
  const isSeller = nameTerms.some(({ name }) => name?.isSeller);
  const isDescription =
    !hasProperCapital(nameTerms) && nameTerms.every((term) => isDescriptive(term) || term.number);
  const isPerson = nameTerms.some(({ word }) => OCCUPATIONS.has(word));
  const hasDeterminer = DETERMINERS.has(segment.terms[0]!.word);
  const isOpening =
    !segment.lead && terms.every((term) => term.start >= segment.terms[0]!.start || term.date);

  if (isPaymentMethod(nameTerms)) return isSeller ? 1 : 0;
  if (isSeller && isOpening) return 9;
  if (segment.lead?.cue === 'payment' && (!isDescription || isPerson)) return 8;
  if (isRecipient(segment, terms)) return 8;
  if (isSeller && (leadWord === 'at' || leadWord === 'from')) return 7;
  if (isOpening && hasProperCapital(nameTerms.slice(1))) return 6;
  if (isSeller && !nameTerms[0]!.name?.isAmbiguous && leadWord !== 'to') return 5;
  if (leadWord === 'at' || leadWord === 'from') return hasDeterminer && !hasProperCapital(nameTerms) ? 2 : 5;
  if (isSeller) return leadWord === 'to' ? 1 : 4;
  if (isDescription || hasDeterminer) return 0;
  // An article inside a segment marks a clause, such as "mailed a package".
  if (isOpening) return nameTerms.some(({ word }) => DETERMINERS.has(word)) ? 0 : 3;
  return !segment.lead?.cue && hasProperCapital(nameTerms) ? 2 : 0;
};

const rankPayer: RankSegment = (segment, nameTerms, terms) => {
  const leadWord = getLeadWord(segment);
  const nextCue = getTermAfter(segment, terms)?.cue;
  const isKnown = nameTerms.some(({ name }) => name);

  if (isPaymentMethod(nameTerms)) return isKnown ? 1 : 0;
  if (leadWord === 'from' || leadWord === 'by') return 8;
  if (!segment.lead && (nextCue === 'paymentToUser' || nextCue === 'payment')) return 7;
  if (leadWord === 'to') return terms.some(({ word }) => word === 'sold') ? 6 : 0;
  if (isKnown) return 5;
  if (!segment.lead) return 4;
  return hasProperCapital(nameTerms) && !DETERMINERS.has(segment.terms[0]!.word) ? 3 : 0;
};

/** Returns the terms of the payee's name, or none. */
export function findPayee(segments: readonly Segment[], terms: readonly Term[]): Term[] {
  return selectBestName(segments, terms, rankPayee);
}

/** Returns the terms of the payer's name, or none. */
export function findPayer(segments: readonly Segment[], terms: readonly Term[]): Term[] {
  return selectBestName(segments, terms, rankPayer);
}
