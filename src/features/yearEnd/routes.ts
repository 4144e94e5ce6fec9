import type { ScreenTable } from '@/navigation/screenTable';

export type YearEndRoutes = {
  Reconciliation: undefined;
  YearCompare: undefined;
};

export const yearEndScreens = {} as ScreenTable<YearEndRoutes>;
