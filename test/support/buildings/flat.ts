import { createTransform, multiplyTransforms, type Ring } from '@basswood/core/math';
import {
  createRectangle,
  createTilt,
  EXTERIOR_THICKNESS,
  PARTITION_THICKNESS,
  SLAB_THICKNESS,
  VolumeListBuilder,
  type TestBuilding,
} from './builder';
import { createRandom } from './random';

const ROOM_HEIGHT = 2.7;
const HALL_WIDTH = 1.4;
const BALCONY_PROFILE: Ring = [
  [0, 0],
  [0, -2.6],
  [3, -2.6],
  [3, -1.4],
  [8, -1.4],
  [9, 0],
];

/** One flat: slabs, walls, doors, windows, furniture, a concave balcony and a sloped canopy. */
export function createFlat(seed = 1): TestBuilding {
  const random = createRandom(seed);
  const builder = new VolumeListBuilder();
  const frame = createTransform([0, 0, 0]);
  const width = random.step(14, 16);
  const depth = random.step(9, 10);
  const hallY = depth / 2 - 0.7;
  const partition = { frame, base: SLAB_THICKNESS, height: ROOM_HEIGHT, thickness: PARTITION_THICKNESS };

  const floor = builder.addVolume('slab', frame, [width, depth, SLAB_THICKNESS], {
    programType: 'Residential',
  });
  builder.addVolume('slab', createTransform([0, 0, SLAB_THICKNESS + ROOM_HEIGHT]), [
    width,
    depth,
    SLAB_THICKNESS,
  ]);
  const outerWalls = builder.addWallRing(createRectangle(0, 0, width, depth), {
    ...partition,
    thickness: EXTERIOR_THICKNESS,
  });
  for (const y of [hallY, hallY + HALL_WIDTH]) {
    const hallWall = builder.addWall([0, y], [width, y], partition);
    for (let index = 0; index < 4; index++) {
      builder.addOpening(hallWall, (index * width) / 4 + random.step(0.8, 1.6), 0, 0.9, 2.1);
    }
  }
  const partitions = [
    [0, hallY],
    [hallY + HALL_WIDTH, depth],
  ].flatMap(([startY, endY]) =>
    [1, 2, 3].map((index) => {
      const x = (index * width) / 4 + random.step(-0.3, 0.3);
      return builder.addWall([x, startY], [x, endY], partition);
    }),
  );
  const windows = outerWalls.flatMap((wall, sideIndex) => {
    const count = sideIndex % 2 ? 2 : 4;
    return Array.from({ length: count }, (_, index) =>
      builder.addOpening(wall, (index * wall.dims.x) / count + 1.1, 0.9, random.step(1.2, 1.8), 1.3),
    );
  });
  builder.addOpening(outerWalls[1], hallY + 0.25, 0, 1, 2.1);
  addBalcony(builder);
  for (let index = 0; index < 18; index++) {
    const y = index % 2 ? random.step(0.5, hallY - 1.6) : random.step(hallY + 2, depth - 1.8);
    const x = random.step(1.5, width - 2.5);
    const transform = createTransform([x, y, SLAB_THICKNESS], random.pick([0, 0, Math.PI / 2, 0.4]));
    builder.addVolume('box', transform, [
      random.step(0.6, 1.6),
      random.step(0.5, 0.9),
      random.pick([0.45, 0.75, 2]),
    ]);
  }

  const edits = { wall: partitions[1].id, window: windows[1].id, slab: floor.id };
  return { name: 'flat', seed, volumes: builder.volumes, levels: [SLAB_THICKNESS], edits };
}

function addBalcony(builder: VolumeListBuilder): void {
  builder.addExtrusion(createTransform([1, 0, 0]), BALCONY_PROFILE, SLAB_THICKNESS);
  const parapet = { frame: createTransform([0, 0, 0]), base: SLAB_THICKNESS, height: 1.1, thickness: 0.1 };
  const corners: Ring = BALCONY_PROFILE.map(([x, y]) => [x + 1, y]);
  for (let index = 1; index < corners.length; index++)
    builder.addWall(corners[index - 1], corners[index], parapet);
  builder.addVolume('box', multiplyTransforms(createTransform([1, -1.8, 2.7]), createTilt(0.2)), [8, 2, 0.1]);
}
