import type { Figure } from './figure';
import { formatDate, formatMiles } from '../../format';
import { computeTripDeduction, findMileageRate, formatMileageRate } from '../../ledger/mileage';
import type { Trip, VehicleMethod } from '../../ledger/records';
import { VEHICLE_METHOD_SOURCE } from '../rates/federalConstants';

/** Returns null for a date with no rate. */
export function describeTripDeduction(
  trip: Pick<Trip, 'date' | 'miles'>,
  vehicleMethod: VehicleMethod,
): Figure | null {
  const rate = findMileageRate(trip.date);
  if (!rate) return null;
  const amountCents = computeTripDeduction(trip, vehicleMethod);
  if (vehicleMethod === 'actualCosts') {
    return {
      label: 'Deduction',
      caption: 'You deduct actual costs this year',
      amountCents,
      explanation:
        'With actual costs, trips add no deduction. Log them anyway: they prove your vehicle’s business share.',
      steps: [],
      sources: [VEHICLE_METHOD_SOURCE],
    };
  }
  const centsPerMile = formatMileageRate(rate);
  return {
    label: 'Deduction',
    caption: rate.source.provisionalReason
      ? `${centsPerMile} a mile, provisional`
      : `${centsPerMile} a mile from ${formatDate(rate.effectiveFrom)}`,
    amountCents,
    explanation:
      'The IRS standard mileage rate for the trip’s date. Commuting to a regular workplace doesn’t count.',
    steps: [
      {
        label: formatDate(trip.date),
        detail: `${formatMiles(trip.miles)} miles × ${centsPerMile}`,
        amountCents,
      },
    ],
    sources: [rate.source, VEHICLE_METHOD_SOURCE],
  };
}
