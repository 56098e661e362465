import type { Vec3 } from '@basswood/core/math';
import {
  BufferAttribute,
  BufferGeometry,
  DoubleSide,
  Mesh,
  ShaderMaterial,
  Vector2,
  Vector4,
  type Plane,
} from 'three';
import { disposeObject } from './dispose-object';
import { createShaderColor } from './shader-color';
import { WIDE_LINE_FRAGMENT_SHADER, WIDE_LINE_VERTEX_SHADER } from './wide-line-shader';

export interface WideLineOptions {
  color: string;
  /** In layout points. */
  width: number;
  opacity?: number;
  /** In layout points. Zero draws a solid line. */
  dashLength?: number;
  /** How far the lines move toward the eye, in layout points. Defaults to 1.5 times `width`. */
  depthOffset?: number;
  /** False draws the lines through the model. */
  depthTest?: boolean;
  /** Lines write no depth, so a higher order draws over a lower one. */
  renderOrder?: number;
  clippingPlanes?: Plane[];
}

export interface WideLines {
  object: Mesh;
  /** `coordinates` holds x, y, z of the start and then of the end of each segment. */
  setSegments(coordinates: ArrayLike<number>): void;
  dispose(): void;
}

/** The side and the end of a quad's four vertices. Sides are relative to the direction toward the other end. */
const QUAD_CORNERS = [1, 0, -1, 0, 1, 1, -1, 1];
const QUAD_INDICES = [0, 1, 2, 0, 2, 3];

function createQuadGeometry(coordinates: ArrayLike<number>): BufferGeometry {
  const segmentCount = coordinates.length / 6;
  const positions = new Float32Array(segmentCount * 12);
  const oppositePositions = new Float32Array(segmentCount * 12);
  const corners = new Float32Array(segmentCount * 8);
  const indices = new Uint32Array(segmentCount * 6);
  for (let segment = 0; segment < segmentCount; segment++) {
    for (let axis = 0; axis < 3; axis++) {
      const start = coordinates[segment * 6 + axis];
      const end = coordinates[segment * 6 + 3 + axis];
      for (let vertex = 0; vertex < 4; vertex++) {
        positions[segment * 12 + vertex * 3 + axis] = vertex < 2 ? start : end;
        oppositePositions[segment * 12 + vertex * 3 + axis] = vertex < 2 ? end : start;
      }
    }
    corners.set(QUAD_CORNERS, segment * 8);
    for (let index = 0; index < 6; index++) indices[segment * 6 + index] = segment * 4 + QUAD_INDICES[index];
  }
  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('oppositePosition', new BufferAttribute(oppositePositions, 3))
    .setAttribute('corner', new BufferAttribute(corners, 2))
    .setIndex(new BufferAttribute(indices, 1));
}

/** Creates lines of a constant screen width. three's own `Line2` needs interleaved attributes, which expo-gl does not draw. */
export function createWideLines(options: WideLineOptions): WideLines {
  const viewport = new Vector4();
  const viewportSize = new Vector2();
  const material = new ShaderMaterial({
    vertexShader: WIDE_LINE_VERTEX_SHADER,
    fragmentShader: WIDE_LINE_FRAGMENT_SHADER,
    uniforms: {
      viewportSize: { value: viewportSize },
      lineColor: { value: createShaderColor(options.color) },
      lineWidth: { value: options.width },
      depthOffset: { value: options.depthOffset ?? 1.5 * options.width },
      lineOpacity: { value: options.opacity ?? 1 },
      dashLength: { value: options.dashLength ?? 0 },
    },
    side: DoubleSide,
    transparent: true,
    depthWrite: false,
    depthTest: options.depthTest ?? true,
    clipping: true,
    clippingPlanes: options.clippingPlanes ?? null,
  });
  const object = new Mesh(new BufferGeometry(), material);
  object.visible = false;
  object.frustumCulled = false;
  object.renderOrder = options.renderOrder ?? 1;
  object.onBeforeRender = (renderer) => {
    renderer.getCurrentViewport(viewport);
    viewportSize.set(viewport.width, viewport.height).divideScalar(renderer.getPixelRatio());
  };

  function setSegments(coordinates: ArrayLike<number>): void {
    if (coordinates.length === 0 && !object.visible) return;
    object.geometry.dispose();
    object.geometry = createQuadGeometry(coordinates);
    object.visible = coordinates.length > 0;
  }

  return { object, setSegments, dispose: () => disposeObject(object) };
}

/** Returns the coordinates for `setSegments` of a line through `points`. */
export function listPolylineSegments(points: readonly Vec3[], isClosed = false): number[] {
  const starts = isClosed ? points : points.slice(0, -1);
  return starts.flatMap((start, index) => [...start, ...points[(index + 1) % points.length]]);
}
