import { toDegrees, toRadians, transformPoint, type Vec3 } from '@basswood/core/math';
import { describe, expect, it } from 'vitest';
import { createTestVolume } from '../../support/buildings';
import { BLOCK } from './sample-volumes';
import { openEditor } from './scripted-editor';

function matchPoint(point: Vec3) {
  return point.map((coordinate) => expect.closeTo(coordinate, 6));
}

describe('Snapping', () => {
  const cases: [label: string, pointer: Vec3, expected: Vec3][] = [
    ['Corner', [9.96, 0.03, 9], [10, 0, 9]],
    ['Corner', [-0.02, 10.03, 9.02], [0, 10, 9]],
    ['Midpoint', [5.03, 0.02, 9], [5, 0, 9]],
    ['On edge', [2.33, 0.03, 9], [2.3, 0, 9]],
    ['On face', [2.33, 0, 4.48], [2.3, 0, 4.5]],
    ['Aligned', [10.03, -1.52, 0], [10, -1.5, 0]],
    ['Grid', [13.33, -4.48, 0], [13.3, -4.5, 0]],
  ];
  it.each(cases)('names "%s" at %j', async (label, pointer, expected) => {
    const editor = await openEditor(BLOCK);
    editor.tools.setTool('box');
    editor.movePointer(pointer);
    expect(editor.feedback.snap).toMatchObject({ label, point: matchPoint(expected) });
  });

  it('holds a line to a multiple of 15°', async () => {
    const editor = await openEditor();
    editor.tools.setTool('wall');
    editor.tap([0, 0, 0]);
    editor.movePointer([4.33, 2.51, 0]);
    expect(editor.feedback.snap).toMatchObject({
      label: '30°',
      point: matchPoint([5 * Math.cos(Math.PI / 6), 2.5, 0]),
    });
  });

  it('ignores a corner that is hidden behind the solid', async () => {
    const editor = await openEditor(BLOCK, createTestVolume({ position: [1, 11, 0] }));
    editor.tools.setTool('box');
    editor.movePointer([1, 11, 1]);
    expect(editor.feedback.snap.point[1]).toBeLessThan(10);
  });

  it('is suspended by Alt', async () => {
    const editor = await openEditor(BLOCK);
    editor.modifiers.isSnapSuspended = true;
    editor.tools.setTool('box');
    editor.movePointer([9.96, 0.03, 9]);
    expect(editor.feedback.snap.point).toEqual(matchPoint([9.96, 0.03, 9]));
  });

  it('snaps to context without gluing to it', async () => {
    const editor = await openEditor(createTestVolume({ kind: 'context', size: [10.03, 10, 9] }));
    editor.drawBox('box', [10, 0.02, 9], [6.03, 4, 9], [6.03, 4, 12]);
    expect([editor.getBounds(), editor.getVolume().gluedTo]).toEqual([
      [
        [6.03, 0, 9],
        [10.03, 4, 12],
      ],
      [],
    ]);
  });

  it('prefers the grid to an alignment with distant context', async () => {
    const editor = await openEditor(createTestVolume({ kind: 'context', size: [10.03, 10, 9] }));
    editor.tools.setTool('box');
    editor.movePointer([10.02, -1.52, 0]);
    expect(editor.feedback.snap).toMatchObject({ label: 'Grid', point: matchPoint([10, -1.5, 0]) });
  });

  it('aligns the grid to a tapped edge', async () => {
    const skewed = createTestVolume({ size: [10, 10, 9], angle: toRadians(17) });
    const editor = await openEditor(skewed);
    editor.tools.changeSettings({ measureMode: 'alignGrid' });
    editor.tools.setTool('measure');
    editor.tap(transformPoint(skewed.transform, [3, 0, 9]));
    expect(toDegrees(editor.grid.angle)).toBeCloseTo(17);
  });

  it('measures between two corners without changing the scene', async () => {
    const editor = await openEditor(createTestVolume({ size: [3, 4, 12] }));
    editor.tools.setTool('measure');
    editor.tap([0, 0, 0], [3, 4, 12]);
    expect([editor.feedback.dimensions[0].text, editor.client.getStatus().canUndo]).toEqual([
      '13.0 m',
      false,
    ]);
  });
});
