import type { PlanarSurface } from '@basswood/core/convex';
import { subtractVectors, type Vec3 } from '@basswood/core/math';
import { createPlaneFrame, listRegionRings, traceRegions, unprojectFromFrame } from '@basswood/core/section';
import { BufferGeometry, Float32BufferAttribute } from 'three';

// Coordinates are relative to `origin`, which keeps float32 precise far from the scene's origin.

export function chooseOrigin(surfaces: readonly PlanarSurface[]): Vec3 {
  const [x = 0, y = 0, z = 0] = surfaces[0]?.polygons[0] ?? [];
  return [x, y, z];
}

export function createSurfaceGeometry(surfaces: readonly PlanarSurface[], origin: Vec3): BufferGeometry {
  const positions: number[] = [];
  const normals: number[] = [];
  const indices: number[] = [];
  for (const { plane, polygons } of surfaces) {
    for (const polygon of polygons) {
      const firstVertex = positions.length / 3;
      polygon.forEach((coordinate, index) => {
        positions.push(coordinate - origin[index % 3]);
        normals.push(plane.normal[index % 3]);
      });
      for (let vertex = firstVertex + 2; vertex < positions.length / 3; vertex++)
        indices.push(firstVertex, vertex - 1, vertex);
    }
  }
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('normal', new Float32BufferAttribute(normals, 3))
    .setIndex(indices);
}

/** Returns the boundary of each surface, without the seams between its polygons. */
export function listOutlineEdges(
  surfaces: readonly PlanarSurface[],
  origin: Vec3,
): [start: Vec3, end: Vec3][] {
  return surfaces.flatMap(({ plane, polygons }) => {
    const frame = createPlaneFrame(plane);
    const rings = traceRegions(
      polygons.map((points) => ({ points })),
      frame,
    ).flatMap(listRegionRings);
    return rings.flatMap((ring) => {
      const corners = ring.map((point) => subtractVectors(unprojectFromFrame(frame, point), origin));
      return corners.map((start, index): [Vec3, Vec3] => [start, corners[(index + 1) % corners.length]]);
    });
  });
}
