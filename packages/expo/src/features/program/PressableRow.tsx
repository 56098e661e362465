import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { createToggleProps } from '~/components/toggle-props';

interface PressableRowProps {
  /** The accessible name, which reads out the row's figures. */
  label: string;
  isSelected?: boolean;
  onPress(): void;
  children: ReactNode;
}

/** The button lies behind `children`, whose bare figures `label` replaces for a screen reader. */
export function PressableRow({ label, isSelected, onPress, children }: PressableRowProps): ReactElement {
  return (
    <View className="-mx-2 min-h-touch justify-center px-2 py-1">
      <Pressable
        role="button"
        aria-label={label}
        {...createToggleProps(isSelected)}
        onPress={() => onPress()}
        className={clsx(
          'absolute inset-0 rounded-field active:bg-well',
          isSelected ? 'bg-amber/25' : 'web:hover:bg-paper',
        )}
      />
      <View aria-hidden pointerEvents="none">
        {children}
      </View>
    </View>
  );
}
