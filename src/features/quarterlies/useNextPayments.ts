import { listNextPayments, type NextPayment } from '@/domain/tax/quarterlies/nextPayment';
import { useBooks, useToday } from '@/store/hooks';

/** Follows the calendar, not the selected year. */
export function useNextPayments(): NextPayment[] {
  return listNextPayments(useBooks(), useToday());
}
