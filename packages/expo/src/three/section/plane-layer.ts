import { COLORS } from '@basswood/config/tokens';
import { getBoundsRadius, type Bounds, type Vec3 } from '@basswood/core/math';
import {
  computeExtent,
  getSectionFrame,
  listExtentCorners,
  projectBounds,
  unprojectFromFrame,
  type SectionPlacement,
} from '@basswood/core/section';
import { Group } from 'three';
import { shallow } from 'zustand/vanilla/shallow';
import { disposeObject } from '../dispose-object';
import { createPointMarks } from '../point-marks';
import type { Frame, ViewportLayer } from '../types';
import { createWideLines, listPolylineSegments } from '../wide-lines';

const MARGIN_RATIO = 0.13;

export interface PlaneGuides {
  placement: SectionPlacement;
  bounds: Bounds;
  /** In a straight-on view, the heights that are drawn in place of the border. Otherwise null. */
  levels: readonly number[] | null;
}

/** Returns the corners of the plane's border around `bounds`, counter-clockwise from the bottom left. */
export function listBorderCorners(placement: SectionPlacement, bounds: Bounds): Vec3[] {
  const frame = getSectionFrame(placement);
  const extent = computeExtent(
    listExtentCorners(projectBounds(frame, bounds)),
    getBoundsRadius(bounds) * MARGIN_RATIO,
  );
  return listExtentCorners(extent).map((corner) => unprojectFromFrame(frame, corner));
}

/** Draws the amber border of the plane, or the level lines of a straight-on section. */
export function createPlaneLayer(getGuides: (optionId: string) => PlaneGuides | null): ViewportLayer {
  const border = createWideLines({ color: COLORS.amber, width: 2 });
  const cornerMarks = createPointMarks({ color: COLORS.card, diameter: 11, isSquare: true, renderOrder: 2 });
  const levelLines = createWideLines({
    color: COLORS.muted,
    width: 1,
    opacity: 0.7,
    dashLength: 6,
    depthTest: false,
  });
  const object = new Group().add(border.object, cornerMarks.object, levelLines.object);
  let previousGuides: PlaneGuides | null = null;

  function update({ optionId }: Frame): void {
    const guides = getGuides(optionId);
    object.visible = guides !== null;
    if (!guides || shallow(guides, previousGuides)) return;
    previousGuides = guides;

    const corners = listBorderCorners(guides.placement, guides.bounds);
    const [left, right] = corners;
    const visibleCorners = guides.levels ? [] : corners;
    border.setSegments(listPolylineSegments(visibleCorners, true));
    cornerMarks.setPoints(visibleCorners);
    const levels = guides.placement.axis === 'z' ? [] : (guides.levels ?? []);
    levelLines.setSegments(levels.flatMap((level) => [left[0], left[1], level, right[0], right[1], level]));
  }

  return { object, update, dispose: () => disposeObject(object) };
}
