import type { Transform } from '../math';
import type { Volume } from '../records';
import type { Placement } from '../shapes';
import type { ToolHost } from './types';

export function createPlacement(
  host: ToolHost,
  world: Transform,
  fields: Pick<Volume, 'id' | 'kind' | 'dims'> & Partial<Volume>,
): Placement {
  const volume: Volume = {
    optionId: host.getOptionId(),
    componentType: null,
    transform: world,
    profile: null,
    csgOp: 'add',
    gluedTo: [],
    programType: null,
    locked: false,
    updatedBy: host.userId,
    updatedAt: host.getTimestamp(),
    ...fields,
  };
  return { volume, world };
}
