import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Logo } from '~/components/Logo';
import { ScreenHeading } from '~/components/ScreenHeading';

export function StepHeading(props: { title: string; message: string }): ReactElement {
  return (
    <View className="gap-3 pt-3">
      <View className="items-center">
        <Logo size={84} />
      </View>
      <ScreenHeading {...props} />
    </View>
  );
}
