import { buildComponentParts, countStairSteps, listDoorSwings } from '@basswood/core/components';
import { measureSignedArea } from '@basswood/core/math';
import { COMPONENT_TYPES, getDimensionRange } from '@basswood/core/records';
import { AXIS_NAMES, placeRing } from '@basswood/core/shapes';
import { describe, expect, it } from 'vitest';
import { createTestVolume } from '../../support/buildings';
import { BLOCK, CARVED_BOX, DOOR, WALL } from './sample-volumes';
import { openEditor, VIEWS } from './scripted-editor';

describe('Component parts', () => {
  it.each(COMPONENT_TYPES)(
    'of a %s are solid and inside its size at every extreme of its limits',
    (componentType) => {
      for (let combination = 0; combination < 8; combination++) {
        const size = AXIS_NAMES.map(
          (axis, index) =>
            getDimensionRange({ componentType }, axis)[(combination >> index) & 1 ? 'max' : 'min'],
        );
        const parts = buildComponentParts({ componentType, dims: { x: size[0], y: size[1], z: size[2] } });
        const corners = parts.flatMap(({ transform, profile, height }) =>
          [0, height].flatMap((z) => placeRing(transform, profile, z)),
        );
        expect(parts.filter(({ profile, height }) => height <= 0 || measureSignedArea(profile) <= 0)).toEqual(
          [],
        );
        expect(
          corners.filter((corner) =>
            corner.some((value, axis) => value < -1e-9 || value > size[axis] + 1e-9),
          ),
        ).toEqual([]);
      }
    },
  );

  it.each([
    [1.2, 1],
    [1.25, 2],
  ])('give a %d m door %d leaves', (x, expectedCount) => {
    expect(listDoorSwings({ componentType: 'door', dims: { x, y: 0.2, z: 2.1 } })).toHaveLength(
      expectedCount,
    );
  });

  it.each([
    [0.9, 1],
    [4, 4],
  ])('give a %d m window %d panes', (x, expectedCount) => {
    const parts = buildComponentParts({ componentType: 'window', dims: { x, y: 0.2, z: 1.2 } });
    expect(parts.filter(({ finish }) => finish === 'glass')).toHaveLength(expectedCount);
  });

  it.each([
    [0.3, 2],
    [2.85, 15],
    [2.86, 16],
  ])('give a rise of %d m %d steps', (rise, expectedCount) => {
    expect(countStairSteps(rise)).toBe(expectedCount);
  });
});

