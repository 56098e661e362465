import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PaneRole } from '~/store/editor-store';
import { useEditorState } from '../session/hooks';
import { useEditorLayout } from '../use-editor-layout';
import { ViewportPane } from './ViewportPane';

/** One pane, or Compare's two. Each has its own GL context, because scissoring is unreliable on phones. */
export function Viewport(): ReactElement {
  const { isStacked, contentTop } = useEditorLayout();
  const isComparing = useEditorState((state) => state.comparison !== null);
  const maximizedPane = useEditorState((state) => state.comparison?.maximizedPane ?? null);
  const roles: PaneRole[] = isComparing ? ['before', 'after'] : ['single'];
  // The top bar would cover a third of the upper of two stacked panes.
  const top = isStacked && isComparing && !maximizedPane ? contentTop : 0;

  return (
    <View
      className={clsx('absolute inset-x-0 bottom-0 gap-0.5 bg-ink', !isStacked && 'flex-row')}
      style={{ top }}
    >
      {roles.map((role, index) => {
        // A covered pane stays mounted, so that flipping between the two uploads nothing.
        const isCovered = maximizedPane !== null && maximizedPane !== role;
        return (
          <View
            // The first pane keeps its context and compiled shaders when Compare opens or closes.
            key={index}
            // View flattening would re-parent the pane at each flip, which destroys its GL context on Android.
            collapsable={false}
            aria-hidden={isCovered}
            pointerEvents={isCovered ? 'none' : 'auto'}
            className={clsx(
              maximizedPane ? 'absolute inset-0' : 'flex-1',
              isCovered && 'opacity-0 web:invisible',
            )}
          >
            <ViewportPane role={role} />
          </View>
        );
      })}
    </View>
  );
}
