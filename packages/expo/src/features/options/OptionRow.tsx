import type { Option } from '@basswood/core/records';
import { formatArea } from '@basswood/core/units';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AvatarStack } from '~/components/AvatarStack';
import { Icon } from '~/components/Icon';
import { ListRow } from '~/components/ListRow';
import { Text } from '~/components/Text';
import { useDocument, useEditorState, useSession, useUnits } from '~/features/editor/session/hooks';
import { useParticipants } from '~/features/presence/use-participants';
import { OptionMenu } from './OptionMenu';

const MAX_AVATAR_COUNT = 2;

function OptionViewers({ optionId }: { optionId: string }): ReactElement | null {
  const viewers = useParticipants().filter((participant) => participant.optionId === optionId);
  if (viewers.length === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Looking at this option: ${viewers.map((viewer) => viewer.displayName).join(', ')}`}
      className="flex-row items-center gap-0.5 pl-1.5"
    >
      <AvatarStack people={viewers} maxCount={MAX_AVATAR_COUNT} />
      {viewers.length > MAX_AVATAR_COUNT && (
        <Text variant="caption">+{viewers.length - MAX_AVATAR_COUNT}</Text>
      )}
    </View>
  );
}

export const OptionRow = memo(function OptionRow({
  option,
  area,
}: {
  option: Option;
  area: number;
}): ReactElement {
  const session = useSession();
  const areaText = formatArea(area, useUnits());
  const isCurrent = useEditorState((state) => state.optionId === option.id);
  const parent = useDocument((document) =>
    option.parentOptionId ? document.options.get(option.parentOptionId) : undefined,
  );

  return (
    <ListRow
      title={option.name}
      subtitle={parent ? `${areaText} · from ${parent.name}` : areaText}
      leading={
        <Icon name={isCurrent ? 'radiobox-marked' : 'radiobox-blank'} tone={isCurrent ? 'ink' : 'muted'} />
      }
      isSelected={isCurrent}
      onPress={() => session.switchOption(option.id)}
      trailing={
        <View className="flex-row items-center">
          <OptionViewers optionId={option.id} />
          <OptionMenu option={option} />
        </View>
      }
    />
  );
});
