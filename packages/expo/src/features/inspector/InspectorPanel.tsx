import { getVolumeLabel, type Volume } from '@basswood/core/records';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { ColorSwatches } from '~/components/ColorSwatches';
import { IconButton } from '~/components/IconButton';
import { NameDialog } from '~/components/NameDialog';
import { Toggle } from '~/components/Toggle';
import { Panel, PanelSection } from '~/features/editor/panel/Panel';
import { useCanEdit } from '~/features/editor/session/hooks';
import { CopyToOptionButton } from '~/features/options/CopyToOptionButton';
import { useToolController } from '~/features/tools/hooks';
import { useLayout } from '~/lib/use-layout';
import { GeometrySection } from './GeometrySection';
import { ProgramSection } from './ProgramSection';
import { SolidSection } from './SolidSection';
import { useSelectedVolumes, useSelectionSummary } from './use-selection';

function RenameButton({ volume }: { volume: Volume }): ReactElement {
  const { commands } = useToolController();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label="Rename"
        variant="flat"
        tone="muted"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NameDialog
          title="Rename"
          initialName={getVolumeLabel(volume)}
          onSubmit={(name) => commands.updateVolumes([volume.id], { name })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function ColorSection({ volumes }: { volumes: Volume[] }): ReactElement | null {
  const { commands } = useToolController();
  const paintable = volumes.filter(({ csgOp }) => csgOp === 'add');
  if (paintable.length === 0) return null;
  const colors = new Set(paintable.map(({ color }) => color ?? null));
  const setColor = (color: string | null): void =>
    commands.updateVolumes(
      paintable.map(({ id }) => id),
      { color },
    );
  return (
    <PanelSection title="Colour">
      <ColorSwatches label="Colour" value={colors.size === 1 ? [...colors][0] : null} onChange={setColor} />
      {paintable.some(({ color }) => color) && (
        <Button label="Remove colour" variant="link" className="self-start" onPress={() => setColor(null)} />
      )}
    </PanelSection>
  );
}

function SelectionActions({ isLocked }: { isLocked: boolean }): ReactElement {
  const { commands } = useToolController();
  return (
    <View className="flex-row gap-2.5">
      <Button
        label="Duplicate"
        icon="content-copy"
        className="flex-1"
        onPress={commands.duplicateSelection}
      />
      <Button
        label="Delete"
        icon="trash-can-outline"
        variant="danger"
        className="flex-1"
        isDisabled={isLocked}
        onPress={commands.deleteSelection}
      />
    </View>
  );
}

export function InspectorPanel(): ReactElement | null {
  const { commands } = useToolController();
  const canEdit = useCanEdit();
  const { isWide } = useLayout();
  const selected = useSelectedVolumes();
  const summary = useSelectionSummary();
  if (!summary) return null;

  const volumes = selected.map(({ volume }) => volume);
  const volumeIds = volumes.map(({ id }) => id);
  const single = selected.length === 1 ? selected[0] : null;
  const isLocked = volumes.some(({ locked }) => locked);
  return (
    <Panel
      title={summary.title}
      subtitle={summary.subtitle}
      icon={summary.icon}
      iconFill={summary.color}
      action={single && canEdit && <RenameButton volume={single.volume} />}
      footer={canEdit && <SelectionActions isLocked={isLocked} />}
    >
      {/* The key discards half-typed text when the selection changes. */}
      <View key={volumeIds[0]}>
        {/* A phone's sheet shows one section at a time, and the sizes are already on the pills. */}
        {!isWide && <ProgramSection volumes={volumes} />}
        {single && <GeometrySection placed={single} isDisabled={isLocked || !canEdit} />}
        {isWide && <ProgramSection volumes={volumes} />}
        {single && <SolidSection placed={single} isDisabled={isLocked || !canEdit} />}
        {canEdit && (
          <PanelSection>
            <Toggle
              label="Lock"
              icon={isLocked ? 'lock-outline' : 'lock-open-variant-outline'}
              value={isLocked}
              onChange={(locked) => commands.updateVolumes(volumeIds, { locked })}
              className="-my-1.5"
            />
            <CopyToOptionButton volumeIds={volumeIds} />
          </PanelSection>
        )}
        {canEdit && <ColorSection volumes={volumes} />}
      </View>
    </Panel>
  );
}
