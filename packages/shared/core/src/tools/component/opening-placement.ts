import {
  findVolumesNear,
  fitOpening,
  getHitContact,
  gluePlacement,
  isCut,
  listContacts,
  measureSolidDepth,
  type Contact,
} from '../../glue';
import type { PlacedVolume } from '../../kernel';
import { clampValue, createFrame, dotVectors, offsetPoint, scaleVector, type Vec3 } from '../../math';
import { hasOpening, type Range, type Volume } from '../../records';
import {
  isHorizontal,
  isParallel,
  isPointOnFace,
  measureAlong,
  measureExtent,
  PROBE_DISTANCE,
  UP,
  type Placement,
  type Segment,
} from '../../shapes';
import {
  createSnap,
  findBodyAlignment,
  findFloorLevel,
  findLowest,
  getPickRadius,
  getStoreyLevel,
  limitSnapRadius,
  listAlignmentSources,
  pickSurface,
  pickVolume,
  refineGrid,
  roundToStep,
  SNAP_REACH,
  type Snap,
  type SnapKind,
  type SnapScene,
} from '../../snapping';
import type { ToolPointer } from '../types';

const SILL_HEIGHT = 0.9;
/** In metres: how far from a wall a pointer on the floor, or on the wall's top, still means that wall. */
const WALL_SEARCH_RADIUS = 0.4;
const MAX_WALL_THICKNESS = 1;

/** The face that a door or window is aimed at. Seen from above, `point` says nothing about its height. */
export interface OpeningSite {
  contact: Contact;
  point: Vec3;
  isFromAbove: boolean;
}

function canHoldOpening({ volume }: PlacedVolume): boolean {
  return volume.kind !== 'component' && volume.kind !== 'context';
}

function isWallFace({ face, plane }: Contact, { dims }: Volume): boolean {
  const height = measureExtent(face.corners, UP);
  const width = measureExtent(face.corners, plane.xAxis);
  return (
    isHorizontal(plane.normal) && height.max - height.min > dims.z / 2 && width.max - width.min > dims.x / 2
  );
}

function findSiteNear(
  scene: SnapScene,
  pointer: ToolPointer,
  volume: Volume,
  point: Vec3,
): OpeningSite | null {
  const radius = Math.max(WALL_SEARCH_RADIUS, getPickRadius(pointer, point));
  const wallFaces = findVolumesNear(scene.solid, point, radius)
    .filter(canHoldOpening)
    .flatMap(listContacts)
    .filter((candidate) => isWallFace(candidate, volume));
  const nearest = findLowest(wallFaces, radius, ({ host, face }) => {
    const distance = measureAlong(point, face.corners[0], face.normal);
    return isPointOnFace(host, face, offsetPoint(point, face.normal, distance))
      ? Math.abs(distance)
      : Infinity;
  });
  return nearest && { contact: nearest, point, isFromAbove: true };
}

export function findOpeningSite(scene: SnapScene, pointer: ToolPointer, volume: Volume): OpeningSite | null {
  const hit = pickVolume(scene, pointer);
  if (!hit) {
    const ground = pickSurface(scene, pointer.ray);
    return ground && findSiteNear(scene, pointer, volume, ground.point);
  }
  const target = scene.solid.getPlacedVolume(hit.volumeId);
  if (!target || (hasOpening(target.volume) && target.volume.id !== volume.id)) return null;
  const { point } = hit;
  const contact = canHoldOpening(target) ? getHitContact(scene.solid, hit) : null;
  const isRoofLight =
    volume.componentType === 'window' && !isHorizontal(hit.normal) && !isParallel(hit.normal, UP);
  if (contact && (isRoofLight || isWallFace(contact, volume))) return { contact, point, isFromAbove: false };
  return findSiteNear(scene, pointer, volume, point);
}

/** Returns the higher of the floors on the two sides of the wall, or the storey level of a solid mass. */
function findThresholdLevel(
  scene: SnapScene,
  { contact: { host, face, plane }, point }: OpeningSite,
): number {
  const facePoint = offsetPoint(point, plane.normal, measureAlong(point, plane.origin, plane.normal));
  const inward = scaleVector(plane.normal, -1);
  const thickness = measureSolidDepth(
    scene.solid,
    { origin: facePoint, direction: inward },
    2 * MAX_WALL_THICKNESS,
  );
  const isMass = thickness > MAX_WALL_THICKNESS;
  const levels = [
    measureExtent(face.corners, UP).min,
    findFloorLevel(scene, offsetPoint(facePoint, inward, -PROBE_DISTANCE)),
  ];
  if (!isMass) levels.push(findFloorLevel(scene, offsetPoint(facePoint, inward, thickness + PROBE_DISTANCE)));
  else if (!isCut(host.volume)) levels.push(getStoreyLevel(host, point[2]));
  return Math.max(...levels);
}

