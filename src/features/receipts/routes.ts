import type { ScreenTable } from '@/navigation/screenTable';

export type ReceiptsRoutes = {
  Scan: undefined;
};

export const receiptsScreens = {} as ScreenTable<ReceiptsRoutes>;
