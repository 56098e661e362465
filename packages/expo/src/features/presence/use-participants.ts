import type { Presence } from '@basswood/core/records';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useSession } from '~/features/editor/session/hooks';

export type Participant = Pick<Presence, 'userId' | 'displayName' | 'color' | 'optionId' | 'activeTool'>;

const PARTICIPANT_FIELDS: (keyof Participant)[] = [
  'userId',
  'displayName',
  'color',
  'optionId',
  'activeTool',
];

/** Re-renders when the identity of the selected value changes. */
export function usePresence<Value>(selector: (participants: readonly Presence[]) => Value): Value {
  const { client } = useSession();
  const subscribe = useCallback((listener: () => void) => client.subscribe('presence', listener), [client]);
  return useSyncExternalStore(subscribe, () => selector(client.getParticipants()));
}

/** Returns everyone present, this user included. A moving cursor or a drag preview causes no render. */
export function useParticipants(): Participant[] {
  const snapshot = usePresence((participants) => JSON.stringify(participants, PARTICIPANT_FIELDS));
  return useMemo(() => JSON.parse(snapshot), [snapshot]);
}
