// The fields of any record as the user reads them, for showing the two versions of a conflict.
import { formatDate, formatInteger, formatMiles, formatMoney, formatYesNo } from '../format';
import type { Books } from '../ledger/books';
import { getCategory } from '../ledger/categories';
import { getPayerName } from '../ledger/payers';
import { FILING_STATUS_LABELS, VEHICLE_METHOD_LABELS } from '../ledger/profile';
import { PROFILE_AMOUNT_LABELS } from '../ledger/profileForm';
import type { Form1099, Payer, TripPayload } from '../ledger/records';
import { METHOD_LABELS } from '../tax/depreciation/assetForm';
import { JURISDICTION_LABELS } from '../tax/quarterlies/installments';
import { getLineLabel } from '../tax/scheduleCLines';

export interface FieldDifference {
  label: string;
  currentText: string;
  otherText: string;
}

/** Validation has already matched each field name to its type. */
type Formatter = (value: never, books: Books) => string;

const EMPTY_TEXT = 'None';
const FORM_STATUS_LABELS = { notExpected: 'Not expected', expected: 'Expected', received: 'Received' };

const formatPercent: Formatter = (value: number) => `${value}%`;
const formatWord: Formatter = (value: string) => value.charAt(0).toUpperCase() + value.slice(1);
const formatClient: Formatter = (id: string, books) => books.clients.get(id)?.name ?? 'Deleted client';
const formatOdometer: Formatter = ({ start, end }: NonNullable<TripPayload['odometer']>) =>
  `${formatMiles(start)} to ${formatMiles(end)}`;

function createLabelFormatter(labels: Record<string, string>): Formatter {
  return (value: string) => labels[value] ?? value;
}

/** By stored field name, in display order. Fields that the user never edits are absent. */
const FIELDS: Record<string, [label: string, format: Formatter]> = {
  name: ['Name', String],
  kind: ['Type', formatWord],
  entityName: ['Entity', String],
  keyword: ['Keyword', String],
  payee: ['Payee', String],
  payerName: ['Payer', String],
  payerId: ['Payer', (id: string, books) => getPayerName(books.payers, id)],
  fromLabel: ['From', String],
  toLabel: ['To', String],
  amountCents: ['Amount', formatMoney],
  tipsCents: ['Tips', formatMoney],
  costCents: ['Cost', formatMoney],
  ordinaryIncomeCents: ['Ordinary income', formatMoney],
  miles: ['Miles', formatMiles],
  isRoundTrip: ['Round trip', formatYesNo],
  odometer: ['Odometer', formatOdometer],
  date: ['Date', formatDate],
  categoryId: ['Category', (id: string, books) => getCategory(books.categories, id).name],
  lineId: ['Schedule C', getLineLabel],
  clientId: ['Client', formatClient],
  purpose: ['Purpose', String],
  businessUsePct: ['Business use', formatPercent],
  form1099Status: ['Form 1099', createLabelFormatter(FORM_STATUS_LABELS)],
  frequency: ['Repeats', formatWord],
  anchorDate: ['Starts', formatDate],
  isActive: ['Active', formatYesNo],
  placedInService: ['Placed in service', formatDate],
  method: ['Method', createLabelFormatter(METHOD_LABELS)],
  lifeYears: ['Life in years', String],
  s179Cents: ['Section 179', formatMoney],
  retiredOn: ['Retired', formatDate],
  squareFeet: ['Square feet', String],
  monthCount: ['Months used', String],
  year: ['Year', String],
  isSelfEmploymentIncome: ['Self-employment income', formatYesNo],
  taxYear: ['Tax year', String],
  jurisdiction: ['Tax', createLabelFormatter(JURISDICTION_LABELS)],
  quarter: ['Quarter', String],
  filingStatus: ['Filing status', createLabelFormatter(FILING_STATUS_LABELS)],
  isCaliforniaResident: ['Lives in California', formatYesNo],
  vehicleMethod: ['Vehicle method', createLabelFormatter(VEHICLE_METHOD_LABELS)],
  vehicleBusinessUsePct: ['Vehicle business use', formatPercent],
  commutingMiles: ['Commuting miles', formatInteger],
  otherMiles: ['Other miles', formatInteger],
  isAvailableOffDuty: ['Vehicle available after work', formatYesNo],
  hasAnotherVehicle: ['Another vehicle', formatYesNo],
  qualifyingChildCount: ['Children under 17', String],
  isSpecifiedServiceBusiness: ['Specified service business', formatYesNo],
  isTippedOccupation: ['Tipped occupation', formatYesNo],
  isCaliforniaLlc: ['California LLC', formatYesNo],
  isFirstLlcYear: ['LLC formed this year', formatYesNo],
  usesBonusDepreciation: ['Bonus depreciation', formatYesNo],
  ...Object.fromEntries(
    Object.entries(PROFILE_AMOUNT_LABELS).map(([name, label]) => [name, [label, formatMoney]]),
  ),
  arePriorYearBooksComplete: ['Prior year’s books are complete', formatYesNo],
  paymentTarget: [
    'Quarterly target',
    createLabelFormatter({ fullEstimate: 'Full estimate', safeHarbor: 'Safe harbor' }),
  ],
  note: ['Note', String],
  receiptId: ['Receipt', () => 'A photo'],
};

type FlatRecord = Record<string, unknown> & Partial<Pick<Payer, 'forms'>>;

/** Drafts and templates nest fields in `payload`, and profiles in `vehicleUse`. */
function flattenRecord(record: object = {}): FlatRecord {
  const { payload, vehicleUse } = record as { payload?: object; vehicleUse?: object };
  return { ...record, ...payload, ...vehicleUse };
}

function formatForm(form: Form1099 | undefined): string {
  const status = FORM_STATUS_LABELS[form?.status ?? 'notExpected'];
  return typeof form?.amountCents === 'number' ? `${status}, ${formatMoney(form.amountCents)}` : status;
}

function listFormDifferences(
  { forms: currentForms }: FlatRecord,
  { forms: otherForms }: FlatRecord,
): FieldDifference[] {
  return Object.keys({ ...currentForms, ...otherForms })
    .map((year) => ({
      label: `Form 1099 for ${year}`,
      currentText: formatForm(currentForms?.[year]),
      otherText: formatForm(otherForms?.[year]),
    }))
    .filter(({ currentText, otherText }) => currentText !== otherText);
}

/** `currentRecord` is undefined when the record is deleted. Every field that `otherRecord` sets then differs. */
export function listFieldDifferences(
  books: Books,
  currentRecord: object | undefined,
  otherRecord: object,
): FieldDifference[] {
  const [current, other] = [flattenRecord(currentRecord), flattenRecord(otherRecord)];
  const differences = Object.entries(FIELDS).flatMap(([name, [label, format]]) => {
    const [currentText, otherText] = [current[name], other[name]].map((value) =>
      (value ?? '') === '' ? EMPTY_TEXT : format(value as never, books),
    ) as [string, string];
    if (currentText !== otherText) return { label, currentText, otherText };
    const hasTwoReceipts = name === 'receiptId' && current[name] && current[name] !== other[name];
    return hasTwoReceipts ? { label, currentText, otherText: 'Another photo' } : [];
  });
  return [...differences, ...listFormDifferences(current, other)];
}
