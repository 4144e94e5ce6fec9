import type { ScreenTable } from '@/navigation/screenTable';

import { ExpectedProfitScreen } from './ExpectedProfitScreen';
import { OtherIncomeScreen } from './OtherIncomeScreen';
import { TaxProfileScreen } from './TaxProfileScreen';
import { VehicleMethodScreen } from './VehicleMethodScreen';

/** `year` defaults to the selected year. */
type ProfileParams = { year?: number } | undefined;

export type ProfileRoutes = {
  TaxProfile: ProfileParams;
  OtherIncome: ProfileParams;
  VehicleMethod: ProfileParams;
  ExpectedProfit: ProfileParams;
};

export const profileScreens: ScreenTable<ProfileRoutes> = {
  TaxProfile: { component: TaxProfileScreen, isModal: true },
  OtherIncome: { component: OtherIncomeScreen, isModal: true },
  VehicleMethod: { component: VehicleMethodScreen, isModal: true },
  ExpectedProfit: { component: ExpectedProfitScreen, isModal: true },
};
