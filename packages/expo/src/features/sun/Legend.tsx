import {
  BAND_WIDTHS_HOURS,
  CHANGE_SCALE,
  createHoursScale,
  formatDuration,
  type ColorScale,
} from '@basswood/core/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Menu } from '~/components/Menu';
import { ProgressBar } from '~/components/ProgressBar';
import { Text } from '~/components/Text';
import { useSession } from '~/features/editor/session/hooks';
import { useSunResults, useSunState } from './hooks';
import { getSunStore, selectBandWidth } from './sun-store';

const REGION_CHOICES = [
  { label: 'Nearest neighbours', regionScale: 1 },
  { label: 'Twice as far', regionScale: 2 },
  { label: 'Four times as far', regionScale: 4 },
];

interface ColorBarProps {
  scale: ColorScale;
  /** The accessible description. */
  label: string;
  formatThreshold(hours: number): string;
}

/** Labels each boundary between two colors. */
function ColorBar({ scale: { colors, thresholds }, label, formatThreshold }: ColorBarProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} className="gap-1">
      <View className="h-4 flex-row overflow-hidden rounded-md border border-plasterEdge">
        {colors.map((color) => (
          <View key={color} className="flex-1" style={{ backgroundColor: color }} />
        ))}
      </View>
      <View className="flex-row" style={{ paddingHorizontal: `${50 / colors.length}%` }}>
        {thresholds.map((hours) => (
          <Text key={hours} variant="caption" numberOfLines={1} className="flex-1 text-center">
            {formatThreshold(hours)}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function HoursLegend(): ReactElement {
  const bandWidth = useSunState(selectBandWidth);
  return (
    <ColorBar
      scale={createHoursScale(bandWidth)}
      label={`Legend: dark blue is least sun and pale yellow most, in bands of ${formatDuration(bandWidth)}`}
      formatThreshold={(hours) => `${hours} h`}
    />
  );
}

export function ChangeLegend(): ReactElement {
  return (
    <ColorBar
      scale={CHANGE_SCALE}
      label="Legend: red is sun lost and green is sun gained"
      formatThreshold={(hours) => `${hours < 0 ? '−' : '+'}${String(Math.abs(hours)).replace('0.25', '¼')} h`}
    />
  );
}

/** Narrower bands show detail indoors, and a wider region reaches more neighbors. */
export function ScaleMenu(): ReactElement {
  const sunStore = getSunStore(useSession());
  const chosenWidth = useSunState((state) => state.bandWidth);
  const chosenScale = useSunState((state) => state.regionScale);
  const regionItems = REGION_CHOICES.map(({ label, regionScale }) => ({
    label,
    isSelected: regionScale === chosenScale,
    onSelect: () => sunStore.setState({ regionScale }),
  }));
  const bandItems = [null, ...BAND_WIDTHS_HOURS].map((bandWidth) => ({
    label: bandWidth === null ? 'Bands to suit the day' : `Bands of ${formatDuration(bandWidth)}`,
    isSelected: bandWidth === chosenWidth,
    hasDividerAbove: bandWidth === null,
    onSelect: () => sunStore.setState({ bandWidth }),
  }));
  return (
    <Menu
      label="Reach and scale"
      items={[...regionItems, ...bandItems]}
      className="-my-3"
      renderTrigger={(openMenu) => <Button variant="link" label="Reach and scale" onPress={openMenu} />}
    />
  );
}

/** Shows progress in place of `caption` until every result is final, so that nothing moves when it ends. */
export function SunStatus({ caption }: { caption: string }): ReactElement {
  const progress = useSunResults((results) => results.progress);
  if (progress === null) return <Text variant="caption">{caption}</Text>;
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="caption">Refining</Text>
      <ProgressBar label="Calculating sun hours" progress={progress} className="flex-1" />
    </View>
  );
}
