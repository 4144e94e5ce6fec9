import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';

import { OverlayProvider } from '@/components/overlays';
import { useEntitlementRefresh } from '@/features/plans/useEntitlementRefresh';
import { useReceiptCleanup } from '@/features/receipts/useReceiptCleanup';
import { useReminderSchedule } from '@/features/reminders/useReminderSchedule';
import { useCaptureLinks } from '@/features/shortcuts/useCaptureLinks';
import { useTemplateDrafts } from '@/features/templates/useTemplateDrafts';
import { RootNavigator } from '@/navigation/RootNavigator';
import { useStoreMaintenance } from '@/store/useStoreMaintenance';
import { SyncProvider } from '@/sync/SyncProvider';
import { useTheme } from '@/theme/theme';

/** The work that belongs to no screen. It mounts once navigation is ready, so each hook may navigate. */
function BackgroundTasks(): null {
  useStoreMaintenance();
  useEntitlementRefresh();
  useTemplateDrafts();
  useReminderSchedule();
  useReceiptCleanup();
  useCaptureLinks();
  return null;
}

export function AppShell(): ReactElement {
  const { scheme, colors } = useTheme();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <SyncProvider>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationContainer
        theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
        onReady={() => setIsNavigationReady(true)}
      >
        <OverlayProvider>
          <RootNavigator />
          {isNavigationReady && <BackgroundTasks />}
        </OverlayProvider>
      </NavigationContainer>
    </SyncProvider>
  );
}
