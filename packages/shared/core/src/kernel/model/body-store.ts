import { multiplyTransforms, type Transform } from '../../math';
import { findVolumeError, type Volume } from '../../records';
import type { SolidPatch } from '../types';
import { Body } from './body';

export const EVALUATION_FAILURE_REASON = 'This volume could not be built. Try moving or reshaping it.';
const MISSING_HOST_REASON = 'The volume that this is glued to is missing or cannot be built.';
const GLUE_CYCLE_REASON = 'Volumes cannot be glued to each other in a loop.';

export interface BodyChanges {
  removed: Body[];
  added: Body[];
}

/** Every option's solid receives the same context records, and so shares their geometry. */
const contextBodies = new WeakMap<Volume, Body>();

/** Returns the id of the volume whose frame the transform of `volume` is relative to. */
function getFrameHostId(volume: Volume | undefined): string | undefined {
  return volume?.glueFace ? volume.gluedTo[0] : undefined;
}

function areTransformsEqual(a: Transform, b: Transform): boolean {
  return a === b || a.every((element, index) => element === b[index]);
}

/** Holds an option's records, and keeps a body for each valid one, with its glue resolved. */
export class BodyStore {
  readonly bodies = new Map<string, Body>();
  readonly failures = new Map<string, string>();
  private readonly volumes = new Map<string, Volume>();
  private readonly gluedIdsByHost = new Map<string, Set<string>>();

  applyPatch({ put = [], remove = [] }: SolidPatch): BodyChanges {
    const affectedIds = new Set<string>();
    for (const id of remove) if (this.setVolume(id, undefined)) affectedIds.add(id);
    for (const volume of put) if (this.setVolume(volume.id, volume)) affectedIds.add(volume.id);
    // Iterating a set also visits what is added on the way, so this reaches every descendant.
    for (const id of affectedIds) this.forEachFollower(id, (followerId) => affectedIds.add(followerId));

    const changes: BodyChanges = { removed: [], added: [] };
    const orderedIds = this.sortHostsFirst(affectedIds);
    for (const id of orderedIds) this.replaceBody(id, this.createBody(id), changes);
    if (orderedIds.length < affectedIds.size) {
      for (const id of orderedIds) affectedIds.delete(id);
      for (const id of affectedIds) this.replaceBody(id, GLUE_CYCLE_REASON, changes);
    }
    return changes;
  }

  listGluedBodies(hostId: string): Body[] {
    return Array.from(this.gluedIdsByHost.get(hostId) ?? []).flatMap((id) => this.bodies.get(id) ?? []);
  }

  /** Returns whether the record changed. */
  private setVolume(id: string, volume: Volume | undefined): boolean {
    const previous = this.volumes.get(id);
    if (previous === volume) return false;
    if (volume) this.volumes.set(id, volume);
    else this.volumes.delete(id);

    const previousHostId = previous?.gluedTo[0];
    const hostId = volume?.gluedTo[0];
    if (previousHostId === hostId) return true;
    if (previousHostId !== undefined) {
      const siblingIds = this.gluedIdsByHost.get(previousHostId)!;
      siblingIds.delete(id);
      if (siblingIds.size === 0) this.gluedIdsByHost.delete(previousHostId);
    }
    if (hostId !== undefined)
      this.gluedIdsByHost.set(hostId, (this.gluedIdsByHost.get(hostId) ?? new Set<string>()).add(id));
    return true;
  }

  /** Visits the volumes whose transforms are relative to `hostId`. */
  private forEachFollower(hostId: string, visit: (id: string) => void): void {
    this.gluedIdsByHost.get(hostId)?.forEach((id) => {
      if (this.volumes.get(id)!.glueFace) visit(id);
    });
  }

  /** Leaves out the volumes that are in a glue cycle or descend from one. */
  private sortHostsFirst(ids: Set<string>): string[] {
    const orderedIds = Array.from(ids).filter((id) => {
      const hostId = getFrameHostId(this.volumes.get(id));
      return hostId === undefined || !ids.has(hostId);
    });
    for (const id of orderedIds) this.forEachFollower(id, (followerId) => orderedIds.push(followerId));
    return orderedIds;
  }

  /** Returns the body, or the reason why there can be none, or undefined for a removed volume. */
  private createBody(id: string): Body | string | undefined {
    const volume = this.volumes.get(id);
    if (!volume) return undefined;
    const isContext = volume.kind === 'context';
    if (isContext && contextBodies.has(volume)) return contextBodies.get(volume);
    const error = findVolumeError(volume);
    if (error) return error;

    const hostId = getFrameHostId(volume);
    const host = hostId === undefined ? null : this.bodies.get(hostId);
    if (host === undefined) return MISSING_HOST_REASON;
    const world = host ? multiplyTransforms(host.world, volume.transform) : volume.transform;
    const previous = this.bodies.get(id);
    if (previous?.volume === volume && areTransformsEqual(previous.world, world)) return previous;
    const body = new Body(volume, world);
    // Context is never combined with anything, so a flaw in its triangles is harmless and they can wait.
    if (volume.profile && !isContext && !body.getProfile().isComplete) return EVALUATION_FAILURE_REASON;
    if (isContext) contextBodies.set(volume, body);
    return body;
  }

  private replaceBody(id: string, next: Body | string | undefined, changes: BodyChanges): void {
    const previous = this.bodies.get(id);
    if (previous && previous === next) return;
    if (previous) changes.removed.push(previous);
    if (typeof next === 'string') this.failures.set(id, next);
    else this.failures.delete(id);
    if (next instanceof Body) {
      this.bodies.set(id, next);
      changes.added.push(next);
    } else {
      this.bodies.delete(id);
    }
  }
}
