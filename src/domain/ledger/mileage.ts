import { BigNumber } from 'bignumber.js';

import type { IsoDate } from '../dates';
import { roundHundredthsToCents, type Cents } from '../money';
import type { Trip, TripPayload, VehicleMethod } from './records';
import { MILEAGE_RATES } from '../tax/rates/mileageRates';
import type { MileageRate } from '../tax/rates/types';

export const NO_MILEAGE_RATE_MESSAGE = 'No IRS rate for this date';

export function findMileageRate(date: IsoDate): MileageRate | undefined {
  return MILEAGE_RATES.find((rate) => rate.effectiveFrom <= date && date <= rate.effectiveTo);
}

/** Rounds half up to one decimal. */
export function roundMiles(miles: BigNumber.Value): number {
  return new BigNumber(miles).decimalPlaces(1, BigNumber.ROUND_HALF_UP).toNumber();
}

/** Miles are summed as integer tenths, so totals carry no floating-point error. */
export function toTenths(value: number): number {
  return Math.round(value * 10);
}

/** Zero under actual costs, and for a date with no rate. */
export function computeTripDeduction(
  trip: Pick<Trip, 'date' | 'miles'>,
  vehicleMethod: VehicleMethod,
): Cents {
  const rate = findMileageRate(trip.date);
  if (!rate || vehicleMethod === 'actualCosts') return 0;
  return roundHundredthsToCents(toTenths(trip.miles) * toTenths(rate.centsPerMile));
}

/** "72.5¢". */
export function formatMileageRate(rate: MileageRate): string {
  return `${rate.centsPerMile}¢`;
}

/** "Home to Acme Studio". */
export function formatRoute({ fromLabel, toLabel }: Pick<TripPayload, 'fromLabel' | 'toLabel'>): string {
  if (fromLabel && toLabel) return `${fromLabel} to ${toLabel}`;
  if (toLabel) return `To ${toLabel}`;
  return fromLabel ? `From ${fromLabel}` : 'Trip';
}

export type TripCopyMode = 'repeat' | 'reverse';

/** Odometer readings belong to the original trip and are not copied. */
export function copyTrip(trip: Trip, mode: TripCopyMode, today: IsoDate): TripPayload {
  const isReversed = mode === 'reverse';
  return {
    date: today,
    fromLabel: isReversed ? trip.toLabel : trip.fromLabel,
    toLabel: isReversed ? trip.fromLabel : trip.toLabel,
    miles: trip.miles,
    isRoundTrip: trip.isRoundTrip,
    odometer: null,
    purpose: trip.purpose,
    clientId: trip.clientId,
  };
}
