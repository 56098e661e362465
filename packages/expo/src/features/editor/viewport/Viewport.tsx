import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { EditorState, PaneRole } from '~/store/editor-store';
import { useEditorState } from '../session/hooks';
import { useEditorLayout } from '../use-editor-layout';
import { ViewportPane } from './ViewportPane';

function listPaneRoles({ comparison }: EditorState): PaneRole[] {
  if (!comparison) return ['single'];
  return comparison.maximizedPane ? [comparison.maximizedPane] : ['before', 'after'];
}

/** One pane, or Compare's two. Each has its own GL context, because scissoring is unreliable on phones. */
export function Viewport(): ReactElement {
  const roles = useEditorState(useShallow(listPaneRoles));
  const { isStacked } = useEditorLayout();
  return (
    <View className={clsx('absolute inset-0 gap-0.5 bg-ink', !isStacked && 'flex-row')}>
      {roles.map((role) => (
        <ViewportPane key={role} role={role} />
      ))}
    </View>
  );
}
