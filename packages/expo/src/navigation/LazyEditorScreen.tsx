import { lazy, Suspense, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { StateMessage } from '~/components/StateMessage';
import type { ScreenProps } from './routes';

// The editor and three form a separate chunk, which Sign-in does not need.
const importEditor = () => import('~/features/editor/EditorScreen');
const EditorScreen = lazy(async () => ({ default: (await importEditor()).EditorScreen }));

/** Downloads the chunk early, so that a cached scene still opens if the network is lost later. */
export function preloadEditor(): void {
  // A failure needs no handling here: opening a scene requests the chunk again and reports its error.
  if (Platform.OS === 'web') importEditor().catch(() => {});
}

export function LazyEditorScreen(props: ScreenProps<'Editor'>): ReactElement {
  return (
    <Suspense fallback={<StateMessage kind="loading" title="Opening the scene…" className="flex-1" />}>
      <EditorScreen key={props.route.params.sceneId} {...props} />
    </Suspense>
  );
}
