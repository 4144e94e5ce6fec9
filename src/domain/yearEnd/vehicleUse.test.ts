import { createVehicleUseSchema, hasVehicleClaim, toVehicleUse, toVehicleUseFormValues } from './vehicleUse';
import { buildExpense, buildTrip, buildVehicleUse } from '../../../dev/sampleBooks/builders';
import { createBooks } from '../ledger/books';
import { createProfile } from '../ledger/profile';

const FUEL = buildExpense({ categoryId: 'fuel' });
const FORM_VALUES = { ...buildVehicleUse(), commutingMiles: '0', otherMiles: '6,200' };

test.each([
  ['a trip', true, { trips: [buildTrip()] }],
  ['a trip in another year', false, { trips: [buildTrip({ date: '2025-05-01' })] }],
  ['fuel under standard mileage', false, { expenses: [FUEL] }],
  [
    'fuel under actual costs',
    true,
    { expenses: [FUEL], profile: [createProfile(2026, { vehicleMethod: 'actualCosts' })] },
  ],
])('with %s, hasVehicleClaim is %s', (_name, expected, records) => {
  expect(hasVehicleClaim(createBooks(records), 2026)).toBe(expected);
});

test('the date in service defaults to the first trip of any year', () => {
  const trips = [buildTrip(), buildTrip({ date: '2025-05-01' })];
  expect(toVehicleUseFormValues(createBooks({ trips }), 2026).placedInService).toBe('2025-05-01');
});

test('the date in service defaults to January 1 when no trip precedes the end of the year', () => {
  const trips = [buildTrip({ date: '2027-01-05' })];
  expect(toVehicleUseFormValues(createBooks({ trips }), 2026).placedInService).toBe('2026-01-01');
});

test('a new year starts with the previous answers, except the miles', () => {
  const vehicleUse = buildVehicleUse({ hasAnotherVehicle: true });
  const books = createBooks({ profile: [createProfile(2026, { vehicleUse })] });
  expect(toVehicleUseFormValues(books, 2027)).toEqual({ ...vehicleUse, commutingMiles: '', otherMiles: '' });
});

test('miles may have thousands separators', () => {
  expect(toVehicleUse(FORM_VALUES)).toMatchObject({ commutingMiles: 0, otherMiles: 6200 });
});

test.each([
  [{ commutingMiles: '' }, 'Commuting miles must be a whole number from 0 to 500,000.'],
  [{ otherMiles: '6,20' }, 'Other miles must be a whole number from 0 to 500,000.'],
  [{ placedInService: '2027-01-01' }, 'First used must be a date in 2026 or earlier.'],
])('%j is refused', (values, message) => {
  expect(() => createVehicleUseSchema(2026).validateSync({ ...FORM_VALUES, ...values })).toThrow(message);
});
