import { clsx } from 'clsx';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Gesture, GestureDetector, type ManualGesture } from 'react-native-gesture-handler';
import { useEditorState, useSession } from '../session/hooks';
import { usePaneController } from '../viewport/use-pane';
import { createCameraControls } from './camera-controls';
import { attachMouseInput, isMouseEvent } from './mouse-input';
import { createPrimaryPointer } from './primary-pointer';
import { createTouchTracker, type TouchTracker } from './touch-tracker';

function createTouchGesture(tracker: TouchTracker): ManualGesture {
  return Gesture.Manual()
    .runOnJS(true)
    .onTouchesDown((event) => {
      Keyboard.dismiss();
      if (!isMouseEvent(event)) tracker.addTouches(event.changedTouches);
    })
    .onTouchesMove((event) => tracker.moveTouches(event.changedTouches))
    .onTouchesUp((event) => tracker.removeTouches(event.changedTouches))
    .onTouchesCancelled(() => tracker.cancelTouches());
}

/** A transparent view over the GL surface that turns touches and mouse events into tool and camera input. */
export function InputSurface(): ReactNode {
  const session = useSession();
  const pane = usePaneController();
  const hasTool = useEditorState((state) => state.tool !== null);
  const viewRef = useRef<View>(null);
  const cameraControls = useMemo(() => createCameraControls(session, pane), [session, pane]);
  const primaryPointer = useMemo(
    () => createPrimaryPointer(session, pane, cameraControls),
    [session, pane, cameraControls],
  );
  const gesture = useMemo(
    () => createTouchGesture(createTouchTracker(primaryPointer, cameraControls)),
    [primaryPointer, cameraControls],
  );

  useEffect(() => {
    if (viewRef.current) return attachMouseInput(viewRef.current, primaryPointer, cameraControls);
  }, [primaryPointer, cameraControls]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={viewRef}
        collapsable={false}
        role="img"
        aria-label="3D model"
        className={clsx('absolute inset-0', hasTool && 'web:cursor-crosshair')}
      />
    </GestureDetector>
  );
}
