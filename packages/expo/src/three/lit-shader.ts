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
  #include <clipping_planes_pars_fragment>
  varying vec3 vWorldPosition;
  varying vec3 vWorldNormal;

  #if defined(USE_SHADOWMAP) && NUM_DIR_LIGHT_SHADOWS == 2
    float readShadowMap(sampler2DShadow map, DirectionalLightShadow shadow, vec4 coordinate) {
      if (shadow.shadowIntensity == 0.0) return 1.0;
      // The map's depth range ends at the last caster, but shadows fall beyond it.
      coordinate.z = min(coordinate.z, 0.9999);
      return getShadow(map, shadow.shadowMapSize, 1.0, 0.0, shadow.shadowRadius, coordinate);
    }

    // See light-layer.ts for the two maps.
    float getCascadedShadow() {
      vec2 fromCenter = abs(vDirectionalShadowCoord[0].xy - 0.5);
      if (max(fromCenter.x, fromCenter.y) < 0.499 && directionalLightShadows[0].shadowIntensity > 0.0) {
        return readShadowMap(directionalShadowMap[0], directionalLightShadows[0], vDirectionalShadowCoord[0]);
      }
      return readShadowMap(directionalShadowMap[1], directionalLightShadows[1], vDirectionalShadowCoord[1]);
    }
  #else
    float getCascadedShadow() { return 1.0; }
  #endif

  // Returns 1 in full light. The light's color times its intensity is the fraction that shade removes.
  vec3 getLightFactor() {
    #if NUM_DIR_LIGHTS > 0
      float incidence = dot(normalize(mat3(viewMatrix) * vWorldNormal), directionalLights[0].direction);
      float exposure = smoothstep(0.0, 0.03, incidence) * getCascadedShadow();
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
