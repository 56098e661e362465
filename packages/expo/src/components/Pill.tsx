import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const FILL_CLASSES = {
  well: 'bg-well',
  card: 'border border-hairline bg-card',
  ink: 'bg-ink',
  amber: 'bg-amber',
};

interface PillProps {
  label: string;
  fill?: keyof typeof FILL_CLASSES;
  icon?: IconName;
  className?: string;
}

/** A label that cannot be pressed: a role, a dimension or a hint. */
export function Pill({ label, fill = 'well', icon, className }: PillProps): ReactElement {
  const tone = fill === 'ink' ? 'inverse' : 'ink';
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1.5 rounded-card px-2.5 py-1',
        FILL_CLASSES[fill],
        className,
      )}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </View>
  );
}
