import merchantData from './data/merchants.json';
import { findMerchant } from './merchants';
import { isBuiltInCategoryId } from '../ledger/categories';

const NAMES = Object.values(merchantData.namesByCategory).flat();

test.each([
  ['THE HOME DEPOT #6620 SACRAMENTO CA', 'Home Depot'],
  ['HOMEDEPOT.COM', 'Home Depot'],
  ['LOWES #01234', "Lowe's"],
  ['Lowe’s', "Lowe's"],
  ['AMZN MKTP US*2K4', 'Amazon'],
  ['WAL-MART #1234', 'Walmart'],
  ['CHEVRON0209417', 'Chevron'],
  ['AT&T*BILL PAYMENT', 'AT&T'],
  ['TMOBILE*AUTO PAY', 'T-Mobile'],
  ['payment at T-Mobile', 'T-Mobile'],
  ['MOTEL6 FRESNO', 'Motel 6'],
  ['SQ *BLUE BOTTLE COFFEE', 'Blue Bottle Coffee'],
  ['PAYPAL *ADOBE', 'Adobe'],
  ['UBER *EATS', 'Uber Eats'],
  ['PURCHASE AUTHORIZED ON 06/27 SHELL 57444120 PHOENIX AZ', 'Shell'],
  ['SHELL OIL 57444120', 'Shell'],
  ['TARGET T-1234', 'Target'],
  ['76', '76'],
])('%s names %s', (text, expectedName) => {
  expect(findMerchant(text)?.name).toBe(expectedName);
});

test.each(['Shelly Marcos', 'Uberto Tile', 'Shell Beach Cafe', 'Delta Dental', 'CHECK 76', '12.76', ''])(
  '"%s" names no merchant',
  (text) => {
    expect(findMerchant(text)).toBeNull();
  },
);

test('a general retailer has no category', () => {
  expect(findMerchant('Costco')).toEqual({ name: 'Costco', categoryId: null });
});

test('every name and alias resolves to its own merchant', () => {
  const spellings = NAMES.flatMap((name) =>
    [name, ...(merchantData.aliases[name] ?? [])].map((text) => ({ name, text })),
  );

  expect(spellings.filter(({ name, text }) => findMerchant(text)?.name !== name)).toEqual([]);
});

test('the table refers only to built-in categories and listed names', () => {
  const spellings = [...NAMES, ...Object.values(merchantData.aliases).flat()];

  expect(Object.keys(merchantData.namesByCategory).filter((key) => !isBuiltInCategoryId(key))).toEqual([
    'uncategorized',
  ]);
  expect(Object.keys(merchantData.aliases).filter((name) => !NAMES.includes(name))).toEqual([]);
  expect(merchantData.ambiguousNames.filter((name) => !spellings.includes(name))).toEqual([]);
});

test('an apostrophe printed as a space still matches', () => {
  expect(findMerchant('TRADER JOE S #412').name).toBe("Trader Joe's");
});
