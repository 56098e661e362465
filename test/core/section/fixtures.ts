import { createTestVolume, type TestVolumeFields } from '../../support/buildings';

export function createBlock(fields: TestVolumeFields = {}) {
  return createTestVolume({ size: [10, 10, 9], programType: 'Office', ...fields });
}

export function createCut(fields: TestVolumeFields) {
  return createTestVolume({ csgOp: 'subtract', ...fields });
}

export function createShaft() {
  return createCut({ position: [3, 3, 0], size: [4, 4, 9] });
}

export function createWall(fields: TestVolumeFields) {
  return createTestVolume({ kind: 'wall', ...fields });
}

/** Four 0.2 m walls whose center lines run from (0, 0) to (4, 3). */
export function createRoomWalls(base = 0) {
  return [
    createWall({ position: [-0.1, -0.1, base], size: [4.2, 0.2, 2.7] }),
    createWall({ position: [4.1, -0.1, base], size: [3.2, 0.2, 2.7], angle: Math.PI / 2 }),
    createWall({ position: [4.1, 3.1, base], size: [4.2, 0.2, 2.7], angle: Math.PI }),
    createWall({ position: [-0.1, 3.1, base], size: [3.2, 0.2, 2.7], angle: -Math.PI / 2 }),
  ];
}

/** A door in the south wall of `createRoomWalls`, which opens outward. */
export function createDoor() {
  return createTestVolume({ componentType: 'door', position: [1, -0.1, 0], size: [0.9, 0.2, 2.1] });
}
