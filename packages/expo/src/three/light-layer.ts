import { getBoundsRadius, normalizeVector, scaleVector, type Bounds } from '@basswood/core/math';
import type { WorkPlane } from '@basswood/core/shapes';
import { DirectionalLight, Group } from 'three';
import { shallow } from 'zustand/vanilla/shallow';
import { createLightAxes, cropLightBounds, getFocusBounds, toLightBounds } from './sun/shadow-frustum';
import type { Frame, LayerContext, ViewportLayer } from './types';

const FIXED_LIGHT_DIRECTION = normalizeVector([-0.5, -0.55, 0.85]);
const MAP_SIZE = 2048;
const LARGE_MAP_SIZE = 4096;
/** In layout points. A pane this wide gets the large map during a sun study. */
const LARGE_PANE_WIDTH = 1000;
/** Covers the filter's reach, so that a lit face never shades itself. */
const NORMAL_BIAS_TEXELS = 1.75;
const FILTER_RADIUS_TEXELS = 0.6;
/** As a fraction of the bounds' radius. */
const FRUSTUM_MARGIN = 0.01;

/** The fraction of brightness that shade removes; see `getLightFactor` in lit-shader.ts. */
const FIXED_SHADE_STRENGTH = 0.11;
const SUN_SHADE_STRENGTH = 0.22;
/** Shade removes more blue than red, which keeps it warm. */
const SHADE_TINT = [0.92, 0.98, 1.14];

interface Cascade {
  light: DirectionalLight;
  /** `bounds` are in the light's view, and null turns the map off. It is redrawn only when an input changes. */
  coverBounds(axes: WorkPlane, bounds: Bounds | null, mapSize: number, frame: Frame): void;
}

function fitShadowCamera(light: DirectionalLight, axes: WorkPlane, bounds: Bounds, mapSize: number): void {
  const { min, max } = bounds;
  const { shadow } = light;
  const margin = FRUSTUM_MARGIN * getBoundsRadius(bounds);
  shadow.camera.up.fromArray(axes.yAxis);
  Object.assign(shadow.camera, {
    left: min[0] - margin,
    right: max[0] + margin,
    bottom: min[1] - margin,
    top: max[1] + margin,
    near: -max[2] - margin,
    far: -min[2] + margin,
  });
  shadow.camera.updateProjectionMatrix();
  shadow.mapSize.setScalar(mapSize);
  shadow.normalBias = (NORMAL_BIAS_TEXELS * Math.max(max[0] - min[0], max[1] - min[1])) / mapSize;
  shadow.needsUpdate = true;
}

function createCascade(): Cascade {
  const light = new DirectionalLight(undefined, 0);
  light.color.fromArray(SHADE_TINT);
  light.position.setScalar(0);
  light.castShadow = true;
  light.shadow.autoUpdate = false;
  light.shadow.radius = FILTER_RADIUS_TEXELS;
  let previousInputs: unknown[] = [];

  function coverBounds(axes: WorkPlane, bounds: Bounds | null, mapSize: number, frame: Frame): void {
    // The light stays at the origin, so the shadow camera's coordinates are those of `bounds`.
    light.target.position.fromArray(scaleVector(axes.normal, -1));
    light.shadow.intensity = bounds ? 1 : 0;
    if (!bounds) return;
    const inputs = [
      ...axes.normal,
      ...bounds.min,
      ...bounds.max,
      mapSize,
      frame.referenceVersion,
      ...frame.chunks,
    ];
    if (!shallow(inputs, previousInputs)) fitShadowCamera(light, axes, bounds, mapSize);
    previousInputs = inputs;
  }

  // Every shadow sampler needs a depth texture, so an unused cascade has one of a single texel.
  light.shadow.mapSize.setScalar(1);
  light.shadow.needsUpdate = true;
  return { light, coverBounds };
}

function getShadeStrength({ state: { sunDirection, isSunHoursVisible } }: Frame): number {
  if (!sunDirection) return FIXED_SHADE_STRENGTH;
  return sunDirection[2] > 0 && !isSunHoursVisible ? SUN_SHADE_STRENGTH : 0;
}

/**
 * Provides the light and two shadow maps: a sharp one for the viewed part of the scene and, in a sun study, a
 * coarse one for the rest. Only the first of its two three.js lights has any intensity.
 */
export function createLightLayer({ maxTextureSize }: LayerContext): ViewportLayer {
  const near = createCascade();
  const far = createCascade();

  function update(frame: Frame): void {
    const { state, sceneBounds, pose, width } = frame;
    const axes = createLightAxes(state.sunDirection ?? FIXED_LIGHT_DIRECTION);
    near.light.intensity = getShadeStrength(frame);

    const shadedBounds = near.light.intensity > 0 ? sceneBounds : null;
    const casters = shadedBounds && toLightBounds(axes, shadedBounds);
    const focus = shadedBounds && toLightBounds(axes, getFocusBounds(pose, shadedBounds));
    const nearBounds = casters && focus && cropLightBounds(casters, focus);
    const coversAll = casters && nearBounds && getBoundsRadius(nearBounds) === getBoundsRadius(casters);
    const isLarge = state.sunDirection !== null && width >= LARGE_PANE_WIDTH;
    near.coverBounds(axes, nearBounds, Math.min(maxTextureSize, isLarge ? LARGE_MAP_SIZE : MAP_SIZE), frame);
    far.coverBounds(axes, state.sunDirection && !coversAll ? casters : null, MAP_SIZE, frame);
  }

  function dispose(): void {
    near.light.dispose();
    far.light.dispose();
  }

  return {
    object: new Group().add(near.light, near.light.target, far.light, far.light.target),
    update,
    dispose,
  };
}
