import { computeBounds, getBoundsCenter } from '@basswood/core/math';
import { measureOutlineArea } from '@basswood/core/sun';
import { formatArea } from '@basswood/core/units';
import type { ReactNode } from 'react';
import { useDocument, useEditorState } from '~/features/editor/session/hooks';
import { usePane } from '~/features/editor/viewport/use-pane';
import { useVisibleLabels } from '~/features/section/use-visible-labels';
import { useLayout } from '~/lib/use-layout';
import { Callout } from './Callout';
import { formatProbeHours, formatShare, formatThreshold } from './format';
import { useSunResults, useSunState } from './hooks';
import { isSunPathVisible } from './sun-store';
import { SunPathOverlay } from './SunPathOverlay';

const WIDE_CALLOUT_SIZE = { width: 180, height: 50 };
const COMPACT_CALLOUT_SIZE = { width: 50, height: 26 };

function AreaCallouts(): ReactNode {
  const { optionId } = usePane();
  const { isWide } = useLayout();
  const { sunAreas, units } = useDocument((document) => document.scene);
  const shares = useSunResults((results) => results.areaShares[optionId]);
  const labels = sunAreas.map((area) => ({
    ...(isWide ? WIDE_CALLOUT_SIZE : COMPACT_CALLOUT_SIZE),
    point: getBoundsCenter(computeBounds(area.points)!),
    // A callout stands beside its area, so it can stay until the area is much smaller than it.
    subjectWidth: 2 * Math.sqrt(measureOutlineArea(area.points)),
  }));

  return useVisibleLabels(labels).map((index) => {
    const area = sunAreas[index];
    const shareText = formatShare(shares?.get(area.id));
    return (
      <Callout
        key={area.id}
        point={labels[index].point}
        caption={isWide ? `${area.name} · ${formatArea(measureOutlineArea(area.points), units)}` : undefined}
        text={isWide ? `${shareText} gets ${formatThreshold(area)}` : shareText}
      />
    );
  });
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
  if (!day || !region) return null;
  return (
    <>
      {hasPath && <SunPathOverlay day={day} region={region} />}
      <AreaCallouts />
      <ProbeCallout />
    </>
  );
}
