import { evaluateOption } from '@basswood/core/kernel';
import { createFrame } from '@basswood/core/math';
import { buildProgramTable, getTypeArea, listAuditedPlates, programOf } from '@basswood/core/program';
import { DEFAULT_PROGRAM_TYPES, type Volume } from '@basswood/core/records';
import { formatArea } from '@basswood/core/units';
import { describe, expect, it } from 'vitest';
import { createRectangle, createTestVolume } from '../../support/buildings';
import { createBlock, createCut } from './massings';

function measureProgram(...volumes: Volume[]) {
  return programOf(evaluateOption(volumes));
}

function buildTable(...volumes: Volume[]) {
  return buildProgramTable(measureProgram(...volumes), DEFAULT_PROGRAM_TYPES);
}

const shaft = createCut([3, 3, 0], [4, 4, 9]);
const passage = createCut([3, 0, 0], [4, 10, 3]);
const core = createBlock({ position: [3, 3, 0], size: [4, 4, 9], programType: 'Core' });
const hole = createRectangle(3, 3, 4, 4);
const profile = createRectangle(0, 0, 10, 10);
const cabin = createBlock({ size: [6, 4, 3] });
const room = createCut([0.2, 0.2, 0.2], [5.6, 3.6, 2.6]);

describe('gross floor area', () => {
  it.each<[string, Volume[], number]>([
    ['a block', [createBlock()], 300],
    ['a block with a shaft', [createBlock(), shaft], 252],
    ['a profile with a hole', [createBlock({ profile, holes: [hole] })], 252],
    [
      'a profile with a hole wound the other way',
      [createBlock({ profile, holes: [[...hole].reverse()] })],
      252,
    ],
    ['a block with a passage', [createBlock(), passage], 260],
    ['a block with half of its top floor cut away', [createBlock(), createCut([5, 0, 6], [5, 10, 3])], 250],
    ['two blocks that overlap by half', [createBlock(), createBlock({ position: [5, 0, 0] })], 450],
    ['two blocks in the same place', [createBlock(), createBlock()], 300],
    [
      'a block with a window',
      [
        createBlock(),
        createTestVolume({ componentType: 'window', position: [2, 0, 0.9], size: [2, 0.2, 1.5] }),
      ],
      300,
    ],
    [
      'a block with a door',
      [createBlock(), createTestVolume({ componentType: 'door', position: [2, 0, 0], size: [1, 0.2, 2.1] })],
      300,
    ],
    [
      'a block with an Office slab inside',
      [createBlock(), createBlock({ kind: 'slab', position: [0, 0, 3], size: [10, 10, 0.3] })],
      300,
    ],
    ['a box with a carved room', [cabin, room], 24],
    ['a box with a room that is open to the sky', [cabin, createCut([1, 1, 0.2], [4, 2, 2.8])], 16],
    ['a carved room with a skylight', [cabin, room, createCut([1, 1, 2], [1, 2, 2])], 22],
    ['a carved room whose roof is thinned from above', [cabin, room, createCut([0, 0, 2.9], [6, 4, 1])], 24],
    ['a block 2 m high', [createBlock({ size: [10, 10, 2] })], 100],
    ['a block 20 m high with 4 m floors', [createBlock({ size: [10, 10, 20], floorHeight: 4 })], 500],
    ['a block that is nested above the cut round it', [createBlock({ nesting: 1 }), shaft], 300],
    ['a block that a cut swallows', [createBlock(), createCut([-1, -1, -1], [12, 12, 12])], 0],
    ['a wall with a type', [createBlock({ kind: 'wall' })], 0],
    ['a map building with a type', [createBlock({ kind: 'context' })], 0],
    ['a turned block 9 km from the origin', [createBlock({ position: [6400, 6300, 0], angle: 0.3 })], 300],
    [
      'a box lying on its side',
      [createBlock({ transform: createFrame([0, 0, 0], [0, 1, 0], [0, 0, 1], [1, 0, 0]), size: [5, 6, 4] })],
      40,
    ],
  ])('measures %s', (_name, volumes, expectedArea) => {
    expect(measureProgram(...volumes).total).toBeCloseTo(expectedArea, 6);
  });

  it('lets a core inside a block keep its area', () => {
    expect(measureProgram(createBlock(), core).byType).toEqual({ Office: 252, Core: 48 });
  });

  it('lets a tower keep its area where a podium surrounds it', () => {
    const podium = createBlock({ size: [40, 40, 6], programType: 'Retail' });
    const tower = createBlock({ position: [10, 10, 0], size: [20, 20, 30] });
    expect(measureProgram(podium, tower).byType).toEqual({ Retail: 2400, Office: 4000 });
  });

  it('gives shared space to the lower lineage when footprints are equal', () => {
    const office = createBlock({ id: 'a', lineageId: 'second' });
    const retail = createBlock({ id: 'b', lineageId: 'first', position: [5, 0, 0], programType: 'Retail' });
    expect(measureProgram(office, retail).byType).toEqual({ Office: 150, Retail: 300 });
  });

  it('keeps an untyped box outside the total, and ranks it after a typed one', () => {
    const untyped = createBlock({ position: [8, 0, 0], size: [4, 4, 3], programType: null });
    expect(measureProgram(createBlock(), untyped)).toMatchObject({ total: 300, unassigned: 8 });
  });

  it('does not count an untyped slab', () => {
    expect(measureProgram(createTestVolume({ kind: 'slab', size: [10, 10, 0.3] })).volumes.size).toBe(0);
  });

  it.each(['constructor', '__proto__'])('treats a type named %s like any other', (typeKey) => {
    expect(getTypeArea(measureProgram(createBlock({ programType: typeKey })), typeKey)).toBe(300);
    expect(getTypeArea(measureProgram(createBlock()), typeKey)).toBe(0);
  });

  it('shows the block as 3,229 ft²', () => {
    expect(formatArea(measureProgram(createBlock()).total, 'ft')).toBe('3,229 ft²');
  });
});

