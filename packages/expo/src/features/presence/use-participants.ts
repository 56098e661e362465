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

/** Returns everyone present, this user included. A moving cursor or a drag preview causes no render. */
export function useParticipants(): Participant[] {
  const { client } = useSession();
  const subscribe = useCallback((listener: () => void) => client.subscribe('presence', listener), [client]);
  const snapshot = useSyncExternalStore(subscribe, () =>
    JSON.stringify(client.getParticipants(), PARTICIPANT_FIELDS),
  );
  return useMemo(() => JSON.parse(snapshot), [snapshot]);
}