interface OpeningPosition {
  contact: Contact;
  volume: Volume;
  /** The bottom left corner as dragged, and one at the height that the opening prefers. */
  rawOrigin: Vec3;
  restOrigin: Vec3;
  excludeIds?: ReadonlySet<string>;
}

/** Snaps the bottom left corner of a door or window, and keeps all of it within its face. */
export function snapOpening(
  scene: SnapScene,
  pointer: ToolPointer,
  position: OpeningPosition,
): { origin: Vec3; snap: Snap } {
  const {
    contact: { plane, face },
    volume: { dims },
    rawOrigin,
  } = position;
  const fineScene = refineGrid(scene);
  const pickRadius = getPickRadius(pointer, rawOrigin);
  const sources = listAlignmentSources(scene, rawOrigin, pickRadius, position.excludeIds);
  const guideSources: Vec3[] = [];

  function snapAxis(
    axis: Vec3,
    size: number,
    extent: Range,
    preferred: number,
    radius: number,
  ): { value: number; isPreferred: boolean } {
    const raw = dotVectors(rawOrigin, axis);
    const clamp = (value: number): number =>
      clampValue(value, extent.min, Math.max(extent.min, extent.max - size));
    if (pointer.isSnapSuspended) return { value: clamp(raw), isPreferred: false };
    if (Math.abs(raw - preferred) <= SNAP_REACH.midpoint * radius)
      return { value: clamp(preferred), isPreferred: true };
    const alignment = findBodyAlignment(
      sources,
      [rawOrigin, offsetPoint(rawOrigin, axis, size)],
      axis,
      SNAP_REACH.angle * radius,
    );
    if (alignment) guideSources.push(alignment.source);
    const onGrid = extent.min + roundToStep(raw - extent.min, fineScene.grid.step);
    return { value: clamp(alignment ? raw + alignment.offset : onGrid), isPreferred: false };
  }

  const width = measureExtent(face.corners, plane.xAxis);
  const along = snapAxis(
    plane.xAxis,
    dims.x,
    width,
    (width.min + width.max - dims.x) / 2,
    limitSnapRadius(fineScene, pickRadius),
  );
  const up = snapAxis(
    plane.yAxis,
    dims.z,
    measureExtent(face.corners, plane.yAxis),
    dotVectors(position.restOrigin, plane.yAxis),
    pickRadius,
  );
  const bottomPoint = offsetPoint(
    plane.origin,
    plane.yAxis,
    up.value - dotVectors(plane.origin, plane.yAxis),
  );
  const origin = offsetPoint(bottomPoint, plane.xAxis, along.value - dotVectors(plane.origin, plane.xAxis));
  const markPoint = offsetPoint(origin, plane.xAxis, dims.x / 2);
  const kinds: [SnapKind, boolean][] = [
    ['none', pointer.isSnapSuspended],
    ['midpoint', along.isPreferred],
    ['alignment', guideSources.length > 0],
    ['sill', up.isPreferred && position.volume.componentType === 'window'],
  ];
  const kind = kinds.find(([, applies]) => applies)?.[0] ?? 'face';
  return {
    origin,
    snap: createSnap(
      kind,
      markPoint,
      guideSources.map((source): Segment => [source, origin]),
    ),
  };
}

/** Centres a door or window on the pointer, glues it to the face and opens it through the wall. */
export function placeOpening(
  scene: SnapScene,
  pointer: ToolPointer,
  { volume }: Placement,
  site: OpeningSite,
): { placement: Placement; snap: Snap } {
  const { contact } = site;
  const { xAxis, yAxis, normal } = contact.plane;
  const isDoor = volume.componentType === 'door';
  const height = measureExtent(contact.face.corners, UP);
  const point: Vec3 = [
    site.point[0],
    site.point[1],
    clampValue(site.point[2], height.min + 0.1, height.max - 0.1),
  ];
  const centeredOrigin = offsetPoint(
    offsetPoint(point, xAxis, -volume.dims.x / 2),
    yAxis,
    -volume.dims.z / 2,
  );
  const restOrigin: Vec3 = isHorizontal(normal)
    ? [
        centeredOrigin[0],
        centeredOrigin[1],
        findThresholdLevel(scene, { ...site, point }) + (isDoor ? 0 : SILL_HEIGHT),
      ]
    : centeredOrigin;
  const rawOrigin = isDoor || site.isFromAbove ? restOrigin : centeredOrigin;
  const { origin, snap } = snapOpening(scene, pointer, {
    contact,
    volume,
    rawOrigin,
    restOrigin,
    excludeIds: new Set([volume.id]),
  });
  const world = createFrame(origin, xAxis, scaleVector(normal, -1), yAxis);
  return { placement: fitOpening(scene.solid, gluePlacement({ volume, world }, contact)), snap };
}
