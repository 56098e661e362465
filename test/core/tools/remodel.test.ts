import { GROUND_PLANE, intersectRayPlane, measureDistance, type Vec2, type Vec3 } from '@basswood/core/math';
import { findRooms } from '@basswood/core/section';
import { getHeading } from '@basswood/core/shapes';
import { describe, expect, it } from 'vitest';
import { openEditor, VIEWS, type ScriptedEditor } from './scripted-editor';

const PLAN_HEIGHT = 1.2;
// prettier-ignore
const RECTANGLE: Vec2[] = [[0, 0], [10, 0], [10, 6], [0, 6], [0, 0]];
// prettier-ignore
const SKEWED_OUTLINE: Vec2[] = [[0, 0], [6, -1], [12, -3], [12, 8], [0, 6], [0, 0]];

async function openPlan() {
  const editor = await openEditor();
  editor.view = VIEWS.plan;
  editor.clipPlane = { normal: [0, 0, 1], offset: PLAN_HEIGHT };
  return editor;
}

/** A whole floor on a phone: a coarse grid and a wide finger. */
async function openZoomedOutPlan() {
  const editor = await openPlan();
  editor.grid.step = 1;
  editor.pickRadius = 0.5;
  return editor;
}

function addGroundImage(editor: ScriptedEditor) {
  editor.castReferenceRay = (ray) => {
    const point = intersectRayPlane(ray, GROUND_PLANE);
    return (
      point && { referenceId: 'scan', point, normal: [0, 0, 1], distance: measureDistance(ray.origin, point) }
    );
  };
}

function tapCorners(editor: ScriptedEditor, toolId: 'wall' | 'slab', ...points: Vec2[]) {
  editor.tools.setTool(null);
  editor.tools.setTool(toolId);
  editor.tap(...points.map(([x, y]): Vec3 => [x, y, 0]));
}

function moveWall(editor: ScriptedEditor, start: Vec2, end: Vec2) {
  editor.tools.setTool('move');
  editor.select();
  editor.drag([...start, 0], [...end, 0]);
}

function listRoomAreas(editor: ScriptedEditor) {
  return findRooms(editor.solid, PLAN_HEIGHT, [])
    .map(({ area }) => Number(area.toFixed(2)))
    .sort((a, b) => a - b);
}

describe('tracing an image', () => {
  it('keeps corners within 5 cm of the pointer at a coarse zoom', async () => {
    const editor = await openZoomedOutPlan();
    addGroundImage(editor);
    tapCorners(editor, 'slab', [0.42, 0.31], [7.58, 0.62], [6.3, 4.41], [0.42, 0.31]);
    expect(editor.getBounds().flatMap(([x, y]) => [x, y])).toEqual([0.4, 0.3, 7.6, 4.4]);
  });

  it('lays a slab of tapped corners under the image', async () => {
    const editor = await openPlan();
    addGroundImage(editor);
    tapCorners(editor, 'slab', ...RECTANGLE);
    expect(editor.getBounds().map(([, , z]) => z)).toEqual([-0.2, 0]);
  });

  it('lays a dragged slab under the image', async () => {
    const editor = await openPlan();
    addGroundImage(editor);
    editor.tools.setTool('slab');
    editor.drag([0, 0, 0], [4, 3, 0]);
    expect(editor.getBounds().map(([, , z]) => z)).toEqual([-0.2, 0]);
  });

  it('glues furniture to the slab under the image', async () => {
    const editor = await openPlan();
    addGroundImage(editor);
    tapCorners(editor, 'slab', ...RECTANGLE);
    const slabIds = editor.selection;
    editor.placeComponent('furniture-table', [4, 3, 0]);
    expect(editor.getVolume().gluedTo).toEqual(slabIds);
  });
});

describe('a chain of walls', () => {
  it('closes on a start that is far off the grid', async () => {
    const editor = await openPlan();
    tapCorners(editor, 'wall', [0.5, 0.5], [9, 0], [7, 6]);
    editor.grid.step = 1;
    editor.tap([0.36, 0.38, 0]);
    expect(listRoomAreas(editor)).toHaveLength(1);
  });
});

