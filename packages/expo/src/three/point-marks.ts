import { COLORS } from '@basswood/config/tokens';
import type { Vec3 } from '@basswood/core/math';
import { BufferGeometry, Float32BufferAttribute, Points, ShaderMaterial } from 'three';
import { createShaderColor } from './shader-color';

const VERTEX_SHADER = /* glsl */ `
  uniform float diameter;
  uniform float pixelRatio;

  void main() {
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
    gl_PointSize = diameter * pixelRatio;
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  uniform float diameter;
  uniform float cornerRadius;
  uniform float pixelRatio;
  uniform float markOpacity;
  uniform vec3 fillColor;
  uniform vec3 outlineColor;

  void main() {
    vec2 fromCorner = (abs(gl_PointCoord - 0.5) - 0.5) * diameter + cornerRadius;
    float pixelsInside = (cornerRadius - length(max(fromCorner, 0.0))) * pixelRatio;
    float fill = clamp(pixelsInside - 1.5 * pixelRatio, 0.0, 1.0);
    gl_FragColor = vec4(mix(outlineColor, fillColor, fill), markOpacity * clamp(pixelsInside + 0.5, 0.0, 1.0));
  }
`;

const SQUARE_CORNER_RADIUS = 2.5;

export interface PointMarkOptions {
  color: string;
  /** In layout points. */
  diameter: number;
  isSquare?: boolean;
  opacity?: number;
  /** False draws the marks through the model. */
  depthTest?: boolean;
  renderOrder?: number;
}

export interface PointMarks {
  object: Points;
  setPoints(points: readonly Vec3[]): void;
}

/** Creates outlined dots or squares of a constant screen size. By default they draw over cased lines. */
export function createPointMarks(options: PointMarkOptions): PointMarks {
  const uniforms = {
    diameter: { value: options.diameter },
    cornerRadius: { value: options.isSquare ? SQUARE_CORNER_RADIUS : options.diameter / 2 },
    pixelRatio: { value: 1 },
    markOpacity: { value: options.opacity ?? 1 },
    fillColor: { value: createShaderColor(options.color) },
    outlineColor: { value: createShaderColor(COLORS.ink) },
  };
  const material = new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms,
    transparent: true,
    depthWrite: false,
    depthTest: options.depthTest ?? true,
  });
  const object = new Points(new BufferGeometry(), material);
  object.visible = false;
  object.frustumCulled = false;
  object.renderOrder = options.renderOrder ?? 4;
  object.onBeforeRender = (renderer) => {
    uniforms.pixelRatio.value = renderer.getPixelRatio();
  };

  function setPoints(points: readonly Vec3[]): void {
    if (points.length === 0 && !object.visible) return;
    object.geometry.dispose();
    object.geometry = new BufferGeometry().setAttribute(
      'position',
      new Float32BufferAttribute(points.flat(), 3),
    );
    object.visible = points.length > 0;
  }

  return { object, setPoints };
}
