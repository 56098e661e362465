import { getComponentFamily, isSolidVolume, type ComponentFamily, type Volume } from '../records';

/** In metres. A box this thin serves as a wall, column or slab, whichever tool drew it. */
const MAX_ELEMENT_THICKNESS = 0.4;

function isThinElement(volume: Volume, thickness: number): boolean {
  return isSolidVolume(volume) && volume.programType === null && thickness <= MAX_ELEMENT_THICKNESS;
}

export function isWallLike(volume: Volume): boolean {
  if (volume.kind === 'wall') return isSolidVolume(volume);
  return isThinElement(volume, Math.min(volume.dims.x, volume.dims.y));
}

export function isSlabLike(volume: Volume): boolean {
  return volume.kind === 'slab' ? isSolidVolume(volume) : isThinElement(volume, volume.dims.z);
}

export function isOfFamily({ componentType }: Volume, family: ComponentFamily): boolean {
  return componentType !== null && getComponentFamily(componentType) === family;
}
