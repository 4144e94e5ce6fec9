// Records with defaults, for sample books and tests.
import { toLocalDate, type IsoDate } from '@/domain/dates';
import { createDraft, createExpensePayload, createTripPayload, type NewDraft } from '@/domain/ledger/drafts';
import { resolvePayer } from '@/domain/ledger/payers';
import type {
  Asset,
  EntryDraft,
  EstimatedPayment,
  Expense,
  Income,
  Payer,
  Trip,
  VehicleUse,
} from '@/domain/ledger/records';
import { createAsset } from '@/domain/tax/depreciation/assetForm';

import { createIdGenerator } from '../fakeIds';

const DEFAULT_DATE: IsoDate = '2026-03-02';

const createSequenceId = createIdGenerator('record');

/** As long as a real id, so that stored sizes are realistic. */
function createId(): string {
  return createSequenceId().padStart(36, '0');
}

function createIdentity(date: IsoDate): Pick<Expense, 'id' | 'source' | 'confirmedAt'> {
  return { id: createId(), source: 'manual', confirmedAt: toLocalDate(date).getTime() };
}

export function buildExpense({ date = DEFAULT_DATE, ...values }: Partial<Expense> = {}): Expense {
  return {
    ...createExpensePayload(date),
    ...createIdentity(date),
    payee: 'Staples',
    amountCents: 4500,
    categoryId: 'supplies',
    ...values,
  };
}

export function buildPayer(name: string, forms: Payer['forms'] = {}): Payer {
  return { ...resolvePayer(new Map(), name, 0, null), forms };
}

export const DEFAULT_PAYER = buildPayer('Acme Studio');

export function buildIncome({ date = DEFAULT_DATE, ...values }: Partial<Income> = {}): Income {
  return {
    ...createIdentity(date),
    date,
    amountCents: 100_000,
    tipsCents: 0,
    payerId: DEFAULT_PAYER.id,
    clientId: null,
    note: '',
    importHash: null,
    ...values,
  };
}

export function buildTrip({ date = DEFAULT_DATE, ...values }: Partial<Trip> = {}): Trip {
  return {
    ...createTripPayload(date),
    ...createIdentity(date),
    fromLabel: 'Home',
    toLabel: 'Acme Studio',
    miles: 10,
    purpose: 'Client visit',
    ...values,
  };
}

export function buildDraft(
  newDraft: NewDraft,
  values: Partial<Pick<EntryDraft, 'id' | 'status' | 'createdAt' | 'discardedAt'>> = {},
): EntryDraft {
  return { ...createDraft(createId(), newDraft, toLocalDate(newDraft.payload.date).getTime()), ...values };
}

export function buildExpenseDraft(
  payload: Parameters<typeof createExpensePayload>[1] = {},
  values: Parameters<typeof buildDraft>[1] = {},
): EntryDraft {
  const defaults = { payee: 'Adobe', amountCents: 6999, categoryId: 'software' };
  return buildDraft(
    {
      kind: 'expense',
      source: 'voice',
      payload: createExpensePayload(DEFAULT_DATE, { ...defaults, ...payload }),
    },
    values,
  );
}

export function buildVehicleUse(values: Partial<VehicleUse> = {}): VehicleUse {
  return {
    placedInService: '2024-03-18',
    commutingMiles: 0,
    otherMiles: 6200,
    isAvailableOffDuty: true,
    hasAnotherVehicle: false,
    ...values,
  };
}

export function buildAsset(values: Partial<Asset> = {}): Asset {
  return {
    ...createAsset(createId(), DEFAULT_DATE),
    name: 'Laptop',
    costCents: 1_000_000,
    ...values,
  };
}

export function buildPayment(values: Partial<EstimatedPayment> = {}): EstimatedPayment {
  return {
    id: createId(),
    taxYear: 2026,
    jurisdiction: 'federal',
    quarter: 1,
    date: '2026-04-15',
    amountCents: 100_000,
    ...values,
  };
}
