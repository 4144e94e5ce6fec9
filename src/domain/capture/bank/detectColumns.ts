// Finds each column by its name, verified against its content, or else by its content alone.
import { isAmountCell, isBlankCell, isMoneyCell, parseAmountCell } from './amountCells';
import { listSampleValues, type BankTable } from './bankTable';
import type { ColumnIndexes } from './columnMapping';
import { findRoleIndex, listRoleIndexes, type ColumnRole } from './columnRoles';
import { getCell } from './csvRecords';
import { isDateCell, parseDateColumnCell } from './dateCells';
import { getLabelDirection } from './directions';
import { isProcessorTable } from './processors';
import { sumBy } from '../../money';

type AmountIndexes = Pick<ColumnIndexes, 'amountIndex' | 'debitIndex' | 'creditIndex'>;

const MAX_LABEL_WORD_COUNT = 3;

const COMMON_CATEGORY =
  /^(?:groceries|restaurants|utilities|insurance|general merchandise|gasoline|travel|transfers|credit card payments?)(?:$|\/)/i;

function listColumnIndexes(table: BankTable): number[] {
  return Array.from({ length: table.columnCount }, (_value, index) => index);
}

function isMajority<Item>(items: readonly Item[], predicate: (item: Item) => boolean): boolean {
  return items.filter(predicate).length * 2 > items.length;
}

function findDateIndex(table: BankTable): number | null {
  const isNamedDate = (cell: string): boolean =>
    parseDateColumnCell(cell, 'monthFirst') !== null || isDateCell(cell);
  const namedIndexes = listRoleIndexes(table.columnNames, 'date');
  return (
    namedIndexes.find((index) => listSampleValues(table, index).some(isNamedDate)) ??
    listColumnIndexes(table).find((index) =>
      isMajority(table.sampleRows, (cells) => isDateCell(getCell(cells, index))),
    ) ??
    namedIndexes[0] ??
    null
  );
}

/** True when the column `balanceIndex` changes from row to row by the column `amountIndex`. */
function isRunningBalance({ sampleRows }: BankTable, balanceIndex: number, amountIndex: number): boolean {
  const readCents = (rowIndex: number, index: number): number =>
    parseAmountCell(getCell(sampleRows[rowIndex]!, index)) ?? NaN;
  return isMajority([...sampleRows.keys()].slice(1), (rowIndex) => {
    const change = Math.abs(readCents(rowIndex, balanceIndex) - readCents(rowIndex - 1, balanceIndex));
    return [rowIndex, rowIndex - 1].some((index) => Math.abs(readCents(index, amountIndex)) === change);
  });
}

function areMutuallyExclusive({ sampleRows }: BankTable, leftIndex: number, rightIndex: number): boolean {
  return sampleRows.every(
    (cells) => !parseAmountCell(getCell(cells, leftIndex)) || !parseAmountCell(getCell(cells, rightIndex)),
  );
}

function findAmountsByContent(table: BankTable): AmountIndexes {
  const otherIndexes = (['balance', 'fee'] as const).flatMap((role) =>
    listRoleIndexes(table.columnNames, role),
  );
  const [firstIndex = null, secondIndex = null] = listColumnIndexes(table).filter((index) => {
    const values = listSampleValues(table, index);
    return !otherIndexes.includes(index) && values.some(isMoneyCell) && isMajority(values, isAmountCell);
  });
  const singleColumn = { amountIndex: firstIndex, debitIndex: null, creditIndex: null };
  if (firstIndex === null || secondIndex === null) return singleColumn;
  if (areMutuallyExclusive(table, firstIndex, secondIndex))
    return { amountIndex: null, debitIndex: firstIndex, creditIndex: secondIndex };
  return isRunningBalance(table, firstIndex, secondIndex)
    ? { ...singleColumn, amountIndex: secondIndex }
    : singleColumn;
}

function findAmountIndexes(table: BankTable): AmountIndexes {
  const listNumericIndexes = (role: ColumnRole): number[] =>
    listRoleIndexes(table.columnNames, role).filter((index) => {
      const values = listSampleValues(table, index);
      return values.length === 0 || values.some(isAmountCell);
    });
  const hasValues = (index: number | null): boolean => listSampleValues(table, index).length > 0;

  const debitIndex = listNumericIndexes('debit')[0] ?? null;
  const creditIndex = listNumericIndexes('credit').find((index) => index !== debitIndex) ?? null;
  const amountIndex = listNumericIndexes('amount').find(hasValues) ?? null;
  const hasBothColumns = debitIndex !== null && creditIndex !== null;
  if ((hasValues(debitIndex) || hasValues(creditIndex)) && (hasBothColumns || amountIndex === null))
    return { amountIndex: null, debitIndex, creditIndex };
  // Beside "Paid out", a column called "Amount" holds only the credits.
  if (
    amountIndex !== null &&
    debitIndex !== null &&
    hasValues(debitIndex) &&
    areMutuallyExclusive(table, amountIndex, debitIndex)
  )
    return { amountIndex: null, debitIndex, creditIndex: amountIndex };
  // A named column is kept even when it is unreadable: another numeric column may be an account number.
  const namedIndex = amountIndex ?? listRoleIndexes(table.columnNames, 'amount').find(hasValues);
  if (namedIndex === undefined) return findAmountsByContent(table);
  return { amountIndex: namedIndex, debitIndex: null, creditIndex: null };
}

