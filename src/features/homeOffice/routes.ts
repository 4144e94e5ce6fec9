import type { ScreenTable } from '@/navigation/screenTable';

export type HomeOfficeRoutes = {
  HomeOffice: undefined;
};

export const homeOfficeScreens = {} as ScreenTable<HomeOfficeRoutes>;
