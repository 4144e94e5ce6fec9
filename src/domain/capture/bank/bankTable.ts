import { isBlankCell, isMoneyCell } from './amountCells';
import { BankFileError, MAX_BANK_ROW_COUNT } from './bankFileError';
import { hasRole, normalizeColumnName } from './columnRoles';
import { getCell, hasDateAndAmount, hasText, splitCsvRecords, type CsvRecord } from './csvRecords';
import { isDateCell } from './dateCells';
import { decodeBankFile } from './decodeBankFile';
import { computeDigest } from '../../hash';
import { memoizeByIdentity } from '../../memoize';

/** A file's records, before any column has a meaning. */
export interface BankTable {
  /** The records above the header. */
  preamble: CsvRecord[];
  /** Empty for a file without a header. */
  header: string[];
  /** The normalized `header`. */
  columnNames: string[];
  records: CsvRecord[];
  columnCount: number;
  /** The trimmed cells of some of `records`, spread over the file, for detection. */
  sampleRows: string[][];
  /** Equal for two files with the same header or, without one, the same column types. */
  layoutKey: string;
}

const MAX_PREAMBLE_RECORD_COUNT = 60;
const SAMPLE_ROW_COUNT = 40;
const MAX_COLUMN_COUNT = 200;

function isLabelRecord(cells: readonly string[]): boolean {
  return cells.filter(hasText).length > 1 && !cells.some(isDateCell) && !cells.some(isMoneyCell);
}

/** Returns 0 unless `cells` names a date and an amount column, and 2 when it also names a description. */
export function scoreHeader(cells: readonly string[]): number {
  if (!isLabelRecord(cells)) return 0;
  const names = cells.map(normalizeColumnName);
  if (!hasRole(names, 'date') || !hasRole(names, 'amount', 'debit', 'credit')) return 0;
  return hasRole(names, 'description', 'counterparty', 'memo', 'note') ? 2 : 1;
}

/** A header with unknown names is the label record above the first transaction. Returns -1 without one. */
function findHeaderIndex(records: readonly CsvRecord[]): number {
  const candidates = records.slice(0, MAX_PREAMBLE_RECORD_COUNT).map(({ cells }) => cells);
  const scores = candidates.map(scoreHeader);
  const bestScore = Math.max(...scores);
  if (bestScore > 0) return scores.indexOf(bestScore);
  const indexAboveData = Math.max(0, candidates.findIndex((cells) => cells.some(isDateCell)) - 1);
  return isLabelRecord(candidates[indexAboveData] ?? []) ? indexAboveData : -1;
}

function sampleRecords(records: readonly CsvRecord[]): string[][] {
  const step = Math.ceil(records.length / SAMPLE_ROW_COUNT);
  const rows = records
    .filter((_record, index) => index % step === 0)
    .map(({ cells }) => cells.map((cell) => cell.trim()));
  const datedRows = rows.filter((cells) => cells.some(isDateCell));
  return datedRows.length > 0 ? datedRows : rows;
}

/** The width that most rows have, so that one row with an unquoted delimiter does not add a column. */
function findMedianWidth(rows: readonly string[][]): number {
  const widths = rows.map((cells) => cells.length).sort((left, right) => left - right);
  return widths[Math.floor((widths.length - 1) / 2)] ?? 0;
}

/** Returns the sample's non-blank cells in the column `index`. */
export function listSampleValues(table: Pick<BankTable, 'sampleRows'>, index: number | null): string[] {
  return table.sampleRows.map((cells) => getCell(cells, index)).filter((cell) => !isBlankCell(cell));
}

function describeColumnTypes(sampleRows: readonly string[][]): string[] {
  const cells = sampleRows.find(hasDateAndAmount) ?? [];
  return cells.map((cell) => (isDateCell(cell) ? 'date' : isMoneyCell(cell) ? 'money' : ''));
}

/** Throws a `BankFileError` when `text` has no table, no rows or too many rows. */
export function splitBankTable(text: string): BankTable {
  const allRecords = splitCsvRecords(text);
  const headerIndex = findHeaderIndex(allRecords);
  const header = allRecords[headerIndex]?.cells.map((cell) => cell.trim()) ?? [];
  const records = allRecords.slice(headerIndex + 1);
  if (records.length === 0) throw new BankFileError('noRows', 'The file has no records below its header');
  if (records.length > MAX_BANK_ROW_COUNT)
    throw new BankFileError('tooManyRows', `Record count ${records.length} exceeds ${MAX_BANK_ROW_COUNT}`);

  const sampleRows = sampleRecords(records);
  const columnCount = header.length || findMedianWidth(sampleRows);
  if (columnCount < 2 || columnCount > MAX_COLUMN_COUNT)
    throw new BankFileError('noTable', `columnCount ${columnCount} is not from 2 to ${MAX_COLUMN_COUNT}`);

  const columnNames = header.map(normalizeColumnName);
  return {
    preamble: allRecords.slice(0, Math.max(0, headerIndex)),
    header,
    columnNames,
    records,
    columnCount,
    sampleRows,
    layoutKey: computeDigest((header.length > 0 ? columnNames : describeColumnTypes(sampleRows)).join()),
  };
}

/** Decoding is the slowest step, so its result is cached for each later change of the mapping. */
export const readBankTable = memoizeByIdentity((bytes: Uint8Array) => splitBankTable(decodeBankFile(bytes)));
