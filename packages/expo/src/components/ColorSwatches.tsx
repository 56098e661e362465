import { SWATCH_COLORS } from '@basswood/config/tokens';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { createKeyProps } from './key-props';

interface ColorSwatchesProps {
  /** The accessible name of the group. */
  label: string;
  /** Hex colors by their display names. */
  colors?: Readonly<Record<string, string>>;
  value: string | null;
  onChange: (color: string) => void;
  isDisabled?: boolean;
}

export function ColorSwatches({
  label,
  colors = SWATCH_COLORS,
  value,
  onChange,
  isDisabled = false,
}: ColorSwatchesProps): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row flex-wrap', isDisabled && 'opacity-50')}
    >
      {Object.entries(colors).map(([name, color]) => {
        const isSelected = color.toLowerCase() === value?.toLowerCase();
        const selectColor = (): void => onChange(color);
        return (
          <Pressable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={selectColor}
            {...createKeyProps({ ' ': selectColor })}
            className="h-touch w-touch items-center justify-center rounded-full active:opacity-60"
          >
            <View
              className={clsx(
                'rounded-full border-2 p-0.5',
                isSelected ? 'border-ink' : 'border-transparent web:hover:border-hairline',
              )}
            >
              <View
                className="h-7 w-7 rounded-full border border-ink/30"
                style={{ backgroundColor: color }}
              />
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
