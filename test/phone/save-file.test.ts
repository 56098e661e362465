import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { saveFile } from '~/lib/save-file';

jest.mock('expo-sharing');

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test('the share sheet receives the file and its media type', async () => {
  await saveFile({ name: 'Areas.csv', mimeType: 'text/csv', contents: '300 m²' });

  expect(await getSharedFile().text()).toBe('300 m²');
  expect(jest.mocked(shareAsync).mock.lastCall![1]).toMatchObject({ mimeType: 'text/csv' });
});

test('a second export replaces the file of the same name', async () => {
  const file = { name: 'Yard.glb', mimeType: 'model/gltf-binary' };
  await saveFile({ ...file, contents: Uint8Array.of(1, 2, 3) });
  await saveFile({ ...file, contents: Uint8Array.of(255) });

  expect([...(await getSharedFile().bytes())]).toEqual([255]);
});

test('a name with a slash stays in the cache directory', async () => {
  await saveFile({ name: 'A/B.csv', mimeType: 'text/csv', contents: '' });

  expect(getSharedFile().uri).toBe(new File(Paths.cache, 'A-B.csv').uri);
});
