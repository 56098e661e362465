import { COLORS } from '@basswood/config/tokens';
import { formatNumber, formatSignedNumber } from '@basswood/core/units';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Swatch } from '~/components/Swatch';
import { Text } from '~/components/Text';
import { PairedBars } from '~/features/program/AreaBars';
import { useLayout } from '~/lib/use-layout';
import { chooseDecimals } from './figure-text';
import { useComparedOption } from './hooks';
import { useFiguresWidth } from './use-figures-width';

/** A narrower footer has no room for the bars beside the figures. */
const MIN_WIDTH_WITH_CHART = 1280;

export interface ComparisonRow {
  label: string;
  /** In the unit that the label or the header names. */
  before: number;
  after: number;
  target?: number;
  swatch?: string;
  /** The value that spans the whole chart. Without it the row has no bars. */
  barScale?: number;
  isTotal?: boolean;
}

function useColumnLayout(): { hasChart: boolean; labelClass: string; cellClass: string } {
  const { isWide } = useLayout();
  const width = useFiguresWidth();
  const hasChart = isWide && width >= MIN_WIDTH_WITH_CHART;
  return {
    hasChart,
    labelClass: hasChart ? 'w-56' : 'flex-1',
    cellClass: clsx('pl-2 text-right', isWide ? 'w-32' : 'w-[72px]'),
  };
}

function HeaderRow({ title, unit }: { title: string; unit?: string }): ReactElement {
  const { isWide } = useLayout();
  const { hasChart, labelClass, cellClass } = useColumnLayout();
  const before = useComparedOption('before');
  const after = useComparedOption('after');
  const unitSuffix = unit ? `, ${unit}` : '';
  const columnTitles = isWide
    ? [before.name, after.name, 'Difference'].map((name) => name + unitSuffix)
    : [before.shortName, after.shortName, 'Difference'];
  const legend = [
    { color: COLORS.card, text: `${before.shortName}, upper bar` },
    { color: COLORS.wood, text: `${after.shortName}, lower bar` },
  ];
  return (
    <View role="row" className="flex-row pb-1.5">
      <Text role="columnheader" variant="caption" weight="bold" className={labelClass}>
        {isWide ? title : title + unitSuffix}
      </Text>
      {columnTitles.map((columnTitle, index) => (
        <Text
          key={index}
          role="columnheader"
          variant="caption"
          weight="bold"
          numberOfLines={1}
          className={cellClass}
        >
          {columnTitle}
        </Text>
      ))}
      {hasChart && (
        <View aria-hidden className="flex-1 flex-row gap-4 pl-12">
          {legend.map(({ color, text }) => (
            <View key={color} className="shrink flex-row items-center gap-1.5">
              <Swatch color={color} />
              <Text variant="caption" weight="bold" numberOfLines={1} className="shrink">
                {text}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

function FigureRow({
  label,
  before,
  after,
  target,
  swatch,
  barScale,
  isTotal = false,
}: ComparisonRow): ReactElement {
  const { isWide } = useLayout();
  const { hasChart, labelClass, cellClass } = useColumnLayout();
  const weight = isTotal ? 'heavy' : 'regular';
  const decimals = Math.min(1, Math.max(...[before, after, after - before].map(chooseDecimals)));
  const differenceText = formatSignedNumber(after - before, decimals);
  const isUnchanged = differenceText === formatNumber(0, decimals);
  return (
    <View
      role="row"
      className={clsx(
        'min-h-[30px] flex-row items-center border-t',
        isTotal ? 'border-ink' : 'border-hairline',
      )}
    >
      <View role="rowheader" className={clsx('flex-row items-center gap-2', labelClass)}>
        {swatch !== undefined && <Swatch color={swatch} />}
        <View className={clsx('flex-1', isWide && 'flex-row items-baseline justify-between gap-2')}>
          <Text weight={weight} numberOfLines={1} className="shrink">
            {label}
          </Text>
          {target !== undefined && <Text variant="caption">Target {formatNumber(target)}</Text>}
        </View>
      </View>
      {[before, after].map((value, index) => (
        <Text key={index} role="cell" weight={weight} className={cellClass}>
          {formatNumber(value, decimals)}
        </Text>
      ))}
      <Text
        role="cell"
        weight={isUnchanged ? 'regular' : 'heavy'}
        tone={isUnchanged ? 'muted' : 'ink'}
        className={cellClass}
      >
        {differenceText}
      </Text>
      {hasChart && (
        <View aria-hidden className="flex-1 pl-12">
          {barScale !== undefined && (
            <PairedBars beforeArea={before} area={after} maxArea={barScale} color={swatch ?? COLORS.wood} />
          )}
        </View>
      )}
    </View>
  );
}

interface ComparisonTableProps {
  /** The accessible name. */
  label: string;
  firstColumnTitle: string;
  /** The unit of every row, if they share one. */
  unit?: string;
  rows: ComparisonRow[];
}

/** Figures for both options and their difference. */
export function ComparisonTable({ label, firstColumnTitle, unit, rows }: ComparisonTableProps): ReactElement {
  return (
    <View role="table" aria-label={label}>
      <HeaderRow title={firstColumnTitle} unit={unit} />
      {rows.map((row, index) => (
        <FigureRow key={index} {...row} />
      ))}
    </View>
  );
}
