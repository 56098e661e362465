import type { ViewProjection } from '@basswood/core/camera';
import type { ToolPointer } from '@basswood/core/tools';
import { getToolController } from '~/features/tools/tool-controller';
import { getPaneOptionId } from '~/store/editor-store';
import type { EditorSession, PickResult } from '../session/types';
import type { PaneController } from '../viewport/pane-controller';
import { getWalkController } from '../walk/walk-controller';
import type { CameraControls, PointerSample, PrimaryPointer } from './types';

/** In layout points. */
const TOUCH_PICK_RADIUS = 18;
const MOUSE_PICK_RADIUS = 10;
const MAX_TAP_DISTANCE = 6;

interface Press {
  mode: 'tool' | 'tap' | 'orbit';
  lastSample: PointerSample;
}

function createToolPointer(view: ViewProjection, sample: PointerSample): ToolPointer {
  const radius = sample.isTouch ? TOUCH_PICK_RADIUS : MOUSE_PICK_RADIUS;
  return {
    ray: view.getRay(sample),
    radiusAtOrigin: radius * view.getMetresPerPoint(0),
    radiusPerMetre: radius * (view.getMetresPerPoint(1) - view.getMetresPerPoint(0)),
    isSnapSuspended: sample.isAltPressed,
    isAdditive: sample.isShiftPressed,
  };
}

/** Offers each press to the tool. A press that the tool declines is a tap or, once it moves, an orbit. */
export function createPrimaryPointer(
  session: EditorSession,
  pane: PaneController,
  cameraControls: CameraControls,
): PrimaryPointer {
  const tools = getToolController(session);
  let activePress: Press | null = null;

  function areToolsActive(): boolean {
    return pane.role === 'single' && session.tapHandler.getState() === null;
  }

  function pickSurface(sample: PointerSample): PickResult {
    return session.pickSurface(
      getPaneOptionId(session.store.getState(), pane.role),
      pane.getView().getRay(sample),
    );
  }

  function shareCursor(sample: PointerSample): void {
    session.client.updatePresence({ cursor: pickSurface(sample).point });
  }

  function handleTap(sample: PointerSample): void {
    const { isWalking, tool } = session.store.getState();
    const tapHandler = session.tapHandler.getState();
    if (tapHandler) tapHandler.onTap(pickSurface(sample));
    else if (isWalking && !(tool && areToolsActive()))
      getWalkController(session).walkTo(pickSurface(sample).point);
    else if (areToolsActive()) tools.handleTap(createToolPointer(pane.getView(), sample));
  }

  function press(sample: PointerSample): void {
    const isCaptured = areToolsActive() && tools.handlePointerDown(createToolPointer(pane.getView(), sample));
    activePress = { mode: isCaptured ? 'tool' : 'tap', lastSample: sample };
    shareCursor(sample);
  }

  function move(sample: PointerSample): void {
    if (!activePress || activePress.mode === 'tool') {
      if (areToolsActive()) tools.handlePointerMove(createToolPointer(pane.getView(), sample));
      return shareCursor(sample);
    }
    const deltaX = sample.x - activePress.lastSample.x;
    const deltaY = sample.y - activePress.lastSample.y;
    if (activePress.mode === 'tap' && Math.hypot(deltaX, deltaY) <= MAX_TAP_DISTANCE) return;
    activePress = { mode: 'orbit', lastSample: sample };
    cameraControls.orbit(deltaX, deltaY);
  }

  function release(sample: PointerSample): void {
    const mode = activePress?.mode;
    activePress = null;
    if (mode === 'tool') tools.handlePointerUp(createToolPointer(pane.getView(), sample));
    if (mode === 'tap') handleTap(sample);
  }

  function cancel(): void {
    if (activePress?.mode === 'tool') tools.cancelPointer();
    activePress = null;
  }

  return { press, move, release, cancel, leave: () => tools.handlePointerLeave() };
}
