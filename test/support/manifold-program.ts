import type { Volume } from '@basswood/core/records';
import type { Box, CrossSection, Manifold } from 'manifold-3d';
import { createManifoldPrism, createManifoldSolid, manifoldModule, readAndDelete } from './manifold';

/** Keeps a section off a face that lies exactly at its height. */
const SECTION_OFFSET = 1e-6;

interface Body {
  volume: Volume;
  prism: Manifold;
  box: Box;
}

type Track = <Value extends { delete(): void }>(value: Value) => Value;

function isCounted({ csgOp, kind, programType }: Volume): boolean {
  return (
    csgOp === 'add' && (kind === 'box' || kind === 'extrusion' || (kind === 'slab' && programType !== null))
  );
}

function doBoxesOverlap(a: Box, b: Box): boolean {
  return [0, 1, 2].every(
    (axis) => Math.min(a.max[axis], b.max[axis]) - Math.max(a.min[axis], b.min[axis]) > 1e-9,
  );
}

function sortByRank(bodies: Body[], track: Track): Body[] {
  const entries = bodies.map((body) => {
    const { nesting = 0, programType, kind, lineageId, id } = body.volume;
    const footprint = Math.round(track(body.prism.project()).area() * 1e4);
    return {
      body,
      lineageId: lineageId ?? id,
      keys: [-nesting, Number(programType === null), Number(kind === 'slab'), footprint],
    };
  });
  entries.sort(
    (a, b) =>
      a.keys.map((key, index) => key - b.keys[index]).find(Boolean) ?? (a.lineageId < b.lineageId ? -1 : 1),
  );
  return entries.map(({ body }) => body);
}

function slicePlate(cutSolid: Manifold, bottom: number, middle: number, track: Track): CrossSection {
  const section = track(cutSolid.slice(middle));
  const openFloor = track(track(cutSolid.slice(bottom + 0.001)).subtract(section));
  if (openFloor.area() < 1e-6) return section;
  const cover = track(track(cutSolid.trimByPlane([0, 0, 1], middle)).project());
  return track(section.add(track(openFloor.intersect(cover))));
}

function measureBodyArea(
  { volume, prism, box }: Body,
  cuts: Body[],
  earlierBodies: Body[],
  track: Track,
): number {
  const ownCuts = cuts.filter(
    (cut) => (cut.volume.nesting ?? 0) >= (volume.nesting ?? 0) && doBoxesOverlap(box, cut.box),
  );
  const cutSolid = track(manifoldModule.Manifold.difference([prism, ...ownCuts.map((cut) => cut.prism)]));
  const overlapping = earlierBodies.filter((other) => doBoxesOverlap(box, other.box));
  const height = box.max[2] - box.min[2];
  const floorHeight = volume.floorHeight ?? 3;
  let area = 0;
  for (let floor = 0; floor < Math.max(1, Math.floor((height + 0.001) / floorHeight)); floor++) {
    const bottom = box.min[2] + floor * floorHeight;
    const middle = bottom + Math.min(height, floorHeight) / 2 + SECTION_OFFSET;
    let plate = slicePlate(cutSolid, bottom, middle, track);
    for (const other of overlapping) {
      if (other.box.min[2] < middle && middle < other.box.max[2])
        plate = track(plate.subtract(track(other.prism.slice(middle))));
    }
    area += plate.area();
  }
  return area;
}

/** Returns the gross floor area of each counted volume by id, computed with Manifold alone. `volumes` are unglued. */
export function measureManifoldAreas(volumes: readonly Volume[]): Map<string, number> {
  const allocations: { delete(): void }[] = [];
  const track: Track = (value) => {
    allocations.push(value);
    return value;
  };
  function createBody(volume: Volume): Body {
    const prism = track(createManifoldPrism(volume));
    return { volume, prism, box: prism.boundingBox() };
  }
  const cuts = volumes.filter((volume) => volume.csgOp === 'subtract').map(createBody);
  const bodies = sortByRank(volumes.filter(isCounted).map(createBody), track);
  const areas = new Map(
    bodies.map((body, index) => [body.volume.id, measureBodyArea(body, cuts, bodies.slice(0, index), track)]),
  );
  for (const allocation of allocations) allocation.delete();
  return areas;
}

interface ChangedVolumes {
  addedVolume: number;
  removedVolume: number;
}

export function measureManifoldDifference(before: Manifold, after: Manifold): ChangedVolumes {
  const addedVolume = readAndDelete(after.subtract(before), (added) => added.volume());
  const removedVolume = readAndDelete(before.subtract(after), (removed) => removed.volume());
  return { addedVolume, removedVolume };
}

export function measureManifoldChange(before: readonly Volume[], after: readonly Volume[]): ChangedVolumes {
  return readAndDelete(createManifoldSolid(before), (beforeSolid) =>
    readAndDelete(createManifoldSolid(after), (afterSolid) =>
      measureManifoldDifference(beforeSolid, afterSolid),
    ),
  );
}
