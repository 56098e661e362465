import { doVolumesOverlap, evaluateOption, measurePolygonArea, type SliceFill } from '@basswood/core/kernel';
import { normalizeVector, offsetPoint, type Plane, type Ray, type Vec3 } from '@basswood/core/math';
import type { Volume } from '@basswood/core/records';
import { describe, expect, it } from 'vitest';
import { createRandom, createRecesses, createRectangle, createTestVolume } from '../../support/buildings';
import { createBox, createCut, createMixedHeap, DOOR, L_PROFILE, matchPoint, WALL } from './fixtures';

const BLOCK = createBox([0, 0, 0], [10, 10, 9], { id: 'block' });
const RECESS = createCut([2, 0, 2], [2, 1, 2], { id: 'recess' });
const PLAN_CUT: Plane = { normal: [0, 0, 1], offset: 1.2 };

const createNorthwardRay = (x: number, z: number): Ray => ({ origin: [x, -5, z], direction: [0, 1, 0] });
const createDownwardRay = (x: number, y: number): Ray => ({ origin: [x, y, 50], direction: [0, 0, -1] });

function measureFillArea(fills: SliceFill[], countedLayer = 'solid'): number {
  return fills.reduce(
    (sum, { layer, points }) => sum + (layer === countedLayer ? measurePolygonArea(points) : 0),
    0,
  );
}

describe('castRay', () => {
  it('returns the exact point, normal and face', () => {
    expect(evaluateOption([BLOCK]).castRay(createNorthwardRay(5, 5))).toEqual({
      point: [5, 0, 5],
      normal: [0, -1, 0],
      distance: 5,
      volumeId: 'block',
      face: 'y-',
      bodyId: 'block',
    });
  });

  it('gives the cut for a face that a cut made', () => {
    expect(evaluateOption([BLOCK, RECESS]).castRay(createNorthwardRay(3, 3))).toEqual({
      point: [3, 1, 3],
      normal: [0, -1, 0],
      distance: 6,
      volumeId: 'recess',
      face: 'y+',
      bodyId: 'block',
    });
  });

  it('passes through a flush opening', () => {
    expect(
      evaluateOption([WALL, createCut([1, 0, 1], [1, 0.2, 1])]).castRay(createNorthwardRay(1.5, 1.5)),
    ).toBeNull();
  });

  it('hits the leaf of a door', () => {
    expect(evaluateOption([WALL, DOOR]).castRay(createNorthwardRay(1.4, 1.5))).toMatchObject({
      volumeId: 'door',
      face: 'y-',
    });
  });

  it('treats an excluded door as absent, with its opening', () => {
    const hit = evaluateOption([WALL, DOOR]).castRay(createNorthwardRay(1.4, 1.5), {
      excludeIds: new Set(['door']),
    });
    expect(hit).toMatchObject({ volumeId: 'wall', distance: 5 });
  });

  it('hits the section fill through a clipping plane', () => {
    const hit = evaluateOption([BLOCK]).castRay(createDownwardRay(5, 5), { clip: PLAN_CUT });
    expect(hit).toMatchObject({ point: matchPoint([5, 5, 1.2]), face: null, volumeId: 'block' });
  });

  it('ignores what a clipping plane hides', () => {
    const solid = evaluateOption([BLOCK, createCut([1, 1, 0.3], [8, 8, 2.7], { id: 'room' })]);
    expect(solid.castRay(createDownwardRay(5, 5), { clip: PLAN_CUT })).toMatchObject({
      volumeId: 'room',
      face: 'z-',
    });
  });

  it.each([
    ['counter-clockwise', L_PROFILE, 'edge0'],
    ['clockwise', [...L_PROFILE].reverse(), 'edge4'],
  ])('numbers the sides of a %s profile as stored', (_, profile, face) => {
    expect(evaluateOption([createTestVolume({ profile })]).castRay(createNorthwardRay(2, 0.5))?.face).toBe(
      face,
    );
  });

  it('numbers the sides of a hole after those of the outline', () => {
    const solid = evaluateOption([
      createTestVolume({ profile: createRectangle(0, 0, 9, 9), holes: [createRectangle(3, 3, 3, 3)] }),
    ]);
    expect(solid.castRay({ origin: [4, 4, 0.5], direction: [0, 1, 0] })?.face).toBe('edge6');
  });

  it('hits where void turns to solid, on random heaps', () => {
    const random = createRandom(1);
    const solid = evaluateOption(createMixedHeap(1, 30, 0).filter(({ kind }) => kind !== 'component'));
    for (let rayIndex = 0; rayIndex < 200; rayIndex++) {
      const direction = normalizeVector([random.range(-1, 1), random.range(-1, 1), random.range(-1, 1)]);
      const origin = offsetPoint([3, 3, 3], direction, -20);
      const distance = solid.castRay({ origin, direction })?.distance ?? 40;
      const isSolidAt = (along: number) => solid.containsPoint(offsetPoint(origin, direction, along));
      expect([
        isSolidAt(random.range(10, distance)),
        isSolidAt(distance - 0.002),
        isSolidAt(distance + 0.002),
      ]).toEqual([false, false, distance < 40]);
    }
  });
});

