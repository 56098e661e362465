import type { ReactElement } from 'react';
import { ShareContent } from '~/features/share/ShareContent';
import { useSession } from '../session/hooks';
import { Panel } from './Panel';

export function SharePanel(): ReactElement {
  return (
    <Panel title="Share" subtitle="Who can open this scene" icon="account-plus-outline">
      <ShareContent sceneId={useSession().sceneId} />
    </Panel>
  );
}
