import { FINE_STEP_MINUTES, type ColorScale, type StudyRegion, type SunHoursAtlas } from '@basswood/core/sun';
import { DataTexture, LinearFilter, ShaderMaterial, Vector2, Vector3, type Color, type Plane } from 'three';
import { createShaderColor } from '../shader-color';

const MAX_BAND_COUNT = 7;
/** A texel's red byte counts time steps, up to 21 hours, and its green byte holds the fraction. */
const LEVELS_PER_HOUR = 60 / FINE_STEP_MINUTES;
/** The byte that stands for no change, in a map that has negative values. */
const CHANGE_ZERO_LEVEL = 128;

const VERTEX_SHADER = /* glsl */ `
  #include <common>
  #include <clipping_planes_pars_vertex>
  attribute vec2 texel;
  // Without centroid, a pixel on a face's edge would read the next tile of the atlas.
  centroid varying vec2 vTexel;
  varying vec2 vPlanPosition;
  varying float vTone;

  void main() {
    #include <begin_vertex>
    #include <project_vertex>
    #include <clipping_planes_vertex>
    vTexel = texel;
    vPlanPosition = (modelMatrix * vec4(position, 1.0)).xy;
    #ifdef IS_GROUND
      // As in the ground layer, which takes no part in the depth test.
      gl_Position.z = 0.0;
      vTone = 1.0;
    #else
      // Enough to tell a wall from the ground, and far less than the step between two bands.
      vTone = 0.94 + dot(normal, vec3(-0.025, -0.02, 0.06));
    #endif
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  #include <clipping_planes_pars_fragment>
  uniform highp sampler2D atlas;
  uniform vec2 atlasSize;
  // The center and the radius.
  uniform vec3 region;
  uniform vec3 bandColors[${MAX_BAND_COUNT}];
  uniform float bandStarts[${MAX_BAND_COUNT}];
  centroid varying vec2 vTexel;
  varying vec2 vPlanPosition;
  varying float vTone;

  void main() {
    // Values are interpolated before they are banded, so each band has a sharp edge at any zoom.
    float level = dot(texture2D(atlas, vTexel / atlasSize).rg, vec2(255.0, 1.0));
    float levelsPerPixel = max(fwidth(level), 1e-4);
    vec4 diffuseColor = vec4(bandColors[0], 1.0);
    for (int band = 1; band < ${MAX_BAND_COUNT}; band++) {
      float coverage = clamp((level - bandStarts[band]) / levelsPerPixel + 0.5, 0.0, 1.0);
      diffuseColor.rgb = mix(diffuseColor.rgb, bandColors[band], coverage);
    }
    if (vTexel.x < -0.5 || distance(vPlanPosition, region.xy) > region.z) discard;
    #include <clipping_planes_fragment>
    gl_FragColor = vec4(diffuseColor.rgb * vTone, 1.0);
  }
`;

/** Shared by every atlas of one map. */
export interface MapUniforms {
  region: { value: Vector3 };
  bandColors: { value: Color[] };
  bandStarts: { value: number[] };
}

export function getZeroLevel({ thresholds }: ColorScale): number {
  return thresholds[0] < 0 ? CHANGE_ZERO_LEVEL : 0;
}

export function createMapUniforms(scale: ColorScale, { centerX, centerY, radius }: StudyRegion): MapUniforms {
  // Half a step toward zero, so that a value exactly on a threshold counts as reaching it.
  const levels = scale.thresholds.map(
    (hours) => getZeroLevel(scale) + hours * LEVELS_PER_HOUR - Math.sign(hours) / 2,
  );
  const bands = Array.from({ length: MAX_BAND_COUNT }, (_, index) => Math.min(index, levels.length));
  return {
    region: { value: new Vector3(centerX, centerY, radius) },
    bandColors: { value: bands.map((band) => createShaderColor(scale.colors[band])) },
    bandStarts: { value: bands.map((band) => levels[band - 1] ?? 0) },
  };
}

export function createAtlasTexture({ hours, width, height }: SunHoursAtlas, zeroLevel: number): DataTexture {
  const bytes = new Uint8ClampedArray(hours.length * 4);
  for (let index = 0; index < hours.length; index++) {
    const level = zeroLevel + hours[index] * LEVELS_PER_HOUR;
    bytes[index * 4] = level | 0;
    bytes[index * 4 + 1] = (level % 1) * 255;
  }
  const texture = new DataTexture(new Uint8Array(bytes.buffer), width, height);
  texture.minFilter = LinearFilter;
  texture.magFilter = LinearFilter;
  texture.needsUpdate = true;
  return texture;
}

/** Null `clippingPlanes` makes the material of the ground, which a section never cuts. */
export function createSunHoursMaterial(
  texture: DataTexture,
  mapUniforms: MapUniforms,
  clippingPlanes: Plane[] | null,
): ShaderMaterial {
  const isGround = clippingPlanes === null;
  return new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    defines: { IS_GROUND: isGround },
    uniforms: {
      ...mapUniforms,
      atlas: { value: texture },
      atlasSize: { value: new Vector2(texture.image.width, texture.image.height) },
    },
    clipping: true,
    clippingPlanes,
    depthTest: !isGround,
    depthWrite: !isGround,
    // Less than the faces' own offset, which leaves the map in front of them and behind their edges.
    polygonOffset: true,
    polygonOffsetFactor: 0.9,
    polygonOffsetUnits: 1,
  });
}
