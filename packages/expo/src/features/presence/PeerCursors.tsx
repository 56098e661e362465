import { COLORS } from '@basswood/config/tokens';
import type { Presence } from '@basswood/core/records';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useSession } from '~/features/editor/session/hooks';
import { usePane } from '~/features/editor/viewport/use-pane';
import { WorldAnchor } from '~/features/editor/viewport/WorldAnchor';
import { TOOLS } from '~/features/tools/tool-catalog';
import { usePresence } from './use-participants';

const CURSOR_SIZE = { width: 168, height: 56 };
const ARROW_PATH = 'M2 2 L19 8.5 L11.2 11.2 L8.5 19 Z';
/** WorldAnchor centers its child, so this offset puts the arrow's tip, at (2, 2), on the point. */
const TIP_OFFSET = { x: CURSOR_SIZE.width / 2 - 2, y: CURSOR_SIZE.height / 2 - 2 };

const Cursor = memo(function Cursor({
  displayName,
  color,
  activeTool,
}: Pick<Presence, 'displayName' | 'color' | 'activeTool'>) {
  const tool = activeTool && TOOLS[activeTool];
  return (
    <View
      accessible
      pointerEvents="none"
      role="img"
      aria-label={`${displayName}’s cursor${tool ? `, ${tool.label}` : ''}`}
      style={CURSOR_SIZE}
    >
      <Svg width={21} height={21}>
        <Path d={ARROW_PATH} fill={color} stroke={COLORS.card} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
      <View className="-mt-1 flex-row pl-4">
        <View
          className="shrink flex-row items-center gap-1 rounded-full px-2.5 py-0.5"
          style={{ backgroundColor: color }}
        >
          <Text variant="label" tone="inverse" numberOfLines={1} className="shrink">
            {displayName}
          </Text>
          {tool && <Icon name={tool.icon} size={14} tone="inverse" />}
        </View>
      </View>
    </View>
  );
});

/** The cursors of the people who are looking at this pane's option. */
export function PeerCursors(): ReactElement {
  const session = useSession();
  const pane = usePane();
  const peers = usePresence((participants) => participants).filter(
    ({ userId, optionId }) => userId !== session.userId && optionId === pane.optionId,
  );

  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      {peers.map(
        ({ userId, cursor, displayName, color, activeTool }) =>
          cursor && (
            <WorldAnchor key={userId} point={cursor} offset={TIP_OFFSET}>
              <Cursor displayName={displayName} color={color} activeTool={activeTool} />
            </WorldAnchor>
          ),
      )}
    </View>
  );
}
