// A processor's sales and its payouts to the bank are the same money, with other amounts and dates.
import { createDayNumberReader, type KnownRecord, type MatchableRow } from './duplicates';
import { isProcessorHash } from './importHash';
import { isProcessorName } from './processors';

const MAX_PAYOUT_DELAY_DAYS = 7;

/**
 * Sets `match` on a bank deposit that follows an imported sale of the same processor, and on a processor's
 * row that precedes an imported deposit. A deposit is net of fees and refunds, so those rows are marked too.
 */
export function markPayoutOverlaps(rows: readonly MatchableRow[], records: readonly KnownRecord[]): void {
  const isProcessorFile = rows[0]?.isFromProcessor ?? false;
  const getDayNumber = createDayNumberReader();
  const recordsByKey = new Map<string, KnownRecord>();
  const names = new Set<string>();
  records.forEach((record) => {
    const isOtherSide = record.amountCents > 0 && isProcessorHash(record.importHash) !== isProcessorFile;
    if (!isOtherSide || record.location === 'removed' || !isProcessorName(record.name)) return;
    names.add(record.name);
    recordsByKey.set(`${record.name}/${getDayNumber(record.date)}`, record);
  });

  if (names.size === 0) return;

  rows.forEach((row) => {
    if (!names.has(row.payee) || row.entryKind === null || (!isProcessorFile && row.amountCents < 0)) return;
    for (let delay = 0; delay <= MAX_PAYOUT_DELAY_DAYS && !row.match; delay += 1) {
      const dayNumber = getDayNumber(row.date) + (isProcessorFile ? delay : -delay);
      const record = recordsByKey.get(`${row.payee}/${dayNumber}`);
      if (record) row.match = { basis: 'payout', record };
    }
  });
}
