import { getComponentFamily } from '@basswood/core/records';
import { v5 as createNameBasedUuid } from 'uuid';
import type { PullPayload, RevisionObject } from '../revision';
import { addPoint, addProductShape, addSurfaceStyle } from './ifc-geometry';
import { encodeReal, encodeText, writeStepFile, type AddEntity, type StepValue } from './step';

const GUID_DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz_$';
const GUID_LENGTH = 22;

/** In IFC4. Trailing attributes that are not given are written as unset. */
const ATTRIBUTE_COUNTS = {
  IfcProject: 9,
  IfcSite: 14,
  IfcBuilding: 12,
  IfcBuildingStorey: 10,
  IfcRelAggregates: 6,
  IfcRelContainedInSpatialStructure: 6,
  IfcBuildingElementProxy: 9,
  IfcWall: 9,
  IfcSlab: 9,
  IfcDoor: 13,
  IfcWindow: 13,
  IfcStair: 9,
  IfcColumn: 9,
  IfcFurniture: 9,
};
type RootedType = keyof typeof ATTRIBUTE_COUNTS;

const ELEMENT_TYPES: Partial<Record<string, RootedType>> = {
  wall: 'IfcWall',
  slab: 'IfcSlab',
  door: 'IfcDoor',
  window: 'IfcWindow',
  stair: 'IfcStair',
  column: 'IfcColumn',
  furniture: 'IfcFurniture',
};

/** Adds a subtype of IfcRoot. `key` identifies it within the scene, and `attributes` follow IfcRoot's four. */
type AddRooted = (type: RootedType, key: string, name: string | null, attributes: StepValue[]) => string;

/** The same `key` gives the same id in every revision, so that Docs can compare versions. */
function createGlobalId(key: string): string {
  const value = BigInt(`0x${createNameBasedUuid(key, createNameBasedUuid.URL).replaceAll('-', '')}`);
  const digits = Array.from(
    { length: GUID_LENGTH },
    (_, index) => GUID_DIGITS[Number((value >> BigInt(6 * index)) & 63n)],
  );
  return digits.reverse().join('');
}

function getElementType({ kind, componentType }: RevisionObject): RootedType {
  return ELEMENT_TYPES[componentType ? getComponentFamily(componentType) : kind] ?? 'IfcBuildingElementProxy';
}

/** Adds a site, a building and a storey under `project`, and returns the storey. */
function addSpatialStructure(addRooted: AddRooted, project: string, addPlacement: () => string): string {
  let parent = project;
  for (const [type, name] of [
    ['IfcSite', 'Site'],
    ['IfcBuilding', 'Building'],
    ['IfcBuildingStorey', 'Ground'],
  ] as const) {
    const child = addRooted(type, type, name, [null, addPlacement(), null, null, '.ELEMENT.']);
    addRooted('IfcRelAggregates', `${type}/parent`, null, [parent, [child]]);
    parent = child;
  }
  return parent;
}

function addModel(addEntity: AddEntity, { sceneId, number, optionName, objects }: PullPayload): void {
  const addRooted: AddRooted = (type, key, name, attributes) => {
    const values = [
      encodeText(createGlobalId(`${sceneId}/${key}`)),
      null,
      name && encodeText(name),
      null,
      ...attributes,
    ];
    return addEntity(
      type,
      Array.from({ length: ATTRIBUTE_COUNTS[type] }, (_, index) => values[index] ?? null),
    );
  };
  const worldAxes = addEntity('IfcAxis2Placement3D', [addPoint(addEntity, [0, 0, 0]), null, null]);
  const addPlacement = () => addEntity('IfcLocalPlacement', [null, worldAxes]);
  const context = addEntity('IfcGeometricRepresentationContext', [
    null,
    encodeText('Model'),
    '3',
    encodeReal(1e-5),
    worldAxes,
    null,
  ]);
  const units = addEntity('IfcUnitAssignment', [
    [addEntity('IfcSIUnit', ['*', '.LENGTHUNIT.', null, '.METRE.'])],
  ]);
  const project = addRooted('IfcProject', 'IfcProject', optionName, [null, null, null, [context], units]);
  const storey = addSpatialStructure(addRooted, project, addPlacement);

  const colors = [...new Set(objects.map(({ color }) => color))];
  const styles = new Map(colors.map((color) => [color, addSurfaceStyle(addEntity, color)]));
  const elements = objects.map((object) =>
    addRooted(getElementType(object), object.id, object.name, [
      object.programType ? encodeText(object.programType) : null,
      addPlacement(),
      addProductShape(addEntity, object, context, styles.get(object.color)!),
      encodeText(`basswood:${number}:${object.id}`),
    ]),
  );
  if (elements.length > 0)
    addRooted('IfcRelContainedInSpatialStructure', 'IfcBuildingStorey/elements', null, [elements, storey]);
}

/** Returns an IFC4 file, in metres, with one element for each object. Its Tag names the source volume. */
export function writeIfc(payload: PullPayload, timestamp: Date): string {
  return writeStepFile(`${payload.optionName}, rev ${payload.number}`, timestamp, (addEntity) =>
    addModel(addEntity, payload),
  );
}