describe('floor counts', () => {
  it.each([
    [9, 3],
    [16.4 - 7.4, 3],
    [8.999, 3],
    [8.99, 2],
    [0.3, 1],
  ])('counts a height of %d m as %d floors', (height, expectedCount) => {
    expect(buildTable(createBlock({ size: [10, 10, height] })).total.floorCount).toBe(expectedCount);
  });

  it('counts floors side by side once', () => {
    expect(buildTable(createBlock(), createBlock({ position: [20, 0, 0.5] })).total.floorCount).toBe(3);
  });

  it('adds up stacked floors', () => {
    expect(buildTable(createBlock(), createBlock({ position: [0, 0, 9] })).total.floorCount).toBe(6);
  });
});

describe('the breakdown', () => {
  it('separates what cuts took from what overlap took', () => {
    const [office] = buildTable(createBlock(), core, passage).rows;
    expect(office).toMatchObject({ plainArea: 300, slopeArea: 0, cutArea: 40, overlapArea: 32, area: 228 });
  });

  it('attributes the narrowing of a pitched roof to its sloping sides', () => {
    const transform = createFrame([0, 0, 0], [0, 1, 0], [0, 0, 1], [1, 0, 0]);
    const roof = createBlock({
      transform,
      profile: [
        [0, 0],
        [8, 0],
        [4, 6],
      ],
      size: [0, 0, 10],
    });
    const { plainArea, slopeArea, cutArea, area } = buildTable(roof).total;
    expect([plainArea, slopeArea, cutArea, area]).toEqual(
      [160, 80, 0, 80].map((value) => expect.closeTo(value, 3)),
    );
  });

  it('narrows the lit plates from a type to one floor of one volume', () => {
    const block = createBlock();
    const program = measureProgram(block, createBlock({ position: [20, 0, 0] }), passage);
    const scope = { typeKey: 'Office' };
    expect(listAuditedPlates(program, { scope })).toHaveLength(6);
    expect(listAuditedPlates(program, { scope, volumeId: block.id, floorIndex: 0 })).toMatchObject([
      { area: 60 },
    ]);
  });
});

describe('the table', () => {
  it('lists a type that has a target and no volume', () => {
    const types = DEFAULT_PROGRAM_TYPES.map((type) =>
      type.key === 'Retail' ? { ...type, targetArea: 500 } : type,
    );
    const { rows } = buildProgramTable(measureProgram(createBlock()), types);
    expect(rows.map(({ type, area }) => [type.name, area])).toEqual([
      ['Office', 300],
      ['Retail', 0],
    ]);
  });

  it('has no total target while a type in use lacks one', () => {
    const types = DEFAULT_PROGRAM_TYPES.map((type) =>
      type.key === 'Office' ? { ...type, targetArea: 500 } : type,
    );
    expect(buildProgramTable(measureProgram(createBlock()), types).totalTargetArea).toBe(500);
    expect(buildProgramTable(measureProgram(createBlock(), core), types).totalTargetArea).toBeNull();
  });

  it('lists a type that the scene does not define', () => {
    expect(buildTable(createBlock({ programType: 'Hotel' })).rows).toMatchObject([
      { type: { name: 'Hotel' }, area: 300 },
    ]);
  });
});
