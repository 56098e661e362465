import { listOptionContext } from '@basswood/core/records';
import { MAP_CREDIT } from '@basswood/core/site';
import type { ExportSettings } from '@basswood/formats/export';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '~/components/Chip';
import type { IconName } from '~/components/Icon';
import { Text } from '~/components/Text';
import { Toggle } from '~/components/Toggle';
import { Panel, PanelSection } from '~/features/editor/panel/Panel';
import { useDocument, useEditorState, useSession } from '~/features/editor/session/hooks';
import { FieldRow } from '~/features/inspector/FieldRow';
import { OptionPicker } from '~/features/options/OptionPicker';
import { PublishSection } from '~/features/revisions/PublishSection';
import { ExportDrawingButton } from '~/features/section/ExportDrawingButton';
import { ExportButton } from './ExportButton';

const FORMATS = [
  { id: 'gltf', label: 'glTF', description: 'One .glb file, in metres with Y up.' },
  { id: 'obj', label: 'OBJ', description: 'A .zip of the model and its materials, in metres with Y up.' },
  {
    id: 'drawing',
    label: 'Drawing',
    description: 'A floor plan to scale, or the section that is on, as SVG or DXF.',
  },
  { id: 'plugins', label: 'Publish to plugins', description: null },
] as const;

const TOGGLES: { setting: keyof ExportSettings; label: string; icon: IconName }[] = [
  { setting: 'isMerged', label: 'Merge into one solid', icon: 'vector-union' },
  { setting: 'hasComponents', label: 'Components', icon: 'door' },
  { setting: 'hasStrokes', label: 'Sketch lines', icon: 'draw' },
  { setting: 'hasContext', label: 'Map context', icon: 'map-outline' },
];

const DEFAULT_SETTINGS: ExportSettings = {
  isMerged: false,
  hasComponents: true,
  hasStrokes: true,
  hasContext: false,
};

interface ContentsSectionProps {
  optionId: string;
  settings: ExportSettings;
  onChange(settings: ExportSettings): void;
}

function ContentsSection({ optionId, settings, onChange }: ContentsSectionProps): ReactElement {
  const hasMap = useDocument((document) => listOptionContext(document, optionId).length > 0);
  return (
    <PanelSection title="Contents">
      <View className="-my-2">
        {TOGGLES.filter(({ setting }) => hasMap || setting !== 'hasContext').map(
          ({ setting, label, icon }) => (
            <Toggle
              key={setting}
              label={label}
              icon={icon}
              value={settings[setting]}
              onChange={(value) => onChange({ ...settings, [setting]: value })}
            />
          ),
        )}
      </View>
      {hasMap && settings.hasContext && (
        <Text variant="caption">The file carries the credit “{MAP_CREDIT}”.</Text>
      )}
    </PanelSection>
  );
}

export function ExportPanel(): ReactElement {
  const session = useSession();
  const optionId = useEditorState((state) => state.optionId);
  const [format, setFormat] = useState<(typeof FORMATS)[number]>(FORMATS[0]);
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const isModelFormat = format.id === 'gltf' || format.id === 'obj';
  const footer = isModelFormat ? (
    <ExportButton request={{ optionId, format: format.id, settings }} />
  ) : (
    format.id === 'drawing' && <ExportDrawingButton icon="tray-arrow-up" size="compact" />
  );

  return (
    <Panel title="Export" subtitle="Take an option to another tool" icon="tray-arrow-up" footer={footer}>
      <PanelSection>
        <FieldRow label="Option">
          <OptionPicker
            label="Option to export"
            optionId={optionId}
            onChange={session.switchOption}
            className="w-2/3"
          />
        </FieldRow>
        <View role="group" aria-label="Format" className="flex-row flex-wrap gap-2">
          {FORMATS.map((entry) => (
            <Chip
              key={entry.id}
              label={entry.label}
              isSelected={entry === format}
              onPress={() => setFormat(entry)}
            />
          ))}
        </View>
        {format.description && <Text variant="caption">{format.description}</Text>}
      </PanelSection>
      {format.id === 'plugins' && <PublishSection optionId={optionId} />}
      {isModelFormat && <ContentsSection optionId={optionId} settings={settings} onChange={setSettings} />}
    </Panel>
  );
}
