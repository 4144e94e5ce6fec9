// Structural checks for records that come from outside this phone: the cloud or a backup file.
// These are plain predicates because a schema library is too slow for tens of thousands of records.
import { isIsoDate } from '../dates';
import type { RemoteVersion, Version } from './envelope';
import { COLLECTION_NAMES } from '../ledger/books';
import type {
  CaptureDetails,
  CollectionName,
  ExpensePayload,
  Form1099,
  IncomePayload,
  RecordTypes,
  TripPayload,
  VehicleUse,
} from '../ledger/records';
import { FILING_STATUSES, RECOVERY_YEARS } from '../tax/rates/types';
import { EXPENSE_LINE_IDS } from '../tax/scheduleCLines';

type Predicate = (value: unknown) => boolean;
type Shape<Type> = Record<Exclude<keyof Type, 'id'>, Predicate>;

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
const isText: Predicate = (value) => typeof value === 'string';
const isBoolean: Predicate = (value) => typeof value === 'boolean';
const isInteger: Predicate = Number.isSafeInteger;
const isNumber: Predicate = Number.isFinite;
const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const LAST_DAY_OF_EVERY_MONTH = '28';
// Parsing is slow, so only a day that some months lack is parsed.
const isDate: Predicate = (value) =>
  typeof value === 'string' &&
  DATE_PATTERN.test(value) &&
  (value.slice(8) <= LAST_DAY_OF_EVERY_MONTH || isIsoDate(value));
const isCount: Predicate = (value) => isInteger(value) && (value as number) >= 0;
const isPercent: Predicate = (value) => isCount(value) && (value as number) <= 100;

/** Ids that Firestore rejects, and `__proto__`, which cannot be a key of a shard. */
const UNUSABLE_ID_PATTERN = /^\.{0,2}$|^__.*__$|\//;

const PERIOD_ID_PATTERNS: Partial<Record<CollectionName, RegExp>> = {
  profile: /^\d{4}$/,
  homeOffice: /^\d{4}$/,
  counters: /^\d{4}-\d{2}$/,
};

function allowNull(predicate: Predicate): Predicate {
  return (value) => value === null || predicate(value);
}

function allowUndefined(predicate: Predicate): Predicate {
  return (value) => value === undefined || predicate(value);
}

function matchOneOf(...allowedValues: unknown[]): Predicate {
  return (value) => allowedValues.includes(value);
}

/** Extra fields are allowed, so a record from a later release keeps them. */
function matchShape<Type>(shape: Shape<Type>): Predicate {
  const fields = Object.entries<Predicate>(shape);
  return (value) => isObject(value) && fields.every(([name, predicate]) => predicate(value[name]));
}

const isFormStatus = matchOneOf('notExpected', 'expected', 'received');
const isForm = matchShape<Form1099>({ status: isFormStatus, amountCents: allowNull(isInteger) });
const ENTRY_FIELDS = { date: isDate, clientId: allowNull(isText) };
const MONEY_FIELDS = {
  ...ENTRY_FIELDS,
  amountCents: allowNull(isInteger),
  note: isText,
  importHash: allowNull(isText),
};
const CONFIRMED_FIELDS = {
  source: matchOneOf('manual', 'voice', 'scan', 'csv', 'template', 'repeat', 'reverse'),
  confirmedAt: isInteger,
};

const EXPENSE_FIELDS: Shape<ExpensePayload> = {
  ...MONEY_FIELDS,
  payee: isText,
  categoryId: allowNull(isText),
  businessUsePct: isPercent,
  receiptId: allowNull(isText),
};

const TRIP_FIELDS: Shape<TripPayload> = {
  ...ENTRY_FIELDS,
  fromLabel: isText,
  toLabel: isText,
  miles: allowNull(isNumber),
  isRoundTrip: isBoolean,
  odometer: allowNull(matchShape<{ start: number; end: number }>({ start: isNumber, end: isNumber })),
  purpose: isText,
};

const PAYLOAD_PREDICATES = new Map<unknown, Predicate>([
  ['expense', matchShape<ExpensePayload>(EXPENSE_FIELDS)],
  ['trip', matchShape<TripPayload>(TRIP_FIELDS)],
  [
    'income',
    matchShape<IncomePayload>({
      ...MONEY_FIELDS,
      tipsCents: isInteger,
      payerName: isText,
      form1099Status: allowNull(isFormStatus),
    }),
  ],
]);

const isProposal: Predicate = (value) =>
  isObject(value) && (PAYLOAD_PREDICATES.get(value.kind)?.(value.payload) ?? false);

const hasDraftFields = matchShape<{ status: string; createdAt: number; discardedAt: number }>({
  status: matchOneOf('pending', 'confirmed', 'discarded'),
  createdAt: isInteger,
  discardedAt: allowNull(isInteger),
});

const hasCaptureDetails = matchShape<CaptureDetails>({
  sourceText: allowUndefined(isText),
  alternativeAmountsCents: allowUndefined((value) => Array.isArray(value) && value.every(isInteger)),
  isPossibleDuplicate: allowUndefined(isBoolean),
  importId: allowUndefined(isText),
});

function isDraft(value: unknown): boolean {
  if (!isObject(value) || !hasDraftFields(value)) return false;
  if (value.kind !== 'conflict') {
    return isProposal(value) && hasCaptureDetails(value) && CONFIRMED_FIELDS.source(value.source);
  }
  const { payload } = value;
  return (
    isObject(payload) &&
    isCollectionName(payload.collection) &&
    isObject(payload.record) &&
    payload.record.kind !== 'conflict' &&
    isValidRecord(payload.collection, payload.record)
  );
}

