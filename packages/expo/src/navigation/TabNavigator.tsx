import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { ScenesScreen } from '~/features/scenes/ScenesScreen';
import { SettingsScreen } from '~/features/settings/SettingsScreen';
import { accountQueryOptions } from '~/lib/account';
import { useQueueDrain } from '~/lib/sync/use-queue-drain';
import { preloadEditor } from './LazyEditorScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

/** The bottom of the stack, and so mounted for as long as a user is signed in. */
export function TabNavigator(): ReactElement {
  useQuery(accountQueryOptions);
  useQueueDrain();
  useEffect(preloadEditor, []);

  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Scenes" component={ScenesScreen} options={{ title: 'Scenes' }} />
      <Tabs.Screen name="Settings" component={SettingsScreen} options={{ title: 'Settings' }} />
    </Tabs.Navigator>
  );
}