describe('findSnapFeatures', () => {
  it('returns one corner and its three edges', () => {
    const { corners, edges } = evaluateOption([BLOCK]).findSnapFeatures([10, 10, 9], 0.5);
    expect(corners).toEqual([{ point: [10, 10, 9], volumeId: 'block' }]);
    expect(edges).toHaveLength(3);
  });

  it('joins an edge across flush volumes, with no corner at the seam', () => {
    const { corners, edges } = evaluateOption([BLOCK, createBox([10, 0, 0], [5, 10, 9])]).findSnapFeatures(
      [10, 0, 9],
      0.5,
    );
    expect(corners).toEqual([]);
    expect(edges).toMatchObject([{ start: [0, 0, 9], end: [15, 0, 9] }]);
  });

  it('joins an edge across the cells of a large face', () => {
    const { edges } = evaluateOption(createRecesses().volumes).findSnapFeatures([30, 0, 62], 0.5);
    expect(edges).toMatchObject([{ start: matchPoint([0, 0, 62]), end: matchPoint([77, 0, 62]) }]);
  });

  it('offers the corner that a cut made', () => {
    const { corners } = evaluateOption([BLOCK, createCut([2, -1, 2], [2, 2, 2])]).findSnapFeatures(
      [2, 0, 2],
      0.5,
    );
    expect(corners).toMatchObject([{ point: matchPoint([2, 0, 2]) }]);
  });

  it('offers no edge that an excluded volume leaves on another', () => {
    const features = evaluateOption([BLOCK, RECESS]).findSnapFeatures([2, 0, 2], 0.5, {
      excludeIds: new Set(['recess']),
    });
    expect(features).toEqual({ corners: [], edges: [] });
  });

  it('offers the corners and outline of a section', () => {
    const { corners, edges } = evaluateOption([BLOCK]).findSnapFeatures([0, 0, 1.2], 0.5, { clip: PLAN_CUT });
    expect(corners).toMatchObject([{ point: matchPoint([0, 0, 1.2]) }]);
    expect(edges).toHaveLength(3);
  });

  it('offers the corners of context', () => {
    const { corners } = evaluateOption([
      createTestVolume({ id: 'neighbor', kind: 'context' }),
    ]).findSnapFeatures([1, 1, 1], 0.1);
    expect(corners).toEqual([{ point: [1, 1, 1], volumeId: 'neighbor' }]);
  });
});

describe('slice', () => {
  it.each([
    [0, 100],
    [9, 0],
  ])('cuts just above a face at %d m', (offset, area) => {
    expect(measureFillArea(evaluateOption([BLOCK]).slice({ normal: [0, 0, 1], offset }))).toBe(area);
  });

  it('cuts along any plane', () => {
    const plane = { normal: normalizeVector([-1, -1, 0]), offset: -5 * Math.SQRT2 };
    expect(measureFillArea(evaluateOption([BLOCK]).slice(plane))).toBeCloseTo(90 * Math.SQRT2, 9);
  });

  it('gives an overlap to a wall rather than to the mass round it', () => {
    const fills = evaluateOption([BLOCK, WALL]).slice(PLAN_CUT);
    expect(measureFillArea(fills.filter(({ volumeId }) => volumeId === 'wall'))).toBeCloseTo(0.8, 9);
    expect(measureFillArea(fills)).toBeCloseTo(100, 9);
  });

  it.each<[Vec3, number, number]>([
    [[0, 0, 1], 2, 7],
    [[0, 0, 1], 3, 0],
    [[0, 0, -1], -2.5, 7],
    [[1, 0, 0], 0.5, 4],
  ])('cuts context with the normal %j at %d m', (normal, offset, area) => {
    const fills = evaluateOption([
      createTestVolume({ kind: 'context', profile: L_PROFILE, position: [0, 0, 2] }),
    ]).slice({ normal, offset });
    expect(measureFillArea(fills, 'context')).toBeCloseTo(area, 9);
  });

  it('closes the opening of an excluded door', () => {
    const fills = evaluateOption([WALL, DOOR]).slice(PLAN_CUT, { excludeIds: new Set(['door']) });
    expect(fills).toMatchObject([{ volumeId: 'wall', layer: 'solid' }]);
  });
});

describe('findVolumesInBounds', () => {
  it('lists each volume that touches the bounds once', () => {
    const solid = evaluateOption([WALL, DOOR, createBox([9, 9, 0], [1, 1, 1])]);
    const found = solid.findVolumesInBounds({ min: [0, -1, 0], max: [2, 0, 1] });
    expect(found.map(({ volume }) => volume.id)).toEqual(['wall', 'door']);
  });
});

describe('doVolumesOverlap', () => {
  const corner = createTestVolume({ profile: L_PROFILE });
  const createCube = (position: Vec3) => createBox(position, [1, 1, 1]);

  it.each<[string, Volume, Volume, boolean]>([
    ['crossing volumes', WALL, createBox([2, -1, 1], [0.1, 3, 0.1]), true],
    ['equal volumes', BLOCK, { ...BLOCK }, true],
    ['one volume inside another', BLOCK, createCube([4, 4, 4]), true],
    ['volumes that share a face', BLOCK, createCube([10, 0, 0]), false],
    ['a volume in the notch of a concave one', corner, createCube([1, 1, 0]), false],
  ])('answers for %s', (_, first, second, expected) => {
    const [a, b] = [first, second].map((volume) => ({ volume, world: volume.transform }));
    expect([doVolumesOverlap(a, b), doVolumesOverlap(b, a)]).toEqual([expected, expected]);
  });
});
