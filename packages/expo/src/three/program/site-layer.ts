import { COLORS } from '@basswood/config/tokens';
import type { Ring, Vec3 } from '@basswood/core/math';
import type { Frame, ViewportLayer } from '../types';
import { createWideLines, listPolylineSegments } from '../wide-lines';

/** Draws the site outline on the ground. */
export function createSiteLayer(): ViewportLayer {
  const lines = createWideLines({ color: COLORS.muted, width: 2, dashLength: 9 });
  let shownOutline: Ring | null = null;

  function update({ document }: Frame): void {
    if (document.scene.siteOutline === shownOutline) return;
    shownOutline = document.scene.siteOutline;
    lines.setSegments(listPolylineSegments(shownOutline?.map(([x, y]): Vec3 => [x, y, 0]) ?? [], true));
  }

  return { object: lines.object, update, dispose: lines.dispose };
}
