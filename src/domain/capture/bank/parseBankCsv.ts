import { detectAccountType } from './accountType';
import { parseAmountCell } from './amountCells';
import { readBankTable, type BankTable } from './bankTable';
import type { ColumnMapping } from './columnMapping';
import { findRoleIndex } from './columnRoles';
import { getCell } from './csvRecords';
import { resolveMapping, type ResolvedMapping } from './resolveMapping';
import { classifyRow, type AccountType, type BankRowKind, type Classification } from './rowKinds';
import { createRowTextReader, findCardProcessorName, type RowText } from './rowText';
import { readTransactions, type SkippedRow, type Transaction } from './transactions';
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
  accountType: AccountType;
  /** Set for a card processor, which is the payee of all its rows. */
  processorName: string | null;
  /** True when each `amountCents` already includes its `feeCents`. */
  isNetOfFees: boolean;
  rows: BankRow[];
  skippedRows: SkippedRow[];
}

function createClassifier(accountType: AccountType): (text: RowText, amountCents: Cents) => Classification {
  const results = new Map<string, { typeLabel: string; isMoneyIn: boolean; result: Classification }>();
  return ({ maskedText, typeLabel }, amountCents) => {
    const key = accountType === 'processor' && typeLabel ? typeLabel : maskedText;
    const isMoneyIn = amountCents > 0;
    const cached = results.get(key);
    if (cached?.typeLabel === typeLabel && cached.isMoneyIn === isMoneyIn) return cached.result;
    const result = classifyRow(maskedText, typeLabel, isMoneyIn, accountType);
    results.set(key, { typeLabel, isMoneyIn, result });
    return result;
  };
}

/** Processors write a fee with either sign. It is a charge unless the net amount shows that it was returned. */
function readFee({ cells, amountCents }: Transaction, feeIndex: number, netIndex: number | null): Cents {
  const feeCents = Math.abs(parseAmountCell(getCell(cells, feeIndex)) ?? 0);
  return parseAmountCell(getCell(cells, netIndex)) === amountCents + feeCents ? feeCents : 0 - feeCents;
}

/** A plain credit is a refund when the file has a purchase from the same payee for at least as much. */
function markRefunds(rows: readonly BankRow[], candidates: readonly BankRow[]): void {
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
  const creditTexts = texts.filter((_text, index) => transactions[index]!.amountCents > 0);
  const accountType = detectAccountType(
    table,
    mapping,
    creditTexts.map((text) => text.maskedText),
  );
  const classify = createClassifier(accountType);
  const netIndex = findRoleIndex(table.columnNames, 'net');
  const refundedIndex = findRoleIndex(table.columnNames, 'refunded');

  const refundCandidates: BankRow[] = [];
  const rows = transactions.map((transaction, index) => {
    const text = texts[index]!;
    const { kind, transferType, mayBeRefund } = classify(text, transaction.amountCents);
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
      feeCents: mapping.feeIndex === null ? 0 : readFee(transaction, mapping.feeIndex, netIndex),
      refundedCents:
        refundedIndex === null ? 0 : (parseAmountCell(getCell(transaction.cells, refundedIndex)) ?? 0),
    };
    if (mayBeRefund) refundCandidates.push(row);
    return row;
  });
  markRefunds(rows, refundCandidates);

  const isNetOfFees = /^net\b|^amount total$/.test(getCell(table.columnNames, mapping.amountIndex));
  const processorName = accountType === 'processor' ? findCardProcessorName(table) : null;
  return { table, mapping, questions, accountType, processorName, isNetOfFees, rows, skippedRows };
}

/** Detects the columns unless `mapping` is given. Throws a `BankFileError` for a file that is not a CSV table. */
export function parseBankCsv(bytes: Uint8Array, mapping?: ColumnMapping): BankFile {
  return parseBankTable(readBankTable(bytes), mapping);
}
