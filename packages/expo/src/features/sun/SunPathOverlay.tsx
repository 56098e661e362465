import type { ScreenPoint } from '@basswood/core/camera';
import type { Vec3 } from '@basswood/core/math';
import {
  formatClockMinutes,
  getDomePoint,
  getSunPathPoint,
  listRoundTimes,
  listSunPaths,
  toClockTime,
  type StudyRegion,
  type SunDay,
} from '@basswood/core/sun';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '~/components/Icon';
import { Pill } from '~/components/Pill';
import { RaisedFrame } from '~/components/RaisedFrame';
import { Text } from '~/components/Text';
import { useEditorState, useSession } from '~/features/editor/session/hooks';
import { usePane } from '~/features/editor/viewport/use-pane';
import { WorldAnchor } from '~/features/editor/viewport/WorldAnchor';
import { WorldHandle } from '~/features/editor/viewport/WorldHandle';
import type { LabelBox } from '~/features/section/label-layout';
import { useVisibleLabels } from '~/features/section/use-visible-labels';
import { formatSiteTime } from './format';
import { useSunState } from './hooks';
import { commitSunSetting, previewMinutes } from './sun-actions';

// In layout points. Each box is centered on the path, and reaches as far as its offset label does.
const SUN_BOX = { width: 52, height: 110 };
const HORIZON_LABEL = { width: 64, height: 104, offset: { x: 0, y: 32 } };
const HOUR_LABEL = { width: 56, height: 62, offset: { x: 0, y: -20 } };

interface SunPathProps {
  day: SunDay;
  region: StudyRegion;
}

interface PathLabel extends LabelBox {
  offset: ScreenPoint;
  caption?: string;
  text: string;
}

/** In order of importance. */
function listPathLabels({ day, region }: SunPathProps): PathLabel[] {
  const describeTime = (timeMs: number) => ({
    ...getSunPathPoint(day, region, timeMs),
    text: formatSiteTime(day, timeMs),
  });
  const horizonLabels = Object.entries({ Sunrise: day.sunriseMs, Sunset: day.sunsetMs }).flatMap(
    ([caption, timeMs]) => (timeMs === null ? [] : { ...HORIZON_LABEL, ...describeTime(timeMs), caption }),
  );
  const hourLabels = day.daylight
    .flatMap((interval) => listRoundTimes(day, interval, 120))
    .map((timeMs) => ({ ...HOUR_LABEL, ...describeTime(timeMs) }));
  return [...horizonLabels, ...hourLabels];
}

const PathLabelView = memo(function PathLabelView({ label }: { label: PathLabel }): ReactElement {
  return (
    <WorldAnchor point={label.point} offset={label.offset}>
      <View
        aria-hidden
        pointerEvents="none"
        className="items-center rounded-field border border-hairline bg-card px-2 py-0.5"
      >
        {label.caption !== undefined && <Text variant="caption">{label.caption}</Text>}
        <Text variant="caption" weight="heavy" tone="ink">
          {label.text}
        </Text>
      </View>
    </WorldAnchor>
  );
});

function SunHandle({ day, region, point }: SunPathProps & { point: Vec3 }): ReactElement {
  const session = useSession();
  const pane = usePane();
  const timeText = useSunState((state) => formatClockMinutes(state.minutes));
  // The ends of a path are on the horizon, where the handle would vanish under the finger.
  const stops = useMemo(() => listSunPaths(day, region).flatMap((path) => path.slice(1, -1)), [day, region]);

  function moveToNearestStop(target: ScreenPoint): void {
    const view = pane.getView();
    const distances = stops.map((stop) => {
      const projected = view.projectPoint(stop.point);
      return projected ? Math.hypot(projected.x - target.x, projected.y - target.y) : Infinity;
    });
    const nearest = stops[distances.indexOf(Math.min(...distances))];
    if (nearest) previewMinutes(session, toClockTime(nearest.timeMs, day.site.zone).minutes);
  }

  return (
    <>
      <WorldAnchor point={point} offset={{ x: 0, y: -40 }}>
        <View aria-hidden pointerEvents="none">
          <Pill label={timeText} fill="ink" />
        </View>
      </WorldAnchor>
      <WorldHandle
        point={point}
        onDrag={(_ray, screenPoint) => moveToNearestStop(screenPoint)}
        onRelease={() => commitSunSetting(session)}
      >
        <RaisedFrame
          accessible
          role="img"
          aria-label={`Sun at ${timeText}`}
          className="h-touch w-touch rounded-full"
        >
          <View className="flex-1 items-center justify-center rounded-full bg-amber">
            <Icon name="white-balance-sunny" size={24} />
          </View>
        </RaisedFrame>
      </WorldHandle>
    </>
  );
}

/** Labels the sun's path, and lets the sun be dragged along it. */
export function SunPathOverlay({ day, region }: SunPathProps): ReactElement {
  const direction = useEditorState((state) => state.sunDirection);
  const labels = useMemo(() => listPathLabels({ day, region }), [day, region]);
  const sunBoxes =
    direction && direction[2] > 0 ? [{ ...SUN_BOX, point: getDomePoint(region, direction) }] : [];
  const visibleIndices = useVisibleLabels([...sunBoxes, ...labels]);
  return (
    <>
      {labels.map(
        (label, index) =>
          visibleIndices.includes(sunBoxes.length + index) && <PathLabelView key={index} label={label} />,
      )}
      {sunBoxes.length > 0 && <SunHandle day={day} region={region} point={sunBoxes[0].point} />}
    </>
  );
}
