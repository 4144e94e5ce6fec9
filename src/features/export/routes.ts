import type { ScreenTable } from '@/navigation/screenTable';

export type ExportRoutes = {
  Export: undefined;
};

export const exportScreens = {} as ScreenTable<ExportRoutes>;
