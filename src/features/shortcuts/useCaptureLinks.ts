import { StackActions, useNavigation, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { parseCaptureLink, type CaptureAction, type CaptureLink } from '@/domain/capture/captureLink';
import type { AppRoutes } from '@/navigation/routes';
import { useServices } from '@/services/services';
import { useHasOnboarded } from '@/store/hooks';

/** Outside a screen, `useNavigation` returns the container, which has no `push` or `popTo`. */
type RootNavigation = NavigationContainerRef<AppRoutes>;

const CAPTURE_ROUTES: Record<CaptureAction, keyof AppRoutes> = {
  voice: 'Voice',
  scan: 'Scan',
  trip: 'TripForm',
  expense: 'ExpenseForm',
  income: 'IncomeForm',
};

/** Pushes over the current screen, so a form underneath keeps its values. */
function openCaptureScreen(navigation: RootNavigation, { action, text }: CaptureLink): void {
  const routeName = CAPTURE_ROUTES[action];
  const params = text ? { text } : undefined;
  const currentRoute = navigation.getCurrentRoute();
  const isCurrent = currentRoute?.name === routeName;
  // A form with params edits an existing record, and is not the new form that the link requests.
  if (isCurrent && action !== 'voice' && !currentRoute.params) return;
  Keyboard.dismiss();
  // Two Voice screens would share one recognizer, so the new one replaces the current one.
  const createAction = isCurrent && action === 'voice' ? StackActions.replace : StackActions.push;
  navigation.dispatch(createAction(routeName, params));
}

function openUrl(navigation: RootNavigation, url: string): void {
  const link = parseCaptureLink(url);
  if (link === 'malformed') navigation.dispatch(StackActions.popTo('Home', { screen: 'Dashboard' }));
  else if (link) openCaptureScreen(navigation, link);
}

/** Sign-in and restore end onboarding from their own screens, and pop whatever is pushed before they close. */
function useHasLeftOnboarding(): boolean {
  const navigation = useNavigation<RootNavigation>();
  const hasOnboarded = useHasOnboarded();
  const [isAtHome, setIsAtHome] = useState(true);
  const [hasLeft, setHasLeft] = useState(hasOnboarded);
  const nextHasLeft = hasOnboarded && (hasLeft || isAtHome);
  if (nextHasLeft !== hasLeft) setHasLeft(nextHasLeft);

  useEffect(() => navigation.addListener('state', () => setIsAtHome(!navigation.canGoBack())), [navigation]);
  return nextHasLeft;
}

/** Opens the screen that each capture link names. `Links` retains a link that arrives during onboarding. */
export function useCaptureLinks(): void {
  const { links } = useServices();
  const navigation = useNavigation<RootNavigation>();
  const hasLeftOnboarding = useHasLeftOnboarding();

  useEffect(() => {
    if (hasLeftOnboarding) return links.subscribe((url) => openUrl(navigation, url));
  }, [hasLeftOnboarding, links, navigation]);
}
