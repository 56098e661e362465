import type { ReactElement } from 'react';
import { useSession } from '~/features/editor/session/hooks';
import { useAssignableVolumes } from './hooks';
import { submitAssignType } from './program-actions';
import { TypeChips } from './TypeChips';

/** Assigns a type to `volumeIds`. Renders nothing when none of them can take one. */
export function ProgramTypePicker({ volumeIds }: { volumeIds: readonly string[] }): ReactElement | null {
  const session = useSession();
  const volumes = useAssignableVolumes(volumeIds);
  if (volumes.length === 0) return null;
  const firstKey = volumes[0].programType;
  const sharedKey = volumes.every((volume) => volume.programType === firstKey) ? firstKey : null;
  return (
    <TypeChips selectedKey={sharedKey} onChange={(typeKey) => submitAssignType(session, volumes, typeKey)} />
  );
}
