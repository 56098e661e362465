import { COLORS } from '@basswood/config/tokens';
import type { ChangeRegion } from '@basswood/core/compare';
import { sliceCell, type PlanarSurface } from '@basswood/core/convex';
import { dotVectors, type Plane, type Vec3 } from '@basswood/core/math';
import {
  BufferGeometry,
  Color,
  GreaterDepth,
  Group,
  Mesh,
  MeshBasicMaterial,
  MultiplyBlending,
  type Material,
  type Object3D,
} from 'three';
import { chooseOrigin, createSurfaceGeometry, listOutlineEdges } from '../program/planar-surfaces';
import { createShaderColor } from '../shader-color';
import type { LayerContext } from '../types';
import { createWideLines, type WideLineOptions } from '../wide-lines';

const GHOST_OPACITY = 0.28;
/** For changes that the model hides, such as a moved partition. */
const HIDDEN_OPACITY = 0.2;

/** The model's faces are pushed back by (1, 2). This draws over them, and still under their edges. */
const OVER_FACES = { polygonOffset: true, polygonOffsetFactor: 0.5, polygonOffsetUnits: -1 };
const OVER_SECTION_FILL = { polygonOffset: true, polygonOffsetFactor: -0.5, polygonOffsetUnits: -2 };

const [GAIN, WOOD] = [COLORS.gain, COLORS.wood].map(createShaderColor);
/** Added solid is already drawn, in wood. Multiplying it to green keeps its shadows and floor lines. */
const GAIN_TINT = {
  color: new Color(GAIN.r / WOOD.r, GAIN.g / WOOD.g, GAIN.b / WOOD.b).convertSRGBToLinear(),
  opacity: 1,
  blending: MultiplyBlending,
  premultipliedAlpha: true,
};

/** Two faces run along each edge in opposite directions. Keeping those that run this way draws it once. */
const EDGE_DIRECTION: Vec3 = [1, Math.SQRT2, Math.PI];

const EDGE_STYLES: Record<ChangeRegion['kind'], WideLineOptions> = {
  added: { color: COLORS.ink, width: 1.25 },
  removed: { color: COLORS.void, width: 1.75, dashLength: 5, renderOrder: 2 },
};

/** It covers the section's ink outline, which would otherwise hide the fill of a thin wall. */
const ADDED_FILL_EDGE_STYLE: WideLineOptions = { color: COLORS.gain, width: 3, renderOrder: 2 };

/** The tint must not multiply anything that is already green. Lines start at 1. */
const RENDER_ORDERS = { removed: { hidden: 0.1, faces: 0.4 }, added: { faces: 0.2, hidden: 0.3 } };
const FILL_RENDER_ORDER = 0.5;

interface SurfaceObjects {
  object: Object3D;
  setSurfaces(surfaces: readonly PlanarSurface[]): void;
}

function createMesh(material: Material, renderOrder: number): Mesh {
  const mesh = new Mesh(new BufferGeometry(), material);
  mesh.renderOrder = renderOrder;
  return mesh;
}

function createSurfaceObjects(meshes: Mesh[], edgeStyle: WideLineOptions, isClosed: boolean): SurfaceObjects {
  const lines = createWideLines(edgeStyle);
  const object = new Group().add(lines.object, ...meshes);

  function setSurfaces(surfaces: readonly PlanarSurface[]): void {
    const origin = chooseOrigin(surfaces);
    const geometry = createSurfaceGeometry(surfaces, origin);
    meshes[0].geometry.dispose();
    for (const mesh of meshes) mesh.geometry = geometry;
    const edges = listOutlineEdges(surfaces, origin).filter(
      ([start, end]) => !isClosed || dotVectors(end, EDGE_DIRECTION) > dotVectors(start, EDGE_DIRECTION),
    );
    lines.setSegments(edges.flat(2));
    object.position.fromArray(origin);
    object.visible = surfaces.length > 0;
  }

  return { object, setSurfaces };
}

interface RegionObjects {
  object: Object3D;
  setRegions(regions: readonly ChangeRegion[]): void;
  /** Fills the cut through `regions`, which on a plan makes it a demolition plan. */
  setSection(regions: readonly ChangeRegion[], plane: Plane | null): void;
}

/** Draws the regions of one kind: added solid in green, or removed solid as a red ghost with dashed edges. */
export function createRegionObjects(
  kind: ChangeRegion['kind'],
  { clippingPlanes }: LayerContext,
): RegionObjects {
  const isAdded = kind === 'added';
  const color = isAdded ? COLORS.gain : COLORS.void;
  const ghost = { color, transparent: true, opacity: GHOST_OPACITY, depthWrite: false };
  const faceMaterial = new MeshBasicMaterial({
    ...ghost,
    ...(isAdded && GAIN_TINT),
    ...OVER_FACES,
    clippingPlanes,
  });
  const hiddenMaterial = new MeshBasicMaterial({
    ...ghost,
    ...OVER_SECTION_FILL,
    opacity: HIDDEN_OPACITY,
    depthFunc: GreaterDepth,
    clippingPlanes,
  });
  const fillMaterial = new MeshBasicMaterial({
    ...ghost,
    ...OVER_SECTION_FILL,
    opacity: isAdded ? 1 : GHOST_OPACITY,
  });
  const body = createSurfaceObjects(
    [
      createMesh(faceMaterial, RENDER_ORDERS[kind].faces),
      createMesh(hiddenMaterial, RENDER_ORDERS[kind].hidden),
    ],
    { ...EDGE_STYLES[kind], clippingPlanes },
    true,
  );
  const fill = createSurfaceObjects(
    [createMesh(fillMaterial, FILL_RENDER_ORDER)],
    isAdded ? ADDED_FILL_EDGE_STYLE : EDGE_STYLES.removed,
    false,
  );
  const isOwnRegion = (region: ChangeRegion): boolean => region.kind === kind;

  return {
    object: new Group().add(body.object, fill.object),
    setRegions: (regions) =>
      body.setSurfaces(regions.filter(isOwnRegion).flatMap((region) => region.surfaces)),
    setSection(regions, plane) {
      if (!plane) return fill.setSurfaces([]);
      const cells = regions.filter(isOwnRegion).flatMap((region) => region.cells);
      const polygons = cells
        .map((cell) => sliceCell(cell, [...plane.normal, plane.offset]))
        .filter((polygon) => polygon !== null);
      fill.setSurfaces(polygons.length > 0 ? [{ plane, polygons }] : []);
    },
  };
}
