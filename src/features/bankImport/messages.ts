import { MAX_BANK_FILE_BYTES, MAX_BANK_ROW_COUNT } from '@/domain/capture/bank/bankFileError';
import type { SkipReason } from '@/domain/capture/bank/transactions';
import { getYear, type DateRange } from '@/domain/dates';
import { formatDate, formatInteger, formatMoney, formatMonthDay } from '@/domain/format';
import { MAX_AMOUNT_CENTS } from '@/domain/money';

import type { ReadFailure } from './useFileReader';

const DOWNLOAD_CSV = 'On your bank’s website, download your activity as CSV.';
const DOWNLOAD_LESS = 'Download a shorter date range and import each part.';

export const READ_FAILURE_MESSAGES: Record<ReadFailure, { title: string; message: string }> = {
  tooLarge: {
    title: `This file is larger than ${MAX_BANK_FILE_BYTES / 1024 / 1024} MB`,
    message: DOWNLOAD_LESS,
  },
  tooManyRows: {
    title: `This file has more than ${formatInteger(MAX_BANK_ROW_COUNT)} rows`,
    message: DOWNLOAD_LESS,
  },
  spreadsheet: {
    title: 'This is a spreadsheet or ZIP file',
    message:
      'Open it in Excel, Numbers or Google Sheets and save it as CSV, or download the CSV from your bank.',
  },
  pdf: { title: 'This is a PDF', message: `Statements in PDF can’t be read. ${DOWNLOAD_CSV}` },
  image: { title: 'This is a picture', message: `For a receipt, use Scan. ${DOWNLOAD_CSV}` },
  otherFormat: { title: 'This is a Quicken, QuickBooks or web file', message: DOWNLOAD_CSV },
  noTable: {
    title: 'This file has no columns',
    message: `It doesn’t look like a bank file. ${DOWNLOAD_CSV}`,
  },
  noRows: { title: 'This file has no transactions', message: 'Check the date range and download it again.' },
  unreadable: {
    title: 'The file couldn’t be opened',
    message: 'If it’s in cloud storage, download it to your phone and try again.',
  },
};

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  invalidDate: 'The date can’t be read',
  missingAmount: 'No amount',
  invalidAmount: 'The amount can’t be read',
  unknownDirection: 'Not marked as money in or out',
  amountOverLimit: `Over ${formatMoney(MAX_AMOUNT_CENTS)}`,
  foreignCurrency: 'Not in US dollars',
  extraCells: 'More columns than the other rows',
  otherTable: 'Part of a different table',
  failed: 'Failed or canceled',
  noMoneyMoved: 'No money moved',
  summary: 'Heading, balance or total',
};

/** "Oct 1 to Dec 31, 2026". */
export function formatDateRange({ firstDate, lastDate }: DateRange): string {
  if (firstDate === lastDate) return formatDate(lastDate);
  const formatStart = getYear(firstDate) === getYear(lastDate) ? formatMonthDay : formatDate;
  return `${formatStart(firstDate)} to ${formatDate(lastDate)}`;
}
