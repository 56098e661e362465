import { useIsFocused, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCrashedSceneId } from '~/features/recovery/open-session-flag';
import { RecoveryScreen } from '~/features/recovery/RecoveryScreen';
import { SignInScreen } from '~/features/sign-in/SignInScreen';
import { useIsSignedIn } from '~/store/auth-store';
import type { RootStackParamList } from './routes';

interface ScreenGuardProps {
  route: RouteProp<RootStackParamList>;
  children: ReactElement;
}

/**
 * Shows Sign-in or the recovery offer in place of a screen. The route is left unchanged, so an invite link
 * or an open scene is still there after signing in, even across a reload.
 */
export function ScreenGuard({ route, children }: ScreenGuardProps): ReactElement | null {
  const isFocused = useIsFocused();
  const isSignedIn = useIsSignedIn();
  const crashedSceneId = useCrashedSceneId();
  if (!isSignedIn) return isFocused ? <SignInScreen isInvited={route.name === 'Join'} /> : null;

  const routeSceneId = route.params && 'sceneId' in route.params ? route.params.sceneId : undefined;
  if (crashedSceneId !== null && (route.name === 'Tabs' || routeSceneId === crashedSceneId)) {
    return isFocused ? <RecoveryScreen sceneId={crashedSceneId} /> : null;
  }
  return children;
}
