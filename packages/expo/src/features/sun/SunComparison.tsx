import { formatDayAndMonth, formatDuration, MIN_CHANGE_HOURS, type SunDay } from '@basswood/core/sun';
import { formatArea } from '@basswood/core/units';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SegmentedControl } from '~/components/SegmentedControl';
import { Text } from '~/components/Text';
import { ComparisonTable, type ComparisonRow } from '~/features/compare/ComparisonTable';
import { useDocument, useEditorState, useSession, useUnits } from '~/features/editor/session/hooks';
import { useLayout } from '~/lib/use-layout';
import { getPaneOptionId, type PaneRole } from '~/store/editor-store';
import { DateControls } from './DateControls';
import { toPercent } from './format';
import { useProbeTaps, useSunResults, useSunState } from './hooks';
import { ChangeLegend, HoursLegend, ScaleMenu, SunStatus } from './Legend';
import { MissingOrigin } from './MissingOrigin';
import { getSunStore } from './sun-store';

const VIEW_OPTIONS = [
  { value: 'hours', label: 'Hours' },
  { value: 'change', label: 'Gained and lost' },
] as const;

function usePaneOptionId(role: PaneRole): string {
  return useEditorState((state) => getPaneOptionId(state, role));
}

function ChangeSummary(): ReactElement {
  const units = useUnits();
  const optionId = usePaneOptionId('after');
  const change = useSunResults((results) => results.maps[optionId]?.groundChange);
  const [lostText, gainedText] = [change?.lostArea, change?.gainedArea].map((area) =>
    formatArea(area ?? 0, units),
  );
  return (
    <>
      <ChangeLegend />
      <SunStatus
        caption={`${lostText} of ground loses ${formatDuration(MIN_CHANGE_HOURS)} or more, ${gainedText} gains`}
      />
    </>
  );
}

function MapControls({ day }: { day: SunDay }): ReactElement {
  const sunStore = getSunStore(useSession());
  const view = useSunState((state) => state.comparisonView);
  useProbeTaps(useEditorState((state) => state.panel !== 'map'));
  return (
    <View className="gap-2">
      <SegmentedControl
        label="Sun hours map"
        options={VIEW_OPTIONS}
        value={view}
        onChange={(comparisonView) => sunStore.setState({ comparisonView })}
      />
      {view === 'change' ? (
        <ChangeSummary />
      ) : (
        <>
          <HoursLegend />
          <SunStatus caption={`Direct sun on ${formatDayAndMonth(day.date)}. Pick a point for its hours.`} />
        </>
      )}
    </View>
  );
}

function AreaTable(): ReactElement {
  const areas = useDocument((document) => document.scene.sunAreas);
  const shares = useSunResults((results) => results.areaShares);
  const optionIds = [usePaneOptionId('before'), usePaneOptionId('after')];
  if (areas.length === 0) {
    return <Text tone="muted">Add a sun area in Sun study to compare a garden or a yard here.</Text>;
  }

  const rows = areas.flatMap(({ id, name }): ComparisonRow[] => {
    const [before, after] = optionIds.map((optionId) => shares[optionId]?.get(id));
    if (before === undefined || after === undefined) return [];
    return [{ label: name, before: toPercent(before), after: toPercent(after), barScale: 100 }];
  });
  const thresholdTexts = [...new Set(areas.map((area) => formatDuration(area.thresholdHours)))];
  return (
    <View className="gap-1.5">
      <ComparisonTable label="Sun areas" firstColumnTitle="Sun area" unit="%" rows={rows} />
      <Text variant="caption">
        The share that gets {thresholdTexts.length === 1 ? thresholdTexts[0] : 'its own hours'} of sun or
        more. Indicative.
      </Text>
    </View>
  );
}

/** Compare's figures in its Sun hours mode. */
export function SunComparison(): ReactElement {
  const { isWide, isLandscape } = useLayout();
  const hasAreas = useDocument((document) => document.scene.sunAreas.length > 0);
  const day = useSunState((state) => state.day);
  if (!day) return <MissingOrigin />;

  if (!isWide) {
    return (
      <View className="gap-4">
        <View className={isLandscape ? 'flex-row-reverse gap-8' : 'gap-2.5'}>
          {(hasAreas || isLandscape) && (
            <View className={clsx(isLandscape && 'flex-1')}>
              <AreaTable />
            </View>
          )}
          <View className={clsx(isLandscape && 'flex-1')}>
            <MapControls day={day} />
          </View>
        </View>
        <DateControls day={day} />
        <ScaleMenu />
      </View>
    );
  }
  return (
    <View className="flex-row gap-14">
      <View className="w-80 gap-3">
        <MapControls day={day} />
        <DateControls day={day} />
      </View>
      <View className="flex-1 gap-2">
        <View className="flex-row items-center justify-between">
          <Text variant="heading" role="heading" aria-level={2}>
            Sun areas
          </Text>
          <ScaleMenu />
        </View>
        <AreaTable />
      </View>
    </View>
  );
}
