import { COLORS } from '@basswood/config/tokens';
import { transformPoint } from '@basswood/core/math';
import { listOptionContext, type Volume } from '@basswood/core/records';
import { listDemolishedVolumes } from '@basswood/core/site';
import { Group } from 'three';
import { shallow } from 'zustand/vanilla/shallow';
import { createCasedLines } from '../cased-lines';
import { disposeObject } from '../dispose-object';
import type { Frame, LayerContext, ViewportLayer } from '../types';
import { createWideLines, listPolylineSegments } from '../wide-lines';

function listRingSegments({ profile, holes, transform }: Volume, height: number): number[] {
  return [profile ?? [], ...(holes ?? [])].flatMap((ring) =>
    listPolylineSegments(
      ring.map(([x, y]) => transformPoint(transform, [x, y, height])),
      true,
    ),
  );
}

const listRoofSegments = (volume: Volume): number[] => listRingSegments(volume, volume.dims.z);
const listBaseSegments = (volume: Volume): number[] => listRingSegments(volume, 0);

/** While Map context is open, marks guessed roofs, demolished footprints and the selected building. */
export function createContextMarkLayer(
  getSelectedId: () => string | null,
  { clippingPlanes }: LayerContext,
): ViewportLayer {
  const guessed = createWideLines({ color: COLORS.amber, width: 2, dashLength: 5, clippingPlanes });
  const demolished = createWideLines({ color: COLORS.void, width: 2 });
  const selected = createCasedLines({ color: COLORS.amber, width: 2.5, clippingPlanes });
  const object = new Group().add(guessed.object, demolished.object, selected.object);
  let previousInputs: unknown[] = [];

  function update({ document, state, optionId }: Frame): void {
    object.visible = state.panel === 'map';
    const selectedId = getSelectedId();
    const inputs = [document, optionId, selectedId];
    if (!object.visible || shallow(inputs, previousInputs)) return;
    previousInputs = inputs;

    const standing = listOptionContext(document, optionId);
    const guessedVolumes = standing.filter((volume) => volume.heightGuessed);
    const selectedVolume = standing.find((volume) => volume.id === selectedId);
    guessed.setSegments(guessedVolumes.flatMap(listRoofSegments));
    demolished.setSegments(listDemolishedVolumes(document, optionId).flatMap(listBaseSegments));
    selected.setSegments(
      selectedVolume ? listRoofSegments(selectedVolume).concat(listBaseSegments(selectedVolume)) : [],
    );
  }

  return { object, update, dispose: () => disposeObject(object) };
}
