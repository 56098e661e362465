import type { ComponentPart } from '../kernel/types';
import type { ComponentType, Dimensions, Volume } from '../records';
import { buildDoorParts } from './door';
import {
  buildBathParts,
  buildBedParts,
  buildCabinetParts,
  buildChairParts,
  buildCounterParts,
  buildSofaParts,
  buildTableParts,
  buildToiletParts,
} from './furniture';
import { createBoxPart, createCylinderPart } from './primitives';
import { buildStairParts } from './stair';
import { buildWindowParts } from './window';

interface ComponentDefinition {
  defaultDims: Dimensions;
  buildParts(dims: Dimensions): ComponentPart[];
}

function buildBlockParts({ x, y, z }: Dimensions): ComponentPart[] {
  return [createBoxPart([0, 0, 0], [x, y, z])];
}

function buildRoundColumnParts({ x, y, z }: Dimensions): ComponentPart[] {
  return [createCylinderPart([0, 0, 0], [x, y, z])];
}

const DEFINITIONS: Record<ComponentType, ComponentDefinition> = {
  door: { defaultDims: { x: 0.9, y: 0.2, z: 2.1 }, buildParts: buildDoorParts },
  window: { defaultDims: { x: 1.2, y: 0.2, z: 1.2 }, buildParts: buildWindowParts },
  stair: { defaultDims: { x: 1, y: 4, z: 3 }, buildParts: buildStairParts },
  column: { defaultDims: { x: 0.3, y: 0.3, z: 2.7 }, buildParts: buildBlockParts },
  'column-round': { defaultDims: { x: 0.4, y: 0.4, z: 2.7 }, buildParts: buildRoundColumnParts },
  furniture: { defaultDims: { x: 1, y: 0.6, z: 0.5 }, buildParts: buildBlockParts },
  'furniture-table': { defaultDims: { x: 1.6, y: 0.9, z: 0.75 }, buildParts: buildTableParts },
  'furniture-chair': { defaultDims: { x: 0.45, y: 0.5, z: 0.85 }, buildParts: buildChairParts },
  'furniture-sofa': { defaultDims: { x: 2.2, y: 0.9, z: 0.8 }, buildParts: buildSofaParts },
  'furniture-bed': { defaultDims: { x: 1.6, y: 2.1, z: 0.9 }, buildParts: buildBedParts },
  'furniture-cabinet': { defaultDims: { x: 1.2, y: 0.6, z: 2.1 }, buildParts: buildCabinetParts },
  'furniture-counter': { defaultDims: { x: 2.4, y: 0.6, z: 0.9 }, buildParts: buildCounterParts },
  'furniture-bath': { defaultDims: { x: 1.7, y: 0.75, z: 0.55 }, buildParts: buildBathParts },
  'furniture-toilet': { defaultDims: { x: 0.4, y: 0.7, z: 0.8 }, buildParts: buildToiletParts },
};

/** Every part lies inside `[0, dims]`. Returns no parts when `volume` is not a component. */
export function buildComponentParts(volume: Pick<Volume, 'componentType' | 'dims'>): ComponentPart[] {
  return volume.componentType ? DEFINITIONS[volume.componentType].buildParts(volume.dims) : [];
}

export function getDefaultDimensions(componentType: ComponentType): Dimensions {
  return DEFINITIONS[componentType].defaultDims;
}
