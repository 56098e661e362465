import type { ReactElement } from 'react';
import { Button } from '~/components/Button';
import { DimensionPill } from '../dimensions/DimensionPill';
import { useToolController, useToolFeedback } from '../hooks';

/** The length of the last segment of a chain, which has no place in the model. */
function DockedDimension(): ReactElement | null {
  const pill = useToolFeedback(({ dimensions }) => {
    const docked = dimensions.find(({ segments }) => segments.length === 0);
    return docked ? { id: docked.id, label: docked.label, text: docked.text } : null;
  });
  return pill && <DimensionPill {...pill} isEditable />;
}

/** The buttons of the current step, such as Cancel and Done, which a finger needs in place of Escape and Enter. */
export function ToolActions(): ReactElement {
  const { runAction } = useToolController();
  const actionIds = useToolFeedback(({ actions }) => actions.map(({ id }) => id));
  const labels = useToolFeedback(({ actions }) => actions.map(({ label }) => label));
  return (
    <>
      <DockedDimension />
      {actionIds.map((id, index) => (
        <Button
          key={id}
          label={labels[index]}
          size="compact"
          variant={id === 'done' ? 'primary' : 'secondary'}
          className="shrink"
          onPress={() => runAction(id)}
        />
      ))}
    </>
  );
}
