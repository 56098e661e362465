import { COLORS } from '@basswood/config/tokens';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { createToggleProps } from './toggle-props';
import { Icon, type IconName } from './Icon';
import { Swatch } from './Swatch';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A second line, which also squares the chip's corners. */
  detail?: string;
  /** A pastel color, shown as a square and, when selected, as the fill. */
  swatch?: string;
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Chip({
  label,
  onPress,
  detail,
  swatch,
  icon,
  isSelected,
  isDisabled = false,
  className,
}: ChipProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={detail ? `${label}, ${detail}` : label}
      {...createToggleProps(isSelected)}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-touch max-w-full flex-row items-center justify-center gap-1.5',
        detail ? 'rounded-field' : 'rounded-full',
        // The padding makes up for the border, so that selecting a chip does not reflow its row.
        isSelected
          ? 'border-2 border-ink px-[10px] py-[3px]'
          : 'border border-hairline bg-card px-[11px] py-1',
        isDisabled ? 'opacity-50' : 'active:opacity-60 web:hover:border-ink',
        className,
      )}
      style={isSelected ? { backgroundColor: swatch ?? COLORS.amber } : undefined}
    >
      {swatch !== undefined && (
        <View className="w-3.5 items-center">
          {isSelected ? <Icon name="check-bold" size={14} /> : <Swatch color={swatch} />}
        </View>
      )}
      {icon && <Icon name={icon} size={18} />}
      <View className="shrink">
        <Text variant="label" numberOfLines={1} className="text-center">
          {label}
        </Text>
        {detail !== undefined && (
          <Text
            variant="caption"
            tone={isSelected ? 'ink' : 'muted'}
            numberOfLines={1}
            className="text-center"
          >
            {detail}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
