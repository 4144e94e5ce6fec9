// These types are the stored format. A change to an existing field needs a migration (docs/storage.md).
import type { IsoDate, IsoMonth, Timestamp } from '../dates';
import type { Cents } from '../money';
import type { FilingStatus, Jurisdiction, RecoveryYears } from '../tax/rates/types';
import type { ExpenseLineId } from '../tax/scheduleCLines';

export type EntryKind = 'expense' | 'income' | 'trip';

export type EntrySource = 'manual' | 'voice' | 'scan' | 'csv' | 'template' | 'repeat' | 'reverse';

/** The fields that a draft and its confirmed entry share. */
interface EntryFields {
  date: IsoDate;
  clientId: string | null;
}

interface BankRowFields {
  /** The digest of the bank row that the entry came from. */
  importHash: string | null;
}

interface ConfirmedFields {
  /** Equal to the id of the draft that was confirmed. */
  id: string;
  source: EntrySource;
  confirmedAt: Timestamp;
}

export interface ExpensePayload extends EntryFields, BankRowFields {
  /** Negative for a refund. */
  amountCents: Cents | null;
  payee: string;
  categoryId: string | null;
  businessUsePct: number;
  note: string;
  /** A `MediaStore` id. */
  receiptId: string | null;
}

export interface IncomePayload extends EntryFields, BankRowFields {
  amountCents: Cents | null;
  /** The part of `amountCents` that was tips. */
  tipsCents: Cents;
  payerName: string;
  note: string;
  /** Null leaves the payer's status for the year unchanged. */
  form1099Status: Form1099Status | null;
}

export interface TripPayload extends EntryFields {
  fromLabel: string;
  toLabel: string;
  /** The whole distance, both ways for a round trip, to one decimal. */
  miles: number | null;
  isRoundTrip: boolean;
  odometer: { start: number; end: number } | null;
  purpose: string;
}

export interface Expense extends ExpensePayload, ConfirmedFields {
  amountCents: Cents;
  categoryId: string;
}

export interface Income extends Omit<IncomePayload, 'payerName' | 'form1099Status'>, ConfirmedFields {
  amountCents: Cents;
  payerId: string;
}

export interface Trip extends TripPayload, ConfirmedFields {
  miles: number;
}

/** A proposed entry. Its payload may be incomplete. */
export type EntryProposal =
  | { kind: 'expense'; payload: ExpensePayload }
  | { kind: 'income'; payload: IncomePayload }
  | { kind: 'trip'; payload: TripPayload };

/** What a capture knows besides the payload. */
export interface CaptureDetails {
  /** The transcript, the bank's original description or the template's name. */
  sourceText?: string;
  /** Other plausible totals on a scanned receipt. */
  alternativeAmountsCents?: Cents[];
  /** Set when the user imported a row that was flagged as a duplicate. */
  isPossibleDuplicate?: boolean;
  /** Shared by the drafts of one bank file import. */
  importId?: string;
}

interface DraftFields {
  id: string;
  status: 'pending' | 'confirmed' | 'discarded';
  createdAt: Timestamp;
  discardedAt: Timestamp | null;
}

export type EntryDraft = DraftFields & EntryProposal & CaptureDetails & { source: EntrySource };

/** The copy of a record that lost a merge. Confirming it replaces that record. */
export interface ConflictDraft extends DraftFields {
  kind: 'conflict';
  payload: { [Name in CollectionName]: { collection: Name; record: RecordTypes[Name] } }[CollectionName];
}

export type Draft = EntryDraft | ConflictDraft;

export interface Category {
  id: string;
  name: string;
  lineId: ExpenseLineId;
}

export interface Client {
  id: string;
  name: string;
}

export type Form1099Status = 'notExpected' | 'expected' | 'received';

export interface Form1099 {
  status: Form1099Status;
  /** The amount printed on a received form. */
  amountCents: Cents | null;
}

export interface Payer {
  id: string;
  name: string;
  /** Keyed by year. */
  forms: Partial<Record<string, Form1099>>;
}

