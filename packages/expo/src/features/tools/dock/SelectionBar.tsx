import type { ReactElement } from 'react';
import { Icon } from '~/components/Icon';
import { RaisedSurface } from '~/components/RaisedSurface';
import { Swatch } from '~/components/Swatch';
import { Text } from '~/components/Text';
import { useSession } from '~/features/editor/session/hooks';
import { useSelectionSummary } from '~/features/inspector/use-selection';

/** Names the selection on a phone, and opens the inspector. */
export function SelectionBar(): ReactElement | null {
  const { store } = useSession();
  const summary = useSelectionSummary();
  if (!summary) return null;
  return (
    <RaisedSurface
      aria-label={`Inspect ${summary.title} ${summary.brief}`}
      onPress={() => store.setState({ panel: 'inspector' })}
      className="flex-1"
      contentClassName="h-touch flex-row items-center gap-1.5 overflow-hidden pl-3.5 pr-2"
    >
      <Swatch color={summary.color} />
      <Text weight="heavy" numberOfLines={1} className="flex-1">
        {summary.title}
        <Text variant="label" tone="muted">
          {`\u2002${summary.brief}`}
        </Text>
      </Text>
      <Icon name="chevron-up" />
    </RaisedSurface>
  );
}
