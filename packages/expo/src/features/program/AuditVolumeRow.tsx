import type { AreaAudit, AreaBreakdown, VolumeArea } from '@basswood/core/program';
import { getVolumeLabel } from '@basswood/core/records';
import { formatArea, formatCount, formatLength } from '@basswood/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useUnits } from '~/features/editor/session/hooks';
import { chooseBreakdownDecimals, describeDeductions } from './area-text';
import { PagedList } from './PagedList';
import { PressableRow } from './PressableRow';

interface AreaRowProps {
  title: string;
  detail: string;
  breakdown: AreaBreakdown;
  icon?: IconName;
  isSelected: boolean;
  onPress(): void;
}

function AreaRow({ title, detail, breakdown, icon, isSelected, onPress }: AreaRowProps): ReactElement {
  const units = useUnits();
  const decimals = chooseBreakdownDecimals(breakdown, units);
  const areaText = formatArea(breakdown.area, units, decimals);
  const details = [detail, ...describeDeductions(breakdown, units, decimals)];
  return (
    <PressableRow label={[title, areaText, ...details].join(', ')} isSelected={isSelected} onPress={onPress}>
      <View className="flex-row items-center gap-1.5">
        <View className="w-5">{icon && <Icon name={icon} tone="muted" />}</View>
        <View className="flex-1">
          <View className="flex-row gap-2">
            <Text weight={icon ? 'bold' : 'regular'} numberOfLines={1} className="flex-1">
              {title}
            </Text>
            <Text weight={icon ? 'heavy' : 'regular'}>{areaText}</Text>
          </View>
          <Text variant="caption">{details.join(' · ')}</Text>
        </View>
      </View>
    </PressableRow>
  );
}

interface AuditVolumeRowProps {
  volumeArea: VolumeArea;
  audit: AreaAudit;
  onChange(audit: AreaAudit): void;
}

/** A volume's area, which expands to its floors. */
export function AuditVolumeRow({ volumeArea, audit, onChange }: AuditVolumeRowProps): ReactElement {
  const units = useUnits();
  const { volume, footprint, floors } = volumeArea;
  const isExpanded = audit.volumeId === volume.id;
  return (
    <View className="border-t border-hairline py-0.5">
      <AreaRow
        title={getVolumeLabel(volume)}
        detail={`${formatCount(floors.length, 'floor')} × ${formatArea(footprint, units, chooseBreakdownDecimals(floors[0], units))}`}
        breakdown={volumeArea}
        icon={isExpanded ? 'chevron-down' : 'chevron-right'}
        isSelected={isExpanded && audit.floorIndex === undefined}
        onPress={() => onChange({ scope: audit.scope, volumeId: isExpanded ? undefined : volume.id })}
      />
      {isExpanded && (
        <PagedList
          items={floors}
          renderItem={(floor, floorIndex) => (
            <AreaRow
              key={floorIndex}
              title={`Floor ${floorIndex + 1}`}
              detail={`at ${formatLength(floor.bottom, units)}`}
              breakdown={floor}
              isSelected={audit.floorIndex === floorIndex}
              onPress={() =>
                onChange({ ...audit, floorIndex: audit.floorIndex === floorIndex ? undefined : floorIndex })
              }
            />
          )}
        />
      )}
    </View>
  );
}
