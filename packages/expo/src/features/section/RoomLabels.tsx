import { formatSectionArea, getRoomName, type Room } from '@basswood/core/section';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Text } from '~/components/Text';
import { useCanEdit, useEditorState, useSession, useUnits } from '~/features/editor/session/hooks';
import { usePane } from '~/features/editor/viewport/use-pane';
import { WorldAnchor } from '~/features/editor/viewport/WorldAnchor';
import { useLayout } from '~/lib/use-layout';
import { useMeasurements } from './hooks';
import type { LabelBox } from './label-layout';
import { getSectionStore } from './section-store';
import { useVisibleLabels } from './use-visible-labels';

const LABEL_WIDTH = { min: 58, max: 150, perCharacter: 7, padding: 14 };
const LABEL_HEIGHT = { named: 36, unnamed: 26 };

function estimateLabelBox(room: Room): LabelBox {
  const name = getRoomName(room);
  const nameWidth = (name?.length ?? 0) * LABEL_WIDTH.perCharacter + LABEL_WIDTH.padding;
  return {
    point: room.labelPoint,
    width: Math.min(LABEL_WIDTH.max, Math.max(LABEL_WIDTH.min, nameWidth)),
    height: name === null ? LABEL_HEIGHT.unnamed : LABEL_HEIGHT.named,
    subjectWidth: Math.sqrt(room.area),
  };
}

export function RoomLabels(): ReactNode {
  const session = useSession();
  const units = useUnits();
  const { isWide } = useLayout();
  const { optionId } = usePane();
  const hasTool = useEditorState((state) => state.tool !== null);
  // A tool draws through the labels.
  const isPressable = useCanEdit() && !hasTool;
  const rooms = useMeasurements(optionId)?.rooms ?? [];

  return useVisibleLabels(rooms.map(estimateLabelBox)).map((index) => {
    const room = rooms[index];
    const name = getRoomName(room);
    const area = formatSectionArea(room.area, units);
    return (
      <WorldAnchor key={index} point={room.labelPoint}>
        <Pressable
          testID="room-label"
          role="button"
          aria-label={`${name ?? 'Unnamed room'}, ${area}`}
          disabled={!isPressable}
          hitSlop={10}
          onPress={() => getSectionStore(session).setState({ roomBeingNamed: { optionId, room } })}
          className={clsx(
            'items-center rounded-field border border-hairline bg-card active:bg-well web:hover:border-ink',
            isWide ? 'px-2.5 py-1' : 'px-1.5',
            hasTool && 'opacity-80',
          )}
          style={{ maxWidth: LABEL_WIDTH.max, pointerEvents: isPressable ? 'auto' : 'none' }}
        >
          {name !== null && (
            <Text variant={isWide ? 'label' : 'caption'} tone="ink" weight="heavy" numberOfLines={1}>
              {name}
            </Text>
          )}
          <Text variant="caption" tone={name === null ? 'ink' : 'muted'}>
            {area}
          </Text>
        </Pressable>
      </WorldAnchor>
    );
  });
}
