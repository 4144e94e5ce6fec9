import type { ScreenTable } from '@/navigation/screenTable';

import { ReceiptScreen } from './ReceiptScreen';
import { ScanScreen } from './ScanScreen';

export type ReceiptsRoutes = {
  Scan: undefined;
  Receipt: { imageUri: string };
};

export const receiptsScreens: ScreenTable<ReceiptsRoutes> = {
  Scan: { component: ScanScreen, isModal: true },
  Receipt: { component: ReceiptScreen, isModal: true },
};
