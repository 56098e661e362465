import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '~/components/Text';
import { createToggleProps } from '~/components/toggle-props';

interface PillSegmentProps {
  label: string;
  accessibilityLabel?: string;
  isSelected?: boolean;
  onPress(): void;
  className?: string;
}

/** One choice in a raised pill of the top bar. It overlaps the pill's outline to reach a full touch target. */
export function PillSegment({
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
  className,
}: PillSegmentProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      {...createToggleProps(isSelected)}
      onPress={() => onPress()}
      className={clsx('-my-0.5 h-touch min-w-touch rounded-full py-[5px] active:opacity-70', className)}
    >
      <View
        className={clsx(
          'grow flex-row items-center justify-center rounded-full px-3.5',
          isSelected ? 'bg-ink' : 'web:hover:bg-well',
        )}
      >
        <Text weight="bold" tone={isSelected ? 'inverse' : 'ink'} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
