import type { Vec2 } from '@basswood/core/math';

/** React Native reports no hardware keys outside text inputs. */
export function attachWalkKeys(_setDirection: (direction: Vec2) => void): () => void {
  return () => {};
}
