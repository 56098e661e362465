import { evaluateOption } from '@basswood/core/kernel';
import { createTransform, type Vec3 } from '@basswood/core/math';
import { COMPONENT_TYPES, getDimensionRange } from '@basswood/core/records';
import { describe, expect, it } from 'vitest';
import {
  createOfficeFar,
  createOfficeFar32,
  createRectangle,
  createTestVolume,
} from '../../support/buildings';
import { countOpenEdges, listTriangles, measureDisplay, measureMeshVolume } from '../../support/mesh';
import {
  createBox,
  createCut,
  createRing,
  DOOR,
  L_PROFILE,
  matchPoint,
  measureSolid,
  WALL,
} from './fixtures';

const CUBE = createBox([0, 0, 0], [1, 1, 1], { id: 'cube' });
const BLOCK = createBox([0, 0, 0], [6, 4, 3], { id: 'block' });
const ROOM = createCut([0.2, 0.2, 0.2], [5.6, 3.6, 2.6], { id: 'room' });
const PARTITION = createBox([3, 0.2, 0.2], [0.1, 3.6, 2.6], { id: 'partition', nesting: 1 });

function matchMeasures(volume: number, area: number, edgeLength: number) {
  return {
    volume: expect.closeTo(volume, 9),
    area: expect.closeTo(area, 4),
    edgeLength: expect.closeTo(edgeLength, 4),
  };
}

describe('union', () => {
  it('joins two cubes side by side without a seam', () => {
    const solid = evaluateOption([CUBE, createBox([1, 0, 0], [1, 1, 1])]);
    expect(measureSolid(solid)).toEqual(matchMeasures(2, 10, 16));
  });

  it('draws no seam between flush volumes of different program types', () => {
    const solid = evaluateOption([
      { ...CUBE, programType: 'Office' },
      createBox([1, 0, 0], [1, 1, 1], { programType: 'Retail' }),
    ]);
    expect(measureSolid(solid).edgeLength).toBeCloseTo(16, 4);
  });

  it('counts two cubes in the same place once', () => {
    expect(measureSolid(evaluateOption([CUBE, { ...CUBE, id: 'copy' }]))).toEqual(matchMeasures(1, 6, 12));
  });

  it('counts coincident copies of one lineage once, far from the origin', () => {
    const copies = ['a', 'b', 'c'].map((id) =>
      createBox([7000, 7000, 0], [1, 1, 1], { id, lineageId: 'cube', angle: 0.3 }),
    );
    expect(measureSolid(evaluateOption(copies))).toEqual(matchMeasures(1, 6, 12));
  });

  it('shows a core where it is flush with the roof of its block', () => {
    const core = createBox([1, 1, 0], [2, 2, 3], { id: 'core', programType: 'Core' });
    const { chunks } = evaluateOption([{ ...BLOCK, programType: 'Office' }, core]).display();
    expect(chunks[0].surfaces.filter(({ bodyId }) => bodyId === 'core')).toMatchObject([
      { face: 'z-' },
      { face: 'z+' },
    ]);
  });
});

describe('subtraction', () => {
  it('leaves one closed box after two overlapping cuts', () => {
    const solid = evaluateOption([
      CUBE,
      createCut([0.5, 0.5, 0], [1, 1, 1]),
      createCut([0, 0.5, 0], [1, 1, 1]),
    ]);
    expect(measureSolid(solid)).toEqual(matchMeasures(0.5, 4, 10));
    expect(countOpenEdges(solid.toMesh())).toBe(0);
  });

  it('carves a room out of a block', () => {
    expect(evaluateOption([BLOCK, ROOM]).measureVolume()).toBeCloseTo(19.584, 9);
  });

  it('keeps a partition that is nested in the room', () => {
    expect(evaluateOption([BLOCK, ROOM, PARTITION]).measureVolume()).toBeCloseTo(20.52, 9);
  });

  it('cuts the partition with a cut of its nesting', () => {
    const doorway = createCut([3, 1, 0.2], [0.1, 1, 2], { nesting: 1 });
    expect(evaluateOption([BLOCK, ROOM, PARTITION, doorway]).measureVolume()).toBeCloseTo(20.32, 9);
  });

  it('lets a flush cut win at the highest nesting', () => {
    const solid = evaluateOption([
      { ...CUBE, nesting: 1000 },
      createCut([0, 0, 0], [1, 1, 0.5], { nesting: 1000 }),
    ]);
    expect(measureSolid(solid)).toEqual(matchMeasures(0.5, 4, 10));
  });

  it('draws nothing of a swallowed box, and still lists both volumes', () => {
    const solid = evaluateOption([CUBE, createCut([0, 0, 0], [1, 1, 1])]);
    expect(solid.display().chunks).toEqual([]);
    expect(solid.toMesh().indices).toHaveLength(0);
    expect(solid.listPlacedVolumes()).toHaveLength(2);
  });

  it('gives a face that a cut made to the cut, and its material to the add', () => {
    const { surfaces } = evaluateOption([BLOCK, ROOM]).display().chunks[0];
    expect(surfaces.filter(({ ownerId }) => ownerId === 'room').map(({ bodyId }) => bodyId)).toEqual(
      Array(6).fill('block'),
    );
  });

  it('leaves no films or seams after a round trip through float32', () => {
    const [clean, noisy] = [createOfficeFar(), createOfficeFar32()].map(({ volumes }) =>
      measureSolid(evaluateOption(volumes)),
    );
    expect(noisy.area / clean.area).toBeCloseTo(1, 5);
    expect(noisy.edgeLength / clean.edgeLength).toBeCloseTo(1, 4);
  });
});

