import { evaluateOption } from '@basswood/core/kernel';
import { isPointInRing } from '@basswood/core/math';
import type { RoomName } from '@basswood/core/records';
import { findRooms, getRoomName, renameRoom } from '@basswood/core/section';
import { describe, expect, it } from 'vitest';
import { createFlat, createOffice, createOfficeFar32, createTestVolume } from '../../support/buildings';
import { createBlock, createCut, createDoor, createRoomWalls, createShaft, createWall } from './fixtures';

function listRoomAreas(volumes, height = 1.2) {
  return findRooms(evaluateOption(volumes), height).map(({ area }) => Number(area.toFixed(4)));
}

function createPartition() {
  return createWall({ position: [2.6, 0.1, 0], size: [2.8, 0.1, 2.7], angle: Math.PI / 2 });
}

describe('room areas', () => {
  it('counts a door as closed', () => {
    expect(listRoomAreas([...createRoomWalls(), createDoor()])).toEqual([10.64]);
  });

  it('counts a window as closed', () => {
    const opening = createTestVolume({
      componentType: 'window',
      position: [1, 2.9, 0.9],
      size: [2, 0.2, 1.2],
    });
    expect(listRoomAreas([...createRoomWalls(), opening])).toEqual([10.64]);
  });

  it('counts a doorway made with a deep cut as closed', () => {
    const doorway = createCut({ position: [1.5, 1, 0], size: [2, 1, 2.1] });
    expect(listRoomAreas([...createRoomWalls(), createPartition(), doorway])).toEqual([6.72, 3.64]);
  });

  it('joins two rooms where a cut removes the full height of their wall', () => {
    const gap = createCut({ position: [2.5, 1, 0], size: [0.1, 1, 2.7] });
    expect(listRoomAreas([...createRoomWalls(), createPartition(), gap])).toEqual([10.46]);
  });

  it('finds no room between three walls', () => {
    expect(listRoomAreas(createRoomWalls().slice(1))).toEqual([]);
  });

  it('finds a room carved out of a mass, with its cut doorway closed', () => {
    const mass = createTestVolume({ size: [6, 4, 3] });
    const room = createCut({ position: [0.2, 0.2, 0.2], size: [5.6, 3.6, 2.6] });
    const doorway = createCut({ position: [1, 0, 0.2], size: [1, 0.2, 2] });
    expect(listRoomAreas([mass, room, doorway])).toEqual([20.16]);
  });

  it('does not count an open shaft as a room', () => {
    expect(listRoomAreas([createBlock(), createShaft()], 4)).toEqual([]);
  });

  it('deducts the part of a column that stands in the room', () => {
    const column = createTestVolume({ componentType: 'column', position: [1, 0, 0], size: [0.5, 0.5, 2.7] });
    expect(listRoomAreas([...createRoomWalls(), column])).toEqual([10.44]);
  });

  it('deducts a stairwell in the floor', () => {
    const slab = createTestVolume({ kind: 'slab', position: [-0.1, -0.1, -0.3], size: [4.2, 3.2, 0.3] });
    const stairwell = createCut({ position: [0.1, 0.1, -0.3], size: [2, 1, 0.3] });
    expect(listRoomAreas([...createRoomWalls(), slab, stairwell])).toEqual([8.64]);
  });

  it('does not deduct furniture', () => {
    const cabinet = createTestVolume({
      componentType: 'furniture-cabinet',
      position: [1, 1, 0],
      size: [1.2, 0.6, 2.1],
    });
    expect(listRoomAreas([...createRoomWalls(), cabinet])).toEqual([10.64]);
  });

  it('finds the eight rooms and the hall of the flat', () => {
    expect(listRoomAreas(createFlat(1).volumes, 1.5)).toHaveLength(9);
  });

  it('finds the same rooms after a trip through float32 far from the origin', () => {
    const expectedAreas = listRoomAreas(createOffice(2).volumes, 1.5);
    expect(listRoomAreas(createOfficeFar32(2).volumes, 1.5)).toEqual(
      expectedAreas.map((area) => expect.closeTo(area, 1)),
    );
  });

  it('places the label beside a bed rather than on it', () => {
    const bed = createTestVolume({
      componentType: 'furniture-bed',
      position: [1.8, 0.8, 0],
      size: [1.6, 2.1, 0.9],
    });
    expect(findRooms(evaluateOption([...createRoomWalls(), bed]), 1.2)[0].labelPoint[0]).toBeLessThan(1.2);
  });

  it('places the label of a room around a core outside that core', () => {
    const core = createTestVolume({ position: [1.2, 0.9, 0], size: [1.6, 1.2, 2.7] });
    const [
      {
        labelPoint: [x, y],
        outer,
        holes,
      },
    ] = findRooms(evaluateOption([...createRoomWalls(), core]), 1.2);
    expect([outer, ...holes].map((ring) => isPointInRing([x, y], ring))).toEqual([true, false]);
  });
});

describe('room names', () => {
  const study: RoomName = { id: 'study', name: 'Study', point: [1, 1, 1.2] };
  const store: RoomName = { id: 'store', name: 'Store', point: [3, 1, 1.2] };

  function listNames(volumes, height, roomNames) {
    return findRooms(evaluateOption(volumes), height, roomNames).map(getRoomName);
  }

  it('names the room that encloses each point', () => {
    expect(listNames([...createRoomWalls(), createPartition()], 1.2, [store, study])).toEqual([
      'Study',
      'Store',
    ]);
  });

  it('keeps a name when the plane moves below a table in the same room', () => {
    const table = createTestVolume({
      componentType: 'furniture-table',
      position: [0.5, 0.5, 0],
      size: [1.6, 0.9, 0.75],
    });
    expect(listNames([...createRoomWalls(), table], 0.3, [study])).toEqual(['Study']);
  });

  it('does not name the room on the storey above', () => {
    const slab = createTestVolume({ kind: 'slab', position: [0, 0, 2.7], size: [4, 3, 0.3] });
    expect(listNames([...createRoomWalls(), slab, ...createRoomWalls(3)], 4.2, [study])).toEqual([null]);
  });

  it('joins the names of rooms whose wall is removed', () => {
    expect(listNames(createRoomWalls(), 1.2, [study, store])).toEqual(['Study + Store']);
  });

  it('replaces only the names of the renamed room', () => {
    const shed: RoomName = { id: 'shed', name: 'Shed', point: [20, 20, 1.2] };
    const [room] = findRooms(evaluateOption(createRoomWalls()), 1.2, [study, store, shed]);
    expect(renameRoom([study, store, shed], room, 'Studio', 'unused')).toEqual([
      shed,
      { id: 'study', name: 'Studio', point: room.labelPoint },
    ]);
  });
});
