import { COLORS, PROGRAM_COLORS } from '@basswood/config/tokens';
import { evaluateOption } from '@basswood/core/kernel';
import { measureSignedDistance, toRadians, type Vec3 } from '@basswood/core/math';
import { DEFAULT_PROGRAM_TYPES, getVolumeColor } from '@basswood/core/records';
import {
  alignToFace,
  buildSectionDisplay,
  getClipPlane,
  getSectionFrame,
  sectionOf,
} from '@basswood/core/section';
import { describe, expect, it } from 'vitest';
import { createOffice, createTestVolume } from '../../support/buildings';
import { createBlock, createDoor, createShaft, createWall } from './fixtures';

function displayPlan(volumes, offset) {
  const solid = evaluateOption(volumes);
  return buildSectionDisplay(solid, sectionOf(solid, { axis: 'z', offset }), (volume) =>
    getVolumeColor(volume, DEFAULT_PROGRAM_TYPES),
  );
}

describe('sectionOf', () => {
  it('fills the block and leaves its shaft empty', () => {
    const solid = evaluateOption([createBlock(), createShaft()]);
    expect(sectionOf(solid, { axis: 'z', offset: 4 }).area).toBeCloseTo(84, 9);
  });

  it.each([
    { offset: 0, flipped: false, expectedArea: 100 },
    { offset: 9, flipped: false, expectedArea: 0 },
    { offset: 0, flipped: true, expectedArea: 0 },
    { offset: 9, flipped: true, expectedArea: 100 },
  ])('is stable on the face at $offset m with flipped $flipped', ({ offset, flipped, expectedArea }) => {
    const solid = evaluateOption([createBlock()]);
    for (const noise of [-1e-12, 0, 1e-12]) {
      expect(sectionOf(solid, { axis: 'z', offset: offset + noise, flipped }).area).toBeCloseTo(
        expectedArea,
        9,
      );
    }
  });

  it('counts the face between two stacked blocks once', () => {
    const solid = evaluateOption([createBlock(), createBlock({ position: [0, 0, 9] })]);
    expect(sectionOf(solid, { axis: 'z', offset: 9 }).area).toBeCloseTo(100, 9);
  });

  it('leaves components and context out of the area', () => {
    const context = createTestVolume({ kind: 'context', position: [20, 0, 0], size: [5, 5, 5] });
    const column = createTestVolume({ componentType: 'column', position: [-3, 0, 0], size: [1, 1, 3] });
    expect(
      sectionOf(evaluateOption([createBlock(), context, column]), { axis: 'z', offset: 1 }).area,
    ).toBeCloseTo(100, 9);
  });

  it('evaluates no surfaces', () => {
    const solid = evaluateOption(createOffice(1).volumes);
    sectionOf(solid, { axis: 'z', offset: 1.5 });
    expect(solid.getReadyDisplay().chunks).toEqual([]);
  });
});

describe('buildSectionDisplay', () => {
  it('fills walls with ink, masses with their program color and context with grey', () => {
    const wall = createWall({ position: [0, -3, 0], size: [5, 0.5, 3] });
    const context = createTestVolume({ kind: 'context', position: [20, 0, 0], size: [5, 5, 5] });
    const colors = displayPlan([createBlock(), wall, context], 1).map(({ surfaces }) =>
      surfaces.map(({ color }) => color).sort(),
    );
    expect(colors).toEqual([[COLORS.plasterEdge], [COLORS.ink, PROGRAM_COLORS.Office]]);
  });

  it('outlines the union of two masses with no line between them', () => {
    const [{ outline }] = displayPlan(
      [createBlock(), createBlock({ position: [5, 5, 0], programType: 'Retail' })],
      4,
    );
    let outlineLength = 0;
    for (let offset = 0; offset < outline.length; offset += 6) {
      outlineLength += Math.hypot(
        outline[offset + 3] - outline[offset],
        outline[offset + 4] - outline[offset + 1],
      );
    }
    expect(outlineLength).toBeCloseTo(60, 4);
  });

  it('cuts components', () => {
    expect(displayPlan([createDoor()], 1.2).map(({ layer }) => layer)).toEqual(['component']);
  });
});

describe('getClipPlane', () => {
  it('keeps a face that lies on the plane', () => {
    expect(measureSignedDistance(getClipPlane({ axis: 'z', offset: 9 }), [0, 0, 9])).toBeLessThan(0);
  });

  it('hides the lower side when flipped', () => {
    expect(
      measureSignedDistance(getClipPlane({ axis: 'x', offset: 4, flipped: true }), [3.9, 0, 0]),
    ).toBeGreaterThan(0);
  });
});

describe('alignToFace', () => {
  it.each([17, 80, 135, 200, 287])('cuts 1 m behind a wall that faces %d°', (heading) => {
    const normal: Vec3 = [Math.cos(toRadians(heading)), Math.sin(toRadians(heading)), 0];
    const frame = getSectionFrame(alignToFace([30, -12, 2], normal));
    expect(frame.normal).toEqual(normal.map((component) => expect.closeTo(component, 12)));
    expect(measureSignedDistance(frame, [30, -12, 2])).toBeCloseTo(1, 9);
  });

  it('refuses a floor', () => {
    expect(alignToFace([0, 0, 0], [0, 0, 1])).toBeNull();
  });
});
