import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '~/components/IconButton';
import { Pill } from '~/components/Pill';
import { useEditorState } from '~/features/editor/session/hooks';
import { SunComparison } from '~/features/sun/SunComparison';
import { useLayout } from '~/lib/use-layout';
import { AreaHeadline, SolidChangeBadges, SolidChangeLines } from './ChangeSummary';
import { FigureTabs } from './FigureTabs';
import { useFiguresWidth } from './use-figures-width';

/** Parts of a phone's height. */
const TABS_HEIGHT_RATIOS = { portrait: 0.31, landscape: 0.28 };
const SUN_HEIGHT_RATIOS = { portrait: 0.26, landscape: 0.32 };
/** A narrower footer has room for the table only. */
const MIN_WIDTH_WITH_SUMMARY = 960;

function WideFigures({ isSunHours }: { isSunHours: boolean }): ReactElement {
  const hasSummary = useFiguresWidth() >= MIN_WIDTH_WITH_SUMMARY;
  return (
    <View className="h-[292px]">
      <View pointerEvents="none" className="absolute inset-x-0 -top-12 items-center">
        <Pill label="Cameras linked" icon="link-variant" fill="card" />
      </View>
      {isSunHours ? (
        <ScrollView contentContainerClassName="px-10 pb-2 pt-4">
          <SunComparison />
        </ScrollView>
      ) : (
        <View className="flex-1 flex-row gap-9 pl-10 pr-gutter pt-3">
          {hasSummary && (
            <View className="w-[300px] justify-between pb-[29px] pt-3">
              <AreaHeadline />
              <SolidChangeLines />
            </View>
          )}
          <FigureTabs />
        </View>
      )}
    </View>
  );
}

function PhoneFigures({ isSunHours }: { isSunHours: boolean }): ReactElement {
  const { height, isLandscape } = useLayout();
  const orientation = isLandscape ? 'landscape' : 'portrait';
  const [isExpanded, setIsExpanded] = useState(false);
  if (isSunHours) {
    return (
      <ScrollView
        style={{ height: Math.round(height * SUN_HEIGHT_RATIOS[orientation]) }}
        contentContainerClassName="px-gutter py-3"
      >
        <SunComparison />
      </ScrollView>
    );
  }
  return (
    <>
      <View className="flex-row items-center gap-2 py-2.5 pl-gutter pr-2">
        <View className="flex-1">
          <AreaHeadline />
        </View>
        <SolidChangeBadges />
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-up'}
          label={isExpanded ? 'Hide figures' : 'Show all figures'}
          variant="flat"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && (
        <View
          className="border-t border-hairline"
          style={{ height: Math.round(height * TABS_HEIGHT_RATIOS[orientation]) }}
        >
          <FigureTabs />
        </View>
      )}
    </>
  );
}

export function CompareFigures(): ReactElement {
  const Figures = useLayout().isWide ? WideFigures : PhoneFigures;
  const isSunHours = useEditorState((state) => state.comparison?.mode === 'sunHours');
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="region"
      aria-label="Compare figures"
      className="rounded-t-sheet border border-b-0 border-hairline bg-card"
      style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <Figures isSunHours={isSunHours} />
    </View>
  );
}
