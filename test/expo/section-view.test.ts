import { createViewProjection, DEFAULT_POSE, NO_INSETS } from '@basswood/core/camera';
import { evaluateOption } from '@basswood/core/kernel';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import type { EditorSession } from '~/features/editor/session/types';
import { attachSection } from '~/features/section/attach-section';
import { selectVisibleLabels, type LabelBox } from '~/features/section/label-layout';
import { snapPlaneOffset } from '~/features/section/offset-snapping';
import { movePlane, setAxis, setOffset, setStraightOn } from '~/features/section/section-actions';
import { getActiveSetting } from '~/features/section/section-store';
import { createEditorStore } from '~/store/editor-store';
import { createCameraRig } from '~/three/camera/camera-rig';
import { createBlock } from '../core/section/fixtures';

const SAVED_SECTION = { axis: 'x', offset: 3, enabled: true, flipped: false, turn: 0 };

function openSession({ role = 'editor', section = null } = {}) {
  const solid = evaluateOption([createBlock()]);
  const session = {
    store: createEditorStore('option-1'),
    camera: createCameraRig(DEFAULT_POSE),
    solids: { getSolid: () => solid },
    client: { getStatus: () => ({ role }) },
    getDocument: () => ({ section, scene: { units: 'm' } }),
    submitEdits: vi.fn(),
  } as unknown as EditorSession;
  attachSection(session);
  return session;
}

beforeAll(() => {
  vi.stubGlobal('requestAnimationFrame', vi.fn());
  vi.stubGlobal('cancelAnimationFrame', vi.fn());
});
afterAll(() => vi.unstubAllGlobals());

describe('the section', () => {
  it('opens as the scene saved it', () => {
    expect(getActiveSetting(openSession({ section: SAVED_SECTION }))).toEqual(SAVED_SECTION);
  });

  it('starts as a ground-floor plan when its panel first opens', () => {
    const session = openSession();
    session.store.setState({ panel: 'section' });
    expect(getActiveSetting(session)).toMatchObject({ axis: 'z', offset: 1.2 });
  });

  it('saves nothing during a drag', () => {
    const session = openSession({ section: SAVED_SECTION });
    movePlane(session, 5);
    expect(session.submitEdits).not.toHaveBeenCalled();
  });

  it("saves an editor's offset outside undo", () => {
    const session = openSession({ section: SAVED_SECTION });
    setOffset(session, 5);
    expect(session.submitEdits).toHaveBeenCalledExactlyOnceWith(
      [{ op: 'update', entity: 'section', fields: { ...SAVED_SECTION, offset: 5 } }],
      expect.objectContaining({ isViewSetting: true }),
    );
  });

  it('saves nothing for a viewer', () => {
    const session = openSession({ role: 'viewer' });
    setOffset(session, 5);
    expect(session.submitEdits).not.toHaveBeenCalled();
  });

  it('refuses an offset past the limit and stays where it was', () => {
    const session = openSession({ section: SAVED_SECTION });
    expect(setOffset(session, 10_001).ok).toBe(false);
    expect(getActiveSetting(session)).toEqual(SAVED_SECTION);
  });

  it('turns a new vertical cut toward the camera', () => {
    const session = openSession();
    setAxis(session, 'y', 0);
    expect(getActiveSetting(session)).toMatchObject({ offset: 5, flipped: true });
  });

  it('is suspended during Walk', () => {
    const session = openSession({ section: SAVED_SECTION });
    session.store.setState({ isWalking: true });
    expect(getActiveSetting(session)).toBeNull();
    session.store.setState({ isWalking: false });
    expect(getActiveSetting(session)).toEqual(SAVED_SECTION);
  });

  it('returns to the first camera after looking straight on along two axes', () => {
    const session = openSession({ section: SAVED_SECTION });
    setStraightOn(session, true);
    setAxis(session, 'y', 0);
    expect(session.camera.getFinalPose()).toMatchObject({ isOrthographic: true, azimuth: -Math.PI / 2 });
    setStraightOn(session, false);
    expect(session.camera.getFinalPose()).toEqual(DEFAULT_POSE);
  });
});

describe('plan view', () => {
  it('looks straight down on a Z section', () => {
    const session = openSession({ section: SAVED_SECTION });
    session.store.setState({ isPlanView: true });
    expect(getActiveSetting(session)).toMatchObject({ axis: 'z', offset: 1.2 });
    expect(session.camera.getFinalPose()).toMatchObject({ isOrthographic: true, elevation: Math.PI / 2 });
  });

  it('saves nothing, even when its plane moves', () => {
    const session = openSession();
    session.store.setState({ isPlanView: true });
    setOffset(session, 4.2);
    session.store.setState({ isPlanView: false });
    expect(session.submitEdits).not.toHaveBeenCalled();
  });

  it('restores the section and the camera', () => {
    const session = openSession({ section: SAVED_SECTION });
    session.store.setState({ isPlanView: true });
    session.store.setState({ isPlanView: false });
    expect(getActiveSetting(session)).toEqual(SAVED_SECTION);
    expect(session.camera.getFinalPose()).toEqual(DEFAULT_POSE);
  });

  it('ends when the axis changes', () => {
    const session = openSession();
    session.store.setState({ isPlanView: true });
    setAxis(session, 'x', 0);
    expect(session.store.getState().isPlanView).toBe(false);
  });
});

describe('snapPlaneOffset', () => {
  it('snaps to the nearest target within the radius', () => {
    expect(snapPlaneOffset(3.4, [3.22, 3.47], 0.2, 'm')).toBe(3.47);
  });

  it('rounds to a step elsewhere', () => {
    expect(snapPlaneOffset(2.113, [3.22], 0.2, 'm')).toBe(2.1);
  });
});

describe('selectVisibleLabels', () => {
  const view = createViewProjection(DEFAULT_POSE, { width: 800, height: 600 }, NO_INSETS);
  const label: LabelBox = { point: [0, 0, 0], width: 60, height: 30 };

  it('hides a label that overlaps an earlier one', () => {
    expect(
      selectVisibleLabels([label, { ...label, point: [0.5, 0, 0] }, { ...label, point: [8, 0, 0] }], view),
    ).toEqual([0, 2]);
  });

  it('hides a label that would cover its whole room', () => {
    expect(selectVisibleLabels([{ ...label, subjectWidth: 1 }], view)).toEqual([]);
  });
});
