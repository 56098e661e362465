import { PRIMITIVE_MODE } from '../../glb';
import { memoizeByKey } from '../memoize';
import { getUvAttributeName } from './gltf-materials';
import type { Gltf, GltfPrimitive } from './gltf-schema';

/** Returns the roots of the default scene or, in a file without scenes, every node that has no parent. */
export function listRootNodes({ scene, scenes, nodes }: Gltf): number[] {
  if (scenes.length > 0) return [...new Set(scenes[scene].nodes)];
  const childIndices = new Set(nodes.flatMap(({ children }) => children));
  return nodes.map((_, index) => index).filter((index) => !childIndices.has(index));
}

/** Keeps the position, the color and, as `TEXCOORD_0`, the coordinates that the color texture uses. */
function selectAttributes(
  attributes: Record<string, number>,
  uvAttributeName: string,
): Record<string, number> {
  const selected = {
    POSITION: attributes.POSITION,
    COLOR_0: attributes.COLOR_0,
    TEXCOORD_0: attributes[uvAttributeName],
  };
  return Object.fromEntries(Object.entries(selected).filter(([, index]) => index !== undefined));
}

/** Removes, in place, the points, lines and attributes that a reference does not draw. */
export function prunePrimitives({ meshes, materials }: Gltf): void {
  for (const mesh of meshes) {
    mesh.primitives = mesh.primitives.filter(
      ({ mode, attributes }) => mode >= PRIMITIVE_MODE.triangles && 'POSITION' in attributes,
    );
    for (const primitive of mesh.primitives) {
      const material = materials[primitive.material ?? -1];
      const draco = primitive.extensions?.KHR_draco_mesh_compression;
      if (!material) primitive.material = undefined;
      primitive.attributes = selectAttributes(primitive.attributes, getUvAttributeName(material));
      if (draco) draco.attributes = selectAttributes(draco.attributes, getUvAttributeName(material));
    }
  }
}

/** Counts from the JSON alone, so that an oversized model is refused before it is decoded. Throws on a cycle of nodes. */
export function countTriangles(gltf: Gltf): number {
  const { nodes, meshes, accessors } = gltf;
  const enteredNodes = new Set<number>();

  function countPrimitiveTriangles({ indices, attributes, mode }: GltfPrimitive): number {
    const { count } = accessors[indices ?? attributes.POSITION];
    return mode === PRIMITIVE_MODE.triangles ? Math.floor(count / 3) : Math.max(0, count - 2);
  }

  const countMeshTriangles = memoizeByKey((meshIndex: number) =>
    meshes[meshIndex].primitives.reduce((sum, primitive) => sum + countPrimitiveTriangles(primitive), 0),
  );

  const countNodeTriangles: (nodeIndex: number) => number = memoizeByKey((nodeIndex: number) => {
    if (enteredNodes.has(nodeIndex)) throw new RangeError(`Node ${nodeIndex} is its own descendant.`);
    enteredNodes.add(nodeIndex);
    const { mesh, children, extensions } = nodes[nodeIndex];
    const [instanceAccessor] = Object.values(extensions?.EXT_mesh_gpu_instancing?.attributes ?? {});
    const instanceCount = instanceAccessor === undefined ? 1 : accessors[instanceAccessor].count;
    const ownCount = mesh === undefined ? 0 : instanceCount * countMeshTriangles(mesh);
    return children.reduce((sum, child) => sum + countNodeTriangles(child), ownCount);
  });

  return listRootNodes(gltf).reduce((sum, nodeIndex) => sum + countNodeTriangles(nodeIndex), 0);
}
