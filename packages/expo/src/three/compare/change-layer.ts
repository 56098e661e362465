import type { ChangeRegion } from '@basswood/core/compare';
import type { Plane } from '@basswood/core/math';
import { Group } from 'three';
import { disposeObject } from '../dispose-object';
import type { Frame, LayerContext, ViewportLayer } from '../types';
import { createRegionObjects } from './region-objects';

/** Draws the added and the removed solid over the second option, in Compare's Changes mode. */
export function createChangeLayer(
  context: LayerContext,
  getRegions: () => readonly ChangeRegion[] | undefined,
): ViewportLayer {
  const regionObjects = [createRegionObjects('added', context), createRegionObjects('removed', context)];
  const object = new Group().add(...regionObjects.map((objects) => objects.object));
  let shownRegions: readonly ChangeRegion[] | undefined;
  let shownClipPlane: Plane | null = null;

  function update({ role, state: { comparison, clipPlane } }: Frame): void {
    const regions = role === 'after' && comparison?.mode === 'changes' ? getRegions() : undefined;
    object.visible = regions !== undefined;
    if (!regions || (regions === shownRegions && clipPlane === shownClipPlane)) return;
    for (const objects of regionObjects) {
      if (regions !== shownRegions) objects.setRegions(regions);
      objects.setSection(regions, clipPlane);
    }
    shownRegions = regions;
    shownClipPlane = clipPlane;
  }

  return { object, update, dispose: () => disposeObject(object) };
}
