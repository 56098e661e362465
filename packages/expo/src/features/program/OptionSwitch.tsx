import { SIZES } from '@basswood/config/tokens';
import { abbreviateOptionName } from '@basswood/core/options';
import type { OptionProgram } from '@basswood/core/program';
import { formatArea } from '@basswood/core/units';
import type { ReactElement } from 'react';
import { SegmentedControl } from '~/components/SegmentedControl';
import { useEditorState, useSession, useUnits } from '~/features/editor/session/hooks';
import { OptionPicker } from '~/features/options/OptionPicker';
import { estimatePillsWidth } from '~/features/options/pill-layout';

const SEGMENT_MARGIN = 6;
const ROW_WIDTH = SIZES.panelWidth - 2 * SIZES.gutter;

function canFitSegments(labels: string[]): boolean {
  return estimatePillsWidth(labels) + labels.length * SEGMENT_MARGIN <= ROW_WIDTH;
}

/** Segments with the fullest labels that fit, or else a menu. */
export function OptionSwitch({ optionPrograms }: { optionPrograms: OptionProgram[] }): ReactElement {
  const { switchOption } = useSession();
  const units = useUnits();
  const optionId = useEditorState((state) => state.optionId);
  const options = optionPrograms.map(({ option }) => option);
  const names = options.map((option) => option.name);
  const shortNames = names.map((name) => abbreviateOptionName(name, options));
  const namesWithAreas = optionPrograms.map(
    ({ program }, index) => `${shortNames[index]} · ${formatArea(program.total, units)}`,
  );
  const labels = [namesWithAreas, names, shortNames].find(canFitSegments);

  if (!labels) return <OptionPicker label="Option" optionId={optionId} onChange={switchOption} />;
  return (
    <SegmentedControl
      label="Option"
      options={options.map(({ id }, index) => ({ value: id, label: labels[index] }))}
      value={optionId}
      onChange={switchOption}
    />
  );
}
