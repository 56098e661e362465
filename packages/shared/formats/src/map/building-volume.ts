import { computeBounds, createTransform, multiplyTransforms, toRadians } from '@basswood/core/math';
import type { Ring, Vec2, Vec3 } from '@basswood/core/math';
import type { GeoOrigin, Volume } from '@basswood/core/records';
import { createLocalProjection } from '@basswood/core/site';
import type { Footprint, MapBuilding } from './types';

const roundToMillimetre = (metres: number): number => Math.round(metres * 1000) / 1000 || 0;

/** Returns `footprint` in east and north metres from `origin`. */
export function projectFootprint(footprint: Footprint, origin: GeoOrigin): Ring[] {
  const projectLocation = createLocalProjection(origin);
  return footprint.map((ring) =>
    ring.map(([lon, lat]): Vec2 => {
      const [east, north] = projectLocation({ lat, lon });
      return [roundToMillimetre(east), roundToMillimetre(north)];
    }),
  );
}

/** `rings` is the building's projected footprint. The server stamps `updatedBy` and `updatedAt`. */
export function createBuildingVolume(building: MapBuilding, rings: readonly Ring[], northAngle = 0): Volume {
  const { min, max } = computeBounds(rings[0].map(([x, y]): Vec3 => [x, y, building.baseHeight]))!;
  const [profile, ...holes] = rings.map((ring) =>
    ring.map(([x, y]): Vec2 => [roundToMillimetre(x - min[0]), roundToMillimetre(y - min[1])]),
  );
  return {
    id: building.id,
    optionId: null,
    kind: 'context',
    componentType: null,
    transform: multiplyTransforms(
      createTransform([0, 0, 0], toRadians(0 - northAngle)),
      createTransform(min),
    ),
    dims: {
      x: roundToMillimetre(max[0] - min[0]),
      y: roundToMillimetre(max[1] - min[1]),
      z: roundToMillimetre(building.topHeight - building.baseHeight),
    },
    profile,
    holes,
    csgOp: 'add',
    gluedTo: [],
    programType: null,
    locked: true,
    heightGuessed: building.isHeightGuessed,
    updatedBy: '',
    updatedAt: new Date(0).toISOString(),
  };
}
