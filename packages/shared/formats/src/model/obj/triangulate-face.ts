import type { Vec3 } from '@basswood/core/math';
import earcut from 'earcut';

/** Returns the polygon's coordinates in the axis plane where it is largest, running counter-clockwise. */
function projectPolygon(points: readonly Vec3[]): number[] {
  const areas = [0, 0, 0];
  for (let index = 0; index < points.length; index++) {
    const start = points[index];
    const end = points[(index + 1) % points.length];
    for (let axis = 0; axis < 3; axis++) {
      const u = (axis + 1) % 3;
      const v = (axis + 2) % 3;
      areas[axis] += (start[u] - end[u]) * (start[v] + end[v]);
    }
  }
  const sizes = areas.map(Math.abs);
  const axis = sizes.indexOf(Math.max(...sizes));
  const sign = areas[axis] < 0 ? -1 : 1;
  const coordinates: number[] = [];
  for (const point of points) coordinates.push(sign * point[(axis + 1) % 3], point[(axis + 2) % 3]);
  return coordinates;
}

/** Positive when the three corners run counter-clockwise. */
function measureTurn(coordinates: readonly number[], first: number, second: number, third: number): number {
  const x = coordinates[first * 2];
  const y = coordinates[first * 2 + 1];
  return (
    (coordinates[second * 2] - x) * (coordinates[third * 2 + 1] - y) -
    (coordinates[second * 2 + 1] - y) * (coordinates[third * 2] - x)
  );
}

/** Returns three indices into `points` for each of `points.length - 2` triangles, which keep the face's winding. */
export function triangulateFace(points: readonly Vec3[]): number[] {
  const coordinates = projectPolygon(points);
  const fan: number[] = [];
  let isFanValid = true;
  for (let index = 1; index < points.length - 1; index++) {
    fan.push(0, index, index + 1);
    isFanValid &&= measureTurn(coordinates, 0, index, index + 1) >= 0;
  }
  if (isFanValid) return fan;

  const indices = earcut(coordinates);
  // earcut skips collinear and repeated corners. Empty triangles keep the count that other programs report.
  while (indices.length < fan.length) indices.push(0);
  return indices;
}
