import { COLORS } from '@basswood/config/tokens';
import type { ReactElement } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';

/** Percent of the width that stays free at each end, so that outlines and the target mark are not clipped. */
const END_MARGIN = 0.5;

function toLength(fraction: number): string {
  return `${(fraction * (100 - 2 * END_MARGIN)).toFixed(2)}%`;
}

function toPosition(fraction: number): string {
  return `${(END_MARGIN + fraction * (100 - 2 * END_MARGIN)).toFixed(2)}%`;
}

interface BarProps {
  startArea?: number;
  area: number;
  /** The area that spans the whole width. */
  maxArea: number;
  y: number;
  height?: number;
  color: string;
}

function Bar({ startArea = 0, area, maxArea, y, height = 8, color }: BarProps): ReactElement | null {
  if (area <= 0) return null;
  return (
    <Rect
      x={toPosition(startArea / maxArea)}
      y={y}
      width={toLength(area / maxArea)}
      height={height}
      rx={2.5}
      fill={color}
      stroke={COLORS.ink}
      strokeOpacity={0.35}
    />
  );
}

type SingleBarProps = Pick<BarProps, 'area' | 'maxArea' | 'color'>;

/** An area on its track, with a mark at its target. */
export function TargetBar({
  targetArea,
  ...bar
}: SingleBarProps & { targetArea: number | null }): ReactElement {
  const markX = targetArea === null ? null : toPosition(targetArea / bar.maxArea);
  return (
    <Svg aria-hidden width="100%" height={14}>
      <Rect x={0} y={2.5} width="100%" height={9} rx={3} fill={COLORS.well} />
      <Bar y={3} {...bar} />
      {markX !== null && <Line x1={markX} x2={markX} y1={0} y2={14} stroke={COLORS.ink} strokeWidth={2} />}
    </Svg>
  );
}

/** An empty bar for `beforeArea` above a filled one for `area`. */
export function PairedBars({ beforeArea, ...bar }: SingleBarProps & { beforeArea: number }): ReactElement {
  return (
    <Svg aria-hidden width="100%" height={20}>
      <Bar y={1.5} height={7} area={beforeArea} maxArea={bar.maxArea} color={COLORS.card} />
      <Bar y={11.5} height={7} {...bar} />
    </Svg>
  );
}

interface StackedBarProps {
  segments: readonly { key: string; area: number; color: string }[];
  maxArea: number;
}

export function StackedBar({ segments, maxArea }: StackedBarProps): ReactElement {
  return (
    <Svg aria-hidden width="100%" height={16}>
      <Rect x={0} y={1} width="100%" height={14} rx={3} fill={COLORS.well} />
      {segments.map(({ key, area, color }, index) => {
        const startArea = segments.slice(0, index).reduce((sum, segment) => sum + segment.area, 0);
        return (
          <Bar
            key={key}
            y={1.5}
            height={13}
            startArea={startArea}
            area={area}
            maxArea={maxArea}
            color={color}
          />
        );
      })}
    </Svg>
  );
}
