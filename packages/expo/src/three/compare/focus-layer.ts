import { COLORS } from '@basswood/config/tokens';
import type { VolumeChange } from '@basswood/core/compare';
import type { PlacedVolume } from '@basswood/core/kernel';
import { listEdges } from '@basswood/core/shapes';
import { disposeObject } from '../dispose-object';
import { createCasedLines } from '../cased-lines';
import type { Frame, ViewportLayer } from '../types';

/** Outlines the volume that was picked from Compare's list, in each pane that has it. */
export function createFocusLayer(getFocusedChange: () => VolumeChange | null): ViewportLayer {
  const lines = createCasedLines({ color: COLORS.amber, width: 2.5, depthTest: false });
  let shownVolume: PlacedVolume | null = null;

  function update({ role }: Frame): void {
    const placed = role === 'single' ? null : (getFocusedChange()?.[role] ?? null);
    if (placed === shownVolume) return;
    shownVolume = placed;
    lines.setSegments(placed ? listEdges(placed).flat(2) : []);
  }

  return { object: lines.object, update, dispose: () => disposeObject(lines.object) };
}
