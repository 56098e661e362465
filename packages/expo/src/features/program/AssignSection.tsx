import { canTakeProgram } from '@basswood/core/program';
import { formatCount } from '@basswood/core/units';
import { memo, useState, type ReactElement } from 'react';
import { Text } from '~/components/Text';
import { PanelSection } from '~/features/editor/panel/Panel';
import { useEditorState, useSession, useTapHandler } from '~/features/editor/session/hooks';
import type { PickResult } from '~/features/editor/session/types';
import { playHapticTick } from '~/lib/haptics';
import { showToast } from '~/lib/toast';
import { useAssignableVolumes, useProgramTypes } from './hooks';
import { submitAssignType } from './program-actions';
import { ProgramTypePicker } from './ProgramTypePicker';
import { TypeChips } from './TypeChips';

/** While a type is picked, each tap in the viewport assigns it. */
function TapAssignment(): ReactElement {
  const session = useSession();
  const [typeKey, setTypeKey] = useState<string | null>(null);
  const type = useProgramTypes().find(({ key }) => key === typeKey);
  const hint = type
    ? `Tap volumes to make them ${type.name}.`
    : 'Pick a type, then tap volumes in the model.';

  function assignTappedVolume({ solidHit }: PickResult): void {
    const volume = solidHit && session.getDocument().volumes.get(solidHit.bodyId);
    if (!volume) return;
    if (!canTakeProgram(volume))
      return showToast('Only boxes, extrusions and slabs can take a program type.');
    submitAssignType(session, [volume], typeKey);
    playHapticTick();
  }

  useTapHandler(type ? { hint, onTap: assignTappedVolume } : null);

  return (
    <PanelSection title="Assign a type">
      <Text variant="caption" aria-live="polite" className="-mt-2">
        {hint}
      </Text>
      <TypeChips selectedKey={typeKey} onChange={setTypeKey} />
    </PanelSection>
  );
}

export const AssignSection = memo(function AssignSection(): ReactElement {
  const selection = useEditorState((state) => state.selection);
  const volumeCount = useAssignableVolumes(selection).length;
  if (volumeCount === 0) return <TapAssignment />;
  return (
    <PanelSection title={`Type of ${formatCount(volumeCount, 'selected volume')}`}>
      <ProgramTypePicker volumeIds={selection} />
    </PanelSection>
  );
});
