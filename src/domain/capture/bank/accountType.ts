import type { BankTable } from './bankTable';
import type { ColumnMapping } from './columnMapping';
import { hasRole, listRoleIndexes } from './columnRoles';
import { isProcessorTable } from './detectColumns';
import type { AccountType } from './rowKinds';
import { isCardPaymentCredit } from './transfers';

const BANK_CREDIT = /deposit(?!.*transfer)|direct dep|payroll|payout|zelle|invoice/;
const BANK_WORDING = /debit card|check ?card|withdrawal|zelle|\b(?:pos|ach|atm)\b/i;

/** `creditTexts` are the descriptions of the rows with money in. */
export function detectAccountType(
  table: BankTable,
  mapping: ColumnMapping,
  creditTexts: readonly string[],
): AccountType {
  if (isProcessorTable(table)) return 'processor';
  const { columnNames, sampleRows } = table;
  const texts = [...new Set(creditTexts)].map((text) => text.toLowerCase());
  if (texts.some((text) => BANK_CREDIT.test(text))) return 'bank';
  if (texts.some(isCardPaymentCredit)) return 'card';
  if (hasRole(columnNames, 'checkNumber')) return 'bank';
  const hasBalance = hasRole(columnNames, 'balance');
  if (hasRole(columnNames, 'cardDetail') && (mapping.isSignReversed || !hasBalance)) return 'card';
  if (hasBalance || sampleRows.some((cells) => BANK_WORDING.test(cells.join(' ')))) return 'bank';
  if (mapping.isSignReversed) return 'card';
  const hasPostingDate = listRoleIndexes(columnNames, 'date').length > 1 && !hasRole(columnNames, 'status');
  const hasBarePayment = texts.some((text) => /^payment(?: received)?$/.test(text));
  return hasRole(columnNames, 'category') && (hasPostingDate || hasBarePayment) ? 'card' : 'bank';
}
