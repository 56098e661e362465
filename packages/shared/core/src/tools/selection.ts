import { listEditableVolumes } from '../glue';
import type { PlacedVolume } from '../kernel';
import { dotVectors } from '../math';
import { getVolumeLabel } from '../records';
import type { Placement } from '../shapes';
import { findLowest, measurePickOffset, pickVolume } from '../snapping';
import type { Handle } from './feedback';
import type { ToolContext, ToolState } from './state';
import type { ToolHost, ToolPointer } from './types';

/** In pick radii. */
const HANDLE_REACH = 1.4;
const FAR_SIDE_PENALTY = 0.5;

export function listSelectedVolumes(host: ToolHost): PlacedVolume[] {
  return listEditableVolumes(host.getSolid(), host.getSelection());
}

export function selectUnderPointer({ host, getScene }: ToolContext, pointer: ToolPointer): void {
  const volumeId = pickVolume(getScene(), pointer)?.volumeId;
  const selection = host.getSelection();
  if (!pointer.isAdditive) host.setSelection(volumeId ? [volumeId] : []);
  else if (volumeId && selection.includes(volumeId))
    host.setSelection(selection.filter((id) => id !== volumeId));
  else if (volumeId) host.setSelection([...selection, volumeId]);
}

/** Returns the reason why `placements` cannot be changed, or null when none is locked. */
export function findLockError(placements: readonly Placement[]): string | null {
  const locked = placements.find(({ volume }) => volume.locked);
  return locked ? `${getVolumeLabel(locked.volume)} is locked. Unlock it to change it.` : null;
}

/** The two handles of a thin wall overlap on screen, so the one that faces the viewer wins. */
export function pickHandle<Item extends Handle>(handles: readonly Item[], pointer: ToolPointer): Item | null {
  return findLowest(handles, HANDLE_REACH, ({ kind, point, direction }) => {
    const isOnFarSide = kind === 'face' && direction && dotVectors(direction, pointer.ray.direction) > 1e-6;
    return measurePickOffset(pointer, point) + (isOnFarSide ? FAR_SIDE_PENALTY : 0);
  });
}

/** With no tool, a tap selects and a drag orbits. */
export function createSelectTool({ host }: ToolContext): ToolState {
  const hint =
    host.getSelection().length > 0
      ? 'Tap a dimension to type it, or pick a tool.'
      : 'Tap a volume to select it, or drag to look around.';
  return { isIdle: true, hint };
}
