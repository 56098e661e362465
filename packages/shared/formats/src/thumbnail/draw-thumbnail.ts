import { COLORS } from '@basswood/config/tokens';
import type { DisplayChunk, OptionSolid } from '@basswood/core/kernel';
import { dotVectors, type Vec3 } from '@basswood/core/math';
import { getFinishColor, type ProgramType, type SceneDocument } from '@basswood/core/records';
import UPNG from 'upng-js';
import { fitAxonometric, VIEW_DIRECTION, type Axonometric } from './axonometric';
import { createRaster, drawLine, fillTriangle, parseRgb, type Raster } from './raster';

const WIDTH = 800;
const HEIGHT = 320;
/** Brightness is `BASE_TONE + dot(normal, TONE_GRADIENT)`: 1 on top, and darkest on the east side. */
const BASE_TONE = 0.87;
const TONE_GRADIENT: Vec3 = [-0.08, -0.06, 0.13];
const EDGE_OPACITY = 0.85;

interface Drawing {
  raster: Raster;
  view: Axonometric;
  solid: OptionSolid;
  programTypes: readonly ProgramType[];
}

function readPoint(coordinates: ArrayLike<number>, index: number, origin: Vec3 = [0, 0, 0]): Vec3 {
  return [
    coordinates[index * 3] + origin[0],
    coordinates[index * 3 + 1] + origin[1],
    coordinates[index * 3 + 2] + origin[2],
  ];
}

function drawFaces({ raster, view, solid, programTypes }: Drawing, chunk: DisplayChunk): void {
  let firstTriangle = 0;
  for (const { bodyId, finish, triangleCount } of chunk.surfaces) {
    const body = solid.getPlacedVolume(bodyId);
    const color = body ? getFinishColor(body.volume, finish, programTypes) : COLORS.wood;
    for (let triangle = firstTriangle; triangle < firstTriangle + triangleCount; triangle++) {
      const normal = readPoint(chunk.normals, chunk.indices[triangle * 3]);
      if (dotVectors(normal, VIEW_DIRECTION) >= 0) continue;
      const corners = [0, 1, 2].map((corner) =>
        readPoint(chunk.positions, chunk.indices[triangle * 3 + corner], chunk.origin),
      );
      fillTriangle(
        raster,
        corners.map(view.projectPoint),
        parseRgb(color, BASE_TONE + dotVectors(normal, TONE_GRADIENT)),
      );
    }
    firstTriangle += triangleCount;
  }
}

function drawEdges({ raster, view }: Drawing, { edges, origin }: DisplayChunk): void {
  const ink = parseRgb(COLORS.ink);
  for (let index = 0; index < edges.length / 3; index += 2) {
    const start = view.projectPoint(readPoint(edges, index, origin));
    drawLine(raster, start, view.projectPoint(readPoint(edges, index + 1, origin)), ink, EDGE_OPACITY);
  }
}

/** Fills the cut at `height`, and hides whatever is drawn above it afterwards. */
function cutAtHeight({ raster, view, solid }: Drawing, height: number): void {
  for (const { points, layer } of solid.slice({ normal: [0, 0, 1], offset: height })) {
    if (layer !== 'solid') continue;
    for (let index = 2; index < points.length / 3; index++) {
      const corners = [0, index - 1, index].map((corner) => view.projectPoint(readPoint(points, corner)));
      fillTriangle(raster, corners, parseRgb(COLORS.muted));
    }
  }
  raster.minDepths = raster.minDepths.map((_, y) => view.getDepthAtHeight(y, height));
}

/**
 * Draws the design as a PNG on the CPU, because reading pixels back from GL hangs on phones. A saved
 * horizontal section is applied, so that an interior shows its rooms. Awaits `yieldToEvents` between chunks.
 */
export async function drawThumbnail(
  solid: OptionSolid,
  { scene, section }: Pick<SceneDocument, 'scene' | 'section'>,
  yieldToEvents?: () => Promise<void>,
): Promise<Uint8Array> {
  const raster = createRaster(WIDTH, HEIGHT, parseRgb(COLORS.paper));
  const bounds = solid.getBounds();
  if (bounds) {
    const drawing = {
      raster,
      solid,
      view: fitAxonometric(bounds, WIDTH, HEIGHT),
      programTypes: scene.programTypes,
    };
    if (section?.enabled && section.axis === 'z' && !section.flipped) cutAtHeight(drawing, section.offset);
    const chunks = solid.display().chunks.filter((chunk) => chunk.layer !== 'context');
    for (const drawChunk of [drawFaces, drawEdges]) {
      for (const chunk of chunks) {
        await yieldToEvents?.();
        drawChunk(drawing, chunk);
      }
    }
  }
  return new Uint8Array(UPNG.encode([raster.pixels.buffer], WIDTH, HEIGHT, 0));
}
