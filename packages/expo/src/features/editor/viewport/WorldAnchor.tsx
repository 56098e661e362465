import type { ScreenPoint, ViewSize } from '@basswood/core/camera';
import { clampValue, type Vec3 } from '@basswood/core/math';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { usePane } from './use-pane';

const OFFSCREEN_POINT: ScreenPoint = { x: -10_000, y: -10_000 };
const EDGE_MARGIN = 56;

interface WorldAnchorProps {
  point: Vec3;
  /** In layout points, from the projection of `point` to the center of the children. */
  offset?: ScreenPoint;
  /** Keeps the children inside the pane when `point` leaves it. */
  isClamped?: boolean;
  children: ReactNode;
}

/** Centers its children on a point of the scene, and follows the camera without re-rendering. */
export function WorldAnchor({
  point,
  offset = { x: 0, y: 0 },
  isClamped = false,
  children,
}: WorldAnchorProps): ReactNode {
  const pane = usePane();
  const center = useSharedValue(OFFSCREEN_POINT);
  const size = useSharedValue<ViewSize>({ width: 0, height: 0 });
  const [x, y, z] = point;

  useEffect(() => {
    function updateCenter(): void {
      const view = pane.getView();
      const projected = view.projectPoint([x, y, z]);
      if (!projected) return center.set(OFFSCREEN_POINT);
      const margin = isClamped ? EDGE_MARGIN : -Infinity;
      center.set({
        x: clampValue(projected.x + offset.x, margin, view.width - margin),
        y: clampValue(projected.y + offset.y, margin, view.height - margin),
      });
    }
    updateCenter();
    return pane.subscribe(updateCenter);
  }, [pane, center, x, y, z, offset.x, offset.y, isClamped]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: size.get().width > 0 ? 1 : 0,
    transform: [
      { translateX: Math.round(center.get().x - size.get().width / 2) },
      { translateY: Math.round(center.get().y - size.get().height / 2) },
    ],
  }));

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[styles.anchor, animatedStyle]}
      onLayout={({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height })}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ anchor: { position: 'absolute', left: 0, top: 0 } });
