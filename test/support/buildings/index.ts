import { createFlat } from './flat';
import { createPlates, createRecesses, createTwisted } from './massings';
import { createCampus, createOffice, createOfficeFar, createOfficeFar32 } from './office';

export { createRectangle, createTestVolume, createTilt } from './builder';
export type { TestBuilding, TestVolumeFields } from './builder';
export { createHeap } from './heap';
export { createRandom, type Random } from './random';
export {
  createCampus,
  createFlat,
  createOffice,
  createOfficeFar,
  createOfficeFar32,
  createPlates,
  createRecesses,
  createTwisted,
};

/** Seeded buildings of plain, unglued volumes, so that any peer library can evaluate them. */
export const BUILDINGS = {
  flat: createFlat,
  office: createOffice,
  campus: createCampus,
  recesses: createRecesses,
  twisted: createTwisted,
  officeFar: createOfficeFar,
  officeFar32: createOfficeFar32,
};
