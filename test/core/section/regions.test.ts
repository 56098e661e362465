import { createTransform, GROUND_PLANE, measureSignedArea, transformPoint } from '@basswood/core/math';
import { createPlaneFrame, listRegionRings, measureRegionArea, traceRegions } from '@basswood/core/section';
import { describe, expect, it } from 'vitest';
import { createRandom, createRectangle } from '../../support/buildings';

function traceRectangles(rectangles, transform = createTransform([0, 0, 0]), getNoise = () => 0) {
  const polygons = rectangles.map(([left, bottom, width, depth]) => ({
    points: createRectangle(left, bottom, width, depth).flatMap(([x, y]) =>
      transformPoint(transform, [x + getNoise(), y + getNoise(), 0]),
    ),
  }));
  return traceRegions(polygons, createPlaneFrame(GROUND_PLANE));
}

/** A square band, 1 wide, made of four rectangles that meet in T-junctions. */
function createBand(start, size) {
  return [
    [start, start, size, 1],
    [start, start + size - 1, size, 1],
    [start, start + 1, 1, size - 2],
    [start + size - 1, start + 1, 1, size - 2],
  ];
}

function listRingAreas(regions) {
  return regions.map((region) => listRegionRings(region).map((ring) => Math.round(measureSignedArea(ring))));
}

describe('traceRegions', () => {
  it('returns nothing for no polygons', () => {
    expect(traceRectangles([])).toEqual([]);
  });

  it('merges polygons across T-junctions into one ring with only its corners', () => {
    const regions = traceRectangles([
      [0, 0, 4, 1],
      [0, 1, 1, 1],
      [1, 1, 3, 1],
    ]);
    expect(regions.map(({ outer }) => outer.length)).toEqual([4]);
  });

  it('gives each hole to the innermost ring around it', () => {
    const regions = traceRectangles([...createBand(0, 10), ...createBand(3, 4)]);
    expect(listRingAreas(regions)).toEqual([
      [100, -64],
      [16, -4],
    ]);
  });

  it('keeps two squares that touch at a corner as two rings', () => {
    expect(
      listRingAreas(
        traceRectangles([
          [0, 0, 1, 1],
          [1, 1, 1, 1],
        ]),
      ),
    ).toEqual([[1], [1]]);
  });

  it('finds the hole between walls that touch only at their corners', () => {
    const regions = traceRectangles([
      [0, -1, 4, 1],
      [4, 0, 1, 3],
      [0, 3, 4, 1],
      [-1, 0, 1, 3],
    ]);
    expect(listRingAreas(regions)).toEqual([[26, -12]]);
  });

  it('gives the same rings for a random grid when it is turned, far away and noisy', () => {
    for (let seed = 0; seed < 100; seed++) {
      const random = createRandom(seed);
      const cells = Array.from({ length: 100 }, (_, index) => [
        index % 10,
        Math.floor(index / 10),
        1,
        1,
      ]).filter(() => random.next() < 0.65);
      const transform = createTransform([1500, -900, 0], random.range(0, 7));
      const noisyRegions = traceRectangles(cells, transform, () => random.range(-1e-4, 1e-4));
      expect(listRingAreas(noisyRegions)).toEqual(listRingAreas(traceRectangles(cells)));
      expect(noisyRegions.reduce((sum, region) => sum + measureRegionArea(region), 0)).toBeCloseTo(
        cells.length,
        1,
      );
    }
  });
});
