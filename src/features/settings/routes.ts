import type { ScreenTable } from '@/navigation/screenTable';

import { DisclaimerScreen } from './DisclaimerScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { RatesScreen } from './RatesScreen';

export type SettingsRoutes = { Rates: undefined; Privacy: undefined; Disclaimer: undefined };

export const settingsScreens: ScreenTable<SettingsRoutes> = {
  Rates: { component: RatesScreen },
  Privacy: { component: PrivacyScreen },
  Disclaimer: { component: DisclaimerScreen },
};
