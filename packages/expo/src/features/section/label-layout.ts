import type { ScreenPoint, ViewProjection, ViewSize } from '@basswood/core/camera';
import type { Vec3 } from '@basswood/core/math';

/** Each label is a native view, so their number is bounded. */
const MAX_LABEL_COUNT = 40;
/** The least height of a subject on screen, as a multiple of its label's height. */
const MIN_SUBJECT_RATIO = 1.4;

export interface LabelBox extends ViewSize {
  point: Vec3;
  /** The width, in metres, of the floor that the label names. */
  subjectWidth?: number;
}

/** Returns the indices of the labels that are in view and overlap no earlier one. */
export function selectVisibleLabels(labels: readonly LabelBox[], view: ViewProjection): number[] {
  const placed: (ScreenPoint & ViewSize & { index: number })[] = [];
  const foreshortening = Math.abs(Math.sin(view.pose.elevation));
  for (const [index, { point, width, height, subjectWidth = 0 }] of labels.entries()) {
    if (placed.length === MAX_LABEL_COUNT) break;
    const center = view.projectPoint(point);
    if (!center || center.x < 0 || center.x > view.width || center.y < 0 || center.y > view.height) continue;
    const subjectSize = subjectWidth / view.getMetresPerPoint(view.measureDepth(point));
    if (subjectWidth > 0 && subjectSize * foreshortening < MIN_SUBJECT_RATIO * height) continue;
    const overlapsEarlierLabel = placed.some(
      (other) =>
        Math.abs(other.x - center.x) < (other.width + width) / 2 &&
        Math.abs(other.y - center.y) < (other.height + height) / 2,
    );
    if (!overlapsEarlierLabel) placed.push({ ...center, width, height, index });
  }
  return placed.map(({ index }) => index);
}
