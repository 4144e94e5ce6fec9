import type { K1 } from '@/domain/ledger/records';
import type { ScreenTable } from '@/navigation/screenTable';

import { K1FormScreen } from './K1FormScreen';
import { K1sScreen } from './K1sScreen';

export type K1Routes = {
  K1s: undefined;
  K1Form: { k1: K1 } | undefined;
};

export const k1Screens: ScreenTable<K1Routes> = {
  K1s: { component: K1sScreen },
  K1Form: { component: K1FormScreen, isModal: true },
};
