// Whole-word lookup of known phrases. The cost depends on the length of the text, not on the number of phrases.

interface IndexEntry<Value> {
  words: readonly string[];
  value: Value;
}

/** Keyed by a phrase's first word. Each list is sorted by descending word count. */
export type PhraseIndex<Value> = ReadonlyMap<string, readonly IndexEntry<Value>[]>;

export interface PhraseMatch<Value> {
  value: Value;
  /** Word indexes. `end` is exclusive. */
  start: number;
  end: number;
}

const NON_ASCII_PATTERN = /[^ -~]/;

// In order: a decimal, a name with a store number attached ("chevron0209417"), an ampersand, any other word.
const WORD_PATTERN = /\d+\.\d+|[a-z]{3,}(?=\d+\b)|&|[a-z\d\u00df-\u1fff\u3040-\ud7ff]+/g;

/** Returns lowercase words without accents or apostrophes, with "&" as "and". */
export function splitWords(text: string): string[] {
  const unaccentedText = NON_ASCII_PATTERN.test(text)
    ? text.normalize('NFD').replace(/[\u0300-\u036f’]/g, '')
    : text;
  const words = unaccentedText.toLowerCase().replace(/'/g, '').match(WORD_PATTERN) ?? [];
  return words.map((word) => (word === '&' ? 'and' : word));
}

/** Of two entries with the same words, the earlier one matches. An entry without words is ignored. */
export function createPhraseIndex<Value>(entries: readonly IndexEntry<Value>[]): PhraseIndex<Value> {
  const index = new Map<string, IndexEntry<Value>[]>();
  for (const entry of entries) {
    const [firstWord] = entry.words;
    if (firstWord === undefined) continue;
    const siblings = index.get(firstWord) ?? [];
    const shorterIndex = siblings.findIndex(({ words }) => words.length < entry.words.length);
    siblings.splice(shorterIndex < 0 ? siblings.length : shorterIndex, 0, entry);
    index.set(firstWord, siblings);
  }
  return index;
}

/** Returns the longest phrase that starts at `words[start]`. */
export function matchPhraseAt<Value>(
  index: PhraseIndex<Value>,
  words: readonly string[],
  start: number,
): PhraseMatch<Value> | undefined {
  const entry = index
    .get(words[start]!)
    ?.find((candidate) => candidate.words.every((word, offset) => word === words[start + offset]));
  return entry && { value: entry.value, start, end: start + entry.words.length };
}

/** Returns the longest phrase at each position, left to right, without overlaps. */
export function listPhraseMatches<Value>(
  index: PhraseIndex<Value>,
  words: readonly string[],
): PhraseMatch<Value>[] {
  const matches: PhraseMatch<Value>[] = [];
  let start = 0;
  while (start < words.length) {
    const match = matchPhraseAt(index, words, start);
    if (match) matches.push(match);
    start = match?.end ?? start + 1;
  }
  return matches;
}
