import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ICON_FONT } from '@/components/Icon';
import { ErrorBoundary } from '@/features/recovery/ErrorBoundary';
import { LoadFailureScreen } from '@/features/recovery/LoadFailureScreen';
import { ServicesContext, type Services } from '@/services/services';
import { createAppStore, type AppStore } from '@/store/appStore';
import { AppStoreContext, usePreference } from '@/store/hooks';
import { loadStoredData, type LoadFailure } from '@/store/persistence/loadStoredData';
import { ThemeProvider } from '@/theme/theme';
import { FONTS } from '@/theme/typography';

import { AppShell } from './AppShell';

SplashScreen.preventAutoHideAsync();

type Launch = { status: 'opened'; store: AppStore } | LoadFailure;

async function openBooks(services: Services): Promise<Launch> {
  const result = await loadStoredData(services.storage);
  return result.status === 'loaded'
    ? { status: 'opened', store: createAppStore(services, result.data) }
    : result;
}

function createQueryClient(): QueryClient {
  // Queries wrap local services as well as the network, and each caller handles its own failure.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

function OpenedApp(): ReactElement {
  return (
    <ThemeProvider appearance={usePreference('appearance')}>
      <ErrorBoundary>
        <AppShell />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONTS, ...ICON_FONT });
  const [queryClient] = useState(createQueryClient);
  const [launch, setLaunch] = useState<Launch | null>(null);
  const isReady = launch !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    openBooks(services).then(setLaunch);
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            {launch.status === 'opened' ? (
              <AppStoreContext value={launch.store}>
                <OpenedApp />
              </AppStoreContext>
            ) : (
              <ThemeProvider appearance="system">
                <LoadFailureScreen failure={launch} onRetry={() => openBooks(services).then(setLaunch)} />
              </ThemeProvider>
            )}
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
