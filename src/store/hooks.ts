import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { getYear, type IsoDate } from '@/domain/dates';
import type { Books } from '@/domain/ledger/books';
import { getRemainingQuota, isPaid, type Quota } from '@/domain/ledger/plans';
import { getProfile } from '@/domain/ledger/profile';
import type { CollectionName, TaxProfile } from '@/domain/ledger/records';
import { getYearEstimate, type YearEstimate } from '@/domain/tax/yearEstimate';

import type { AppState, AppStore } from './appStore';
import type { Preferences } from './preferences';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('useAppStore requires an AppStoreContext provider');
  return store;
}

/** `select` must return the same value for the same state, never a new object. */
export function useAppState<Value>(select: (state: AppState) => Value): Value {
  return useStore(useAppStore(), select);
}

export function useBooks(): Books {
  return useAppState((state) => state.books);
}

export function useCollection<Name extends CollectionName>(name: Name): Books[Name] {
  return useAppState((state) => state.books[name]);
}

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useAppState((state) => state.preferences[name]);
}

export function useToday(): IsoDate {
  return useAppState((state) => state.today);
}

export function getSelectedYear(state: AppState): number {
  return state.preferences.selectedYear ?? getYear(state.today);
}

export function useSelectedYear(): number {
  return useAppState(getSelectedYear);
}

/** Onboarding writes the first profile. Restoring a backup or signing in also brings one. */
export function useHasOnboarded(): boolean {
  return useAppState((state) => state.books.profile.size > 0);
}

export function useProfile(year: number): TaxProfile {
  return getProfile(useCollection('profile'), year);
}

/** Null for a year without rate tables. */
export function useYearEstimate(year: number): YearEstimate | null {
  return getYearEstimate(useBooks(), year, useToday());
}

export function useIsPaid(): boolean {
  const { clock } = useAppStore().services;
  return useAppState((state) => isPaid(state.preferences.entitlement, clock.getTime()));
}

/** `Infinity` on a paid plan. */
export function useRemainingQuota(quota: Quota): number {
  const { clock } = useAppStore().services;
  return useAppState((state) =>
    getRemainingQuota(state.books, state.preferences.entitlement, quota, clock.getTime()),
  );
}
