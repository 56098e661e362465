import { evaluateOption } from '@basswood/core/kernel';
import type { Ring } from '@basswood/core/math';
import { measureFootprint, measureHeight, programOf } from '@basswood/core/program';
import { describe, expect, it } from 'vitest';
import { createTilt } from '../../support/buildings';
import { createManifoldSolid, readAndDelete } from '../../support/manifold';
import { measureManifoldAreas } from '../../support/manifold-program';
import { createBlock, createCut } from './massings';

const POINT_COUNT = 60;

function createStar(innerRadius: number, outerRadius: number): Ring {
  return Array.from({ length: POINT_COUNT }, (_, index) => {
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    const angle = (2 * Math.PI * index) / POINT_COUNT;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });
}

describe.each([
  ['upright', 0],
  ['tilted', 0.3],
  ['on its side', Math.PI / 2],
])('a star with a star-shaped hole and its top cut off, %s', (_name, tilt) => {
  const star = createBlock({
    profile: createStar(10, 20),
    holes: [createStar(2, 8)],
    transform: createTilt(tilt),
  });
  const volumes = [star, createCut([-30, -30, 7], [60, 60, 30])];

  it('has the floor area that Manifold finds', () => {
    const expectedArea = measureManifoldAreas(volumes).get(star.id)!;
    expect(programOf(evaluateOption(volumes)).total).toBeCloseTo(expectedArea, 2);
  });

  it('has the footprint that Manifold finds', () => {
    const aboveGround = readAndDelete(createManifoldSolid(volumes), (solid) =>
      solid.trimByPlane([0, 0, 1], 0.001),
    );
    const shadow = readAndDelete(aboveGround, (solid) => solid.project());
    const expectedArea = readAndDelete(shadow, (section) => section.area());
    expect(measureFootprint(evaluateOption(volumes))).toBeCloseTo(expectedArea, 2);
  });

  it('is as high as the bottom of the cut', () => {
    expect(measureHeight(evaluateOption(volumes))).toBeCloseTo(7, 6);
  });
});
