import { describe, expect, it } from 'vitest';
import { createTestVolume } from '../../support/buildings';
import { BLOCK, CARVED_BOX, DOOR, L_SHAPE, PENTHOUSE, SHAFT, WALL } from './sample-volumes';
import { openEditor, VIEWS } from './scripted-editor';

describe('Stretching a host', () => {
  it('carries what is glued to the stretched face', async () => {
    const editor = await openEditor(BLOCK, PENTHOUSE);
    editor.stretchVolume('block', 'z+', [0, 0, 3]);
    expect(editor.getBounds('penthouse')).toEqual([
      [7, 1, 12],
      [9, 3, 15],
    ]);
  });

  it('leaves a door where it is when the start of its wall moves', async () => {
    const editor = await openEditor(WALL, DOOR);
    editor.stretchVolume('wall', 'x-', [-2, 0, 0]);
    expect([editor.getVolume('wall').dims.x, editor.getBounds('door')[0]]).toEqual([8, [4, 0, 0]]);
  });

  it('pushes a door inward rather than leaving it hanging', async () => {
    const editor = await openEditor(WALL, DOOR);
    editor.stretchVolume('wall', 'x+', [-3, 0, 0]);
    expect(editor.getBounds('door')).toEqual([
      [2.1, 0, 0],
      [3, 0.2, 2.1],
    ]);
  });

  it('does not rewrite a child that it does not affect', async () => {
    const editor = await openEditor(WALL, DOOR);
    const doorRecord = editor.getVolume('door');
    editor.stretchVolume('wall', 'x+', [3, 0, 0]);
    expect(editor.getVolume('door')).toBe(doorRecord);
  });

  it.each([
    ['z+', 6, [0, 15]],
    ['z-', -3, [-3, 9]],
    ['z+', -6, [0, 3]],
  ])('keeps a cut right through when %s moves by %d', async (faceId, distance, expectedLevels) => {
    const editor = await openEditor(BLOCK, SHAFT);
    editor.stretchVolume('block', faceId, [0, 0, distance]);
    expect(editor.getBounds('shaft').map(([, , z]) => z)).toEqual(expectedLevels);
  });

  it('keeps an opening into a carved room open when its wall thickens', async () => {
    const editor = await openEditor(...CARVED_BOX);
    const id = editor.drawBox('cut', [1, 0, 1], [2, 0, 2], [2, 0.2, 2]);
    editor.stretchVolume('shell', 'y-', [0, -1, 0]);
    expect(editor.getBounds(id)).toEqual([
      [1, -1, 1],
      [2, 0.2, 2],
    ]);
  });

  it.each([
    [0.5, 0.5],
    [1, 1],
    [1.2, 0.2],
  ])('gives the door of a %d m wall a depth of %d m', async (thickness, expectedDepth) => {
    const editor = await openEditor(WALL, DOOR);
    editor.tools.commands.setSize('wall', 'y', thickness);
    expect(editor.getVolume('door').dims.y).toBe(expectedDepth);
  });

  it('swings a window with the side of an extrusion whose corner is dragged', async () => {
    const editor = await openEditor(L_SHAPE);
    const id = editor.placeComponent('window', [2, 0, 1.5]);
    editor.stretchVolume('wing', 'corner1', [0, -6, 0]);
    expect(editor.solid.getPlacedVolume(id).world.slice(0, 2)).toEqual([
      expect.closeTo(0.8),
      expect.closeTo(-0.6),
    ]);
  });

  it('keeps a box a box when its corner is dragged', async () => {
    const editor = await openEditor(BLOCK);
    editor.stretchVolume('block', 'corner0', [-2, -1, 0]);
    expect([editor.getBounds(), editor.getVolume().profile]).toEqual([
      [
        [-2, -1, 0],
        [10, 10, 9],
      ],
      null,
    ]);
  });
});

