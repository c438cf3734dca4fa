import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { AppShell } from '@/src/components/app/AppShell';
import { FailureScreen } from '@/src/components/app/FailureScreen';
import { useOpenedStore } from '@/src/components/app/useOpenedStore';
import { ServicesContext } from '@/src/hooks/useServices';
import type { Services } from '@/src/services/services';
import { appStrings } from '@/src/strings/app';
import { ColorSchemeProvider } from '@/src/theme/ColorSchemeProvider';
import { FONT_ASSETS } from '@/src/theme/fontAssets';

type Props = { services: Services };

void SplashScreen.preventAutoHideAsync();

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <FailureScreen
      title={appStrings.crashTitle}
      message={appStrings.crashMessage}
      onRetry={resetErrorBoundary}
    />
  );
}

export function App({ services }: Props) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { store, hasFailed, retryOpen } = useOpenedStore(services);
  const isReady = (areFontsLoaded || fontError !== null) && (store !== undefined || hasFailed);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ColorSchemeProvider>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            {store ? (
              <ServicesContext value={services}>
                <Provider store={store}>
                  <AppShell />
                </Provider>
              </ServicesContext>
            ) : (
              <FailureScreen
                title={appStrings.loadFailedTitle}
                message={appStrings.loadFailedMessage}
                onRetry={retryOpen}
              />
            )}
          </ErrorBoundary>
        </ColorSchemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
