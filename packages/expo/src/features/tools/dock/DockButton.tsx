import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '~/components/Icon';
import { Text } from '~/components/Text';
import { createToggleProps } from '~/components/toggle-props';
import { useLayout } from '~/lib/use-layout';

interface DockButtonProps {
  label: string;
  icon: IconName;
  shortcutKey?: string;
  isActive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** On a phone the dock names only the active tool, so the button shows just its icon. */
export function DockButton({
  label,
  icon,
  shortcutKey,
  isActive,
  isDisabled = false,
  onPress,
}: DockButtonProps): ReactElement {
  const { isWide } = useLayout();
  return (
    <View className={isWide ? undefined : 'flex-1'}>
      <Pressable
        aria-keyshortcuts={shortcutKey}
        role="button"
        aria-label={label}
        {...createToggleProps(isActive)}
        disabled={isDisabled}
        onPress={() => onPress()}
        className={clsx(
          'items-center justify-center rounded-card',
          isWide ? 'h-[62px] min-w-[68px] gap-0.5 px-3' : 'h-12',
          isActive && 'bg-amber',
          !isActive && !isDisabled && 'web:hover:bg-well',
          isDisabled ? 'opacity-30' : 'active:opacity-60',
        )}
      >
        <Icon name={icon} size={24} />
        {isWide && <Text variant="label">{label}</Text>}
      </Pressable>
      {isWide && shortcutKey && (
        <View
          aria-hidden
          pointerEvents="none"
          className={clsx('absolute right-1.5 top-0.5', isDisabled && 'hidden')}
        >
          <Text variant="caption" weight="bold" tone={isActive ? 'ink' : 'muted'}>
            {shortcutKey}
          </Text>
        </View>
      )}
    </View>
  );
}
