import { isAmountCell, isBlankCell, isMoneyCell } from './amountCells';
import type { ColumnIndexes } from './columnMapping';
import { getCell } from './csvRecords';

/** True when an unquoted "1,234.56" or "12,50" became the two cells from `index`. */
function isSplitAmount(cells: readonly string[], index: number | null): boolean {
  return (
    index !== null &&
    /^\D*\d{1,3}$/.test(getCell(cells, index)) &&
    /^\d{2,3}(\.\d+)?\)?$/.test(getCell(cells, index + 1))
  );
}

/**
 * Fits a record with more than `columnCount` cells to the table. Trailing cells are kept, and an unquoted
 * delimiter in the description is repaired. Returns null when the amount is uncertain.
 */
export function alignCells(cells: string[], columnCount: number, columns: ColumnIndexes): string[] | null {
  const { amountIndex, debitIndex, creditIndex, descriptionIndex } = columns;
  const hasOnlyTrailingDelimiter = cells.length === columnCount + 1 && cells[columnCount] === '';
  if (hasOnlyTrailingDelimiter && /\.\d\d$/.test(getCell(cells, amountIndex))) return cells;

  const amountIndexes = amountIndex === null ? [debitIndex, creditIndex] : [amountIndex];
  if (amountIndexes.some((index) => isSplitAmount(cells, index))) return null;
  const amountCells = amountIndexes
    .map((index) => getCell(cells, index))
    .filter((cell) => !isBlankCell(cell));
  const hasAmount = amountCells.length > 0 && amountCells.every(isAmountCell);
  if (hasAmount && !cells.slice(columnCount).some(isAmountCell)) return cells;

  if (descriptionIndex === null) return null;
  const endIndex = descriptionIndex + cells.length - columnCount + 1;
  const descriptionParts = cells.slice(descriptionIndex, endIndex);
  if (descriptionParts.slice(1).some(isMoneyCell)) return hasAmount ? cells : null;
  return [...cells.slice(0, descriptionIndex), descriptionParts.join(','), ...cells.slice(endIndex)];
}
