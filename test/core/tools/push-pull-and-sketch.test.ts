import type { Vec3 } from '@basswood/core/math';
import { isClosedStroke } from '@basswood/core/records';
import { describe, expect, it } from 'vitest';
import { createTestVolume } from '../../support/buildings';
import { BLOCK, CARVED_BOX, L_SHAPE } from './sample-volumes';
import { openEditor, VIEWS, type ScriptedEditor } from './scripted-editor';

function sketchStraight(editor: ScriptedEditor, ...points: Vec3[]) {
  editor.tools.changeSettings({ sketchMode: 'straight' });
  editor.tools.setTool('sketch');
  editor.tap(...points);
}

function sketchFreehand(editor: ScriptedEditor, points: Vec3[]) {
  editor.tools.setTool('sketch');
  editor.tools.handlePointerDown(editor.createPointer(points[0]));
  for (const point of points) editor.movePointer(point);
  editor.tools.handlePointerUp(editor.createPointer(points.at(-1)));
}

function pullFace(editor: ScriptedEditor, start: Vec3, end: Vec3) {
  editor.tools.setTool('pushPull');
  editor.drag(start, end);
}

describe('Push-Pull', () => {
  it('snaps the top of a mass to whole floors', async () => {
    const editor = await openEditor(BLOCK);
    editor.pickRadius = 0.5;
    pullFace(editor, [5, 5, 9], [5, 5, 14.8]);
    expect(editor.getVolume('block').dims.z).toBe(15);
  });

  it('moves a tapped face by a typed distance', async () => {
    const editor = await openEditor(BLOCK);
    editor.tools.setTool('pushPull');
    editor.tap([5, 0, 4]);
    editor.typeValue('-1.25');
    expect(editor.getBounds('block')).toEqual([
      [0, 1.25, 0],
      [10, 10, 9],
    ]);
  });

  it('stops at the smallest size', async () => {
    const editor = await openEditor(BLOCK);
    pullFace(editor, [10, 5, 4], [-5, 5, 4]);
    expect(editor.getVolume('block').dims.x).toBe(0.05);
  });

  it('moves one side of an extrusion', async () => {
    const editor = await openEditor(L_SHAPE);
    pullFace(editor, [8, 1, 1], [10, 1, 1]);
    expect(editor.solid.measureVolume()).toBeCloseTo((39 + 6) * 3);
  });

  it('moves a face that a cut made', async () => {
    const editor = await openEditor(...CARVED_BOX);
    pullFace(editor, [2, 3.8, 2.5], [2, 3, 2.5]);
    expect(editor.getVolume('room').dims.y).toBe(2.8);
  });

  it('pushes a face that is seen head on with a drag up the screen', async () => {
    const editor = await openEditor(BLOCK);
    editor.view = VIEWS.north;
    pullFace(editor, [5, 0, 4], [5, 0, 6]);
    expect(editor.getVolume('block').dims.y).toBe(8);
  });

  it('leaves a locked volume alone, and says why', async () => {
    const editor = await openEditor({ ...BLOCK, locked: true });
    pullFace(editor, [5, 5, 9], [5, 5, 12]);
    expect([editor.getVolume('block').dims.z, editor.refusals]).toEqual([
      9,
      ['Box is locked. Unlock it to change it.'],
    ]);
  });

  it('cuts where a loop is pushed into a face, and uses the loop up', async () => {
    const editor = await openEditor(BLOCK);
    sketchStraight(editor, [2, 0, 1], [6, 0, 1], [2, 0, 4], [2, 0, 1]);
    pullFace(editor, [3, 0, 2], [3, 14, 2]);
    expect(editor.solid.measureVolume()).toBeCloseTo(900 - 60);
    expect(editor.document.strokes.size).toBe(0);
  });

  it('makes a glued pitched roof from a triangle on a wall', async () => {
    const editor = await openEditor(BLOCK);
    sketchStraight(editor, [0.02, 0, 8.97], [10, 0, 9], [5, 0, 13], [0, 0, 9]);
    pullFace(editor, [5, 0, 10], [5, 10.02, 10]);
    expect(editor.solid.measureVolume()).toBeCloseTo(900 + 200);
    expect(editor.getVolume()).toMatchObject({ kind: 'extrusion', gluedTo: ['block'], glueFace: 'z+' });
  });

  it('pulls up a freehand loop that crosses itself where it closes', async () => {
    const editor = await openEditor();
    editor.pickRadius = 0.3;
    const spiral = Array.from({ length: 62 }, (_, index): Vec3 => [
      3 * Math.cos(index * 0.105),
      3 * Math.sin(index * 0.105),
      0,
    ]);
    sketchFreehand(editor, spiral);
    pullFace(editor, [0, 0, 0], [0, 0, 3]);
    expect(editor.solid.measureVolume() / (Math.PI * 27)).toBeCloseTo(1, 1);
  });
});

describe('Sketch', () => {
  it('draws on context with the chosen colour and width', async () => {
    const editor = await openEditor(createTestVolume({ kind: 'context', size: [10, 10, 9] }));
    editor.tools.changeSettings({ strokeColor: '#D9482B', strokeWidth: 6 });
    sketchFreehand(editor, [
      [1, 0, 1],
      [3, 0, 5],
      [6, 0, 2],
    ]);
    const [stroke] = editor.document.strokes.values();
    expect(stroke).toMatchObject({
      color: '#D9482B',
      width: 6,
      points: [
        [1, 0, 1],
        [3, 0, 5],
        [6, 0, 2],
      ],
    });
  });

  it('can turn a line along a top edge upright', async () => {
    const editor = await openEditor(BLOCK);
    sketchStraight(editor, [0.02, 0.03, 9], [10, 0, 9]);
    editor.tools.runAction('switchFace');
    editor.tap([5, 0, 13], [0, 0, 9]);
    const [stroke] = editor.document.strokes.values();
    expect([isClosedStroke(stroke), stroke.points[2]]).toEqual([true, [5, 0, 13]]);
  });

  it('closes a freehand loop that is hardly larger than a fingertip', async () => {
    const editor = await openEditor();
    editor.pickRadius = 1;
    editor.view = VIEWS.plan;
    sketchFreehand(editor, [
      [0, 0, 0],
      [2, 0, 0],
      [2, 2, 0],
      [0, 2, 0],
      [0, 0.4, 0],
    ]);
    expect([...editor.document.strokes.values()].map(isClosedStroke)).toEqual([true]);
  });

  it('keeps an unfinished straight line when another tool is picked', async () => {
    const editor = await openEditor();
    sketchStraight(editor, [0, 0, 0], [4, 0, 0]);
    editor.tools.setTool('move');
    expect(editor.document.strokes.size).toBe(1);
  });

  it('erases the lines that a quick rub crosses', async () => {
    const editor = await openEditor();
    sketchStraight(editor, [0, 0, 0], [4, 0, 0], [4, 0, 0]);
    sketchStraight(editor, [0, 5, 0], [4, 5, 0], [4, 5, 0]);
    editor.tools.changeSettings({ sketchMode: 'erase' });
    editor.drag([2, -1.3, 0], [2, 2.2, 0]);
    expect([...editor.document.strokes.values()].map(({ points }) => points[0])).toEqual([[0, 5, 0]]);
  });
});
