import { formatNumber } from '@basswood/core/units';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { createKeyProps } from '~/components/key-props';
import { Text } from '~/components/Text';
import { AreaComparison } from './AreaComparison';
import { useComparisonState } from './hooks';
import { MassingComparison } from './MassingComparison';
import { VolumeChangeList } from './VolumeChangeList';

function Tab({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected: boolean;
  onPress(): void;
}): ReactElement {
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      {...createKeyProps({ ' ': onPress })}
      className="min-h-touch shrink justify-center rounded-field active:opacity-60 web:hover:opacity-70"
    >
      <View className={clsx('border-b-2 pb-0.5', isSelected ? 'border-ink' : 'border-transparent')}>
        <Text weight="heavy" tone={isSelected ? 'ink' : 'muted'} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

export function FigureTabs(): ReactElement {
  const changeCount = useComparisonState((state) => state.change?.volumeChanges.length);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const tabs = [
    { label: 'Area by type', Content: AreaComparison },
    { label: 'Massing', Content: MassingComparison },
    { label: changeCount ? `Volumes (${formatNumber(changeCount)})` : 'Volumes', Content: VolumeChangeList },
  ];
  const { label: selectedLabel, Content } = tabs[selectedIndex];

  return (
    <View className="flex-1">
      <View role="tablist" className="flex-row gap-5 px-gutter">
        {tabs.map(({ label }, index) => (
          <Tab
            key={index}
            label={label}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </View>
      <ScrollView
        key={selectedIndex}
        role="tabpanel"
        aria-label={selectedLabel}
        tabIndex={0}
        contentContainerClassName="px-gutter pb-2 pt-1"
      >
        <Content />
      </ScrollView>
    </View>
  );
}
