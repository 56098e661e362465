import { COLORS } from '@basswood/config/tokens';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { JoinScreen } from '~/features/join/JoinScreen';
import { ErrorBoundary } from '~/features/recovery/ErrorBoundary';
import { useIsSignedIn } from '~/store/auth-store';
import { LazyEditorScreen } from './LazyEditorScreen';
import { linking } from './linking';
import type { RootStackParamList } from './routes';
import { ScreenGuard } from './ScreenGuard';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.paper } };

export function RootNavigator(): ReactElement {
  const isSignedIn = useIsSignedIn();
  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      documentTitle={{
        formatter: (options) => `${isSignedIn ? (options?.title ?? 'Scenes') : 'Sign in'} · Basswood`,
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <ErrorBoundary>
            <ScreenGuard route={route}>{children}</ScreenGuard>
          </ErrorBoundary>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Join" component={JoinScreen} options={{ title: 'Join a scene' }} />
        {/* A swipe from the edge orbits the model, so it must not also leave the editor. */}
        <Stack.Screen
          name="Editor"
          component={LazyEditorScreen}
          options={{ title: 'Scene', gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
