import type { ScreenTable } from '@/navigation/screenTable';

export type QuarterliesRoutes = {
  Quarterlies: { year?: number } | undefined;
};

export const quarterliesScreens = {} as ScreenTable<QuarterliesRoutes>;
