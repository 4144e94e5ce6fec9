// Finds merchants and the user's own names, so that the digits and prepositions inside them are not parsed.
import { isUnitWord, readSimpleNumber, type Reading } from './numbers';
import { isCapitalized, type Token } from './tokens';
import { createWordSet } from './vocabulary';
import type { Books } from '../../ledger/books';
import { listRecentPayees, listRecentPlaces } from '../../ledger/recents';
import { memoizeByIdentity, memoizeLatest } from '../../memoize';
import { listKeywordMatches } from '../keywords';
import { listMerchantMatches, type MerchantMatch } from '../merchants';
import { createPhraseIndex, listPhraseMatches, splitWords, type PhraseMatch } from '../phraseIndex';

export type VoiceBooks = Pick<Books, 'expenses' | 'trips' | 'payers' | 'clients' | 'keywordRules'>;

export interface KnownName {
  /** As the merchant or the user writes it. */
  spelling: string;
  /** True for a merchant or an earlier payee. False for a client, a payer or a trip's end. */
  isSeller: boolean;
  /** See `MerchantMatch`. */
  isAmbiguous: boolean;
}

/** Users leave these out when they say a name: "Acme" for "Acme Studio, LLC". */
const BUSINESS_SUFFIXES =
  createWordSet(`inc, llc, co, corp, company, corporation, ltd, group, studio, studios, agency,
  partners, associates, media, builders, construction, realty, properties, consulting`);

const WORDS_BEFORE_NUMERIC_NAME = createWordSet('at, the, from, to, a');

/** Returns the words of `name`, followed by each shorter form without a business suffix. */
function listSpokenForms(name: string): string[][] {
  const forms = [splitWords(name)];
  for (let words = forms[0]!; words.length > 1 && BUSINESS_SUFFIXES.has(words[words.length - 1]!);) {
    words = words.slice(0, -1);
    forms.push(words);
  }
  return forms;
}

/** Omits a short form that two names share, since it identifies neither. */
function listNameEntries<Value>(
  items: readonly { name: string; value: Value }[],
): { words: string[]; value: Value }[] {
  const entries = items.flatMap(({ name, value }) =>
    listSpokenForms(name).map((words, index) => ({
      words,
      value,
      name,
      key: words.join(' '),
      isShort: index > 0,
    })),
  );
  const nameByKey = new Map(entries.map(({ key, name }) => [key, name]));
  const sharedKeys = new Set(
    entries.filter(({ key, name }) => nameByKey.get(key) !== name).map(({ key }) => key),
  );
  return entries.filter(({ key, isShort }) => !isShort || !sharedKeys.has(key));
}

/** False for a payee such as "Parking" or "12", which would otherwise hide a keyword or an amount. */
function isProperName(name: string): boolean {
  const words = splitWords(name);
  const [keyword] = listKeywordMatches(words);
  return /[^\d\s.,$]/.test(name) && !(keyword?.start === 0 && keyword.end === words.length);
}

const getUserNameIndex = memoizeLatest(
  (
    expenses: Books['expenses'],
    trips: Books['trips'],
    payers: Books['payers'],
    clients: Books['clients'],
  ) => {
    const contactNames = [...payers.values(), ...clients.values()].map(({ name }) => name);
    const toItem = (name: string, isSeller: boolean): { name: string; value: KnownName } => ({
      name,
      value: { spelling: name, isSeller, isAmbiguous: false },
    });
    const items = [
      ...listRecentPayees(expenses).map((name) => toItem(name, true)),
      ...[...contactNames, ...listRecentPlaces(trips)].map((name) => toItem(name, false)),
    ];
    return createPhraseIndex(listNameEntries(items.filter(({ name }) => isProperName(name))));
  },
);

const getClientIndex = memoizeByIdentity((clients: Books['clients']) =>
  createPhraseIndex(listNameEntries([...clients.values()].map(({ id, name }) => ({ name, value: id })))),
);

/** Returns the id of the first client that `text` names. */
export function findClientId(clients: Books['clients'], text: string): string | null {
  return listPhraseMatches(getClientIndex(clients), splitWords(text))[0]?.value ?? null;
}

/** Runs a word matcher over `tokens`. The results have token indexes, and none splits a token. */
export function matchTokens<Value>(
  tokens: readonly Token[],
  listMatches: (words: string[]) => PhraseMatch<Value>[],
): PhraseMatch<Value>[] {
  const parts = tokens.flatMap((token, index) => splitWords(token.text).map((word) => ({ word, index })));
  return listMatches(parts.map(({ word }) => word))
    .filter(
      ({ start, end }) =>
        parts[start - 1]?.index !== parts[start]!.index && parts[end]?.index !== parts[end - 1]!.index,
    )
    .map(({ value, start, end }) => ({ value, start: parts[start]!.index, end: parts[end - 1]!.index + 1 }));
}

function toKnownName({ value: { merchant, isAmbiguous }, ...range }: MerchantMatch): PhraseMatch<KnownName> {
  return { ...range, value: { spelling: merchant.name, isSeller: true, isAmbiguous } };
}

function isNumberToken(token: Token): boolean {
  return readSimpleNumber([token.word], 0) !== null;
}

/** True for "$76", "Shell 76", "Home Depot 84 lumber" and "take 5 miles". */
function containsAmount(tokens: readonly Token[], { start, end }: PhraseMatch<KnownName>): boolean {
  const nameTokens = tokens.slice(start, end);
  const previous = tokens[start - 1];
  const isAfterName = previous !== undefined && !WORDS_BEFORE_NUMERIC_NAME.has(previous.word);
  const hasCapitalizedWord = nameTokens.some(isCapitalized);
  return (
    nameTokens.some(({ text }) => text.includes('$')) ||
    (isNumberToken(tokens[start]!) && isAfterName && !hasCapitalizedWord) ||
    (isNumberToken(tokens[end - 1]!) && isUnitWord(tokens[end]?.word))
  );
}

/** Returns the longest known name that starts at each token index. The user's spelling precedes a merchant's. */
export function indexKnownNames(
  tokens: readonly Token[],
  books: VoiceBooks,
): Map<number, Reading<KnownName>> {
  const userNameIndex = getUserNameIndex(books.expenses, books.trips, books.payers, books.clients);
  const matches = matchTokens(tokens, (words) => [
    ...listPhraseMatches(userNameIndex, words),
    ...listMerchantMatches(words).map(toKnownName),
  ]);
  const namesByStart = new Map<number, Reading<KnownName>>();
  for (const { value, start, end } of matches.filter((match) => !containsAmount(tokens, match))) {
    const earlier = namesByStart.get(start);
    if (!earlier || end > earlier.end) namesByStart.set(start, { value, end });
    else if (end === earlier.end)
      namesByStart.set(start, { end, value: { ...value, spelling: earlier.value.spelling } });
  }
  return namesByStart;
}
