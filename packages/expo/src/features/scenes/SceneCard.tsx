import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { AvatarStack } from '~/components/AvatarStack';
import { IconButton } from '~/components/IconButton';
import { ModelIllustration } from '~/components/illustration/ModelIllustration';
import { Menu, type MenuItem } from '~/components/Menu';
import { Pill } from '~/components/Pill';
import { RaisedSurface } from '~/components/RaisedSurface';
import { Text } from '~/components/Text';
import { getMemberColor, ROLE_LABELS } from '~/lib/members';
import { useRootNavigation } from '~/navigation/routes';
import { formatUpdatedTime } from './format-updated-time';
import type { SceneSummary } from './scene-list';
import type { SceneAction } from './SceneActionDialog';
import { useThumbnailSource } from './use-thumbnail-source';

interface SceneCardProps {
  scene: SceneSummary;
  now: Date;
  onAction: (action: SceneAction) => void;
}

export const SceneCard = memo(function SceneCard({ scene, now, onAction }: SceneCardProps): ReactElement {
  const navigation = useRootNavigation();
  const openScene = (): void => navigation.navigate('Editor', { sceneId: scene.id });
  const updatedText = `Updated ${formatUpdatedTime(new Date(scene.updatedAt), now)}`;
  const members = scene.members.map((member, index) => ({ ...member, color: getMemberColor(index) }));

  const roleItems: MenuItem[] =
    scene.role === 'owner'
      ? [
          { label: 'Rename', icon: 'pencil-outline', onSelect: () => onAction({ kind: 'rename', scene }) },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            isDanger: true,
            onSelect: () => onAction({ kind: 'delete', scene }),
          },
        ]
      : [
          {
            label: 'Leave',
            icon: 'logout',
            isDanger: true,
            onSelect: () => onAction({ kind: 'leave', scene }),
          },
        ];

  return (
    <View>
      <RaisedSurface shape="card" contentClassName="overflow-hidden" onPress={openScene}>
        <View className="h-[140px] border-b border-hairline bg-paper lg:h-44">
          {scene.thumbnailPath === null ? (
            <ModelIllustration name="emptySite" className="flex-1" />
          ) : (
            <Thumbnail storagePath={scene.thumbnailPath} />
          )}
        </View>
        <View className="min-h-[60px] flex-row items-center gap-2 py-2 pl-3.5 pr-touch">
          <View className="flex-1">
            <Text variant="heading" numberOfLines={1}>
              {scene.name}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {updatedText}
            </Text>
          </View>
          {members.length > 1 && <AvatarStack people={members} />}
          <Pill label={ROLE_LABELS[scene.role]} />
        </View>
      </RaisedSurface>
      {/* A sibling of the card, because screen readers cannot reach a button inside a button. */}
      <Menu
        label="Scene actions"
        items={[{ label: 'Open', icon: 'cube-outline', onSelect: openScene }, ...roleItems]}
        className="absolute bottom-2.5 right-0.5"
        renderTrigger={(openMenu) => (
          <IconButton
            icon="dots-vertical"
            label={`Actions for ${scene.name}`}
            variant="flat"
            tone="muted"
            onPress={openMenu}
          />
        )}
      />
    </View>
  );
});

function Thumbnail({ storagePath }: { storagePath: string }): ReactElement {
  return (
    <Image source={useThumbnailSource(storagePath)} resizeMode="contain" style={StyleSheet.absoluteFill} />
  );
}
