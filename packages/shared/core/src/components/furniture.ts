import type { ComponentPart } from '../kernel/types';
import type { Dimensions } from '../records';
import { createBoxPart, createCylinderPart } from './primitives';

// Furniture faces -Y, with its back at `dims.y`. Legs, arms and tops keep their size on a stretch; each
// `Math.min` only keeps them inside a very small piece.

/** Divides the interval from `start` to `end` into equal bays close to `preferredWidth`. */
function divideIntoBays(start: number, end: number, preferredWidth: number): [number, number][] {
  const bayCount = Math.max(1, Math.round((end - start) / preferredWidth));
  const bayWidth = (end - start) / bayCount;
  return Array.from({ length: bayCount }, (_, index) => [
    start + index * bayWidth,
    start + (index + 1) * bayWidth,
  ]);
}

function buildLegs({ x, y }: Dimensions, top: number, preferredSide: number): ComponentPart[] {
  const side = Math.min(preferredSide, x / 4, y / 4);
  return [0, x - side].flatMap((left) =>
    [0, y - side].map((front) => createBoxPart([left, front, 0], [left + side, front + side, top], 'trim')),
  );
}

export function buildTableParts(dims: Dimensions): ComponentPart[] {
  const underside = dims.z - Math.min(0.04, dims.z / 4);
  return [createBoxPart([0, 0, underside], [dims.x, dims.y, dims.z]), ...buildLegs(dims, underside, 0.06)];
}

export function buildChairParts(dims: Dimensions): ComponentPart[] {
  const { x, y, z } = dims;
  const thickness = Math.min(0.04, y / 4, z / 8);
  const seatTop = z * 0.53;
  return [
    createBoxPart([0, 0, seatTop - thickness], [x, y, seatTop]),
    createBoxPart([0, y - thickness, seatTop], [x, y, z]),
    ...buildLegs(dims, seatTop - thickness, 0.04),
  ];
}

export function buildSofaParts({ x, y, z }: Dimensions): ComponentPart[] {
  const armWidth = Math.min(0.18, x / 5);
  const seatDepth = y - Math.min(0.22, y / 3);
  const baseTop = z * 0.3;
  const cushions = divideIntoBays(armWidth, x - armWidth, 0.65).map(([left, right]) =>
    createBoxPart([left, 0, baseTop], [right, seatDepth, z * 0.53]),
  );
  return [
    createBoxPart([0, seatDepth, 0], [x, y, z]),
    createBoxPart([0, 0, 0], [armWidth, seatDepth, z * 0.75]),
    createBoxPart([x - armWidth, 0, 0], [x, seatDepth, z * 0.75]),
    createBoxPart([armWidth, 0, 0], [x - armWidth, seatDepth, baseTop], 'trim'),
    ...cushions,
  ];
}

export function buildBedParts({ x, y, z }: Dimensions): ComponentPart[] {
  const head = y - Math.min(0.06, y / 8);
  const gap = Math.min(0.08, x / 8, y / 16);
  const pillowFront = head - gap - Math.min(0.38, y / 4);
  const mattressTop = z * 0.56;
  const pillows = divideIntoBays(0, x, 0.8).map(([left, right]) =>
    createBoxPart([left + gap, pillowFront, mattressTop], [right - gap, head - gap, z * 0.68], 'trim'),
  );
  return [
    createBoxPart([0, head, 0], [x, y, z], 'trim'),
    createBoxPart([0, 0, 0], [x, head, z * 0.3], 'trim'),
    createBoxPart([0, 0, z * 0.3], [x, head, mattressTop]),
    ...pillows,
  ];
}

/** A plinth, and one unit with a door and a handle per bay. */
function buildCupboards({ x, y, z }: Dimensions, handleHeight: number): ComponentPart[] {
  const plinthTop = Math.min(0.1, z / 8);
  const front = Math.min(0.03, y / 8);
  const handleThickness = Math.min(0.025, z / 20);
  const units = divideIntoBays(0, x, 0.6).flatMap(([left, right]) => {
    const handleInset = (right - left) * 0.35;
    return [
      createBoxPart([left, front, plinthTop], [right, y, z]),
      createBoxPart(
        [left + handleInset, 0, handleHeight],
        [right - handleInset, front, handleHeight + handleThickness],
        'trim',
      ),
    ];
  });
  return [createBoxPart([0, 2 * front, 0], [x, y, plinthTop], 'trim'), ...units];
}

export function buildCabinetParts(dims: Dimensions): ComponentPart[] {
  return buildCupboards(dims, Math.min(1.05, dims.z * 0.8));
}

export function buildCounterParts({ x, y, z }: Dimensions): ComponentPart[] {
  const underside = z - Math.min(0.04, z / 8);
  return [
    createBoxPart([0, 0, underside], [x, y, z], 'trim'),
    ...buildCupboards({ x, y, z: underside }, underside * 0.86),
  ];
}

export function buildBathParts({ x, y, z }: Dimensions): ComponentPart[] {
  const rim = Math.min(0.08, x / 5, y / 5);
  return [
    createBoxPart([0, 0, 0], [x, rim, z]),
    createBoxPart([0, y - rim, 0], [x, y, z]),
    createBoxPart([0, rim, 0], [rim, y - rim, z]),
    createBoxPart([x - rim, rim, 0], [x, y - rim, z]),
    createBoxPart([rim, rim, 0], [x - rim, y - rim, z * 0.2]),
    createBoxPart([rim, rim, z * 0.2], [x - rim, y - rim, z * 0.75], 'glass'),
  ];
}

export function buildToiletParts({ x, y, z }: Dimensions): ComponentPart[] {
  const cisternFront = y * 0.72;
  return [
    createBoxPart([0, cisternFront, z * 0.4], [x, y, z]),
    createBoxPart([x * 0.22, y * 0.18, 0], [x * 0.78, y, z * 0.4]),
    createCylinderPart([0, 0, z * 0.4], [x, cisternFront, z * 0.52]),
    createCylinderPart([x * 0.06, y * 0.03, z * 0.52], [x * 0.94, y * 0.7, z * 0.56], 'trim'),
  ];
}
