import { COLORS } from '@basswood/config/tokens';
import { isCut } from '@basswood/core/glue';
import {
  getVolumeColor,
  type ComponentType,
  type ProgramType,
  type Units,
  type Volume,
  type VolumeKind,
} from '@basswood/core/records';
import { listResizableAxes } from '@basswood/core/tools';
import { formatLengthValue } from '@basswood/core/units';
import type { IconName } from '~/components/Icon';

const KIND_ICONS: Record<VolumeKind, IconName> = {
  box: 'cube-outline',
  slab: 'layers-outline',
  wall: 'wall',
  extrusion: 'vector-polygon',
  component: 'sofa-outline',
  context: 'office-building-outline',
};

const COMPONENT_ICONS: Partial<Record<ComponentType, IconName>> = {
  door: 'door',
  window: 'window-closed-variant',
  stair: 'stairs',
  column: 'pillar',
  'column-round': 'pillar',
};

export function getVolumeIcon(volume: Volume): IconName {
  if (isCut(volume)) return 'box-cutter';
  return (volume.componentType && COMPONENT_ICONS[volume.componentType]) ?? KIND_ICONS[volume.kind];
}

export function getSwatchColor(volume: Volume, programTypes: readonly ProgramType[]): string {
  return isCut(volume) ? COLORS.void : getVolumeColor(volume, programTypes);
}

/** Returns a text such as "4.0 × 0.2 × 2.8 m". */
export function describeSize(volume: Volume, units: Units): string {
  const sides = listResizableAxes(volume).map((axis) =>
    formatLengthValue(volume.dims[axis], units).replace(/ /g, '\u00A0'),
  );
  return sides.join(' × ') + (units === 'm' ? ' m' : '');
}