const hasTemplateFields = matchShape<Omit<RecordTypes['templates'], 'kind' | 'payload'>>({
  name: isText,
  frequency: matchOneOf('weekly', 'monthly', 'quarterly'),
  anchorDate: isDate,
  nextDate: isDate,
  isActive: isBoolean,
});

const isVehicleUse = matchShape<VehicleUse>({
  placedInService: isDate,
  commutingMiles: isCount,
  otherMiles: isCount,
  isAvailableOffDuty: isBoolean,
  hasAnotherVehicle: isBoolean,
});

const RECORD_PREDICATES: Record<CollectionName, Predicate> = {
  expenses: matchShape<RecordTypes['expenses']>({
    ...EXPENSE_FIELDS,
    ...CONFIRMED_FIELDS,
    amountCents: isInteger,
    categoryId: isText,
  }),
  income: matchShape<RecordTypes['income']>({
    ...MONEY_FIELDS,
    ...CONFIRMED_FIELDS,
    amountCents: isInteger,
    tipsCents: isInteger,
    payerId: isText,
  }),
  trips: matchShape<RecordTypes['trips']>({ ...TRIP_FIELDS, ...CONFIRMED_FIELDS, miles: isNumber }),
  drafts: isDraft,
  categories: matchShape<RecordTypes['categories']>({
    name: isText,
    lineId: matchOneOf(...EXPENSE_LINE_IDS),
  }),
  keywordRules: matchShape<RecordTypes['keywordRules']>({ keyword: isText, categoryId: isText }),
  clients: matchShape<RecordTypes['clients']>({ name: isText }),
  payers: matchShape<RecordTypes['payers']>({
    name: isText,
    forms: (value) => isObject(value) && Object.values(value).every(isForm),
  }),
  templates: (value) => isProposal(value) && hasTemplateFields(value),
  assets: matchShape<RecordTypes['assets']>({
    name: isText,
    costCents: isInteger,
    placedInService: isDate,
    method: matchOneOf('MACRS', 'SL', 'S179'),
    lifeYears: matchOneOf(...RECOVERY_YEARS),
    businessUsePct: isPercent,
    s179Cents: isInteger,
    retiredOn: allowNull(isDate),
    receiptId: allowNull(isText),
  }),
  homeOffice: matchShape<RecordTypes['homeOffice']>({ squareFeet: isCount, monthCount: isCount }),
  k1: matchShape<RecordTypes['k1']>({
    year: isInteger,
    entityName: isText,
    ordinaryIncomeCents: isInteger,
    isSelfEmploymentIncome: isBoolean,
  }),
  payments: matchShape<RecordTypes['payments']>({
    taxYear: isInteger,
    jurisdiction: matchOneOf('federal', 'california'),
    quarter: matchOneOf(1, 2, 3, 4),
    date: isDate,
    amountCents: isInteger,
  }),
  profile: matchShape<RecordTypes['profile']>({
    filingStatus: matchOneOf(...FILING_STATUSES),
    isCaliforniaResident: isBoolean,
    vehicleMethod: matchOneOf('standardMileage', 'actualCosts'),
    vehicleBusinessUsePct: isPercent,
    vehicleUse: allowUndefined(isVehicleUse),
    qualifyingChildCount: isCount,
    isSpecifiedServiceBusiness: isBoolean,
    isTippedOccupation: isBoolean,
    isCaliforniaLlc: isBoolean,
    isFirstLlcYear: isBoolean,
    usesBonusDepreciation: isBoolean,
    w2WagesCents: isInteger,
    spouseW2WagesCents: isInteger,
    federalWithholdingCents: isInteger,
    californiaWithholdingCents: isInteger,
    healthInsuranceCents: isInteger,
    retirementCents: isInteger,
    priorYearTaxCents: allowNull(isInteger),
    priorYearAgiCents: allowNull(isInteger),
    californiaPriorYearTaxCents: allowNull(isInteger),
    californiaPriorYearAgiCents: allowNull(isInteger),
    arePriorYearBooksComplete: allowNull(isBoolean),
    expectedProfitCents: allowNull(isInteger),
    paymentTarget: matchOneOf('fullEstimate', 'safeHarbor'),
  }),
  counters: matchShape<RecordTypes['counters']>({ expensesConfirmed: isCount, voiceCaptures: isCount }),
};

export function isCollectionName(value: unknown): value is CollectionName {
  return COLLECTION_NAMES.includes(value as CollectionName);
}

function isValidId(collection: CollectionName, id: unknown): boolean {
  return (
    typeof id === 'string' && (PERIOD_ID_PATTERNS[collection]?.test(id) ?? !UNUSABLE_ID_PATTERN.test(id))
  );
}

function isValidRecord(collection: CollectionName, value: unknown): boolean {
  return isObject(value) && isValidId(collection, value.id) && RECORD_PREDICATES[collection](value);
}

const hasVersionFields = matchShape<Version>({
  data: isObject,
  deleted: isBoolean,
  updatedAt: isInteger,
  changeIds: (value) => Array.isArray(value) && value.length > 0 && value.every(isText),
});

/** Whether `value` is a tombstone or a well-formed version of the record `collection/id`. */
export function isValidVersion(collection: CollectionName, id: string, value: unknown): value is Version {
  if (!hasVersionFields(value)) return false;
  const { data, deleted } = value as Version;
  if (deleted) return isValidId(collection, id);
  return isValidRecord(collection, data) && (data as { id: string }).id === id;
}

export function isValidRemoteVersion(
  collection: CollectionName,
  id: string,
  value: unknown,
): value is RemoteVersion {
  return isValidVersion(collection, id, value) && isInteger((value as RemoteVersion).sequence);
}
