import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** The centered title and explanation of a screen that has a single task. */
export function ScreenHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View className="gap-1">
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
