import { removeRoundingError } from '../../editing';
import type { Vec3 } from '../../math';
import type { ToolFeedback } from '../feedback';
import type { ToolContext, ToolState } from '../state';

export function createDraftStroke(
  context: ToolContext,
  points: Vec3[],
): NonNullable<ToolFeedback['draftStroke']> {
  const { strokeColor, strokeWidth } = context.getSettings();
  return { points, color: strokeColor, width: strokeWidth };
}

export function commitStroke(context: ToolContext, points: Vec3[], isClosed: boolean): ToolState {
  const { host } = context;
  const storedPoints = (isClosed ? [...points, points[0]] : points).map(
    (point) => point.map(removeRoundingError) as Vec3,
  );
  const record = {
    id: host.createId(),
    optionId: host.getOptionId(),
    ...createDraftStroke(context, storedPoints),
  };
  return context.commit({
    label: 'Sketch',
    changes: {},
    subjectIds: [],
    otherEdits: [{ op: 'create', entity: 'stroke', record }],
  });
}
