// Whether a year needs Schedule C, Part IV, and the text values and validation of the form that answers it.
import * as yup from 'yup';

import { getDateRange, getYear } from '../dates';
import type { Books } from '../ledger/books';
import { createTextSchema, createWholeNumberSchema, parseWholeNumber } from '../ledger/fieldSchemas';
import { getProfile } from '../ledger/profile';
import type { VehicleUse } from '../ledger/records';
import { getYearTotals } from '../ledger/yearTotals';

const MAX_YEARLY_MILES = 500_000;

type MilesFieldName = 'commutingMiles' | 'otherMiles';

export type VehicleUseFormValues = Omit<VehicleUse, MilesFieldName> & Record<MilesFieldName, string>;

/** True when `year` has trips or deducts an expense on the car and truck line. */
export function hasVehicleClaim(books: Books, year: number): boolean {
  const { miles, categories } = getYearTotals(books, year);
  return (
    miles > 0 ||
    categories.some(
      ({ category, deductibleCents }) => category.lineId === 'carAndTruck' && deductibleCents > 0,
    )
  );
}

export function createVehicleUseSchema(year: number): yup.AnyObjectSchema {
  return yup.object({
    placedInService: createTextSchema((date) =>
      getYear(date) > year ? `First used must be a date in ${year} or earlier.` : null,
    ),
    commutingMiles: createWholeNumberSchema('Commuting miles', 0, MAX_YEARLY_MILES),
    otherMiles: createWholeNumberSchema('Other miles', 0, MAX_YEARLY_MILES),
  });
}

/** Without stored answers, the miles are blank and the rest is from the previous year or the first trip. */
export function toVehicleUseFormValues(books: Books, year: number): VehicleUseFormValues {
  const storedUse = getProfile(books.profile, year).vehicleUse;
  const trips = [...books.trips.values()].filter((trip) => getYear(trip.date) <= year);
  return {
    placedInService: trips.length > 0 ? getDateRange(trips).firstDate : `${year}-01-01`,
    isAvailableOffDuty: true,
    hasAnotherVehicle: false,
    ...(storedUse ?? getProfile(books.profile, year - 1).vehicleUse),
    commutingMiles: String(storedUse?.commutingMiles ?? ''),
    otherMiles: String(storedUse?.otherMiles ?? ''),
  };
}

export function toVehicleUse(values: VehicleUseFormValues): VehicleUse {
  return {
    ...values,
    commutingMiles: parseWholeNumber(values.commutingMiles),
    otherMiles: parseWholeNumber(values.otherMiles),
  };
}
