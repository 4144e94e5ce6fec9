import type { ScreenTable } from '@/navigation/screenTable';

import { PaywallScreen } from './PaywallScreen';
import { SubscriptionScreen } from './SubscriptionScreen';

export type PlansRoutes = {
  /** `draftIds` are the drafts that the expense limit held back. `text` is a voice link's phrase. */
  Paywall: {
    reason: 'expenses' | 'voice' | 'export' | 'suggestions' | 'upgrade';
    draftIds?: string[];
    text?: string;
  };
  Subscription: undefined;
};

export const plansScreens: ScreenTable<PlansRoutes> = {
  Paywall: { component: PaywallScreen, isModal: true },
  Subscription: { component: SubscriptionScreen },
};
