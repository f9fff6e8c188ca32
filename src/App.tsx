import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { BackgroundTasks } from '@/features/launch/BackgroundTasks';
import { CrashScreen, LoadErrorScreen } from '@/features/launch/ErrorScreens';
import { useLaunch } from '@/features/launch/use-launch';
import { WriteFailureBanner } from '@/features/launch/WriteFailureBanner';
import { AppContext } from '@/hooks/app-context';
import { DoubleTapContext } from '@/hooks/double-tap-context';
import { createDoubleTapFilter } from '@/lib/double-tap-filter';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';
import type { Stores } from '@/stores/stores';
import { FONT_FILES } from '@/theme/typography';

void SplashScreen.preventAutoHideAsync();

/** After a crash the navigator restarts at Home, with no round or mode sheet. */
function closeOpenRound({ interview, modeSheet }: Stores): void {
  interview.getState().abandonOpenInterviews();
  modeSheet.getState().closeSheet();
}

export function App({ services }: { services: Services }): ReactNode {
  const [doubleTapFilter] = useState(createDoubleTapFilter);
  const [hasLoadedFonts, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const { launch, retryLaunch } = useLaunch(services);
  // After a font error the system font is used.
  const isReady = launch.status !== 'loading' && (hasLoadedFonts || fontError !== null);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <DoubleTapContext value={doubleTapFilter}>
        {launch.status === 'loaded' ? (
          <AppContext value={launch.context}>
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onReset={() => closeOpenRound(launch.context.stores)}
            >
              <BackgroundTasks />
              <WriteFailureBanner />
              {/* While the banner covers the top inset, this provider reports none. */}
              <SafeAreaProvider>
                <RootNavigator />
              </SafeAreaProvider>
            </ErrorBoundary>
          </AppContext>
        ) : (
          <LoadErrorScreen reason={launch.status} onRetry={retryLaunch} />
        )}
      </DoubleTapContext>
    </SafeAreaProvider>
  );
}
