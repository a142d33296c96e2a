import { Provider as AtomProvider } from 'jotai';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '../src/components/settings/ThemeProvider';
import { ErrorBoundary } from '../src/components/ui/ErrorBoundary';
import { ToastHost } from '../src/components/ui/ToastHost';
import { useStartup } from '../src/hooks/useStartup';
import { ServicesContext } from '../src/hooks/useServices';
import type { Services } from '../src/services/createServices';
import { CrashScreen } from './CrashScreen';
import { RootNavigator } from './RootNavigator';

export function App({ services }: { services: Services }): ReactElement | null {
  const isReady = useStartup(services);
  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <AtomProvider store={services.store}>
        <I18nextProvider i18n={services.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <ThemeProvider>
                <ErrorBoundary renderFallback={(reset) => <CrashScreen onRetry={reset} />}>
                  <RootNavigator />
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </AtomProvider>
    </ServicesContext>
  );
}
