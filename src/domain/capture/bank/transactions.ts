// Reads each record of a table as a transaction, or gives the reason why it is not one.
import { alignCells } from './alignCells';
import { isBlankCell } from './amountCells';
import { createAmountReader, type AmountFailure } from './amountReader';
import { listSampleValues, scoreHeader, type BankTable } from './bankTable';
import type { ColumnMapping } from './columnMapping';
import { findRoleIndex, listRoleIndexes, normalizeColumnName } from './columnRoles';
import { getCell, hasDateAndAmount, hasText, type CsvRecord } from './csvRecords';
import { parseDateColumnCell, removeTime } from './dateCells';
import { createFeeReader } from './feeReader';
import { memoizeByText } from './memoizeByText';
import { isProcessorTable } from './processors';
import type { IsoDate } from '../../dates';
import { MAX_AMOUNT_CENTS, type Cents } from '../../money';

export type SkipReason =
  | AmountFailure
  | 'invalidDate'
  | 'amountOverLimit'
  | 'foreignCurrency'
  | 'extraCells'
  | 'otherTable'
  | 'failed'
  | 'noMoneyMoved'
  | 'summary';

export interface SkippedRow {
  lineNumber: number;
  reason: SkipReason;
  /** The record's non-blank cells. */
  text: string;
}

export interface Transaction extends CsvRecord {
  date: IsoDate;
  /** Negative for money out. */
  amountCents: Cents;
  /** Negative when charged. */
  feeCents: Cents;
  isPending: boolean;
}

const MAX_SKIPPED_TEXT_LENGTH = 200;

const FAILED_STATUS =
  /fail|denied|declin|cancel|void|revert|reject|expired|blocked|removed|incomplete|insufficient|requires.pay/i;
/** A processor lists the reversal as a second row, so there the original still counts. */
const REVERSED_STATUS = /^(?:reversed|returned)$/i;
const PENDING_STATUS = /pending|processing|uncleared|scheduled/i;

// Anchored at both ends, because TOTAL WINE and NEW BALANCE are merchants.
const SUMMARY_LABEL =
  /^\s*(?:(?:beginning|opening|starting|ending|closing|previous|daily|available|current|ledger|statement) (?:\w+ )?balance(?: (?:as of|on) .*)?|balance(?: \w+)? forward|balance|(?:grand |sub ?)?totals?(?: (?:credits|debits|deposits|withdrawals|amount))?)\W*$/;

/** True for a row that may be a transaction, as opposed to a total or a failed payment. */
export function isUnreadable({ reason }: SkippedRow): boolean {
  return reason !== 'summary' && reason !== 'failed' && reason !== 'noMoneyMoved';
}

function isOverLimit(cents: Cents): boolean {
  return cents > MAX_AMOUNT_CENTS || cents < -MAX_AMOUNT_CENTS;
}

function isSummaryLabel(cell: string): boolean {
  const text = cell.toLowerCase();
  return (text.includes('balance') || text.includes('total')) && SUMMARY_LABEL.test(text);
}

function mentionsTotal(cells: readonly string[]): boolean {
  return cells.some((cell) => /^\s*(?:\w+ ){0,2}(?:(?:sub)?totals?|sum|balance)\b/i.test(cell));
}

