import type { ScreenPoint } from '@basswood/core/camera';
import type { Ray, Vec3 } from '@basswood/core/math';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStore } from 'zustand';
import { usePane } from './use-pane';
import { WorldAnchor } from './WorldAnchor';

interface WorldHandleProps {
  point: Vec3;
  /** Receives the ray through the dragged center of the handle, and that center's position in the pane. */
  onDrag(ray: Ray, screenPoint: ScreenPoint): void;
  onRelease?(): void;
  children: ReactNode;
}

/** A `WorldAnchor` that can be dragged. */
export function WorldHandle({ point, onDrag, onRelease, children }: WorldHandleProps): ReactNode {
  const pane = usePane();
  // The handle moves under the pointer, so positions are derived from window coordinates.
  const [windowToCenter] = useState(() => createStore<ScreenPoint>(() => ({ x: 0, y: 0 })));

  function reportDrag({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }): void {
    const { x, y } = windowToCenter.getState();
    const center = { x: absoluteX + x, y: absoluteY + y };
    onDrag(pane.getRay(center), center);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      const center = pane.projectPoint(point);
      if (center) windowToCenter.setState({ x: center.x - absoluteX, y: center.y - absoluteY });
    })
    .onUpdate(reportDrag)
    .onEnd((event, isCompleted) => {
      // In a browser, the last move of a fast drag can arrive only with its end.
      if (isCompleted && (event.translationX !== 0 || event.translationY !== 0)) reportDrag(event);
      onRelease?.();
    });

  return (
    <WorldAnchor point={point}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="web:cursor-grab">
          {children}
        </View>
      </GestureDetector>
    </WorldAnchor>
  );
}
