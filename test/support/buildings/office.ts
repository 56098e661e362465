import {
  createTransform,
  toRadians,
  multiplyTransforms,
  type Ring,
  type Transform,
  type Vec3,
} from '@basswood/core/math';
import type { Volume } from '@basswood/core/records';
import {
  createChildTransform,
  createRectangle,
  EXTERIOR_THICKNESS,
  PARTITION_THICKNESS,
  SLAB_THICKNESS,
  VolumeListBuilder,
  type TestBuilding,
} from './builder';
import { createRandom, type Random } from './random';

const STOREY_COUNT = 6;
const ATRIUM_PROFILE: Ring = [
  [0, 0],
  [14, 0],
  [14, 5],
  [8, 6],
  [7, 12],
  [0, 12],
];

interface Block {
  builder: VolumeListBuilder;
  random: Random;
  frame: Transform;
  width: number;
  depth: number;
  pitch: number;
}

/** Returns the ids of a wall, a window and the slab of the new storey. */
function addStorey(
  { builder, random, frame, width, depth, pitch }: Block,
  storey: number,
): TestBuilding['edits'] {
  const base = storey * pitch + SLAB_THICKNESS;
  const height = pitch - SLAB_THICKNESS;
  const partition = { frame, base, height, thickness: PARTITION_THICKNESS };

  const slabTransform = createChildTransform(frame, [0, 0, storey * pitch]);
  const slab = builder.addVolume('slab', slabTransform, [width, depth, SLAB_THICKNESS], {
    programType: storey ? 'Office' : 'Retail',
  });
  const outerWalls = builder.addWallRing(createRectangle(0, 0, width, depth), {
    ...partition,
    thickness: EXTERIOR_THICKNESS,
  });
  const windows = outerWalls.flatMap((wall, sideIndex) => {
    const count = sideIndex % 2 ? 8 : 13;
    const bayWidth = (wall.dims.x - 2) / count;
    return Array.from({ length: count }, (_, index) =>
      builder.addOpening(wall, 1.5 + index * bayWidth, 0.8, random.pick([1.8, 2.1, 2.4]), 1.8),
    );
  });

  const partitions: Volume[] = [];
  for (const [corridorY, startY, endY] of [
    [6, EXTERIOR_THICKNESS, 6],
    [depth - 6, depth - 6, depth - EXTERIOR_THICKNESS],
  ]) {
    const corridorWall = builder.addWall([0, corridorY], [width, corridorY], partition);
    for (let index = 0; index < 8; index++) {
      const x = (index * width) / 8 + random.step(-0.5, 0.5);
      if (index > 0) partitions.push(builder.addWall([x, startY], [x, endY], partition));
      builder.addOpening(corridorWall, x + random.step(1.2, 3), 0, 0.9, 2.1);
    }
  }

  const coreWalls = builder.addWallRing(createRectangle(5, depth / 2 - 3, 6, 6), {
    ...partition,
    thickness: 0.25,
  });
  builder.addOpening(coreWalls[1], 2.4, 0, 1.2, 2.1);
  for (let index = 0; index < 14; index++) {
    const columnPosition: Vec3 = [
      3 + ((index >> 1) * (width - 6.4)) / 6,
      index % 2 ? 8.5 : depth - 8.9,
      base,
    ];
    builder.addVolume('box', createChildTransform(frame, columnPosition), [0.4, 0.4, height]);
  }
  builder.addWall([width - 11, 6], [width - random.step(4, 7), depth - 6], partition);
  return { wall: partitions[3].id, window: windows[6].id, slab: slab.id };
}

/** Adds one six-storey block of about 600 connected volumes. */
function addBlock(
  builder: VolumeListBuilder,
  random: Random,
  frame: Transform,
): Pick<TestBuilding, 'levels' | 'edits'> {
  const width = random.step(46, 50);
  const depth = random.step(29, 31);
  const pitch = random.step(3.4, 3.8);
  const totalHeight = STOREY_COUNT * pitch;
  const block = { builder, random, frame, width, depth, pitch };
  const editsByStorey = Array.from({ length: STOREY_COUNT }, (_, storey) => addStorey(block, storey));

  builder.addVolume('slab', createChildTransform(frame, [0, 0, totalHeight]), [width, depth, SLAB_THICKNESS]);
  const shaftTransform = createChildTransform(frame, [5.25, depth / 2 - 2.75, SLAB_THICKNESS]);
  builder.addCut(shaftTransform, [2.5, 5.5, totalHeight - SLAB_THICKNESS]);
  const atriumTransform = createChildTransform(frame, [width / 2 - 7, depth / 2 - 5.5, SLAB_THICKNESS]);
  const atrium = builder.addExtrusion(atriumTransform, ATRIUM_PROFILE, totalHeight, { csgOp: 'subtract' });
  return {
    levels: editsByStorey.map((_, storey) => storey * pitch + SLAB_THICKNESS),
    edits: { ...editsByStorey[2], atrium: atrium.id },
  };
}

/** An office building with large slabs and a concave atrium cut through every floor. */
export function createOffice(seed = 1): TestBuilding {
  const builder = new VolumeListBuilder();
  const block = addBlock(builder, createRandom(seed), createTransform([0, 0, 0]));
  return { name: 'office', seed, volumes: builder.volumes, ...block };
}

/** Ten office blocks on one podium, about 6,000 volumes. `levels` and `edits` describe a rotated block. */
export function createCampus(seed = 1): TestBuilding {
  const random = createRandom(seed);
  const builder = new VolumeListBuilder();
  builder.addVolume('slab', createTransform([-40, -40, -1]), [360, 150, 1]);
  const blocks = Array.from({ length: 10 }, (_, index) => {
    const heading = index % 2 ? random.range(0, Math.PI) : 0;
    const center = createTransform([(index % 5) * 70, Math.floor(index / 5) * 70, 0], heading);
    return addBlock(builder, random, createChildTransform(center, [-24, -15, 0]));
  });
  return { name: 'campus', seed, volumes: builder.volumes, ...blocks[3] };
}

function mapTransforms(
  building: TestBuilding,
  name: string,
  map: (transform: Transform) => Transform,
): TestBuilding {
  const volumes = building.volumes.map((volume) => ({ ...volume, transform: map(volume.transform) }));
  return { ...building, name, volumes };
}

/** The office turned 17° and moved 1,500 m: faces are coplanar to about 1e-13 m. */
export function createOfficeFar(seed = 1): TestBuilding {
  const frame = createTransform([1200, 900, 0], toRadians(17));
  return mapTransforms(createOffice(seed), 'officeFar', (transform) => multiplyTransforms(frame, transform));
}

/** The far office after a round trip through float32: faces are coplanar to about 1e-4 m only. */
export function createOfficeFar32(seed = 1): TestBuilding {
  return mapTransforms(createOfficeFar(seed), 'officeFar32', (transform) => transform.map(Math.fround));
}
