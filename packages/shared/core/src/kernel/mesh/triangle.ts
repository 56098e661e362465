// `positions` holds x, y and z for each vertex; the other parameters are vertex indices.

export function measureSquaredLength(positions: number[], start: number, end: number): number {
  const x = positions[end * 3] - positions[start * 3];
  const y = positions[end * 3 + 1] - positions[start * 3 + 1];
  const z = positions[end * 3 + 2] - positions[start * 3 + 2];
  return x * x + y * y + z * z;
}

/** Returns the height of a triangle over its longest side: zero when the vertices lie on one line. */
export function measureTriangleHeight(
  positions: number[],
  first: number,
  second: number,
  third: number,
): number {
  const ax = positions[second * 3] - positions[first * 3];
  const ay = positions[second * 3 + 1] - positions[first * 3 + 1];
  const az = positions[second * 3 + 2] - positions[first * 3 + 2];
  const bx = positions[third * 3] - positions[first * 3];
  const by = positions[third * 3 + 1] - positions[first * 3 + 1];
  const bz = positions[third * 3 + 2] - positions[first * 3 + 2];
  const normalX = ay * bz - az * by;
  const normalY = az * bx - ax * bz;
  const normalZ = ax * by - ay * bx;
  const squaredBase = Math.max(
    ax * ax + ay * ay + az * az,
    bx * bx + by * by + bz * bz,
    measureSquaredLength(positions, second, third),
  );
  return squaredBase > 0
    ? Math.sqrt((normalX * normalX + normalY * normalY + normalZ * normalZ) / squaredBase)
    : 0;
}
