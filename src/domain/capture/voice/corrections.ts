// Applies self-corrections: "$38, no wait, $48", "to Oakland, I mean Berkeley".
import { isPlainWord, type Term } from './terms';
import { isCapitalized } from './tokens';

function findLastIndex(terms: readonly Term[], isMatch: (term: Term) => boolean): number {
  return terms.map(isMatch).lastIndexOf(true);
}

/** The new number takes the old one's position, and its unit if it has none: "12 miles, I mean 14". */
function replaceNumber(terms: Term[], replacement: Term): boolean {
  const unit = replacement.number?.unit;
  const sameUnitIndex = findLastIndex(
    terms,
    ({ number }) => number !== undefined && number.unit !== null && (!unit || number.unit === unit),
  );
  const index =
    sameUnitIndex >= 0 ? sameUnitIndex : findLastIndex(terms, ({ number }) => number?.unit === null);
  if (index < 0) return false;
  terms[index] = {
    ...replacement,
    number: { ...replacement.number!, unit: unit ?? terms[index]!.number!.unit },
  };
  return true;
}

function replaceLast(terms: Term[], replacement: Term, isMatch: (term: Term) => boolean): boolean {
  const index = findLastIndex(terms, isMatch);
  if (index >= 0) terms[index] = replacement;
  return index >= 0;
}

/** Returns false when no earlier term has the type of `replacement`. */
function replaceEarlierTerm(terms: Term[], replacement: Term): boolean {
  if (replacement.number) return replaceNumber(terms, replacement);
  if (replacement.date) return replaceLast(terms, replacement, ({ date }) => date !== undefined);
  return replacement.name !== undefined && replaceLast(terms, replacement, ({ name }) => name !== undefined);
}

/** Removes the words since the last cue or number, and that cue too if `replacement` repeats it. */
function removeTrailingWords(terms: Term[], replacement: Term): void {
  const keptCount = findLastIndex(terms, (term) => !isPlainWord(term) && !term.name) + 1;
  if (!replacement.cue) terms.length = keptCount;
  else if (terms[keptCount - 1]?.word === replacement.word) terms.length = keptCount - 1;
}

/** Before an ordinary word, "no" and "actually" correct nothing: "$40, no receipt". */
function isOrdinaryUse(markers: readonly Term[], next: Term): boolean {
  const isWeakMarker = markers.length === 1 && /^(no|actually|wait)$/.test(markers[0]!.word);
  return isWeakMarker && isPlainWord(next) && !isCapitalized(next);
}

export function applyCorrections(terms: readonly Term[]): Term[] {
  const result: Term[] = [];
  let markers: Term[] = [];
  terms.forEach((term, index) => {
    // In "$30, no, it was $35", "it was" belongs to the marker.
    const introducesNumber =
      term.cue !== undefined && terms[index + 1]?.number !== undefined && result.some(({ number }) => number);
    if (term.cue === 'correction' || (markers.length > 0 && introducesNumber)) {
      markers.push(term);
      return;
    }
    if (markers.length === 0) result.push(term);
    else if (isOrdinaryUse(markers, term)) result.push({ ...markers[0]!, cue: 'preposition' }, term);
    else if (!replaceEarlierTerm(result, term)) {
      if (!term.number && !term.date) removeTrailingWords(result, term);
      result.push(term);
    }
    markers = [];
  });
  return result;
}
