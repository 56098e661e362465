import type { Vec3 } from '../../math';

export interface VertexBuffer {
  origin: Vec3;
  /** Relative to `origin`: x, y and z for each vertex. */
  positions: ArrayLike<number>;
}

/** Returns world coordinates, by default of every vertex. */
export function readVertices(
  { origin, positions }: VertexBuffer,
  firstVertex = 0,
  vertexCount = positions.length / 3 - firstVertex,
): Vec3[] {
  const vertices: Vec3[] = [];
  for (let offset = firstVertex * 3; vertices.length < vertexCount; offset += 3) {
    vertices.push([
      origin[0] + positions[offset],
      origin[1] + positions[offset + 1],
      origin[2] + positions[offset + 2],
    ]);
  }
  return vertices;
}
