import { COLORS, SWATCH_COLORS } from '@basswood/config/tokens';
import { getDefaultDimensions } from '@basswood/core/components';
import { createTransform, toRadians, type Vec2, type Vec3 } from '@basswood/core/math';
import {
  listOptions,
  type ComponentType,
  type Edit,
  type SceneDocument,
  type Volume,
} from '@basswood/core/records';
import { createChildTransform, createTestVolume } from '../../test/support/buildings/builder';
import type { SceneSeed } from '../../test/support/seed-scene';

const WIDTH = 12.6;
const DEPTH = 9.3;
const CEILING_HEIGHT = 2.7;
const SLAB_THICKNESS = 0.3;
const EXTERIOR_THICKNESS = 0.3;
const PARTITION_THICKNESS = 0.12;
const DOOR_HEIGHT = 2.1;
const WINDOW_HEAD_HEIGHT = 2.4;

/** Degrees about Z. An unturned component faces south. */
const FACING_ANGLES = { south: 0, east: 90, north: 180, west: 270 };

/** The thickness lies to the left of the line from `start` to `end`. */
function createWall(id: string, start: Vec2, end: Vec2, thickness = PARTITION_THICKNESS): Volume {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  return createTestVolume({
    id,
    kind: 'wall',
    position: [...start, 0],
    angle: Math.atan2(deltaY, deltaX),
    size: [Math.hypot(deltaX, deltaY), thickness, CEILING_HEIGHT],
  });
}

function createWindow(host: Volume, distance: number, width: number, sillHeight: number): Volume {
  return createTestVolume({
    id: `${host.id}-window-${Math.round(distance)}`,
    componentType: 'window',
    position: [distance, 0, sillHeight],
    size: [width, host.dims.y, WINDOW_HEAD_HEIGHT - sillHeight],
    gluedTo: [host.id],
    glueFace: 'y-',
  });
}

/** The door opens to the side of `glueFace`. */
function createDoor(host: Volume, distance: number, width: number, glueFace: 'y-' | 'y+'): Volume {
  return createTestVolume({
    id: `${host.id}-door-${Math.round(distance)}`,
    componentType: 'door',
    transform:
      glueFace === 'y-'
        ? createTransform([distance, 0, 0])
        : createTransform([distance + width, host.dims.y, 0], Math.PI),
    size: [width, host.dims.y, DOOR_HEIGHT],
    gluedTo: [host.id],
    glueFace,
  });
}

const floor = createTestVolume({
  id: 'floor',
  name: 'Floor',
  kind: 'slab',
  position: [0, 0, -SLAB_THICKNESS],
  size: [WIDTH, DEPTH, SLAB_THICKNESS],
  programType: 'Residential',
  color: COLORS.wood,
});

function placeComponent(
  componentType: ComponentType,
  center: Vec2,
  facing: keyof typeof FACING_ANGLES,
  fields: { size?: Vec3; color?: string; name?: string } = {},
): Volume {
  const { x, y, z } = getDefaultDimensions(componentType);
  const size = fields.size ?? [x, y, z];
  const centerTransform = createTransform([...center, SLAB_THICKNESS], toRadians(FACING_ANGLES[facing]));
  return createTestVolume({
    ...fields,
    id: `${componentType}-${center.join('-').replaceAll('.', '_')}`,
    componentType,
    transform: createChildTransform(centerTransform, [-size[0] / 2, -size[1] / 2, 0]),
    size,
    gluedTo: [floor.id],
    glueFace: 'z+',
  });
}

const southWall = createWall('south-wall', [0, 0], [WIDTH, 0], EXTERIOR_THICKNESS);
const eastWall = createWall('east-wall', [WIDTH, 0], [WIDTH, DEPTH], EXTERIOR_THICKNESS);
const northWall = createWall('north-wall', [WIDTH, DEPTH], [0, DEPTH], EXTERIOR_THICKNESS);
const westWall = createWall('west-wall', [0, DEPTH], [0, 0], EXTERIOR_THICKNESS);
const hallWall = createWall('hall-wall', [4, 5], [12.3, 5]);
const bathWall = createWall('bath-wall', [9.52, 5.12], [9.52, 9]);
const kitchenWall = createWall('kitchen-wall', [0.3, 5], [4, 5]);

const STRUCTURE: Volume[] = [
  floor,
  createTestVolume({
    id: 'ceiling',
    name: 'Ceiling',
    kind: 'slab',
    position: [0, 0, CEILING_HEIGHT],
    size: [WIDTH, DEPTH, SLAB_THICKNESS],
  }),
  createTestVolume({
    id: 'stairwell',
    name: 'Stairwell',
    csgOp: 'subtract',
    position: [4.12, 8.1, 0],
    size: [3.1, 0.9, SLAB_THICKNESS],
    gluedTo: ['ceiling'],
    glueFace: 'z+',
  }),
  southWall,
  eastWall,
  northWall,
  westWall,
  hallWall,
  bathWall,
  createWall('bedroom-wall', [8.12, 0.3], [8.12, 5]),
  createWall('stair-wall', [4.12, 5.12], [4.12, 9]),
  createWindow(southWall, 1, 1.9, 0.6),
  createWindow(southWall, 4.1, 2.6, 0.6),
  createWindow(southWall, 8.7, 1.9, 0.6),
  createWindow(eastWall, 6.4, 0.9, 1.1),
  createWindow(northWall, 9.5, 1.6, 1),
  createWindow(westWall, 1.9, 1.6, 1),
  createWindow(westWall, 5.7, 1.9, 0.6),
  createDoor(northWall, 3.35, 1, 'y+'),
  createDoor(hallWall, 0.4, 1.4, 'y-'),
  createDoor(hallWall, 4.25, 0.9, 'y-'),
  createDoor(bathWall, 0.3, 0.8, 'y-'),
  placeComponent('stair', [6.04, 8.55], 'east', { size: [0.9, 3.84, CEILING_HEIGHT + SLAB_THICKNESS] }),
];

