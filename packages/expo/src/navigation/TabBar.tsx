import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '~/components/Icon';
import { Text } from '~/components/Text';

const TAB_ICONS: Record<string, IconName> = { Scenes: 'view-grid-outline', Settings: 'cog-outline' };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row justify-center border-t border-hairline bg-card px-9"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'ink' : 'muted';
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="max-w-40 flex-1 items-center gap-0.5 rounded-card py-2 active:opacity-60 web:-outline-offset-2"
          >
            <View
              className={clsx(
                'h-[30px] w-[60px] items-center justify-center overflow-hidden rounded-full',
                isSelected ? 'bg-amber' : 'web:hover:bg-well',
              )}
            >
              <Icon name={TAB_ICONS[name]} size={22} tone={tone} />
            </View>
            <Text variant="caption" weight={isSelected ? 'heavy' : 'bold'} tone={tone}>
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
