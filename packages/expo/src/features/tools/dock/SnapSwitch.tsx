import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '~/components/IconButton';
import { useToolSettings } from '../hooks';

/** It is struck through when off, and never amber, which marks only the active tool. */
export function SnapSwitch(): ReactElement {
  const [{ isSnapEnabled }, changeSettings] = useToolSettings();
  return (
    <View className="items-center justify-center">
      <IconButton
        icon={isSnapEnabled ? 'magnet-on' : 'magnet'}
        label={isSnapEnabled ? 'Turn snapping off' : 'Turn snapping on'}
        tone={isSnapEnabled ? 'ink' : 'muted'}
        onPress={() => changeSettings({ isSnapEnabled: !isSnapEnabled })}
      />
      {!isSnapEnabled && (
        <View pointerEvents="none" className="absolute h-[3px] w-8 -rotate-45 rounded-full bg-void" />
      )}
    </View>
  );
}
