// Decides whether rows come from a bank account or a credit card, which gives a credit another meaning.
import { hasNegativeCredits } from './amountReader';
import type { BankTable } from './bankTable';
import type { ColumnMapping } from './columnMapping';
import { hasRole, listRoleIndexes } from './columnRoles';
import { memoizeByText } from './memoizeByText';
import { isProcessorTable } from './processors';
import type { AccountType } from './rowKinds';
import type { RowText } from './rowText';
import { isCardPaymentCredit, PAYMENT_WORD } from './transfers';
import { groupByKey } from '../../groupByKey';

const BANK_LABEL = /checking|savings|debit|money market|depository|^(?:cash|bank)\b(?! of| ?back| rewards)/i;
const CARD_LABEL = /\bcredit\b(?! union)|card\b|\bvisa\b|\bamex\b/i;

const BANK_CREDIT = /(?<!security )deposit(?!.*(?:transfer|refund))|direct dep|payroll|payout|zelle|invoice/;
const BANK_WORDING = /debit card|check ?card|withdrawal|zelle|\b(?:pos|atm)\b|\bach\b(?! (?:pay|pmt))/i;
const CARD_WORDING = /(?:interest|finance) charge|purchase interest|annual (?:\w+ )?fee|(?:^|,)sale(?:,|$)/i;

/** A payment that names no payer. */
const ANONYMOUS_PAYMENT = new RegExp(
  `^(?:(?:online|mobile|internet|web|phone|electronic|automatic|auto|ach|card|received|${PAYMENT_WORD})\\W*)+$`,
);

/** `creditTexts` are the descriptions of the account's rows with money in. */
function detectAccountType(table: BankTable, mapping: ColumnMapping, creditTexts: string[]): AccountType {
  const { columnNames, sampleRows } = table;
  const hasWording = (pattern: RegExp): boolean => sampleRows.some((cells) => pattern.test(cells.join()));
  const texts = [...new Set(creditTexts)].map((text) => text.toLowerCase());
  if (texts.some((text) => BANK_CREDIT.test(text))) return 'bank';
  if (texts.some(isCardPaymentCredit) || hasNegativeCredits(table, mapping)) return 'card';
  if (hasRole(columnNames, 'checkNumber')) return 'bank';
  const hasBalance = hasRole(columnNames, 'balance');
  if (hasRole(columnNames, 'cardDetail') && (mapping.isSignReversed || !hasBalance)) return 'card';
  if (hasWording(BANK_WORDING)) return 'bank';
  if (mapping.isSignReversed || hasWording(CARD_WORDING)) return 'card';
  if (hasBalance) return 'bank';
  if (texts.some((text) => ANONYMOUS_PAYMENT.test(text))) return 'card';
  const hasPostingDate = listRoleIndexes(columnNames, 'date').length > 1 && !hasRole(columnNames, 'status');
  return hasRole(columnNames, 'category') && hasPostingDate ? 'card' : 'bank';
}

/**
 * Returns the type of the account with a given `RowText.accountLabel`, since one file may list several
 * accounts. `credits` are the rows with money in.
 */
export function createAccountTypeReader(
  table: BankTable,
  mapping: ColumnMapping,
  credits: readonly RowText[],
): (accountLabel: string) => AccountType {
  if (isProcessorTable(table)) return () => 'processor';
  const creditsByAccount = groupByKey(credits, (credit) => credit.accountLabel);
  return memoizeByText((accountLabel) => {
    if (BANK_LABEL.test(accountLabel)) return 'bank';
    if (CARD_LABEL.test(accountLabel)) return 'card';
    const creditTexts = (creditsByAccount.get(accountLabel) ?? []).map((credit) => credit.maskedText);
    return detectAccountType(table, mapping, creditTexts);
  });
}
