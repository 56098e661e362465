import type { OptionSolid, PlacedVolume } from '../kernel';
import type { Placement } from '../shapes';

export function collectIds(placements: readonly Placement[]): Set<string> {
  return new Set(placements.map(({ volume }) => volume.id));
}

/** Skips context and ids that `solid` does not hold. */
export function listEditableVolumes(solid: OptionSolid, volumeIds: readonly string[]): PlacedVolume[] {
  return volumeIds
    .flatMap((id) => solid.getPlacedVolume(id) ?? [])
    .filter(({ volume }) => volume.kind !== 'context');
}

export function getHost(solid: OptionSolid, { volume }: Placement): PlacedVolume | undefined {
  return volume.gluedTo.length > 0 ? solid.getPlacedVolume(volume.gluedTo[0]) : undefined;
}

/** Returns the host of `placement`, that host's host, and so on. */
export function listAncestors(solid: OptionSolid, placement: Placement): PlacedVolume[] {
  const ancestors = new Set<PlacedVolume>();
  // A queued edit can form a cycle with a colleague's edit until the server refuses it.
  for (let host = getHost(solid, placement); host && !ancestors.has(host); host = getHost(solid, host)) {
    ancestors.add(host);
  }
  return [...ancestors];
}

/** Returns those of `placements` that no other one carries. */
export function listRoots<Item extends Placement>(solid: OptionSolid, placements: readonly Item[]): Item[] {
  const ids = collectIds(placements);
  return placements.filter(
    (placement) => !listAncestors(solid, placement).some(({ volume }) => ids.has(volume.id)),
  );
}

/** Returns the volumes and everything glued to them, each host before what it carries. */
export function listWithDescendants(solid: OptionSolid, volumeIds: readonly string[]): PlacedVolume[] {
  const group = new Set(listRoots(solid, listEditableVolumes(solid, volumeIds)));
  for (const { volume } of group) {
    for (const child of solid.listGluedVolumes(volume.id)) group.add(child);
  }
  return [...group];
}
