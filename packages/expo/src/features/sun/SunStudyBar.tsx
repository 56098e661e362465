import { SIZES } from '@basswood/config/tokens';
import { formatClockMinutes, formatDayAndMonth } from '@basswood/core/sun';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '~/components/Icon';
import { IconButton } from '~/components/IconButton';
import { Text } from '~/components/Text';
import { useDocument, useEditorState, useSession } from '~/features/editor/session/hooks';
import { useEditorLayout } from '~/features/editor/use-editor-layout';
import { formatShare } from './format';
import { useSunResults, useSunState } from './hooks';
import { HoursLegend, SunStatus } from './Legend';
import { endSunStudy } from './sun-actions';
import { isSunBelowHorizon } from './sun-store';

/** On a phone the bar stands to the right of the compass. */
const COMPASS_CLEARANCE = SIZES.touchTarget + 8;
const MAX_AREA_COUNT = 3;

/** Keeps the shares in view while a volume is edited, when the callouts give way to its dimensions. */
function AreaShares(): ReactNode {
  const optionId = useEditorState((state) => state.optionId);
  const areas = useDocument((document) => document.scene.sunAreas);
  const shares = useSunResults((results) => results.areaShares[optionId]);
  return areas.slice(0, MAX_AREA_COUNT).map(({ id, name }) => (
    <View key={id} className="mx-3 flex-row justify-between gap-3 border-t border-hairline py-1.5">
      <Text variant="label" weight="regular" numberOfLines={1} className="max-w-40">
        {name}
      </Text>
      <Text variant="label" weight="heavy">
        {formatShare(shares?.get(id))}
      </Text>
    </View>
  ));
}

function StudySummary(): ReactElement {
  const session = useSession();
  const { isWide, margins, contentTop } = useEditorLayout();
  const isSunHours = useEditorState((state) => state.isSunHoursVisible);
  const isNight = useEditorState(isSunBelowHorizon) && !isSunHours;
  const dateText = formatDayAndMonth(useSunState((state) => state.date));
  const timeText = useSunState((state) => formatClockMinutes(state.minutes));
  const title = `${dateText} · ${isSunHours ? 'Sun hours' : timeText}`;

  return (
    <View
      className="absolute rounded-card border border-hairline bg-card"
      style={{ top: contentTop, left: margins.left + (isWide ? 0 : COMPASS_CLEARANCE) }}
    >
      <View className="flex-row items-center">
        <Pressable
          role="button"
          aria-label={`Open sun study, ${title}`}
          onPress={() => session.store.setState({ panel: 'sun' })}
          className="min-h-touch grow flex-row items-center gap-2 rounded-card pl-3 active:opacity-60 web:hover:opacity-70"
        >
          <Icon name={isNight ? 'weather-night' : 'white-balance-sunny'} />
          <View>
            <Text variant="label" weight="heavy">
              {title}
            </Text>
            {isNight && <Text variant="caption">Sun below horizon</Text>}
          </View>
        </Pressable>
        <IconButton
          variant="flat"
          icon="close"
          tone="muted"
          label="Turn off the sun"
          onPress={() => endSunStudy(session)}
        />
      </View>
      {isSunHours && (
        <View className="w-60 gap-1 px-3 pb-2.5">
          <HoursLegend />
          <SunStatus caption="Hours of direct sun" />
        </View>
      )}
      <AreaShares />
    </View>
  );
}

/** Stands in for the panel while the study stays on without it. */
export function SunStudyBar(): ReactElement | null {
  const { isWide } = useEditorLayout();
  const isActive = useSunState((state) => state.isActive);
  const hasRoom = useEditorState(
    ({ panel, comparison }) => !comparison && (isWide ? panel !== 'sun' : panel === null),
  );
  return isActive && hasRoom ? <StudySummary /> : null;
}