describe('A door or window', () => {
  it('stands on the floor and opens right through its wall', async () => {
    const editor = await openEditor(WALL);
    editor.placeComponent('door', [1.45, 0, 1.7]);
    expect(editor.getBounds()).toEqual([
      [1, 0, 0],
      [1.9, 0.2, 2.1],
    ]);
    expect(editor.solid.measureVolume()).toBeCloseTo(6 * 0.2 * 2.8 - 0.378);
  });

  it('stands on the floor of the carved room behind the wall', async () => {
    const editor = await openEditor(...CARVED_BOX);
    editor.placeComponent('door', [1.45, 0, 1.2]);
    expect(editor.getBounds()).toEqual([
      [1, 0, 0.2],
      [1.9, 0.2, 2.3],
    ]);
  });

  it('makes a 0.2 m recess at sill height on an upper floor of a solid mass', async () => {
    const editor = await openEditor(BLOCK);
    editor.placeComponent('window', [2.6, 0, 4.53]);
    expect(editor.getBounds()).toEqual([
      [2, 0, 3.9],
      [3.2, 0.2, 5.1],
    ]);
  });

  it('is placed in a plan by a tap on the cut wall', async () => {
    const editor = await openEditor(WALL);
    editor.view = VIEWS.plan;
    editor.clipPlane = { normal: [0, 0, 1], offset: 1.2 };
    editor.placeComponent('window', [1.6, 0.05, 0]);
    expect(editor.getBounds()).toEqual([
      [1, 0, 0.9],
      [2.2, 0.2, 2.1],
    ]);
  });

  it('slides along its wall and stops at the end', async () => {
    const editor = await openEditor(WALL, DOOR);
    editor.tools.setTool('move');
    editor.drag([4.4, 0, 1.4], [9, 0, 2]);
    expect([editor.getBounds(), editor.getVolume().gluedTo]).toEqual([
      [
        [5.1, 0, 0],
        [6, 0.2, 2.1],
      ],
      ['wall'],
    ]);
  });

  it('can be carried to a thicker wall at another angle', async () => {
    const sideWall = createTestVolume({
      id: 'side',
      kind: 'wall',
      position: [9, 0, 0],
      angle: Math.PI / 2,
      size: [5, 0.4, 2.8],
    });
    const editor = await openEditor(WALL, DOOR, sideWall);
    editor.tools.setTool('move');
    editor.drag([4.4, 0, 1.4], [9, 1.45, 1.4]);
    expect([editor.getBounds(), editor.getVolume().gluedTo]).toEqual([
      [
        [8.6, 1, 0],
        [9, 1.9, 2.1],
      ],
      ['side'],
    ]);
  });

  it('takes a typed distance from the corner', async () => {
    const editor = await openEditor(WALL);
    editor.placeComponent('door', [1.45, 0, 1.2]);
    editor.typeValue('0.35', 'From the corner');
    expect(editor.getBounds()[0]).toEqual([0.35, 0, 0]);
  });

  it('flips to the other face of its wall', async () => {
    const editor = await openEditor(WALL, DOOR);
    editor.tools.commands.flipVolume('door');
    expect([editor.getBounds('door'), editor.getVolume('door').glueFace]).toEqual([
      [
        [4, 0, 0],
        [4.9, 0.2, 2.1],
      ],
      'y+',
    ]);
  });

  it('is refused a typed width of 3.2 m', async () => {
    const editor = await openEditor(WALL, DOOR);
    editor.select('door');
    expect(editor.typeValue('3.2', 'Width')).toEqual({
      ok: false,
      reason: 'Width must be between 0.6 m and 3.0 m.',
    });
  });

  it('stops a stretch at 3 m', async () => {
    const editor = await openEditor(WALL, DOOR);
    editor.stretchVolume('door', 'x-', [-3.5, 0, 0]);
    expect(editor.getVolume('door').dims.x).toBe(3);
  });
});

describe('Furniture', () => {
  it('stands on the floor of a carved room, glued to it', async () => {
    const editor = await openEditor(...CARVED_BOX);
    editor.view = VIEWS.steep;
    editor.placeComponent('furniture-table', [2.8, 2.45, 0.2]);
    expect([editor.getBounds()[0], editor.getVolume().gluedTo]).toEqual([[2, 2, 0.2], ['room']]);
  });

  it('turns its back to the wall that is tapped', async () => {
    const editor = await openEditor(...CARVED_BOX);
    editor.placeComponent('furniture-sofa', [0.2, 2.1, 2]);
    expect(editor.getBounds()).toEqual([
      [0.2, 1, 0.2],
      [1.1, 3.2, 1],
    ]);
  });

  it('turns by a quarter just after it is placed', async () => {
    const editor = await openEditor();
    editor.placeComponent('stair', [0.5, 2, 0]);
    editor.tools.runAction('turn');
    expect(editor.getBounds()).toEqual([
      [-1.5, 1.5, 0],
      [2.5, 2.5, 3],
    ]);
  });

  it('is no longer previewed once the mouse has left the view', async () => {
    const editor = await openEditor();
    editor.tools.changeSettings({ componentType: 'furniture-bed' });
    editor.tools.setTool('component');
    editor.movePointer([2, 2, 0]);
    editor.tools.handlePointerLeave();
    expect(editor.solid.listPlacedVolumes()).toEqual([]);
  });
});
