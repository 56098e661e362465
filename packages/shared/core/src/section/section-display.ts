import type { OptionSolid, SliceFill } from '../kernel';
import type { Vec3 } from '../math';
import { groupFills, type SectionLayer, type VolumeColorGetter } from './fill-groups';
import { traceOutline } from './outline';
import { projectToFrame, type PlaneFrame } from './plane-frame';
import type { SectionCut } from './section-of';

/** One layer of a cut, as buffers for the viewport. */
export interface LayerDisplay {
  layer: SectionLayer;
  /** The buffers are relative to this point, which keeps float32 precise far from the origin. */
  origin: Vec3;
  /** `positions` holds three points per triangle. */
  surfaces: { color: string; positions: Float32Array }[];
  /** Two points per edge of the boundary of the layer's union. */
  outline: Float32Array;
}

function triangulateFills(fills: readonly SliceFill[], [originX, originY, originZ]: Vec3): Float32Array {
  const positions = new Float32Array(fills.reduce((sum, { points }) => sum + 3 * (points.length - 6), 0));
  let cursor = 0;
  for (const { points } of fills) {
    for (let offset = 3, end = points.length - 3; offset < end; offset += 3, cursor += 9) {
      positions[cursor] = points[0] - originX;
      positions[cursor + 1] = points[1] - originY;
      positions[cursor + 2] = points[2] - originZ;
      positions[cursor + 3] = points[offset] - originX;
      positions[cursor + 4] = points[offset + 1] - originY;
      positions[cursor + 5] = points[offset + 2] - originZ;
      positions[cursor + 6] = points[offset + 3] - originX;
      positions[cursor + 7] = points[offset + 4] - originY;
      positions[cursor + 8] = points[offset + 5] - originZ;
    }
  }
  return positions;
}

function listOutlinePositions(fills: readonly SliceFill[], frame: PlaneFrame, origin: Vec3): Float32Array {
  const { xs, ys, edges } = traceOutline(fills, frame);
  const [originX, originY] = projectToFrame(frame, origin);
  const [rightX, rightY, rightZ] = frame.right;
  const [upX, upY, upZ] = frame.up;
  const positions = new Float32Array(edges.length * 3);
  for (let index = 0, count = edges.length; index < count; index++) {
    const x = xs[edges[index]] - originX;
    const y = ys[edges[index]] - originY;
    positions[index * 3] = x * rightX + y * upX;
    positions[index * 3 + 1] = x * rightY + y * upY;
    positions[index * 3 + 2] = x * rightZ + y * upZ;
  }
  return positions;
}

export function buildSectionDisplay(
  solid: OptionSolid,
  cut: SectionCut,
  getColor: VolumeColorGetter,
): LayerDisplay[] {
  return groupFills(solid, cut.fills, getColor).map(({ layer, fills, groups }) => {
    const { points } = fills[0];
    const origin: Vec3 = [points[0], points[1], points[2]];
    return {
      layer,
      origin,
      surfaces: groups.map((group) => ({
        color: group.color,
        positions: triangulateFills(group.fills, origin),
      })),
      outline: listOutlinePositions(fills, cut.frame, origin),
    };
  });
}
