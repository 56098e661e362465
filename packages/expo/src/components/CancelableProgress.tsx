import { COLORS } from '@basswood/config/tokens';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface CancelableProgressProps {
  label: string;
  /** From 0 to 1. Omit it where the fraction is unknown. */
  progress?: number;
  onCancel(): void;
}

export function CancelableProgress({ label, progress, onCancel }: CancelableProgressProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      {progress === undefined && <ActivityIndicator aria-label={label} color={COLORS.ink} />}
      <View className="flex-1 gap-1.5">
        <Text variant="label">{label}…</Text>
        {progress !== undefined && <ProgressBar label={label} progress={progress} />}
      </View>
      <Button label="Cancel" size="compact" onPress={onCancel} />
    </View>
  );
}
