import { computeBounds, getBoundsCenter, type Vec3 } from '@basswood/core/math';
import type { SunArea } from '@basswood/core/records';
import { measureOutlineArea } from '@basswood/core/sun';
import { formatArea } from '@basswood/core/units';
import type { ReactNode } from 'react';
import { useDocument, useEditorState, useUnits } from '~/features/editor/session/hooks';
import { usePane } from '~/features/editor/viewport/use-pane';
import { useVisibleLabels } from '~/features/section/use-visible-labels';
import { useToolFeedback } from '~/features/tools/hooks';
import { useLayout } from '~/lib/use-layout';
import { Callout } from './Callout';
import { formatProbeHours, formatShare, formatThreshold } from './format';
import { useSunResults, useSunState } from './hooks';
import { isSunPathVisible } from './sun-store';
import { SunPathOverlay } from './SunPathOverlay';
import { useIsOccluded } from './use-is-occluded';

const WIDE_CALLOUT_SIZE = { width: 180, height: 50 };
const COMPACT_CALLOUT_SIZE = { width: 50, height: 26 };

/** A callout stands beside its area, so it can stay until the area is this many times smaller than it. */
const SUBJECT_WIDTH_RATIO = 4;

function AreaCallout({ area, point }: { area: SunArea; point: Vec3 }): ReactNode {
  const { optionId } = usePane();
  const { isWide } = useLayout();
  const units = useUnits();
  const isWalking = useEditorState((state) => state.isWalking);
  const isOccluded = useIsOccluded(point);
  const shareText = formatShare(useSunResults((results) => results.areaShares[optionId]?.get(area.id)));
  if (isOccluded && isWalking) return null;

  const detail = isOccluded ? 'out of sight' : formatArea(measureOutlineArea(area.points), units);
  return (
    <Callout
      point={point}
      caption={isWide ? `${area.name} · ${detail}` : undefined}
      text={isWide ? `${shareText} gets ${formatThreshold(area)}` : shareText}
      icon={isOccluded ? 'eye-off-outline' : undefined}
    />
  );
}

function AreaCallouts(): ReactNode {
  const { isWide } = useLayout();
  const sunAreas = useDocument((document) => document.scene.sunAreas);
  const labels = sunAreas.map((area) => ({
    ...(isWide ? WIDE_CALLOUT_SIZE : COMPACT_CALLOUT_SIZE),
    point: getBoundsCenter(computeBounds(area.points)!),
    subjectWidth: SUBJECT_WIDTH_RATIO * Math.sqrt(measureOutlineArea(area.points)),
  }));
  return useVisibleLabels(labels).map((index) => (
    <AreaCallout key={sunAreas[index].id} area={sunAreas[index]} point={labels[index].point} />
  ));
}

function ProbeCallout(): ReactNode {
  const { optionId } = usePane();
  const probe = useSunState((state) => state.probe);
  const result = useSunResults((results) => results.probes[optionId]);
  return probe && result && <Callout point={probe.point} text={formatProbeHours(result.hours)} isInverse />;
}

export function SunPaneOverlay(): ReactNode {
  const day = useSunState((state) => state.day);
  const region = useSunState((state) => state.region);
  const hasPath = useEditorState(isSunPathVisible);
  // Dimension pills and the labels of Changes would cover the callouts.
  const hasDimensions = useToolFeedback(({ dimensions }) => dimensions.length > 0);
  const hasOtherLabels = useEditorState(({ comparison }) =>
    comparison ? comparison.mode === 'changes' : hasDimensions,
  );
  if (!day || !region) return null;
  return (
    <>
      {hasPath && <SunPathOverlay day={day} region={region} />}
      {!hasOtherLabels && <AreaCallouts />}
      {!hasOtherLabels && <ProbeCallout />}
    </>
  );
}
