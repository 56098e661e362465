import { getAreaDecimals, getRoomName } from '@basswood/core/section';
import { convertArea, formatNumber } from '@basswood/core/units';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '~/components/Button';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { PanelSection } from '~/features/editor/panel/Panel';
import { useCanEdit, useSession, useUnits } from '~/features/editor/session/hooks';
import { useLayout } from '~/lib/use-layout';
import { clsx } from 'clsx';
import { useMeasurements } from './hooks';
import { getSectionStore } from './section-store';

const ROWS_PER_PAGE = 25;

interface RoomTableProps {
  optionId: string;
  /** The heading of the first column. */
  heading: string;
}

export function RoomTable({ optionId, heading }: RoomTableProps): ReactNode {
  const session = useSession();
  const units = useUnits();
  const canEdit = useCanEdit();
  const { isWide } = useLayout();
  const rooms = useMeasurements(optionId)?.rooms;
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  if (!rooms) return null;
  if (rooms.length === 0) {
    return (
      <PanelSection>
        <Text variant="caption">
          No rooms at this height. Where walls enclose a space, its area is listed here.
        </Text>
      </PanelSection>
    );
  }

  const formatAreaValue = (area: number): string =>
    formatNumber(convertArea(area, units), getAreaDecimals(units));
  return (
    <PanelSection>
      <View testID="room-table">
        <View className="flex-row justify-between gap-3 pb-1">
          <Text variant="caption" numberOfLines={1} className="shrink">
            {heading}
          </Text>
          <Text variant="caption">Area, {units}²</Text>
        </View>
        {rooms.slice(0, rowCount).map((room, index) => {
          const name = getRoomName(room);
          return (
            <Pressable
              key={index}
              role="button"
              disabled={!canEdit}
              onPress={() => getSectionStore(session).setState({ roomBeingNamed: { optionId, room } })}
              className={clsx(
                'flex-row items-center gap-2 border-t border-hairline',
                isWide ? 'min-h-8' : 'min-h-touch',
                canEdit && 'active:bg-well web:hover:bg-paper',
              )}
            >
              <Text tone={name === null ? 'muted' : 'ink'} numberOfLines={1} className="shrink">
                {name ?? 'Unnamed room'}
              </Text>
              {canEdit && name === null && <Icon name="pencil-outline" size={15} tone="muted" />}
              <Text className="grow text-right">{formatAreaValue(room.area)}</Text>
            </Pressable>
          );
        })}
        {rooms.length > rowCount && (
          <Button
            variant="link"
            label={`Show more (${rooms.length - rowCount} left)`}
            onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
          />
        )}
        <View className="flex-row justify-between border-t border-ink pt-1.5">
          <Text weight="heavy">Total</Text>
          <Text weight="heavy">{formatAreaValue(rooms.reduce((sum, { area }) => sum + area, 0))}</Text>
        </View>
      </View>
    </PanelSection>
  );
}
