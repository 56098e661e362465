import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from '~/components/Icon';
import { Text } from '~/components/Text';

interface FieldButtonProps {
  /** The accessible name of the field. */
  label: string;
  text: string;
  icon: IconName;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function FieldButton({ label, text, icon, onPress }: FieldButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      onPress={() => onPress()}
      className="min-h-touch flex-row items-center gap-1 rounded-field bg-well pl-3 pr-2 active:opacity-60 web:hover:bg-hairline"
    >
      <Text weight="bold" numberOfLines={1} className="shrink grow">
        {text}
      </Text>
      <Icon name={icon} />
    </Pressable>
  );
}
