import { scaleVector, toRadians, type Vec3 } from '@basswood/core/math';
import { Matrix4, Vector2, Vector3 } from 'three';
import type { MeshInstance } from './mesh-instances';
import type { ModelChunk } from './types';

/** Keeps the vertex count within 16-bit indices. */
const MAX_TRIANGLE_COUNT = 21_000;
const MAX_VERTEX_COUNT = 3 * MAX_TRIANGLE_COUNT;
/** Faces that meet at a sharper angle get separate vertices, and so a visible crease. */
const MIN_SMOOTH_COSINE = Math.cos(toRadians(25));

/** Copies the triangles of mesh instances into chunks, in world space, and computes their normals. */
export class ChunkBuilder {
  readonly chunks: ModelChunk[] = [];

  private readonly positions = new Float32Array(MAX_VERTEX_COUNT * 3);
  /** The unit normal of each vertex's first face. */
  private readonly firstNormals = new Float32Array(MAX_VERTEX_COUNT * 3);
  /** The area-weighted sum of the normals of each vertex's faces. */
  private readonly normalSums = new Float64Array(MAX_VERTEX_COUNT * 3);
  private readonly uvs = new Float32Array(MAX_VERTEX_COUNT * 2);
  private readonly colors = new Uint8ClampedArray(MAX_VERTEX_COUNT * 4).fill(255);
  private readonly indices = new Uint16Array(MAX_VERTEX_COUNT);
  private vertexCount = 0;
  private indexCount = 0;

  // The copies of a source vertex form a linked list of serial numbers, which count vertices across all chunks.
  // A serial number below `firstValidSerial` belongs to an earlier instance or chunk, and ends the list.
  private readonly latestSerialsByPositions = new Map<Float32Array, Int32Array>();
  private readonly previousSerials = new Int32Array(MAX_VERTEX_COUNT);
  private latestSerials: Int32Array = new Int32Array();
  private chunkStartSerial = 1;
  private firstValidSerial = 1;

  private instance: MeshInstance | null = null;
  private readonly originShift: Matrix4;
  private readonly matrix = new Matrix4();
  private readonly corners = [new Vector3(), new Vector3(), new Vector3()];
  private readonly areaNormal = new Vector3();
  private readonly normal = new Vector3();
  private readonly scratch = new Vector3();
  private readonly uv = new Vector2();

  constructor(origin: Vec3) {
    this.originShift = new Matrix4().makeTranslation(...scaleVector(origin, -1));
  }

  /** Call `finishChunk` first if the material or the set of attributes differs from the last instance's. */
  startInstance(instance: MeshInstance): void {
    const { positions } = instance.geometry;
    this.instance = instance;
    this.matrix.multiplyMatrices(this.originShift, instance.matrix);
    this.latestSerials = this.latestSerialsByPositions.get(positions) ?? new Int32Array(positions.length / 3);
    this.latestSerialsByPositions.set(positions, this.latestSerials);
    this.firstValidSerial = this.chunkStartSerial + this.vertexCount;
  }

  addTriangles(firstTriangle: number, triangleCount: number): void {
    const { corners, areaNormal, scratch } = this;
    const { positions, indices } = this.instance!.geometry;
    // A mirroring transform would turn the faces inward.
    const cornerOrder = this.matrix.determinant() < 0 ? [0, 2, 1] : [0, 1, 2];
    const sourceVertices = [0, 0, 0];

    for (let triangle = firstTriangle; triangle < firstTriangle + triangleCount; triangle++) {
      if (this.indexCount === this.indices.length) this.finishChunk();
      for (let corner = 0; corner < 3; corner++) {
        const sourceVertex = indices[triangle * 3 + cornerOrder[corner]];
        if (this.latestSerials[sourceVertex] === undefined)
          throw new RangeError(`Vertex ${sourceVertex} does not exist.`);
        sourceVertices[corner] = sourceVertex;
        corners[corner].fromArray(positions, sourceVertex * 3).applyMatrix4(this.matrix);
      }
      areaNormal.subVectors(corners[1], corners[0]).cross(scratch.subVectors(corners[2], corners[0]));
      this.normal.copy(areaNormal).normalize();
      for (let corner = 0; corner < 3; corner++) this.addCorner(sourceVertices[corner], corners[corner]);
    }
  }

  finishChunk(): void {
    const { vertexCount, scratch } = this;
    const { geometry, material } = this.instance!;
    const normals = new Float32Array(vertexCount * 3);
    for (let offset = 0; offset < normals.length; offset += 3) {
      scratch.fromArray(this.normalSums, offset).normalize().toArray(normals, offset);
    }
    this.chunks.push({
      positions: this.positions.slice(0, vertexCount * 3),
      normals,
      uvs: geometry.uvs && material.texture && this.uvs.slice(0, vertexCount * 2),
      colors: geometry.colors && new Uint8Array(this.colors.subarray(0, vertexCount * 4)),
      indices: this.indices.slice(0, this.indexCount),
      material: geometry.uvs || !material.texture ? material : { ...material, texture: undefined },
    });
    this.normalSums.fill(0, 0, vertexCount * 3);
    this.chunkStartSerial += vertexCount;
    this.firstValidSerial = this.chunkStartSerial;
    this.vertexCount = 0;
    this.indexCount = 0;
  }

  private addCorner(sourceVertex: number, position: Vector3): void {
    const vertex = this.findSmoothCopy(sourceVertex) ?? this.addVertex(sourceVertex, position);
    this.normalSums[vertex * 3] += this.areaNormal.x;
    this.normalSums[vertex * 3 + 1] += this.areaNormal.y;
    this.normalSums[vertex * 3 + 2] += this.areaNormal.z;
    this.indices[this.indexCount++] = vertex;
  }

  private findSmoothCopy(sourceVertex: number): number | undefined {
    const { firstNormals, normal } = this;
    // A triangle without area has a zero normal, and accepts any copy.
    const minCosine = MIN_SMOOTH_COSINE * normal.lengthSq();
    let serial = this.latestSerials[sourceVertex];
    while (serial >= this.firstValidSerial) {
      const vertex = serial - this.chunkStartSerial;
      if (this.scratch.fromArray(firstNormals, vertex * 3).dot(normal) >= minCosine) return vertex;
      serial = this.previousSerials[vertex];
    }
    return undefined;
  }

  private addVertex(sourceVertex: number, position: Vector3): number {
    const { geometry, material } = this.instance!;
    const vertex = this.vertexCount++;
    this.previousSerials[vertex] = this.latestSerials[sourceVertex];
    this.latestSerials[sourceVertex] = this.chunkStartSerial + vertex;
    position.toArray(this.positions, vertex * 3);
    this.normal.toArray(this.firstNormals, vertex * 3);
    if (geometry.uvs) {
      this.uv.set(geometry.uvs.getX(sourceVertex) || 0, geometry.uvs.getY(sourceVertex) || 0);
      this.uv.applyMatrix3(material.uvTransform).toArray(this.uvs, vertex * 2);
    }
    for (let channel = 0; geometry.colors && channel < 3; channel++) {
      this.colors[vertex * 4 + channel] = 255 * geometry.colors.getComponent(sourceVertex, channel);
    }
    return vertex;
  }
}
