import type { Range } from '@basswood/core/records';
import { formatClockMinutes, MINUTES_PER_DAY, toClockTime, type SunDay } from '@basswood/core/sun';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '~/components/IconButton';
import { Pill } from '~/components/Pill';
import { Slider } from '~/components/Slider';
import { Text } from '~/components/Text';
import { useEditorState, useSession } from '~/features/editor/session/hooks';
import { useSunState } from './hooks';
import { commitSunSetting, previewMinutes } from './sun-actions';
import { getSunStore, isSunBelowHorizon } from './sun-store';
import { usePlayback } from './use-playback';

const STEP_MINUTES = 5;
const KEY_STEP_MINUTES = 15;
const WHOLE_DAY: Range = { min: 0, max: MINUTES_PER_DAY - 1 };
const HOUR_LABELS = ['00', '06', '12', '18', '24'];

/** Returns the clock minutes of the day's longest interval of daylight, or null in polar night. */
function getDaylightRange({ daylight, site, endMs }: SunDay): Range | null {
  if (daylight.length === 0) return null;
  const longest = daylight.reduce((a, b) => (a.endMs - a.startMs >= b.endMs - b.startMs ? a : b));
  const min = toClockTime(longest.startMs, site.zone).minutes;
  const max = toClockTime(longest.endMs, site.zone).minutes;
  return { min, max: longest.endMs === endMs || max < min ? WHOLE_DAY.max : max };
}

export function TimeControls({ day }: { day: SunDay }): ReactElement {
  const session = useSession();
  const minutes = useSunState((state) => state.minutes);
  const isPlaying = useSunState((state) => state.isPlaying);
  const isBelowHorizon = useEditorState(isSunBelowHorizon);
  const daylightRange = useMemo(() => getDaylightRange(day), [day]);
  usePlayback(daylightRange ?? WHOLE_DAY);

  return (
    <View>
      <View className="min-h-7 flex-row items-center gap-2">
        <Text variant="label" className="grow">
          Time
        </Text>
        {isBelowHorizon && <Pill label="Sun below horizon" icon="weather-night" fill="ink" />}
        <Text variant="heading" className="min-w-12 text-right">
          {formatClockMinutes(minutes)}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play through the day'}
          onPress={() => getSunStore(session).setState({ isPlaying: !isPlaying })}
        />
        <View className="flex-1">
          <Slider
            label="Time"
            {...WHOLE_DAY}
            step={STEP_MINUTES}
            keyStep={KEY_STEP_MINUTES}
            value={minutes}
            valueText={formatClockMinutes(minutes)}
            highlightedRange={daylightRange}
            onChange={(nextMinutes) => previewMinutes(session, nextMinutes)}
            onRelease={() => commitSunSetting(session)}
            className="web:-outline-offset-8"
          />
          <View aria-hidden pointerEvents="none" className="-mt-2 flex-row justify-between px-1.5">
            {HOUR_LABELS.map((label) => (
              <Text key={label} variant="caption">
                {label}
              </Text>
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}
