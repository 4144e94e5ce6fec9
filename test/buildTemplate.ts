import { createExpensePayload } from '@/domain/ledger/drafts';

/** An active monthly expense whose first and next date is `anchorDate`. */
export function buildTemplate({ anchorDate = '2027-01-11', ...values } = {}) {
  return {
    id: 'adobe',
    name: 'Creative Cloud',
    kind: 'expense',
    payload: createExpensePayload(anchorDate, { payee: 'Adobe', amountCents: 6999, categoryId: 'software' }),
    frequency: 'monthly',
    anchorDate,
    nextDate: anchorDate,
    isActive: true,
    ...values,
  };
}
