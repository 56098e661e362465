import { measureSignedArea, type Vec2, type Vec3 } from '@basswood/core/math';
import { describe, expect, it } from 'vitest';
import { createTestVolume } from '../../support/buildings';
import { DOOR, WALL } from './sample-volumes';
import { openEditor, VIEWS } from './scripted-editor';

const WALL_HEIGHT = 2.8;

async function drawWalls(points: Vec2[], wallAlignment: 'left' | 'center' | 'right' = 'center') {
  const editor = await openEditor();
  editor.pickRadius = 0.01;
  editor.tools.changeSettings({ wallAlignment });
  editor.tools.setTool('wall');
  editor.tap(...points.map(([x, y]): Vec3 => [x, y, 0]));
  return editor;
}

/** The area of a counter-clockwise `ring` after a mitred outward offset by `distance`. */
function measureOffsetArea(ring: Vec2[], distance: number): number {
  const sides = ring.map(([x, y], index) => [
    ring[(index + 1) % ring.length][0] - x,
    ring[(index + 1) % ring.length][1] - y,
  ]);
  return sides.reduce((area, [x, y], index) => {
    const [nextX, nextY] = sides[(index + 1) % sides.length];
    const turn = Math.atan2(x * nextY - y * nextX, x * nextX + y * nextY);
    return area + Math.hypot(x, y) * distance + Math.tan(turn / 2) * distance ** 2;
  }, measureSignedArea(ring));
}

describe('Wall', () => {
  const rings: Record<string, Vec2[]> = {
    rectangle: [
      [0, 0],
      [4, 0],
      [4, 3],
      [0, 3],
    ],
    'sharp triangle': [
      [0, 0],
      [9, 0],
      [8, 3.3],
    ],
    'concave outline': [
      [0, 0],
      [7, 1],
      [8, 6],
      [4, 3.5],
      [1, 7],
    ],
  };
  const alignments = [
    ['left', 0],
    ['center', 0.1],
    ['right', 0.2],
  ] as const;

  for (const [name, ring] of Object.entries(rings)) {
    it.each(alignments)(
      `closes a ${name} with clean corners when aligned %s`,
      async (alignment, outerOffset) => {
        const editor = await drawWalls([...ring, ring[0]], alignment);
        const expectedArea =
          measureOffsetArea(ring, outerOffset) - measureOffsetArea(ring, outerOffset - 0.2);
        expect(editor.solid.measureVolume()).toBeCloseTo(expectedArea * WALL_HEIGHT, 4);
        expect(editor.feedback.isBusy).toBe(false);
      },
    );
  }

  it('stays a plain box at right angles', async () => {
    const editor = await drawWalls([
      [0, 0],
      [4, 0],
      [4, 3],
    ]);
    expect(editor.listVolumes('Wall').map(({ volume }) => volume.profile)).toEqual([null, null]);
  });

  it('takes a typed length in the direction of the mouse', async () => {
    const editor = await drawWalls([[0, 0]], 'left');
    editor.movePointer([2, 0, 0]);
    editor.typeValue('4.35');
    expect(editor.listVolumes('Wall')[0].volume.dims.x).toBe(4.35);
  });

  it('continues from the new end when the last length is retyped', async () => {
    const editor = await drawWalls(
      [
        [0, 0],
        [4, 0],
        [4, 2],
      ],
      'left',
    );
    editor.typeValue('3');
    editor.tap([0, 3, 0], [0, 0, 0]);
    expect(editor.solid.measureVolume()).toBeCloseTo((4 * 3 - 3.6 * 2.6) * WALL_HEIGHT);
  });

  it('keeps the placed walls after Escape', async () => {
    const editor = await drawWalls([
      [0, 0],
      [4, 0],
      [4, 3],
    ]);
    editor.movePointer([0, 3, 0]);
    editor.tools.cancelGesture();
    expect(editor.solid.listPlacedVolumes()).toHaveLength(2);
  });

  it('steps back one corner on undo', async () => {
    const editor = await drawWalls(
      [
        [0, 0],
        [4, 0],
        [4, 3],
      ],
      'left',
    );
    editor.client.undo();
    editor.tap([4, 5, 0]);
    expect(editor.listVolumes('Wall').map(({ volume }) => volume.dims.x)).toEqual([4, 5]);
  });

  it('is cut to the face of a wall that it meets at a slant', async () => {
    const editor = await openEditor(WALL);
    editor.tools.setTool('wall');
    editor.tap([5, -3, 0], [2, 0, 0]);
    expect(editor.solid.measureVolume()).toBeCloseTo((6 + 3 * Math.SQRT2) * 0.2 * WALL_HEIGHT, 4);
  });

  it('mitres with the free end of an earlier wall, whose door stays in place', async () => {
    const editor = await openEditor(WALL, DOOR);
    editor.tools.setTool('wall');
    editor.tap([0, 0, 0], [-3, -2.9, 0]);
    expect(editor.getVolume('door').glueFace).toBe('edge0');
    expect(editor.getBounds('door')).toEqual([
      [4, 0, 0],
      [4.9, 0.2, 2.1],
    ]);
  });

  it('stands on and is glued to the slab whose corner it starts at', async () => {
    const editor = await openEditor(createTestVolume({ id: 'slab', kind: 'slab', size: [8, 5, 0.2] }));
    editor.tools.changeSettings({ wallAlignment: 'left' });
    editor.tools.setTool('wall');
    editor.tap([0.02, 0, 0.17], [8, 0, 0.2]);
    const [{ volume }] = editor.listVolumes('Wall');
    expect([editor.getBounds(volume.id), volume.gluedTo]).toEqual([
      [
        [0, 0, 0.2],
        [8, 0.2, 3],
      ],
      ['slab'],
    ]);
  });

  it('stands on the floor when it is started on a cut wall in a plan', async () => {
    const editor = await openEditor(WALL);
    editor.view = VIEWS.plan;
    editor.clipPlane = { normal: [0, 0, 1], offset: 1.2 };
    editor.tools.setTool('wall');
    editor.tap([2, 0.18, 0], [2, 3, 0]);
    expect(editor.getBounds(editor.listVolumes('Wall')[1].volume.id)).toEqual([
      [1.9, 0.2, 0],
      [2.1, 3, 2.8],
    ]);
  });
});
