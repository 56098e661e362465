import { crossVectors } from '@basswood/core/math';
import type { PayloadLoop, PayloadMesh, PayloadPrism, RevisionObject } from '../revision';
import { listPoints } from '../revision/shapes/triangles';
import { parseRgb } from '../thumbnail/raster';
import { encodeReal, encodeText, type AddEntity } from './step';

export function addPoint(addEntity: AddEntity, coordinates: number[]): string {
  return addEntity('IfcCartesianPoint', [coordinates.map(encodeReal)]);
}

function addDirection(addEntity: AddEntity, ratios: number[]): string {
  return addEntity('IfcDirection', [ratios.map(encodeReal)]);
}

function addClosedCurve(addEntity: AddEntity, { points }: PayloadLoop): string {
  const corners = Array.from({ length: points.length / 2 }, (_, index) =>
    addPoint(addEntity, points.slice(2 * index, 2 * index + 2)),
  );
  return addEntity('IfcPolyline', [corners.concat(corners[0])]);
}

function addExtrusion(addEntity: AddEntity, { origin, xAxis, yAxis, height, loops }: PayloadPrism): string {
  const [outer, ...holes] = loops.map((loop) => addClosedCurve(addEntity, loop));
  const profile =
    holes.length > 0
      ? addEntity('IfcArbitraryProfileDefWithVoids', ['.AREA.', null, outer, holes])
      : addEntity('IfcArbitraryClosedProfileDef', ['.AREA.', null, outer]);
  const position = addEntity('IfcAxis2Placement3D', [
    addPoint(addEntity, origin),
    addDirection(addEntity, crossVectors(xAxis, yAxis)),
    addDirection(addEntity, xAxis),
  ]);
  return addEntity('IfcExtrudedAreaSolid', [
    profile,
    position,
    addDirection(addEntity, [0, 0, 1]),
    encodeReal(height),
  ]);
}

function addFaceSet(addEntity: AddEntity, { vertices, triangles }: PayloadMesh): string {
  const pointList = addEntity('IfcCartesianPointList3D', [
    listPoints(vertices).map((point) => point.map(encodeReal)),
  ]);
  const oneBasedTriangles = listPoints(triangles).map((triangle) =>
    triangle.map((index) => String(index + 1)),
  );
  return addEntity('IfcTriangulatedFaceSet', [pointList, null, null, oneBasedTriangles, null]);
}

export function addSurfaceStyle(addEntity: AddEntity, hexColor: string): string {
  const color = addEntity('IfcColourRgb', [
    null,
    ...parseRgb(hexColor).map((channel) => encodeReal(channel / 255)),
  ]);
  return addEntity('IfcSurfaceStyle', [
    encodeText(hexColor),
    '.BOTH.',
    [addEntity('IfcSurfaceStyleShading', [color, null])],
  ]);
}

/** `context` and `style` are entity references. */
export function addProductShape(
  addEntity: AddEntity,
  object: RevisionObject,
  context: string,
  style: string,
): string {
  const item = object.prism ? addExtrusion(addEntity, object.prism) : addFaceSet(addEntity, object);
  addEntity('IfcStyledItem', [item, [style], null]);
  const type = encodeText(object.prism ? 'SweptSolid' : 'Tessellation');
  const representation = addEntity('IfcShapeRepresentation', [context, encodeText('Body'), type, [item]]);
  return addEntity('IfcProductDefinitionShape', [null, null, [representation]]);
}
