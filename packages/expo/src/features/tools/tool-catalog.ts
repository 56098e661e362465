import { toolIdSchema, type ToolId } from '@basswood/core/records';
import type { IconName } from '~/components/Icon';

interface ToolDescription {
  label: string;
  icon: IconName;
  key?: string;
}

export const TOOLS: Record<ToolId, ToolDescription> = {
  box: { label: 'Box', icon: 'cube-outline', key: 'B' },
  pushPull: { label: 'Push-Pull', icon: 'arrow-expand-up', key: 'P' },
  cut: { label: 'Cut', icon: 'box-cutter', key: 'C' },
  slab: { label: 'Slab', icon: 'layers-outline', key: 'L' },
  wall: { label: 'Wall', icon: 'wall', key: 'W' },
  move: { label: 'Move', icon: 'cursor-move', key: 'M' },
  stretch: { label: 'Stretch', icon: 'arrow-expand-horizontal', key: 'S' },
  sketch: { label: 'Sketch', icon: 'draw', key: 'K' },
  component: { label: 'Components', icon: 'sofa-outline' },
  measure: { label: 'Measure', icon: 'tape-measure', key: 'T' },
};

export const MODELLING_TOOL_IDS: readonly ToolId[] = toolIdSchema.exclude(['component', 'measure']).options;
