import { COLORS } from '@basswood/config/tokens';
import { Group } from 'three';
import { createWideLines, type WideLineOptions, type WideLines } from './wide-lines';

/** In layout points, on both sides together. */
const CASING_WIDTH = 2;

export interface CasedLines {
  object: Group;
  setSegments: WideLines['setSegments'];
}

/** Creates lines with an ink outline, which read on any color. They take `renderOrder` and the next order. */
export function createCasedLines({ renderOrder = 2, ...options }: WideLineOptions): CasedLines {
  // One offset for both, or a half-hidden line would show only its casing.
  const depthOffset = options.width + CASING_WIDTH;
  const casing = createWideLines({
    ...options,
    depthOffset,
    color: COLORS.ink,
    width: options.width + CASING_WIDTH,
    renderOrder,
  });
  const core = createWideLines({ ...options, depthOffset, renderOrder: renderOrder + 1 });
  return {
    object: new Group().add(casing.object, core.object),
    setSegments(coordinates) {
      casing.setSegments(coordinates);
      core.setSegments(coordinates);
    },
  };
}
