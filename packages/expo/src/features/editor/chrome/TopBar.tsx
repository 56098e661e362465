import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { IconButton } from '~/components/IconButton';
import { Text } from '~/components/Text';
import { CompareModeSwitch } from '~/features/compare/CompareModeSwitch';
import { OptionPills } from '~/features/options/OptionPills';
import { OfflineBanner } from '~/features/presence/OfflineBanner';
import { ParticipantsStrip } from '~/features/presence/ParticipantsStrip';
import { useDocument, useEditorState, useSession } from '../session/hooks';
import { useEditorLayout } from '../use-editor-layout';
import { OverflowMenu } from './OverflowMenu';
import { SaveStatus } from './SaveStatus';

const PILL_CLASSES = 'h-touch flex-row items-center rounded-full border border-hairline bg-card';

function SceneTitle(): ReactElement {
  const name = useDocument((document) => document.scene.name);
  return (
    <Text variant="heading" role="heading" numberOfLines={1} className="shrink grow">
      {name}
    </Text>
  );
}

export function TopBar({ onLeave }: { onLeave(): void }): ReactElement {
  const { store } = useSession();
  const { isWide, isStacked, margins } = useEditorLayout();
  const isComparing = useEditorState((state) => state.comparison !== null);
  const optionControls = isComparing ? <CompareModeSwitch /> : <OptionPills />;

  return (
    <View
      pointerEvents="box-none"
      className="absolute gap-3"
      style={{ top: margins.top, left: margins.left, right: margins.right }}
    >
      <View pointerEvents="box-none" className="flex-row items-center gap-2.5">
        <View pointerEvents="box-none" className="min-w-64 flex-1 flex-row items-center gap-2.5">
          <IconButton icon="arrow-left" label="Back to scenes" onPress={onLeave} />
          <View className={clsx(PILL_CLASSES, 'shrink pl-4', isWide ? 'gap-3 pr-4' : 'flex-1')}>
            <SceneTitle />
            {isWide ? <SaveStatus /> : <ParticipantsStrip />}
          </View>
        </View>
        {!isStacked && (
          <View pointerEvents="box-none" className="shrink">
            {optionControls}
          </View>
        )}
        <View
          pointerEvents="box-none"
          className={clsx('flex-row items-center justify-end gap-2.5', isWide && 'min-w-80 flex-1')}
        >
          {isWide && (
            <>
              <View className={PILL_CLASSES}>
                <ParticipantsStrip />
              </View>
              <Button
                label="Share"
                icon="account-plus-outline"
                variant="primary"
                onPress={() => store.setState({ panel: 'share' })}
              />
            </>
          )}
          <OverflowMenu />
        </View>
      </View>
      {isStacked && optionControls}
      <View pointerEvents="box-none" className="items-center px-14">
        <OfflineBanner />
      </View>
    </View>
  );
}
