/** GLSL that the ground and the model share, so that a shadow has the same strength on both. */

export const LIT_VERTEX_DECLARATIONS = /* glsl */ `
  #include <common>
  #include <shadowmap_pars_vertex>
  #include <clipping_planes_pars_vertex>
  varying vec3 vWorldPosition;
  varying vec3 vWorldNormal;
`;

export const LIT_VERTEX_STATEMENTS = /* glsl */ `
  #include <beginnormal_vertex>
  #include <defaultnormal_vertex>
  #include <begin_vertex>
  #include <project_vertex>
  #include <clipping_planes_vertex>
  vec4 worldPosition = modelMatrix * vec4(position, 1.0);
  #include <shadowmap_vertex>
  vWorldPosition = worldPosition.xyz;
  vWorldNormal = normalize(mat3(modelMatrix) * normal);
`;

export const LIT_FRAGMENT_DECLARATIONS = /* glsl */ `
  #include <common>
  #include <lights_pars_begin>
  #include <shadowmap_pars_fragment>
  #include <shadowmask_pars_fragment>
  #include <clipping_planes_pars_fragment>
  varying vec3 vWorldPosition;
  varying vec3 vWorldNormal;

  // Returns 1 in full light. The light's color times its intensity is the fraction that shade removes.
  vec3 getLightFactor() {
    #if NUM_DIR_LIGHTS > 0
      float incidence = dot(normalize(mat3(viewMatrix) * vWorldNormal), directionalLights[0].direction);
      float exposure = smoothstep(0.0, 0.12, incidence) * getShadowMask();
      return 1.0 - directionalLights[0].color * (1.0 - exposure);
    #else
      return vec3(1.0);
    #endif
  }

  // Returns the coverage of one-pixel lines at whole values of \`coordinate\`. Dense lines fade out.
  float getLineCoverage(float coordinate) {
    float unitsPerPixel = max(fwidth(coordinate), 1e-6);
    float pixelsToLine = abs(fract(coordinate + 0.5) - 0.5) / unitsPerPixel;
    return (1.0 - min(pixelsToLine, 1.0)) * (1.0 - smoothstep(0.12, 0.35, unitsPerPixel));
  }
`;
