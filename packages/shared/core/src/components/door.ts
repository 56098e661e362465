import type { ComponentPart } from '../kernel/types';
import type { Vec3 } from '../math';
import { LIMIT_TOLERANCE, type Dimensions, type Volume } from '../records';
import { createBoxPart } from './primitives';

const FRAME_WIDTH = 0.05;
const LEAF_THICKNESS = 0.04;
const MAX_SINGLE_LEAF_WIDTH = 1.2;
const HANDLE = { inset: 0.06, length: 0.13, bottom: 1, top: 1.03, projection: 0.03 };

/** The quarter circle that one leaf sweeps on the floor, in the door's local frame. Doors open toward -Y. */
export interface DoorSwing {
  hinge: Vec3;
  closedEnd: Vec3;
  openEnd: Vec3;
}

function listLeaves(width: number): { hingeX: number; latchX: number }[] {
  if (width <= MAX_SINGLE_LEAF_WIDTH + LIMIT_TOLERANCE) {
    return [{ hingeX: FRAME_WIDTH, latchX: width - FRAME_WIDTH }];
  }
  return [FRAME_WIDTH, width - FRAME_WIDTH].map((hingeX) => ({ hingeX, latchX: width / 2 }));
}

export function buildDoorParts({ x: width, y: depth, z: height }: Dimensions): ComponentPart[] {
  const leafTop = height - FRAME_WIDTH;
  const leafFront = Math.min(HANDLE.projection, (depth - LEAF_THICKNESS) / 2);
  const leafBack = leafFront + LEAF_THICKNESS;
  const leafParts = listLeaves(width).flatMap(({ hingeX, latchX }) => {
    const handleX = latchX > hingeX ? latchX - HANDLE.inset - HANDLE.length : latchX + HANDLE.inset;
    const handles = [0, leafBack].map((y) =>
      createBoxPart(
        [handleX, y, HANDLE.bottom],
        [handleX + HANDLE.length, y + leafFront, HANDLE.top],
        'trim',
      ),
    );
    const leaf = createBoxPart(
      [Math.min(hingeX, latchX), leafFront, 0],
      [Math.max(hingeX, latchX), leafBack, leafTop],
    );
    return [leaf, ...handles];
  });
  return [
    createBoxPart([0, 0, 0], [FRAME_WIDTH, depth, leafTop], 'trim'),
    createBoxPart([width - FRAME_WIDTH, 0, 0], [width, depth, leafTop], 'trim'),
    createBoxPart([0, 0, leafTop], [width, depth, height], 'trim'),
    ...leafParts,
  ];
}

/** Returns one swing per leaf, or none when `volume` is not a door. */
export function listDoorSwings(volume: Pick<Volume, 'componentType' | 'dims'>): DoorSwing[] {
  if (volume.componentType !== 'door') return [];
  return listLeaves(volume.dims.x).map(({ hingeX, latchX }) => ({
    hinge: [hingeX, 0, 0],
    closedEnd: [latchX, 0, 0],
    openEnd: [hingeX, -Math.abs(latchX - hingeX), 0],
  }));
}
