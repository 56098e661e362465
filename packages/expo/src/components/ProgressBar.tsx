import { clampValue } from '@basswood/core/math';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  className?: string;
}

export function ProgressBar({ label, progress, className }: ProgressBarProps): ReactElement {
  const percent = Math.round(clampValue(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={clsx('h-2 overflow-hidden rounded-full bg-well', className)}
    >
      <View className="h-2 rounded-full bg-amber" style={{ width: `${percent}%` }} />
    </View>
  );
}
