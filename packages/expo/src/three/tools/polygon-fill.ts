import { crossVectors, subtractVectors, addVectors, type Vec3 } from '@basswood/core/math';
import {
  BufferGeometry,
  DoubleSide,
  Float32BufferAttribute,
  Mesh,
  MeshBasicMaterial,
  ShapeUtils,
  Vector2,
  type MeshBasicMaterialParameters,
} from 'three';
import { RENDER_ORDER } from './render-order';

export interface PolygonFill {
  object: Mesh;
  setPolygons(polygons: readonly (readonly Vec3[])[]): void;
}

/** Returns nine coordinates per triangle of a flat polygon, which may be concave. */
function triangulatePolygon(corners: readonly Vec3[]): number[] {
  const offsets = corners.map((corner) => subtractVectors(corner, corners[0]));
  const normalSizes = offsets
    .slice(1)
    .map((offset, index) => crossVectors(offsets[index], offset))
    .reduce(addVectors)
    .map(Math.abs);
  const flatAxis = normalSizes.indexOf(Math.max(...normalSizes));
  const contour = corners.map(
    (corner) => new Vector2(corner[(flatAxis + 1) % 3], corner[(flatAxis + 2) % 3]),
  );
  return ShapeUtils.triangulateShape(contour, []).flatMap((triangle) =>
    triangle.flatMap((index) => corners[index]),
  );
}

/** Creates translucent polygons that draw on top of a face in the same plane. */
export function createPolygonFill(parameters: MeshBasicMaterialParameters): PolygonFill {
  const material = new MeshBasicMaterial({
    side: DoubleSide,
    forceSinglePass: true,
    transparent: true,
    depthWrite: false,
    polygonOffset: true,
    polygonOffsetFactor: -1,
    polygonOffsetUnits: -2,
    ...parameters,
  });
  const object = new Mesh(new BufferGeometry(), material);
  object.visible = false;
  object.frustumCulled = false;
  object.renderOrder = RENDER_ORDER.fill;

  function setPolygons(polygons: readonly (readonly Vec3[])[]): void {
    if (polygons.length === 0 && !object.visible) return;
    object.geometry.dispose();
    object.geometry = new BufferGeometry().setAttribute(
      'position',
      new Float32BufferAttribute(polygons.flatMap(triangulatePolygon), 3),
    );
    object.visible = polygons.length > 0;
  }

  return { object, setPolygons };
}
