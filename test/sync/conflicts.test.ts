import { createTransform, getOrigin } from '@basswood/core/math';
import type { Edit } from '@basswood/core/records';
import { describe, expect, test } from 'vitest';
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

/** Ann edits first and Ben second, neither seeing the other. `lastToArrive` reconnects last. */
async function editConcurrently(annEdits: Edit[], benEdits: Edit[], lastToArrive: 'Ann' | 'Ben' = 'Ben') {
  const scene = await openSimulatedScene([
    createVolume('Tower', { position: [10, 0, 0] }),
    createVolume('Shed'),
    createOption(SCENE_ID, 'Spare'),
  ]);
  const { ann, ben } = scene;
  ann.setOnline(false);
  ben.setOnline(false);
  await scene.makeEdit(ann, ...annEdits);
  await scene.makeEdit(ben, ...benEdits);
  for (const device of lastToArrive === 'Ben' ? [ann, ben] : [ben, ann]) await scene.reconnectDevice(device);
  return { ...(await scene.readDocument()), ann, ben };
}

describe('edits of one volume', () => {
  test('the later edit wins when it arrives last, and the earlier author is told', async () => {
    const { volumes, ann, ben } = await editConcurrently([setHeight('Tower', 6)], [setHeight('Tower', 9)]);

    expect(volumes.get('Tower').dims.z).toBe(9);
    expect(ann.notices).toEqual(['Ben changed Tower after you, so your edit was replaced.']);
    expect(ben.notices).toEqual([]);
  });

  test('the later edit wins when it arrives first', async () => {
    const { volumes, ann } = await editConcurrently([setHeight('Tower', 6)], [setHeight('Tower', 9)], 'Ann');

    expect(volumes.get('Tower').dims.z).toBe(9);
    expect(ann.document.volumes.get('Tower').dims.z).toBe(9);
    expect(ann.notices).toEqual(['“Edit” was not applied. Ben changed Tower after you.']);
  });

  test('one losing operation refuses its whole gesture', async () => {
    const { volumes } = await editConcurrently(
      [setHeight('Shed', 6), setHeight('Tower', 6)],
      [setHeight('Tower', 9)],
      'Ann',
    );

    expect(volumes.get('Shed').dims.z).toBe(3);
  });

  test('a move and a stretch never combine into a shape that nobody drew', async () => {
    const move = updateVolume('Tower', { transform: createTransform([20, 0, 0]) });
    const { volumes } = await editConcurrently([move], [setHeight('Tower', 9)]);

    expect(volumes.get('Tower')).toMatchObject({ dims: { z: 9 }, transform: { 12: 10 } });
  });

  test('edits of different groups both stand, and the earlier author is told', async () => {
    const assign = updateVolume('Tower', { programType: 'Office' });
    const { volumes, ann } = await editConcurrently([assign], [setHeight('Tower', 9)], 'Ann');

    expect(volumes.get('Tower')).toMatchObject({ programType: 'Office', dims: { z: 9 } });
    expect(ann.notices).toEqual(['Ben changed Tower after you. Both edits were kept.']);
  });

  test('a device clock that is an hour fast does not win', async () => {
    const { ann, ben, clock, makeEdit, reconnectDevice } = await openSimulatedScene();
    ann.clockErrorMs = 3_600_000;
    await clock.advance(6000);
    ann.setOnline(false);
    await makeEdit(ann, setHeight('Tower', 6));
    await makeEdit(ben, setHeight('Tower', 9));
    await reconnectDevice(ann);

    expect(ann.document.volumes.get('Tower').dims.z).toBe(9);
  });
});

