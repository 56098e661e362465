import { screen } from '@testing-library/react-native';
import { createTestVolume } from '../support/buildings';
import {
  createUser,
  enterText,
  expectText,
  launchApp,
  pressControl,
  selectMenuItem,
  server,
} from './support/app';
import { expectOpenScene, launchEditor } from './support/editor';
import { attachGlContexts } from './support/viewport';

const PANEL_NAMES = [
  'Options',
  'Volumes',
  'Import',
  'Map context',
  'Sun study',
  'Section',
  'Program',
  'Export',
  'Plugins',
  'Share',
];
const TOOL_NAMES = ['Box', 'Push-Pull', 'Cut', 'Slab', 'Wall', 'Move', 'Stretch', 'Sketch'];

async function openSite() {
  const user = await createUser();
  const { sceneId } = await server.seedScene(user, {
    name: 'Linden Yard',
    options: [{ name: 'A', volumes: [createTestVolume({ size: [10, 10, 9], programType: 'Office' })] }],
    mapContext: { origin: { lat: 69.65, lon: 18.96 }, radius: 100 },
  });
  await launchEditor(user, sceneId);
  await attachGlContexts();
}

async function expectHeading(name: string) {
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
}

test('a new scene opens in the editor and is listed afterwards', async () => {
  await launchApp({ user: await createUser() });
  await pressControl('New scene');
  await enterText('Name', 'Reed Bay sauna');
  await pressControl('Create');
  await expectOpenScene('Reed Bay sauna');
  await pressControl('Back to scenes');

  await expectText('Updated just now');
});

test('an invite link joins and opens its scene', async () => {
  const { inviteCode } = await server.seedScene(await createUser(), { name: 'Linden Yard' });
  await launchApp({ user: await createUser('Ilona'), url: `basswood://join/${inviteCode}` });

  await expectOpenScene('Linden Yard');
});

test.each(PANEL_NAMES)('the %s panel mounts', async (panelName) => {
  await openSite();
  await selectMenuItem('Scene menu', panelName);

  await expectHeading(panelName);
});

test('the list of people mounts', async () => {
  await openSite();
  await pressControl(/^People here/);

  await expectHeading('People here');
});

test('the Components drawer mounts', async () => {
  await openSite();
  await pressControl('Components');

  await expectHeading('Furniture');
});

test('Walk shows its joystick', async () => {
  await openSite();
  await pressControl('Walk');

  expect(await screen.findByLabelText(/^Joystick/)).toBeOnTheScreen();
});

test('every tool mounts its options', async () => {
  await openSite();
  for (const toolName of TOOL_NAMES) {
    await pressControl(toolName);
    await expectText(new RegExp(`^${toolName} · `));
  }
});
