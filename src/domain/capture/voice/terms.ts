// Groups tokens into terms: names, dates, numbers, cues and plain words.
import { indexKnownNames, matchTokens, type KnownName, type VoiceBooks } from './knownNames';
import { readNumber, type Reading, type SpokenNumber } from './numbers';
import { readDate } from './spokenDates';
import { isCapitalized, tokenize, type Token } from './tokens';
import { CUE_ENTRIES, PURPOSE_WORDS, type Cue } from './vocabulary';
import type { IsoDate } from '../../dates';
import { listKeywordMatches } from '../keywords';
import { createPhraseIndex, matchPhraseAt } from '../phraseIndex';

/** At most one field is set. A plain word has none. */
interface TermMeaning {
  name?: KnownName;
  date?: IsoDate;
  number?: SpokenNumber;
  cue?: Cue;
}

/** One or more tokens. `word` is their words, joined by spaces. */
export interface Term extends Token, TermMeaning {
  /** Part of a category keyword, such as "oil change". */
  isKeyword: boolean;
}

const CUE_INDEX = createPhraseIndex(CUE_ENTRIES);
const MAX_NUMBER_WORD_COUNT = 16;

export function isPlainWord(term: Term | undefined): boolean {
  return term !== undefined && !term.name && !term.date && !term.number && !term.cue;
}

/** True for a word that says what was bought or why, as opposed to a word of a name. */
export function isDescriptive(term: Term): boolean {
  return term.isKeyword || PURPOSE_WORDS.has(term.word);
}

export function hasCue(terms: readonly Term[], ...cues: Cue[]): boolean {
  return terms.some(({ cue }) => cue !== undefined && cues.includes(cue));
}

/** A number never continues past a comma, or into a numeral with its own dollar sign, a name or a date. */
function listNumberWords(
  tokens: readonly Token[],
  start: number,
  isBoundary: (index: number) => boolean,
): string[] {
  const words = [tokens[start]!.word];
  for (let index = start + 1; index < tokens.length && words.length < MAX_NUMBER_WORD_COUNT; index += 1) {
    if (tokens[index - 1]!.endsClause || tokens[index]!.text.includes('$') || isBoundary(index)) break;
    words.push(tokens[index]!.word);
  }
  return words;
}

function createMeaningReader(
  tokens: readonly Token[],
  today: IsoDate,
  books: VoiceBooks,
): (start: number) => Reading<TermMeaning> {
  const words = tokens.map((token) => token.word);
  const namesByStart = indexKnownNames(tokens, books);
  // With its dollar sign, the 20 of "paid April $20" cannot be read as a day.
  const dateWords = tokens.map(({ text, word }) => (text.includes('$') ? text : word));
  const dates = tokens.map((_, index) => readDate(dateWords, index, today));
  const isBoundary = (index: number): boolean => namesByStart.has(index) || dates[index] !== null;

  return (start) => {
    const name = namesByStart.get(start);
    if (name) return { value: { name: name.value }, end: name.end };
    const date = dates[start];
    if (date) return { value: { date: date.value }, end: date.end };
    const cue = matchPhraseAt(CUE_INDEX, words, start);
    if (cue) return { value: { cue: cue.value }, end: cue.end };
    const number = readNumber(listNumberWords(tokens, start, isBoundary), tokens[start]!.text.includes('$'));
    return number
      ? { value: { number: number.value }, end: start + number.end }
      : { value: {}, end: start + 1 };
  };
}

/** "Apple" is a merchant in "Apple 999 laptop", and a plain word in "Apple Valley Plumbing". */
function isStartOfLongerName(term: Term, next: Term | undefined): boolean {
  if (!term.name?.isAmbiguous || term.endsClause || !next || !isPlainWord(next)) return false;
  return isCapitalized(next) ? next.word !== 'i' : !isCapitalized(term) && !isDescriptive(next);
}

/** Reclassifies a term whose neighbors show that it has another meaning. */
function resolveInContext(term: Term, index: number, terms: readonly Term[]): Term {
  const [previous, next] = [terms[index - 1], terms[index + 1]];
  if (isStartOfLongerName(term, next)) return { ...term, name: undefined };
  if (term.cue === 'approximation') {
    return { ...term, cue: next?.number && next.number.format !== 'clock' ? 'filler' : 'preposition' };
  }
  if (term.cue === 'command') {
    return {
      ...term,
      cue: terms.slice(0, index).every(({ cue }) => cue === 'filler') ? 'filler' : undefined,
    };
  }
  // "Just Tires", "Best Buy", "Oak Drive": inside a sentence, a capital marks a word of a name.
  const isNameWord =
    isCapitalized(term) && previous && !previous.endsClause && !/^i\b|^i[vm]/.test(term.word);
  const isWeakCue = term.cue === 'filler' || term.cue === 'movement' || term.cue === 'total';
  // "Hard drive" is a keyword.
  return isWeakCue && (isNameWord || term.isKeyword) ? { ...term, cue: undefined } : term;
}

/** Returns the terms of `transcript`, without fillers such as "um". */
export function listTerms(transcript: string, today: IsoDate, books: VoiceBooks): Term[] {
  const tokens = tokenize(transcript);
  const readMeaning = createMeaningReader(tokens, today, books);
  const keywords = matchTokens(tokens, listKeywordMatches);
  const terms: Term[] = [];
  for (let index = 0; index < tokens.length;) {
    const { value: meaning, end: endIndex } = readMeaning(index);
    const { start } = tokens[index]!;
    const { end, endsClause } = tokens[endIndex - 1]!;
    const word = tokens
      .slice(index, endIndex)
      .map((token) => token.word)
      .join(' ');
    const isKeyword =
      !meaning.name && keywords.some((keyword) => keyword.start < endIndex && index < keyword.end);
    terms.push({ ...meaning, text: transcript.slice(start, end), word, start, end, endsClause, isKeyword });
    index = endIndex;
  }
  return terms.map(resolveInContext).filter((term) => term.cue !== 'filler');
}
