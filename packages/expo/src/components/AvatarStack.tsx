import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';

interface AvatarStackProps {
  people: readonly { userId: string; displayName: string; color: string }[];
  maxCount?: number;
}

export function AvatarStack({ people, maxCount = 3 }: AvatarStackProps): ReactElement {
  return (
    <View className="flex-row pl-1.5">
      {people.slice(0, maxCount).map(({ userId, displayName, color }) => (
        <View key={userId} className="-ml-1.5">
          <Avatar displayName={displayName} color={color} />
        </View>
      ))}
    </View>
  );
}
