import * as fc from 'fast-check';

import { formatMoney, formatRoundedMoney, formatShortMoney } from './format';
import { allocateCents, applyPercent, MAX_AMOUNT_CENTS, parseAmount, sumBy } from './money';

describe('parseAmount', () => {
  test.each([
    ['1,200', 120_000],
    ['$45', 4500],
    ['45.5', 4550],
    ['.5', 50],
    ['45.', 4500],
    [' $1,200.05 ', 120_005],
    ['1.15', 115],
  ])('%j is %i cents', (text, expectedCents) => {
    expect(parseAmount(text)).toBe(expectedCents);
  });

  test.each(['', '.', '$', '45,50', '1,20,000', '1.2.3', '4.555', '1e3', '-5', 'ten'])(
    '%j is refused',
    (text) => {
      expect(parseAmount(text)).toBeNull();
    },
  );

  test('it reads back any formatted amount', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }), (amountCents) => {
        expect(parseAmount(formatMoney(amountCents))).toBe(amountCents);
      }),
    );
  });
});

describe('applyPercent', () => {
  test('half a cent rounds up', () => {
    expect(applyPercent(645, 50)).toBe(323);
  });

  test('a fractional percent has no binary error', () => {
    expect(applyPercent(500, 2.9)).toBe(15);
  });

  test('a refund cancels its purchase exactly', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }),
        fc.integer({ min: 0, max: 100 }),
        (amountCents, percent) => {
          expect(applyPercent(amountCents, percent) + applyPercent(-amountCents, percent)).toBe(0);
        },
      ),
    );
  });
});

test('allocated parts sum to the total', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }),
      fc.array(fc.integer({ min: 1, max: 100 }), { minLength: 1 }),
      (totalCents, weights) => {
        expect(sumBy(allocateCents(totalCents, weights), (part) => part)).toBe(totalCents);
      },
    ),
  );
});

test.each([
  [formatMoney, -120_005, '−$1,200.05'],
  [formatMoney, 0, '$0.00'],
  [formatShortMoney, 150_000, '$1,500'],
  [formatRoundedMoney, 99_950, '$1,000'],
  [formatRoundedMoney, -49, '$0'],
])('%p formats %i cents as %s', (format, amountCents, expectedText) => {
  expect(format(amountCents)).toBe(expectedText);
});
