import { removeStoredSceneList } from '~/features/scenes/scene-list';
import { useRootNavigation } from '~/navigation/routes';
import { clearCredentials } from '~/store/auth-store';

/** Returns a function that forgets the user on this device. The next user starts at Scenes. */
export function useLocalSignOut(): () => Promise<void> {
  const navigation = useRootNavigation();
  return async () => {
    clearCredentials('signedOut');
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    await removeStoredSceneList();
  };
}