export interface KeywordRule {
  id: string;
  keyword: string;
  categoryId: string;
}

export type TemplateFrequency = 'weekly' | 'monthly' | 'quarterly';

export type Template = EntryProposal & {
  id: string;
  name: string;
  frequency: TemplateFrequency;
  /** The first occurrence. Later ones count from it, so January 31 leads to February 28 and March 31. */
  anchorDate: IsoDate;
  nextDate: IsoDate;
  isActive: boolean;
};

export type DepreciationMethod = 'MACRS' | 'SL' | 'S179';

export interface Asset {
  id: string;
  name: string;
  costCents: Cents;
  placedInService: IsoDate;
  /** Under `S179`, the basis that is not elected is depreciated by MACRS. */
  method: DepreciationMethod;
  lifeYears: RecoveryYears;
  businessUsePct: number;
  s179Cents: Cents;
  retiredOn: IsoDate | null;
  receiptId: string | null;
}

export interface HomeOffice {
  /** The year, as text. */
  id: string;
  squareFeet: number;
  monthCount: number;
}

export interface K1 {
  id: string;
  year: number;
  entityName: string;
  /** Negative for a loss. */
  ordinaryIncomeCents: Cents;
  isSelfEmploymentIncome: boolean;
}

export type Quarter = 1 | 2 | 3 | 4;

export interface EstimatedPayment {
  id: string;
  taxYear: number;
  jurisdiction: Jurisdiction;
  quarter: Quarter;
  date: IsoDate;
  amountCents: Cents;
}

export type VehicleMethod = 'standardMileage' | 'actualCosts';

export type PaymentTarget = 'fullEstimate' | 'safeHarbor';

/** The answers to Schedule C, Part IV that the trips do not supply. They change no tax figure. */
export interface VehicleUse {
  placedInService: IsoDate;
  commutingMiles: number;
  otherMiles: number;
  isAvailableOffDuty: boolean;
  hasAnotherVehicle: boolean;
}

export interface TaxProfile {
  /** The year, as text. */
  id: string;
  filingStatus: FilingStatus;
  isCaliforniaResident: boolean;
  vehicleMethod: VehicleMethod;
  /** Business miles as a share of all miles. Used under `actualCosts`. */
  vehicleBusinessUsePct: number;
  /** Absent until the user answers. */
  vehicleUse?: VehicleUse;
  qualifyingChildCount: number;
  isSpecifiedServiceBusiness: boolean;
  isTippedOccupation: boolean;
  isCaliforniaLlc: boolean;
  isFirstLlcYear: boolean;
  usesBonusDepreciation: boolean;
  w2WagesCents: Cents;
  spouseW2WagesCents: Cents;
  federalWithholdingCents: Cents;
  californiaWithholdingCents: Cents;
  healthInsuranceCents: Cents;
  retirementCents: Cents;
  /** For the four prior-year amounts, null is unknown, not zero. */
  priorYearTaxCents: Cents | null;
  priorYearAgiCents: Cents | null;
  californiaPriorYearTaxCents: Cents | null;
  californiaPriorYearAgiCents: Cents | null;
  /** Whether prior-year books that start after March hold the whole year. Null until the user answers. */
  arePriorYearBooksComplete: boolean | null;
  /** Replaces the projected profit before depreciation and the home office. */
  expectedProfitCents: Cents | null;
  paymentTarget: PaymentTarget;
}

export interface UsageCounter {
  id: IsoMonth;
  expensesConfirmed: number;
  voiceCaptures: number;
}

export interface RecordTypes {
  expenses: Expense;
  income: Income;
  trips: Trip;
  drafts: Draft;
  categories: Category;
  keywordRules: KeywordRule;
  clients: Client;
  payers: Payer;
  templates: Template;
  assets: Asset;
  homeOffice: HomeOffice;
  k1: K1;
  payments: EstimatedPayment;
  profile: TaxProfile;
  counters: UsageCounter;
}

export type CollectionName = keyof RecordTypes;
