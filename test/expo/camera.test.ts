import { createViewProjection, DEFAULT_POSE, fitPose, getGridStep, zoomPose } from '@basswood/core/camera';
import { listBoundsCorners, offsetPoint } from '@basswood/core/math';
import { Vector3 } from 'three';
import { describe, expect, it } from 'vitest';
import { createCameraUpdater } from '~/three/camera/render-camera';

const SIZE = { width: 390, height: 844 };
const SHEET_INSETS = { top: 56, right: 0, bottom: 422 };

function matchScreenPoint({ x, y }) {
  return { x: expect.closeTo(x, 4), y: expect.closeTo(y, 4) };
}

describe.each([
  ['perspective', DEFAULT_POSE],
  ['plan', { ...DEFAULT_POSE, elevation: Math.PI / 2, isOrthographic: true }],
])('a %s view above a sheet', (_name, pose) => {
  const view = createViewProjection(pose, SIZE, SHEET_INSETS);
  const point = [3, -4, 5];

  it('projects a point where three draws it', () => {
    const { x, y } = new Vector3(...point).project(createCameraUpdater()(view, null));
    const drawnPoint = { x: ((x + 1) / 2) * SIZE.width, y: ((1 - y) / 2) * SIZE.height };
    expect(view.projectPoint(point)).toEqual(matchScreenPoint(drawnPoint));
  });

  it('casts a ray that projects back to its screen point', () => {
    const { origin, direction } = view.getRay({ x: 40, y: 300 });
    expect(view.projectPoint(offsetPoint(origin, direction, 25))).toEqual(
      matchScreenPoint({ x: 40, y: 300 }),
    );
  });

  it('keeps the pivot of a zoom under the pointer', () => {
    const zoomedView = createViewProjection(zoomPose(pose, point, 0.4), SIZE, SHEET_INSETS);
    expect(zoomedView.projectPoint(point)).toEqual(matchScreenPoint(view.projectPoint(point)));
  });

  it('fits a model into the uncovered part of the pane', () => {
    const bounds = { min: [1200, 900, 0], max: [1260, 930, 140] };
    const fittedView = createViewProjection(fitPose(pose, bounds), SIZE, SHEET_INSETS);
    const corners = listBoundsCorners(bounds).map(fittedView.projectPoint);
    expect(corners.filter(({ x, y }) => x < 0 || x > 390 || y < 56 || y > 422)).toEqual([]);
  });
});

it('coarsens the grid as the camera moves away', () => {
  expect([0, 8, 48, 400].map((distance) => getGridStep({ ...DEFAULT_POSE, distance }, 'm'))).toEqual([
    0.05, 0.1, 1, 5,
  ]);
});
