export const WIDE_LINE_VERTEX_SHADER = /* glsl */ `
  #include <common>
  #include <clipping_planes_pars_vertex>
  uniform vec2 viewportSize;
  uniform float lineWidth;
  uniform float depthOffset;
  attribute vec3 oppositePosition;
  // x: the side of the line, -1 or 1. y: 0 at the segment's start and 1 at its end.
  attribute vec2 corner;
  varying vec2 vScaledDistance;

  // A point behind the eye has no screen position, so it slides along the segment to the near plane.
  vec4 trimToNearPlane(vec4 point, vec4 opposite) {
    float nearZ = -projectionMatrix[3][2] / (projectionMatrix[2][2] - 1.0);
    bool crossesNearPlane = isPerspectiveMatrix(projectionMatrix) && point.z > nearZ && opposite.z < nearZ;
    return crossesNearPlane ? mix(point, opposite, (nearZ - point.z) / (opposite.z - point.z)) : point;
  }

  void main() {
    vec4 viewPosition = modelViewMatrix * vec4(position, 1.0);
    vec4 viewOpposite = modelViewMatrix * vec4(oppositePosition, 1.0);
    vec4 mvPosition = trimToNearPlane(viewPosition, viewOpposite);
    #include <clipping_planes_vertex>
    vec4 clipOpposite = projectionMatrix * trimToNearPlane(viewOpposite, viewPosition);

    // Moves the line toward the eye, so that the face under it does not hide half of it.
    float metresPerPoint = 2.0 * (projectionMatrix * mvPosition).w / (projectionMatrix[1][1] * viewportSize.y);
    vec3 towardEye = isPerspectiveMatrix(projectionMatrix) ? -normalize(mvPosition.xyz) : vec3(0.0, 0.0, 1.0);
    gl_Position = projectionMatrix * vec4(mvPosition.xyz + towardEye * metresPerPoint * depthOffset, 1.0);

    vec2 screenDelta = (clipOpposite.xy / clipOpposite.w - gl_Position.xy / gl_Position.w) * viewportSize * 0.5;
    vec2 direction = screenDelta / max(length(screenDelta), 1e-6);
    vec2 offset = vec2(-direction.y, direction.x) * corner.x - direction * 0.6;
    gl_Position.xy += offset * lineWidth / viewportSize * gl_Position.w;
    // Multiplying by w cancels perspective interpolation, which keeps dashes even on screen.
    vScaledDistance = vec2(corner.y * length(screenDelta), 1.0) * gl_Position.w;
  }
`;

export const WIDE_LINE_FRAGMENT_SHADER = /* glsl */ `
  #include <clipping_planes_pars_fragment>
  uniform vec3 lineColor;
  uniform float lineOpacity;
  uniform float dashLength;
  varying vec2 vScaledDistance;

  void main() {
    vec4 diffuseColor = vec4(lineColor, lineOpacity);
    #include <clipping_planes_fragment>
    if (dashLength > 0.0 && mod(vScaledDistance.x / vScaledDistance.y, 1.7 * dashLength) > dashLength) discard;
    gl_FragColor = diffuseColor;
  }
`;
