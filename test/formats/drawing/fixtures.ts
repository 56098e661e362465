import { evaluateOption } from '@basswood/core/kernel';
import { DEFAULT_PROGRAM_TYPES, type Volume } from '@basswood/core/records';
import { createDrawing, type DrawingSource } from '@basswood/formats/drawing';

interface SourceOverrides {
  scene?: Partial<DrawingSource['scene']>;
  option?: Partial<DrawingSource['option']>;
  placement?: DrawingSource['placement'];
}

export function createSource(
  volumes: Volume[],
  { scene, option, placement }: SourceOverrides = {},
): DrawingSource {
  return {
    scene: { name: 'Test house', units: 'm', northAngle: 0, programTypes: DEFAULT_PROGRAM_TYPES, ...scene },
    option: { name: 'Option A', roomNames: [], ...option },
    solid: evaluateOption(volumes),
    placement: placement ?? { axis: 'z', offset: 1.2 },
  };
}

export function drawVolumes(volumes: Volume[], overrides?: SourceOverrides) {
  const result = createDrawing(createSource(volumes, overrides));
  if (result.ok === false) throw new Error(result.reason);
  return result.value;
}
