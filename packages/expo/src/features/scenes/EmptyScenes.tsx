import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '~/components/Button';
import { ModelIllustration } from '~/components/illustration/ModelIllustration';
import { ScreenHeading } from '~/components/ScreenHeading';

export function EmptyScenes({
  onCreate,
  onJoin,
}: {
  onCreate: () => void;
  onJoin: () => void;
}): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center p-gutter pb-16">
      <View className="w-full max-w-form gap-6">
        <ModelIllustration name="emptySite" className="h-48" />
        <ScreenHeading
          title="Start with a block"
          message="Make a scene of your own, or join a colleague’s with their six-character code."
        />
        <View className="gap-3">
          <Button label="New scene" icon="plus" variant="primary" size="large" onPress={onCreate} />
          <Button label="Join with code" size="large" onPress={onJoin} />
        </View>
      </View>
    </ScrollView>
  );
}
