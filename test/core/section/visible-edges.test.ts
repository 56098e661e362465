import { evaluateOption } from '@basswood/core/kernel';
import { listVisibleEdges, sectionOf, type Extent, type SectionPlacement } from '@basswood/core/section';
import { describe, expect, it } from 'vitest';
import { createTestVolume } from '../../support/buildings';

const PLAN: SectionPlacement = { axis: 'z', offset: 5 };

function measureVisibleLength(volumes, extent: Extent = { min: [-50, -50], max: [50, 50] }) {
  const solid = evaluateOption(volumes);
  const edges = listVisibleEdges(solid, sectionOf(solid, PLAN), extent);
  return edges.reduce((sum, { start, end }) => sum + Math.hypot(end[0] - start[0], end[1] - start[1]), 0);
}

describe('listVisibleEdges', () => {
  const lowBox = createTestVolume({ size: [2, 2, 1] });

  it('draws the outline of a box below the plane once', () => {
    expect(measureVisibleLength([lowBox])).toBeCloseTo(8, 2);
  });

  it('hides the part of an edge that a nearer surface covers', () => {
    const shelf = createTestVolume({ position: [1, -1, 2], size: [4, 4, 1] });
    expect(measureVisibleLength([lowBox, shelf])).toBeCloseTo(16 + 4, 2);
  });

  it('hides what lies under the fill', () => {
    const cutSlab = createTestVolume({ position: [-1, -1, 4.9], size: [4, 4, 0.3] });
    expect(measureVisibleLength([lowBox, cutSlab])).toBe(0);
  });

  it('neither draws a roof above the plane nor hides anything under it', () => {
    const roof = createTestVolume({ position: [-1, -1, 6], size: [4, 4, 0.3] });
    expect(measureVisibleLength([lowBox, roof])).toBeCloseTo(8, 2);
  });

  it('crops edges to the extent', () => {
    expect(measureVisibleLength([lowBox], { min: [-5, -5], max: [1, 5] })).toBeCloseTo(4, 2);
  });
});
