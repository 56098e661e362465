import { expect, test } from 'vitest';
import {
  createDoor,
  createOption,
  createVolume,
  deleteOption,
  deleteVolume,
  setHeight,
  updateVolume,
} from './support/edits';
import { openSimulatedScene, OPTION_ID, SCENE_ID } from './support/simulated-scene';

const STALE_UNDO_NOTICE = '“Undo Edit” was not applied. Someone has changed it since.';

test("undo reverses only its own user's edit", async () => {
  const { ann, ben, makeEdit, deliverMessages } = await openSimulatedScene();
  await makeEdit(ann, setHeight('Tower', 9));
  await makeEdit(ben, updateVolume('Tower', { programType: 'Office' }));

  ann.client.undo();
  await deliverMessages();

  expect(ben.document.volumes.get('Tower')).toMatchObject({ dims: { z: 3 }, programType: 'Office' });
});

test('undo unsets a field that was unset before', async () => {
  const { ann, ben, makeEdit, deliverMessages } = await openSimulatedScene();
  await makeEdit(ann, updateVolume('Tower', { floorHeight: 4 }));

  ann.client.undo();
  await deliverMessages();

  expect(ben.document.volumes.get('Tower').floorHeight).toBeUndefined();
});

test('a whole history can be undone and redone offline', async () => {
  const { ann, ben, reconnectDevice } = await openSimulatedScene();
  ann.setOnline(false);
  const edits = [createVolume('Shed'), setHeight('Shed', 5), deleteVolume('Tower')];
  for (const edit of edits) ann.submitEdits(edit);

  edits.forEach(ann.client.undo);
  expect([...ann.document.volumes.keys()]).toEqual(['Tower']);
  edits.forEach(ann.client.redo);
  await reconnectDevice(ann);

  expect([...ben.document.volumes.values()]).toMatchObject([{ id: 'Shed', dims: { z: 5 } }]);
  expect(ann.notices).toEqual([]);
});

test('undoing the delete of an option restores its volumes under the same ids', async () => {
  const { ann, ben, makeEdit, deliverMessages } = await openSimulatedScene([
    createVolume('Wall'),
    createDoor('Door', 'Wall'),
    createOption(SCENE_ID, 'Spare'),
  ]);
  await makeEdit(ann, deleteOption(OPTION_ID));
  expect(ben.document.volumes.size).toBe(0);

  ann.client.undo();
  await deliverMessages();

  expect(ben.document.volumes.get('Door')).toMatchObject({ optionId: OPTION_ID, gluedTo: ['Wall'] });
});

test('an undo of values that have changed is refused and leaves the stack', async () => {
  const { ann, ben, makeEdit } = await openSimulatedScene();
  await makeEdit(ann, setHeight('Tower', 6));
  await makeEdit(ben, setHeight('Tower', 9));

  ann.client.undo();

  expect(ann.notices).toEqual([STALE_UNDO_NOTICE]);
  expect(ann.status).toMatchObject({ canUndo: false, canRedo: false });
});

test('the server refuses an undo of values that changed unseen', async () => {
  const { ann, ben, makeEdit, reconnectDevice } = await openSimulatedScene();
  await makeEdit(ann, setHeight('Tower', 6));
  ann.setOnline(false);
  await makeEdit(ben, setHeight('Tower', 9));

  ann.client.undo();
  await reconnectDevice(ann);

  expect(ann.document.volumes.get('Tower').dims.z).toBe(9);
  expect(ann.notices).toContain(STALE_UNDO_NOTICE);
  expect(ann.status.canRedo).toBe(false);
});

test('the server refuses an undo that would remove a door that someone else added', async () => {
  const { ann, ben, makeEdit, reconnectDevice } = await openSimulatedScene([]);
  await makeEdit(ann, createVolume('Wall'));
  ann.setOnline(false);
  await makeEdit(ben, createDoor('Door', 'Wall'));

  ann.client.undo();
  await reconnectDevice(ann);

  expect(ben.document.volumes.size).toBe(2);
  expect(ann.notices).toEqual([STALE_UNDO_NOTICE]);
});

test('a view setting neither enters undo nor clears redo', async () => {
  const { ann } = await openSimulatedScene([createOption(SCENE_ID, 'Spare')]);
  ann.submitEdits(createVolume('Shed'));
  ann.client.undo();

  ann.client.submitEdits([{ op: 'update', entity: 'scene', fields: { activeOptionId: 'Spare' } }], {
    label: 'Switch option',
    isViewSetting: true,
  });

  expect(ann.status).toMatchObject({ canUndo: false, canRedo: true });
});
