import { isBlankCell, parseAmountCell } from './amountCells';
import type { BankTable } from './bankTable';
import type { ColumnIndexes } from './columnMapping';
import { findRoleIndex, hasRole } from './columnRoles';
import { getCell } from './csvRecords';
import type { Cents } from '../../money';

/** Returns a record's fee, negative when charged, or null when its fee cell is unreadable. */
type FeeReader = (cells: readonly string[], amountCents: Cents) => Cents | null;

export function createFeeReader(
  { columnNames }: BankTable,
  { amountIndex, feeIndex }: ColumnIndexes,
): FeeReader {
  const netIndex = findRoleIndex(columnNames, 'net');
  const hasSeparateNet = netIndex !== null && netIndex !== amountIndex;
  const readNet = (cells: readonly string[]): Cents | null =>
    hasSeparateNet ? parseAmountCell(getCell(cells, netIndex)) : null;

  if (feeIndex === null) {
    // A marketplace splits its fees over several columns, whose sum is the net amount minus the gross amount.
    const hasSplitFees = hasRole(columnNames, 'gross') && !hasRole(columnNames, 'fee');
    if (!hasSplitFees || !hasSeparateNet) return () => 0;
    return (cells, amountCents) => {
      const netCents = readNet(cells);
      return netCents === null ? null : netCents - amountCents;
    };
  }

  return (cells, amountCents) => {
    const cell = getCell(cells, feeIndex);
    const signedCents = isBlankCell(cell) ? 0 : parseAmountCell(cell);
    if (signedCents === null) return null;
    const netCents = readNet(cells);
    // The row is the fee itself.
    if (netCents === amountCents) return 0;
    // Processors write a fee with either sign. It is a charge unless the net amount shows that it was returned.
    const feeCents = Math.abs(signedCents);
    return netCents === amountCents + feeCents ? feeCents : 0 - feeCents;
  };
}
