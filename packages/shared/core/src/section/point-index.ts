/** The indices of points, sorted into equal buckets along one axis. */
interface AxisBuckets {
  minimum: number;
  bucketsPerUnit: number;
  /** Bucket N holds `order[starts[N]]` up to, but not including, `order[starts[N + 1]]`. */
  starts: Int32Array;
  order: Int32Array;
}

/** `padding` keeps every query that extends that far past a point inside the buckets. */
function sortIntoBuckets(values: Float64Array, padding: number): AxisBuckets {
  const count = values.length;
  let minimum = Infinity;
  let maximum = -Infinity;
  for (let index = 0; index < count; index++) {
    const value = values[index];
    if (value < minimum) minimum = value;
    if (value > maximum) maximum = value;
  }
  minimum -= padding;
  const bucketsPerUnit = count / (maximum + padding - minimum);

  const starts = new Int32Array(count + 1);
  const order = new Int32Array(count);
  for (let index = 0; index < count; index++) starts[((values[index] - minimum) * bucketsPerUnit) | 0]++;
  for (let bucket = 1; bucket <= count; bucket++) starts[bucket] += starts[bucket - 1];
  for (let index = count - 1; index >= 0; index--) {
    order[--starts[((values[index] - minimum) * bucketsPerUnit) | 0]] = index;
  }
  return { minimum, bucketsPerUnit, starts, order };
}

/**
 * Finds the points near a segment between two of them. It is rebuilt on every step of a plane drag, so it
 * uses counting sorts, which build in linear time, and its queries allocate nothing.
 */
export class PointIndex {
  /** The point indices that the last `searchBox` found. */
  readonly results: Int32Array;
  private readonly xBuckets: AxisBuckets;
  private readonly yBuckets: AxisBuckets;

  constructor(
    readonly xs: Float64Array,
    readonly ys: Float64Array,
    readonly tolerance: number,
  ) {
    this.results = new Int32Array(xs.length);
    this.xBuckets = sortIntoBuckets(xs, 2 * tolerance);
    this.yBuckets = sortIntoBuckets(ys, 2 * tolerance);
  }

  /** Finds the points within `tolerance` of the box that two points span, and returns their count. */
  searchBox(first: number, second: number): number {
    const { xs, ys, tolerance, results, xBuckets, yBuckets } = this;
    const firstX = xs[first];
    const firstY = ys[first];
    const secondX = xs[second];
    const secondY = ys[second];
    const minX = (firstX < secondX ? firstX : secondX) - tolerance;
    const maxX = (firstX < secondX ? secondX : firstX) + tolerance;
    const minY = (firstY < secondY ? firstY : secondY) - tolerance;
    const maxY = (firstY < secondY ? secondY : firstY) + tolerance;

    const xStart = xBuckets.starts[((minX - xBuckets.minimum) * xBuckets.bucketsPerUnit) | 0];
    const xEnd = xBuckets.starts[(((maxX - xBuckets.minimum) * xBuckets.bucketsPerUnit) | 0) + 1];
    const yStart = yBuckets.starts[((minY - yBuckets.minimum) * yBuckets.bucketsPerUnit) | 0];
    const yEnd = yBuckets.starts[(((maxY - yBuckets.minimum) * yBuckets.bucketsPerUnit) | 0) + 1];
    const isXRangeShorter = xEnd - xStart < yEnd - yStart;
    const order = isXRangeShorter ? xBuckets.order : yBuckets.order;
    const end = isXRangeShorter ? xEnd : yEnd;

    let resultCount = 0;
    for (let position = isXRangeShorter ? xStart : yStart; position < end; position++) {
      const point = order[position];
      const x = xs[point];
      const y = ys[point];
      if (x >= minX && x <= maxX && y >= minY && y <= maxY) results[resultCount++] = point;
    }
    return resultCount;
  }
}
