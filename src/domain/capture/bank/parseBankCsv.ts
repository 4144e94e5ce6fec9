import { createAccountTypeReader } from './accountType';
import { parseAmountCell } from './amountCells';
import { readBankTable, type BankTable } from './bankTable';
import type { ColumnMapping } from './columnMapping';
import { findRoleIndex } from './columnRoles';
import { getCell } from './csvRecords';
import { findProcessorName, isProcessorTable } from './processors';
import { resolveMapping, type ResolvedMapping } from './resolveMapping';
import { classifyRow, type AccountType, type BankRowKind, type Classification } from './rowKinds';
import { createRowTextReader, type RowText } from './rowText';
import { readTransactions, type SkippedRow } from './transactions';
import type { TransferType } from './transfers';
import type { IsoDate } from '../../dates';
import type { Cents } from '../../money';

export interface BankRow {
  lineNumber: number;
  /** The transaction date, or the posting date where the file has no other. */
  date: IsoDate;
  /** Negative for money out, whatever the bank's sign convention. */
  amountCents: Cents;
  /** The bank's own text. */
  description: string;
  /** The description without notes and reference codes. Rows of one payee often share it. */
  maskedText: string;
  payee: string;
  /** A refund with a negative amount went back to a customer. */
  kind: BankRowKind;
  transferType: TransferType | null;
  isPending: boolean;
  /** A processor's fee, negative when charged. 0 without one. */
  feeCents: Cents;
  /** The part of a sale that was refunded, where the file has no separate row for it. */
  refundedCents: Cents;
}

export interface BankFile extends ResolvedMapping {
  table: BankTable;
  /** True for the export of a payment processor, a marketplace or a wallet. */
  isProcessor: boolean;
  /** Set for a processor or a marketplace, which is the payee of all its rows. */
  processorName: string | null;
  /** True when each `amountCents` already includes its `feeCents`. */
  isNetOfFees: boolean;
  rows: BankRow[];
  skippedRows: SkippedRow[];
}

function hasSameLabels(left: RowText, right: RowText): boolean {
  return (
    left.typeLabel === right.typeLabel &&
    left.categoryLabel === right.categoryLabel &&
    left.accountLabel === right.accountLabel
  );
}

function createClassifier(
  getAccountType: (accountLabel: string) => AccountType,
): (text: RowText, isMoneyIn: boolean) => Classification {
  const results = new Map<string, { text: RowText; isMoneyIn: boolean; result: Classification }>();
  return (text, isMoneyIn) => {
    const { maskedText, typeLabel } = text;
    const cached = results.get(maskedText);
    if (cached?.isMoneyIn === isMoneyIn && hasSameLabels(cached.text, text)) return cached.result;
    const result = classifyRow(
      maskedText,
      typeLabel,
      isMoneyIn,
      getAccountType(text.accountLabel),
      text.categoryLabel,
    );
    results.set(maskedText, { text, isMoneyIn, result });
    return result;
  };
}

/** A plain credit is a refund when the file has a purchase from the same payee for at least as much. */
function markRefunds(rows: readonly BankRow[], candidates: readonly BankRow[]): void {
  if (candidates.length === 0) return;
  const largestPurchases = new Map(candidates.map(({ payee }) => [payee, 0]));
  rows.forEach(({ kind, payee, amountCents }) => {
    if (kind === 'expense' && -amountCents > (largestPurchases.get(payee) ?? Infinity))
      largestPurchases.set(payee, -amountCents);
  });
  candidates.forEach((row) => {
    if (row.amountCents <= largestPurchases.get(row.payee)!) row.kind = 'refund';
  });
}

export function parseBankTable(table: BankTable, givenMapping?: ColumnMapping): BankFile {
  const { mapping, questions } = resolveMapping(table, givenMapping);
  const { transactions, skippedRows } = readTransactions(table, mapping);
  const readText = createRowTextReader(table, mapping.descriptionIndex);
  const texts = transactions.map(({ cells, amountCents }) => readText(cells, amountCents > 0));
  const credits = texts.filter((_text, index) => transactions[index]!.amountCents > 0);
  const isProcessor = isProcessorTable(table);
  const classify = createClassifier(createAccountTypeReader(table, mapping, credits));
  const refundedIndex = findRoleIndex(table.columnNames, 'refunded');

  const refundCandidates: BankRow[] = [];
  const rows = transactions.map((transaction, index) => {
    const text = texts[index]!;
    const { kind, transferType, mayBeRefund } = classify(text, transaction.amountCents > 0);
    const row: BankRow = {
      lineNumber: transaction.lineNumber,
      date: transaction.date,
      amountCents: transaction.amountCents,
      description: text.description,
      maskedText: text.maskedText,
      payee: text.payee,
      kind,
      transferType,
      isPending: transaction.isPending,
      feeCents: transaction.feeCents,
      refundedCents:
        refundedIndex === null ? 0 : (parseAmountCell(getCell(transaction.cells, refundedIndex)) ?? 0),
    };
    if (mayBeRefund) refundCandidates.push(row);
    return row;
  });
  markRefunds(rows, refundCandidates);

  const isNetOfFees = /^net\b|^amount total$/.test(getCell(table.columnNames, mapping.amountIndex));
  const processorName = isProcessor ? findProcessorName(table) : null;
  return { table, mapping, questions, isProcessor, processorName, isNetOfFees, rows, skippedRows };
}

/** Detects the columns unless `mapping` is given. Throws a `BankFileError` for a file that is not a CSV table. */
export function parseBankCsv(bytes: Uint8Array, mapping?: ColumnMapping): BankFile {
  return parseBankTable(readBankTable(bytes), mapping);
}
