import { readModel } from '@basswood/formats/model';
import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { PNG } from 'pngjs';
import { Linking } from 'react-native';
import { createTestVolume } from '../support/buildings';
import { createUser, expectText, pressControl, selectMenuItem, server } from './support/app';
import { launchEditor } from './support/editor';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-sharing');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));

async function openPanel(panelName: string) {
  const user = await createUser();
  const { sceneId } = await server.seedScene(user, {
    name: 'Yard',
    options: [{ name: 'A', volumes: [createTestVolume()] }],
  });
  await launchEditor(user, sceneId);
  await selectMenuItem('Scene menu', panelName);
  return sceneId;
}

function writeCachedFile(name: string, contents: string | Uint8Array) {
  const file = new File(Paths.cache, name);
  file.create();
  file.write(contents);
  return file.uri;
}

test('a picked model is read from the file system and added to the scene', async () => {
  const uri = writeCachedFile('picked', 'v 0 0 0\nv 4 0 0\nv 0 3 0\nf 1 2 3');
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ name: 'Gable.OBJ', uri }] });
  const sceneId = await openPanel('Import');
  await pressControl('Choose files');
  await pressControl('Add to scene');

  expect(await screen.findByRole('button', { name: 'Delete reference' })).toBeOnTheScreen();
  await waitFor(async () => {
    const { references } = await server.context.hub.readDocument(sceneId);
    expect([...references.values()]).toMatchObject([{ name: 'Gable', format: 'obj', scale: 1 }]);
  });
});

test('a photo wider than the largest texture is reduced', async () => {
  const uri = writeCachedFile('photo', PNG.sync.write(new PNG({ width: 8192, height: 4 })));
  const bitmap = { saveAsync: async () => ({ uri, width: 4096, height: 2 }), release: jest.fn() };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => bitmap, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: true });
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, fileName: null }] });
  await openPanel('Import');
  await pressControl('Photos');

  await expectText('PNG image');
  expect(context.resize).toHaveBeenCalledWith({ width: 4096, height: 2 });
});

test('a refused photo permission explains itself and leads to Settings', async () => {
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: false });
  await openPanel('Import');
  await pressControl('Photos');
  await expectText(/Allow Photos for Basswood in Settings/);
  await pressControl('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('an export goes to the share sheet', async () => {
  await openPanel('Export');
  await pressControl('Export glTF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const file = new File(jest.mocked(shareAsync).mock.calls[0][0]);
  expect((await readModel([{ name: file.uri, bytes: await file.bytes() }])).triangles).toBe(12);
});
