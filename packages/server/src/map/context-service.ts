import {
  findVolumeError,
  LIMITS,
  type Edit,
  type GeoOrigin,
  type SceneDocument,
  type Volume,
} from '@basswood/core/records';
import { listContextVolumes } from '@basswood/core/site';
import { createSunStudyFields, findSiteZone, toClockTime } from '@basswood/core/sun';
import { heightCorrections, type Database } from '@basswood/db';
import { createContextVolumes, type ContextRequest } from '@basswood/formats/map';
import { TRPCError } from '@trpc/server';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { findBuildingsNear } from './districts';

/** The query covers the circle's bounding square, so it needs room for more than the limit. */
const MAX_CANDIDATE_COUNT = 2 * LIMITS.maxContextVolumes;

interface SceneRequest {
  sceneId: string;
  userId: string;
}

export interface LoadContextRequest extends SceneRequest {
  origin: GeoOrigin;
  radius: number;
  /** Allows a result with no buildings to replace the scene's present ones. */
  isEmptyConfirmed?: boolean;
}

export type LoadContextResult = { status: 'loaded'; buildingCount: number } | { status: 'needsConfirmation' };

// Each change is computed from a snapshot, so two at once could leave the buildings of two sites.
const busySceneIds = new Set<string>();

async function withSceneSnapshot<Value>(
  { hub }: ServerContext,
  sceneId: string,
  action: (document: SceneDocument) => Promise<Value>,
): Promise<Value> {
  if (busySceneIds.has(sceneId)) {
    throw new TRPCError({ code: 'CONFLICT', message: 'The map context is being changed. Try again.' });
  }
  busySceneIds.add(sceneId);
  try {
    return await action(await hub.readDocument(sceneId));
  } finally {
    busySceneIds.delete(sceneId);
  }
}

async function applyEdits({ hub }: ServerContext, request: SceneRequest, edits: Edit[]): Promise<void> {
  if (edits.length === 0) return;
  const result = await hub.applyServerEdits(request.sceneId, request.userId, edits);
  if (!result.ok) throw new TRPCError({ code: 'BAD_REQUEST', message: result.reason });
}

function createHeightFields(volume: Volume, height: number): Partial<Volume> {
  return { dims: { ...volume.dims, z: height }, heightGuessed: false };
}

function createDeleteEdit({ id }: Volume): Edit {
  return { op: 'delete', entity: 'volume', id };
}

/** Returns the stored buildings in the circle as volumes, with the scene's height corrections. */
export async function findContextVolumes(db: Database, request: ContextRequest): Promise<Volume[]> {
  const [buildings, corrections] = await Promise.all([
    findBuildingsNear(db, request.origin, request.radius, MAX_CANDIDATE_COUNT),
    db.select().from(heightCorrections).where(eq(heightCorrections.sceneId, request.sceneId)),
  ]);
  const volumes = createContextVolumes(buildings, request);
  if (buildings.length === MAX_CANDIDATE_COUNT || volumes.length > LIMITS.maxContextVolumes) {
    const message = 'A scene can have at most 10,000 map buildings. Choose a smaller radius.';
    throw new TRPCError({ code: 'BAD_REQUEST', message });
  }
  const heightsById = new Map(corrections.map(({ volumeId, height }) => [volumeId, height]));
  // Rounding can push a sliver below a limit, and one invalid volume would refuse the whole load.
  return volumes
    .filter((volume) => findVolumeError(volume) === null)
    .map((volume) => {
      const height = heightsById.get(volume.id);
      return height === undefined ? volume : { ...volume, ...createHeightFields(volume, height) };
    });
}

function createReplacementEdits(document: SceneDocument, volumes: readonly Volume[]): Edit[] {
  const keptIds = new Set(volumes.map((volume) => volume.id));
  const removed = listContextVolumes(document).filter((volume) => !keptIds.has(volume.id));
  // Creating a volume that exists replaces it.
  const writes = volumes.map((record): Edit => ({ op: 'create', entity: 'volume', record }));
  return removed.map(createDeleteEdit).concat(writes);
}

/** A saved sun study keeps its clock time, in the zone of the new origin. */
function createOriginEdits({ sunStudy }: SceneDocument, origin: GeoOrigin): Edit[] {
  const originEdit: Edit = { op: 'update', entity: 'scene', fields: { geoOrigin: origin } };
  if (!sunStudy?.timeZone) return [originEdit];
  const clockTime = toClockTime(Date.parse(sunStudy.dateTime), sunStudy.timezoneOffsetMin);
  const fields = createSunStudyFields(clockTime, findSiteZone(origin));
  return [originEdit, { op: 'update', entity: 'sunStudy', fields }];
}

/** Sets the scene's geo origin, and replaces its context with the buildings around it. */
export function loadMapContext(
  context: ServerContext,
  request: LoadContextRequest,
): Promise<LoadContextResult> {
  return withSceneSnapshot(context, request.sceneId, async (document) => {
    const volumes = await findContextVolumes(context.db, {
      ...request,
      northAngle: document.scene.northAngle,
    });
    const wouldClearContext = volumes.length === 0 && listContextVolumes(document).length > 0;
    if (wouldClearContext && !request.isEmptyConfirmed) return { status: 'needsConfirmation' };

    const edits = createOriginEdits(document, request.origin).concat(
      createReplacementEdits(document, volumes),
    );
    await applyEdits(context, request, edits);
    return { status: 'loaded', buildingCount: volumes.length };
  });
}

/** Removes every context volume, and keeps the geo origin. */
export function clearMapContext(context: ServerContext, request: SceneRequest): Promise<void> {
  return withSceneSnapshot(context, request.sceneId, (document) =>
    applyEdits(context, request, listContextVolumes(document).map(createDeleteEdit)),
  );
}

export function correctBuildingHeight(
  context: ServerContext,
  request: SceneRequest & { volumeId: string; height: number },
): Promise<void> {
  const { sceneId, volumeId, height } = request;
  return withSceneSnapshot(context, sceneId, async (document) => {
    const volume = document.volumes.get(volumeId);
    if (volume?.kind !== 'context') {
      throw new TRPCError({ code: 'BAD_REQUEST', message: 'This building is no longer in the scene.' });
    }
    const fields = createHeightFields(volume, height);
    await applyEdits(context, request, [{ op: 'update', entity: 'volume', id: volumeId, fields }]);
    await context.db
      .insert(heightCorrections)
      .values({ sceneId, volumeId, height })
      .onConflictDoUpdate({
        target: [heightCorrections.sceneId, heightCorrections.volumeId],
        set: { height },
      });
  });
}
