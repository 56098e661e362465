import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { Icon, type IconName } from './Icon';
import { createKeyProps } from './key-props';
import { SHORT_SPRING } from './motion';
import { Text } from './Text';

const THUMB_TRAVEL = 18;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  icon?: IconName;
  isDisabled?: boolean;
  className?: string;
}

/** A full row: icon, label and switch. */
export function Toggle({
  label,
  value,
  onChange,
  icon,
  isDisabled = false,
  className,
}: ToggleProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, SHORT_SPRING) }],
  }));
  const toggleValue = (): void => onChange(!value);

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={toggleValue}
      {...createKeyProps({ ' ': toggleValue })}
      className={clsx(
        'min-h-touch flex-row items-center gap-2 rounded-field',
        isDisabled ? 'opacity-50' : 'active:opacity-70',
        className,
      )}
    >
      {icon && <Icon name={icon} />}
      <Text variant="label" className="shrink grow">
        {label}
      </Text>
      <View
        className={clsx(
          'h-7 w-[46px] flex-row items-center rounded-full border px-0.5 web:hover:border-ink',
          value ? 'border-ink bg-amber' : 'border-plasterEdge bg-well',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-[22px] w-[22px] rounded-full border-2 border-ink bg-card" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
