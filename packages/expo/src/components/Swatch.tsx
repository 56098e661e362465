import type { ReactElement } from 'react';
import { View } from 'react-native';

/** The small color square that precedes a name in a chip, legend or table. */
export function Swatch({ color }: { color: string }): ReactElement {
  return <View className="h-3 w-3 rounded border border-ink/30" style={{ backgroundColor: color }} />;
}
