import { COLORS } from '@basswood/config/tokens';
import type { Vec3 } from '@basswood/core/math';
import { Group } from 'three';
import { createCasedLines } from '../cased-lines';
import { disposeObject } from '../dispose-object';
import { createPointMarks } from '../point-marks';
import { skipUnchanged } from '../tools/skip-unchanged';
import type { ViewportLayer } from '../types';
import { listPolylineSegments } from '../wide-lines';
import { listPlacedCorners, type PlacedReference } from './placed-reference';

export interface ReferenceSelection {
  placed: PlacedReference | undefined;
  /** The points tapped so far to scale an image. */
  scalePoints: readonly Vec3[];
}

function listBoxSegments({ asset, reference }: PlacedReference): number[] {
  const corners = listPlacedCorners(asset.bounds, reference);
  const [bottom, top] = [corners.slice(0, 4), corners.slice(4)];
  const sides = bottom.flatMap((corner, index) => [...corner, ...top[index]]);
  return [
    ...listPolylineSegments(bottom, true),
    ...(reference.type === 'model' ? [...listPolylineSegments(top, true), ...sides] : []),
  ];
}

/** Draws a box round the selected reference, and the distance by which an image is being scaled. */
export function createReferenceSelectionLayer(
  getSelection: (optionId: string) => ReferenceSelection,
): ViewportLayer {
  const box = createCasedLines({ color: COLORS.amber, width: 1.5 });
  const scaleLine = createCasedLines({ color: COLORS.amber, width: 2, depthTest: false });
  const scaleMarks = createPointMarks({ color: COLORS.amber, diameter: 12, depthTest: false });
  const object = new Group().add(box.object, scaleLine.object, scaleMarks.object);

  const updateBox = skipUnchanged<PlacedReference>((selected) =>
    box.setSegments(selected.flatMap(listBoxSegments)),
  );
  const updateScalePoints = skipUnchanged<Vec3>((points) => {
    scaleLine.setSegments(listPolylineSegments(points));
    scaleMarks.setPoints(points);
  });

  return {
    object,
    update({ optionId }) {
      const { placed, scalePoints } = getSelection(optionId);
      updateBox(placed ? [placed] : []);
      updateScalePoints(scalePoints);
    },
    dispose: () => disposeObject(object),
  };
}
