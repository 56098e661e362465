import { buildProgramTable, type AuditScope } from '@basswood/core/program';
import type { ReactElement } from 'react';
import { Button } from '~/components/Button';
import { Text } from '~/components/Text';
import { Panel, PanelSection } from '~/features/editor/panel/Panel';
import { useCanEdit, useUnits } from '~/features/editor/session/hooks';
import { AssignSection } from './AssignSection';
import { ExportSection } from './ExportSection';
import { useOptionPrograms, useProgram, useProgramTypes } from './hooks';
import { OptionChart } from './OptionChart';
import { OptionSwitch } from './OptionSwitch';
import { SiteSection } from './SiteSection';
import { TypeTable } from './TypeTable';

interface OverviewPanelProps {
  onAudit(scope: AuditScope): void;
  onEditTypes(): void;
}

export function OverviewPanel({ onAudit, onEditTypes }: OverviewPanelProps): ReactElement {
  const units = useUnits();
  const canEdit = useCanEdit();
  const optionPrograms = useOptionPrograms();
  const table = buildProgramTable(useProgram(), useProgramTypes());
  const isEmpty = table.rows.length === 0 && table.unassigned.volumes.length === 0;
  const hasOtherOptions = optionPrograms.length > 1;

  return (
    <Panel
      title="Program"
      subtitle={`Gross floor area in ${units}²`}
      icon="chart-bar"
      action={canEdit && <Button label="Edit targets" variant="link" onPress={onEditTypes} />}
    >
      <PanelSection>
        {hasOtherOptions && <OptionSwitch optionPrograms={optionPrograms} />}
        {isEmpty ? (
          <Text tone="muted">
            No floor area yet.{canEdit && ' Draw a box and give it a type to see its area here.'}
          </Text>
        ) : (
          <TypeTable table={table} onSelect={onAudit} />
        )}
      </PanelSection>
      {canEdit && <AssignSection />}
      {hasOtherOptions && <OptionChart optionPrograms={optionPrograms} />}
      <SiteSection floorArea={table.total.area} />
      {optionPrograms.some(({ program }) => program.volumes.size > 0) && (
        <ExportSection optionPrograms={optionPrograms} />
      )}
    </Panel>
  );
}
