// A California delivery driver on the free plan, with a W-2 job, tips and odometer trips.
import { addDaysToDate } from '@/domain/dates';
import { createProfile } from '@/domain/ledger/profile';

import { buildExpense, buildIncome, buildPayer, buildTrip, buildVehicleUse } from './builders';
import { createRandom, listMonthlyDates, repeat } from './random';
import type { Sample } from './sample';

const PAYERS = [buildPayer('DoorDash'), buildPayer('Uber Eats'), buildPayer('Instacart')];

export function createDriverSample(): Sample {
  const random = createRandom(11);
  let odometer = 48_210;
  return {
    preferences: { selectedYear: 2026 },
    records: {
      profile: [
        createProfile(2026, {
          isCaliforniaResident: true,
          isTippedOccupation: true,
          w2WagesCents: 3_400_000,
          federalWithholdingCents: 190_000,
          californiaWithholdingCents: 48_000,
          priorYearTaxCents: 412_000,
          priorYearAgiCents: 4_380_000,
          vehicleUse: buildVehicleUse({ commutingMiles: 3100 }),
        }),
      ],
      payers: PAYERS,
      income: repeat(52, (week) => {
        const amountCents = random.pickInteger(34_000, 62_000);
        const payerId = PAYERS[week % 17 === 16 ? 2 : week % 2]!.id;
        return buildIncome({
          date: addDaysToDate('2026-01-05', week * 7),
          amountCents,
          tipsCents: Math.round(amountCents * 0.4),
          payerId,
        });
      }),
      trips: repeat(150, (index) => {
        const start = odometer + random.pickInteger(10, 60);
        odometer = start + random.pickInteger(38, 92);
        const date = addDaysToDate('2026-01-02', Math.floor(index * 2.42));
        return buildTrip({
          date,
          toLabel: 'Sacramento',
          purpose: 'Deliveries',
          miles: odometer - start,
          odometer: { start, end: odometer },
        });
      }),
      expenses: [
        ...listMonthlyDates(2026, 12).map((date) =>
          buildExpense({
            date,
            payee: 'T-Mobile',
            categoryId: 'phone',
            amountCents: 6500,
            businessUsePct: 50,
          }),
        ),
        ...repeat(40, () =>
          buildExpense({
            date: random.pickDate(2026),
            payee: 'Arco',
            categoryId: 'fuel',
            amountCents: random.pickInteger(3200, 5600),
            source: 'voice',
          }),
        ),
        ...repeat(14, () =>
          buildExpense({
            date: random.pickDate(2026),
            payee: 'FasTrak',
            categoryId: 'parking',
            amountCents: 850,
          }),
        ),
        buildExpense({ date: '2026-01-09', payee: 'Amazon', amountCents: 4799, note: 'Insulated bags' }),
      ],
      counters: [{ id: '2027-01', expensesConfirmed: 7, voiceCaptures: 2 }],
    },
  };
}
