import type { Presence, Volume } from '@basswood/core/records';
import { listEdges, listFaces } from '@basswood/core/shapes';
import { Group } from 'three';
import { disposeObject } from '../dispose-object';
import { createPolygonFill } from '../tools/polygon-fill';
import { RENDER_ORDER } from '../tools/render-order';
import { skipUnchanged } from '../tools/skip-unchanged';
import type { Frame, LayerContext, ViewportLayer } from '../types';
import { createWideLines } from '../wide-lines';

interface Ghost {
  object: Group;
  setVolumes(volumes: readonly Volume[]): void;
}

/** Dashed edges show through the model, because a cut is mostly inside it. */
function createGhost(color: string, { clippingPlanes }: LayerContext): Ghost {
  const shared = { color, clippingPlanes };
  const fill = createPolygonFill({ ...shared, opacity: 0.14 });
  const edges = createWideLines({ ...shared, width: 2.5, renderOrder: RENDER_ORDER.outline });
  const hiddenEdges = createWideLines({
    ...shared,
    width: 1.2,
    opacity: 0.6,
    dashLength: 4,
    depthTest: false,
    renderOrder: RENDER_ORDER.hiddenOutline,
  });
  return {
    object: new Group().add(fill.object, edges.object, hiddenEdges.object),
    setVolumes: skipUnchanged((volumes) => {
      const placements = volumes.map((volume) => ({ volume, world: volume.transform }));
      const coordinates = placements.flatMap(listEdges).flat(2);
      fill.setPolygons(placements.flatMap(listFaces).map(({ corners }) => corners));
      edges.setSegments(coordinates);
      hiddenEdges.setSegments(coordinates);
    }),
  };
}

/** Draws other people's unfinished drags, each in that person's color. */
export function createPreviewLayer(context: LayerContext, listPeers: () => Presence[]): ViewportLayer {
  const object = new Group();
  const ghostsByColor = new Map<string, Ghost>();

  function update({ optionId }: Frame): void {
    const draggingPeers = listPeers().filter((peer) => peer.optionId === optionId && peer.preview.length > 0);
    for (const { color } of draggingPeers) {
      if (ghostsByColor.has(color)) continue;
      const ghost = createGhost(color, context);
      ghostsByColor.set(color, ghost);
      object.add(ghost.object);
    }
    for (const [color, ghost] of ghostsByColor) {
      ghost.setVolumes(draggingPeers.find((peer) => peer.color === color)?.preview ?? []);
    }
  }

  return { object, update, dispose: () => disposeObject(object) };
}
