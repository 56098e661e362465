import type { ReactElement } from 'react';
import { Button } from '~/components/Button';
import { useToolController, useToolFeedback } from '../hooks';

/** The buttons of the current step, such as Cancel and Done, which a finger needs in place of Escape and Enter. */
export function ToolActions(): ReactElement[] {
  const { runAction } = useToolController();
  const actionIds = useToolFeedback(({ actions }) => actions.map(({ id }) => id));
  const labels = useToolFeedback(({ actions }) => actions.map(({ label }) => label));
  return actionIds.map((id, index) => (
    <Button
      key={id}
      label={labels[index]}
      size="compact"
      variant={id === 'done' ? 'primary' : 'secondary'}
      onPress={() => runAction(id)}
    />
  ));
}
