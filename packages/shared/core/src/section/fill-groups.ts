import { COLORS } from '@basswood/config/tokens';
import type { OptionSolid, SliceFill } from '../kernel';
import type { Volume } from '../records';
import { isOfFamily, isSlabLike, isWallLike } from './volume-roles';

export type SectionLayer = SliceFill['layer'];

/** In drawing order: where fills overlap, a later layer covers an earlier one. */
export const SECTION_LAYERS: readonly SectionLayer[] = ['context', 'solid', 'component', 'glass'];

export interface FillGroup {
  color: string;
  fills: SliceFill[];
}

export interface LayerFills {
  layer: SectionLayer;
  fills: SliceFill[];
  /** The same fills, by color. */
  groups: FillGroup[];
}

/** Returns the color that a volume has where it is not cut. */
export type VolumeColorGetter = (volume: Volume) => string;

function getFillColor(layer: SectionLayer, volume: Volume, getColor: VolumeColorGetter): string {
  if (layer === 'context') return COLORS.plasterEdge;
  if (layer === 'glass') return COLORS.glass;
  const isStructure =
    isWallLike(volume) || isSlabLike(volume) || isOfFamily(volume, 'column') || isOfFamily(volume, 'stair');
  return isStructure ? COLORS.ink : getColor(volume);
}

function groupByColor(solid: OptionSolid, fills: SliceFill[], getColor: VolumeColorGetter): FillGroup[] {
  const groups = new Map<string, FillGroup>();
  let previousVolumeId: string | undefined;
  let group: FillGroup | undefined;
  for (const fill of fills) {
    if (!group || fill.volumeId !== previousVolumeId) {
      const color = getFillColor(fill.layer, solid.getPlacedVolume(fill.volumeId)!.volume, getColor);
      group = groups.get(color) ?? { color, fills: [] };
      groups.set(color, group);
      previousVolumeId = fill.volumeId;
    }
    group.fills.push(fill);
  }
  return [...groups.values()];
}

/** Returns the layers that have fills, in drawing order. */
export function groupFills(
  solid: OptionSolid,
  fills: readonly SliceFill[],
  getColor: VolumeColorGetter,
): LayerFills[] {
  return SECTION_LAYERS.map((layer) => {
    const layerFills = fills.filter((fill) => fill.layer === layer);
    return { layer, fills: layerFills, groups: groupByColor(solid, layerFills, getColor) };
  }).filter(({ groups }) => groups.length > 0);
}
