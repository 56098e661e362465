import { COLORS } from '@basswood/config/tokens';
import { scaleVector, type Vec3 } from '@basswood/core/math';
import {
  getDomePoint,
  getSunPathPoint,
  listRoundTimes,
  listSunPaths,
  toSunDirection,
  type StudyRegion,
  type SunDay,
} from '@basswood/core/sun';
import { Group } from 'three';
import { shallow } from 'zustand/vanilla/shallow';
import { createCasedLines } from '../cased-lines';
import { disposeObject } from '../dispose-object';
import { createPointMarks } from '../point-marks';
import type { Frame, ViewportLayer } from '../types';
import { createWideLines, listPolylineSegments } from '../wide-lines';

const CIRCLE_STEP_DEGREES = 2;
const TICK_STEP_DEGREES = 10;

export interface SunGuides {
  day: SunDay | null;
  region: StudyRegion | null;
  hasPath: boolean;
}

function listAzimuths(stepDegrees: number): number[] {
  return Array.from({ length: 360 / stepDegrees }, (_, index) => index * stepDegrees);
}

/** Returns the circle of the horizon, with longer ticks at the cardinal points. */
function listHorizonSegments(day: SunDay, region: StudyRegion): number[] {
  const getPoint = (azimuth: number, radiusFraction = 1): Vec3 =>
    getDomePoint(
      region,
      scaleVector(toSunDirection({ azimuth, altitude: 0 }, day.site.northAngle), radiusFraction),
    );
  const circle = listAzimuths(CIRCLE_STEP_DEGREES).map((azimuth) => getPoint(azimuth));
  const ticks = listAzimuths(TICK_STEP_DEGREES).flatMap((azimuth) => [
    ...getPoint(azimuth),
    ...getPoint(azimuth, azimuth % 90 === 0 ? 0.93 : 0.975),
  ]);
  return listPolylineSegments(circle, true).concat(ticks);
}

/** Draws the horizon, the sun's path with a dot for each hour, and the outlines of the sun areas. */
export function createSunGuideLayer(getGuides: () => SunGuides): ViewportLayer {
  const horizon = createWideLines({ color: COLORS.muted, width: 1 });
  const hiddenPath = createWideLines({ color: COLORS.amber, width: 2, depthTest: false });
  const path = createCasedLines({ color: COLORS.amber, width: 3 });
  const hourDots = createPointMarks({ color: COLORS.card, diameter: 9 });
  const horizonDots = createPointMarks({ color: COLORS.amber, diameter: 14, depthTest: false });
  const areaOutlines = createCasedLines({ color: COLORS.card, width: 2.5 });
  const hiddenOutlines = createWideLines({
    color: COLORS.ink,
    width: 1.5,
    dashLength: 4,
    depthTest: false,
    renderOrder: 0,
  });
  const parts = [horizon, hiddenPath, path, hourDots, horizonDots, hiddenOutlines, areaOutlines];
  const object = new Group().add(...parts.map((part) => part.object));
  let previousInputs: unknown[] = [];

  function update({ document, state }: Frame): void {
    const { day, region, hasPath } = getGuides();
    object.visible = day !== null;
    const { sunAreas } = document.scene;
    const inputs = [day, region, hasPath, sunAreas, state.isSunHoursVisible, state.isWalking];
    if (!day || !region || shallow(inputs, previousInputs)) return;
    previousInputs = inputs;

    const pathSegments = (hasPath ? listSunPaths(day, region) : []).flatMap((points) =>
      listPolylineSegments(points.map(({ point }) => point)),
    );
    const toPoints = (timesMs: (number | null)[]): Vec3[] =>
      timesMs.flatMap((timeMs) =>
        hasPath && timeMs !== null ? [getSunPathPoint(day, region, timeMs).point] : [],
      );
    horizon.setSegments(hasPath || state.isSunHoursVisible ? listHorizonSegments(day, region) : []);
    hiddenPath.setSegments(pathSegments);
    path.setSegments(pathSegments);
    hourDots.setPoints(toPoints(day.daylight.flatMap((interval) => listRoundTimes(day, interval, 60))));
    horizonDots.setPoints(toPoints([day.sunriseMs, day.sunsetMs]));
    const areaSegments = sunAreas.flatMap((area) => listPolylineSegments(area.points, true));
    hiddenOutlines.setSegments(state.isWalking ? [] : areaSegments);
    areaOutlines.setSegments(areaSegments);
  }

  return { object, update, dispose: () => disposeObject(object) };
}
