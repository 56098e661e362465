import { createTransform, toRadians, type Ring, type Vec3 } from '@basswood/core/math';
import { createChildTransform, SLAB_THICKNESS, VolumeListBuilder, type TestBuilding } from './builder';
import { createRandom } from './random';

/** One mass with 500 window recesses of uneven size, all in the same face. */
export function createRecesses(seed = 1): TestBuilding {
  const random = createRandom(seed);
  const builder = new VolumeListBuilder();
  const mass = builder.addVolume('box', createTransform([0, 0, 0]), [77, 20, 62], {
    programType: 'Residential',
  });
  const levels = Array.from({ length: 20 }, (_, row) => row * 3);
  for (const level of levels) {
    for (let column = 0; column < 25; column++) {
      const position: Vec3 = [1 + column * 3 + random.step(0.1, 0.6), 0, level + random.step(0.6, 1)];
      builder.addCut(createTransform(position), [
        random.step(1.2, 2.2),
        random.step(0.2, 0.5),
        random.step(1.2, 1.8),
      ]);
    }
  }
  const edits = { window: builder.volumes[263].id, mass: mass.id };
  return { name: 'recesses', seed, volumes: builder.volumes, levels, edits };
}

/** Forty storeys of star-shaped plates, each turned a little, with loggias, a core and a shaft. */
export function createTwisted(seed = 1): TestBuilding {
  const random = createRandom(seed);
  const builder = new VolumeListBuilder();
  const storeyCount = 40;
  const pitch = 3.5;
  const twist = toRadians(random.range(2, 3));
  const radii = Array.from({ length: 12 }, (_, index) =>
    index % 3 === 2 ? random.range(11, 13) : random.range(19, 22),
  );
  const createStar = (scale: number): Ring =>
    radii.map((radius, index) => [
      scale * radius * Math.cos((index * Math.PI) / 6),
      scale * radius * Math.sin((index * Math.PI) / 6),
    ]);

  const levels: number[] = [];
  let edits = {};
  for (let storey = 0; storey < storeyCount; storey++) {
    const base = storey * pitch;
    const angle = storey * twist;
    const programType = storey < 15 ? 'Office' : 'Residential';
    levels.push(base + SLAB_THICKNESS);
    builder.addExtrusion(createTransform([0, 0, base], angle), createStar(1.05), SLAB_THICKNESS);
    const plate = builder.addExtrusion(createTransform([0, 0, base], angle), createStar(1), pitch, {
      programType,
    });
    const wing = createTransform(
      [0, 0, base + SLAB_THICKNESS],
      angle + Math.PI / 12 + ((storey % 4) * Math.PI) / 2,
    );
    const loggia = builder.addCut(createChildTransform(wing, [16, -2, 0]), [8, 4, pitch - SLAB_THICKNESS]);
    if (storey === 20) edits = { plate: plate.id, window: loggia.id };
  }
  const coreHeight = storeyCount * pitch + 4;
  builder.addVolume('box', createTransform([-4, -4, 0]), [8, 8, coreHeight], { programType: 'Core' });
  builder.addCut(createTransform([-2, -2, SLAB_THICKNESS]), [4, 4, coreHeight]);
  return { name: 'twisted', seed, volumes: builder.volumes, levels, edits };
}

/** A stack of elliptical plates, each turned a little from the one below. */
export function createPlates(seed = 1, plateCount = 20, sideCount = 128): TestBuilding {
  const random = createRandom(seed);
  const builder = new VolumeListBuilder();
  const pitch = 3.5;
  const twist = toRadians(random.range(4, 8));
  const levels = Array.from({ length: plateCount }, (_, storey) => storey * pitch);
  levels.forEach((level, storey) => {
    const [radiusX, radiusY] = [random.range(19, 22), random.range(14, 17)];
    const profile: Ring = Array.from({ length: sideCount }, (_, index) => {
      const angle = (2 * Math.PI * index) / sideCount;
      return [radiusX * Math.cos(angle), radiusY * Math.sin(angle)];
    });
    builder.addExtrusion(createTransform([0, 0, level], storey * twist), profile, pitch, {
      programType: 'Office',
    });
  });
  return { name: 'plates', seed, volumes: builder.volumes, levels, edits: { plate: `v${plateCount >> 1}` } };
}
