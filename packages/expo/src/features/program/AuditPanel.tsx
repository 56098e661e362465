import { COLORS } from '@basswood/config/tokens';
import {
  getProgramType,
  listScopeVolumes,
  sortVolumesByLevel,
  summarizeVolumes,
  type AreaAudit,
  type AuditScope,
} from '@basswood/core/program';
import type { ProgramType } from '@basswood/core/records';
import { formatCount } from '@basswood/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Text } from '~/components/Text';
import { Panel, PanelSection } from '~/features/editor/panel/Panel';
import { AuditVolumeRow } from './AuditVolumeRow';
import { BreakdownLines } from './BreakdownLines';
import { useProgram, useProgramTypes } from './hooks';
import { PagedList } from './PagedList';

function describeScope(scope: AuditScope, types: ProgramType[]): { name: string; color: string } {
  if (scope === 'total') return { name: 'Total', color: COLORS.well };
  return scope.typeKey === null
    ? { name: 'Unassigned', color: COLORS.wood }
    : getProgramType(types, scope.typeKey);
}

interface AuditPanelProps {
  audit: AreaAudit;
  /** Null returns to the table. */
  onChange(audit: AreaAudit | null): void;
}

/** The volumes and floors behind one figure of the table. */
export function AuditPanel({ audit, onChange }: AuditPanelProps): ReactElement {
  const { name, color } = describeScope(audit.scope, useProgramTypes());
  const volumes = sortVolumesByLevel(listScopeVolumes(useProgram(), audit.scope));
  const summary = summarizeVolumes(volumes);

  return (
    <Panel
      title={name}
      subtitle={`${formatCount(volumes.length, 'volume')} · ${formatCount(summary.floorCount, 'floor')}`}
      icon="layers-outline"
      iconFill={color}
      action={<Button label="All types" variant="link" onPress={() => onChange(null)} />}
    >
      <View className="-mt-px px-gutter pb-2">
        <BreakdownLines breakdown={summary} />
      </View>
      <PanelSection title="Volumes">
        {volumes.length === 0 && <Text tone="muted">This option has no volume of this type yet.</Text>}
        <PagedList
          items={volumes}
          renderItem={(volumeArea) => (
            <AuditVolumeRow
              key={volumeArea.volume.id}
              volumeArea={volumeArea}
              audit={audit}
              onChange={onChange}
            />
          )}
        />
      </PanelSection>
    </Panel>
  );
}
