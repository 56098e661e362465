import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import { createToggleProps } from '~/components/toggle-props';

interface PressableRowProps {
  /** The accessible name, which reads out the row's figures. */
  label: string;
  isSelected?: boolean;
  onPress(): void;
  children: ReactNode;
}

export function PressableRow({ label, isSelected, onPress, children }: PressableRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...createToggleProps(isSelected)}
      onPress={() => onPress()}
      className={clsx(
        '-mx-2 min-h-touch justify-center rounded-field px-2 py-1 active:bg-well',
        isSelected ? 'bg-amber/25' : 'web:hover:bg-paper',
      )}
    >
      {children}
    </Pressable>
  );
}