describe('extrusions', () => {
  it.each([
    ['counter-clockwise', L_PROFILE],
    ['clockwise', [...L_PROFILE].reverse()],
  ])('sweeps a concave %s profile without diagonals', (_, profile) => {
    const solid = evaluateOption([createTestVolume({ profile, size: [0, 0, 2] })]);
    expect(measureSolid(solid)).toEqual(matchMeasures(14, 46, 44));
  });

  it.each([
    ['the same way', createRectangle(3, 3, 4, 4)],
    ['the other way', createRectangle(3, 3, 4, 4).reverse()],
  ])('leaves a hole that is wound %s empty', (_, hole) => {
    const solid = evaluateOption([
      createTestVolume({ profile: createRectangle(0, 0, 10, 10), holes: [hole] }),
    ]);
    expect(measureSolid(solid)).toEqual(matchMeasures(84, 224, 120));
  });

  it('leaves a hole that touches the outline empty', () => {
    const profile = createRing(3.5, 0, -1, 2, -2, -3);
    const holes = [
      createRing(-0.5, -1, -1.5, -0.5, -1.5, -2),
      createRing(1, 0, 0.5, 0.5, -0.5, 0.5, -0.5, 0, 0, -0.5, 0.5, -0.5),
    ];
    expect(evaluateOption([createTestVolume({ profile, holes })]).measureVolume()).toBeCloseTo(
      12.25 - 0.75 - 1.125,
      9,
    );
  });

  it('ignores repeated and collinear points', () => {
    const profile = createRing(0.5, 0, 1, 0, 1, 0, 1, 1, 0, 1, 0, 0, 0.5, 0);
    expect(measureSolid(evaluateOption([createTestVolume({ profile })]))).toEqual(matchMeasures(1, 6, 12));
  });
});

