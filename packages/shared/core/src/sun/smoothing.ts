import type { Task } from '../tasks';

/** In time steps. A larger difference between neighbors is a real edge rather than rounding. */
const MAX_DIFFERENCE_STEPS = 2;

/** A rectangle within a row-major array whose rows are `rowStride` apart. */
export interface ArrayRectangle {
  firstIndex: number;
  rowStride: number;
  columnCount: number;
  rowCount: number;
}

/** Uses only second differences, so a steady slope is left exactly as it is. */
function smoothLine(
  values: Float32Array,
  firstIndex: number,
  stride: number,
  count: number,
  limit: number,
): void {
  const line: number[] = [];
  for (let index = 0; index < count; index++) line.push(values[firstIndex + index * stride]);
  for (let index = 1; index < count - 1; index++) {
    let correction = 0;
    for (let reach = 1; reach <= 2 && reach <= index && index + reach < count; reach++) {
      const difference = line[index - reach] + line[index + reach] - 2 * line[index];
      if (difference <= limit && difference >= -limit) correction += difference * (3 - reach);
    }
    values[firstIndex + index * stride] += correction / 9;
  }
}

/** Evens out the rounding to whole time steps, which makes a band's edge ragged. No value moves by two steps. */
export function* smoothValues(
  values: Float32Array,
  rectangle: ArrayRectangle,
  stepHours: number,
): Task<void> {
  const { firstIndex, rowStride, columnCount, rowCount } = rectangle;
  const limit = (MAX_DIFFERENCE_STEPS + 0.5) * stepHours;
  for (let row = 0; row < rowCount && columnCount > 2; row++) {
    smoothLine(values, firstIndex + row * rowStride, 1, columnCount, limit);
    yield 1;
  }
  for (let column = 0; column < columnCount && rowCount > 2; column++) {
    smoothLine(values, firstIndex + column, rowStride, rowCount, limit);
    yield 1;
  }
}
