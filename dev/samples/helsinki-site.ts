import { getOrigin, type Vec3 } from '@basswood/core/math';
import { listOptions, type Edit, type SceneDocument, type Volume } from '@basswood/core/records';
import { listContextVolumes } from '@basswood/core/site';
import { createSunStudyFields, findSiteZone } from '@basswood/core/sun';
import { createRectangle, createTestVolume } from '../../test/support/buildings';
import type { SceneSeed } from '../../test/support/seed-scene';

/** The square between Helsinki's railway station and its National Theatre. */
const ORIGIN = { lat: 60.17155, lon: 24.9439 };
/** Every option demolishes the kiosks on the square. */
const KIOSK_SEARCH_RADIUS = 90;
const MAX_KIOSK_WIDTH = 6;
const TARGET_AREAS: Record<string, number> = {
  Residential: 7000,
  Office: 4000,
  Retail: 2200,
  Amenity: 400,
  Core: 1200,
};

function createMass(name: string, programType: string, position: Vec3, size: Vec3, floorHeight = 3): Volume {
  const id = `site-${name.toLowerCase().replaceAll(' ', '-')}`;
  return createTestVolume({ id, name, programType, position, size, floorHeight });
}

function createCut(name: string, position: Vec3, size: Vec3): Volume {
  return createTestVolume({ id: `site-${name.toLowerCase()}`, name, csgOp: 'subtract', position, size });
}

const PODIUM_HEIGHT = 12;
const PODIUM = [
  createMass('Shops', 'Retail', [-32, -26, 0], [64, 46, 4], 4),
  createMass('Offices', 'Office', [-32, -26, 4], [64, 46, 8], 4),
  createCut('Courtyard', [-12, -14, 0], [30, 16, PODIUM_HEIGHT]),
  createCut('Passage', [-4, -26, 0], [12, 12, 4]),
];
const PAVILION = createMass('Roof pavilion', 'Amenity', [-32, -26, PODIUM_HEIGHT], [16, 22, 4], 4);

const LONG_WING = [
  createMass('Core', 'Core', [-32, 10, 0], [8, 10, 39]),
  createMass('Tower', 'Residential', [-24, 2, PODIUM_HEIGHT], [24, 18, 24]),
  createMass('Wing', 'Residential', [0, 4, PODIUM_HEIGHT], [32, 16, 18]),
  PAVILION,
];

const TALL_TOWER = [
  createMass('Core', 'Core', [-32, 10, 0], [8, 10, 57]),
  createMass('Tower', 'Residential', [-24, 2, PODIUM_HEIGHT], [24, 18, 42]),
  createMass('Wing', 'Residential', [18, -26, PODIUM_HEIGHT], [14, 28, 9]),
  createCut('Terrace', [14, 2, 4], [18, 18, 8]),
  PAVILION,
];

const TERRACES = [
  createMass('Core', 'Core', [-32, -26, 0], [8, 12, 45]),
  createMass('Tower', 'Residential', [-24, -26, PODIUM_HEIGHT], [20, 12, 30]),
  createMass('Middle terrace', 'Residential', [-4, -26, PODIUM_HEIGHT], [18, 12, 18]),
  createMass('Low terrace', 'Residential', [14, -26, PODIUM_HEIGHT], [18, 12, 12]),
  createMass('Wing', 'Residential', [-32, -14, PODIUM_HEIGHT], [20, 16, 21]),
  createCut('Terrace', [-12, 2, 4], [44, 18, 8]),
  createMass('Roof pavilion', 'Amenity', [18, -14, PODIUM_HEIGHT], [14, 16, 4], 4),
];

function createSiteEdits(document: SceneDocument): Edit[] {
  const demolishedIds = listContextVolumes(document)
    .filter(
      ({ dims, transform }) =>
        dims.x < MAX_KIOSK_WIDTH && Math.hypot(...getOrigin(transform)) < KIOSK_SEARCH_RADIUS,
    )
    .map((volume) => volume.id);
  const yardPoints = createRectangle(-20, 28, 44, 18).map(([x, y]): Vec3 => [x, y, 0]);
  const sceneFields = {
    programTypes: document.scene.programTypes.map((type) => ({
      ...type,
      targetArea: TARGET_AREAS[type.key] ?? null,
    })),
    siteOutline: createRectangle(-42, -38, 88, 62),
    sunAreas: [{ id: 'theatre-yard', name: 'Theatre yard', points: yardPoints, thresholdHours: 2 }],
  };
  const sunFields = createSunStudyFields({ date: '2027-03-20', minutes: 13.5 * 60 }, findSiteZone(ORIGIN));
  return [
    { op: 'update', entity: 'scene', fields: sceneFields },
    { op: 'update', entity: 'sunStudy', fields: sunFields },
    ...listOptions(document).map(({ id }): Edit => ({
      op: 'update',
      entity: 'option',
      id,
      fields: { demolishedIds },
    })),
  ];
}

export const HELSINKI_SITE = {
  name: 'Linden Yard',
  options: [
    { name: 'A · Long wing', volumes: [...PODIUM, ...LONG_WING] },
    { name: 'B · Tall tower', volumes: [...PODIUM, ...TALL_TOWER] },
    { name: 'C · Terraces', volumes: [...PODIUM, ...TERRACES] },
  ],
  mapContext: { origin: ORIGIN, radius: 300 },
  createEdits: createSiteEdits,
} satisfies SceneSeed;