/** Some banks put a check's number in the same column. */
function isDebitOrCredit(cell: string): boolean {
  return /^(debit|credit|check|dslip|\d+)$/i.test(cell);
}

function isDirectionLabel(cell: string): boolean {
  return (
    cell.split(' ').length <= MAX_LABEL_WORD_COUNT && !/[\d.]/.test(cell) && getLabelDirection(cell) !== 0
  );
}

/** Returns the column with the most direction labels, such as Debit and Credit, when most rows have one. */
export function findDirectionLabelIndex(table: BankTable, descriptionIndex: number | null): number | null {
  const otherIndexes = [
    descriptionIndex,
    ...(['category', 'memo', 'note', 'status'] as const).flatMap((role) =>
      listRoleIndexes(table.columnNames, role),
    ),
  ];
  const scores = listColumnIndexes(table).map((index) => {
    const labels = table.sampleRows.map((cells) => getCell(cells, index)).filter(isDirectionLabel);
    const isEligible = !otherIndexes.includes(index) || listSampleValues(table, index).every(isDebitOrCredit);
    if (!isEligible || labels.length * 2 <= table.sampleRows.length) return 0;
    // Of two complete columns, Debit/Credit is more reliable than POS/ATM/Check/Interest.
    return labels.length + 1 / (new Set(labels).size + 1);
  });
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? scores.indexOf(bestScore) : null;
}

function hasUnsignedAmounts(table: BankTable, amountIndex: number, labelIndex: number): boolean {
  const readCents = (cells: string[]): number => parseAmountCell(getCell(cells, amountIndex)) ?? 0;
  const isPositiveInBothDirections = [1, -1].every((direction) =>
    isMajority(
      table.sampleRows.filter((cells) => getLabelDirection(getCell(cells, labelIndex)) === direction),
      (cells) => readCents(cells) > 0,
    ),
  );
  return isPositiveInBothDirections || !table.records.some(({ cells }) => readCents(cells) < 0);
}

/** True for free text, and false for ids, links, dates and amounts. */
export function isTextCell(cell: string): boolean {
  return /[^\x00-@[-`{-~]{2}/.test(cell) && !/^https?:/.test(cell) && !isBlankCell(cell);
}

export function isTextColumn(table: BankTable, index: number): boolean {
  const values = listSampleValues(table, index);
  return values.length === 0 || (values.some(isTextCell) && !values.every(isDebitOrCredit));
}

function findDescriptionIndex(table: BankTable, dateIndex: number | null): number | null {
  const namedIndex = (['description', 'counterparty', 'memo', 'note'] as const)
    .flatMap((role) => listRoleIndexes(table.columnNames, role))
    .find((index) => isTextColumn(table, index) && listSampleValues(table, index).length > 0);
  if (namedIndex !== undefined) return namedIndex;
  const letterCounts = listColumnIndexes(table).map((index) => {
    const values = index === dateIndex ? [] : listSampleValues(table, index).filter(isTextCell);
    return sumBy(new Set(values.map((cell) => cell.replace(/\S*\d\S*/g, ''))), (text) => text.length);
  });
  const maxLetterCount = Math.max(...letterCounts);
  return maxLetterCount > 0 ? letterCounts.indexOf(maxLetterCount) : null;
}

/** Returns the column of the bank's own categories. */
export function findCategoryIndex(table: BankTable, descriptionIndex: number | null): number | null {
  return (
    findRoleIndex(table.columnNames, 'category') ??
    listColumnIndexes(table).find(
      (index) =>
        index !== descriptionIndex &&
        listSampleValues(table, index).some((cell) => COMMON_CATEGORY.test(cell)),
    ) ??
    null
  );
}

export function detectColumns(table: BankTable): ColumnIndexes {
  const dateIndex = findDateIndex(table);
  const descriptionIndex = findDescriptionIndex(table, dateIndex);
  const amountIndexes = findAmountIndexes(table);
  const isProcessor = isProcessorTable(table);
  const feeIndex = isProcessor ? findRoleIndex(table.columnNames, 'fee') : null;
  // A processor's type labels, such as "Charge" for a sale, do not state the account's direction.
  const labelIndex = isProcessor
    ? findRoleIndex(table.columnNames, 'direction')
    : findDirectionLabelIndex(table, descriptionIndex);
  const { amountIndex } = amountIndexes;
  const isUnsigned =
    amountIndex !== null && labelIndex !== null && hasUnsignedAmounts(table, amountIndex, labelIndex);
  return {
    dateIndex,
    descriptionIndex,
    ...amountIndexes,
    directionIndex: isUnsigned ? labelIndex : null,
    feeIndex,
  };
}
