import type { EstimatedPayment } from '@/domain/ledger/records';
import type { PaymentPeriod } from '@/domain/tax/quarterlies/paymentForm';
import type { ScreenTable } from '@/navigation/screenTable';

import { EarlierPaymentsScreen } from './EarlierPaymentsScreen';
import { PaymentFormScreen } from './PaymentFormScreen';
import { QuarterliesScreen } from './QuarterliesScreen';

export type QuarterliesRoutes = {
  /** `year` shows that year without changing the selected year. */
  Quarterlies: { year?: number } | undefined;
  PaymentForm: { payment: EstimatedPayment } | { period: PaymentPeriod };
  EarlierPayments: { year: number };
};

export const quarterliesScreens: ScreenTable<QuarterliesRoutes> = {
  Quarterlies: { component: QuarterliesScreen },
  PaymentForm: { component: PaymentFormScreen, isModal: true },
  EarlierPayments: { component: EarlierPaymentsScreen, isModal: true },
};
