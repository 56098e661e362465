import { DEFAULT_POSE } from '@basswood/core/camera';
import { mergeBounds } from '@basswood/core/math';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '~/components/IconButton';
import { RaisedFrame } from '~/components/RaisedFrame';
import { getPaneOptionId } from '~/store/editor-store';
import { useCanEdit, useEditorState, useSession, useSyncStatus } from '../session/hooks';
import type { EditorSession } from '../session/types';
import { useEditorLayout } from '../use-editor-layout';

function fitView({ store, solids, references, camera }: EditorSession): void {
  store.setState({ isWalking: false });
  const optionIds = [getPaneOptionId(store.getState(), 'before'), getPaneOptionId(store.getState(), 'after')];
  const bounds = mergeBounds(
    optionIds.flatMap((id) => [solids.getSolid(id).getBounds(), references?.getBounds(id)]),
  );
  if (bounds) camera.fitBounds(bounds);
  else
    camera.animateToPose({
      ...camera.getFinalPose(),
      target: DEFAULT_POSE.target,
      distance: DEFAULT_POSE.distance,
    });
}

function HistoryButtons(): ReactElement {
  const { client } = useSession();
  const { canUndo, canRedo } = useSyncStatus();
  return (
    <>
      <IconButton
        icon="undo"
        label="Undo"
        variant="flat"
        isDisabled={!canUndo}
        onPress={() => client.undo()}
      />
      <IconButton
        icon="redo"
        label="Redo"
        variant="flat"
        isDisabled={!canRedo}
        onPress={() => client.redo()}
      />
      <View className="mx-2 my-0.5 h-px bg-hairline" />
    </>
  );
}

export function ViewRail(): ReactElement {
  const session = useSession();
  const { isStacked } = useEditorLayout();
  const canEdit = useCanEdit();
  const isComparing = useEditorState((state) => state.comparison !== null);
  const isWalking = useEditorState((state) => state.isWalking);
  const isPlanView = useEditorState((state) => state.isPlanView);

  function toggleWalk(): void {
    session.store.setState({ isWalking: !isWalking, tool: null });
  }

  function togglePlanView(): void {
    // Two updates, so that Walk restores the camera before the plan moves it.
    session.store.setState({ isWalking: false });
    session.store.setState({ isPlanView: !isPlanView });
  }

  return (
    <RaisedFrame
      role="toolbar"
      aria-label="View"
      className={clsx('rounded-full', isComparing && isStacked && 'flex-row')}
    >
      {canEdit && !isComparing && <HistoryButtons />}
      <IconButton icon="walk" label="Walk" variant="flat" isActive={isWalking} onPress={toggleWalk} />
      <IconButton
        icon="floor-plan"
        label="Plan view"
        variant="flat"
        isActive={isPlanView}
        onPress={togglePlanView}
      />
      <IconButton icon="fit-to-screen-outline" label="Fit" variant="flat" onPress={() => fitView(session)} />
    </RaisedFrame>
  );
}
