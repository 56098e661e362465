import { canTakeProgram, programOf } from '@basswood/core/program';
import type { ToolFeedback } from '@basswood/core/tools';
import { formatArea } from '@basswood/core/units';
import type { EditorSession } from '~/features/editor/session/types';

/** Returns the name of the snap and, while a mass is being sized, its running area. */
export function describeSnap(
  { store, solids, getDocument }: EditorSession,
  { snap, isBusy, draftIds }: ToolFeedback,
): string {
  if (!snap) return '';
  const { optionId, tool } = store.getState();
  const isSizing = isBusy && (tool === 'box' || tool === 'pushPull' || tool === 'stretch');
  const solid = solids.getSolid(optionId);
  const volume = isSizing ? solid.getPlacedVolume(draftIds[0])?.volume : undefined;
  const figures = volume && canTakeProgram(volume) ? programOf(solid).volumes.get(volume.id) : undefined;
  if (!figures) return snap.label;
  const label =
    snap.kind === 'floor'
      ? `${figures.floorCount} ${figures.floorCount === 1 ? 'floor' : 'floors'}`
      : snap.label;
  return [label, formatArea(figures.area, getDocument().scene.units)].filter(Boolean).join(' · ');
}
