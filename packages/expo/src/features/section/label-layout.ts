import type { ScreenPoint, ViewProjection, ViewSize } from '@basswood/core/camera';
import type { Vec3 } from '@basswood/core/math';

/** Each label is a native view, so their number is bounded. */
const MAX_LABEL_COUNT = 40;

export interface LabelBox extends ViewSize {
  point: Vec3;
  /** The width, in metres, of what the label names. The label is hidden when it would cover all of it. */
  subjectWidth?: number;
}

/** Returns the indices of the labels that are in view and overlap no earlier one. */
export function selectVisibleLabels(labels: readonly LabelBox[], view: ViewProjection): number[] {
  const placed: (ScreenPoint & ViewSize & { index: number })[] = [];
  for (const [index, { point, width, height, subjectWidth = Infinity }] of labels.entries()) {
    if (placed.length === MAX_LABEL_COUNT) break;
    const center = view.projectPoint(point);
    if (!center || center.x < 0 || center.x > view.width || center.y < 0 || center.y > view.height) continue;
    if (subjectWidth / view.getMetresPerPoint(view.measureDepth(point)) < Math.min(width, 1.2 * height))
      continue;
    const overlapsEarlierLabel = placed.some(
      (other) =>
        Math.abs(other.x - center.x) < (other.width + width) / 2 &&
        Math.abs(other.y - center.y) < (other.height + height) / 2,
    );
    if (!overlapsEarlierLabel) placed.push({ ...center, width, height, index });
  }
  return placed.map(({ index }) => index);
}
