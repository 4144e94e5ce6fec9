import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import { toIsoDate, toLocalDate, type IsoDate } from '@/domain/dates';
import { formatInteger, formatMonthDay } from '@/domain/format';
import { FREE_MONTHLY_LIMITS } from '@/domain/ledger/plans';

import type { PlansRoutes } from './routes';

/** Returns the first day of the month after `today`, as "Feb 1". */
export function formatQuotaResetDate(today: IsoDate): string {
  return formatMonthDay(toIsoDate(startOfMonth(addMonths(toLocalDate(today), 1))));
}

export function describePaywall(
  { reason, draftIds = [] }: PlansRoutes['Paywall'],
  today: IsoDate,
): { title: string; message: string } {
  const { expensesConfirmed, voiceCaptures } = FREE_MONTHLY_LIMITS;
  const resetNote = `You get more on ${formatQuotaResetDate(today)}.`;
  switch (reason) {
    case 'expenses': {
      const subject = draftIds.length > 1 ? `These ${formatInteger(draftIds.length)} are` : 'This one is';
      return {
        title: 'Log every expense with Milepenny Plus',
        message: `You’ve used this month’s ${expensesConfirmed} free expenses. ${subject} safe in your drafts. ${resetNote}`,
      };
    }
    case 'voice':
      return {
        title: 'Keep talking with Milepenny Plus',
        message: `You’ve used this month’s ${voiceCaptures} free voice captures. ${resetNote}`,
      };
    case 'export':
      return {
        title: 'Hand over your year with Milepenny Plus',
        message: 'Send your accountant Schedule C, your mileage log and every entry, as a PDF and a CSV.',
      };
    case 'suggestions':
      return {
        title: 'Get suggestions with Milepenny Plus',
        message: 'When an expense has no category, Plus can suggest one and say why.',
      };
    case 'upgrade':
      return {
        title: 'Go unlimited with Milepenny Plus',
        message: `The free plan has ${expensesConfirmed} expenses and ${voiceCaptures} voice captures a month. Plus has no limits.`,
      };
  }
}
