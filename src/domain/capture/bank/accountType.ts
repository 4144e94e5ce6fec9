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
  if (hasRole(columnNames, 'balance', 'checkNumber')) return 'bank';
  if (hasRole(columnNames, 'cardDetail')) return 'card';
  if (sampleRows.some((cells) => BANK_WORDING.test(cells.join(' ')))) return 'bank';
  const hasPostingDate = listRoleIndexes(columnNames, 'date').length > 1;
  const hasCardColumns =
    hasPostingDate && hasRole(columnNames, 'category') && !hasRole(columnNames, 'status');
  return hasCardColumns || mapping.isSignReversed ? 'card' : 'bank';
}
