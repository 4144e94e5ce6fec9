// Splits terms into segments at cues, dates, amounts and punctuation, and turns segments back into text.
import { isPlainWord, type Term } from './terms';
import { isCapitalized } from './tokens';
import { createWordSet, DETERMINERS, QUANTITY_UNITS } from './vocabulary';
import { MAX_NAME_LENGTH } from '../../ledger/limits';
import { splitWords } from '../phraseIndex';

/** "At the hardware store" has the lead "at" and three terms. */
export interface Segment {
  /** The cue or the amount directly before `terms`. */
  lead: Term | undefined;
  terms: Term[];
}

const CONNECTORS = createWordSet('and, of, but, there, back');

/** `figures` are the numbers that were read as the amount or the distance. Other numbers stay in their segments. */
export function listSegments(terms: readonly Term[], figures: readonly Term[]): Segment[] {
  const segments: Segment[] = [{ lead: undefined, terms: [] }];
  for (const term of terms) {
    const current = segments[segments.length - 1]!;
    if (term.cue || figures.includes(term)) segments.push({ lead: term, terms: [] });
    else if (!term.date) current.terms.push(term);
    if (term.date ? current.terms.length > 0 : term.endsClause && !term.cue && !figures.includes(term)) {
      segments.push({ lead: undefined, terms: [] });
    }
  }
  return segments
    .map(({ lead, terms: segmentTerms }) => ({ lead, terms: trimTerms(segmentTerms, CONNECTORS) }))
    .filter((segment) => !segment.terms.every(({ word }) => DETERMINERS.has(word)));
}

function trimTerms(terms: readonly Term[], words: ReadonlySet<string>): Term[] {
  const isKept = terms.map(({ word }) => !words.has(word));
  return terms.slice(Math.max(0, isKept.indexOf(true)), isKept.lastIndexOf(true) + 1);
}

export function removeDeterminers(terms: readonly Term[]): Term[] {
  return trimTerms(terms, DETERMINERS);
}

/** True for "1:30" and "3 hours of parking". False for "99 Ranch Market". */
export function isQuantity([first, second]: readonly Term[]): boolean {
  if (!first?.number) return false;
  return !second || QUANTITY_UNITS.has(second.word) || (second.isKeyword && !isCapitalized(second));
}

/** Returns the last word of the segment's lead: "to" for "over to". */
export function getLeadWord({ lead }: Segment): string {
  return lead?.cue ? lead.word.slice(lead.word.lastIndexOf(' ') + 1) : '';
}

export function joinTerms(terms: readonly Term[]): string {
  return terms.map((term) => term.text).join(' ');
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Uses the known spelling, unless the spoken form is the fuller one, as "Southwest Airlines" is. */
function spellTerm({ name, text }: Term): string {
  // An ambiguous name may be a person or a town.
  if (!name || (name.isAmbiguous && isCapitalized({ text }))) return text;
  const isFuller = splitWords(text)
    .join(' ')
    .startsWith(`${splitWords(name.spelling).join(' ')} `);
  return isFuller ? text : name.spelling;
}

/** Formats a trip's end: "Supply house". */
export function formatLabel(terms: readonly Term[]): string {
  const text = terms.map(spellTerm).join(' ');
  return (terms[0]?.name ? text : capitalize(text)).slice(0, MAX_NAME_LENGTH);
}

/** Formats a payee or a payer. Some recognizers write no capitals, so each word gets one. */
export function formatName(terms: readonly Term[]): string {
  const isLowercase = (term: Term): boolean =>
    isPlainWord(term) && !CONNECTORS.has(term.word) && !/[A-Z]/.test(term.text);
  return formatLabel(
    terms.map((term) => (isLowercase(term) ? { ...term, text: capitalize(term.text) } : term)),
  );
}

/** Returns what `segments` say besides `usedTerms`, with the prepositions that connect it. */
export function listRemainingTerms(segments: readonly Segment[], usedTerms: readonly Term[]): Term[] {
  const terms = segments.flatMap((segment) => {
    const remainingTerms = segment.terms.filter((term) => !usedTerms.includes(term));
    if (removeDeterminers(remainingTerms).length === 0) return [];
    if (remainingTerms.length < segment.terms.length) return removeDeterminers(remainingTerms);
    const keepsLead = segment.lead?.cue === 'preposition' || segment.lead?.cue === 'addition';
    return keepsLead ? [segment.lead!, ...remainingTerms] : remainingTerms;
  });
  return removeDeterminers(/^(for|on|in)$/.test(terms[0]?.word ?? '') ? terms.slice(1) : terms);
}

export function formatNote(terms: readonly Term[]): string {
  return capitalize(joinTerms(terms));
}
