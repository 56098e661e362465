import type { Reference } from '@basswood/core/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Slider } from '~/components/Slider';
import { Text } from '~/components/Text';
import { Toggle } from '~/components/Toggle';
import { Panel, PanelSection } from '~/features/editor/panel/Panel';
import { useEditorState, useSession } from '~/features/editor/session/hooks';
import { FieldRow } from '~/features/inspector/FieldRow';
import type { PlacedReference } from '~/three/references/placed-reference';
import { useReferenceState } from './hooks';
import { ImageTapSection } from './ImageTapSection';
import { PlacementSection } from './PlacementSection';
import { deleteReference, previewReference, selectReference, updateReference } from './reference-actions';
import { findSelectedReference } from './reference-store';
import { describeReference, REFERENCE_ICONS } from './reference-text';

function OpacitySlider({ placed }: { placed: PlacedReference }): ReactElement {
  const session = useSession();
  const { id, opacity } = placed.reference;
  const percent = Math.round(opacity * 100);
  return (
    <View>
      <FieldRow label="Opacity">
        <Text variant="caption">{percent}%</Text>
      </FieldRow>
      <Slider
        label="Opacity"
        min={10}
        max={100}
        step={5}
        value={percent}
        valueText={`${percent}%`}
        onChange={(value) => previewReference(session, placed, { opacity: value / 100 })}
        onRelease={(value) => updateReference(session, id, { opacity: value / 100 }, 'Opacity')}
      />
    </View>
  );
}

export function ReferencePanel({ reference }: { reference: Reference }): ReactElement {
  const session = useSession();
  const optionId = useEditorState((state) => state.optionId);
  const assetState = useReferenceState(({ assets }) => assets.get(reference.storagePath));
  const placed = useReferenceState((state) => findSelectedReference(state, optionId));
  const { id, name, type, hidden, locked } = reference;

  return (
    <Panel
      title={name}
      subtitle={describeReference(reference, assetState)}
      icon={REFERENCE_ICONS[type]}
      action={<Button label="Done" variant="link" onPress={() => selectReference(session, null)} />}
    >
      {placed && type === 'image' && !locked && <ImageTapSection placed={placed} />}
      {placed && <PlacementSection placed={placed} />}
      <PanelSection>
        {placed && <OpacitySlider placed={placed} />}
        <View className="-my-2">
          <Toggle
            label="Hide"
            icon="eye-off-outline"
            value={hidden}
            onChange={(value) => updateReference(session, id, { hidden: value }, 'Hide')}
          />
          <Toggle
            label="Lock"
            icon="lock-outline"
            value={locked}
            onChange={(value) => updateReference(session, id, { locked: value }, 'Lock')}
          />
        </View>
        <Button
          label="Delete reference"
          icon="trash-can-outline"
          variant="danger"
          size="compact"
          isDisabled={locked}
          onPress={() => deleteReference(session, reference)}
        />
      </PanelSection>
    </Panel>
  );
}
