import { computeTripDeduction, copyTrip, findMileageRate } from './mileage';
import { buildTrip } from '../../../dev/sampleBooks/builders';

test.each([
  ['2022-06-30', 58.5],
  ['2022-07-01', 62.5],
  ['2023-01-01', 65.5],
  ['2024-12-31', 67],
  ['2025-01-01', 70],
  ['2026-06-30', 72.5],
  ['2026-07-01', 76],
  ['2027-01-11', 76],
])('the rate on %s is %d cents', (date, expectedRate) => {
  expect(findMileageRate(date).centsPerMile).toBe(expectedRate);
});

test.each(['2021-12-31', '2028-01-01'])('%s has no rate', (date) => {
  expect(findMileageRate(date)).toBeUndefined();
});

test('a deduction of half a cent rounds up', () => {
  expect(computeTripDeduction({ date: '2026-06-30', miles: 4.6 }, 'standardMileage')).toBe(334);
});

test('a trip deducts nothing under actual costs', () => {
  expect(computeTripDeduction({ date: '2026-06-30', miles: 10 }, 'actualCosts')).toBe(0);
});

test('a repeated trip has today’s date and no odometer readings', () => {
  const trip = buildTrip({ fromLabel: 'A', toLabel: 'B', odometer: { start: 0, end: 10 } });
  expect(copyTrip(trip, 'repeat', '2027-01-11')).toMatchObject({
    date: '2027-01-11',
    fromLabel: 'A',
    toLabel: 'B',
    miles: 10,
    odometer: null,
  });
});