describe('components and context', () => {
  it('opens a door right through its wall', () => {
    const { volume, area } = measureSolid(evaluateOption([WALL, DOOR]));
    expect(volume).toBeCloseTo(2.4 - 0.378, 9);
    expect(area).toBeCloseTo(26.8 - 2 * 0.9 * 2.1 + 2 * 0.2 * 2.1, 4);
  });

  it('draws the door in its opening', () => {
    expect(measureDisplay(evaluateOption([WALL, DOOR]).display(), 'component').area).toBeGreaterThan(
      2 * 0.8 * 2,
    );
  });

  it('draws equal components each at its own place', () => {
    const tables = [0, 1].map((index) =>
      createBox([10 * index, 0, 0], [2, 1, 1], { componentType: 'furniture-table', angle: index * Math.PI }),
    );
    const [{ bounds, surfaces }] = evaluateOption(tables).display().chunks;
    expect(bounds).toEqual({ min: matchPoint([0, -1, 0]), max: matchPoint([10, 1, 1]) });
    expect(new Set(surfaces.map(({ ownerId }) => ownerId))).toEqual(new Set(tables.map(({ id }) => id)));
  });

  it.each(COMPONENT_TYPES)('closes the mesh of a %s at its smallest size', (componentType) => {
    const size = (['x', 'y', 'z'] as const).map(
      (axis) => getDimensionRange({ componentType }, axis).min,
    ) as Vec3;
    const mesh = evaluateOption([createTestVolume({ id: 'part', componentType, size })]).toVolumeMesh('part');
    expect(measureMeshVolume(mesh)).toBeGreaterThan(0);
    expect(countOpenEdges(mesh)).toBe(0);
  });

  it('opens a door through a nested wall', () => {
    expect(evaluateOption([{ ...WALL, nesting: 3 }, DOOR]).measureVolume()).toBeCloseTo(2.4 - 0.378, 9);
  });

  it('puts the panes of a window in the glass layer', () => {
    const { chunks } = evaluateOption([
      createBox([0, 0, 0], [1, 0.2, 1], { componentType: 'window' }),
    ]).display();
    expect(chunks.map(({ layer }) => layer).sort()).toEqual(['component', 'glass']);
  });

  it.each([
    ['component', { componentType: 'furniture' }],
    ['context', { kind: 'context' }],
  ] as const)('neither cuts nor merges a %s volume', (layer, fields) => {
    const solid = evaluateOption([createTestVolume(fields), createCut([0, 0, 0], [1, 1, 0.5])]);
    expect(measureDisplay(solid.display(), layer)).toEqual({ area: 6, edgeLength: 12 });
    expect(solid.measureVolume()).toBe(0);
  });
});

describe('glue', () => {
  const lamp = createBox([0, 0, 2.1], [0.1, 0.1, 0.1], { id: 'lamp', gluedTo: ['door'], glueFace: 'z+' });

  it('carries descendants with their host', () => {
    const solid = evaluateOption([lamp, DOOR, WALL]);
    solid.apply({ put: [{ ...WALL, transform: createTransform([5, 0, 0], Math.PI / 2) }] });
    expect(solid.getPlacedVolume('lamp')!.world.slice(12, 15)).toEqual(matchPoint([5, 1, 2.1]));
  });

  it('keeps a volume without a glue face in world space', () => {
    const solid = evaluateOption([
      { ...WALL, transform: createTransform([5, 0, 0]) },
      { ...CUBE, gluedTo: ['wall'] },
    ]);
    expect(solid.listGluedVolumes('wall').map(({ bounds }) => bounds.min)).toEqual([[0, 0, 0]]);
  });

  it('keeps the identity of a child whose host is only renamed', () => {
    const solid = evaluateOption([WALL, DOOR]);
    const placedDoor = solid.getPlacedVolume('door');
    solid.apply({ put: [{ ...WALL, name: 'Party wall' }] });
    expect(solid.getPlacedVolume('door')).toBe(placedDoor);
  });

  it('flags a volume until its host arrives', () => {
    const solid = evaluateOption([DOOR]);
    expect([...solid.failures.keys()]).toEqual(['door']);
    solid.apply({ put: [WALL] });
    expect(solid.failures.size).toBe(0);
  });

  it('flags a glue cycle and evaluates the rest', () => {
    const solid = evaluateOption([{ ...WALL, gluedTo: ['door'], glueFace: 'y-' }, DOOR, CUBE]);
    expect(solid.failures.get('wall')).toMatch(/loop/);
    expect(solid.measureVolume()).toBeCloseTo(1, 9);
  });

  it('resolves a chain as long as an option allows', () => {
    const chain = Array.from({ length: 20_000 }, (_, index) =>
      createBox([0.25, 0, 0], [1, 1, 1], {
        id: `link${index}`,
        ...(index > 0 && { gluedTo: [`link${index - 1}`], glueFace: 'x+' }),
      }),
    );
    expect(evaluateOption(chain.reverse()).getBounds()!.max[0]).toBe(5001);
  });
});

describe('toVolumeMesh', () => {
  it('applies the cuts of one add and ignores the other adds', () => {
    const mesh = evaluateOption([BLOCK, ROOM, PARTITION, CUBE]).toVolumeMesh('block');
    expect(measureMeshVolume(mesh)).toBeCloseTo(19.584, 9);
    expect(countOpenEdges(mesh)).toBe(0);
  });

  it('does not apply a cut of lower nesting', () => {
    expect(listTriangles(evaluateOption([BLOCK, ROOM, PARTITION]).toVolumeMesh('partition'))).toHaveLength(
      12,
    );
  });
});
