import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DashboardScreen } from '@/features/dashboard/DashboardScreen';
import { LedgerScreen } from '@/features/ledger/LedgerScreen';
import { OnboardingScreen } from '@/features/onboarding/OnboardingScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { TaxesScreen } from '@/features/taxes/TaxesScreen';
import { useHasOnboarded } from '@/store/hooks';

import { FEATURE_SCREENS, type AppRoutes, type TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<AppRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

// A pushed screen with a modal's animation: a native modal would cover the app's sheets and toasts.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
  gestureEnabled: false,
};

function HomeScreen(): ReactElement {
  if (!useHasOnboarded()) return <OnboardingScreen />;
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Ledger" component={LedgerScreen} />
      <Tabs.Screen name="Taxes" component={TaxesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      {Object.entries(FEATURE_SCREENS).map(([name, { component, isModal }]) => (
        <Stack.Screen
          key={name}
          name={name as keyof AppRoutes}
          component={component}
          options={isModal ? MODAL_OPTIONS : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
