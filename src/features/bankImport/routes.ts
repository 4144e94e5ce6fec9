import type { ScreenTable } from '@/navigation/screenTable';

import { BankImportScreen } from './BankImportScreen';

export type BankImportRoutes = {
  BankImport: undefined;
};

export const bankImportScreens: ScreenTable<BankImportRoutes> = {
  BankImport: { component: BankImportScreen },
};
