import { QueryClientProvider } from '@tanstack/react-query';
import { hideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { PaywallProvider } from './app/components/premium/PaywallProvider';
import { FailureView } from './app/components/startup/FailureView';
import { LaunchView } from './app/components/startup/LaunchView';
import { createQueryClient } from './app/hooks/createQueryClient';
import { AppContext } from './app/hooks/useAppContext';
import { FormatterContext, useLocalization } from './app/hooks/useLocalization';
import { useStartup, type Startup } from './app/hooks/useStartup';
import { RootNavigator } from './app/RootNavigator';
import type { Services } from './app/services/Services';
import { ErrorBoundary, useAppFonts, useTheme } from './common/ui';

function AppContent({ state, retry }: Startup): ReactElement {
  switch (state.status) {
    case 'loading':
      return <LaunchView />;
    case 'failed':
      return <FailureView failure={state.failure} onRetry={retry} />;
    case 'ready':
      return (
        <AppContext value={state.context}>
          <PaywallProvider>
            <RootNavigator />
          </PaywallProvider>
        </AppContext>
      );
  }
}

export function App({ services }: { services: Services }): ReactElement {
  const { colors } = useTheme();
  const { i18next, formatter } = useLocalization();
  const [queryClient] = useState(createQueryClient);
  const startup = useStartup(services, i18next, queryClient);
  const areFontsLoaded = useAppFonts();
  const isLaunched = areFontsLoaded && startup.state.status !== 'loading';

  useEffect(() => {
    if (isLaunched) void hideAsync();
  }, [isLaunched]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18next}>
          <FormatterContext value={formatter}>
            <QueryClientProvider client={queryClient}>
              <ErrorBoundary fallback={(reset) => <FailureView failure="crash" onRetry={reset} />}>
                {areFontsLoaded ? <AppContent {...startup} /> : <LaunchView />}
              </ErrorBoundary>
            </QueryClientProvider>
          </FormatterContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
