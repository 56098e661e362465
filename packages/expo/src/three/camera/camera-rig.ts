import {
  fitPose,
  interpolatePoses,
  NO_INSETS,
  type CameraPose,
  type ViewInsets,
} from '@basswood/core/camera';
import type { Bounds } from '@basswood/core/math';
import { createStore } from 'zustand/vanilla';

const ANIMATION_DURATION_MS = 320;

export interface CameraRig {
  getPose(): CameraPose;
  /** Returns the pose at the end of the running animation, or else the current pose. */
  getFinalPose(): CameraPose;
  setPose(pose: CameraPose): void;
  animateToPose(pose: CameraPose): void;
  /** Frames `bounds` from the current direction. */
  fitBounds(bounds: Bounds): void;
  getInsets(): ViewInsets;
  setInsets(insets: ViewInsets): void;
  subscribe(listener: () => void): () => void;
  stopAnimation(): void;
}

export function createCameraRig(initialPose: CameraPose): CameraRig {
  const store = createStore(() => ({ pose: initialPose, finalPose: initialPose, insets: NO_INSETS }));
  let animationRequestId = 0;

  function stopAnimation(): void {
    cancelAnimationFrame(animationRequestId);
  }

  function setPose(pose: CameraPose): void {
    stopAnimation();
    store.setState({ pose, finalPose: pose });
  }

  function animateToPose(finalPose: CameraPose): void {
    stopAnimation();
    const startPose = store.getState().pose;
    const startTime = performance.now();

    function advanceAnimation(): void {
      const fraction = (performance.now() - startTime) / ANIMATION_DURATION_MS;
      if (fraction >= 1) return setPose(finalPose);
      animationRequestId = requestAnimationFrame(advanceAnimation);
      const easedFraction = 1 - (1 - fraction) ** 3;
      store.setState({ pose: interpolatePoses(startPose, finalPose, easedFraction), finalPose });
    }
    advanceAnimation();
  }

  return {
    getPose: () => store.getState().pose,
    getFinalPose: () => store.getState().finalPose,
    setPose,
    animateToPose,
    fitBounds: (bounds) => animateToPose(fitPose(store.getState().finalPose, bounds)),
    getInsets: () => store.getState().insets,
    setInsets: (insets) => store.setState({ insets }),
    subscribe: store.subscribe,
    stopAnimation,
  };
}
