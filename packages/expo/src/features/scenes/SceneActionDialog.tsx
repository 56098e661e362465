import type { ReactElement } from 'react';
import { ConfirmDialog } from '~/components/ConfirmDialog';
import { NameDialog } from '~/components/NameDialog';
import { api } from '~/lib/api';
import { refreshSceneList, type SceneSummary } from './scene-list';

export interface SceneAction {
  kind: 'rename' | 'delete' | 'leave';
  scene: SceneSummary;
}

export function SceneActionDialog({
  kind,
  scene,
  onClose,
}: SceneAction & { onClose: () => void }): ReactElement {
  const sceneId = scene.id;
  switch (kind) {
    case 'rename':
      return (
        <NameDialog
          title="Rename scene"
          initialName={scene.name}
          onSubmit={(name) => api.scenes.rename.mutate({ sceneId, name }).then(refreshSceneList)}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          title={`Delete “${scene.name}”?`}
          message="Its options, imports and revisions are deleted for everyone in it. This cannot be undone."
          confirmLabel="Delete scene"
          isDanger
          onConfirm={() => api.scenes.delete.mutate({ sceneId }).then(refreshSceneList)}
          onClose={onClose}
        />
      );
    case 'leave':
      return (
        <ConfirmDialog
          title={`Leave “${scene.name}”?`}
          message="Your work stays in the scene. You will need its invite code to come back."
          confirmLabel="Leave scene"
          isDanger
          onConfirm={() => api.members.leave.mutate({ sceneId }).then(refreshSceneList)}
          onClose={onClose}
        />
      );
  }
}
