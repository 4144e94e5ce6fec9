import { listPaymentPlans, type Installment } from './installments';
import { listLlcCharges } from './llcCharges';
import { addDaysToDate, getYear, toIsoDate, toLocalDate, type IsoDate, type Timestamp } from '../../dates';
import { formatWeekdayDate } from '../../format';
import type { Books } from '../../ledger/books';
import { getYearEstimate } from '../yearEstimate';

export const MAX_LEAD_DAYS = 30;

const REMINDER_HOUR = 9;

/** A local notification. Its text has no amount, because it appears on the lock screen. */
export interface Reminder {
  taxYear: number;
  dueDate: IsoDate;
  fireAt: Timestamp;
  title: string;
  body: string;
}

function isUnpaid({ status, amountCents }: Installment): boolean {
  return status !== 'paid' && amountCents > 0;
}

/** Returns one entry per due date, naming everything that is unpaid on it. */
function listDueSubjects(books: Books, year: number, today: IsoDate): [dueDate: IsoDate, subject: string][] {
  const yearEstimate = getYearEstimate(books, year, today);
  if (!yearEstimate) return [];
  const installmentDates = listPaymentPlans(books, yearEstimate, today).flatMap((plan) =>
    plan.installments.filter(isUnpaid).map(({ dueDate }) => dueDate),
  );
  const llcDates = listLlcCharges(yearEstimate).flatMap(({ dueDate, outstandingCents }) =>
    dueDate && outstandingCents > 0 ? [dueDate] : [],
  );
  return [...new Set([...installmentDates, ...llcDates])].sort().map((dueDate) => {
    if (!llcDates.includes(dueDate)) return [dueDate, 'estimated tax payment is'];
    const hasInstallment = installmentDates.includes(dueDate);
    return [dueDate, hasInstallment ? 'estimated tax and LLC payments are' : 'California LLC payment is'];
  });
}

/** Falls back to the due date when the lead date has passed, and to undefined when that has too. */
function findFireTime(dueDate: IsoDate, leadDays: number, now: Timestamp): Timestamp | undefined {
  return [addDaysToDate(dueDate, -leadDays), dueDate]
    .map((date) => toLocalDate(date).setHours(REMINDER_HOUR))
    .find((time) => time > now);
}

/** Returns the reminders that fire after `now`, in order. */
export function listReminders(books: Books, leadDays: number, now: Timestamp): Reminder[] {
  const today = toIsoDate(now);
  const year = getYear(today);
  return [year - 1, year, year + 1].flatMap((taxYear) =>
    listDueSubjects(books, taxYear, today).flatMap(([dueDate, subject]) => {
      const fireAt = findFireTime(dueDate, leadDays, now);
      if (fireAt === undefined) return [];
      const dueText = toIsoDate(fireAt) === dueDate ? 'today' : formatWeekdayDate(dueDate);
      return {
        taxYear,
        dueDate,
        fireAt,
        title: `Tax payment due ${dueText}`,
        body: `Your ${taxYear} ${subject} due. Open Milepenny to see how much.`,
      };
    }),
  );
}
