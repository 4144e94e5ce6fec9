import keywordData from './data/keywords.json';
import { createPhraseIndex, listPhraseMatches, splitWords, type PhraseMatch } from './phraseIndex';
import type { BuiltInCategoryId } from '../ledger/categories';
import { memoizeLatest } from '../memoize';

interface Keyword {
  categoryId: BuiltInCategoryId;
  /** False for a word such as "supplies", which says less about the category than the merchant does. */
  isSpecific: boolean;
}

function listIndexEntries(
  keywordsByCategory: Record<string, string[]>,
  isSpecific: boolean,
): { words: string[]; value: Keyword }[] {
  return Object.entries(keywordsByCategory).flatMap(([categoryId, keywords]) => {
    const value = { categoryId: categoryId as BuiltInCategoryId, isSpecific };
    return keywords
      .flatMap((keyword) => [keyword, `${keyword}s`])
      .map((spelling) => ({ words: splitWords(spelling), value }));
  });
}

const getKeywordIndex = memoizeLatest(() =>
  createPhraseIndex([
    ...listIndexEntries(keywordData.specific, true),
    ...listIndexEntries(keywordData.generic, false),
  ]),
);

/** Returns the built-in category keywords in `words`, singular or plural, from left to right. */
export function listKeywordMatches(words: readonly string[]): PhraseMatch<Keyword>[] {
  return listPhraseMatches(getKeywordIndex(), words);
}