describe('deletes', () => {
  test('a later edit revives a deleted volume and tells the deleter', async () => {
    const { volumes, ann } = await editConcurrently([deleteVolume('Tower')], [setHeight('Tower', 9)]);

    expect(volumes.get('Tower').dims.z).toBe(9);
    expect(ann.notices).toEqual(['Ben changed Tower after you deleted it, so it is back.']);
  });

  test('an earlier edit loses to a delete', async () => {
    const { volumes, ann } = await editConcurrently([setHeight('Tower', 9)], [deleteVolume('Tower')], 'Ann');

    expect(volumes.has('Tower')).toBe(false);
    expect(ann.notices).toEqual(['“Edit” was not applied. Ben deleted Tower after you.']);
  });

  test('a later delete of a host takes an unseen door with it and tells its author', async () => {
    const { volumes, ann } = await editConcurrently(
      [createDoor('Entrance', 'Tower')],
      [deleteVolume('Tower')],
    );

    expect(volumes.has('Entrance')).toBe(false);
    expect(ann.notices).toEqual(['Ben deleted Entrance after you edited it.']);
  });

  test('a later delete of a host releases an unseen box where it stands', async () => {
    const penthouse = createVolume('Penthouse', { position: [1, 1, 3], gluedTo: ['Tower'], glueFace: 'z+' });
    const { volumes } = await editConcurrently([penthouse], [deleteVolume('Tower')]);

    expect(volumes.get('Penthouse').gluedTo).toEqual([]);
    expect(getOrigin(volumes.get('Penthouse').transform)).toEqual([11, 1, 3]);
  });

  test('an earlier delete of an option loses to a volume drawn in it', async () => {
    const drawing = createVolume('Annex', { optionId: 'Spare' });
    const { options, ann } = await editConcurrently([deleteOption('Spare')], [drawing], 'Ann');

    expect(options.has('Spare')).toBe(true);
    expect(ann.notices).toEqual(['“Edit” was not applied. Ben changed Annex after you.']);
  });

  test('an edit inside an already deleted option is refused', async () => {
    const { ben } = await editConcurrently(
      [deleteOption('Spare')],
      [createVolume('Annex', { optionId: 'Spare' })],
    );

    expect(ben.notices).toEqual(['“Edit” was not applied. The option that held Annex has been deleted.']);
  });

  test('two deletes cannot remove both last options', async () => {
    const { options, scene, ben } = await editConcurrently(
      [deleteOption(OPTION_ID)],
      [deleteOption('Spare')],
    );

    expect([...options.keys()]).toEqual(['Spare']);
    expect(scene.activeOptionId).toBe('Spare');
    expect(ben.notices).toEqual(['“Edit” was not applied. The last option cannot be deleted.']);
  });
});

test('two people cannot glue two volumes to each other', async () => {
  const glue = (id: string, hostId: string) => updateVolume(id, { gluedTo: [hostId], glueFace: 'z+' });
  const { volumes, ben } = await editConcurrently([glue('Shed', 'Tower')], [glue('Tower', 'Shed')]);

  expect(volumes.get('Tower').gluedTo).toEqual([]);
  expect(ben.notices).toEqual([expect.stringContaining('in a circle')]);
});

test('a move of a host cannot carry a glued volume past the distance limit', async () => {
  const { volumes, ben } = await editConcurrently(
    [createDoor('Door', 'Shed', { position: [3, 0, 0] })],
    [updateVolume('Shed', { transform: createTransform([9999, 0, 0]) })],
  );

  expect(getOrigin(volumes.get('Shed').transform)).toEqual([0, 0, 0]);
  expect(ben.notices).toEqual([expect.stringContaining('within 10 km')]);
});

test('a volume cannot be glued at a position past the distance limit', async () => {
  const { volumes, ben } = await editConcurrently(
    [updateVolume('Shed', { transform: createTransform([9999, 0, 0]) })],
    [createDoor('Door', 'Shed', { position: [3, 0, 0] })],
  );

  expect(volumes.has('Door')).toBe(false);
  expect(ben.notices).toEqual([expect.stringContaining('within 10 km')]);
});

test('lists merge by entry', async () => {
  const demolish = (id: string): Edit => ({
    op: 'update',
    entity: 'option',
    id: OPTION_ID,
    fields: { demolishedIds: [id] },
  });
  const { options, ann } = await editConcurrently([demolish('bank')], [demolish('kiosk')]);

  expect(options.get(OPTION_ID).demolishedIds).toEqual(['bank', 'kiosk']);
  expect(ann.notices).toEqual([]);
});

test('concurrent view settings raise no notice', async () => {
  const cutAt = (offset: number): Edit => ({
    op: 'update',
    entity: 'section',
    fields: { axis: 'z', offset, enabled: true, flipped: false, turn: 0 },
  });
  const { section, ann } = await editConcurrently([cutAt(1)], [cutAt(2)]);

  expect(section.offset).toBe(2);
  expect(ann.notices).toEqual([]);
});
