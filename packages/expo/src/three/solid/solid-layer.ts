import { COLORS } from '@basswood/config/tokens';
import type { DisplayChunk, OptionSolid } from '@basswood/core/kernel';
import { getBoundsCenter, getBoundsRadius, subtractVectors } from '@basswood/core/math';
import {
  BufferAttribute,
  BufferGeometry,
  Group,
  LineBasicMaterial,
  LineSegments,
  Mesh,
  Sphere,
  Vector3,
} from 'three';
import { createSurfaceMaterial } from '../surface-material';
import type { Frame, LayerContext, ViewportLayer } from '../types';
import { getPalette, setChunkStyle, type Palette } from './chunk-style';

const GLASS_OPACITY = 0.4;

type ChunkObjects = [faces: Mesh, edges: LineSegments];

function createChunkGeometry(chunk: DisplayChunk, positions: Float32Array): BufferGeometry {
  const geometry = new BufferGeometry().setAttribute('position', new BufferAttribute(positions, 3));
  // Without this, three computes the sphere in two passes over the vertices.
  const center = subtractVectors(getBoundsCenter(chunk.bounds), chunk.origin);
  geometry.boundingSphere = new Sphere(new Vector3(...center), getBoundsRadius(chunk.bounds));
  return geometry;
}

/** Draws the solid's chunks, and uploads only those that the kernel has replaced. */
export function createSolidLayer({ clippingPlanes }: LayerContext): ViewportLayer {
  const object = new Group();
  const materials = {
    opaque: createSurfaceMaterial({ clippingPlanes }),
    glass: createSurfaceMaterial({ clippingPlanes, opacity: GLASS_OPACITY }),
    designEdge: new LineBasicMaterial({ color: COLORS.ink, clippingPlanes }),
    contextEdge: new LineBasicMaterial({ color: COLORS.plasterEdge, clippingPlanes }),
  };
  const objectsByChunk = new Map<DisplayChunk, ChunkObjects>();
  let palette: Palette = { programTypes: [], overrideColor: null };

  function addChunk(chunk: DisplayChunk, solid: OptionSolid): void {
    const faceGeometry = createChunkGeometry(chunk, chunk.positions)
      .setAttribute('normal', new BufferAttribute(chunk.normals, 3))
      .setIndex(new BufferAttribute(chunk.indices, 1));
    setChunkStyle(faceGeometry, chunk, solid, palette);
    const faces = new Mesh(faceGeometry, chunk.layer === 'glass' ? materials.glass : materials.opaque);
    faces.castShadow = chunk.layer !== 'glass';
    faces.receiveShadow = true;
    faces.position.fromArray(chunk.origin);

    const edgeMaterial = chunk.layer === 'context' ? materials.contextEdge : materials.designEdge;
    const edges = new LineSegments(createChunkGeometry(chunk, chunk.edges), edgeMaterial);
    edges.position.fromArray(chunk.origin);

    object.add(faces, edges);
    objectsByChunk.set(chunk, [faces, edges]);
  }

  function removeChunksExcept(keptChunks: readonly DisplayChunk[]): void {
    for (const [chunk, chunkObjects] of objectsByChunk) {
      if (keptChunks.includes(chunk)) continue;
      for (const chunkObject of chunkObjects) chunkObject.removeFromParent().geometry.dispose();
      objectsByChunk.delete(chunk);
    }
  }

  function update(frame: Frame): void {
    const nextPalette = getPalette(frame);
    const isSamePalette =
      nextPalette.programTypes === palette.programTypes &&
      nextPalette.overrideColor === palette.overrideColor;
    palette = nextPalette;
    removeChunksExcept(isSamePalette ? frame.chunks : []);
    for (const chunk of frame.chunks) {
      if (!objectsByChunk.has(chunk)) addChunk(chunk, frame.solid);
    }
  }

  function dispose(): void {
    removeChunksExcept([]);
    for (const material of Object.values(materials)) material.dispose();
  }

  return { object, update, dispose };
}
