import { formatSectionArea, getRoomName } from '@basswood/core/section';
import type { ReactNode } from 'react';
import { NameDialog } from '~/components/NameDialog';
import { useSession, useUnits } from '~/features/editor/session/hooks';
import { createId } from '~/lib/ids';
import { useSectionState } from './hooks';
import { saveRoomName } from './section-actions';
import { getSectionStore } from './section-store';

export function RoomNameDialog(): ReactNode {
  const session = useSession();
  const units = useUnits();
  const roomBeingNamed = useSectionState((state) => state.roomBeingNamed);
  if (!roomBeingNamed) return null;

  const { optionId, room } = roomBeingNamed;
  return (
    <NameDialog
      title={`Name this ${formatSectionArea(room.area, units)} room`}
      label="Room name"
      placeholder="Kitchen"
      initialName={getRoomName(room) ?? ''}
      onSubmit={(name) => saveRoomName(session, optionId, room, name, createId())}
      onClose={() => getSectionStore(session).setState({ roomBeingNamed: null })}
    />
  );
}
