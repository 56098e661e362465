import type { VolumeChange } from '@basswood/core/compare';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const KIND_CLASSES = {
  added: 'border-gain bg-gain',
  removed: 'border-dashed border-void bg-void/25',
  changed: 'border-ink/30 bg-amber',
};

export function ChangeSwatch({ kind }: Pick<VolumeChange, 'kind'>): ReactElement {
  return <View className={clsx('h-3 w-3 rounded border', KIND_CLASSES[kind])} />;
}
