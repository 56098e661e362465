import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { loadAsync } from 'expo-font';
import { detectCrashedSession } from '~/features/recovery/open-session-flag';
import { restoreSceneList } from '~/features/scenes/scene-list';
import { reportError } from '~/lib/crash-reports';
import { restoreCredentials } from '~/store/auth-store';

/** Loads what the first screen needs. A step that fails is reported, and the app starts without it. */
export async function prepareApp(): Promise<void> {
  const steps = [
    loadAsync({ Nunito_600SemiBold, Nunito_700Bold, Nunito_800ExtraBold }),
    restoreCredentials().then(restoreSceneList),
    detectCrashedSession(),
  ];
  await Promise.all(steps.map((step) => step.catch(reportError)));
}
