import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';

interface DialogActionsProps {
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDanger?: boolean;
  isLoading?: boolean;
}

export function DialogActions({
  confirmLabel,
  onConfirm,
  onCancel,
  isDanger,
  isLoading,
}: DialogActionsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button label="Cancel" onPress={onCancel} className="grow" />
      <Button
        label={confirmLabel}
        variant={isDanger ? 'danger' : 'primary'}
        onPress={onConfirm}
        isLoading={isLoading}
        className="grow"
      />
    </View>
  );
}
