import { getCameraAxes, getEyePosition, isFirstPerson, type CameraPose } from '@basswood/core/camera';
import { dotVectors, measureSignedDistance, type Plane } from '@basswood/core/math';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { useEditorState, useSession } from '~/features/editor/session/hooks';
import { useEditorLayout } from '~/features/editor/use-editor-layout';
import { usePane } from '~/features/editor/viewport/use-pane';
import { DrawingCaption } from './DrawingCaption';
import { useSectionState } from './hooks';
import { LevelLabels } from './LevelLabels';
import { PlaneHandle } from './PlaneHandle';
import { RoomLabels } from './RoomLabels';
import { getSectionStore, selectIsPlaneShown, selectSetting } from './section-store';

function isOverlookingCut(pose: CameraPose, plane: Plane | null): boolean {
  if (!plane || isFirstPerson(pose)) return false;
  if (pose.isOrthographic) return dotVectors(getCameraAxes(pose).forward, plane.normal) < 0;
  return measureSignedDistance(plane, getEyePosition(pose)) > 0;
}

export function SectionOverlay(): ReactNode {
  const session = useSession();
  const pane = usePane();
  const isCut = useEditorState((state) => state.clipPlane !== null);
  const isPlaneShown = useEditorState(selectIsPlaneShown);
  const { isStacked } = useEditorLayout();
  // On an upright phone a tool's options take the caption's position.
  const hasCaptionSpace = useEditorState(({ tool }) => tool === null || !isStacked);
  const isStraightOn = useSectionState((state) => state.isStraightOn);
  const isPlan = useSectionState((state) => selectSetting(state).axis === 'z');
  const seesCut = useSyncExternalStore(pane.subscribe, () =>
    isOverlookingCut(session.camera.getPose(), session.store.getState().clipPlane),
  );
  const width = useSyncExternalStore(pane.subscribe, () => pane.getView().width);
  const height = useSyncExternalStore(pane.subscribe, () => pane.getView().height);

  useEffect(
    () => getSectionStore(session).setState({ paneSize: { width, height } }),
    [session, width, height],
  );

  if (!isCut) return null;
  return (
    <>
      {isPlan && seesCut && <RoomLabels />}
      {!isPlan && isStraightOn && <LevelLabels />}
      {isStraightOn && hasCaptionSpace && <DrawingCaption />}
      {!isStraightOn && isPlaneShown && <PlaneHandle />}
    </>
  );
}
