import type { ScreenTable } from '@/navigation/screenTable';

import { HomeOfficeScreen } from './HomeOfficeScreen';

export type HomeOfficeRoutes = {
  HomeOffice: undefined;
};

export const homeOfficeScreens: ScreenTable<HomeOfficeRoutes> = {
  HomeOffice: { component: HomeOfficeScreen, isModal: true },
};
