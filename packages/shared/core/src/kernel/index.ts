export { readVertices, type VertexBuffer } from './display/vertex-buffer';
export type { PlaneList } from './geometry/frame';
export {
  clipPolygon,
  measurePolygonArea,
  splitPolygon,
  subtractFromPolygon,
  type Polygon,
} from './geometry/polygon';
export { getNestingRank } from './model/growth';
export { evaluateOption } from './option-solid';
export { doVolumesOverlap, getConvexPieces, type ConvexPiece } from './queries/convex-pieces';
export { createSolidCache, type SolidCache } from './solid-cache';
export * from './types';
