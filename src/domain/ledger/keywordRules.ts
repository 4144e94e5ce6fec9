import { computeDigest } from '../hash';
import { normalizeName } from '../text';
import type { KeywordRule } from './records';

/** The id is derived from `keyword`, so a new rule replaces an earlier one for the same words. */
export function createKeywordRule(keyword: string, categoryId: string): KeywordRule {
  return { id: `rule-${computeDigest(normalizeName(keyword))}`, keyword: keyword.trim(), categoryId };
}
