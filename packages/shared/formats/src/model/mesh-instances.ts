import type { Task } from '@basswood/core/tasks';
import {
  BufferAttribute,
  InstancedMesh,
  Matrix4,
  type Mesh,
  type BufferGeometry,
  type InterleavedBufferAttribute,
  type Material,
} from 'three';
import { DEFAULT_MATERIAL } from './materials';
import { memoizeByKey } from './memoize';
import type { ParsedModel, SourceMaterial } from './types';
import { weldVertices } from './weld-vertices';

type Attribute = BufferAttribute | InterleavedBufferAttribute;

interface SourceGeometry {
  positions: Float32Array;
  indices: ArrayLike<number>;
  uvs?: Attribute;
  colors?: Attribute;
}

/** One placement of a range of a geometry's triangles. */
export interface MeshInstance {
  geometry: SourceGeometry;
  firstTriangle: number;
  triangleCount: number;
  matrix: Matrix4;
  material: SourceMaterial;
}

function readPositions(attribute: Attribute): Float32Array {
  if (attribute.itemSize !== 3) throw new RangeError(`A position has ${attribute.itemSize} components.`);
  if (attribute instanceof BufferAttribute && attribute.array instanceof Float32Array) return attribute.array;
  return new Float32Array(attribute.count * 3).map((_, index) =>
    attribute.getComponent(Math.floor(index / 3), index % 3),
  );
}

function readGeometry({ attributes, index }: BufferGeometry, positions: Float32Array): SourceGeometry {
  // An OBJ file may give colors to only some of its vertices.
  const [uvs, colors] = [attributes.uv, attributes.color].map((attribute) =>
    attribute?.count >= attributes.position.count ? attribute : undefined,
  );
  const indices =
    index?.array ??
    weldVertices(
      positions,
      [uvs, colors].filter((attribute) => attribute !== undefined),
    );
  return { positions, indices, uvs, colors };
}

function listMatrices(mesh: Mesh): Matrix4[] {
  if (!(mesh instanceof InstancedMesh)) return [mesh.matrixWorld];
  return Array.from({ length: mesh.count }, (_, index) =>
    new Matrix4().fromArray(mesh.instanceMatrix.array, index * 16).premultiply(mesh.matrixWorld),
  );
}

/** Returns only instances that have a triangle. */
export function* listMeshInstances({ root, materials }: ParsedModel): Task<MeshInstance[]> {
  const getPositions = memoizeByKey(readPositions);
  const getGeometry = memoizeByKey((geometry: BufferGeometry) =>
    readGeometry(geometry, getPositions(geometry.attributes.position)),
  );
  const instances: MeshInstance[] = [];

  function addInstances(mesh: Mesh): void {
    const geometry = getGeometry(mesh.geometry);
    const meshMaterials: Material[] = [mesh.material].flat();
    const groups = Array.isArray(mesh.material)
      ? mesh.geometry.groups
      : [{ start: 0, count: geometry.indices.length, materialIndex: 0 }];
    for (const { start, count, materialIndex = 0 } of groups.filter((group) => group.count >= 3)) {
      const material = materials.get(meshMaterials[materialIndex].name) ?? DEFAULT_MATERIAL;
      for (const matrix of listMatrices(mesh)) {
        instances.push({
          geometry,
          firstTriangle: start / 3,
          triangleCount: Math.floor(count / 3),
          matrix,
          material,
        });
      }
    }
  }

  root.updateMatrixWorld(true);
  const meshes = root.getObjectsByProperty('isMesh', true) as Mesh[];
  for (const [index, mesh] of meshes.entries()) {
    addInstances(mesh);
    yield (index + 1) / meshes.length;
  }
  return instances;
}
