import merchantData from './data/merchants.json';
import { createPhraseIndex, listPhraseMatches, splitWords, type PhraseMatch } from './phraseIndex';
import { isBuiltInCategoryId, type BuiltInCategoryId } from '../ledger/categories';
import { memoizeLatest } from '../memoize';

export interface Merchant {
  /** As the merchant writes it, such as "Lowe's". */
  name: string;
  /** Null for a merchant that sells too many kinds of things to guess. */
  categoryId: BuiltInCategoryId | null;
}

export type MerchantMatch = PhraseMatch<{
  merchant: Merchant;
  /** The matched words are also an ordinary word, a number or part of other businesses' names. */
  isAmbiguous: boolean;
}>;

const ALIASES: Partial<Record<string, string[]>> = merchantData.aliases;
const AMBIGUOUS_NAMES = new Set(merchantData.ambiguousNames);

/** What banks, payment processors and receipts print before a merchant's name. */
const PREFIX_WORDS = new Set(
  splitWords(`ach aplpay at authorized card checkcard chkcard credit dbt debit from on payment paypal pos pp
    purchase receipt recurring refund return shopping sq thank the to tst visa welcome withdrawal you for`),
);

/** What may follow a merchant's name without making it another business's name. */
const SUFFIX_WORDS = new Set(
  splitWords('co com corp corporation gas inc llc oil online station store stores t us usa'),
);

/** "B&H Photo" is also printed as "B H PHOTO" and "BHPHOTO". */
function listSpellings(name: string): string[][] {
  const words = splitWords(name);
  if (words.length === 1) return [words];
  const wordsWithoutAnd = words.filter((word) => word !== 'and');
  // "AT T" would match in "at T-Mobile".
  const isDistinctive = wordsWithoutAnd.length < words.length && wordsWithoutAnd.join('').length > 4;
  return [words, splitWords(wordsWithoutAnd.join('')), ...(isDistinctive ? [wordsWithoutAnd] : [])];
}

function listIndexEntries(merchant: Merchant): { words: string[]; value: MerchantMatch['value'] }[] {
  const { name } = merchant;
  return [name, ...(ALIASES[name] ?? [])].flatMap((spelling) => {
    const value = { merchant, isAmbiguous: AMBIGUOUS_NAMES.has(spelling) };
    // Card networks print an apostrophe as a space: "MCDONALD S".
    const variants = new Set([spelling, spelling.replace(/'/g, ' ')]);
    return [...variants].flatMap(listSpellings).map((words) => ({ words, value }));
  });
}

// Built on first use, to keep it out of the app's startup.
const getMerchantIndex = memoizeLatest(() =>
  createPhraseIndex(
    Object.entries(merchantData.namesByCategory).flatMap(([key, names]) =>
      names.flatMap((name) => listIndexEntries({ name, categoryId: isBuiltInCategoryId(key) ? key : null })),
    ),
  ),
);

export function listNamesAndAliases(): string[] {
  return [
    ...Object.values(merchantData.namesByCategory).flat(),
    ...Object.values(merchantData.aliases).flat(),
  ];
}

/** Returns every merchant name in `words`, including the ambiguous ones. */
export function listMerchantMatches(words: readonly string[]): MerchantMatch[] {
  return listPhraseMatches(getMerchantIndex(), words);
}

function hasDigit(word: string): boolean {
  return /\d/.test(word);
}

/** True for "POS DEBIT SHELL 5744", false for "Shell Beach Cafe" and "Check 76". */
function isWholeName(words: readonly string[], { start, end }: MerchantMatch): boolean {
  const nextWord = words[end];
  const allowsNumericPrefix = !hasDigit(words[start]!);
  return (
    (nextWord === undefined || hasDigit(nextWord) || SUFFIX_WORDS.has(nextWord)) &&
    words.slice(0, start).every((word) => PREFIX_WORDS.has(word) || (allowsNumericPrefix && hasDigit(word)))
  );
}

/** Returns the first merchant in `words`. An ambiguous name matches only as the whole name. */
export function findMerchantMatch(words: readonly string[]): MerchantMatch | undefined {
  return listMerchantMatches(words).find((match) => !match.value.isAmbiguous || isWholeName(words, match));
}

/** Returns the well-known merchant that `text` names, matched on whole words. */
export function findMerchant(text: string): Merchant | null {
  return findMerchantMatch(splitWords(text))?.value.merchant ?? null;
}
