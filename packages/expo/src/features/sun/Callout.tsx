import type { Vec3 } from '@basswood/core/math';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '~/components/Icon';
import { Text } from '~/components/Text';
import { WorldAnchor } from '~/features/editor/viewport/WorldAnchor';
import { useLayout } from '~/lib/use-layout';

/** In layout points. The box is taller than any callout, which stands on its bottom edge. */
const BOX_HEIGHT = 120;
const DOT_RADIUS = 5;

interface CalloutProps {
  point: Vec3;
  caption?: string;
  text: string;
  icon?: IconName;
  isInverse?: boolean;
}

/** A label on a stem above a point of the model. */
export function Callout({ point, caption, text, icon, isInverse = false }: CalloutProps): ReactElement {
  const { isWide } = useLayout();
  return (
    <WorldAnchor point={point} offset={{ x: 0, y: DOT_RADIUS - BOX_HEIGHT / 2 }}>
      <View pointerEvents="none" className="items-center justify-end" style={{ height: BOX_HEIGHT }}>
        <View
          className={clsx(
            'max-w-64 rounded-field border border-ink',
            isWide ? 'px-3 py-1.5' : 'px-2 py-0.5',
            isInverse ? 'bg-ink' : 'bg-card',
          )}
        >
          {caption !== undefined && (
            <Text variant="caption" numberOfLines={1}>
              {caption}
            </Text>
          )}
          <View className="flex-row items-center gap-1">
            {icon && <Icon name={icon} size={14} tone={isInverse ? 'inverse' : 'muted'} />}
            <Text variant="label" weight="heavy" tone={isInverse ? 'inverse' : 'ink'} numberOfLines={1}>
              {text}
            </Text>
          </View>
        </View>
        <View className={clsx('w-0.5 bg-ink', isWide ? 'h-7' : 'h-3')} />
        <View className="h-2.5 w-2.5 rounded-full border-2 border-ink bg-card" />
      </View>
    </WorldAnchor>
  );
}
