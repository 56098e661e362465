import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';
import { RaisedSurface } from './RaisedSurface';
import type { Tone } from './Text';
import { createToggleProps } from './toggle-props';
import { useTooltip } from './use-tooltip';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name and the tooltip. */
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'flat';
  tone?: Tone;
  /** Defined only for a button that toggles. */
  isActive?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  tone,
  isActive,
  isDisabled = false,
  className,
}: IconButtonProps): ReactElement {
  const tooltipRef = useTooltip(label);
  const pressableProps = { 'aria-label': label, onPress: () => onPress(), ...createToggleProps(isActive) };
  const glyph = <Icon name={icon} size={22} tone={tone} />;

  if (variant === 'raised') {
    return (
      <RaisedSurface
        ref={tooltipRef}
        fill={isActive ? 'amber' : 'card'}
        isDisabled={isDisabled}
        className={clsx('h-touch w-touch', className)}
        contentClassName="h-touch w-touch items-center justify-center"
        {...pressableProps}
      >
        {glyph}
      </RaisedSurface>
    );
  }

  return (
    <Pressable
      ref={tooltipRef}
      role="button"
      disabled={isDisabled}
      className={clsx(
        'h-touch w-touch items-center justify-center rounded-full',
        isActive && 'bg-amber',
        !isActive && !isDisabled && 'web:hover:bg-well',
        isDisabled ? 'opacity-30' : 'active:opacity-60',
        className,
      )}
      {...pressableProps}
    >
      {glyph}
    </Pressable>
  );
}
