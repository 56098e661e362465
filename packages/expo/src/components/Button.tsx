import { COLORS } from '@basswood/config/tokens';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';
import { RaisedSurface } from './RaisedSurface';
import { Text } from './Text';

const SIZE_CLASSES = {
  compact: 'min-h-touch gap-1 px-3',
  regular: 'min-h-touch gap-2 px-4',
  large: 'min-h-12 gap-2 px-5',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger' | 'link';
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const isPrimary = variant === 'primary';
  const isSmall = variant === 'link' || size === 'compact';
  const tone = isPrimary ? 'inverse' : 'ink';
  const accentTone = variant === 'danger' ? 'danger' : tone;
  const pressableProps = {
    'aria-label': accessibilityLabel,
    'aria-busy': isLoading,
    // A loading button ignores presses but stays enabled, so that it keeps the keyboard focus.
    onPress: isLoading ? undefined : () => onPress(),
  };

  const content = (
    <>
      {isLoading && <ActivityIndicator aria-hidden color={isPrimary ? COLORS.card : COLORS.ink} />}
      {!isLoading && icon && <Icon name={icon} size={isSmall ? 18 : 20} tone={accentTone} />}
      <Text
        variant={isSmall ? 'label' : 'body'}
        weight="heavy"
        tone={icon ? tone : accentTone}
        numberOfLines={1}
        className={clsx('shrink', variant === 'link' && 'underline')}
      >
        {label}
      </Text>
    </>
  );

  if (variant === 'link') {
    return (
      <Pressable
        role="button"
        disabled={isDisabled}
        className={clsx(
          'min-h-touch min-w-touch flex-row items-center justify-center gap-1 rounded-field px-1',
          isDisabled ? 'opacity-40' : 'active:opacity-60 web:hover:opacity-70',
          className,
        )}
        {...pressableProps}
      >
        {content}
      </Pressable>
    );
  }

  return (
    <RaisedSurface
      fill={isPrimary ? 'ink' : 'card'}
      isDisabled={isDisabled}
      className={className}
      contentClassName={clsx('flex-row items-center justify-center', SIZE_CLASSES[size])}
      {...pressableProps}
    >
      {content}
    </RaisedSurface>
  );
}
