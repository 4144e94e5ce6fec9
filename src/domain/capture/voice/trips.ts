// Reads a trip's distance and ends.
import { isOtherNumber } from './amounts';
import { getLeadWord, isQuantity, removeDeterminers, type Segment } from './segments';
import { hasCue, type Term } from './terms';
import { isCapitalized } from './tokens';
import { PURPOSE_VERBS } from './vocabulary';
import type { TripPayload } from '../../ledger/records';
import { sumBy } from '../../money';

export interface Distance extends Pick<TripPayload, 'miles' | 'isRoundTrip' | 'odometer'> {
  /** The terms that the distance was read from. */
  terms: Term[];
}

function getValue(term: Term): number {
  return term.number!.value;
}

function readOdometer(terms: readonly Term[]): Distance | null {
  const [start, end] = terms.filter(({ number }) => number && number.unit !== 'dollars');
  if (!terms.some(({ word }) => word === 'odometer') || !start || !end || getValue(end) <= getValue(start))
    return null;
  const odometer = { start: getValue(start), end: getValue(end) };
  return { terms: [start, end], miles: odometer.end - odometer.start, isRoundTrip: false, odometer };
}

/** Returns the numbers that are distances. Without the word "miles", only a plain number counts: "drove 12 to Acme". */
function listDistanceTerms(terms: readonly Term[]): Term[] {
  const isPlainNumber = ({ number }: Term, index: number): boolean =>
    number?.unit === null &&
    (number.format === 'integer' || number.format === 'decimal') &&
    !isOtherNumber(terms, index) &&
    !/^(to|from|on)$/.test(terms[index - 1]?.word ?? '');
  const isReturnLeg = (term: Term, index: number): boolean =>
    term.number !== undefined && terms[index + 1]?.word.startsWith('back') === true;
  const milesTerms = terms.filter(
    (term, index) =>
      (term.number?.unit === 'miles' || isReturnLeg(term, index)) && terms[index - 1]?.word !== 'not',
  );
  return milesTerms.length > 0 ? milesTerms : terms.filter(isPlainNumber).slice(0, 1);
}

/**
 * A spoken distance is the whole trip, also with "round trip" or "and back", so that a deduction is never
 * overstated. It is doubled only when it is said to be one leg: "each way", or "one way" on a round trip.
 */
export function findDistance(terms: readonly Term[]): Distance {
  const odometerDistance = readOdometer(terms);
  if (odometerDistance) return odometerDistance;
  const distanceTerms = listDistanceTerms(terms);
  const hasReturnLeg = distanceTerms.length === 2 && terms.some(({ word }) => word.startsWith('back'));
  const isRoundTrip = hasReturnLeg || hasCue(terms, 'roundTrip', 'eachWay');
  const result = { terms: distanceTerms, isRoundTrip, odometer: null };
  if (distanceTerms.length === 0) return { ...result, miles: null };
  const isOneLeg = isRoundTrip && hasCue(terms, 'eachWay', 'oneWay');
  // "15 miles each way, 30 miles total" states the whole distance last.
  if (distanceTerms.length > 1 && (isOneLeg || hasCue(terms, 'total'))) {
    return { ...result, miles: Math.max(...distanceTerms.map(getValue)) };
  }
  return { ...result, miles: sumBy(distanceTerms, getValue) * (isOneLeg ? 2 : 1) };
}

function isDestination(segment: Segment): boolean {
  const [first] = segment.terms;
  return getLeadWord(segment) === 'to' && (!PURPOSE_VERBS.has(first!.word) || isCapitalized(first!));
}

/** Ends a label where its purpose begins without a preposition: "Acme Studio client meeting". */
function selectLabelTerms(segment: Segment | undefined): Term[] {
  const terms = removeDeterminers(segment?.terms ?? []);
  if (isQuantity(terms)) return [];
  const end = terms.findIndex(
    (term, index) => index > 0 && /^(client|delivering|picking|dropping|meeting)$/.test(term.word),
  );
  return end < 0 ? terms : terms.slice(0, end);
}

/** Returns the terms that name each end of the trip. */
export function findEnds(segments: readonly Segment[]): { from: Term[]; to: Term[] } {
  const destination =
    segments.find(isDestination) ??
    // "Drove home from Acme", "to meet Dana at Starbucks".
    segments.find((segment) => getLeadWord(segment) !== 'from' && segment.terms[0]!.word === 'home') ??
    segments.find(
      (segment) =>
        /^(at|in)$/.test(getLeadWord(segment)) && isCapitalized(removeDeterminers(segment.terms)[0]!),
    );
  // "Home to Acme, 12 miles".
  const segmentBefore = destination && segments[segments.indexOf(destination) - 1];
  const isImpliedOrigin =
    segmentBefore &&
    segmentBefore.lead?.cue !== 'preposition' &&
    destination.lead?.start === segmentBefore.terms[segmentBefore.terms.length - 1]!.end + 1;
  const origin =
    segments.find((segment) => getLeadWord(segment) === 'from') ??
    (isImpliedOrigin ? segmentBefore : undefined);
  return { from: selectLabelTerms(origin), to: selectLabelTerms(destination) };
}
