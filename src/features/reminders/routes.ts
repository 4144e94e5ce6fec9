import type { ScreenTable } from '@/navigation/screenTable';

import { RemindersScreen } from './RemindersScreen';

export type RemindersRoutes = {
  Reminders: undefined;
};

export const remindersScreens: ScreenTable<RemindersRoutes> = {
  Reminders: { component: RemindersScreen },
};