function createTransactionReader(
  table: BankTable,
  mapping: ColumnMapping,
): (record: CsvRecord) => Transaction | SkipReason {
  const { columnNames, columnCount } = table;
  const { dateIndex, descriptionIndex } = mapping;
  const postingDateIndex = listRoleIndexes(columnNames, 'date').find((index) => index !== dateIndex) ?? null;
  const statusIndex = findRoleIndex(columnNames, 'status');
  const currencyIndex = findRoleIndex(columnNames, 'currency');
  const balanceImpactIndex = findRoleIndex(columnNames, 'balanceImpact');
  const readAmount = createAmountReader(table, mapping);
  const readFee = createFeeReader(table, mapping);
  const parseDate = memoizeByText((cell) => parseDateColumnCell(cell, mapping.dateOrder));
  // Without its time a cell is a better cache key.
  const hasTimes = listSampleValues(table, dateIndex).some((cell) => cell.includes(':'));
  const isProcessor = isProcessorTable(table);
  const isFailed = memoizeByText(
    (status) => FAILED_STATUS.test(status) || (!isProcessor && REVERSED_STATUS.test(status)),
  );
  const isPendingStatus = memoizeByText((status) => PENDING_STATUS.test(status));
  const isDollars = memoizeByText(
    (currency) => isBlankCell(currency) || /^\s*(?:usd|us ?\$|us dollars?)\s*$/i.test(currency),
  );

  function readDate(cells: string[]): IsoDate | null {
    const cell = getCell(cells, dateIndex);
    const date = parseDate(hasTimes ? removeTime(cell) : cell);
    return date === null && isBlankCell(cell) ? parseDate(getCell(cells, postingDateIndex)) : date;
  }

  function explainUndatedRecord(cells: string[]): SkipReason {
    const amount = readAmount(cells);
    const dateCell = getCell(cells, dateIndex);
    if (/^\s*\d+[-/.]\d/.test(dateCell) && amount !== 'missingAmount') return 'invalidDate';
    if (mentionsTotal(cells) || cells.filter((cell) => !isBlankCell(cell)).length < 2) return 'summary';
    return typeof amount === 'number' || hasDateAndAmount(cells) ? 'invalidDate' : 'summary';
  }

  return ({ lineNumber, cells: rawCells }) => {
    const cells = rawCells.length > columnCount ? alignCells(rawCells, columnCount, mapping) : rawCells;
    const date = readDate(cells ?? rawCells);
    if (date === null) return explainUndatedRecord(rawCells);
    if (cells === null) return 'extraCells';
    if (isSummaryLabel(getCell(cells, descriptionIndex))) return 'summary';
    const status = getCell(cells, statusIndex);
    if (status !== '' && isFailed(status)) return 'failed';
    const amount = readAmount(cells);
    if (typeof amount !== 'number') return amount;
    const feeCents = readFee(cells, amount);
    if (feeCents === null) return 'invalidAmount';
    if (isOverLimit(amount) || isOverLimit(feeCents)) return 'amountOverLimit';
    if (amount === 0 && feeCents === 0) return 'noMoneyMoved';
    if (balanceImpactIndex !== null && /memo/i.test(getCell(cells, balanceImpactIndex)))
      return 'noMoneyMoved';
    if (currencyIndex !== null && !isDollars(getCell(cells, currencyIndex))) return 'foreignCurrency';
    const isPending =
      status === '' ? getCell(cells, dateIndex).startsWith('PENDING') : isPendingStatus(status);
    const amountCents = mapping.isSignReversed ? 0 - amount : amount;
    return { lineNumber, cells, date, amountCents, feeCents, isPending };
  };
}

function createSkippedRow({ lineNumber, cells }: CsvRecord, reason: SkipReason): SkippedRow {
  const text = cells.filter(hasText).join(', ');
  return { lineNumber, reason, text: text.slice(0, MAX_SKIPPED_TEXT_LENGTH).replace(/\s+/g, ' ').trim() };
}

function explainRecordOutsideTable({ cells }: CsvRecord): SkipReason {
  return hasDateAndAmount(cells) && !mentionsTotal(cells) ? 'otherTable' : 'summary';
}

/** Every record of the file but the header is in exactly one of the two lists, in file order. */
export function readTransactions(
  table: BankTable,
  mapping: ColumnMapping,
): { transactions: Transaction[]; skippedRows: SkippedRow[] } {
  const readTransaction = createTransactionReader(table, mapping);
  const transactions: Transaction[] = [];
  const skippedRows = table.preamble.map((record) =>
    createSkippedRow(record, explainRecordOutsideTable(record)),
  );
  let isInTable = true;
  table.records.forEach((record) => {
    const result = isInTable ? readTransaction(record) : explainRecordOutsideTable(record);
    if (typeof result !== 'string') {
      transactions.push(result);
      return;
    }
    skippedRows.push(createSkippedRow(record, result));
    // Below another header the columns have other meanings.
    if (scoreHeader(record.cells) > 0)
      isInTable = record.cells.map(normalizeColumnName).join() === table.columnNames.join();
  });
  return { transactions, skippedRows };
}
