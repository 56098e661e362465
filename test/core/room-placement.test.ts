import {
  fitTable,
  followGrips,
  placeAtTable,
  teleportTo,
  toScenePoint,
  turnAboutHead,
} from '@basswood/core/headset';
import { expect, it } from 'vitest';

const HEAD = [0.3, -0.2, 1.7];
const TABLE = fitTable({ min: [100, 200, 0], max: [140, 230, 20] });
const PLACEMENT = placeAtTable(TABLE, HEAD, [1, 0, -0.4]);

function matchPoint(point) {
  return point.map((coordinate) => expect.closeTo(coordinate, 6));
}

it('puts the model in front of and below the head', () => {
  expect(toScenePoint(PLACEMENT, [1.15, -0.2, 1.1])).toEqual(matchPoint([120, 215, 0]));
});

it.each([
  ['one grip moves', [[0, 0, 1]], [[0.2, 0.1, 1.3]]],
  [
    'two grips turn and spread',
    [
      [-0.1, 0.5, 1],
      [0.1, 0.5, 1],
    ],
    [
      [0, 0.2, 1],
      [0.1, 0.7, 1],
    ],
  ],
])('keeps each hand on its scene point when %s', (_name, previousGrips, grips) => {
  const placement = followGrips(PLACEMENT, previousGrips, grips);
  const expectedPoints = previousGrips.map((grip) => matchPoint(toScenePoint(PLACEMENT, grip)));
  expect(grips.map((grip) => toScenePoint(placement, grip))).toEqual(expectedPoints);
});

it('ignores two grips that touch', () => {
  expect(
    followGrips(
      PLACEMENT,
      [
        [0, 0, 1],
        [0.2, 0, 1],
      ],
      [
        [0, 0, 1],
        [0, 0, 1],
      ],
    ),
  ).toBe(PLACEMENT);
});

it('teleports the head to its real height above the target', () => {
  expect(toScenePoint(teleportTo(PLACEMENT, HEAD, [5, 6, 3]), HEAD)).toEqual(matchPoint([5, 6, 4.7]));
});

it('does not move the head in a snap turn', () => {
  expect(toScenePoint(turnAboutHead(PLACEMENT, HEAD, 0.5), HEAD)).toEqual(
    matchPoint(toScenePoint(PLACEMENT, HEAD)),
  );
});
