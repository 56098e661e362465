import { COLORS } from '@basswood/config/tokens';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DEFAULT_ICONS = { empty: 'cube-outline', error: 'alert-circle-outline' } as const;

interface StateMessageProps {
  kind: 'loading' | 'empty' | 'error';
  title: string;
  message?: string;
  icon?: IconName;
  /** Buttons that say what to do next. */
  children?: ReactNode;
  className?: string;
}

export function StateMessage({
  kind,
  title,
  message,
  icon,
  children,
  className,
}: StateMessageProps): ReactElement {
  return (
    <View className={clsx('items-center justify-center gap-4 p-gutter', className)}>
      {kind === 'loading' ? (
        <ActivityIndicator aria-hidden size="large" color={COLORS.ink} />
      ) : (
        <View className="h-14 w-14 items-center justify-center rounded-card bg-well">
          <Icon name={icon ?? DEFAULT_ICONS[kind]} size={28} />
        </View>
      )}
      <View role={kind === 'error' ? 'alert' : 'status'} className="w-full max-w-form gap-1">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {children ? (
        <View className="flex-row flex-wrap justify-center gap-3 self-stretch">{children}</View>
      ) : null}
    </View>
  );
}
