import { getGridStep } from '@basswood/core/camera';
import { getBoundsCenter, type Ray } from '@basswood/core/math';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '~/components/Icon';
import { useCanEdit, useSession, useUnits } from '~/features/editor/session/hooks';
import { usePane } from '~/features/editor/viewport/use-pane';
import { WorldHandle } from '~/features/editor/viewport/WorldHandle';
import { showToast } from '~/lib/toast';
import { useReferenceState } from './hooks';
import { dragToRay } from './placement';
import { previewReference, updatePlacement } from './reference-actions';
import { findSelectedReference, getReferenceStore } from './reference-store';

/** Drags the selected reference. */
export function MoveHandle(): ReactNode {
  const session = useSession();
  const units = useUnits();
  const canEdit = useCanEdit();
  const { optionId } = usePane();
  const placed = useReferenceState((state) =>
    state.tapMode ? undefined : findSelectedReference(state, optionId),
  );
  if (!placed || placed.reference.locked || !canEdit) return null;

  const handleDrag = (ray: Ray): void => {
    const savedReference = session.getDocument().references.get(placed.reference.id);
    const step = getGridStep(session.camera.getPose(), units);
    const transform = savedReference && dragToRay(placed.asset.bounds, savedReference, ray, step);
    if (transform) previewReference(session, placed, { transform });
  };

  const handleRelease = (): void => {
    const { preview } = getReferenceStore(session).getState();
    const result = preview && updatePlacement(session, preview, { transform: preview.reference.transform });
    if (result?.ok === false) showToast(result.reason, 'error');
  };

  return (
    <WorldHandle point={getBoundsCenter(placed.bounds)} onDrag={handleDrag} onRelease={handleRelease}>
      <View
        accessible
        role="img"
        aria-label="Move handle"
        className="h-touch w-touch items-center justify-center rounded-full border-2 border-ink bg-amber web:hover:brightness-105"
      >
        <Icon name="cursor-move" size={22} />
      </View>
    </WorldHandle>
  );
}
