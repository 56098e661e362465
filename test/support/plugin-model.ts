import { evaluateOption } from '@basswood/core/kernel';
import { createTransform, multiplyTransforms } from '@basswood/core/math';
import { getVolumeLabel, type Volume } from '@basswood/core/records';
import { expect } from 'vitest';
import { createRectangle, createTestVolume, createTilt } from './buildings';

const L_SHAPE = [
  [0, 0],
  [9, 0],
  [9, 4],
  [5, 4],
  [5, 7],
  [0, 7],
];

/** No two axes can be exchanged or mirrored without changing it, and it needs every payload form. */
export function createAsymmetricModel(): Volume[] {
  const onWall = { gluedTo: ['wall'], glueFace: 'y-' } as const;
  return [
    { id: 'wall', kind: 'wall', position: [1, 2, 0.5], angle: 0.3, size: [7, 0.25, 2.8] },
    { id: 'door', componentType: 'door', position: [1, 0, 0], size: [0.9, 0.25, 2.1], ...onWall },
    { id: 'hatch', csgOp: 'subtract', position: [4, 0, 1], size: [1.4, 0.25, 1.1], ...onWall },
    {
      id: 'slab',
      kind: 'slab',
      position: [0, 1, 3.3],
      angle: 0.1,
      size: [0, 0, 0.3],
      profile: L_SHAPE,
      holes: [createRectangle(1, 1, 2, 1.5)],
    },
    {
      id: 'tower',
      name: 'Tower',
      position: [-12, 3, 0],
      size: [6, 5, 13],
      programType: 'Office',
      floorHeight: 4,
    },
    { id: 'niche', csgOp: 'subtract', position: [-11, 2, 2], size: [2, 2, 3] },
    {
      id: 'canopy',
      name: 'Canopy',
      profile: L_SHAPE,
      size: [0, 0, 0.4],
      transform: multiplyTransforms(createTransform([2, -12, 4], 0.7), createTilt(0.4)),
    },
    { id: 'sofa', componentType: 'furniture-sofa', position: [3, 6, 0], angle: 1.1, size: [2.1, 0.9, 0.8] },
  ].map((fields) => createTestVolume(fields));
}

/** Matches numbers within half a millimetre. */
export function matchLengths(lengths: number[]) {
  return lengths.map((length) => expect.closeTo(length, 3));
}

/** Returns what a round trip must preserve of each volume, by lineage. `mapLengths` can be `matchLengths`. */
export function summarizeVolumes(volumes: Volume[], mapLengths = (lengths: number[]) => lengths) {
  const lineageIds = new Map(volumes.map(({ id, lineageId = id }) => [id, lineageId]));
  const entries = evaluateOption(volumes)
    .listPlacedVolumes()
    .map(({ volume, bounds }) => [
      lineageIds.get(volume.id),
      {
        label: getVolumeLabel(volume),
        kind: volume.kind,
        programType: volume.programType,
        hostId: lineageIds.get(volume.gluedTo[0]),
        size: mapLengths([volume.dims.x, volume.dims.y, volume.dims.z]),
        bounds: mapLengths([...bounds.min, ...bounds.max]),
      },
    ]);
  return Object.fromEntries(entries);
}
