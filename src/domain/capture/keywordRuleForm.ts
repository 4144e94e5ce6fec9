import * as yup from 'yup';

import { splitWords } from './phraseIndex';
import { createNameSchema } from '../ledger/fieldSchemas';
import type { KeywordRule } from '../ledger/records';

export function createKeywordRuleFormSchema(otherRules: readonly KeywordRule[]): yup.AnyObjectSchema {
  const toKey = (keyword: string): string => splitWords(keyword).join(' ');
  const otherKeys = new Set(otherRules.map((rule) => toKey(rule.keyword)));
  return yup.object({
    keyword: createNameSchema('Words')
      .test({ message: 'Enter a name or a word.', test: (keyword = '') => toKey(keyword) !== '' })
      .test({
        message: 'You already have a rule for these words.',
        test: (keyword = '') => !otherKeys.has(toKey(keyword)),
      }),
    categoryId: yup.string().required('Choose a category.'),
  });
}
