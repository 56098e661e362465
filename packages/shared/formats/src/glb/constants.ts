/** The OpenGL enumerations that glTF uses. */
export const COMPONENT_TYPE = {
  int8: 5120,
  uint8: 5121,
  int16: 5122,
  uint16: 5123,
  uint32: 5125,
  float32: 5126,
} as const;
export const PRIMITIVE_MODE = { lineStrip: 3, triangles: 4, triangleStrip: 5, triangleFan: 6 } as const;
export const BUFFER_TARGET = { vertices: 34962, indices: 34963 } as const;
export const WRAP_MODE = { clamp: 33071, mirror: 33648, repeat: 10497 } as const;
