import { listWithDescendants, releasePlacement } from '../glue';
import type { OptionSolid } from '../kernel';
import { getLineageId, type Volume } from '../records';
import type { Placement } from '../shapes';

export interface CopyTarget {
  optionId: string;
  createId(): string;
  /** True lets Compare match each copy with its source. One option must not hold a lineage twice. */
  keepLineage: boolean;
}

/** Gives each source a new id. Glue between sources is remapped; a copy whose host stays behind is released. */
export function copyPlacements(sources: readonly Placement[], target: CopyTarget): Placement[] {
  const copyIds = new Map(sources.map(({ volume }) => [volume.id, target.createId()]));
  return sources.map(({ volume, world }) => {
    const id = copyIds.get(volume.id) as string;
    const copy: Volume = {
      ...volume,
      id,
      optionId: target.optionId,
      lineageId: target.keepLineage ? getLineageId(volume) : id,
    };
    if (!copyIds.has(volume.gluedTo[0]))
      return releasePlacement({ volume: { ...copy, transform: world }, world });
    return {
      volume: { ...copy, gluedTo: volume.gluedTo.flatMap((hostId) => copyIds.get(hostId) ?? []) },
      world,
    };
  });
}

/** Copies the volumes and everything glued to them, in place. Each host comes before what it carries. */
export function copyVolumes(solid: OptionSolid, volumeIds: readonly string[], target: CopyTarget): Volume[] {
  return copyPlacements(listWithDescendants(solid, volumeIds), target).map(({ volume }) => volume);
}
