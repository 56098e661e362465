import type { Edit } from '@basswood/core/records';
import { describe, expect, test, vi } from 'vitest';
import { createTestVolume } from '../support/buildings';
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

describe('submitting edits', () => {
  test('an edit shows at once, and its acknowledgement raises no second change', async () => {
    const { ann, deliverMessages } = await openSimulatedScene();
    const handleChange = vi.fn();
    ann.client.subscribe('change', handleChange);

    ann.submitEdits(setHeight('Tower', 9));
    const shownVolume = ann.document.volumes.get('Tower');
    await deliverMessages();

    expect(shownVolume.dims.z).toBe(9);
    expect(ann.document.volumes.get('Tower')).toBe(shownVolume);
    expect(handleChange).toHaveBeenCalledOnce();
  });

  test('an edit that changes nothing is not queued', async () => {
    const { ann } = await openSimulatedScene();

    ann.submitEdits(setHeight('Tower', 3));

    expect(ann.status).toMatchObject({ pendingGestureCount: 0, canUndo: false });
  });

  test.each<[string, Edit, RegExp]>([
    ['a dimension past its limit', setHeight('Tower', 2001), /between 0.05 m and 2,?000 m/],
    ['a door without its host', createDoor('Stray', 'Missing'), /no longer in this option/],
    ['deleting a host without its door', deleteVolume('Tower'), /added to it/],
    ['deleting the last option', deleteOption(OPTION_ID), /last option/],
    ['changing a map building', updateVolume('Bank', { name: 'Mine' }), /locked/],
    ['creating a map building', createVolume('Fake', { kind: 'context' }), /locked/],
    ['turning north with context', { op: 'update', entity: 'scene', fields: { northAngle: 5 } }, /North/],
    ['renaming the scene', { op: 'update', entity: 'scene', fields: { name: 'Mine' } }, /not valid/],
  ])('%s is refused and changes nothing', async (_name, edit, reason) => {
    const { ben } = await openSimulatedScene([
      createVolume('Tower'),
      createDoor('Door', 'Tower'),
      createVolume('Bank', { kind: 'context' }),
    ]);
    const volumesBefore = new Map(ben.document.volumes);

    expect(ben.submitEdits(edit)).toEqual({ ok: false, reason: expect.stringMatching(reason) });
    expect(ben.document.volumes).toEqual(volumesBefore);
    expect(ben.status.pendingGestureCount).toBe(0);
  });

  test('the 51st option is refused', async () => {
    const options = Array.from({ length: 49 }, (_, index) => createOption(SCENE_ID, `extra${index}`));
    const { ann } = await openSimulatedScene(options);

    expect(ann.submitEdits(createOption(SCENE_ID, 'last'))).toEqual({
      ok: false,
      reason: 'A scene can have at most 50 options.',
    });
  });

  test('the queued edit of an editor who has become a viewer is refused with a notice', async () => {
    const { ben, server, makeEdit, reconnectDevice } = await openSimulatedScene();
    ben.setOnline(false);
    await makeEdit(ben, setHeight('Tower', 9));
    await server.setRole(SCENE_ID, 'Ben', 'viewer');

    await reconnectDevice(ben);

    expect(ben.document.volumes.get('Tower').dims.z).toBe(3);
    expect(ben.notices).toEqual(['“Edit” was not applied. Viewers cannot edit this scene.']);
  });
});

describe('presence', () => {
  test('a peer receives the last of many cursor moves in a few messages', async () => {
    const { ann, ben, clock } = await openSimulatedScene();
    const handlePresence = vi.fn();
    ann.client.subscribe('presence', handlePresence);

    for (let x = 1; x <= 100; x++) ben.client.updatePresence({ cursor: [x, 0, 0], activeTool: 'box' });
    await clock.advance(200);

    expect(ann.client.getParticipants()[1]).toMatchObject({
      displayName: 'Ben',
      cursor: [100, 0, 0],
      activeTool: 'box',
    });
    expect(handlePresence.mock.calls.length).toBeLessThanOrEqual(2);
  });

  test('a cursor beyond the horizon and a preview of 100 volumes keep the connection', async () => {
    const { ann, ben, deliverMessages } = await openSimulatedScene();

    ben.client.updatePresence({
      cursor: [1e6, 0, 0],
      preview: Array.from({ length: 100 }, () => createTestVolume()),
    });
    await deliverMessages();

    expect(ann.client.getParticipants()[1]).toMatchObject({ cursor: null, preview: { length: 16 } });
  });

  test('a silent participant loses their seat', async () => {
    const { ann, ben, clock } = await openSimulatedScene();
    ben.crash();

    await clock.advance(19_000);
    expect(ann.client.getParticipants()).toHaveLength(2);
    await clock.advance(7000);

    expect(ann.client.getParticipants()).toHaveLength(1);
  });
});
