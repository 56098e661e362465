import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { IconButton } from '~/components/IconButton';
import { TextField } from '~/components/TextField';
import type { SceneSummary } from './scene-list';
import { SceneGrid } from './SceneGrid';
import { searchScenes } from './search-scenes';

const MIN_SEARCHABLE_SCENE_COUNT = 7;

interface SceneBrowserProps {
  scenes: SceneSummary[];
  contentWidth: number;
}

/** The grid of scenes, under a search field once the list is long. */
export function SceneBrowser({ scenes, contentWidth }: SceneBrowserProps): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingScenes = useMemo(() => searchScenes(scenes, deferredQuery), [scenes, deferredQuery]);

  const searchField = (
    <TextField
      label="Search scenes"
      isLabelHidden
      placeholder="Search scenes"
      icon="magnify"
      enterKeyHint="search"
      autoCorrect={false}
      autoComplete="off"
      value={query}
      onChangeText={setQuery}
      trailing={
        query !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            variant="flat"
            tone="muted"
            className="-mr-3"
            onPress={() => setQuery('')}
          />
        )
      }
      className="px-2.5 py-2 lg:w-1/3"
    />
  );
  const isSearchable = scenes.length >= MIN_SEARCHABLE_SCENE_COUNT || query !== '';

  return (
    <SceneGrid
      scenes={matchingScenes}
      contentWidth={contentWidth}
      header={isSearchable ? searchField : undefined}
    />
  );
}
