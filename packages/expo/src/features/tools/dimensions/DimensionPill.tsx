import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '~/components/Text';
import { useSession } from '~/features/editor/session/hooks';
import { getValueEntryStore } from './value-entry-store';

interface DimensionPillProps {
  id: string;
  label: string;
  text: string;
  isEditable: boolean;
}

export const DimensionPill = memo(function DimensionPill({
  id,
  label,
  text,
  isEditable,
}: DimensionPillProps): ReactElement {
  const entryStore = getValueEntryStore(useSession());
  const isActive = useStore(entryStore, (entry) => entry?.dimensionId === id);
  const pill = (
    <View className={clsx('rounded-full px-2.5 py-1', isActive ? 'bg-amber' : 'bg-ink')}>
      <Text variant="label" weight="heavy" tone={isActive ? 'ink' : 'inverse'} numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
  if (!isEditable) return <View pointerEvents="none">{pill}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`${label} ${text}`}
      onPress={() => entryStore.setState({ dimensionId: id }, true)}
      className="min-h-touch min-w-touch items-center justify-center rounded-full active:opacity-70 web:hover:opacity-80"
    >
      {pill}
    </Pressable>
  );
});
