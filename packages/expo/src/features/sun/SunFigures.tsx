import { sunPosition, toTimeMs, type SunDay } from '@basswood/core/sun';
import { formatNumber } from '@basswood/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '~/components/Icon';
import { Text } from '~/components/Text';
import { formatSiteTime } from './format';
import { useSunState } from './hooks';

function Figure({ icon, label, value }: { icon: IconName; label: string; value: string }): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      className="min-w-[50%] flex-row items-center gap-2.5"
    >
      <Icon name={icon} tone="muted" />
      <View>
        <Text variant="caption">{label}</Text>
        <Text variant="heading">{value}</Text>
      </View>
    </View>
  );
}

function PositionFigures({ day: { site, date } }: { day: SunDay }): ReactElement {
  const minutes = useSunState((state) => state.minutes);
  const { altitude, azimuth } = sunPosition(site.origin, new Date(toTimeMs({ date, minutes }, site.zone)));
  return (
    <>
      <Figure icon="angle-acute" label="Altitude" value={`${formatNumber(altitude, 1)}°`} />
      <Figure icon="compass-outline" label="Azimuth" value={`${formatNumber(azimuth, 1)}°`} />
    </>
  );
}

export function SunFigures({ day }: { day: SunDay }): ReactElement {
  const { sunriseMs, sunsetMs } = day;
  const hasDaylight = day.daylight.length > 0;
  return (
    <View className="flex-row flex-wrap gap-y-2">
      <PositionFigures day={day} />
      {sunriseMs !== null && (
        <Figure icon="weather-sunset-up" label="Sunrise" value={formatSiteTime(day, sunriseMs)} />
      )}
      {sunsetMs !== null && (
        <Figure icon="weather-sunset-down" label="Sunset" value={formatSiteTime(day, sunsetMs)} />
      )}
      {sunriseMs === null && sunsetMs === null && (
        <Figure
          icon={hasDaylight ? 'white-balance-sunny' : 'weather-night'}
          label={hasDaylight ? 'Midnight sun' : 'Polar night'}
          value={hasDaylight ? 'The sun is up all day' : 'The sun is down all day'}
        />
      )}
    </View>
  );
}
