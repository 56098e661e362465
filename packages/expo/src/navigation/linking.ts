import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { RootStackParamList } from './routes';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [createURL('/')],
  config: {
    // Puts Scenes under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Scenes: '', Settings: 'settings' } },
      Join: 'join/:code?',
      Editor: 'scenes/:sceneId',
    },
  },
};
