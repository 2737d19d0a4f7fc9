import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {QueryClientProvider} from '@tanstack/react-query';
import {deleteQueries} from '@api/queryClient';
import {startQueryLifecycle} from '@api/startQueryLifecycle';
import {ErrorBoundary} from '@components/organisms/ErrorBoundary';
import {ToastHost} from '@components/organisms/ToastHost';
import {RuntimeContext} from '@context/RuntimeContext';
import {ThemeProvider} from '@context/ThemeContext';
import {RootNavigator} from '@navigation/RootNavigator';
import {DeviceSync} from './background/DeviceSync';
import {startAccountSync} from './account/sync';
import {startLiveUpdates} from './live/startLiveUpdates';
import {startPremiumSync} from './premium/purchases';
import type {AppRuntime} from './runtime';

/** Processes that run while the app is open. Each returns the function that stops it. */
function startProcesses(runtime: AppRuntime): (() => void)[] {
  return [
    startQueryLifecycle(runtime.services),
    startAccountSync(runtime),
    startLiveUpdates(runtime),
    startPremiumSync(runtime),
  ];
}

export function App({runtime}: {runtime: AppRuntime}) {
  const {queryClient, services} = runtime;
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    runtime.load().then(() => setIsLoaded(true));
  }, [runtime]);

  useEffect(() => {
    const stopFunctions = isLoaded ? startProcesses(runtime) : [];
    return () => stopFunctions.forEach(stop => stop());
  }, [runtime, isLoaded]);

  if (!isLoaded) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              <ErrorBoundary
                onError={services.crashReporter.reportError}
                onReset={() => deleteQueries(queryClient, services.storage)}>
                <RootNavigator />
                <DeviceSync />
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </QueryClientProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
