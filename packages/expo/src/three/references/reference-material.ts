import type { ModelChunk } from '@basswood/formats/model';
import { DoubleSide, ShaderMaterial, UniformsLib, UniformsUtils, type Plane, type Texture } from 'three';
import { LIT_FRAGMENT_DECLARATIONS, LIT_VERTEX_DECLARATIONS, LIT_VERTEX_STATEMENTS } from '../lit-shader';

const VERTEX_SHADER = /* glsl */ `
  ${LIT_VERTEX_DECLARATIONS}
  uniform vec3 linearColor;
  varying vec3 vLinearColor;
  varying vec2 vImagePoint;

  // The parameter shadows the attribute of the same name.
  void projectVertex(vec3 normal) {
    ${LIT_VERTEX_STATEMENTS}
  }

  void main() {
    // Imported faces point either way, so each is lit on the side that is seen.
    vec3 viewPosition = (modelViewMatrix * vec4(position, 1.0)).xyz;
    bool isBackSeen = dot(normalMatrix * normal, isOrthographic ? vec3(0.0, 0.0, -1.0) : viewPosition) > 0.0;
    projectVertex(isBackSeen ? -normal : normal);
    // SketchUp writes a face once for each side. Moving back sides away from the eye lets the front side win.
    if (isBackSeen) {
      vec3 stretch = isOrthographic ? vec3(1.0, 1.0, 1.0002) : vec3(1.0002);
      gl_Position = projectionMatrix * vec4(viewPosition * stretch, 1.0);
    }
    vLinearColor = linearColor;
    #ifdef USE_COLOR
      vLinearColor *= color.rgb;
    #endif
    #ifdef HAS_TEXTURE
      vImagePoint = uv;
    #endif
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  ${LIT_FRAGMENT_DECLARATIONS}
  uniform sampler2D colorTexture;
  uniform float baseOpacity;
  uniform bool isWhite;
  varying vec3 vLinearColor;
  varying vec2 vImagePoint;

  void main() {
    vec4 diffuseColor = sRGBTransferOETF(vec4(vLinearColor, baseOpacity));
    #ifdef HAS_TEXTURE
      vec4 texel = texture2D(colorTexture, vImagePoint);
      diffuseColor.rgb *= texel.rgb;
      #if defined(ALPHA_BLEND)
        if (texel.a == 0.0) discard;
        diffuseColor.a *= texel.a;
      #elif defined(ALPHA_MASK)
        if (texel.a < 0.5) discard;
      #endif
    #endif
    #include <clipping_planes_fragment>
    if (isWhite) diffuseColor.rgb = vec3(1.0);
    #ifdef IS_MODEL
      // Stronger than the design's own tones, because no edge lines help the form to read.
      diffuseColor.rgb *= 0.82 + dot(vWorldNormal, vec3(-0.045, -0.095, 0.16));
    #endif
    gl_FragColor = vec4(diffuseColor.rgb * getLightFactor(), diffuseColor.a);
  }
`;

interface ReferenceMaterialOptions {
  chunk: ModelChunk;
  texture: Texture | undefined;
  isModel: boolean;
  clippingPlanes: Plane[];
}

/** The caller sets the `baseOpacity` and `isWhite` uniforms. */
export function createReferenceMaterial({
  chunk,
  texture,
  isModel,
  clippingPlanes,
}: ReferenceMaterialOptions): ShaderMaterial {
  // Where surfaces coincide, an image covers the design and the design covers a model.
  const depthOffset = isModel ? 2 : 0.5;
  return new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    defines: {
      HAS_TEXTURE: texture !== undefined,
      IS_MODEL: isModel,
      [`ALPHA_${chunk.material.alphaMode}`]: true,
    },
    uniforms: {
      ...UniformsUtils.clone(UniformsLib.lights),
      linearColor: { value: chunk.material.color },
      colorTexture: { value: texture ?? null },
      baseOpacity: { value: 1 },
      isWhite: { value: false },
    },
    vertexColors: chunk.colors !== undefined,
    lights: true,
    side: DoubleSide,
    shadowSide: DoubleSide,
    clipping: true,
    clippingPlanes,
    polygonOffset: true,
    polygonOffsetFactor: depthOffset,
    polygonOffsetUnits: 2 * depthOffset,
  });
}
