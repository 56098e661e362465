import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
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
    <Pressable
      role="button"
      aria-label={label}
      {...createToggleProps(isActive)}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'items-center justify-center rounded-card',
        isWide ? 'h-[62px] min-w-[68px] gap-0.5 px-3' : 'h-12 flex-1',
        isActive && 'bg-amber',
        !isActive && !isDisabled && 'web:hover:bg-well',
        isDisabled ? 'opacity-30' : 'active:opacity-60',
      )}
    >
      <Icon name={icon} size={24} />
      {isWide && <Text variant="label">{label}</Text>}
      {isWide && shortcutKey && (
        <Text
          aria-hidden
          variant="caption"
          weight="bold"
          tone={isActive ? 'ink' : 'muted'}
          className="absolute right-1.5 top-0.5"
        >
          {shortcutKey}
        </Text>
      )}
    </Pressable>
  );
}
