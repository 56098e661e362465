import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '~/components/Text';

/** A titled card whose rows are separated by hairlines. */
export function SettingsGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <Text role="heading" aria-level={2} variant="label" tone="muted" className="px-1">
        {title}
      </Text>
      <View className="rounded-card border border-hairline bg-card px-4">
        {Children.map(children, (row, index) => (
          <View className={clsx('py-1', index > 0 && 'border-t border-hairline')}>{row}</View>
        ))}
      </View>
    </View>
  );
}
