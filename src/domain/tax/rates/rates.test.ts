import * as fc from 'fast-check';

import { getRates, TAX_YEARS, YEAR_RATES } from '.';
import * as californiaConstants from './californiaConstants';
import * as depreciationTables from './depreciationTables';
import * as federalConstants from './federalConstants';
import { MILEAGE_RATES } from './mileageRates';
import { addDaysToDate, toLocalDate } from '../../dates';

const JURISDICTION_TABLES = YEAR_RATES.flatMap(({ federal, california }) => [federal, california]);

test('every bundled rate has a title, a citation and an HTTPS address', () => {
  const rates = [
    ...JURISDICTION_TABLES,
    federalConstants,
    californiaConstants,
    depreciationTables,
    MILEAGE_RATES,
  ]
    .flatMap(Object.values)
    .filter(Boolean);
  expect(rates.length).toBeGreaterThan(90);
  for (const rate of rates) {
    expect(rate.source ?? rate).toMatchObject({
      title: expect.stringMatching(/\w/),
      citation: expect.stringMatching(/\d/),
      url: expect.stringMatching(/^https:\/\//),
    });
  }
});

test('every date from 2022 to 2027 is in exactly one mileage range', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2190 }), (dayCount) => {
      const date = addDaysToDate('2022-01-01', dayCount);
      expect(
        MILEAGE_RATES.filter((rate) => rate.effectiveFrom <= date && date <= rate.effectiveTo),
      ).toHaveLength(1);
    }),
  );
});

test('each mileage range starts the day after the previous one ends', () => {
  const expectedStarts = MILEAGE_RATES.slice(0, -1).map((rate) => addDaysToDate(rate.effectiveTo, 1));
  expect(MILEAGE_RATES.slice(1).map((rate) => rate.effectiveFrom)).toEqual(expectedStarts);
});

test('the supported years are 2024 to 2027', () => {
  expect(TAX_YEARS).toEqual([2024, 2025, 2026, 2027]);
});

test('brackets rise in both threshold and rate', () => {
  for (const brackets of JURISDICTION_TABLES.flatMap((table) => Object.values(table.brackets.value))) {
    expect(
      brackets
        .slice(1)
        .every(([over, rate], index) => over > brackets[index][0] && rate > brackets[index][1]),
    ).toBe(true);
  }
});

test('no due date is on a weekend', () => {
  const dueDates = JURISDICTION_TABLES.flatMap((table) => table.dueDates.value);
  expect(dueDates.filter((date) => [0, 6].includes(toLocalDate(date).getDay()))).toEqual([]);
});

test('California’s 2027 brackets are the 2026 ones, marked provisional', () => {
  expect(getRates(2027).california.brackets).toMatchObject({
    value: getRates(2026).california.brackets.value,
    source: { provisionalReason: expect.stringContaining('2026 amounts') },
  });
});
