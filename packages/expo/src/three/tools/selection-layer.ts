import { COLORS } from '@basswood/config/tokens';
import { isCut, listEditableVolumes } from '@basswood/core/glue';
import type { PlacedVolume } from '@basswood/core/kernel';
import { listEdges, listFaces } from '@basswood/core/shapes';
import type { ToolFeedback } from '@basswood/core/tools';
import { Group } from 'three';
import { createCasedLines } from '../cased-lines';
import { disposeObject } from '../dispose-object';
import type { Frame, LayerContext, ViewportLayer } from '../types';
import { createWideLines } from '../wide-lines';
import { createPolygonFill } from './polygon-fill';
import { RENDER_ORDER } from './render-order';
import { skipUnchanged } from './skip-unchanged';

interface VolumeOverlay {
  object: Group;
  setVolumes(volumes: readonly PlacedVolume[]): void;
}

function listEdgeCoordinates(volumes: readonly PlacedVolume[]): number[] {
  return volumes.flatMap(listEdges).flat(2);
}

/** Edges behind the model stay faintly visible, so that a volume inside another can be found. */
function createSelectionOutline(): VolumeOverlay {
  const visibleEdges = createCasedLines({ color: COLORS.amber, width: 3, renderOrder: RENDER_ORDER.outline });
  const hiddenEdges = createWideLines({
    color: COLORS.ink,
    width: 1.2,
    opacity: 0.35,
    dashLength: 4,
    depthTest: false,
    renderOrder: RENDER_ORDER.hiddenOutline,
  });
  return {
    object: new Group().add(hiddenEdges.object, visibleEdges.object),
    setVolumes: skipUnchanged((volumes) => {
      const coordinates = listEdgeCoordinates(volumes);
      visibleEdges.setSegments(coordinates);
      hiddenEdges.setSegments(coordinates);
    }),
  };
}

/** An active ghost shows through the model; the others show only where the cut is open to view. */
function createCutGhosts({ clippingPlanes }: LayerContext, isActive: boolean): VolumeOverlay {
  const shared = { color: COLORS.void, depthTest: !isActive, clippingPlanes };
  const fill = createPolygonFill({ ...shared, opacity: isActive ? 0.1 : 0.08 });
  const edges = createWideLines({ ...shared, width: isActive ? 2 : 1.5, renderOrder: RENDER_ORDER.outline });
  return {
    object: new Group().add(fill.object, edges.object),
    setVolumes: skipUnchanged((volumes) => {
      fill.setPolygons(volumes.flatMap(listFaces).map(({ corners }) => corners));
      edges.setSegments(listEdgeCoordinates(volumes));
    }),
  };
}

/** Outlines the selection, and shows a cut as a red ghost while it is drawn or selected, or while Cut is the tool. */
export function createSelectionLayer(context: LayerContext, getFeedback: () => ToolFeedback): ViewportLayer {
  const outline = createSelectionOutline();
  const activeGhosts = createCutGhosts(context, true);
  const otherGhosts = createCutGhosts(context, false);
  const object = new Group().add(outline.object, activeGhosts.object, otherGhosts.object);
  let ghostSource: Pick<Frame, 'document' | 'solid'> | null = null;

  function updateOtherGhosts({ state, document, solid }: Frame): void {
    otherGhosts.object.visible = state.tool === 'cut';
    if (state.tool !== 'cut' || (ghostSource?.document === document && ghostSource.solid === solid)) return;
    ghostSource = { document, solid };
    otherGhosts.setVolumes(
      solid.listPlacedVolumes().filter(({ volume }) => isCut(volume) && document.volumes.has(volume.id)),
    );
  }

  function update(frame: Frame): void {
    object.visible = frame.role === 'single';
    if (!object.visible) return;
    const { isBusy, draftIds } = getFeedback();
    const { tool, selection } = frame.state;
    // An outline would hide a line that is being drawn along it.
    const keepsSelection = !isBusy || (draftIds.length === 0 && (tool === 'move' || tool === 'stretch'));
    const shown = listEditableVolumes(frame.solid, keepsSelection ? selection : draftIds);
    outline.setVolumes(shown.filter(({ volume }) => !isCut(volume)));
    activeGhosts.setVolumes(shown.filter(({ volume }) => isCut(volume)));
    updateOtherGhosts(frame);
  }

  return { object, update, dispose: () => disposeObject(object) };
}
