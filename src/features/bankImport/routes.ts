import type { ScreenTable } from '@/navigation/screenTable';

export type BankImportRoutes = {
  BankImport: undefined;
};

export const bankImportScreens = {} as ScreenTable<BankImportRoutes>;
