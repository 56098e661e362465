import { COLORS } from '@basswood/config/tokens';
import { movePolygonToHeight, type PlanarSurface } from '@basswood/core/convex';
import { listAuditedPlates, programOf, type AreaAudit, type FloorPlate } from '@basswood/core/program';
import { BufferGeometry, DoubleSide, Group, Mesh, MeshBasicMaterial } from 'three';
import { shallow } from 'zustand/vanilla/shallow';
import { disposeObject } from '../dispose-object';
import type { Frame, LayerContext, ViewportLayer } from '../types';
import { createWideLines } from '../wide-lines';
import { chooseOrigin, createSurfaceGeometry, listOutlineEdges } from './planar-surfaces';

/** After every other layer, because the plates clear the depth buffer. */
const RENDER_ORDER = 100;

function toSurface({ bottom, polygons }: FloorPlate): PlanarSurface {
  return {
    plane: { normal: [0, 0, 1], offset: bottom },
    polygons: polygons.map((polygon) => movePolygonToHeight(polygon, bottom)),
  };
}

/** Lights the floor plates behind the audited figure. */
export function createPlateLayer(
  { clippingPlanes }: LayerContext,
  getAudit: () => AreaAudit | null,
): ViewportLayer {
  const material = new MeshBasicMaterial({
    color: COLORS.amber,
    side: DoubleSide,
    transparent: true,
    opacity: 0.8,
    polygonOffset: true,
    polygonOffsetFactor: 2,
    polygonOffsetUnits: 2,
    clippingPlanes,
  });
  const plates = new Mesh(new BufferGeometry(), material);
  plates.renderOrder = RENDER_ORDER;
  // Plates lie inside the solid. With fresh depth they show through it, and still hide one another.
  plates.onBeforeRender = (renderer) => renderer.clearDepth();
  const outlines = createWideLines({
    color: COLORS.ink,
    width: 1.25,
    renderOrder: RENDER_ORDER + 1,
    clippingPlanes,
  });
  const object = new Group().add(plates, outlines.object);
  let previousInputs: unknown[] = [];

  function update({ solid }: Frame): void {
    const audit = getAudit();
    object.visible = audit !== null;
    const inputs = [audit, solid, solid.version];
    if (!audit || shallow(inputs, previousInputs)) return;
    previousInputs = inputs;

    // From the bottom up, which is back to front for the usual view from above.
    const surfaces = listAuditedPlates(programOf(solid), audit)
      .map(toSurface)
      .sort((a, b) => a.plane.offset - b.plane.offset);
    const origin = chooseOrigin(surfaces);
    object.position.fromArray(origin);
    plates.geometry.dispose();
    plates.geometry = createSurfaceGeometry(surfaces, origin);
    outlines.setSegments(listOutlineEdges(surfaces, origin).flat(2));
  }

  return { object, update, dispose: () => disposeObject(object) };
}
