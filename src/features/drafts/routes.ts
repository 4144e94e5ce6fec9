import type { ScreenTable } from '@/navigation/screenTable';

import { DraftsScreen } from './DraftsScreen';

export type DraftsRoutes = { Drafts: undefined };

export const draftsScreens: ScreenTable<DraftsRoutes> = { Drafts: { component: DraftsScreen } };
