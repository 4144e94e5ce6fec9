import type { ScreenTable } from '@/navigation/screenTable';

import { SignInScreen } from './SignInScreen';
import { SuggestionsScreen } from './SuggestionsScreen';
import { SyncScreen } from './SyncScreen';

export type CloudRoutes = {
  Sync: undefined;
  SignIn: undefined;
  Suggestions: undefined;
};

export const cloudScreens: ScreenTable<CloudRoutes> = {
  Sync: { component: SyncScreen },
  SignIn: { component: SignInScreen, isModal: true },
  Suggestions: { component: SuggestionsScreen },
};
