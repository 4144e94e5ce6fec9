import type { ScreenTable } from '@/navigation/screenTable';

export type CloudRoutes = {
  Sync: undefined;
  SignIn: undefined;
  Suggestions: undefined;
};

export const cloudScreens = {} as ScreenTable<CloudRoutes>;
