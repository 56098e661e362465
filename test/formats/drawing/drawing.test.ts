import { MAP_CREDIT } from '@basswood/core/site';
import { createDrawing } from '@basswood/formats/drawing';
import { describe, expect, it } from 'vitest';
import { createBlock, createDoor, createRoomWalls } from '../../core/section/fixtures';
import { createTestVolume } from '../../support/buildings';
import { createSource, drawVolumes } from './fixtures';

describe('createDrawing', () => {
  const neighbor = createTestVolume({ kind: 'context', position: [11, 0, 0], size: [200, 10, 20] });

  it('crops context to the surroundings of the design', () => {
    expect(drawVolumes([createBlock(), neighbor]).extent.max[0]).toBeCloseTo(13, 5);
  });

  it('credits the map where context is drawn', () => {
    expect(drawVolumes([createBlock(), neighbor]).mapCredit).toBe(MAP_CREDIT);
  });

  it('gives no credit where all context is out of view', () => {
    const distantBuilding = createTestVolume({ kind: 'context', position: [200, 0, 0], size: [10, 10, 20] });
    expect(drawVolumes([createBlock(), distantBuilding]).mapCredit).toBeNull();
  });

  it('reflects a ceiling plan, so that it overlays the floor plan', () => {
    const volumes = [createBlock({ position: [5, 20, 0] })];
    const { extent } = drawVolumes(volumes, { placement: { axis: 'z', offset: 1.2, flipped: true } });
    expect(extent).toEqual({ min: [5, 20], max: [15, 30] });
  });

  it('draws an elevation from a plane in front of the model', () => {
    const { cutLayers, edges } = drawVolumes([createBlock()], { placement: { axis: 'x', offset: 12 } });
    expect([cutLayers.length, edges.length]).toEqual([0, 4]);
  });

  it('draws a door on a plan as its swing alone', () => {
    const { cutLayers, edges, doorSwings } = drawVolumes([...createRoomWalls(), createDoor()]);
    expect([...cutLayers, ...edges].map(({ layer }) => layer)).not.toContain('component');
    expect(doorSwings).toHaveLength(1);
  });

  it('draws the steps above the cut as overhead lines', () => {
    const stair = createTestVolume({ componentType: 'stair', size: [1, 4, 3] });
    const ys = drawVolumes([stair])
      .overheadLines.flat()
      .map(([, y]) => y);
    expect([Math.min(...ys), Math.max(...ys)]).toEqual([1.75, 4]);
  });

  it('refuses an empty option', () => {
    expect(createDrawing(createSource([]))).toEqual({
      ok: false,
      reason: expect.stringContaining('nothing to draw'),
    });
  });

  it('refuses a plane that hides everything', () => {
    const source = createSource([createBlock()], { placement: { axis: 'z', offset: -1 } });
    expect(createDrawing(source)).toEqual({
      ok: false,
      reason: expect.stringContaining('hides the whole model'),
    });
  });
});
