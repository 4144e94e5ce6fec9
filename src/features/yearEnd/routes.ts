import type { ScreenTable } from '@/navigation/screenTable';

import { Form1099Screen } from './Form1099Screen';
import { PayerDetailScreen } from './PayerDetailScreen';
import { ReconciliationScreen } from './ReconciliationScreen';
import { YearCompareScreen } from './YearCompareScreen';

type PayerParams = { payerId: string; year: number };

export type YearEndRoutes = {
  Reconciliation: undefined;
  PayerDetail: PayerParams;
  Form1099: PayerParams;
  YearCompare: undefined;
};

export const yearEndScreens: ScreenTable<YearEndRoutes> = {
  Reconciliation: { component: ReconciliationScreen },
  PayerDetail: { component: PayerDetailScreen },
  Form1099: { component: Form1099Screen, isModal: true },
  YearCompare: { component: YearCompareScreen },
};
