import { programOf } from '@basswood/core/program';
import { describe, expect, it } from 'vitest';
import { createTestVolume } from '../../support/buildings';
import { BLOCK, CARVED_BOX } from './sample-volumes';
import { openEditor, VIEWS } from './scripted-editor';

async function startFootprint() {
  const editor = await openEditor();
  editor.tools.setTool('box');
  editor.drag([0, 0, 0], [10, 8, 0]);
  return editor;
}

describe('Box', () => {
  it('takes its height from a second drag that starts anywhere', async () => {
    const editor = await startFootprint();
    editor.drag([2, 2, 0], [2, 2, 9]);
    expect(editor.getBounds()).toEqual([
      [0, 0, 0],
      [10, 8, 9],
    ]);
  });

  it('follows a hovering mouse until a click', async () => {
    const editor = await startFootprint();
    editor.movePointer([10, 8, 4.5]);
    expect(editor.solid.measureVolume()).toBeCloseTo(360);
    editor.tap([10, 8, 4.5]);
    expect(editor.getVolume().dims).toEqual({ x: 10, y: 8, z: 4.5 });
  });

  it('is one floor high when Done is chosen without a height', async () => {
    const editor = await startFootprint();
    editor.tools.runAction('done');
    expect(editor.getVolume().dims.z).toBe(3);
  });

  it('takes all three sizes from typed values', async () => {
    const editor = await openEditor();
    editor.tools.setTool('box');
    editor.tap([1, 1, 0]);
    for (const text of ['3,45', '250 cm', `10'`]) editor.typeValue(text);
    expect(editor.getVolume().dims).toEqual({ x: 3.45, y: 2.5, z: 3.048 });
  });

  it('keeps a typed width while the pointer moves on', async () => {
    const editor = await openEditor();
    editor.tools.setTool('box');
    editor.tap([0, 0, 0]);
    editor.typeValue('3.33');
    editor.tap([8, 5, 0]);
    editor.tools.runAction('done');
    expect(editor.getVolume().dims).toEqual({ x: 3.33, y: 5, z: 3 });
  });

  it('keeps its first corner when a size is typed just after the drag', async () => {
    const editor = await openEditor();
    editor.drawBox('box', [0, 0, 0], [-4, -4, 0], [-4, -4, 3]);
    editor.typeValue('6', 'Width');
    expect(editor.getBounds()).toEqual([
      [-6, -4, 0],
      [0, 0, 3],
    ]);
  });

  it('refuses a typed size past the limit, with the allowed range', async () => {
    const editor = await startFootprint();
    expect(editor.typeValue('2001')).toEqual({
      ok: false,
      reason: 'Height must be between 0.05 m and 2,000.0 m.',
    });
  });

  it('stops a drag at the largest size', async () => {
    const editor = await startFootprint();
    editor.drag([10, 8, 0], [10, 8, 2500]);
    expect(editor.getVolume().dims.z).toBe(2000);
  });

  it('is one undo step', async () => {
    const editor = await openEditor();
    editor.drawBox('box', [0, 0, 0], [4, 4, 0], [4, 4, 3]);
    editor.client.undo();
    expect(editor.document.volumes.size).toBe(0);
    expect(editor.feedback.dimensions).toEqual([]);
  });

  it('leaves nothing behind after Escape', async () => {
    const editor = await startFootprint();
    editor.movePointer([10, 8, 5]);
    expect(editor.tools.cancelGesture()).toBe(true);
    expect(editor.solid.listPlacedVolumes()).toEqual([]);
  });

  it('keeps the footprint when a second finger interrupts the height', async () => {
    const editor = await startFootprint();
    editor.startDrag([10, 8, 0], [10, 8, 5]);
    editor.tools.cancelPointer();
    editor.drag([10, 8, 0], [10, 8, 2]);
    expect(editor.getVolume().dims).toEqual({ x: 10, y: 8, z: 2 });
  });

  it('stands upright and glued when it is drawn on a wall', async () => {
    const editor = await openEditor(BLOCK);
    editor.drawBox('box', [2, 0, 3], [6, 0, 6], [6, -2, 6]);
    expect(editor.getVolume()).toMatchObject({
      dims: { x: 4, y: 2, z: 3 },
      gluedTo: ['block'],
      glueFace: 'y-',
    });
  });

  it('lies on the face that a drag from a corner crosses', async () => {
    const editor = await openEditor(BLOCK);
    editor.drawBox('box', [0.02, 0, 8.97], [4, 4, 9], [4, 4, 12]);
    expect(editor.getBounds()).toEqual([
      [0, 0, 9],
      [4, 4, 12],
    ]);
  });

  it('takes its height from a drag up the screen in a plan', async () => {
    const editor = await openEditor();
    editor.view = VIEWS.plan;
    editor.drawBox('box', [0, 0, 0], [4, 4, 0], [4, 10, 0]);
    expect(editor.getBounds()).toEqual([
      [0, 0, 0],
      [4, 4, 6],
    ]);
  });

  it('is drawn on a reference without gluing to it', async () => {
    const editor = await openEditor();
    editor.view = VIEWS.plan;
    editor.castReferenceRay = ({ origin: [x, y] }) => ({
      referenceId: 'scan',
      point: [x, y, 5],
      normal: [0, 0, 1],
      distance: 1,
    });
    editor.drawBox('box', [0, 0, 5], [4, 4, 5], [4, 7, 5]);
    expect([editor.getBounds(), editor.getVolume().gluedTo]).toEqual([
      [
        [0, 0, 5],
        [4, 4, 8],
      ],
      [],
    ]);
  });
});

