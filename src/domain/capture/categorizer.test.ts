import { createCategorizer } from './categorizer';
import keywordData from './data/keywords.json';
import { buildExpense } from '../../../dev/sampleBooks/builders';
import { createBooks } from '../ledger/books';
import { isBuiltInCategoryId } from '../ledger/categories';
import { createKeywordRule } from '../ledger/keywordRules';

const categorize = createCategorizer(createBooks());

function createRuleCategorizer(...rules) {
  const keywordRules = rules.map(([keyword, categoryId]) => createKeywordRule(keyword, categoryId));
  return createCategorizer(createBooks({ keywordRules }));
}

describe('user rules', () => {
  test('a rule precedes the built-in merchants', () => {
    expect(createRuleCategorizer(['Starbucks', 'rent'])('STARBUCKS STORE 6412', 'coffee')).toBe('rent');
  });

  test('a rule matches the details', () => {
    expect(createRuleCategorizer(['film', 'supplies'])('Amazon', 'two rolls of film')).toBe('supplies');
  });

  test('a rule matches whole words only', () => {
    expect(createRuleCategorizer(['art', 'supplies'])('Smart Mart')).toBeNull();
  });

  test('a rule for a merchant matches its bank abbreviation', () => {
    expect(createRuleCategorizer(['Amazon', 'office'])('AMZN MKTP US*2K4')).toBe('office');
  });

  test('the rule with the most words wins', () => {
    const categorizeByRule = createRuleCategorizer(['Acme', 'tools'], ['truck hire', 'equipmentRent']);

    expect(categorizeByRule('Acme truck hire')).toBe('equipmentRent');
  });

  test('a rule ignores accents and supports other scripts', () => {
    const categorizeByRule = createRuleCategorizer(['Niño', 'tools'], ['文具', 'office']);

    expect([categorizeByRule('EL NINO'), categorizeByRule('文具')]).toEqual(['tools', 'office']);
  });
});

describe('built-in rules', () => {
  test.each([
    ['a merchant', 'Chevron', '', 'fuel'],
    ['a keyword in the payee', 'TST* CAFÉ MIRADOR', '', 'meals'],
    ['a keyword after a general retailer', 'KROGER FUEL #22', '', 'fuel'],
    ['a plural keyword', 'Amazon', 'envelopes', 'office'],
    ['a specific keyword over a store', 'Shell', 'car wash', 'carRepairs'],
    ['a store over a generic keyword', 'Staples', 'supplies', 'office'],
    ['a restaurant over any keyword', 'Panera', 'talked about ads', 'meals'],
    ['a utility over any keyword', 'PG&E', 'gas', 'utilities'],
    ['the merchant over the occasion', 'Uber', 'ride to the client dinner', 'travel'],
    ['the merchant over a job’s name', 'Lowe’s', 'hotel job', 'supplies'],
    ['the longest keyword', '', 'gas bill', 'utilities'],
    ['the first keyword', '', 'paint for the hotel', 'supplies'],
    ['no keyword inside a merchant name', 'Sherwin-Williams', 'PPG PAINTS', 'supplies'],
    ['nothing for a general retailer', 'Amazon', '', null],
    ['nothing for part of a word', 'Las Vegas Gasket', 'ATLANTA GA S386178', null],
  ])('chooses %s', (_rule, payee, details, expectedCategoryId) => {
    expect(categorize(payee, details)).toBe(expectedCategoryId);
  });

  test('every keyword belongs to a built-in category', () => {
    const categoryIds = [...Object.keys(keywordData.specific), ...Object.keys(keywordData.generic)];

    expect(categoryIds.filter((id) => !isBuiltInCategoryId(id))).toEqual([]);
  });
});

describe('the last category of a payee', () => {
  const categorizeByHistory = createCategorizer(
    createBooks({
      expenses: [
        buildExpense({ date: '2026-01-05', payee: 'Amazon', categoryId: 'office' }),
        buildExpense({ date: '2026-02-05', payee: 'Amazon', categoryId: 'tools' }),
        buildExpense({ date: '2026-02-05', payee: 'Chevron', categoryId: 'meals' }),
      ],
    }),
  );

  test('applies when no rule matches', () => {
    expect(categorizeByHistory('AMZN MKTP US')).toBe('tools');
  });

  test('yields to a built-in rule', () => {
    expect(categorizeByHistory('Chevron')).toBe('fuel');
  });
});
