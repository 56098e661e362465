import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '~/components/Text';

/** A label at the left, and its controls at the right. */
export function FieldRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="label" className="flex-1">
        {label}
      </Text>
      {children}
    </View>
  );
}