describe('moving a wall sideways', () => {
  it('lengthens the walls at its corners', async () => {
    const editor = await openPlan();
    tapCorners(editor, 'wall', ...RECTANGLE);
    moveWall(editor, [10, 1], [12, 1]);
    expect(listRoomAreas(editor)).toEqual([expect.closeTo(11.8 * 5.8)]);
  });

  it('refits the corners when a distance is typed afterwards', async () => {
    const editor = await openPlan();
    tapCorners(editor, 'wall', ...RECTANGLE);
    moveWall(editor, [10, 1], [12, 1]);
    editor.typeValue('0.5');
    expect(editor.solid.getBounds().max[0]).toBeCloseTo(10.6);
  });

  it('keeps a partition closed against skewed walls, past a bend', async () => {
    const editor = await openPlan();
    tapCorners(editor, 'wall', ...SKEWED_OUTLINE);
    tapCorners(editor, 'wall', [4.2, -0.6], [4.2, 6.6]);
    moveWall(editor, [4.2, 2], [8.2, 2]);
    expect(listRoomAreas(editor)).toHaveLength(2);
  });

  it('lengthens a wall that butts against it', async () => {
    const editor = await openPlan();
    tapCorners(editor, 'wall', ...RECTANGLE);
    tapCorners(editor, 'wall', [6, 0.1], [6, 5.9]);
    tapCorners(editor, 'wall', [6.1, 2], [9.9, 2]);
    moveWall(editor, [6, 5], [4, 5]);
    expect(listRoomAreas(editor)).toEqual([10.44, 22.04, 22.04]);
  });

  it('carries its door while its ends are refitted', async () => {
    const editor = await openPlan();
    tapCorners(editor, 'wall', ...SKEWED_OUTLINE);
    tapCorners(editor, 'wall', [4.2, -0.6], [4.2, 6.6]);
    const doorId = editor.placeComponent('door', [4.4, 4, 0]);
    const expectedBounds = editor.getBounds(doorId).map(([x, y, z]) => [expect.closeTo(x + 4), y, z]);
    moveWall(editor, [4.2, 2], [8.2, 2]);
    expect(editor.getBounds(doorId)).toEqual(expectedBounds);
  });

  it('is one undo step with its neighbors', async () => {
    const editor = await openPlan();
    tapCorners(editor, 'wall', ...RECTANGLE);
    moveWall(editor, [10, 1], [12, 1]);
    editor.client.undo();
    expect(editor.solid.getBounds().max[0]).toBeCloseTo(10.1);
  });

  it('leaves a locked neighbor as it is', async () => {
    const editor = await openPlan();
    tapCorners(editor, 'wall', ...RECTANGLE);
    const { id } = editor.listVolumes('Wall')[0].volume;
    editor.tools.commands.updateVolumes([id], { locked: true });
    const expectedBounds = editor.getBounds(id);
    moveWall(editor, [10, 1], [12, 1]);
    expect(editor.getBounds(id)).toEqual(expectedBounds);
    expect(editor.refusals).toEqual([]);
  });
});

describe('components in a plan', () => {
  it('keeps a window where it is tapped at a coarse zoom', async () => {
    const editor = await openZoomedOutPlan();
    tapCorners(editor, 'wall', ...RECTANGLE);
    editor.placeComponent('window', [5.3, 0.05, 0]);
    expect(editor.getBounds().map(([x]) => x)).toEqual([4.7, 5.9]);
  });

  it('backs a sofa onto a skewed wall that it would run into', async () => {
    const editor = await openPlan();
    tapCorners(editor, 'wall', ...SKEWED_OUTLINE);
    const sofaId = editor.placeComponent('furniture-sofa', [6, 6.7, 0]);
    expect(getHeading(editor.solid.getPlacedVolume(sofaId).world)).toBeCloseTo(Math.atan2(2, 12));
  });
});
