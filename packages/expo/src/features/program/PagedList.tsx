import { formatNumber } from '@basswood/core/units';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';

const PAGE_SIZE = 50;

interface PagedListProps<Item> {
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactNode;
  className?: string;
}

/** Renders a long list a page at a time. A virtualized list cannot be nested in a panel's scroll view. */
export function PagedList<Item>({ items, renderItem, className }: PagedListProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <View className={className}>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          label={`Show more (${formatNumber(items.length - visibleCount)} left)`}
          variant="link"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
