import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { changeAppState, createUser, expectText, launchApp, pressControl, server } from './support/app';
import { expectOpenScene, launchEditor } from './support/editor';

async function openScene() {
  const user = await createUser();
  const { sceneId } = await server.seedScene(user, { name: 'Linden Yard' });
  await launchEditor(user, sceneId);
}

/** Starts the app again with storage as it is now, because a killed process runs no cleanup. */
async function killAndRelaunch() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await screen.unmountAsync();
  await AsyncStorage.multiSet(entries as [string, string][]);
  await launchApp();
}

test('a scene that crashed can be opened anyway', async () => {
  await openScene();
  await killAndRelaunch();
  await expectText(/“Linden Yard” was open/);
  await pressControl('Open it anyway');

  await expectOpenScene('Linden Yard');
});

test('the offer can be declined for the list of scenes', async () => {
  await openScene();
  await killAndRelaunch();
  await pressControl('Back to scenes');

  await expectText('Join with code');
});

test('an app that the system ended in the background did not crash', async () => {
  await openScene();
  await changeAppState('background');
  await killAndRelaunch();

  await expectText('Join with code');
});
