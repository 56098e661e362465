import { COLORS, SIZES } from '@basswood/config/tokens';
import type { ScreenPoint } from '@basswood/core/camera';
import { findRegionAnchor, type ChangeRegion } from '@basswood/core/compare';
import type { Vec3 } from '@basswood/core/math';
import { clsx } from 'clsx';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { shallow } from 'zustand/vanilla/shallow';
import { Text } from '~/components/Text';
import { useEditorState, useUnits } from '~/features/editor/session/hooks';
import { useEditorLayout } from '~/features/editor/use-editor-layout';
import { usePane } from '~/features/editor/viewport/use-pane';
import { WorldAnchor } from '~/features/editor/viewport/WorldAnchor';
import { useMeasurements } from '~/features/section/hooks';
import { placeCallouts } from './callout-layout';
import { formatVolumeDifference } from './figure-text';
import { useComparisonState } from './hooks';

const WIDE_LAYOUT = { maxCount: 6, rightMargin: 0 };
/** The margin keeps labels clear of the view controls. */
const PHONE_LAYOUT = { maxCount: 3, rightMargin: 56 };
const DOT_RADIUS = 3.5;

interface Callout {
  region: ChangeRegion;
  anchor: Vec3;
}

interface PlacedCallout extends Callout {
  offset: ScreenPoint;
}

function CalloutLeader({ anchor, offset }: PlacedCallout): ReactElement {
  const [centerX, centerY] = [Math.abs(offset.x), Math.abs(offset.y)];
  return (
    <WorldAnchor point={anchor}>
      <View pointerEvents="none">
        <Svg aria-hidden width={2 * centerX} height={2 * centerY} stroke={COLORS.ink} strokeWidth={1.5}>
          <Line x1={centerX} y1={centerY} x2={centerX + offset.x} y2={centerY + offset.y} />
          <Circle cx={centerX} cy={centerY} r={DOT_RADIUS} fill={COLORS.card} />
        </Svg>
      </View>
    </WorldAnchor>
  );
}

function CalloutLabel({ region, anchor, offset }: PlacedCallout): ReactElement {
  const isAdded = region.kind === 'added';
  const text = formatVolumeDifference(isAdded ? region.volume : -region.volume, useUnits());
  return (
    <WorldAnchor point={anchor} offset={offset}>
      <View
        pointerEvents="none"
        className={clsx(
          'rounded-full border px-2.5 py-0.5',
          isAdded ? 'border-card bg-gain' : 'border-dashed border-void bg-card',
        )}
      >
        <Text variant="label" weight="heavy" tone={isAdded ? 'inverse' : 'ink'} numberOfLines={1}>
          {text}
        </Text>
      </View>
    </WorldAnchor>
  );
}

/** Labels the largest regions of added and removed solid. It re-renders only when a label changes side. */
export function ChangeCallouts({ controlsTop }: { controlsTop: number }): ReactElement {
  const pane = usePane();
  const { maxCount, rightMargin } = useEditorLayout().isWide ? WIDE_LAYOUT : PHONE_LAYOUT;
  const regions = useComparisonState((state) => state.change?.regions);
  const clipPlane = useEditorState((state) => state.clipPlane);
  const rooms = useMeasurements(pane.optionId)?.rooms;
  const [offsets, setOffsets] = useState<(ScreenPoint | null)[]>([]);

  const callouts = useMemo(() => {
    const visibleCallouts: Callout[] = [];
    for (const region of regions ?? []) {
      if (visibleCallouts.length === maxCount) break;
      const anchor = findRegionAnchor(region, clipPlane);
      if (anchor) visibleCallouts.push({ region, anchor });
    }
    return visibleCallouts;
  }, [regions, clipPlane, maxCount]);

  useEffect(() => {
    function updateOffsets(): void {
      const { width, height, projectPoint } = pane.getView();
      const anchors = callouts.map(({ anchor }) => projectPoint(anchor));
      const area = { width: width - rightMargin, height, top: controlsTop + SIZES.touchTarget };
      const roomLabelCenters = rooms?.flatMap(({ labelPoint }) => projectPoint(labelPoint) ?? []);
      const next = placeCallouts(anchors, area, roomLabelCenters);
      setOffsets((current) =>
        next.every((offset, index) => shallow(offset, current[index])) ? current : next,
      );
    }
    updateOffsets();
    return pane.subscribe(updateOffsets);
  }, [pane, callouts, rooms, controlsTop, rightMargin]);

  const placedCallouts = callouts.flatMap((callout, index) =>
    offsets[index] ? { ...callout, offset: offsets[index] } : [],
  );
  return (
    <>
      {placedCallouts.map((callout, index) => (
        <CalloutLeader key={index} {...callout} />
      ))}
      {placedCallouts.map((callout, index) => (
        <CalloutLabel key={index} {...callout} />
      ))}
    </>
  );
}
