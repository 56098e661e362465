import type { TriangleMesh } from '@basswood/core/kernel';
import { Mesh, Vector3, type Object3D } from 'three';

/** Returns every triangle of `object` in world space, as its transforms place them. */
export function toWorldMesh(object: Object3D): TriangleMesh {
  const coordinates: number[] = [];
  object.traverse((child) => {
    if (!(child instanceof Mesh)) return;
    for (const vertex of child.geometry.index.array) {
      coordinates.push(...child.getVertexPosition(vertex, new Vector3()).applyMatrix4(child.matrixWorld));
    }
  });
  return {
    positions: Float64Array.from(coordinates),
    indices: new Uint32Array(coordinates.length / 3).map((_, index) => index),
  };
}
