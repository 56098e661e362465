import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { createKeyProps } from './key-props';
import { Text } from './Text';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row rounded-full bg-well', isDisabled && 'opacity-50', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'inverse' : 'muted';
        const selectOption = isSelected ? undefined : () => onChange(option.value);
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={selectOption}
            {...createKeyProps({ ' ': selectOption })}
            className="min-h-touch min-w-touch shrink grow rounded-full p-[3px] active:opacity-70"
          >
            <View
              className={clsx(
                'grow flex-row items-center justify-center gap-1.5 rounded-full px-3',
                isSelected ? 'bg-ink' : 'web:hover:bg-paper',
              )}
            >
              {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
              <Text weight="bold" tone={tone} numberOfLines={1} className="shrink web:select-none">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
