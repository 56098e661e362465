import { getTypeArea, listProgramTypes, type OptionProgram } from '@basswood/core/program';
import type { ProgramType } from '@basswood/core/records';
import { formatArea } from '@basswood/core/units';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Swatch } from '~/components/Swatch';
import { Text } from '~/components/Text';
import { PanelSection } from '~/features/editor/panel/Panel';
import { useSession, useUnits } from '~/features/editor/session/hooks';
import { formatAreaCell } from './area-text';
import { StackedBar } from './AreaBars';
import { getAuditStore } from './audit-store';
import { useProgramTypes } from './hooks';
import { PressableRow } from './PressableRow';

interface OptionBarProps extends OptionProgram {
  sceneTypes: ProgramType[];
  maxArea: number;
}

const OptionBar = memo(function OptionBar({
  option,
  program,
  sceneTypes,
  maxArea,
}: OptionBarProps): ReactElement {
  const session = useSession();
  const units = useUnits();
  const segments = listProgramTypes(sceneTypes, [program])
    .map((type) => ({ ...type, area: getTypeArea(program, type.key) }))
    .filter(({ area }) => area > 0);
  const segmentLabels = segments.map(({ name, area }) => `${name} ${formatAreaCell(area, units)}`);

  function auditOption(): void {
    session.switchOption(option.id);
    getAuditStore(session).setState({ scope: 'total' }, true);
  }

  return (
    <PressableRow
      label={[option.name, formatArea(program.total, units), ...segmentLabels].join(', ')}
      onPress={auditOption}
    >
      <View className="flex-row gap-2">
        <Text numberOfLines={1} className="flex-1">
          {option.name}
        </Text>
        <Text weight="heavy">{formatAreaCell(program.total, units)}</Text>
      </View>
      <StackedBar segments={segments} maxArea={maxArea} />
      <View className="flex-row flex-wrap pt-1">
        {segments.map(({ key, name, color, area }) => (
          <View key={key} className="max-w-full flex-row items-center gap-1 pr-3">
            <Swatch color={color} />
            <Text variant="caption" numberOfLines={1} className="shrink">
              {name}
            </Text>
            <Text variant="caption" tone="ink" weight="bold">
              {formatAreaCell(area, units)}
            </Text>
          </View>
        ))}
      </View>
    </PressableRow>
  );
});

/** Every option's area by type, on one scale. */
export function OptionChart({ optionPrograms }: { optionPrograms: OptionProgram[] }): ReactElement {
  const sceneTypes = useProgramTypes();
  const maxArea = Math.max(...optionPrograms.map(({ program }) => program.total));
  return (
    <PanelSection title="All options">
      {optionPrograms.map(({ option, program }) => (
        <OptionBar
          key={option.id}
          option={option}
          program={program}
          sceneTypes={sceneTypes}
          maxArea={maxArea}
        />
      ))}
    </PanelSection>
  );
}
