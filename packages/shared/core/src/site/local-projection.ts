import { toRadians, type Vec2 } from '../math';
import type { GeoOrigin } from '../records';

// WGS 84.
const EQUATORIAL_RADIUS = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669437999014;
const MIN_METRES_PER_DEGREE = 110_574;

/** In degrees. */
export interface GeoBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Returns the distances of a point on the ellipsoid from the polar axis and from the equatorial plane. */
function toMeridianPlane(latitude: number): Vec2 {
  const sine = Math.sin(toRadians(latitude));
  const normalRadius = EQUATORIAL_RADIUS / Math.sqrt(1 - ECCENTRICITY_SQUARED * sine * sine);
  return [normalRadius * Math.cos(toRadians(latitude)), normalRadius * (1 - ECCENTRICITY_SQUARED) * sine];
}

/** Returns a projection to east and north metres on the plane that is tangent to the Earth at `origin`. */
export function createLocalProjection(origin: GeoOrigin): (location: GeoOrigin) => Vec2 {
  const [originRadius, originHeight] = toMeridianPlane(origin.lat);
  const sine = Math.sin(toRadians(origin.lat));
  const cosine = Math.cos(toRadians(origin.lat));
  return ({ lat, lon }) => {
    const [radius, height] = toMeridianPlane(lat);
    const angle = toRadians(lon - origin.lon);
    return [
      radius * Math.sin(angle),
      cosine * (height - originHeight) - sine * (radius * Math.cos(angle) - originRadius),
    ];
  };
}

/** Returns bounds that contain the circle of `radius` metres. Their longitudes can pass ±180°. */
export function getCircleGeoBounds({ lat, lon }: GeoOrigin, radius: number): GeoBounds {
  const latitudeSpan = radius / MIN_METRES_PER_DEGREE;
  const polewardLatitude = Math.min(90, Math.abs(lat) + latitudeSpan);
  const longitudeSpan = Math.min(180, latitudeSpan / Math.cos(toRadians(polewardLatitude)));
  return {
    west: lon - longitudeSpan,
    south: lat - latitudeSpan,
    east: lon + longitudeSpan,
    north: lat + latitudeSpan,
  };
}
