import { evaluateOption } from '@basswood/core/kernel';
import {
  getOffsetRange,
  getSectionFrame,
  measureRegionArea,
  sectionOf,
  traceRegions,
} from '@basswood/core/section';
import { beforeAll, describe, expect, it } from 'vitest';
import { BUILDINGS, createHeap, createRandom } from '../../support/buildings';
import { createManifoldSolid, readAndDelete } from '../../support/manifold';
import { rotateIntoFrame } from '../../support/manifold-slice';

const ORIENTATIONS = [
  { axis: 'x' },
  { axis: 'y', flipped: true },
  { axis: 'z' },
  { axis: 'x', turn: 17 },
] as const;
const PLANES_PER_ORIENTATION = 8;

function sliceBothWays(volumes) {
  const random = createRandom(6);
  const solid = evaluateOption(volumes);
  return readAndDelete(createManifoldSolid(volumes), (manifold) =>
    ORIENTATIONS.flatMap((orientation) =>
      readAndDelete(rotateIntoFrame(manifold, getSectionFrame({ ...orientation, offset: 0 })), (rotated) => {
        const { min, max } = getOffsetRange(orientation, solid.getBounds());
        return Array.from({ length: PLANES_PER_ORIENTATION }, () => {
          const placement = { ...orientation, offset: random.range(min, max) };
          const cut = sectionOf(solid, placement);
          const expectedArea = readAndDelete(rotated.slice(cut.frame.offset), (slice) => slice.area());
          return { label: JSON.stringify(placement), cut, expectedArea };
        });
      }),
    ),
  );
}

describe.each(Object.entries({ ...BUILDINGS, heap: createHeap }))(
  'random planes through the %s',
  (name, createBuilding) => {
    let samples;
    beforeAll(() => {
      samples = sliceBothWays(createBuilding(6).volumes);
    });

    it('have the area of the Manifold slice', () => {
      // Float32 leaves faces up to 0.1 mm apart, and the two kernels resolve those slivers differently.
      const tolerance = name === 'officeFar32' ? 1e-3 : 1e-6;
      for (const { label, cut, expectedArea } of samples) {
        expect(Math.abs(cut.area - expectedArea), label).toBeLessThan(tolerance * Math.max(1, expectedArea));
      }
    });

    it('have nested loops that enclose the filled area', () => {
      for (const { label, cut } of samples) {
        const loopArea = traceRegions(cut.fills, cut.frame).reduce(
          (sum, region) => sum + measureRegionArea(region),
          0,
        );
        // Welding closes the hairline gaps of float32 input, which adds their area.
        expect(Math.abs(loopArea - cut.area), label).toBeLessThan(1e-3 * Math.max(1, cut.area));
      }
    });
  },
);

it('leaves no film across the openings of the float32 office', () => {
  const [cleanCount, roundedCount] = [BUILDINGS.officeFar, BUILDINGS.officeFar32].map((createBuilding) => {
    const { fills, frame } = sectionOf(evaluateOption(createBuilding(6).volumes), { axis: 'z', offset: 1.5 });
    return traceRegions(fills, frame).length;
  });
  expect(roundedCount).toBe(cleanCount);
});
