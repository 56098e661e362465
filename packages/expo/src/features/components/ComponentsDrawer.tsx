import { COLORS, SIZES } from '@basswood/config/tokens';
import {
  COMPONENT_TYPES,
  getComponentFamily,
  getVolumeLabel,
  type ComponentType,
} from '@basswood/core/records';
import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useRef, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '~/components/IconButton';
import { Text } from '~/components/Text';
import { useSession } from '~/features/editor/session/hooks';
import { useToolController } from '~/features/tools/hooks';
import { useLayout } from '~/lib/use-layout';
import { ComponentPicture } from './ComponentPicture';
import { getDrawerStore } from './drawer-store';

const GROUPS = {
  Building: COMPONENT_TYPES.filter((type) => getComponentFamily(type) !== 'furniture'),
  Furniture: COMPONENT_TYPES.filter((type) => getComponentFamily(type) === 'furniture'),
};
const MAX_SHEET_WIDTH = 640;
const MAX_LIST_HEIGHT_RATIO = 0.7;

function ComponentTile({
  componentType,
  onPress,
}: {
  componentType: ComponentType;
  onPress(): void;
}): ReactElement {
  const { isWide } = useLayout();
  const label = getVolumeLabel({ kind: 'component', csgOp: 'add', componentType });
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="w-1/5 gap-1 rounded-card p-1 active:opacity-60"
    >
      <View className="items-center rounded-card border-2 border-well bg-well py-1.5 web:hover:border-ink">
        <ComponentPicture componentType={componentType} size={isWide ? 84 : 54} />
      </View>
      <Text
        variant={isWide ? 'label' : 'caption'}
        weight="bold"
        tone="ink"
        numberOfLines={2}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

function Sheet({ onDismiss }: { onDismiss(): void }): ReactElement {
  const sheetRef = useRef<TrueSheet>(null);
  const scrollRef = useRef<ScrollView>(null);
  const { changeSettings, setTool } = useToolController();
  const { height } = useLayout();

  function closeSheet(): void {
    void sheetRef.current?.dismiss();
  }

  function chooseComponent(componentType: ComponentType): void {
    changeSettings({ componentType, componentQuarterTurns: 0 });
    setTool('component');
    closeSheet();
  }

  return (
    <TrueSheet
      ref={sheetRef}
      scrollableRef={scrollRef}
      detents={['auto']}
      initialDetentIndex={0}
      cornerRadius={SIZES.sheetRadius}
      maxContentWidth={MAX_SHEET_WIDTH}
      backgroundColor={COLORS.card}
      dimColor={COLORS.ink}
      dimOpacity={0.2}
      grabberOptions={{ color: COLORS.hairline, adaptive: false }}
      accessibilityOptions={{ paneTitle: 'Components' }}
      onDidDismiss={onDismiss}
      header={
        <View className="flex-row items-center pl-gutter pr-2 pt-5">
          <View className="flex-1">
            <Text variant="heading" role="heading" aria-level={2}>
              Components
            </Text>
            <Text variant="caption">Pick one, then place it on a wall or a floor.</Text>
          </View>
          <IconButton
            icon="close"
            label="Close components"
            variant="flat"
            tone="muted"
            onPress={closeSheet}
          />
        </View>
      }
    >
      <ScrollView
        ref={scrollRef}
        style={{ maxHeight: height * MAX_LIST_HEIGHT_RATIO }}
        contentContainerClassName="gap-2 px-4 pb-4 pt-3"
      >
        {Object.entries(GROUPS).map(([title, componentTypes]) => (
          <View key={title} className="gap-1">
            <Text variant="label" tone="muted" role="heading" aria-level={3} className="px-1">
              {title}
            </Text>
            <View className="flex-row flex-wrap">
              {componentTypes.map((componentType) => (
                <ComponentTile
                  key={componentType}
                  componentType={componentType}
                  onPress={() => chooseComponent(componentType)}
                />
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
    </TrueSheet>
  );
}

export function ComponentsDrawer(): ReactElement | null {
  const drawerStore = getDrawerStore(useSession());
  const isOpen = useStore(drawerStore, (state) => state.isOpen);
  return isOpen ? <Sheet onDismiss={() => drawerStore.setState({ isOpen: false })} /> : null;
}
