import {
  findSiteZone,
  formatDayAndMonth,
  formatUtcOffset,
  getOffsetMinutes,
  listSeasonStarts,
  toClockTime,
  toTimeMs,
  type SunDay,
} from '@basswood/core/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '~/components/Chip';
import { Menu, type MenuItem } from '~/components/Menu';
import { Text } from '~/components/Text';
import { useSession } from '~/features/editor/session/hooks';
import { DateField } from './DateField';
import { FieldButton } from './FieldButton';
import { useSunState } from './hooks';
import { commitSunSetting } from './sun-actions';

const WHOLE_HOUR_OFFSETS = Array.from({ length: 27 }, (_, index) => index - 12);
const FRACTIONAL_HOUR_OFFSETS = [-9.5, -3.5, -2.5, 3.5, 4.5, 5.5, 5.75, 6.5, 8.75, 9.5, 10.5, 12.75, 13.75];
const OFFSETS_MINUTES = [...WHOLE_HOUR_OFFSETS, ...FRACTIONAL_HOUR_OFFSETS]
  .map((hours) => hours * 60)
  .sort((a, b) => a - b);

function TimeZoneField({ day }: { day: SunDay }): ReactElement {
  const session = useSession();
  const fixedOffset = useSunState((state) => state.fixedOffset);
  const { origin, zone } = day.site;
  const offset = useSunState((state) => getOffsetMinutes(toTimeMs(state, zone), zone));
  const siteZone = findSiteZone(origin);

  const items = [null, ...OFFSETS_MINUTES].map((choice, index): MenuItem => ({
    label: choice === null ? 'Local time at the site' : formatUtcOffset(choice),
    detail: choice === null && typeof siteZone === 'string' ? siteZone.replace(/_/g, ' ') : undefined,
    isSelected: choice === fixedOffset,
    hasDividerAbove: index === 1,
    onSelect: () => commitSunSetting(session, { fixedOffset: choice }),
  }));

  return (
    <Menu
      label="Time zone"
      items={items}
      renderTrigger={(openMenu) => (
        <FieldButton
          label="Time zone"
          text={formatUtcOffset(offset)}
          icon="chevron-down"
          onPress={openMenu}
        />
      )}
    />
  );
}

export function DateControls({ day }: { day: SunDay }): ReactElement {
  const session = useSession();
  const setDate = (date: string): void => commitSunSetting(session, { date });
  const presets = listSeasonStarts(Number(day.date.slice(0, 4))).map(({ kind, timeMs }) => ({
    date: toClockTime(timeMs, day.site.zone).date,
    label: kind === 'equinox' ? 'Equinox' : 'Solstice',
  }));

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <View className="flex-1 gap-1.5">
          <Text variant="label">Date</Text>
          <DateField date={day.date} onChange={setDate} />
        </View>
        <View className="min-w-28 gap-1.5">
          <Text variant="label">Time zone</Text>
          <TimeZoneField day={day} />
        </View>
      </View>
      <View className="flex-row gap-1.5">
        {presets.map(({ date, label }) => (
          <Chip
            key={date}
            label={formatDayAndMonth(date)}
            detail={label}
            isSelected={date === day.date}
            onPress={() => setDate(date)}
            className="shrink grow"
          />
        ))}
      </View>
    </View>
  );
}
