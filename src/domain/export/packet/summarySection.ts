import {
  createListTable,
  createNumericColumn,
  createTextColumn,
  type Cover,
  type PacketSource,
  type Row,
  type Section,
  type Table,
} from './document';
import { listPreparerNotes } from './preparerNotes';
import { formatDate, formatInteger, formatMiles, formatMoney, joinDetails } from '../../format';
import { FILING_STATUS_LABELS, VEHICLE_METHOD_LABELS } from '../../ledger/profile';
import type { TaxProfile } from '../../ledger/records';
import type { Cents } from '../../money';
import { negateCents } from '../../tax/figures/figure';
import { DISCLAIMER } from '../../tax/notIncluded';
import { JURISDICTION_LABELS, type PaymentPlan } from '../../tax/quarterlies/installments';

export function createCover({ yearEstimate, today }: PacketSource, names: readonly string[]): Cover {
  const { year, projection, totals, soFar } = yearEstimate;
  return {
    title: projection ? `${year} tax packet, so far` : `${year} tax packet`,
    names: names.map((name) => name.trim()).filter(Boolean),
    caption: joinDetails(
      projection ? 'Year in progress' : `January 1 to December 31, ${year}`,
      `Prepared ${formatDate(today)}`,
      DISCLAIMER,
    ),
    highlights: [
      { label: 'Gross receipts', value: formatMoney(totals.incomeCents) },
      { label: 'Business deductions', value: formatMoney(totals.incomeCents - soFar.netProfitCents) },
      {
        label: soFar.netProfitCents < 0 ? 'Net loss' : 'Net profit',
        value: formatMoney(soFar.netProfitCents),
      },
      { label: 'Business miles', value: formatMiles(totals.miles) },
    ],
  };
}

/** A year in progress has no balance: its tax so far cannot be set against a full year of withholding. */
function createBalanceTable({ plans, yearEstimate: { projection, soFar } }: PacketSource): Table {
  const createRow = (label: string, getAmount: (plan: PaymentPlan) => Cents, style?: Row['style']): Row => ({
    cells: [label, ...plans.map((plan) => formatMoney(getAmount(plan)))],
    style,
  });
  const { federalTaxCents, californiaTaxCents } = soFar.estimate;
  const getTax = (plan: PaymentPlan): Cents =>
    plan.jurisdiction === 'federal' ? federalTaxCents : (californiaTaxCents ?? 0);
  const rows = projection
    ? [createRow('Tax so far', getTax), createRow('Estimated payments made', (plan) => plan.paidCents)]
    : [
        createRow('Tax for the year', getTax),
        createRow('Withholding', (plan) => negateCents(plan.safeHarbor.current.withholdingCents)),
        createRow('Estimated payments', (plan) => negateCents(plan.paidCents)),
        createRow('Balance due, or overpaid if negative', (plan) => plan.balanceCents, 'total'),
      ];
  return {
    columns: [
      createTextColumn('Estimate', 100 - 18 * plans.length),
      ...plans.map((plan) => createNumericColumn(JURISDICTION_LABELS[plan.jurisdiction], 18)),
    ],
    rows,
  };
}

function createProfileTable(profile: TaxProfile): Table {
  const vehicleShare =
    profile.vehicleMethod === 'actualCosts' && `${profile.vehicleBusinessUsePct}% business use`;
  const business = joinDetails(
    profile.isCaliforniaLlc ? 'California single-member LLC' : 'Sole proprietor',
    'Cash method',
    profile.isSpecifiedServiceBusiness && 'Specified service business',
    profile.isTippedOccupation && 'Tipped occupation',
  );
  return {
    title: 'Taxpayer',
    columns: [createTextColumn('', 26), createTextColumn('', 74)],
    rows: [
      ['Filing status', FILING_STATUS_LABELS[profile.filingStatus]],
      ['California resident', profile.isCaliforniaResident ? 'Yes' : 'No. State tax is not included.'],
      ['Qualifying children', formatInteger(profile.qualifyingChildCount)],
      ['Business', business],
      ['Vehicle method', joinDetails(VEHICLE_METHOD_LABELS[profile.vehicleMethod], vehicleShare)],
    ].map((cells) => ({ cells })),
  };
}

/** `laterSections` are numbered from 2, in two columns. */
function createContentsTable(laterSections: readonly Section[]): Table {
  const items = laterSections.map((section, index) => `${index + 2}. ${section.title}`);
  const rowCount = Math.ceil(items.length / 2);
  return {
    title: 'Also in this packet',
    columns: [createTextColumn('', 50), createTextColumn('', 50)],
    rows: items.slice(0, rowCount).map((item, index) => ({ cells: [item, items[rowCount + index] ?? ''] })),
  };
}

export function createSummarySection(source: PacketSource, laterSections: readonly Section[]): Section {
  return {
    title: 'Summary',
    tables: [
      createBalanceTable(source),
      createProfileTable(source.yearEstimate.profile),
      createListTable(listPreparerNotes(source), 'Notes for the preparer'),
      createContentsTable(laterSections),
    ],
  };
}