describe('Cut', () => {
  it('snaps right through when it is dragged past the far side', async () => {
    const editor = await openEditor(BLOCK);
    editor.tools.setTool('cut');
    editor.drag([3, 3, 9], [7, 7, 9]);
    editor.startDrag([7, 7, 9], [7, 7, -4]);
    expect(editor.feedback.snap.label).toBe('Right through');
    expect(programOf(editor.solid).total).toBeCloseTo(252);
  });

  it('goes right through on a tap, glued to its host', async () => {
    const editor = await openEditor(BLOCK);
    editor.tools.setTool('cut');
    editor.drag([3, 0, 0], [7, 0, 3]);
    editor.tap([5, 0, 1]);
    expect([editor.getBounds(), editor.getVolume().gluedTo]).toEqual([
      [
        [3, 0, 0],
        [7, 10, 3],
      ],
      ['block'],
    ]);
  });

  it('stops at the first air when it goes through the wall of a carved room', async () => {
    const editor = await openEditor(...CARVED_BOX);
    editor.tools.setTool('cut');
    editor.drag([1, 0, 1], [2, 0, 2]);
    editor.tools.runAction('through');
    expect(editor.getVolume().dims.y).toBe(0.2);
  });

  it('does not glue when it also meets an unrelated volume', async () => {
    const editor = await openEditor(BLOCK, createTestVolume({ position: [10, 0, 0], size: [5, 10, 6] }));
    editor.drawBox('cut', [8, 3, 9], [12, 7, 9], [12, 7, 3]);
    expect(editor.getVolume().gluedTo).toEqual([]);
  });

  it('is selected by a tap on a face that it made', async () => {
    const editor = await openEditor(...CARVED_BOX);
    editor.tap([2, 3.8, 2]);
    expect(editor.selection).toEqual(['room']);
  });
});

describe('Slab', () => {
  it('is a rectangle after one drag, and never glues by itself', async () => {
    const editor = await openEditor(BLOCK);
    editor.tools.setTool('slab');
    editor.drag([1, 1, 9], [6, 4, 9]);
    expect(editor.getVolume()).toMatchObject({ kind: 'slab', dims: { x: 5, y: 3, z: 0.2 }, gluedTo: [] });
  });

  it('follows tapped corners until the first is tapped again', async () => {
    const editor = await openEditor();
    editor.tools.setTool('slab');
    editor.tap([0, 0, 0], [8, 0, 0], [8, 3, 0], [3, 3, 0], [3, 8, 0], [0, 8, 0], [0, 0, 0]);
    expect(editor.solid.measureVolume()).toBeCloseTo(39 * 0.2);
    expect(editor.feedback.isBusy).toBe(false);
  });

  it('refuses an outline that crosses itself, and keeps the earlier corners', async () => {
    const editor = await openEditor();
    editor.tools.setTool('slab');
    editor.tap([0, 0, 0], [4, 0, 0], [0, 4, 0], [5, 5, 0], [0, 0, 0]);
    expect(editor.refusals).toEqual(['An outline cannot cross itself.']);
    expect(editor.feedback.handles).toHaveLength(3);
  });
});
