import { listKeywordMatches } from './keywords';
import { findMerchantMatch, type Merchant } from './merchants';
import { createPhraseIndex, listPhraseMatches, splitWords, type PhraseIndex } from './phraseIndex';
import type { Books } from '../ledger/books';
import type { BuiltInCategoryId } from '../ledger/categories';
import { indexLatestExpenseByPayee } from '../ledger/recents';
import { memoizeByIdentity } from '../memoize';
import { normalizeName } from '../text';

/** Returns a category id, or null when nothing matches. `details` is any other text about the expense. */
export type Categorizer = (payee: string, details?: string) => string | null;

/** Merchants of these categories also sell other things, as in "Shell, car wash" or "Staples, flyers". */
const OVERRIDABLE_CATEGORY_IDS: ReadonlySet<BuiltInCategoryId> = new Set([
  'supplies',
  'tools',
  'office',
  'shipping',
  'fuel',
  'travel',
  'carInsurance',
]);

const OCCASION_PREPOSITIONS = new Set(['to', 'with', 'about', 'near', 'before', 'after', 'during']);
const OCCASION_NOUNS = new Set(['job', 'project', 'remodel', 'shoot', 'gig']);

interface AnalyzedText {
  words: string[];
  merchant: Merchant | undefined;
  /** `words` without the merchant's name. */
  otherWords: string[];
}

function analyzeText(text: string): AnalyzedText {
  const words = splitWords(text);
  const match = findMerchantMatch(words);
  const otherWords = match ? [...words.slice(0, match.start), ...words.slice(match.end)] : words;
  return { words, merchant: match?.value.merchant, otherWords };
}

const getRuleIndex = memoizeByIdentity((rules: Books['keywordRules']) =>
  createPhraseIndex(
    [...rules.values()].map((rule) => ({ words: splitWords(rule.keyword), value: rule.categoryId })),
  ),
);

/** The rule with the most words wins. A rule for "Amazon" also matches "AMZN MKTP". */
function matchUserRule(index: PhraseIndex<string>, { words, merchant }: AnalyzedText): string | undefined {
  if (index.size === 0) return undefined;
  return [words, splitWords(merchant?.name ?? '')]
    .flatMap((candidateWords) => listPhraseMatches(index, candidateWords))
    .sort((left, right) => right.end - right.start - (left.end - left.start))[0]?.value;
}

function matchKeyword(words: readonly string[], isSpecific: boolean): BuiltInCategoryId | undefined {
  return listKeywordMatches(words).find(({ value }) => value.isSpecific === isSpecific)?.value.categoryId;
}

/** Drops the occasion from "ride to the client dinner" and "the hotel job". */
function selectPurchaseWords(words: readonly string[]): readonly string[] {
  const end = words.findIndex(
    (word, index) => OCCASION_PREPOSITIONS.has(word) || OCCASION_NOUNS.has(words[index + 1] ?? ''),
  );
  return end < 0 ? words : words.slice(0, end);
}

function matchBuiltInRule(payee: AnalyzedText, details: AnalyzedText): BuiltInCategoryId | undefined {
  const payeeCategoryId = payee.merchant?.categoryId ?? matchKeyword(payee.otherWords, true);
  if (payeeCategoryId && !OVERRIDABLE_CATEGORY_IDS.has(payeeCategoryId)) return payeeCategoryId;
  const purchaseWords = selectPurchaseWords(details.otherWords);
  return (
    matchKeyword(purchaseWords, true) ??
    payeeCategoryId ??
    details.merchant?.categoryId ??
    matchKeyword(purchaseWords, false) ??
    matchKeyword(details.otherWords, true)
  );
}

/** Applies, in order: the user's rules, the built-in merchants and keywords, the payee's last category. */
export function createCategorizer(books: Pick<Books, 'keywordRules' | 'expenses'>): Categorizer {
  const ruleIndex = getRuleIndex(books.keywordRules);
  const latestByPayee = indexLatestExpenseByPayee(books.expenses);
  return (payeeText, detailsText = '') => {
    const payee = analyzeText(payeeText);
    const details = analyzeText(detailsText);
    return (
      matchUserRule(ruleIndex, payee) ??
      matchUserRule(ruleIndex, details) ??
      matchBuiltInRule(payee, details) ??
      latestByPayee.get(normalizeName(payeeText))?.categoryId ??
      latestByPayee.get(normalizeName(payee.merchant?.name ?? ''))?.categoryId ??
      null
    );
  };
}
