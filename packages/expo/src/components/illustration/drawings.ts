import {
  createBoxFaces,
  createEastFace,
  createSouthFace,
  createTopFace,
  projectPoint,
  traceLine,
  traceShadow,
  type Box,
  type Face,
} from './axonometric';

interface Drawing {
  viewBox: string;
  /** Ordered from back to front. */
  faces: Face[];
  shadow: string;
  people: [x: number, y: number][];
  /** Draws the faces translucent, as a volume that has not been made yet. */
  isGhost: boolean;
}

const GRID_SPACING = 8;
const GRID_EXTENT = 112;
const gridOffsets = Array.from(
  { length: (2 * GRID_EXTENT) / GRID_SPACING },
  (_, index) => index * GRID_SPACING - GRID_EXTENT,
);

export const GROUND_CENTER = projectPoint([32, 28, 0]);
export const GROUND_GRID = gridOffsets
  .flatMap((offset) => [
    traceLine([
      [offset, -GRID_EXTENT, 0],
      [offset, GRID_EXTENT, 0],
    ]),
    traceLine([
      [-GRID_EXTENT, offset, 0],
      [GRID_EXTENT, offset, 0],
    ]),
  ])
  .join('');

const podium: Box = { x: [0, 64], y: [0, 56], z: [0, 12] };
const courtyard: Box = { x: [16, 51], y: [12, 40], z: [0, 12] };
const passage: Box = { x: [27, 39], y: [0, 12], z: [0, 6] };
const roofVolumes: Box[] = [
  { x: [0, 7], y: [43, 56], z: [12, 60] },
  { x: [7, 31], y: [41.5, 56], z: [12, 57] },
  { x: [31, 64], y: [43, 56], z: [12, 21] },
  { x: [2, 14], y: [3, 24], z: [12, 15] },
];
const firstBlock: Box = { x: [16, 48], y: [16, 40], z: [0, 18] };

export const DRAWINGS = {
  courtyardBlock: {
    viewBox: '-22 -82 128 112',
    faces: [
      createSouthFace({ ...courtyard, y: [courtyard.y[1], podium.y[1]] }),
      createEastFace({ ...courtyard, x: [podium.x[0], courtyard.x[0]] }),
      createEastFace({ ...passage, x: [podium.x[0], passage.x[0]] }),
      createSouthFace(podium, passage),
      createEastFace(podium),
      createTopFace(podium, courtyard),
      ...roofVolumes.flatMap(createBoxFaces),
    ],
    shadow: [podium, ...roofVolumes].map(traceShadow).join(''),
    people: [
      projectPoint([10, -11, 0]),
      projectPoint([35, -8, 0]),
      projectPoint([38, -9, 0]),
      projectPoint([80, 8, 0]),
    ],
    isGhost: false,
  },
  emptySite: {
    viewBox: '-22 -40 128 62',
    faces: createBoxFaces(firstBlock),
    shadow: '',
    people: [],
    isGhost: true,
  },
} satisfies Record<string, Drawing>;
