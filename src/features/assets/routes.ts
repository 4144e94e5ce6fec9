import type { ScreenTable } from '@/navigation/screenTable';

export type AssetsRoutes = {
  Assets: undefined;
  AssetForm: { id?: string; expenseId?: string } | undefined;
};

export const assetsScreens = {} as ScreenTable<AssetsRoutes>;
