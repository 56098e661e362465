import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestVolume } from '../support/buildings';
import { changeAppState, createUser, pressControl, server } from './support/app';
import { launchEditor } from './support/editor';
import { attachGlContexts, touchViewport } from './support/viewport';

const testOnIos = Platform.OS === 'ios' ? test : test.skip;

async function openScene(volumes = [createTestVolume({ size: [10, 10, 9] })]) {
  const user = await createUser();
  const { sceneId } = await server.seedScene(user, { name: 'Yard', options: [{ name: 'A', volumes }] });
  await launchEditor(user, sceneId);
  const [gl] = await attachGlContexts();
  return { sceneId, gl };
}

function expectStoredVolumes(sceneId: string, expected: object[]) {
  return waitFor(async () => {
    const { volumes } = await server.context.hub.readDocument(sceneId);
    expect([...volumes.values()]).toMatchObject(expected);
  });
}

test('three draws a frame on a context without a canvas', async () => {
  const { gl } = await openScene();

  expect(gl.drawElements).toHaveBeenCalled();
});

testOnIos('a frame waits until the app is active again', async () => {
  const { gl } = await openScene();
  await changeAppState('inactive');
  gl.endFrameEXP.mockClear();
  await pressControl('Fit');
  await new Promise(requestAnimationFrame);
  expect(gl.endFrameEXP).not.toHaveBeenCalled();

  await changeAppState('active');
  await waitFor(() => expect(gl.endFrameEXP).toHaveBeenCalled());
});

test('one finger draws a slab', async () => {
  const { sceneId } = await openScene([]);
  await pressControl('Slab');
  await touchViewport([-100, 0], [0, 0], [100, 0]);

  await expectStoredVolumes(sceneId, [{ kind: 'slab' }]);
});

test('a typed value is committed when the panel closes without a blur', async () => {
  const { sceneId } = await openScene();
  await touchViewport([0, 0]);
  await pressControl(/^Inspect /);
  fireEvent.changeText(await screen.findByLabelText('Height'), '12');
  fireEvent(screen.getByRole('button', { name: 'Close panel' }), 'touchStart');
  await pressControl('Close panel');

  await expectStoredVolumes(sceneId, [{ dims: { z: 12 } }]);
});