describe('Deleting a host', () => {
  async function deleteFirst(...volumes) {
    const editor = await openEditor(...volumes);
    editor.select(volumes[0].id);
    editor.tools.commands.deleteSelection();
    return editor;
  }

  it('deletes its door, and one undo restores both', async () => {
    const editor = await deleteFirst(WALL, DOOR);
    expect(editor.document.volumes.size).toBe(0);
    editor.client.undo();
    expect(editor.getVolume('door').gluedTo).toEqual(['wall']);
  });

  it('deletes a cut that cuts nothing else, and releases the rest where it stands', async () => {
    const editor = await deleteFirst(BLOCK, SHAFT, PENTHOUSE);
    expect([...editor.document.volumes.keys()]).toEqual(['penthouse']);
    expect([editor.getBounds('penthouse')[0], editor.getVolume('penthouse').gluedTo]).toEqual([
      [7, 1, 9],
      [],
    ]);
  });

  it('keeps a cut that also cuts another volume', async () => {
    const editor = await deleteFirst(BLOCK, SHAFT, createTestVolume({ kind: 'slab', size: [20, 20, 0.2] }));
    expect(editor.getVolume('shaft').gluedTo).toEqual([]);
  });
});

describe('The inspector', () => {
  it('glues a slab, which never glues by itself', async () => {
    const editor = await openEditor(
      BLOCK,
      createTestVolume({ id: 'roof', kind: 'slab', position: [0, 0, 9], size: [10, 10, 0.2] }),
    );
    editor.tools.commands.setGlued('roof', true);
    editor.tools.commands.setPosition('block', [5, 0, 0]);
    expect(editor.getBounds('roof')[0]).toEqual([5, 0, 9]);
  });

  it('refuses to glue a host to what it carries', async () => {
    const editor = await openEditor(BLOCK, PENTHOUSE);
    expect(editor.tools.commands.setGlued('block', true).ok).toBe(false);
  });
});

describe('Nesting', () => {
  const SHELL_VOLUME = 72 - 5.6 * 3.6 * 2.8;

  async function drawPartition() {
    const editor = await openEditor(...CARVED_BOX);
    editor.view = VIEWS.steep;
    const id = editor.drawBox('box', [2, 3.8, 0.2], [2.2, 1.8, 0.2], [2.2, 1.8, 2.2]);
    return { editor, id };
  }

  it('keeps what is drawn on the floor of a carved room', async () => {
    const { editor } = await drawPartition();
    expect(editor.solid.measureVolume()).toBeCloseTo(SHELL_VOLUME + 0.8);
    expect(editor.getVolume()).toMatchObject({ nesting: 1, gluedTo: ['room'] });
  });

  it('lets a later cut through that partition', async () => {
    const { editor } = await drawPartition();
    editor.drawBox('cut', [2.2, 2.2, 1], [2.2, 3.2, 2], [1.9, 3.2, 2]);
    expect(editor.solid.measureVolume()).toBeCloseTo(SHELL_VOLUME + 0.6);
  });

  it('keeps a volume that is moved wholly inside a cut, with its own cut', async () => {
    const editor = await openEditor(
      ...CARVED_BOX,
      createTestVolume({ id: 'plinth', position: [10, 0, 0] }),
      createTestVolume({ csgOp: 'subtract', size: [0.5, 1, 1], gluedTo: ['plinth'], glueFace: 'z+' }),
    );
    editor.tools.commands.setPosition('plinth', [1, 1, 0.2]);
    expect(editor.solid.measureVolume()).toBeCloseTo(SHELL_VOLUME + 0.5);
  });

  it('removes the partition on "Cut everything here"', async () => {
    const { editor } = await drawPartition();
    editor.tools.commands.cutEverything('room');
    expect(editor.solid.measureVolume()).toBeCloseTo(SHELL_VOLUME);
  });

  it('restores a volume that a cut swallows on "Keep inside voids"', async () => {
    const editor = await openEditor(...CARVED_BOX, createTestVolume({ id: 'plinth', position: [1, 1, 0.2] }));
    editor.tools.commands.setKeptInsideVoids('plinth', true);
    expect(editor.solid.measureVolume()).toBeCloseTo(SHELL_VOLUME + 1);
  });
});
