import { describe, expect, it } from 'vitest';
import { createTestVolume } from '../../support/buildings';
import { createOption, deleteVolume, updateVolume } from '../../sync/support/edits';
import { BLOCK, DOOR, PENTHOUSE, WALL } from './sample-volumes';
import { openEditor } from './scripted-editor';

const CUBE = createTestVolume({ id: 'cube', position: [14, 0, 0], size: [2, 2, 2] });

async function openMoveTool(...volumes) {
  const editor = await openEditor(...volumes);
  editor.tools.setTool('move');
  return editor;
}

describe('Move', () => {
  it('leaves a drag on empty space to the camera', async () => {
    const editor = await openMoveTool(BLOCK);
    expect(editor.startDrag([20, -5, 0], [25, -5, 0])).toBe(false);
  });

  it('moves a wall with its door by rewriting only the wall', async () => {
    const editor = await openMoveTool(WALL, DOOR);
    const doorRecord = editor.getVolume('door');
    editor.drag([1, 0, 1], [1, -2, 1]);
    expect(editor.getBounds('door')).toEqual([
      [4, -2, 0],
      [4.9, -1.8, 2.1],
    ]);
    expect(editor.getVolume('door')).toBe(doorRecord);
  });

  it('lights the face that it will be glued to before the release', async () => {
    const editor = await openMoveTool(BLOCK, CUBE);
    editor.startDrag([15, 1, 2], [4, 4, 11]);
    expect(editor.feedback.litFace).toEqual([
      [0, 0, 9],
      [10, 0, 9],
      [10, 10, 9],
      [0, 10, 9],
    ]);
  });

  it('glues what is dropped on a roof', async () => {
    const editor = await openMoveTool(BLOCK, CUBE);
    editor.drag([15, 1, 2], [4, 4, 11]);
    expect([editor.getBounds(), editor.getVolume().gluedTo]).toEqual([
      [
        [3, 3, 9],
        [5, 5, 11],
      ],
      ['block'],
    ]);
  });

  it('releases what is dragged off a roof to the ground', async () => {
    const editor = await openMoveTool(BLOCK, PENTHOUSE);
    editor.drag([8, 2, 12], [18, 2, 3]);
    expect([editor.getBounds(), editor.getVolume().gluedTo]).toEqual([
      [
        [17, 1, 0],
        [19, 3, 3],
      ],
      [],
    ]);
  });

  it('does not jump onto a volume that only hides its foot', async () => {
    const editor = await openMoveTool(BLOCK, createTestVolume({ position: [2, 11, 0], size: [2, 2, 14] }));
    editor.drag([3, 12, 14], [4, 12, 14]);
    expect(editor.getBounds()[0]).toEqual([3, 11, 0]);
  });

  it('moves along one axis by its arrow, and takes a distance typed afterwards', async () => {
    const editor = await openMoveTool(BLOCK);
    editor.select('block');
    editor.dragHandle('z', [0, 0, 2]);
    editor.typeValue('3.25');
    expect(editor.getBounds()[0]).toEqual([0, 0, 3.25]);
  });

  it('turns in steps of 15°', async () => {
    const editor = await openMoveTool(BLOCK);
    editor.select('block');
    editor.drag(editor.getHandle('turn'), [5 + Math.cos(4.5), 5 + Math.sin(4.5), 9]);
    expect(editor.getVolume().transform[1]).toBeCloseTo(Math.sin(Math.PI / 6));
  });

  it('moves several volumes in one undo step', async () => {
    const editor = await openMoveTool(BLOCK, CUBE);
    editor.tools.changeSettings({ isMultiSelect: true });
    editor.tap([5, 0, 4], [15, 0, 1]);
    editor.drag([15, 0, 1], [15, -3, 1]);
    expect(editor.solid.getBounds()).toEqual({ min: [0, -3, 0], max: [16, 7, 9] });
    editor.client.undo();
    expect(editor.solid.getBounds()).toEqual({ min: [0, 0, 0], max: [16, 10, 9] });
  });

  it('repeats a copy ×N, and removes the surplus when N is lowered', async () => {
    const editor = await openMoveTool(WALL, DOOR);
    editor.tools.changeSettings({ isCopying: true });
    editor.drag([1, 0, 1], [1, -2, 1]);
    editor.typeValue('x5', 'Copies');
    editor.typeValue('3', 'Copies');
    expect(editor.listVolumes('Door').map(({ bounds }) => bounds.min[1])).toEqual([0, -2, -4, -6]);
  });

  it('does not move a locked volume', async () => {
    const editor = await openMoveTool({ ...BLOCK, locked: true });
    expect(editor.startDrag([5, 0, 4], [8, 0, 4])).toBe(false);
  });

  it('keeps a name that a colleague gives during the drag', async () => {
    const editor = await openMoveTool(BLOCK);
    editor.startDrag([5, 0, 4], [8, 0, 4]);
    await editor.scene.makeEdit(editor.scene.ben, updateVolume('block', { name: 'Tower' }));
    editor.tools.handlePointerUp(editor.createPointer([8, 0, 4]));
    expect([editor.getVolume().name, editor.getBounds()[0]]).toEqual(['Tower', [3, 0, 0]]);
  });

  it('ends the drag when a colleague deletes the volume', async () => {
    const editor = await openMoveTool(BLOCK);
    editor.startDrag([5, 0, 4], [8, 0, 4]);
    await editor.scene.makeEdit(editor.scene.ben, deleteVolume('block'));
    editor.tools.handlePointerUp(editor.createPointer([8, 0, 4]));
    expect(editor.solid.listPlacedVolumes()).toEqual([]);
  });
});

describe('Commands', () => {
  it('duplicates a door along its wall, toward the side with room', async () => {
    const editor = await openEditor(WALL, DOOR);
    editor.select('door');
    editor.tools.commands.duplicateSelection();
    expect([editor.getBounds()[0], editor.getVolume().gluedTo]).toEqual([[2.8, 0, 0], ['wall']]);
  });

  it('pastes each copy beside the last', async () => {
    const editor = await openEditor(CUBE);
    editor.select('cube');
    editor.tools.commands.copySelection();
    editor.tools.commands.pasteClipboard();
    editor.tools.commands.pasteClipboard();
    expect(editor.listVolumes('Box').map(({ bounds }) => bounds.min[0])).toEqual([14, 17, 20]);
  });

  it('pastes in place into another option, keeping glue and lineage', async () => {
    const editor = await openEditor(WALL, DOOR);
    editor.select('wall');
    editor.tools.commands.copySelection();
    editor.scene.ann.submitEdits(createOption(editor.document.scene.id, 'option-2'));
    editor.optionId = 'option-2';
    editor.tools.commands.pasteClipboard();
    expect(editor.listVolumes('Door')[0].volume).toMatchObject({
      optionId: 'option-2',
      lineageId: 'door',
      gluedTo: editor.selection,
      transform: DOOR.transform,
    });
  });

  it('keeps the glued side of a volume in place when its size is set', async () => {
    const editor = await openEditor(BLOCK);
    const id = editor.drawBox('box', [2, 0, 3], [6, 0, 6], [6, -2, 6]);
    editor.tools.commands.setSize(id, 'y', 3);
    expect(editor.getBounds(id)).toEqual([
      [2, -3, 3],
      [6, 0, 6],
    ]);
  });

  it('refuses a position beyond 10 km', async () => {
    const editor = await openEditor(BLOCK);
    expect(editor.tools.commands.setPosition('block', [20_000, 0, 0])).toEqual({
      ok: false,
      reason: expect.stringContaining('10 km'),
    });
  });
});
