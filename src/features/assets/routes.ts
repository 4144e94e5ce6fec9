import type { Asset } from '@/domain/ledger/records';
import type { ScreenTable } from '@/navigation/screenTable';

import { AssetDetailScreen } from './AssetDetailScreen';
import { AssetFormScreen } from './AssetFormScreen';
import { AssetRetirementScreen } from './AssetRetirementScreen';
import { AssetsScreen } from './AssetsScreen';

export type AssetsRoutes = {
  Assets: undefined;
  AssetDetail: { id: string };
  /** `expenseId` turns that expense into an asset, and then also closes the expense's own screen. */
  AssetForm: { id?: string; expenseId?: string } | undefined;
  AssetRetirement: { asset: Asset };
};

export const assetsScreens: ScreenTable<AssetsRoutes> = {
  Assets: { component: AssetsScreen },
  AssetDetail: { component: AssetDetailScreen },
  AssetForm: { component: AssetFormScreen, isModal: true },
  AssetRetirement: { component: AssetRetirementScreen, isModal: true },
};
