import { COLORS } from '@basswood/config/tokens';
import { getBoundsRadius } from '@basswood/core/math';
import { METRES_PER_UNIT } from '@basswood/core/units';
import { Mesh, PlaneGeometry, ShaderMaterial, UniformsLib, UniformsUtils, Vector2 } from 'three';
import { LIT_FRAGMENT_DECLARATIONS, LIT_VERTEX_DECLARATIONS, LIT_VERTEX_STATEMENTS } from './lit-shader';
import { createShaderColor } from './shader-color';
import { disposeObject } from './dispose-object';
import type { Frame, ViewportLayer } from './types';

/** In metres or feet. Each is a multiple of the snapping steps that occur at its zoom. */
const LINE_SPACINGS = [1, 2, 10, 50, 100, 500];
const MIN_SPACING_RATIO = 1 / 40;
const MIN_FADE_RADIUS = 30;

const VERTEX_SHADER = /* glsl */ `
  ${LIT_VERTEX_DECLARATIONS}
  void main() {
    ${LIT_VERTEX_STATEMENTS}
    // The ground takes no part in the depth test, so the near and far planes need not enclose it.
    gl_Position.z = 0.0;
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  ${LIT_FRAGMENT_DECLARATIONS}
  uniform vec3 groundColor;
  uniform vec3 lineColor;
  uniform vec2 gridOrigin;
  // The grid's X axis, divided by the line spacing.
  uniform vec2 gridAxis;
  uniform vec2 fadeCenter;
  uniform float fadeRadius;

  void main() {
    vec2 fromOrigin = vWorldPosition.xy - gridOrigin;
    float coverage = max(
      getLineCoverage(dot(fromOrigin, gridAxis)),
      getLineCoverage(dot(fromOrigin, vec2(-gridAxis.y, gridAxis.x)))
    );
    float fade = 1.0 - smoothstep(0.25, 1.0, distance(vWorldPosition.xy, fadeCenter) / fadeRadius);
    gl_FragColor = vec4(mix(groundColor, lineColor, 0.32 * coverage * fade) * getLightFactor(), 1.0);
  }
`;

/** Draws the grid and the shadows on the ground, behind everything else, so that basements stay visible. */
export function createGroundLayer(): ViewportLayer {
  const uniforms = {
    groundColor: { value: createShaderColor(COLORS.paper) },
    lineColor: { value: createShaderColor(COLORS.plasterEdge) },
    gridOrigin: { value: new Vector2() },
    gridAxis: { value: new Vector2() },
    fadeCenter: { value: new Vector2() },
    fadeRadius: { value: 1 },
  };
  const material = new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: { ...UniformsUtils.clone(UniformsLib.lights), ...uniforms },
    lights: true,
    depthTest: false,
    depthWrite: false,
  });
  const object = new Mesh(new PlaneGeometry(2, 2, 4, 4), material);
  object.receiveShadow = true;
  object.frustumCulled = false;
  object.renderOrder = -100;

  function update({ pose, state, document, sceneBounds }: Frame): void {
    const spacings = LINE_SPACINGS.map((spacing) => spacing * METRES_PER_UNIT[document.scene.units]);
    const spacing =
      spacings.find((value) => value >= pose.distance * MIN_SPACING_RATIO) ?? Math.max(...spacings);
    const fadeRadius = Math.max(MIN_FADE_RADIUS, pose.distance);
    uniforms.gridOrigin.value.fromArray(state.gridOrigin);
    uniforms.gridAxis.value.set(Math.cos(state.gridAngle), Math.sin(state.gridAngle)).divideScalar(spacing);
    uniforms.fadeCenter.value.fromArray(pose.target);
    uniforms.fadeRadius.value = fadeRadius;
    object.position.set(pose.target[0], pose.target[1], 0);
    object.scale.setScalar(8 * Math.max(fadeRadius, sceneBounds ? getBoundsRadius(sceneBounds) : 0));
  }

  return { object, update, dispose: () => disposeObject(object) };
}
