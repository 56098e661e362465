import { COLORS } from '@basswood/config/tokens';
import { DoubleSide, ShaderMaterial, UniformsLib, UniformsUtils, type Plane } from 'three';
import { LIT_FRAGMENT_DECLARATIONS, LIT_VERTEX_DECLARATIONS, LIT_VERTEX_STATEMENTS } from './lit-shader';
import { createShaderColor } from './shader-color';

export interface SurfaceMaterialOptions {
  clippingPlanes?: Plane[];
  /** One color for the whole mesh. Without it, the geometry needs the attributes of `setChunkStyle`. */
  color?: string;
  opacity?: number;
}

const VERTEX_SHADER = /* glsl */ `
  ${LIT_VERTEX_DECLARATIONS}
  #ifdef USE_VERTEX_STYLE
    attribute vec4 surfaceColor;
    attribute vec2 floorLevels;
  #else
    const vec4 surfaceColor = vec4(1.0);
    const vec2 floorLevels = vec2(0.0);
  #endif
  varying vec3 vColor;
  varying float vFloorNumber;

  void main() {
    ${LIT_VERTEX_STATEMENTS}
    // Each direction has its own tone, so that form reads without shadows.
    vColor = surfaceColor.rgb * (0.9 + dot(vWorldNormal, vec3(-0.02, -0.045, 0.1)));
    bool hasFloorLines = floorLevels.y > 0.0 && abs(vWorldNormal.z) < 0.5;
    vFloorNumber = hasFloorLines ? (vWorldPosition.z - floorLevels.x) / floorLevels.y : 0.5;
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  ${LIT_FRAGMENT_DECLARATIONS}
  uniform vec3 baseColor;
  uniform float baseOpacity;
  varying vec3 vColor;
  varying float vFloorNumber;

  void main() {
    vec4 diffuseColor = vec4(baseColor * vColor * (1.0 - 0.2 * getLineCoverage(vFloorNumber)), baseOpacity);
    #include <clipping_planes_fragment>
    gl_FragColor = vec4(diffuseColor.rgb * getLightFactor(), diffuseColor.a);
  }
`;

/** Creates the model's matte, shadow-receiving material. The geometry needs normals. */
export function createSurfaceMaterial({
  clippingPlanes,
  color,
  opacity = 1,
}: SurfaceMaterialOptions): ShaderMaterial {
  return new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    defines: { USE_VERTEX_STYLE: color === undefined },
    uniforms: {
      ...UniformsUtils.clone(UniformsLib.lights),
      baseColor: { value: createShaderColor(color ?? COLORS.card) },
      baseOpacity: { value: opacity },
    },
    lights: true,
    // Back faces alone leak light where a wall meets a floor, and front faces alone leak it at T-junctions.
    shadowSide: DoubleSide,
    clipping: true,
    clippingPlanes: clippingPlanes ?? null,
    transparent: opacity < 1,
    depthWrite: opacity === 1,
    // Pushes faces back, so that the edges and overlays that lie on them pass the depth test.
    polygonOffset: true,
    polygonOffsetFactor: 1,
    polygonOffsetUnits: 2,
  });
}
