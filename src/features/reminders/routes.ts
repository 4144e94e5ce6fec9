import type { ScreenTable } from '@/navigation/screenTable';

export type RemindersRoutes = {
  Reminders: undefined;
};

export const remindersScreens = {} as ScreenTable<RemindersRoutes>;
