import type { ViewProjection } from '@basswood/core/camera';
import { clampValue, type Ray, type Vec3 } from '@basswood/core/math';
import { formatOffset, getOffsetDirection, getOffsetRange } from '@basswood/core/section';
import { findClosestApproach, getMidpoint, listSegments } from '@basswood/core/shapes';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { Icon } from '~/components/Icon';
import { Pill } from '~/components/Pill';
import { useSession, useUnits } from '~/features/editor/session/hooks';
import { usePane } from '~/features/editor/viewport/use-pane';
import { WorldAnchor } from '~/features/editor/viewport/WorldAnchor';
import { WorldHandle } from '~/features/editor/viewport/WorldHandle';
import { useLayout } from '~/lib/use-layout';
import { listBorderCorners } from '~/three/section/plane-layer';
import { useModelBounds, usePlaneDrag, useSectionState } from './hooks';
import { saveSection } from './section-actions';
import { selectSetting } from './section-store';
import { useControlMargins } from './use-control-margins';

/** In layout points. */
const SNAP_RADIUS = 6;
/** The extent of the handle and its pill around their point. */
const HANDLE_REACH = { x: 40, top: 22, bottom: 56 };
const OVERLAP_PENALTY = 10;
const PILL_OFFSET = { x: 0, y: 42 };

/** Returns the index of the point that is furthest to a side, by preference the lower right, and clear of the controls. */
function chooseHandleIndex(points: Vec3[], view: ViewProjection, margins: EdgeInsets): number {
  const scores = points.map((point) => {
    const screenPoint = view.projectPoint(point);
    if (!screenPoint) return -Infinity;
    const { x, y } = screenPoint;
    const overlap = Math.max(
      0,
      margins.left - (x - HANDLE_REACH.x),
      x + HANDLE_REACH.x - (view.width - margins.right),
      margins.top - (y - HANDLE_REACH.top),
      y + HANDLE_REACH.bottom - (view.height - margins.bottom),
    );
    return Math.abs(x - view.center.x) + (x + y) / 4 - OVERLAP_PENALTY * overlap;
  });
  return scores.indexOf(Math.max(...scores));
}

export function PlaneHandle(): ReactNode {
  const session = useSession();
  const units = useUnits();
  const pane = usePane();
  const { isWide } = useLayout();
  const setting = useSectionState(selectSetting);
  const bounds = useModelBounds();
  const margins = useControlMargins();
  const dragPlane = usePlaneDrag();
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);

  const corners = listBorderCorners(setting, bounds);
  // On a small screen only a corner is far enough from the model not to cover it.
  const candidates = isWide ? listSegments([...corners, corners[0]]).map(getMidpoint) : corners;
  const index = useSyncExternalStore(
    pane.subscribe,
    () => draggedIndex ?? chooseHandleIndex(candidates, pane.getView(), margins),
  );
  const point = candidates[index];
  const label = `${setting.axis.toUpperCase()} ${formatOffset(setting.offset, units)}`;

  function handleDrag(ray: Ray): void {
    const view = pane.getView();
    const { min, max } = getOffsetRange(setting, bounds);
    const offset =
      setting.offset +
      (findClosestApproach({ origin: point, direction: getOffsetDirection(setting) }, ray) ?? 0);
    setDraggedIndex(index);
    dragPlane(clampValue(offset, min, max), SNAP_RADIUS * view.getMetresPerPoint(view.measureDepth(point)));
  }

  function handleRelease(): void {
    setDraggedIndex(null);
    saveSection(session);
  }

  return (
    <>
      <WorldAnchor point={point} offset={PILL_OFFSET}>
        <Pressable
          role="button"
          aria-label={`Cut at ${label}. Open its settings`}
          hitSlop={9}
          onPress={() => session.store.setState({ panel: 'section' })}
          className="rounded-card active:opacity-70 web:hover:opacity-80"
        >
          <Pill label={label} fill="ink" />
        </Pressable>
      </WorldAnchor>
      <WorldHandle point={point} onDrag={handleDrag} onRelease={handleRelease}>
        <View
          accessible
          role="img"
          aria-label="Cutting plane handle"
          className="h-touch w-touch items-center justify-center rounded-full border-2 border-ink bg-amber web:hover:brightness-105"
        >
          <Icon name={setting.axis === 'z' ? 'arrow-up-down' : 'arrow-left-right'} size={22} />
        </View>
      </WorldHandle>
    </>
  );
}
