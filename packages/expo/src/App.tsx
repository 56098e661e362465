import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '~/components/ToastHost';
import { queryClient } from '~/lib/query-client';
import { RootNavigator } from '~/navigation/RootNavigator';
import { prepareApp } from './prepare-app';

/** Under a right-to-left system language Android swaps `left` and `right`, which would move labels off the model. */
const ROOT_STYLE = { flex: 1, direction: 'ltr' } as const;

export function App(): ReactElement | null {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void prepareApp().then(() => setIsReady(true));
  }, []);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={ROOT_STYLE} onLayout={SplashScreen.hide}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="dark" />
            <RootNavigator />
            <ToastHost />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
