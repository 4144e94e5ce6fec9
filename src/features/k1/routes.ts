import type { ScreenTable } from '@/navigation/screenTable';

export type K1Routes = {
  K1s: undefined;
};

export const k1Screens = {} as ScreenTable<K1Routes>;
