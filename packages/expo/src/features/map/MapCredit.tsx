import { listContextVolumes, MAP_CREDIT, MAP_CREDIT_URL } from '@basswood/core/site';
import type { ReactElement } from 'react';
import { Linking, Pressable } from 'react-native';
import { Text } from '~/components/Text';
import { useDocument } from '~/features/editor/session/hooks';

export function MapCredit(): ReactElement | null {
  if (useDocument(listContextVolumes).length === 0) return null;
  return (
    <Pressable
      role="link"
      onPress={() => void Linking.openURL(MAP_CREDIT_URL)}
      className="rounded-md bg-paper/90 px-1.5 active:opacity-60 web:hover:bg-card"
    >
      <Text variant="caption">{MAP_CREDIT}</Text>
    </Pressable>
  );
}
