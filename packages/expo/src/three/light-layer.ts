import {
  getBoundsCenter,
  getBoundsRadius,
  measureDistance,
  normalizeVector,
  offsetPoint,
  type Vec3,
} from '@basswood/core/math';
import { DirectionalLight, Group } from 'three';
import { shallow } from 'zustand/vanilla/shallow';
import type { Frame, LayerContext, ViewportLayer } from './types';

const FIXED_LIGHT_DIRECTION = normalizeVector([-0.5, -0.55, 0.85]);
const SHADOW_MAP_SIZE = 2048;
const MIN_SHADOW_RADIUS = 16;

/** The fraction of brightness that shade removes; see `getLightFactor` in lit-shader.ts. */
const FIXED_SHADE_STRENGTH = 0.11;
const SUN_SHADE_STRENGTH = 0.3;

/** Returns the sphere that the shadow map covers: the whole scene, or the viewed part of a large one. */
function getShadowSphere({ sceneBounds, pose }: Frame): { center: Vec3; radius: number } {
  // Quantized, so that most camera moves reuse the shadow map.
  const viewRadius = 2 ** Math.ceil(Math.log2(Math.max(MIN_SHADOW_RADIUS, pose.distance * 0.8)));
  if (sceneBounds && getBoundsRadius(sceneBounds) < viewRadius) {
    return { center: getBoundsCenter(sceneBounds), radius: getBoundsRadius(sceneBounds) + 4 };
  }
  const step = viewRadius / 8;
  return { center: pose.target.map((value) => Math.round(value / step) * step) as Vec3, radius: viewRadius };
}

/** Provides the one light, and redraws its shadow map only when the light or a caster has changed. */
export function createLightLayer({ maxTextureSize }: LayerContext): ViewportLayer {
  const light = new DirectionalLight();
  const mapSize = Math.min(SHADOW_MAP_SIZE, maxTextureSize);
  light.castShadow = true;
  light.shadow.autoUpdate = false;
  light.shadow.mapSize.setScalar(mapSize);
  let previousInputs: unknown[] = [];

  function update(frame: Frame): void {
    const { sunDirection } = frame.state;
    const { center, radius } = getShadowSphere(frame);
    const inputs = [sunDirection, ...center, radius, frame.referenceVersion, ...frame.chunks];
    if (shallow(inputs, previousInputs)) return;
    previousInputs = inputs;

    const direction = sunDirection ?? FIXED_LIGHT_DIRECTION;
    const shadeStrength = sunDirection ? SUN_SHADE_STRENGTH : FIXED_SHADE_STRENGTH;
    light.intensity = direction[2] > 0 ? shadeStrength : 0;

    const bounds = frame.sceneBounds;
    const reach =
      radius + (bounds ? measureDistance(center, getBoundsCenter(bounds)) + getBoundsRadius(bounds) : 0);
    light.target.position.fromArray(center);
    light.position.fromArray(offsetPoint(center, direction, reach));
    Object.assign(light.shadow.camera, {
      left: -radius,
      right: radius,
      bottom: -radius,
      top: radius,
      near: 0,
      far: 8 * reach,
    });
    light.shadow.camera.updateProjectionMatrix();
    light.shadow.normalBias = radius / mapSize;
    light.shadow.needsUpdate = true;
  }

  return { object: new Group().add(light, light.target), update, dispose: () => light.dispose() };
}
