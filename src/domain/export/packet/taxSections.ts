import {
  createNumericColumn,
  createTextColumn,
  type PacketSource,
  type Row,
  type Section,
  type Table,
} from './document';
import { createFigureTable } from './figureTable';
import { formatDate, formatMoney } from '../../format';
import type { Cents } from '../../money';
import { listCaliforniaAdjustmentFigures, listCaliforniaFigures } from '../../tax/figures/californiaFigures';
import { listFederalIncomeFigures } from '../../tax/figures/federalIncomeFigures';
import { listFederalTaxFigures } from '../../tax/figures/federalTaxFigures';
import { describeSafeHarbor } from '../../tax/figures/safeHarborFigure';
import { JURISDICTION_LABELS, listPayments, sumAmounts } from '../../tax/quarterlies/installments';
import { getRates } from '../../tax/rates';
import type { Jurisdiction } from '../../tax/rates/types';

function createCarriedRow(label: string, amountCents: Cents): Row {
  return { cells: [label, '', formatMoney(amountCents)] };
}

export function createFederalSection({ yearEstimate: { soFar } }: PacketSource): Section {
  return {
    title: 'Federal tax estimate',
    tables: [
      createFigureTable('Federal income', listFederalIncomeFigures(soFar.estimate), [
        createCarriedRow('Schedule C net profit or loss', soFar.netProfitCents),
      ]),
      createFigureTable('Federal tax', listFederalTaxFigures(soFar.estimate)),
    ],
  };
}

export function createStateSection({ yearEstimate: { soFar, profile } }: PacketSource): Section {
  if (!profile.isCaliforniaResident) {
    return {
      title: 'State tax not included',
      introduction: 'Milepenny estimates state tax only for California residents.',
      tables: [],
    };
  }
  return {
    title: 'California adjustments and tax',
    introduction:
      listCaliforniaAdjustmentFigures(soFar).length > 0
        ? 'State adjustments go on Schedule CA (540), Part I, Section B, line 3. A positive amount is an addition.'
        : 'There are no state adjustments: California and federal business income are the same.',
    tables: [
      createFigureTable(undefined, listCaliforniaFigures(soFar), [
        createCarriedRow('Federal adjusted gross income', soFar.estimate.adjustedGrossIncomeCents),
      ]),
    ],
  };
}

const PAYMENT_COLUMNS = [
  createTextColumn('Paid to', 30),
  createTextColumn('Installment', 18),
  createTextColumn('Due', 18),
  createTextColumn('Paid on', 18),
  createNumericColumn('Amount'),
];

/** Payments come from the books and not the plans, which omit California's for a non-resident. */
function createPaymentTable({ books, yearEstimate: { year } }: PacketSource): Table {
  const rows = (Object.keys(JURISDICTION_LABELS) as Jurisdiction[]).flatMap((jurisdiction): Row[] => {
    const payments = listPayments(books, year).filter((payment) => payment.jurisdiction === jurisdiction);
    if (payments.length === 0) return [];
    const label = JURISDICTION_LABELS[jurisdiction];
    const dueDates = getRates(year)[jurisdiction].dueDates.value;
    const totalCents = sumAmounts(payments);
    return [
      ...payments.map(({ quarter, date, amountCents }) => ({
        cells: [
          label,
          `Q${quarter}`,
          formatDate(dueDates[quarter - 1]!),
          formatDate(date),
          formatMoney(amountCents),
        ],
      })),
      { cells: [`${label} total`, '', '', '', formatMoney(totalCents)], style: 'subtotal' },
    ];
  });
  return { columns: PAYMENT_COLUMNS, rows };
}

export function createPaymentsSection(source: PacketSource): Section {
  const { year, projection } = source.yearEstimate;
  const payments = createPaymentTable(source);
  return {
    title: `Estimated payments for ${year}`,
    introduction:
      payments.rows.length > 0
        ? `Every payment recorded for tax year ${year}, including any made in ${year + 1}.`
        : `No payment is recorded for tax year ${year}.`,
    tables: [
      payments,
      createFigureTable(
        projection ? 'Required payments, from the projected full year' : 'Required payments',
        source.plans.map(describeSafeHarbor),
      ),
    ],
  };
}