const FURNITURE: Volume[] = [
  placeComponent('furniture', [5.95, 2.3], 'south', {
    size: [2.1, 2.6, 0.05],
    color: SWATCH_COLORS.Grey,
    name: 'Rug',
  }),
  placeComponent('furniture-sofa', [7.5, 2.3], 'west', { size: [2.4, 0.9, 0.8], color: SWATCH_COLORS.Mint }),
  placeComponent('furniture-table', [6.1, 2.3], 'west', {
    size: [1.1, 0.6, 0.42],
    color: COLORS.wood,
    name: 'Coffee table',
  }),
  placeComponent('furniture-cabinet', [7, 4.78], 'south', { size: [1.8, 0.44, 0.7], name: 'Sideboard' }),
  placeComponent('furniture-bed', [11.25, 2.1], 'west', { color: SWATCH_COLORS.Blue }),
  ...[0.95, 3.25].map((y) =>
    placeComponent('furniture-cabinet', [12.1, y], 'west', { size: [0.5, 0.4, 0.5], name: 'Bedside table' }),
  ),
  placeComponent('furniture-cabinet', [11.1, 4.7], 'south', { size: [2.4, 0.6, 2.1], name: 'Wardrobe' }),
  placeComponent('furniture-bath', [10.37, 8.625], 'south'),
  placeComponent('furniture-toilet', [11.78, 8.65], 'south'),
  placeComponent('furniture-counter', [12.05, 6.3], 'west', {
    size: [1.2, 0.5, 0.85],
    color: SWATCH_COLORS.Aqua,
    name: 'Vanity',
  }),
  placeComponent('furniture-counter', [1.8, 8.7], 'south', {
    size: [3, 0.6, 0.9],
    color: SWATCH_COLORS.Lime,
  }),
  placeComponent('furniture-counter', [0.6, 7.2], 'east', { color: SWATCH_COLORS.Lime }),
  placeComponent('furniture-cabinet', [3.65, 8.675], 'south', { size: [0.7, 0.65, 2], name: 'Fridge' }),
  placeComponent('furniture-table', [2.1, 2.4], 'east', { size: [2, 0.95, 0.75] }),
  ...[1.75, 2.4, 3.05].flatMap((y) => [
    placeComponent('furniture-chair', [1.45, y], 'east', { color: SWATCH_COLORS.Salmon }),
    placeComponent('furniture-chair', [2.75, y], 'west', { color: SWATCH_COLORS.Salmon }),
  ]),
];

const CLOSED_KITCHEN: Volume[] = [kitchenWall, createDoor(kitchenWall, 2.6, 0.9, 'y+')];

const OPEN_KITCHEN: Volume[] = [
  placeComponent('furniture-counter', [3, 6], 'north', {
    size: [2, 0.8, 0.9],
    color: SWATCH_COLORS.Lime,
    name: 'Breakfast bar',
  }),
  ...[2.5, 3.3].map((x) =>
    placeComponent('furniture-chair', [x, 5.25], 'north', {
      size: [0.4, 0.4, 1.1],
      color: COLORS.wood,
      name: 'Stool',
    }),
  ),
];

const SHARED_ROOMS: Record<string, Vec2> = { Hall: [6.8, 6.6], Bath: [10.9, 7], Bedroom: [10.2, 2.6] };

function createRoomNamesEdit(optionId: string, rooms: Record<string, Vec2>): Edit {
  const roomNames = Object.entries(rooms).map(([name, [x, y]], index) => ({
    id: `room-${index}`,
    name,
    point: [x, y, 1.2] as Vec3,
  }));
  return { op: 'update', entity: 'option', id: optionId, fields: { roomNames } };
}

function createEdits(document: SceneDocument): Edit[] {
  const [asFound, openKitchen] = listOptions(document);
  return [
    createRoomNamesEdit(asFound.id, { ...SHARED_ROOMS, Living: [4.2, 2.6], Kitchen: [2.2, 7] }),
    createRoomNamesEdit(openKitchen.id, { ...SHARED_ROOMS, 'Living and kitchen': [4.2, 2.6] }),
    {
      op: 'update',
      entity: 'scene',
      fields: { activeOptionId: openKitchen.id, geoOrigin: { lat: 51.5074, lon: -0.1278 } },
    },
    {
      op: 'update',
      entity: 'section',
      fields: { axis: 'z', offset: 1.2, enabled: true, flipped: false, turn: 0 },
    },
    {
      op: 'update',
      entity: 'sunStudy',
      fields: { dateTime: '2027-03-21T14:00:00.000Z', timezoneOffsetMin: 0, timeZone: 'Europe/London' },
    },
  ];
}

/** An interior, which opens cut at plan height. */
export const FURNISHED_FLAT: SceneSeed = {
  name: 'Alder Street flat',
  options: [
    { name: 'As found', volumes: [...STRUCTURE, ...FURNITURE, ...CLOSED_KITCHEN] },
    { name: 'Open kitchen', volumes: [...STRUCTURE, ...FURNITURE, ...OPEN_KITCHEN] },
  ],
  createEdits,
};
