import { crossVectors, dotVectors, getAxis, transformPoint } from '@basswood/core/math';
import { LIMITS } from '@basswood/core/records';
import type { FlatMesh, IfcAPI } from 'web-ifc';
import type { PayloadMesh, PushedObject } from '../revision';

/** A position and then a normal. */
const VERTEX_STRIDE = 6;
const TAG_PATTERN = /^basswood:(\d{1,9}):([\w-]+)$/;
const TRAILER_SEARCH_BYTES = 16 * 1024;

/** web-ifc opens a truncated file without complaint, and returns only part of the model. */
function isCompleteStepFile(bytes: Uint8Array): boolean {
  return new TextDecoder().decode(bytes.subarray(-TRAILER_SEARCH_BYTES)).includes('END-ISO-10303-21');
}

/** web-ifc returns metres, with Y up. */
function readMesh(api: IfcAPI, modelId: number, { geometries }: FlatMesh): PayloadMesh {
  const mesh: PayloadMesh = { vertices: [], triangles: [] };
  for (let index = 0; index < geometries.size(); index++) {
    const { geometryExpressID, flatTransformation: transform } = geometries.get(index);
    const geometry = api.GetGeometry(modelId, geometryExpressID);
    const vertexData = api.GetVertexArray(geometry.GetVertexData(), geometry.GetVertexDataSize());
    const indices = api.GetIndexArray(geometry.GetIndexData(), geometry.GetIndexDataSize());
    geometry.delete();

    const isMirrored =
      dotVectors(crossVectors(getAxis(transform, 0), getAxis(transform, 1)), getAxis(transform, 2)) < 0;
    const firstIndex = mesh.vertices.length / 3;
    for (const vertexIndex of isMirrored ? indices.reverse() : indices)
      mesh.triangles.push(firstIndex + vertexIndex);
    for (let offset = 0; offset < vertexData.length; offset += VERTEX_STRIDE) {
      const [x, y, z] = transformPoint(transform, [
        vertexData[offset],
        vertexData[offset + 1],
        vertexData[offset + 2],
      ]);
      mesh.vertices.push(x, -z, y);
    }
  }
  return mesh;
}

function getHint(typeName: string): PushedObject['hint'] {
  if (/^IfcWall/i.test(typeName)) return 'wall';
  return /^IfcSlab/i.test(typeName) ? 'slab' : '';
}

function describeElement(
  api: IfcAPI,
  modelId: number,
  expressId: number,
): Omit<PushedObject, keyof PayloadMesh> {
  const element = api.GetLine(modelId, expressId);
  const [, sourceRevision = '0', sourceId = ''] = TAG_PATTERN.exec(element.Tag?.value ?? '') ?? [];
  return {
    name: element.Name?.value ?? '',
    hint: getHint(api.GetNameFromTypeCode(element.type)),
    sourceId,
    sourceRevision: Number(sourceRevision),
  };
}

/** Returns one object for each element with geometry, openings applied. Needs WebAssembly, so it is not for the app. */
export async function readIfc(bytes: Uint8Array): Promise<PushedObject[]> {
  // Writing IFC does not need this large module.
  const webIfc = await import('web-ifc');
  const api = new webIfc.IfcAPI();
  await api.Init();
  const modelId = isCompleteStepFile(bytes) ? api.OpenModel(bytes) : -1;
  if (modelId < 0) throw new Error('This is not a complete IFC file.');

  const objects: PushedObject[] = [];
  let triangleCount = 0;
  try {
    api.StreamAllMeshes(modelId, (flatMesh) => {
      if (triangleCount > LIMITS.maxImportTriangles) return;
      const mesh = readMesh(api, modelId, flatMesh);
      triangleCount += mesh.triangles.length / 3;
      if (mesh.triangles.length > 0)
        objects.push({ ...describeElement(api, modelId, flatMesh.expressID), ...mesh });
    });
  } finally {
    api.CloseModel(modelId);
  }
  if (triangleCount > LIMITS.maxImportTriangles)
    throw new Error('This IFC file has more than 500,000 triangles.');
  if (triangleCount === 0) throw new Error('This IFC file has no 3D elements.');
  return objects;
}
