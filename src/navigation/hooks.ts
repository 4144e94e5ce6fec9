import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { AppRoutes } from './routes';

export type AppNavigation = NativeStackNavigationProp<AppRoutes>;

export function useAppNavigation(): AppNavigation {
  return useNavigation() as unknown as AppNavigation;
}

export function useRouteParams<Name extends keyof AppRoutes>(): AppRoutes[Name] {
  return useRoute().params as AppRoutes[Name];
}
