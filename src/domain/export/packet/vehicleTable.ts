import { createNumericColumn, createTextColumn, type PacketSource, type Table } from './document';
import { formatDate, formatInteger, formatMiles, formatYesNo } from '../../format';
import { hasVehicleClaim } from '../../yearEnd/vehicleUse';

const NO_ANSWER = 'Not recorded';

/** Schedule C, Part IV. It has no rows for a year without a vehicle claim. */
export function createVehicleTable({ books, yearEstimate: { year, totals, profile } }: PacketSource): Table {
  const { vehicleUse: use } = profile;
  const rows = [
    ['43', 'Placed in service for business', use ? formatDate(use.placedInService) : NO_ANSWER],
    ['44a', 'Business miles', totals.miles > 0 ? formatMiles(totals.miles) : NO_ANSWER],
    ['44b', 'Commuting miles', use ? formatInteger(use.commutingMiles) : NO_ANSWER],
    ['44c', 'Other miles', use ? formatInteger(use.otherMiles) : NO_ANSWER],
    ['45', 'Available for personal use off duty', use ? formatYesNo(use.isAvailableOffDuty) : NO_ANSWER],
    ['46', 'Another vehicle for personal use', use ? formatYesNo(use.hasAnotherVehicle) : NO_ANSWER],
    ['47', 'Written evidence', totals.miles > 0 ? 'Mileage log' : NO_ANSWER],
  ];
  return {
    title: 'Part IV: Vehicle',
    columns: [
      createTextColumn('Line', 7),
      createTextColumn('Description', 77),
      createNumericColumn('Answer'),
    ],
    rows: hasVehicleClaim(books, year) ? rows.map((cells) => ({ cells })) : [],
  };
}
