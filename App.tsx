import {useState, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {ErrorBoundary} from './src/components/ErrorBoundary';
import {CatalogueProvider} from './src/context/CatalogueContext';
import {PlatformComponentsContext, PlatformServicesContext} from './src/context/PlatformContext';
import {QueryProvider} from './src/context/QueryProvider';
import {RemindersProvider} from './src/context/RemindersContext';
import {SessionProvider} from './src/context/SessionContext';
import {ToastProvider} from './src/context/ToastContext';
import {TodayProvider} from './src/context/TodayContext';
import {createI18n} from './src/i18n';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {PlatformComponents, PlatformServices} from './src/platform/types';
import {FailureScreen} from './src/screens/startup/FailureScreen';
import {StoreLoader} from './src/screens/startup/StoreLoader';
import {ThemeProvider} from './src/theme/ThemeProvider';

interface AppProps {
  apiBaseUrl: string;
  services: PlatformServices;
  components: PlatformComponents;
}

/** Everything that needs the user's data to be loaded. */
function LoadedApp({apiBaseUrl}: Pick<AppProps, 'apiBaseUrl'>): ReactNode {
  return (
    <QueryProvider>
      <TodayProvider>
        <ToastProvider>
          <SessionProvider apiBaseUrl={apiBaseUrl}>
            <CatalogueProvider>
              <RemindersProvider>
                <RootNavigator />
              </RemindersProvider>
            </CatalogueProvider>
          </SessionProvider>
        </ToastProvider>
      </TodayProvider>
    </QueryProvider>
  );
}

export default function App({apiBaseUrl, services, components}: AppProps): ReactNode {
  const [i18n] = useState(createI18n);
  return (
    <PlatformServicesContext value={services}>
      <PlatformComponentsContext value={components}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <ErrorBoundary
                renderFallback={retry => <FailureScreen cause="crash" onRetry={retry} />}>
                <StoreLoader>
                  <LoadedApp apiBaseUrl={apiBaseUrl} />
                </StoreLoader>
              </ErrorBoundary>
            </ThemeProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </PlatformComponentsContext>
    </PlatformServicesContext>
  );
}
